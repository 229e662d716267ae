import type {Bookmark} from '../models/bookmark';
import type {Memo} from '../models/memo';
import {isBookmark, type SavedItem} from '../models/savedItem';
import {
  BOOKMARK_FORMAT,
  MEMO_FORMAT,
} from '../services/storage/createRecordStores';
import {encodeRow} from '../services/storage/versionedRow';
import {ORIGIN} from './builders';

const TIMESTAMP = '2027-01-01T09:00:00.000Z';

/** The bookmark of `buildAddressPoint` with the same house number. */
export const buildBookmark = (overrides: Partial<Bookmark> = {}): Bookmark => {
  const {houseNumber = '17', street = 'Linden Street'} = overrides;
  return {
    id: `bookmark-${houseNumber}`,
    createdAt: TIMESTAMP,
    updatedAt: overrides.createdAt ?? TIMESTAMP,
    ...ORIGIN,
    houseNumber,
    street,
    shortAddress: `${houseNumber} ${street}`,
    fullAddress: `${houseNumber} ${street}, Easton, Bristol BS5 6AB`,
    source: 'osm',
    addressPointId: `node/${houseNumber}`,
    note: '',
    ...overrides,
  };
};

export const buildMemo = (overrides: Partial<Memo> = {}): Memo => {
  const {text = 'Gate code 12'} = overrides;
  return {
    id: `memo-${text}`,
    createdAt: TIMESTAMP,
    updatedAt: overrides.createdAt ?? TIMESTAMP,
    ...ORIGIN,
    text,
    distanceAhead: 8,
    headingDeg: 0,
    ...overrides,
  };
};

/** The storage rows of bookmarks and memos. */
export const buildRecordRows = (items: SavedItem[]): Record<string, string> =>
  Object.fromEntries(
    items.map(item =>
      isBookmark(item)
        ? [
            BOOKMARK_FORMAT.keyPrefix + item.id,
            encodeRow(BOOKMARK_FORMAT, item),
          ]
        : [MEMO_FORMAT.keyPrefix + item.id, encodeRow(MEMO_FORMAT, item)],
    ),
  );
