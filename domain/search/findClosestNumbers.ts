import {parseNumberRange} from '../address/houseNumber';
import type {ScoredEntry} from './findMatches';
import {
  createContextMatcher,
  TOKEN_SCORES,
  type StreetMatch,
} from './matchContext';
import type {IndexedNumber, IndexEntry, SearchIndex} from './searchIndex';
import {isDigitToken, isNumberSuffix} from './streetWords';

/** A difference in the first part of a number, such as the block, outweighs any in the second. */
const FIRST_PART_WEIGHT = 1000;
/** 24 and 28 are next to 26; 25 and 27 are across the street. */
const OPPOSITE_SIDE_PENALTY = 2;

const isNumberToken = (token: string) =>
  isDigitToken(token) || isNumberSuffix(token);

/** The query's numbers, less those that belong to the street or the postcode. */
const getQueryNumbers = (
  tokens: string[],
  streetWords: string[],
  {tokenScores}: StreetMatch,
): number[] => {
  const digitTokens = tokens.filter(
    (token, index) =>
      isDigitToken(token) && tokenScores[index] !== TOKEN_SCORES.locality,
  );
  const streetDigitIndex =
    tokens.length > 2
      ? digitTokens.findIndex(token => streetWords.includes(token))
      : -1;
  return digitTokens
    .filter((_, index) => index !== streetDigitIndex)
    .map(Number);
};

/** NaN when the house number does not start with a digit. */
const getNumberDifference = (
  [first, second = 0]: number[],
  {point}: IndexEntry,
  {text, tokens}: IndexedNumber,
): number => {
  const range = point.street ? parseNumberRange(text) : null;
  if (range && first >= range.first && first <= range.last) {
    return 0;
  }
  const difference = Math.abs(Number(tokens[0]) - first);
  const sidePenalty =
    point.street && difference % 2 === 1 ? OPPOSITE_SIDE_PENALTY : 0;
  return (
    FIRST_PART_WEIGHT * (difference + sidePenalty) +
    Math.abs((Number(tokens[1]) || 0) - second)
  );
};

/** Above 0 when the query names the street, or names no street at all. */
const scoreStreet = (
  tokens: string[],
  {tokenScores, nameTokenIndexes}: StreetMatch,
): number => {
  const tokenScore = tokenScores.reduce((sum, score) => sum + score);
  if (!tokens.every(isNumberToken)) {
    const isNamed = nameTokenIndexes
      .flat()
      .some(index => !isNumberToken(tokens[index]));
    return isNamed ? tokenScore : 0;
  }
  // `3-5-99` names chōme 3, but `5-99` does not name chōme 5.
  return (
    (nameTokenIndexes.length > 0 ? 2 : 1) + (tokens.length > 2 ? tokenScore : 0)
  );
};

const isWholeStreetNamed = (
  tokens: string[],
  {nameTokenIndexes, hasType}: StreetMatch,
): boolean =>
  hasType &&
  nameTokenIndexes.length > 0 &&
  nameTokenIndexes.every(indexes =>
    indexes.some(index => !isNumberToken(tokens[index])),
  );

/**
 * For a query without a match: the entries of the street that it names, scored
 * by how close their numbers are. `selectBest` chooses among equally good
 * streets, which are all streets when the query is a number alone.
 */
export const findClosestNumbers = (
  searchIndex: SearchIndex,
  tokens: string[],
  selectBest: (candidates: ScoredEntry[]) => ScoredEntry | undefined,
): ScoredEntry[] => {
  const matchContext = createContextMatcher(searchIndex, tokens);
  const best = selectBest(
    searchIndex.contexts.flatMap(context => {
      const score = scoreStreet(tokens, matchContext(context));
      return score > 0
        ? context.entries.map(entry => ({
            entry,
            number: entry.numbers[0],
            score,
          }))
        : [];
    }),
  );
  if (!best) {
    return [];
  }
  const {context} = best.entry;
  const queryNumbers = getQueryNumbers(
    tokens,
    context.street.words,
    matchContext(context),
  );
  // One street can have several spellings on the map: St Marks Road, Saint Mark's Road.
  return searchIndex.contexts
    .filter(
      other =>
        other.street === context.street ||
        isWholeStreetNamed(tokens, matchContext(other)),
    )
    .flatMap(({entries}) => entries)
    .map(entry =>
      entry.numbers
        .map(number => ({
          entry,
          number,
          score: -getNumberDifference(queryNumbers, entry, number),
        }))
        .reduce((closest, other) =>
          other.score > closest.score ? other : closest,
        ),
    )
    .filter(({score}) => Number.isFinite(score));
};
