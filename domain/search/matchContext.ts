import type {IndexedContext, IndexedStreet, SearchIndex} from './searchIndex';
import {
  isDigitToken,
  isIdentifyingMatch,
  isPartialMatch,
  PARTICLES,
  STREET_TYPES,
} from './streetWords';

/** What a query token is in an address, and its contribution to the score. */
export const TOKEN_SCORES = {
  unmatched: 0,
  locality: 1,
  partialStreet: 2,
  street: 3,
};

export type StreetMatch = {
  /** One of TOKEN_SCORES for each query token. */
  tokenScores: number[];
  /** For each word of the name, other than its type and particles, the tokens that identify it. */
  nameTokenIndexes: number[][];
  /** The query has the street's type, such as Road, or the street has none. */
  hasType: boolean;
};

const matchStreet = (tokens: string[], {words}: IndexedStreet): StreetMatch => {
  const tokenScores = tokens.map(() => TOKEN_SCORES.unmatched);
  const nameTokenIndexes: number[][] = [];
  let hasType = true;
  words.forEach(word => {
    const tokenIndexes = [];
    for (let index = 0; index < tokens.length; index++) {
      const isEqual = tokens[index] === word;
      if (isEqual || isPartialMatch(tokens[index], word)) {
        const score = isEqual
          ? TOKEN_SCORES.street
          : TOKEN_SCORES.partialStreet;
        tokenScores[index] = Math.max(tokenScores[index], score);
        if (isEqual || isIdentifyingMatch(tokens[index], word)) {
          tokenIndexes.push(index);
        }
      }
    }
    if (STREET_TYPES.has(word)) {
      hasType &&= tokenIndexes.length > 0;
    } else if (!PARTICLES.has(word)) {
      nameTokenIndexes.push(tokenIndexes);
    }
  });
  return {tokenScores, nameTokenIndexes, hasType};
};

/** The token with the one before it, and with the one after it. */
const listTokenPairs = (tokens: string[], index: number): string[][] =>
  [tokens.slice(index - 1, index + 1), tokens.slice(index, index + 2)].filter(
    pair => pair.length === 2,
  );

/**
 * The texts whose presence in an address makes a token part of its locality. A
 * short token needs a neighbour, so that `5` and `6a` do not match BS5 6AB.
 */
const listLocalityPatterns = (tokens: string[], index: number): string[] => {
  const token = tokens[index];
  if (token > '~') {
    return [token];
  }
  if (token.length >= (isDigitToken(token) ? 5 : 3)) {
    return [` ${token}`];
  }
  const pairs = listTokenPairs(tokens, index).map(
    pair => ` ${pair.join(' ')} `,
  );
  // The last token of `BS5 6A` is still being typed.
  return index >= 2 && index === tokens.length - 1
    ? [...pairs, ` ${tokens.slice(-3).join(' ')}`]
    : pairs;
};

/** Matches `tokens` against each street once, and returns the function that adds a context's locality. */
export const createContextMatcher = (
  searchIndex: SearchIndex,
  tokens: string[],
) => {
  const streetMatches = searchIndex.streets.map(street =>
    matchStreet(tokens, street),
  );
  const patterns = tokens.map((_, index) =>
    listLocalityPatterns(tokens, index),
  );
  // `Easton Road` does not match every road in Easton.
  const unnamedStreetPatterns = patterns.map((tokenPatterns, index) => {
    const pairs = listTokenPairs(tokens, index).filter(pair =>
      pair.some(token => STREET_TYPES.has(token)),
    );
    return pairs.length > 0
      ? pairs.map(pair => ` ${pair.join(' ')}`)
      : tokenPatterns;
  });
  // The B of postcode B1846 is not the initial of a street.
  const isPostcodeLetter = tokens.map((token, index) =>
    /^[a-z] \d{4}$/.test(`${token} ${tokens[index + 1]}`),
  );
  return (context: IndexedContext): StreetMatch => {
    const {tokenScores, nameTokenIndexes, hasType} =
      streetMatches[context.street.index];
    const isStreetNamed = nameTokenIndexes.some(indexes => indexes.length > 0);
    const contextPatterns = isStreetNamed ? patterns : unnamedStreetPatterns;
    const isInContext = (pattern: string) => context.text.includes(pattern);
    return {
      tokenScores: tokenScores.map((score, index) =>
        (score === TOKEN_SCORES.unmatched || isPostcodeLetter[index]) &&
        contextPatterns[index].some(isInContext)
          ? TOKEN_SCORES.locality
          : score,
      ),
      nameTokenIndexes,
      hasType,
    };
  };
};
