import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import {useFontScale} from '../../context/useFontScale';
import {clamp} from '../../domain/clamp';

/** The height of the longest page's text at the default text size. */
const TEXT_HEIGHT = 250;
const FOOTER_HEIGHT = 80;
const MIN_SKY_RATIO = 0.28;
const MAX_SKY_RATIO = 0.56;

/** The illustration gives up height to the text on a short screen and with large text. */
export const useWelcomeLayout = (): {width: number; skyHeight: number} => {
  const {width, height} = useSafeAreaFrame();
  const footerHeight = FOOTER_HEIGHT + useSafeAreaInsets().bottom;
  const skyHeight = clamp(
    height - TEXT_HEIGHT * useFontScale() - footerHeight,
    height * MIN_SKY_RATIO,
    height * MAX_SKY_RATIO,
  );
  return {width, skyHeight: Math.round(skyHeight)};
};
