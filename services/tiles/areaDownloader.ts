import uuid from 'react-native-uuid';
import {getCountryCode} from '../../domain/address/countryLookup';
import {getTileBounds} from '../../domain/geo/tiles';
import {getAreaName} from '../../domain/offline/areaName';
import {MAX_OVERPASS_TILE_COUNT} from '../../domain/offline/areaPlan';
import {getDensestTileKeys} from '../../domain/offline/areaSummary';
import type {OfflineArea} from '../../models/offlineArea';
import {areArraysEqual, splitIntoBatches} from '../../utils/arrays';
import {waitForDelay} from '../../utils/delay';
import type {Clock} from '../interfaces/services';
import type {RecordStore} from '../storage/recordStore';
import {DownloadError} from './downloadError';
import type {TileCache} from './tileCache';
import type {IncompleteTile, TileDownloader} from './tileDownloader';

const PARALLEL_REQUEST_COUNT = 4;
const NAME_SAMPLE_TILE_COUNT = 9;

export type AreaProgress = {
  /** From 0 to 1. */
  fraction: number;
  /** True while the download waits for an Overpass back-off to end. */
  isWaiting: boolean;
};

type AreaRequest = {
  tileKeys: string[];
  /** A tile stored since then is not downloaded again, so that a retry resumes. */
  minFetchedAtMs: number;
  onProgress(progress: AreaProgress): void;
};

type Dependencies = {
  clock: Clock;
  tileCache: TileCache;
  tileDownloader: TileDownloader;
  offlineAreaStore: RecordStore<OfflineArea>;
};

const assertWithinOverpassLimit = (incompleteTiles: IncompleteTile[]) => {
  if (incompleteTiles.length > MAX_OVERPASS_TILE_COUNT) {
    const failedTile = incompleteTiles.find(tile => tile.sharedCacheError);
    throw (
      failedTile?.sharedCacheError ??
      new DownloadError(
        'overpassLimit',
        `More than ${MAX_OVERPASS_TILE_COUNT} tiles need Overpass`,
      )
    );
  }
};

/** Most Japanese numbers come from the survey, which only the shared cache has. */
const assertNoSurveyDataMissing = (incompleteTiles: IncompleteTile[]) => {
  for (const {tileKey, sharedCacheError} of incompleteTiles) {
    const {north: lat, west: lng} = getTileBounds(tileKey);
    if (sharedCacheError && getCountryCode({lat, lng}) === 'JP') {
      throw sharedCacheError;
    }
  }
};

/** Downloads and saves offline areas. The caller runs one download at a time. */
export const createAreaDownloader = ({
  clock,
  tileCache,
  tileDownloader,
  offlineAreaStore,
}: Dependencies) => {
  let download: {tileKeys: string[]; controller: AbortController} | null = null;

  /** A provisional tile counts only if it was stored after the download began at `startMs`. */
  const findMissingKeys = async (
    {tileKeys, minFetchedAtMs}: AreaRequest,
    startMs: number,
  ) => {
    const index = await tileCache.loadIndex();
    return tileKeys.filter(tileKey => {
      const entry = index.get(tileKey);
      const cutoffMs = entry?.isProvisional ? startMs : minFetchedAtMs;
      return !entry?.isComplete || Date.parse(entry.fetchedAt) < cutoffMs;
    });
  };

  const downloadTiles = async (request: AreaRequest, signal: AbortSignal) => {
    const startMs = clock.getTimeMs();
    let missingKeys = await findMissingKeys(request, startMs);

    const reportProgress = (isWaiting: boolean) =>
      request.onProgress({
        fraction: 1 - missingKeys.length / request.tileKeys.length,
        isWaiting,
      });

    const assertStored = async (receivedKeys: string[]) => {
      missingKeys = await findMissingKeys(request, startMs);
      const tileKey = receivedKeys.find(key => missingKeys.includes(key));
      if (tileKey) {
        throw new DownloadError(
          'storageError',
          `Tile ${tileKey} was not stored`,
        );
      }
    };

    const incompleteTiles: IncompleteTile[] = [];
    for (const batch of splitIntoBatches(missingKeys, PARALLEL_REQUEST_COUNT)) {
      incompleteTiles.push(
        ...(await tileDownloader.downloadFromSharedCache(batch, signal)),
      );
      assertWithinOverpassLimit(incompleteTiles);
      assertNoSurveyDataMissing(incompleteTiles);
      const incompleteKeys = incompleteTiles.map(({tileKey}) => tileKey);
      await assertStored(batch.filter(key => !incompleteKeys.includes(key)));
      reportProgress(false);
    }
    if (incompleteTiles.length === 0) {
      return;
    }

    while (tileDownloader.getOverpassBackoffMs() > 0 && !signal.aborted) {
      reportProgress(true);
      await waitForDelay(tileDownloader.getOverpassBackoffMs(), signal);
    }
    reportProgress(false);
    await tileDownloader.completeFromOverpass(incompleteTiles, signal);
    await assertStored(request.tileKeys);
  };

  /** Updates the area with the same tiles, if there is one. */
  const saveArea = async (tileKeys: string[]): Promise<OfflineArea> => {
    const sampleKeys = getDensestTileKeys(
      tileKeys,
      await tileCache.loadIndex(),
      NAME_SAMPLE_TILE_COUNT,
    );
    const sample = await Promise.all(sampleKeys.map(tileCache.readTile));
    const {records} = await offlineAreaStore.loadRecords();
    const existing = records.find(area =>
      areArraysEqual(area.tileKeys, tileKeys),
    );
    const timestamp = new Date(clock.getTimeMs()).toISOString();
    const area = {
      id: existing?.id ?? uuid.v4(),
      name:
        existing?.name ||
        getAreaName(sample.flatMap(loadedTile => loadedTile?.tile ?? [])),
      tileKeys,
      createdAt: existing?.createdAt ?? timestamp,
      updatedAt: timestamp,
    };
    await offlineAreaStore.saveRecord(area);
    return area;
  };

  return {
    getActiveTileKeys: (): string[] => download?.tileKeys ?? [],

    cancelDownload: () => download?.controller.abort(),

    /** The area is saved only once all of its tiles are stored. Null when cancelled. */
    downloadArea: async (request: AreaRequest): Promise<OfflineArea | null> => {
      const controller = new AbortController();
      download = {tileKeys: request.tileKeys, controller};
      try {
        await downloadTiles(request, controller.signal);
        return controller.signal.aborted
          ? null
          : await saveArea(request.tileKeys);
      } catch (error) {
        if (controller.signal.aborted) {
          return null;
        }
        throw error;
      } finally {
        download = null;
      }
    },
  };
};
