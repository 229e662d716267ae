import {useRef, useState} from 'react';
import type {ScrollView, ScrollViewProps} from 'react-native';
import {useReducedMotion, useSharedValue} from 'react-native-reanimated';

/** The state of a horizontal ScrollView that pages by swipe or by `showPage`. */
export const usePager = (pageWidth: number) => {
  const scrollView = useRef<ScrollView>(null);
  const isMotionReduced = useReducedMotion();
  const pagePosition = useSharedValue(0);
  const [pageIndex, setPageIndex] = useState(0);
  /** Set while `showPage` scrolls, so that the pages on the way do not become current. */
  const requestedIndex = useRef<number | null>(null);

  const showPage = (index: number) => {
    requestedIndex.current = index;
    setPageIndex(index);
    scrollView.current?.scrollTo({
      x: index * pageWidth,
      animated: !isMotionReduced,
    });
  };

  const scrollViewProps: ScrollViewProps = {
    horizontal: true,
    pagingEnabled: true,
    bounces: false,
    showsHorizontalScrollIndicator: false,
    scrollEventThrottle: 16,
    onScrollBeginDrag: () => {
      requestedIndex.current = null;
    },
    onScroll: ({nativeEvent}) => {
      const position = nativeEvent.contentOffset.x / pageWidth;
      const nearestIndex = Math.round(position);
      pagePosition.value = position;
      if (requestedIndex.current === nearestIndex) {
        requestedIndex.current = null;
      }
      setPageIndex(requestedIndex.current ?? nearestIndex);
    },
  };

  return {scrollView, scrollViewProps, pageIndex, pagePosition, showPage};
};
