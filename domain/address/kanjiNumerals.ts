const DIGITS = ['', '一', '二', '三', '四', '五', '六', '七', '八', '九'];
const TEN = '十';

/** `value` is an integer in [1, 99]: 23 is 二十三. */
export const formatKanjiNumeral = (value: number): string => {
  const tens = Math.floor(value / 10);
  return (
    (tens > 1 ? DIGITS[tens] : '') + (tens > 0 ? TEN : '') + DIGITS[value % 10]
  );
};

const parseKanjiNumeral = (numeral: string): number => {
  if (!numeral.includes(TEN)) {
    return DIGITS.indexOf(numeral);
  }
  const [tens, ones] = numeral.split(TEN);
  return 10 * (DIGITS.indexOf(tens) || 1) + DIGITS.indexOf(ones);
};

/** 三丁目 becomes 3丁目. Numerals in names, such as 八丁堀 and 六本木, are kept. */
export const convertChomeToDigits = (text: string): string =>
  text.replace(
    /([二三四五六七八九]?十[一二三四五六七八九]?|[一二三四五六七八九])丁目/g,
    (_match, numeral: string) => `${parseKanjiNumeral(numeral)}丁目`,
  );
