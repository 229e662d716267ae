import {useMemo, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import type {ScreenPoint} from '../../../domain/geo/projection';
import CameraScrim from './CameraScrim';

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
        <CameraScrim />
        {children}
      </View>
    </GestureDetector>
  );
};

export default ArSurface;
