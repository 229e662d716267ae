import {tokenizeSearchText} from './normalizeSearchText';

const NUMBER_SIGN_PATTERN =
  /(^|[\s,])(n\.?[º°]|no|nr|n[uú]m(ero)?|number)\.? ?(?=\d)/gi;
const ROMANIZED_CHOME_PATTERN = /\d+[ -]?ch[oō]me[ -]\d+-\d+/i;

/** Longer than any address. Matching time grows with the square of the length. */
const MAX_QUERY_LENGTH = 300;

/** The tokens of a typed or pasted address. */
export const parseQuery = (text: string): string[] => {
  const query = text.slice(0, MAX_QUERY_LENGTH);
  // The town of "2 Chome-29-8 Dogenzaka" is in kanji on the map; only the numbers can match.
  const chomeNumbers = ROMANIZED_CHOME_PATTERN.exec(query)?.[0].match(/\d+/g);
  return (
    chomeNumbers ?? tokenizeSearchText(query.replace(NUMBER_SIGN_PATTERN, ' '))
  );
};
