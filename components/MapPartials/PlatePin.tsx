import {StyleSheet, View} from 'react-native';
import {getMapColors} from '../../assets/colors/mapColors';
import {MIN_TOUCH_SIZE} from '../../assets/tokens';
import {useTheme} from '../../context/ThemeContext';
import NumberPlate, {type PlateVariant} from '../Reusable/NumberPlate';
import {MARKER_SHADOW, MARKER_SHADOW_MARGIN} from './markerLayout';

const PLATE_HEIGHT = 32;
const EMPHASIZED_PLATE_HEIGHT = 42;

type PlatePinProps = {text: string; variant: PlateVariant};

/** A plate on a stem, whose foot marks the position. */
const PlatePin = ({text, variant}: PlatePinProps) => {
  const backgroundColor = getMapColors(useTheme().isDark).pinStem;
  const height =
    variant === 'standard' ? PLATE_HEIGHT : EMPHASIZED_PLATE_HEIGHT;

  return (
    <View style={styles.pin}>
      <View style={styles.shadow}>
        <NumberPlate text={text} height={height} variant={variant} />
      </View>
      <View style={[styles.stem, {backgroundColor}]} />
      <View style={[styles.foot, {backgroundColor}]} />
    </View>
  );
};

const styles = StyleSheet.create({
  pin: {
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'center',
    paddingTop: MARKER_SHADOW_MARGIN,
    paddingHorizontal: MARKER_SHADOW_MARGIN,
  },
  shadow: {borderRadius: 10, boxShadow: MARKER_SHADOW},
  stem: {width: 2, height: 9, marginBottom: -1},
  foot: {width: 7, height: 7, borderRadius: 3.5},
});

export default PlatePin;
