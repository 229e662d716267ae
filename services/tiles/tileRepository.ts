import {isExpired, isStale} from '../../domain/cache/lifetime';
import {hasOsmData} from '../../domain/cache/mergeTiles';
import type {LoadedTile} from '../../models/cachedTile';
import type {Tile} from '../../models/tile';
import {createObservable} from '../../utils/observable';
import type {Clock} from '../interfaces/services';
import type {TileCache} from './tileCache';

/** Kept so that panning a map back and forth does not decode the same rows again. */
const MAX_UNRETAINED_TILE_COUNT = 12;

/** The decoded tiles in memory, in front of the cache. It never uses the network. */
export const createTileRepository = (tileCache: TileCache, clock: Clock) => {
  /** In insertion order, oldest first. */
  const tiles = new Map<string, LoadedTile>();
  const pendingReads = new Map<string, Promise<LoadedTile | null>>();
  const retainers = new Set<{tileKeys: string[]}>();
  const clearedTiles = new WeakSet<LoadedTile>();
  const revision = createObservable(0);

  const getLoadedTile = (tileKey: string): LoadedTile | null => {
    const loadedTile = tiles.get(tileKey);
    return loadedTile && !isExpired(loadedTile, clock.getTimeMs())
      ? loadedTile
      : null;
  };

  const getUnretainedKeys = (): string[] => {
    const retainedKeys = new Set(
      [...retainers].flatMap(({tileKeys}) => tileKeys),
    );
    return [...tiles.keys()].filter(tileKey => !retainedKeys.has(tileKey));
  };

  const addTiles = (loadedTiles: LoadedTile[]) => {
    for (const loadedTile of loadedTiles) {
      tiles.set(loadedTile.tile.tileKey, loadedTile);
    }
    getUnretainedKeys()
      .slice(0, -MAX_UNRETAINED_TILE_COUNT)
      .forEach(tileKey => tiles.delete(tileKey));
    revision.setValue(revision.getValue() + 1);
  };

  /** A tile that cannot be read counts as absent, so that it is downloaded again. */
  const readTile = (tileKey: string) => {
    const read =
      pendingReads.get(tileKey) ??
      tileCache.readTile(tileKey).catch(() => null);
    pendingReads.set(tileKey, read);
    return read;
  };

  return {
    /** `listener` is called after each batch of tiles is read or saved. */
    subscribe: revision.subscribe,

    /** Null when the tile is not in memory or has expired. */
    getLoadedTile,

    /** True when the tile is in memory, has OpenStreetMap data and is not due for a refresh. */
    isFresh: (tileKey: string): boolean => {
      const loadedTile = getLoadedTile(tileKey);
      return (
        loadedTile !== null &&
        hasOsmData(loadedTile.tile) &&
        !isStale(loadedTile, clock.getTimeMs())
      );
    },

    /** True when the user has removed the rows of a tile that is still in memory. */
    isCleared: (tileKey: string): boolean => {
      const loadedTile = getLoadedTile(tileKey);
      return loadedTile !== null && clearedTiles.has(loadedTile);
    },

    /** Those of `tileKeys` that are in memory. */
    getTiles: (tileKeys: string[]): Tile[] =>
      tileKeys.flatMap(tileKey => getLoadedTile(tileKey)?.tile ?? []),

    /** Keeps `tileKeys` in memory until the returned function is called. */
    retainTiles: (tileKeys: string[]): (() => void) => {
      const retainer = {tileKeys};
      retainers.add(retainer);
      return () => {
        retainers.delete(retainer);
      };
    },

    /** Brings those of `tileKeys` that are stored into memory. Never rejects. */
    loadCachedTiles: async (tileKeys: string[]): Promise<void> => {
      const missingKeys = tileKeys.filter(tileKey => !getLoadedTile(tileKey));
      const results = await Promise.all(missingKeys.map(readTile));
      missingKeys.forEach(tileKey => pendingReads.delete(tileKey));
      addTiles(
        results
          .filter(result => result !== null)
          // A download can finish during the read.
          .filter(({tile}) => !getLoadedTile(tile.tileKey)),
      );
    },

    /** The tiles are usable at once, also if storing them fails. Never rejects. */
    saveTiles: async (loadedTiles: LoadedTile[]): Promise<void> => {
      addTiles(loadedTiles);
      await Promise.allSettled(loadedTiles.map(tileCache.writeTile));
    },

    /** As in TileCache. A removed tile that is in use stays in memory. */
    removeUnpinnedTiles: async (tileKeys?: string[]): Promise<void> => {
      await tileCache.removeUnpinnedTiles(tileKeys);
      const index = await tileCache.loadIndex();
      getUnretainedKeys().forEach(tileKey => tiles.delete(tileKey));
      for (const [tileKey, loadedTile] of tiles) {
        if (!index.has(tileKey)) {
          clearedTiles.add(loadedTile);
        }
      }
    },
  };
};

export type TileRepository = ReturnType<typeof createTileRepository>;
