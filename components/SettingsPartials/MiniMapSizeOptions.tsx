import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Path, Rect} from 'react-native-svg';
import {radii} from '../../assets/tokens';
import {useTheme} from '../../context/ThemeContext';
import {MINI_MAP_SIZE_OPTIONS} from '../../models/settings';
import {useStoreSelector} from '../../redux/hooks/storeHooks';
import {MINI_MAP_SIZES} from '../MapPartials/miniMapSizes';
import AppText from '../Reusable/AppText';
import SettingPicker from './SettingPicker';

/** The picker, below a sample map at the chosen size. */
const MiniMapSizeOptions = () => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const size = useStoreSelector(
    state => MINI_MAP_SIZES[state.settings.miniMapSize],
  );
  const options = MINI_MAP_SIZE_OPTIONS.map(value => ({
    value,
    label: t(`settings.sizeNames.${value}`),
  }));

  return (
    <>
      <View aria-hidden style={styles.sampleArea}>
        <View
          style={[
            styles.sample,
            {width: size, height: size, borderColor: colors.border},
          ]}>
          <Svg width="100%" height="100%" viewBox="0 0 100 100">
            <Rect width={100} height={100} fill={colors.accentTint} />
            <Path
              d="M-5 70L105 40M-5 26L105-4M12-5L42 105M66-5L96 105"
              stroke={colors.surface}
              strokeWidth={9}
            />
            <Path
              d="M50 55L44 17A38 38 0 0 1 76 27Z"
              fill={colors.accent}
              fillOpacity={0.35}
            />
            <Circle cx={50} cy={55} r={6} fill={colors.accent} />
          </Svg>
        </View>
      </View>
      <SettingPicker setting="miniMapSize" options={options} />
      <AppText variant="small" isMuted>
        {t('settings.hints.miniMapSize')}
      </AppText>
    </>
  );
};

const styles = StyleSheet.create({
  sampleArea: {
    height: MINI_MAP_SIZES.L,
    alignItems: 'center',
    justifyContent: 'center',
  },
  sample: {overflow: 'hidden', borderWidth: 3, borderRadius: radii.panel},
});

export default MiniMapSizeOptions;
