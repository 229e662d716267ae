import {NUMBER_SCORES, type NumberSpan} from './findNumberSpans';
import {TOKEN_SCORES, type StreetMatch} from './matchContext';
import type {IndexedStreet} from './searchIndex';
import {isDigitToken, isNumberSuffix, STREET_TYPES} from './streetWords';

const NUMBER_TOKEN_SCORE = 10;
const WHOLE_NAME_SCORE = 1;

/** True when the query has the street's whole name on one side of the number. */
const isBesideStreetName = (
  tokens: string[],
  {start, end}: NumberSpan,
  {tokenScores, nameTokenIndexes}: StreetMatch,
): boolean => {
  const isStreetWord = (index: number) =>
    tokenScores[index] === TOKEN_SCORES.street ||
    (tokenScores[index] === TOKEN_SCORES.partialStreet &&
      tokens[index].length > 1);
  const isNameBefore = () =>
    nameTokenIndexes.every(indexes => indexes.some(index => index < start));
  const isNameAfter = () =>
    nameTokenIndexes.every(indexes => indexes.some(index => index >= end));
  return (
    (isStreetWord(start - 1) && isNameBefore()) ||
    (isStreetWord(end) && isNameAfter())
  );
};

/**
 * True when the token after `span` belongs to the number: `6a` is not 6 Oak
 * Avenue, and `3-4-3` is 三丁目4-3 and not 三丁目3-4.
 */
const isNumberContinued = (
  tokens: string[],
  {start, end}: NumberSpan,
  street: IndexedStreet,
  {tokenScores}: StreetMatch,
): boolean => {
  if (
    tokenScores[end] === TOKEN_SCORES.locality ||
    end === start ||
    end === tokens.length
  ) {
    return false;
  }
  if (isDigitToken(tokens[end])) {
    const isOrdinal = /^[a-z]/.test(tokens[end + 1] ?? '');
    return street.isBeforeNumber && !isOrdinal;
  }
  return (
    isNumberSuffix(tokens[end]) && !street.words[0]?.startsWith(tokens[end])
  );
};

/** "Juan Rejón 44" is Calle Juan Rejón, but "31 Chelsea Park" is not Chelsea Road. */
const canOmitType = (
  tokens: string[],
  street: IndexedStreet,
  {tokenScores, nameTokenIndexes}: StreetMatch,
): boolean =>
  STREET_TYPES.has(street.words[0]) &&
  nameTokenIndexes.length > 0 &&
  !tokens.some(
    (token, index) =>
      tokenScores[index] === TOKEN_SCORES.unmatched && STREET_TYPES.has(token),
  );

/**
 * A pasted address has words that the map lacks, such as a recipient or a
 * country. They are ignored when the number is exact and nothing contradicts the street.
 */
const canIgnoreUnmatchedTokens = (
  tokens: string[],
  span: NumberSpan,
  street: IndexedStreet,
  match: StreetMatch,
): boolean => {
  const {start, end} = span;
  if (span.score !== NUMBER_SCORES.exact) {
    return false;
  }
  if (
    isNumberContinued(tokens, span, street, match) &&
    !isDigitToken(tokens[end])
  ) {
    return false;
  }
  if (street.words.length === 0) {
    // The map has no street to compare, so the number must not be part of a longer one.
    const isDigitAt = (index: number) =>
      index in tokens && isDigitToken(tokens[index]);
    return !isDigitAt(end) && (end - start > 1 || !isDigitAt(start - 1));
  }
  return (
    (match.hasType || canOmitType(tokens, street, match)) &&
    isBesideStreetName(tokens, span, match)
  );
};

/** How well the query fits an address when `span` is its number. 0 is no match. */
export const scoreAddress = (
  tokens: string[],
  span: NumberSpan,
  street: IndexedStreet,
  match: StreetMatch,
): number => {
  let score = span.score;
  let hasUnmatchedToken = false;
  for (let index = 0; index < tokens.length; index++) {
    const tokenScore = match.tokenScores[index];
    if (index >= span.start && index < span.end) {
      score += NUMBER_TOKEN_SCORE;
    } else if (
      tokenScore === TOKEN_SCORES.unmatched ||
      (index === span.end && isNumberContinued(tokens, span, street, match))
    ) {
      hasUnmatchedToken = true;
    } else {
      score += tokenScore;
    }
  }
  if (
    hasUnmatchedToken &&
    !canIgnoreUnmatchedTokens(tokens, span, street, match)
  ) {
    return 0;
  }
  return (
    score + (isBesideStreetName(tokens, span, match) ? WHOLE_NAME_SCORE : 0)
  );
};
