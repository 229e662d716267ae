import {createLifetime} from '../../domain/cache/lifetime';
import {hasOsmData, mergeTiles} from '../../domain/cache/mergeTiles';
import type {CachedTile} from '../../models/cachedTile';
import type {Tile} from '../../models/tile';
import type {Services} from '../interfaces/services';
import {DownloadError} from './downloadError';
import {createOverpassClient} from './overpassClient';
import {fetchSharedCacheTile} from './sharedCacheClient';
import type {TileCache} from './tileCache';
import type {TileRepository} from './tileRepository';

/** A tile for which the shared cache gave no OpenStreetMap data. */
export type IncompleteTile = {
  tileKey: string;
  /** Has the addresses from other sources, which Overpass cannot supply. */
  partialTile: Tile | null;
  /** Absent when the shared cache is unset, or has no such data. */
  sharedCacheError?: unknown;
};

/** The two network steps of the source order. Each saves the tiles that it receives. */
export const createTileDownloader = (
  services: Pick<Services, 'clock' | 'config' | 'httpClient' | 'isOnline'>,
  tileCache: TileCache,
  tileRepository: TileRepository,
) => {
  const overpassClient = createOverpassClient(services);

  const assertOnline = () => {
    if (!services.isOnline.getValue()) {
      throw new DownloadError('unreachable', 'isOnline is false');
    }
  };

  const saveTiles = (tiles: Tile[], source: CachedTile['source']) => {
    const lifetime = createLifetime(services.clock.getTimeMs());
    return tileRepository.saveTiles(
      tiles.map(tile => ({tile, source, ...lifetime})),
    );
  };

  const requestFromSharedCache = async (
    tileKey: string,
    signal: AbortSignal,
  ): Promise<{tileToSave: Tile | null; incompleteTile?: IncompleteTile}> => {
    let tile = null;
    let sharedCacheError;
    try {
      tile = await fetchSharedCacheTile(services, tileKey, signal);
    } catch (error) {
      sharedCacheError = error;
    }
    if (tile && hasOsmData(tile)) {
      return {tileToSave: tile};
    }
    // A refresh must lose neither the stored OpenStreetMap data nor, while the
    // shared cache is down, the stored survey data.
    const stored = await tileCache.readTile(tileKey).catch(() => null);
    const partialTile = sharedCacheError ? stored?.tile ?? null : tile;
    return {
      tileToSave: stored ? null : tile,
      incompleteTile: {tileKey, partialTile, sharedCacheError},
    };
  };

  return {
    getOverpassBackoffMs: overpassClient.getRemainingBackoffMs,

    /** Requests `tileKeys` in parallel, and resolves to those that need Overpass. */
    downloadFromSharedCache: async (
      tileKeys: string[],
      signal: AbortSignal,
    ): Promise<IncompleteTile[]> => {
      assertOnline();
      const results = await Promise.all(
        tileKeys.map(tileKey => requestFromSharedCache(tileKey, signal)),
      );
      await saveTiles(
        results.flatMap(({tileToSave}) => tileToSave ?? []),
        'sharedCache',
      );
      return results.flatMap(({incompleteTile}) => incompleteTile ?? []);
    },

    /** Sends one request for all of `incompleteTiles`, and none for an empty list. */
    completeFromOverpass: async (
      incompleteTiles: IncompleteTile[],
      signal: AbortSignal,
    ): Promise<void> => {
      if (incompleteTiles.length === 0) {
        return;
      }
      assertOnline();
      const partialTiles = new Map(
        incompleteTiles.map(({tileKey, partialTile}) => [tileKey, partialTile]),
      );
      const osmTiles = await overpassClient.fetchTiles(
        [...partialTiles.keys()],
        signal,
      );
      const tiles = osmTiles.map(osmTile => {
        const partialTile = partialTiles.get(osmTile.tileKey);
        return partialTile ? mergeTiles(osmTile, partialTile) : osmTile;
      });
      await saveTiles(tiles, 'overpass');
    },
  };
};

export type TileDownloader = ReturnType<typeof createTileDownloader>;
