import {Platform} from 'react-native';
import {Marker, type MapMarkerProps} from 'react-native-maps';
import Animated, {
  useAnimatedProps,
  useAnimatedStyle,
  type DerivedValue,
} from 'react-native-reanimated';

const AnimatedMarker = Animated.createAnimatedComponent(Marker);

type RotatingMarkerProps = MapMarkerProps & {rotationDeg: DerivedValue<number>};

/** Google Maps rotates the marker's bitmap; Apple Maps cannot, but shows a live view. */
const RotatingMarker = ({
  rotationDeg,
  children,
  ...markerProps
}: RotatingMarkerProps) => {
  const rotationProps = useAnimatedProps(() => ({rotation: rotationDeg.get()}));
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{rotate: `${rotationDeg.get()}deg`}],
  }));

  return Platform.OS === 'android' ? (
    <AnimatedMarker {...markerProps} animatedProps={rotationProps}>
      {children}
    </AnimatedMarker>
  ) : (
    <Marker {...markerProps}>
      <Animated.View style={rotationStyle}>{children}</Animated.View>
    </Marker>
  );
};

export default RotatingMarker;
