import {
  decodeTile,
  encodedTileSchema,
  encodeTile,
} from '../../domain/cache/tileCodec';
import {cachedTileSchema, type CachedTile} from '../../models/cachedTile';
import type {Tile} from '../../models/tile';
import type {KeyValueStorage} from '../interfaces/keyValueStorage';
import {readRows} from '../storage/readRows';
import {decodeRow, encodeRow} from '../storage/versionedRow';

const ENTRY_PREFIX = 'tileEntry/';
const BODY_PREFIX = 'tile/';
const ENTRY_FORMAT = {version: 1, schema: cachedTileSchema};
const BODY_FORMAT = {version: 1, schema: encodedTileSchema};

/** In UTF-16 code units, so at most 1.5 MB. Android cannot read a row over 2 MB. */
const MAX_ROW_LENGTH = 500_000;

export const encodeTileBody = (tile: Tile): string =>
  encodeRow(BODY_FORMAT, encodeTile(tile));

/** Null when `body` is corrupt or of another version. */
export const decodeTileBody = (body: string): Tile | null => {
  const row = decodeRow(BODY_FORMAT, body);
  return row.status === 'ok' ? decodeTile(row.value) : null;
};

/** Never splits a surrogate pair, whose halves have no UTF-8 encoding. */
export const splitIntoRows = (body: string): string[] => {
  if (body.length <= MAX_ROW_LENGTH) {
    return [body];
  }
  const splitsPair = /[\uD800-\uDBFF]/.test(body[MAX_ROW_LENGTH - 1]);
  const end = splitsPair ? MAX_ROW_LENGTH - 1 : MAX_ROW_LENGTH;
  return [body.slice(0, end), ...splitIntoRows(body.slice(end))];
};

const decodeEntry = (text: string | null): CachedTile | null => {
  const row = decodeRow(ENTRY_FORMAT, text ?? '');
  return row.status === 'ok' ? row.value : null;
};

const getEntryKey = ({tileKey}: CachedTile) => ENTRY_PREFIX + tileKey;

const getBodyKeys = ({tileKey, rowCount}: CachedTile) =>
  Array.from(
    {length: rowCount},
    (_, index) => `${BODY_PREFIX}${tileKey}/${index}`,
  );

/**
 * A tile is a small entry row and its body. Both are written, and removed, in
 * one atomic call, so they agree after a kill at any step.
 */
export const createTileRows = (storage: KeyValueStorage) => ({
  /** Also removes each unreadable entry, with its body. */
  loadEntries: async (): Promise<CachedTile[]> => {
    const allKeys = await storage.getAllKeys();
    const entryKeys = allKeys.filter(key => key.startsWith(ENTRY_PREFIX));
    const bodyKeys = allKeys.filter(key => key.startsWith(BODY_PREFIX));
    const entryRows = await readRows(storage, entryKeys);
    const entries = entryRows.flatMap(row => decodeEntry(row) ?? []);
    const usedKeys = new Set(
      entries.flatMap(entry => [getEntryKey(entry), ...getBodyKeys(entry)]),
    );
    const orphanKeys = [...entryKeys, ...bodyKeys].filter(
      key => !usedKeys.has(key),
    );
    await Promise.allSettled(orphanKeys.map(key => storage.removeItem(key)));
    return entries;
  },

  readEntry: async (tileKey: string): Promise<CachedTile | null> =>
    decodeEntry(await storage.getItem(ENTRY_PREFIX + tileKey)),

  /** Null when the body is missing, corrupt or of another version. */
  readTile: async (entry: CachedTile): Promise<Tile | null> => {
    const bodyRows = await readRows(storage, getBodyKeys(entry));
    return decodeTileBody(bodyRows.join(''));
  },

  writeTile: (entry: CachedTile, bodyRows: string[]) =>
    storage.setMany({
      ...Object.fromEntries(
        getBodyKeys(entry).map((key, index) => [key, bodyRows[index]]),
      ),
      [getEntryKey(entry)]: encodeRow(ENTRY_FORMAT, entry),
    }),

  writeEntry: (entry: CachedTile) =>
    storage.setItem(getEntryKey(entry), encodeRow(ENTRY_FORMAT, entry)),

  removeTile: (entry: CachedTile) =>
    storage.removeMany([getEntryKey(entry), ...getBodyKeys(entry)]),
});
