import {StyleSheet, type ViewProps} from 'react-native';
import {getMapColors} from '../../assets/colors/mapColors';
import {radii, shadows} from '../../assets/tokens';
import {useTheme} from '../../context/ThemeContext';
import Card from '../Reusable/Card';

/** A card above the map. Its border stands in for the shadow on the dark map. */
const MapCard = ({style, ...viewProps}: ViewProps) => {
  const borderColor = getMapColors(useTheme().isDark).cardBorder;

  return <Card style={[styles.card, {borderColor}, style]} {...viewProps} />;
};

const styles = StyleSheet.create({
  card: {
    borderRadius: radii.panel,
    borderWidth: 1,
    boxShadow: shadows.floating,
  },
});

export default MapCard;
