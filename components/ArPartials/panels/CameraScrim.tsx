import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {cameraColors} from '../../../assets/colors/colors';

const GRADIENT_STOPS = [
  {offset: 0, opacity: 0.5},
  {offset: 0.16, opacity: 0},
  {offset: 0.72, opacity: 0},
  {offset: 1, opacity: 0.78},
];

/** Darkens the picture behind the status bar and the button captions. */
const CameraScrim = () => (
  <View testID="ar-surface" style={styles.scrim} aria-hidden>
    <Svg width="100%" height="100%">
      <Defs>
        <LinearGradient id="cameraScrim" x1="0" y1="0" x2="0" y2="1">
          {GRADIENT_STOPS.map(({offset, opacity}) => (
            <Stop
              key={offset}
              offset={offset}
              stopColor={cameraColors.background}
              stopOpacity={opacity}
            />
          ))}
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill="url(#cameraScrim)" />
    </Svg>
  </View>
);

const styles = StyleSheet.create({
  scrim: {position: 'absolute', inset: 0, pointerEvents: 'box-only'},
});

export default memo(CameraScrim);
