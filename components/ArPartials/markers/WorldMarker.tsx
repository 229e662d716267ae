import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';
import {TRANSITION_MS} from '../../../assets/tokens';
import {
  getMarkerPlacement,
  type MarkerAnchor,
} from '../../../domain/geo/markerPlacement';
import {useProjection} from './ProjectionContext';

const OFF_SCREEN_POINT = {x: -10000, y: -10000};

type WorldMarkerProps = MarkerAnchor & {
  width: number;
  height: number;
  zIndex?: number;
  children: ReactNode;
};

/** Keeps the middle of its bottom edge on the anchor, on the UI thread. */
const WorldMarker = ({
  lat,
  lng,
  heightM,
  width,
  height,
  zIndex,
  children,
}: WorldMarkerProps) => {
  const {pose, viewport} = useProjection();
  const anchor = useDerivedValue(() =>
    withTiming({lat, lng, heightM}, {duration: TRANSITION_MS}),
  );

  const placementStyle = useAnimatedStyle(() => {
    const currentPose = pose.get();
    const placement =
      currentPose && getMarkerPlacement(currentPose, viewport, anchor.get());
    const {x, y} = placement ?? OFF_SCREEN_POINT;
    return {
      transform: [
        {translateX: x},
        {translateY: y},
        {rotate: `${(currentPose?.markerRotationRad ?? 0).toFixed(4)}rad`},
      ],
    };
  });

  return (
    <Animated.View
      testID="world-marker"
      style={[
        styles.marker,
        {width, height, zIndex, left: -width / 2, top: -height},
        placementStyle,
      ]}>
      {children}
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'flex-end',
    transformOrigin: 'bottom',
    pointerEvents: 'box-none',
  },
});

export default WorldMarker;
