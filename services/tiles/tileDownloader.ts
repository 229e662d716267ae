import {createLifetime, isStale} from '../../domain/cache/lifetime';
import {hasOsmData, mergeTiles} from '../../domain/cache/mergeTiles';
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
  const {clock, isOnline} = services;
  const overpassClient = createOverpassClient(services);

  const assertOnline = () => {
    if (!isOnline.getValue()) {
      throw new DownloadError('unreachable', 'isOnline is false');
    }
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
    const canReplaceStored =
      !stored ||
      (!hasOsmData(stored.tile) && isStale(stored, clock.getTimeMs()));
    const partialTile = stored && sharedCacheError ? stored.tile : tile;
    return {
      tileToSave: canReplaceStored ? tile : null,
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
      await tileRepository.saveTiles(
        results
          .flatMap(({tileToSave}) => tileToSave ?? [])
          .map(tile => ({
            tile,
            source: 'sharedCache',
            isProvisional: false,
            ...createLifetime(clock.getTimeMs()),
          })),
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
      const tileKeys = incompleteTiles.map(({tileKey}) => tileKey);
      const osmTiles = await overpassClient.fetchTiles(tileKeys, signal);
      await tileRepository.saveTiles(
        incompleteTiles.map(({partialTile, sharedCacheError}, index) => ({
          tile: partialTile
            ? mergeTiles(osmTiles[index], partialTile)
            : osmTiles[index],
          source: 'overpass',
          isProvisional: sharedCacheError !== undefined,
          ...createLifetime(clock.getTimeMs()),
        })),
      );
    },
  };
};

export type TileDownloader = ReturnType<typeof createTileDownloader>;
