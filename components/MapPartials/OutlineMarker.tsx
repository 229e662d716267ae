import {memo} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import {toWorldPoint} from '../../domain/map/mapCamera';
import {
  getOffsetFromCenter,
  type MapSize,
  type WorldCamera,
} from '../../domain/map/worldCamera';
import type {MapMarker} from '../../services/interfaces/mapSurface';
import Touchable from '../Reusable/Touchable';

type OutlineMarkerProps = {
  marker: MapMarker;
  animatedCamera: SharedValue<WorldCamera>;
  mapSize: MapSize;
};

const OutlineMarker = ({
  marker: {position, content, anchor, zIndex, rotationDeg, button},
  animatedCamera,
  mapSize: {width, height},
}: OutlineMarkerProps) => {
  const point = toWorldPoint(position);
  const transformStyle = useAnimatedStyle(() => {
    const {x, y} = getOffsetFromCenter(animatedCamera.get(), point);
    return {
      transform: [
        {translateX: width / 2 + x},
        {translateY: height / 2 + y},
        {translateX: `${-100 * anchor.x}%` as const},
        {translateY: `${-100 * anchor.y}%` as const},
        {rotate: `${rotationDeg?.get() ?? 0}deg`},
      ],
    };
  });

  return (
    <Animated.View
      testID="outline-marker"
      style={[
        styles.marker,
        !button && styles.inert,
        {zIndex},
        transformStyle,
      ]}>
      {button ? (
        <Touchable accessibilityLabel={button.label} onPress={button.onPress}>
          {content}
        </Touchable>
      ) : (
        content
      )}
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  marker: {position: 'absolute', top: 0, left: 0},
  inert: {pointerEvents: 'none'},
});

export default memo(OutlineMarker);
