import type {KeyValueStorage} from '../interfaces/keyValueStorage';
import type {TileCache} from './tileCache';
import {writeWithEviction} from './writeWithEviction';

/** AsyncStorage passes on SQLite's message for SQLITE_FULL, and has no code for it. */
const isStorageFullError = (error: unknown): boolean =>
  String(error).includes('database or disk is full');

/**
 * `storage` for the user's own data, which takes precedence over tiles: a
 * failed write evicts tiles until it succeeds. Offline areas lose tiles last,
 * and only when the storage is known to be full.
 */
export const createUserStorage = (
  storage: KeyValueStorage,
  tileCache: TileCache,
): KeyValueStorage => {
  const evictTile = (error: unknown) =>
    tileCache.evictTile({includesPinned: isStorageFullError(error)});

  return {
    getItem: key => storage.getItem(key),
    getMany: keys => storage.getMany(keys),
    getAllKeys: () => storage.getAllKeys(),
    removeItem: key => storage.removeItem(key),
    removeMany: keys => storage.removeMany(keys),
    setItem: (key, value) =>
      writeWithEviction(() => storage.setItem(key, value), evictTile),
    setMany: entries =>
      writeWithEviction(() => storage.setMany(entries), evictTile),
  };
};
