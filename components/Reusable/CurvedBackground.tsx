import {useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Path, Stop} from 'react-native-svg';
import {brandColors} from '../../assets/colors/colors';

export const CURVE_HEIGHT = 20;

/** Fills its parent with the header gradient; the lowest CURVE_HEIGHT dp are the curve. */
const CurvedBackground = () => {
  const gradientId = useId();

  return (
    <View style={styles.background} aria-hidden>
      <View style={styles.gradient}>
        <Svg
          style={StyleSheet.absoluteFill}
          width="100%"
          height="100%"
          viewBox="0 0 1 1"
          preserveAspectRatio="none">
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={brandColors.headerStart} />
              <Stop offset="1" stopColor={brandColors.headerEnd} />
            </LinearGradient>
          </Defs>
          <Path d="M0 0H1V1H0Z" fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      <Svg
        width="100%"
        height={CURVE_HEIGHT}
        viewBox="0 0 100 20"
        preserveAspectRatio="none">
        <Path d="M0 0H100V1Q50 39 0 1Z" fill={brandColors.headerEnd} />
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  background: {position: 'absolute', inset: 0, pointerEvents: 'none'},
  // The overlap hides the seam at fractional pixel heights.
  gradient: {flex: 1, marginBottom: -1},
});

export default CurvedBackground;
