import {isBookmark, type SavedItem} from '../../models/savedItem';
import {normalizeSearchText} from '../search/normalizeSearchText';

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

/** Each token is enclosed in spaces. The result is cached. */
export const getSearchText = (item: SavedItem): string => {
  let text = searchTexts.get(item);
  if (text === undefined) {
    text = ` ${normalizeSearchText(getSearchableFields(item).join(' '))} `;
    searchTexts.set(item, text);
  }
  return text;
};

/**
 * The items that contain every token of `query`. Those with the tokens whole and
 * in sequence come first, so that `17` lists 17 before 117.
 */
export const searchItems = (items: SavedItem[], query: string): SavedItem[] => {
  const normalizedQuery = normalizeSearchText(query);
  if (normalizedQuery === '') {
    return items;
  }
  const tokens = normalizedQuery.split(' ');
  const phrase = ` ${normalizedQuery} `;
  const phraseMatches: SavedItem[] = [];
  const otherMatches: SavedItem[] = [];
  for (const item of items) {
    const text = getSearchText(item);
    if (tokens.every(token => text.includes(token))) {
      (text.includes(phrase) ? phraseMatches : otherMatches).push(item);
    }
  }
  return phraseMatches.concat(otherMatches);
};
