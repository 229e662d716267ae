import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {brandColors} from '../../assets/colors/colors';
import {clamp} from '../../domain/clamp';

/** The scroll offset at which the status bar's background is opaque. */
const FADE_DISTANCE = 16;
const OVERSCROLL_HEIGHT = 1000;

type HeaderScrollViewProps = {children: ReactNode};

/** For a screen whose gradient header scrolls away: the light status bar stays legible. */
const HeaderScrollView = ({children}: HeaderScrollViewProps) => {
  const insets = useSafeAreaInsets();
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(event => {
    scrollOffset.value = event.contentOffset.y;
  });
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: clamp(scrollOffset.value / FADE_DISTANCE, 0, 1),
  }));

  return (
    <>
      <Animated.ScrollView onScroll={handleScroll} scrollEventThrottle={16}>
        <View style={styles.overscroll} />
        {children}
      </Animated.ScrollView>
      <Animated.View
        style={[styles.statusBar, {height: insets.top}, fadeStyle]}
      />
    </>
  );
};

const styles = StyleSheet.create({
  overscroll: {
    height: OVERSCROLL_HEIGHT,
    marginTop: -OVERSCROLL_HEIGHT,
    backgroundColor: brandColors.headerStart,
  },
  statusBar: {
    position: 'absolute',
    top: 0,
    width: '100%',
    backgroundColor: brandColors.headerStart,
  },
});

export default HeaderScrollView;
