import {tokenizeSearchText} from './normalizeSearchText';

const NUMBER_SIGN_PATTERN =
  /(^|[\s,])(n\.?[º°]|no|nr|n[uú]m(ero)?|number)\.? ?(?=\d)/gi;
const ROMANIZED_CHOME_PATTERN = /\d+[ -]?ch[oō]me[ -]\d+-\d+/i;

/** The tokens of a typed or pasted address. */
export const parseQuery = (query: string): string[] => {
  // The town of "2 Chome-29-8 Dogenzaka" is in kanji on the map; only the numbers can match.
  const chomeNumbers = ROMANIZED_CHOME_PATTERN.exec(query)?.[0].match(/\d+/g);
  return (
    chomeNumbers ?? tokenizeSearchText(query.replace(NUMBER_SIGN_PATTERN, ' '))
  );
};
