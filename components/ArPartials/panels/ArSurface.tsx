import {useMemo, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {cameraColors} from '../../../assets/colors/colors';
import type {ScreenPoint} from '../../../domain/geo/projection';

/** Darkens the picture behind the status bar and the button captions. */
const SHADE_STOPS = [
  {offset: 0, opacity: 0.5},
  {offset: 0.16, opacity: 0},
  {offset: 0.72, opacity: 0},
  {offset: 1, opacity: 0.78},
];

type ArSurfaceProps = {
  onLongPress(point: ScreenPoint): void;
  children: ReactNode;
};

/** The picture and what is drawn into it. A long press on a child counts too. */
const ArSurface = ({onLongPress, children}: ArSurfaceProps) => {
  const longPress = useMemo(
    () =>
      Gesture.LongPress()
        .runOnJS(true)
        .onStart(({x, y}) => onLongPress({x, y})),
    [onLongPress],
  );

  return (
    <GestureDetector gesture={longPress}>
      <View style={StyleSheet.absoluteFill} collapsable={false}>
        <View testID="ar-surface" style={styles.shade} aria-hidden>
          <Svg width="100%" height="100%">
            <Defs>
              <LinearGradient id="cameraShade" x1="0" y1="0" x2="0" y2="1">
                {SHADE_STOPS.map(({offset, opacity}) => (
                  <Stop
                    key={offset}
                    offset={offset}
                    stopColor={cameraColors.background}
                    stopOpacity={opacity}
                  />
                ))}
              </LinearGradient>
            </Defs>
            <Rect width="100%" height="100%" fill="url(#cameraShade)" />
          </Svg>
        </View>
        {children}
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  shade: {position: 'absolute', inset: 0, pointerEvents: 'box-only'},
});

export default ArSurface;
