import {isDigitToken} from './streetWords';

/** Each exceeds what the street and the locality can add for the same tokens. */
export const NUMBER_SCORES = {
  /** `3` for 31, while it is being typed. */
  incomplete: 10,
  /** `31` for 31A. */
  leading: 20,
  /** `53` for 5-3: a number pad has no hyphen. */
  unseparated: 30,
  exact: 40,
};

/** The query tokens from `start` to before `end`, read as a house number. */
export type NumberSpan = {start: number; end: number; score: number};

export const NO_NUMBER_SPAN: NumberSpan = {start: 0, end: 0, score: 0};

/** Every way to read a run of query `tokens` as the house number with `numberTokens`. */
export const findNumberSpans = (
  tokens: string[],
  numberTokens: string[],
): NumberSpan[] => {
  const spans = [];
  for (let start = 0; start < tokens.length; start++) {
    if (tokens[start][0] !== numberTokens[0]?.[0]) {
      continue;
    }
    let length = 0;
    while (
      length < numberTokens.length &&
      tokens[start + length] === numberTokens[length]
    ) {
      length++;
    }
    const end = start + length;
    // Digits are incomplete only while they are typed; letters can abbreviate: `2b` for 2 bis.
    const isIncomplete =
      end < tokens.length &&
      (end === tokens.length - 1 || !isDigitToken(tokens[end]));
    if (length === numberTokens.length) {
      spans.push({start, end, score: NUMBER_SCORES.exact});
    } else if (isIncomplete && numberTokens[length].startsWith(tokens[end])) {
      const score =
        length > 0 ? NUMBER_SCORES.leading : NUMBER_SCORES.incomplete;
      spans.push({start, end: end + 1, score});
    } else if (length > 0) {
      spans.push({start, end, score: NUMBER_SCORES.leading});
    } else if (
      numberTokens.length > 1 &&
      tokens[start] === numberTokens.join('')
    ) {
      spans.push({start, end: start + 1, score: NUMBER_SCORES.unseparated});
    }
  }
  return spans;
};
