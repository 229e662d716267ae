import {findNumberSpans, NO_NUMBER_SPAN} from './findNumberSpans';
import {createContextMatcher} from './matchContext';
import {scoreAddress} from './scoreAddress';
import type {IndexedNumber, IndexEntry, SearchIndex} from './searchIndex';

/** `number` is the entry's number that fits the query best. A higher score is better. */
export type ScoredEntry = {
  entry: IndexEntry;
  number: IndexedNumber;
  score: number;
};

export const findMatches = (
  searchIndex: SearchIndex,
  tokens: string[],
): ScoredEntry[] => {
  const matchContext = createContextMatcher(searchIndex, tokens);
  const spansByNumber = searchIndex.numbers.map(number =>
    findNumberSpans(tokens, number.tokens),
  );
  const matches: ScoredEntry[] = [];
  searchIndex.contexts.forEach(context => {
    const match = matchContext(context);
    const contextScore = scoreAddress(
      tokens,
      NO_NUMBER_SPAN,
      context.street,
      match,
    );
    context.entries.forEach(entry => {
      let number = entry.numbers[0];
      let score = contextScore;
      for (const candidate of entry.numbers) {
        for (const span of spansByNumber[candidate.index]) {
          const spanScore = scoreAddress(tokens, span, context.street, match);
          if (spanScore > score) {
            number = candidate;
            score = spanScore;
          }
        }
      }
      if (score > 0) {
        matches.push({entry, number, score});
      }
    });
  });
  return matches;
};
