import {StyleSheet} from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import {brandColors} from '../../assets/colors/colors';

type PageDotProps = {pageIndex: number; pagePosition: SharedValue<number>};

/** Stretches and brightens as its page scrolls into view. */
const PageDot = ({pageIndex, pagePosition}: PageDotProps) => {
  const animatedStyle = useAnimatedStyle(() => {
    const distance = Math.min(1, Math.abs(pagePosition.value - pageIndex));
    return {
      width: interpolate(distance, [0, 1], [26, 8]),
      opacity: interpolate(distance, [0, 1], [1, 0.5]),
    };
  });

  return <Animated.View style={[styles.dot, animatedStyle]} />;
};

const styles = StyleSheet.create({
  dot: {height: 8, borderRadius: 4, backgroundColor: brandColors.onHeader},
});

export default PageDot;
