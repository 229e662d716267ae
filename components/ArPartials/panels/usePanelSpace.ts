import {useWindowDimensions} from 'react-native';
import {useIsLargeText} from '../../../context/useFontScale';

/** In a shorter window an ambiguous target card does not fit above full-size controls. */
const MIN_FULL_LAYOUT_HEIGHT = 740;

/** A shorter window has room for one panel above the plates, and for two rows in the target card. */
const MIN_REGULAR_HEIGHT = 640;

/** In a narrower window a notice does not fit beside the mini-map. */
const MIN_REGULAR_WIDTH = 360;

/** What limits the room for the panels. */
export const usePanelSpace = () => {
  const isLargeText = useIsLargeText();
  const {width, height} = useWindowDimensions();

  return {
    isLargeText,
    isCompact: height < MIN_FULL_LAYOUT_HEIGHT || isLargeText,
    isShortWindow: height < MIN_REGULAR_HEIGHT,
    isNarrowWindow: width < MIN_REGULAR_WIDTH,
  };
};
