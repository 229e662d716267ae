export const FONT_FAMILY = 'Figtree';

/** `maxScale` follows iOS, which enlarges headings less than body text. */
export const typography = {
  display: {fontSize: 30, lineHeight: 37, fontWeight: '800', maxScale: 1.8},
  title: {fontSize: 22, lineHeight: 28, fontWeight: '800', maxScale: 2.5},
  heading: {fontSize: 17, lineHeight: 22, fontWeight: '600', maxScale: 0},
  body: {fontSize: 16, lineHeight: 22, fontWeight: '400', maxScale: 0},
  bodyStrong: {fontSize: 16, lineHeight: 22, fontWeight: '600', maxScale: 0},
  small: {fontSize: 14, lineHeight: 19, fontWeight: '400', maxScale: 0},
  smallStrong: {fontSize: 14, lineHeight: 19, fontWeight: '600', maxScale: 0},
  caption: {fontSize: 12, lineHeight: 16, fontWeight: '400', maxScale: 0},
  captionStrong: {fontSize: 12, lineHeight: 16, fontWeight: '600', maxScale: 0},
} as const;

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
