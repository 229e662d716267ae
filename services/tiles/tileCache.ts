import {isExpired} from '../../domain/cache/lifetime';
import {getTotalByteCount} from '../../domain/cache/cacheSize';
import {hasOsmData} from '../../domain/cache/mergeTiles';
import type {CachedTile, LoadedTile, CacheIndex} from '../../models/cachedTile';
import {getByteCount} from '../../utils/byteCount';
import {createObservable, type Observable} from '../../utils/observable';
import {createSerialQueue} from '../../utils/serialQueue';
import type {Services} from '../interfaces/services';
import {createTileRows, encodeTileBody, splitIntoRows} from './tileRows';
import {writeWithEviction} from './writeWithEviction';

/** For the tiles outside offline areas. */
const MAX_CACHE_BYTES = 64_000_000;

export type TileCache = {
  /** Null until it is first needed. */
  index: Observable<CacheIndex | null>;
  loadIndex(): Promise<CacheIndex>;
  /** Null when the tile is absent, expired or corrupt. Does not load the index. */
  readTile(tileKey: string): Promise<LoadedTile | null>;
  /** Evicts as needed. Rejects when the storage has no room even then. */
  writeTile(loadedTile: LoadedTile): Promise<void>;
  /** Removes one tile, a pinned one only as the last resort. False when none is left. */
  evictTile(options: {includesPinned: boolean}): Promise<boolean>;
  /** Removes those of `tileKeys`, by default all, that are not pinned. */
  removeUnpinnedTiles(tileKeys?: string[]): Promise<void>;
};

/** The stored tiles. A tile is pinned while an offline area contains it. */
export const createTileCache = (
  {storage, clock}: Pick<Services, 'storage' | 'clock'>,
  loadPinnedTileKeys: () => Promise<Set<string>>,
  maxByteCount = MAX_CACHE_BYTES,
): TileCache => {
  const rows = createTileRows(storage);
  const enqueue = createSerialQueue();
  const entries = new Map<string, CachedTile>();
  const index = createObservable<CacheIndex | null>(null);

  const getTimestamp = () => new Date(clock.getTimeMs()).toISOString();

  /** Runs `operation` exclusively, with `entries` loaded, and publishes its changes. */
  const runOperation = <Result>(operation: () => Promise<Result>) =>
    enqueue(async () => {
      if (!index.getValue()) {
        for (const entry of await rows.loadEntries()) {
          entries.set(entry.tileKey, entry);
        }
      }
      try {
        return await operation();
      } finally {
        index.setValue(new Map(entries));
      }
    });

  const removeTile = async (entry: CachedTile) => {
    await rows.removeTile(entry);
    entries.delete(entry.tileKey);
  };

  /** Least recently used first. */
  const listEntries = () =>
    [...entries.values()].sort((a, b) =>
      a.lastUsedAt < b.lastUsedAt ? -1 : 1,
    );

  const listUnpinnedEntries = async () => {
    const pinnedTileKeys = await loadPinnedTileKeys();
    return listEntries().filter(({tileKey}) => !pinnedTileKeys.has(tileKey));
  };

  const evictTile = async (includesPinned: boolean) => {
    const unpinnedEntries = await listUnpinnedEntries();
    const [entry] =
      includesPinned && unpinnedEntries.length === 0
        ? listEntries()
        : unpinnedEntries;
    if (entry) {
      await removeTile(entry);
    }
    return entry !== undefined;
  };

  const removeExpiredAndExcessTiles = async () => {
    const unpinnedEntries = await listUnpinnedEntries();
    let byteCount = getTotalByteCount(unpinnedEntries);
    for (const entry of unpinnedEntries) {
      if (byteCount > maxByteCount || isExpired(entry, clock.getTimeMs())) {
        await removeTile(entry);
        byteCount -= entry.byteCount;
      }
    }
  };

  const readTile = async (tileKey: string) => {
    const entry = await rows.readEntry(tileKey);
    if (!entry || isExpired(entry, clock.getTimeMs())) {
      return null;
    }
    const tile = await rows.readTile(entry);
    if (!tile) {
      await removeTile(entry);
      index.setValue(index.getValue() && new Map(entries));
      return null;
    }
    const usedEntry = {...entry, lastUsedAt: getTimestamp()};
    entries.set(tileKey, usedEntry);
    // A lost lastUsedAt changes only the order of eviction.
    await rows.writeEntry(usedEntry).catch(() => {});
    const {source, isProvisional, fetchedAt, expiresAt} = entry;
    return {tile, source, isProvisional, fetchedAt, expiresAt};
  };

  const writeTile = async ({tile, ...origin}: LoadedTile) => {
    const body = encodeTileBody(tile);
    const bodyRows = splitIntoRows(body);
    const entry = {
      ...origin,
      tileKey: tile.tileKey,
      lastUsedAt: getTimestamp(),
      isComplete: hasOsmData(tile),
      pointCount: tile.points.length,
      byteCount: getByteCount(body),
      rowCount: bodyRows.length,
    };
    await writeWithEviction(
      () => rows.writeTile(entry, bodyRows),
      () => evictTile(false),
    );
    entries.set(entry.tileKey, entry);
    await removeExpiredAndExcessTiles();
  };

  return {
    index,
    loadIndex: () => runOperation(async () => new Map(entries)),
    readTile: tileKey => enqueue(() => readTile(tileKey)),
    writeTile: loadedTile => runOperation(() => writeTile(loadedTile)),
    evictTile: ({includesPinned}) =>
      runOperation(() => evictTile(includesPinned)),
    removeUnpinnedTiles: tileKeys =>
      runOperation(async () => {
        for (const entry of await listUnpinnedEntries()) {
          if (!tileKeys || tileKeys.includes(entry.tileKey)) {
            await removeTile(entry);
          }
        }
      }),
  };
};
