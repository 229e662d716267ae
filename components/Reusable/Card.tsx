import {StyleSheet, View, type ViewProps} from 'react-native';
import {radii, shadows} from '../../assets/tokens';
import {useTheme} from '../../context/ThemeContext';

const Card = ({style, ...viewProps}: ViewProps) => {
  const {colors} = useTheme();

  return (
    <View
      style={[styles.card, {backgroundColor: colors.surface}, style]}
      {...viewProps}
    />
  );
};

const styles = StyleSheet.create({
  card: {borderRadius: radii.card, boxShadow: shadows.card},
});

export default Card;
