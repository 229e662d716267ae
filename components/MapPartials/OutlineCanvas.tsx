import {memo} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import Svg from 'react-native-svg';
import {toWorldCamera} from '../../domain/map/mapCamera';
import {
  getOffsetFromCenter,
  type WorldCamera,
} from '../../domain/map/worldCamera';
import type {Coordinates} from '../../models/coordinates';
import OutlineLabels from './OutlineLabels';
import OutlineShapes, {type OutlineLayerProps} from './OutlineShapes';

type OutlineCanvasProps = OutlineLayerProps & {
  animatedCamera: SharedValue<WorldCamera>;
  hasLabels: boolean;
  markerPositions: Coordinates[];
};

/** Drawn once for `camera`, then moved and scaled to follow `animatedCamera`. */
const OutlineCanvas = ({
  animatedCamera,
  hasLabels,
  markerPositions,
  ...layerProps
}: OutlineCanvasProps) => {
  const {tiles, camera, size} = layerProps;
  const origin = toWorldCamera(camera);
  const transformStyle = useAnimatedStyle(() => {
    const current = animatedCamera.get();
    const {x, y} = getOffsetFromCenter(current, origin);
    const scale = 2 ** (current.zoom - origin.zoom);
    return {transform: [{translateX: x}, {translateY: y}, {scale}]};
  });

  return (
    <Animated.View
      testID="outline-canvas"
      aria-hidden
      style={[styles.canvas, size, transformStyle]}>
      {tiles.length > 0 && (
        <Svg width={size.width} height={size.height}>
          <OutlineShapes {...layerProps} />
          {hasLabels && (
            <OutlineLabels {...layerProps} markerPositions={markerPositions} />
          )}
        </Svg>
      )}
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  canvas: {position: 'absolute', pointerEvents: 'none'},
});

export default memo(OutlineCanvas);
