import {StatusBar, StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  type SharedValue,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Svg, {Path} from 'react-native-svg';
import {useTheme} from '../../context/ThemeContext';
import CurvedBackground, {CURVE_HEIGHT} from '../Reusable/CurvedBackground';

export const SKY_CURVE_HEIGHT = 30;

/** How far the clouds move for each page scrolled, in screen widths. */
const PARALLAX_RATIO = 0.3;
const CLOUD_LAYER_HEIGHT = 100;
const CLOUD_PATH = 'M11 30a11 11 0 0 1 2-22a17 17 0 0 1 31-1a12 12 0 1 1 7 23Z';
/** `left` is in screen widths, `top` in dp. */
const CLOUDS = [
  {left: 0.04, top: 30, scale: 0.9},
  {left: 0.78, top: 12, scale: 0.75},
  {left: 1.1, top: 40, scale: 0.6},
  {left: 1.4, top: 18, scale: 0.8},
];

type WelcomeBackdropProps = {
  width: number;
  /** The height of the area behind the illustration, including its curve. */
  skyHeight: number;
  /** The scroll offset, in pages. */
  pagePosition: SharedValue<number>;
};

const WelcomeBackdrop = ({
  width,
  skyHeight,
  pagePosition,
}: WelcomeBackdropProps) => {
  const {colors, isDark} = useTheme();
  const insets = useSafeAreaInsets();
  const parallaxStep = useReducedMotion() ? 0 : width * PARALLAX_RATIO;
  const parallaxStyle = useAnimatedStyle(() => ({
    transform: [{translateX: -pagePosition.value * parallaxStep}],
  }));
  const edgeY = skyHeight - SKY_CURVE_HEIGHT;
  const controlPoint = `${width / 2} ${skyHeight + SKY_CURVE_HEIGHT}`;

  return (
    <View aria-hidden style={styles.backdrop}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <View style={[styles.gradient, {top: edgeY}]}>
        <CurvedBackground />
      </View>
      <View>
        <Svg width={width} height={skyHeight}>
          <Path
            d={`M0 0H${width}V${edgeY}Q${controlPoint} 0 ${edgeY}Z`}
            fill={colors.surface}
          />
        </Svg>
      </View>
      <Animated.View style={[styles.clouds, {top: insets.top}, parallaxStyle]}>
        <Svg
          width={2 * width}
          height={CLOUD_LAYER_HEIGHT}
          fill={colors.accentTint}>
          {CLOUDS.map(({left, top, scale}) => (
            <Path
              key={left}
              d={CLOUD_PATH}
              transform={`translate(${left * width} ${top}) scale(${scale})`}
            />
          ))}
        </Svg>
      </Animated.View>
    </View>
  );
};

const styles = StyleSheet.create({
  backdrop: {position: 'absolute', inset: 0, overflow: 'hidden'},
  // The gradient's own curve lies below the screen.
  gradient: {position: 'absolute', left: 0, right: 0, bottom: -CURVE_HEIGHT},
  clouds: {position: 'absolute', left: 0},
});

export default WelcomeBackdrop;
