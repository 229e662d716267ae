const createWordSet = (words: string) => new Set(words.split(' '));

/** People omit these: "linden 31", "Rejón 44". Normalised, with the usual abbreviations. */
export const STREET_TYPES = createWordSet(
  'street st road rd avenue ave av lane ln drive dr way close court ct place pl ' +
    'terrace crescent square sq boulevard blvd bd calle carrer avenida avda ' +
    'plaza paseo camino carretera rue allee impasse chemin quai via viale piazza rua',
);

export const PARTICLES = createWordSet(
  'the of de del la las el los du des le les d l da do di van den der',
);

const isSubsequence = (token: string, word: string): boolean => {
  let matchedLength = 0;
  for (let index = 0; index < word.length; index++) {
    if (word[index] === token[matchedLength]) {
      matchedLength++;
    }
  }
  return matchedLength === token.length;
};

const isContraction = (token: string, word: string): boolean =>
  (STREET_TYPES.has(token) || token.slice(-1) === word.slice(-1)) &&
  isSubsequence(token, word);

/** A token is all digits or has none, and letters sort after the colon. */
export const isDigitToken = (token: string): boolean => token < ':';

export const isNumberSuffix = (token: string): boolean =>
  /^([a-z]|bis|ter)$/.test(token);

/** Japanese and Chinese have no spaces, so one token can hold several names. */
const isUnspacedScript = (token: string): boolean => token >= '\u3040';

/** True when `token` is the start, a part or an abbreviation of `word`: lin, strasse, blvd. */
export const isPartialMatch = (token: string, word: string): boolean => {
  if (isDigitToken(token)) {
    return false;
  }
  if (isUnspacedScript(token)) {
    return word.includes(token) || token.endsWith(word);
  }
  if (token.length < 4 ? word.startsWith(token) : word.includes(token)) {
    return true;
  }
  if (token[0] !== word[0]) {
    return false;
  }
  // German without umlauts: kraemer for Krämer.
  return token.length > 4
    ? word.startsWith(token.replace(/([aou])e/g, '$1'))
    : isContraction(token, word);
};

/** For a partial match: `st` identifies Saint, but only narrows the list to Stapleton. */
export const isIdentifyingMatch = (token: string, word: string): boolean => {
  if (STREET_TYPES.has(word) || isUnspacedScript(token)) {
    return true;
  }
  return token.length > 2 ? !STREET_TYPES.has(token) : !word.startsWith(token);
};
