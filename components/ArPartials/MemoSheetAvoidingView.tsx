import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {TRANSITION_MS} from '../../assets/tokens';
import {useStoreSelector} from '../../redux/hooks/storeHooks';

/** Of the view's height. The sheet is taller than the gap that this leaves. */
const OFFSET_RATIO = 0.25;

type MemoSheetAvoidingViewProps = {height: number; children: ReactNode};

/** Moves the picture up, so that the Memo sheet does not cover the bubble that it previews. */
const MemoSheetAvoidingView = ({
  height,
  children,
}: MemoSheetAvoidingViewProps) => {
  const isMemoSheetOpen = useStoreSelector(
    ({sheet}) => sheet.isOpen && sheet.request?.kind === 'memo',
  );
  const offsetY = isMemoSheetOpen ? -OFFSET_RATIO * height : 0;
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{translateY: withTiming(offsetY, {duration: TRANSITION_MS})}],
  }));

  return (
    <Animated.View style={[StyleSheet.absoluteFill, offsetStyle]}>
      {children}
    </Animated.View>
  );
};

export default MemoSheetAvoidingView;
