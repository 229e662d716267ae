import {useEffect} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {cameraColors} from '../../../assets/colors/colors';
import {TRANSITION_MS} from '../../../assets/tokens';

/** Flashes once, when it mounts. */
const ShutterFlash = () => {
  const opacity = useSharedValue(0.8);
  const fadeStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));

  useEffect(() => {
    opacity.set(withTiming(0, {duration: TRANSITION_MS}));
  }, [opacity]);

  return <Animated.View style={[styles.flash, fadeStyle]} />;
};

const styles = StyleSheet.create({
  flash: {
    position: 'absolute',
    inset: 0,
    backgroundColor: cameraColors.text,
    pointerEvents: 'none',
  },
});

export default ShutterFlash;
