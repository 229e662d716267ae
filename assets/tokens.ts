export const FONT_FAMILY = 'Figtree';

const body = {fontSize: 16, lineHeight: 22, maxScale: 3.2};
const small = {fontSize: 14, lineHeight: 19, maxScale: 3.3};
const caption = {fontSize: 12, lineHeight: 16, maxScale: 3.6};

/** At `maxScale` a style is about as large as the matching iOS style at the largest text size. */
export const typography = {
  display: {fontSize: 30, lineHeight: 37, fontWeight: '800', maxScale: 1.8},
  title: {fontSize: 22, lineHeight: 28, fontWeight: '800', maxScale: 2.4},
  heading: {fontSize: 17, lineHeight: 22, fontWeight: '600', maxScale: 3.1},
  body: {...body, fontWeight: '400'},
  bodyStrong: {...body, fontWeight: '600'},
  small: {...small, fontWeight: '400'},
  smallStrong: {...small, fontWeight: '600'},
  caption: {...caption, fontWeight: '400'},
  captionStrong: {...caption, fontWeight: '600'},
} as const;

const REGULAR_SCREEN_WIDTH = 390;
/** The screen's margins and a card's padding, on both sides of a line. */
const LINE_INSET = 100;

/** Multiplies `maxScale`, so that a word that fits a line on a regular screen fits on a narrow one. */
export const getLineWidthRatio = (screenWidth: number): number =>
  Math.min(1, (screenWidth - LINE_INSET) / (REGULAR_SCREEN_WIDTH - LINE_INSET));

export const radii = {button: 14, card: 16, panel: 18, sheet: 26, pill: 999};

export const shadows = {
  card: '0px 2px 10px rgba(7, 18, 52, 0.08)',
  floating: '0px 4px 14px rgba(7, 18, 52, 0.24)',
};

export const SCREEN_MARGIN = 20;
export const CAMERA_MARGIN = 12;
export const MIN_TOUCH_SIZE = 44;
/** Without the bottom safe-area inset. */
export const TAB_BAR_HEIGHT = 56;
export const TRANSITION_MS = 200;
