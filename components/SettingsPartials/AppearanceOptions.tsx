import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {radii} from '../../assets/tokens';
import {useTheme} from '../../context/ThemeContext';
import {useIsLargeText} from '../../context/useFontScale';
import {APPEARANCE_OPTIONS} from '../../models/settings';
import {useStoreDispatch, useStoreSelector} from '../../redux/hooks/storeHooks';
import {changeSettings} from '../../redux/slices/settingsSlice';
import AppText from '../Reusable/AppText';
import RadioIcon from '../Reusable/RadioIcon';
import Touchable from '../Reusable/Touchable';
import ThemeThumbnail from './ThemeThumbnail';

const AppearanceOptions = () => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const dispatch = useStoreDispatch();
  const isLargeText = useIsLargeText();
  const selectedAppearance = useStoreSelector(
    state => state.settings.appearance,
  );

  return (
    <View
      role="radiogroup"
      style={isLargeText ? styles.stacked : styles.inLine}>
      {APPEARANCE_OPTIONS.map(appearance => {
        const isSelected = appearance === selectedAppearance;
        const borderColor = isSelected ? colors.accent : colors.border;
        return (
          <Touchable
            key={appearance}
            role="radio"
            aria-checked={isSelected}
            onPress={() => dispatch(changeSettings({appearance}))}
            style={styles.option}>
            <View style={[styles.thumbnail, {borderColor}]}>
              <ThemeThumbnail appearance={appearance} />
            </View>
            <AppText variant="smallStrong">
              {t(`settings.options.${appearance}`)}
            </AppText>
            <RadioIcon isSelected={isSelected} />
          </Touchable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  inLine: {flexDirection: 'row', justifyContent: 'space-around'},
  stacked: {gap: 20},
  option: {alignItems: 'center', gap: 8, padding: 4},
  thumbnail: {overflow: 'hidden', borderWidth: 2, borderRadius: radii.button},
});

export default AppearanceOptions;
