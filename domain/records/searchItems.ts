import {isBookmark, type SavedItem} from '../../models/savedItem';
import {
  joinAdjacentNumbers,
  normalizeSearchText,
} from '../search/normalizeSearchText';

/** Records are immutable, so an entry never becomes stale. */
const searchTexts = new WeakMap<SavedItem, string>();

const getSearchableFields = (item: SavedItem) =>
  isBookmark(item)
    ? [
        item.fullAddress,
        item.houseName,
        item.romanizedAddress,
        item.units?.join(' '),
        item.note,
      ]
    : [item.text, item.nearAddress];

/**
 * Each token is enclosed in spaces. Adjacent numbers follow, joined and without
 * spaces, as a partial match for a postcode typed without its separator.
 */
const createSearchText = (item: SavedItem): string => {
  const text = normalizeSearchText(getSearchableFields(item).join(' '));
  const numberSequences = text.match(/\d+( \d+)+/g) ?? [];
  return [` ${text} `, ...numberSequences.map(joinAdjacentNumbers)].join('|');
};

/** The result is cached. */
export const getSearchText = (item: SavedItem): string => {
  let text = searchTexts.get(item);
  if (text === undefined) {
    text = createSearchText(item);
    searchTexts.set(item, text);
  }
  return text;
};

/**
 * The items that contain every token of `query`. Those that contain its numbers
 * whole come first, so that `linden 17` lists 17 before 117.
 */
export const searchItems = (items: SavedItem[], query: string): SavedItem[] => {
  const normalizedQuery = normalizeSearchText(query);
  if (normalizedQuery === '') {
    return items;
  }
  const tokens = normalizedQuery.split(' ');
  const numberSequences = normalizedQuery.match(/\d+( \d+)*/g) ?? [];
  const wholeNumbers = numberSequences.map(sequence => ` ${sequence} `);
  const exactMatches: SavedItem[] = [];
  const partialMatches: SavedItem[] = [];
  items.forEach(item => {
    const text = getSearchText(item);
    const isInText = (part: string) => text.includes(part);
    if (tokens.every(isInText)) {
      (wholeNumbers.every(isInText) ? exactMatches : partialMatches).push(item);
    }
  });
  return exactMatches.concat(partialMatches);
};
