import {StyleSheet, View} from 'react-native';
import {radii} from '../../assets/tokens';
import {useTheme} from '../../context/ThemeContext';
import Card from '../Reusable/Card';
import {PLAN_OPTION_HEIGHT} from './PlanOption';

/** Holds a PlanOption's position while the store is asked for its prices. */
const PlanSkeleton = () => {
  const shape = {
    backgroundColor: useTheme().colors.border,
    borderRadius: radii.pill,
  };

  return (
    <Card aria-hidden style={styles.card}>
      <View style={[styles.radio, shape]} />
      <View style={styles.texts}>
        <View style={[styles.name, shape]} />
        <View style={[styles.period, shape]} />
      </View>
      <View style={[styles.name, shape]} />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    height: PLAN_OPTION_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 18,
  },
  radio: {width: 24, height: 24},
  texts: {flex: 1, gap: 8},
  name: {width: 60, height: 14},
  period: {width: 110, height: 10},
});

export default PlanSkeleton;
