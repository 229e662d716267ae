import InfoIcon from 'lucide-static/icons/info.svg';
import {StyleSheet, View} from 'react-native';
import {radii} from '../../assets/tokens';
import {useTheme} from '../../context/ThemeContext';
import AppText from '../Reusable/AppText';
import Icon from '../Reusable/Icon';

const WORDMARK = 'mapbox';

type MapboxWordmarkProps = {
  /** Smaller, with an icon that stands for the attribution links one tap away. */
  isCompact?: boolean;
};

const MapboxWordmark = ({isCompact}: MapboxWordmarkProps) => {
  const {colors} = useTheme();

  return (
    <View style={[styles.wordmark, {backgroundColor: colors.surface}]}>
      <AppText
        variant="caption"
        maxFontSizeMultiplier={1}
        style={[styles.text, isCompact && styles.compactText]}>
        {WORDMARK}
      </AppText>
      {isCompact && <Icon source={InfoIcon} size={9} />}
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
  compactText: {fontSize: 9, lineHeight: 12},
});

export default MapboxWordmark;
