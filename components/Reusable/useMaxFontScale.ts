import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {getLineWidthRatio} from '../../assets/tokens';

/** The `maxFontSizeMultiplier` on this screen of a text style with `maxScale`. */
export const useMaxFontScale = (maxScale: number): number =>
  // React Native treats a multiplier below 1 as no limit.
  Math.max(1, maxScale * getLineWidthRatio(useSafeAreaFrame().width));
