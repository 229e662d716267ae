import InfoIcon from 'lucide-static/icons/info.svg';
import {StyleSheet, View} from 'react-native';
import {radii} from '../../assets/tokens';
import {useTheme} from '../../context/ThemeContext';
import AppText from '../Reusable/AppText';
import Icon from '../Reusable/Icon';

const WORDMARK = 'mapbox';

type MapboxWordmarkProps = {
  /** For a map with no room for the attribution links, which are then one tap away. */
  hasInfoIcon?: boolean;
};

const MapboxWordmark = ({hasInfoIcon}: MapboxWordmarkProps) => {
  const {colors} = useTheme();

  return (
    <View style={[styles.wordmark, {backgroundColor: colors.surface}]}>
      <AppText variant="caption" maxFontSizeMultiplier={1} style={styles.text}>
        {WORDMARK}
      </AppText>
      {hasInfoIcon && <Icon source={InfoIcon} size={11} />}
    </View>
  );
};

const styles = StyleSheet.create({
  wordmark: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 5,
    borderRadius: radii.pill,
    opacity: 0.85,
  },
  text: {fontWeight: '800'},
});

export default MapboxWordmark;
