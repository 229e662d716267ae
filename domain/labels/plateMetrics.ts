/** Proportions of a number plate, as fractions of its height. */
const FONT_SIZE_RATIO = 0.52;
const LONG_TEXT_FONT_SIZE_RATIO = 0.42;
const HORIZONTAL_PADDING_RATIO = 0.28;
const MIN_WIDTH_RATIO = 1.24;

/** Text with more characters than this is set smaller. */
const MAX_SHORT_TEXT_LENGTH = 5;

type PlateMetrics = {width: number; height: number; fontSize: number};

/** Upper bound of the advance width in Figtree ExtraBold; other scripts are full-width. */
const getCharacterWidthEm = (character: string): number => {
  if (" .,:;'iIjl".includes(character)) {
    return 0.32;
  }
  if ('-/()frt'.includes(character)) {
    return 0.46;
  }
  if ('mwMW'.includes(character) || character > '\u024f') {
    return 1;
  }
  return character === character.toLowerCase() ? 0.65 : 0.78;
};

/** Computed rather than measured, so that the label layout knows it before rendering. */
export const getPlateMetrics = (text: string, height: number): PlateMetrics => {
  const isLong = text.length > MAX_SHORT_TEXT_LENGTH;
  const fontSize =
    height * (isLong ? LONG_TEXT_FONT_SIZE_RATIO : FONT_SIZE_RATIO);
  let textWidth = 0;
  for (const character of text) {
    textWidth += fontSize * getCharacterWidthEm(character);
  }
  const width = Math.max(
    height * MIN_WIDTH_RATIO,
    textWidth + 2 * height * HORIZONTAL_PADDING_RATIO,
  );
  return {width, height, fontSize};
};
