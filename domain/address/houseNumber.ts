const LIST_SEPARATOR = /\s*[;,]\s*/;

/** A longer range is a typing error, such as 10 to 10000. */
const MAX_RANGE_LENGTH = 500;

/** The integer that a house number starts with: 12 for `12A`. NaN when there is none. */
export const getBaseNumber = (houseNumber: string): number =>
  parseInt(houseNumber, 10);

/** OpenStreetMap separates values with semicolons; an address uses commas. */
export const formatHouseNumber = (houseNumber: string): string =>
  houseNumber.includes(';')
    ? houseNumber.split(LIST_SEPARATOR).filter(Boolean).join(', ')
    : houseNumber;

/** `77;79` is 77 and 79. A lone letter continues the first number: `51c,d` is 51c and 51d. */
export const splitHouseNumberList = (houseNumber: string): string[] => {
  const baseNumber = getBaseNumber(houseNumber);
  return houseNumber
    .split(LIST_SEPARATOR)
    .filter(Boolean)
    .map(item =>
      baseNumber >= 0 && /^[a-z]$/i.test(item) ? baseNumber + item : item,
    );
};

const padDigits = (houseNumber: string): string =>
  houseNumber.replace(/\d+/g, digits => digits.padStart(8, '0'));

/** Natural order: `2`, `2A`, `10`. Independent of the locale, so that the app and the server agree. */
export const sortHouseNumbers = (houseNumbers: string[]): string[] =>
  houseNumbers
    .map(houseNumber => ({houseNumber, key: padDigits(houseNumber)}))
    .sort((a, b) => (a.key < b.key ? -1 : 1))
    .map(({houseNumber}) => houseNumber);

/** The ends of `10-14`. Null unless the text is two ascending integers. */
export const parseNumberRange = (
  houseNumber: string,
): {first: number; last: number} | null => {
  const match = /^(\d+) ?[-–] ?(\d+)$/.exec(houseNumber);
  return match && Number(match[1]) < Number(match[2])
    ? {first: Number(match[1]), last: Number(match[2])}
    : null;
};

/** From `first` to `last` inclusive, up or down. Null when `step` misses `last` or the range is too long. */
export const listIntegers = (
  first: number,
  last: number,
  step: number,
): number[] | null => {
  const length = Math.abs(last - first) / step + 1;
  const signedStep = first < last ? step : -step;
  return Number.isInteger(length) && length <= MAX_RANGE_LENGTH
    ? Array.from({length}, (_, index) => first + index * signedStep)
    : null;
};

/** One house number for sorted `units`: `20` for 20-1 to 20-60, `56–60` for 56, 58 and 60. */
export const summarizeUnits = (units: string[]): string => {
  const first = units[0];
  const last = units[units.length - 1];
  if (getBaseNumber(first) === getBaseNumber(last)) {
    const isFirstCommonPrefix = padDigits(last).startsWith(padDigits(first));
    return isFirstCommonPrefix ? first : String(getBaseNumber(first));
  }
  return units.length === 2 ? `${first};${last}` : `${first}–${last}`;
};
