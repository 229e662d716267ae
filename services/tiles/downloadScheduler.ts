import {createObservable} from '../../utils/observable';
import type {Services} from '../interfaces/services';
import {MIN_BACKOFF_MS} from './overpassClient';
import type {TileDownloader} from './tileDownloader';
import type {TileRepository} from './tileRepository';

/** Just after the shortest Overpass back-off. A network can be up and still useless. */
const RETRY_DELAY_MS = MIN_BACKOFF_MS + 1000;

/** Keeps a list of tiles loaded and fresh, with one download in flight. */
export const createDownloadScheduler = (
  {isOnline}: Pick<Services, 'isOnline'>,
  tileRepository: TileRepository,
  tileDownloader: TileDownloader,
) => {
  /** The required tiles whose latest download failed. */
  const failedTileKeys = createObservable<string[]>([]);
  let requiredKeys: string[] = [];
  /** Tiles that are not requested again before the next retry. */
  let attemptedKeys: string[] = [];
  /** Set only with the list, so that a cleared cache stays empty while the user is stationary. */
  let clearedKeys: string[] = [];
  let download: {tileKeys: string[]; controller: AbortController} | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  const isRequired = (tileKey: string) => requiredKeys.includes(tileKey);

  const needsDownload = (tileKey: string) =>
    !tileRepository.isFresh(tileKey) || clearedKeys.includes(tileKey);

  const isProvisional = (tileKey: string) =>
    tileRepository.getLoadedTile(tileKey)?.isProvisional;

  /** The user's own tile goes alone, so that its labels do not wait for the others. */
  const selectBatch = (): string[] => {
    const tileKeys = requiredKeys.filter(
      tileKey =>
        !attemptedKeys.includes(tileKey) &&
        (needsDownload(tileKey) || isProvisional(tileKey)),
    );
    return tileKeys[0] === requiredKeys[0] ? tileKeys.slice(0, 1) : tileKeys;
  };

  const downloadBatch = async (tileKeys: string[]) => {
    download = {tileKeys, controller: new AbortController()};
    const {signal} = download.controller;
    attemptedKeys = [...attemptedKeys, ...tileKeys];
    let hasFailed = false;
    try {
      const incompleteTiles = await tileDownloader.downloadFromSharedCache(
        tileKeys,
        signal,
      );
      // A provisional tile already has Overpass's data, and waits only for the shared cache.
      await tileDownloader.completeFromOverpass(
        incompleteTiles.filter(
          ({tileKey, sharedCacheError}) =>
            !sharedCacheError || needsDownload(tileKey),
        ),
        signal,
      );
      clearedKeys = clearedKeys.filter(tileKey => !tileKeys.includes(tileKey));
    } catch {
      hasFailed = !signal.aborted;
    }
    download = null;
    const otherKeys = failedTileKeys
      .getValue()
      .filter(tileKey => !tileKeys.includes(tileKey));
    failedTileKeys.setValue(
      hasFailed ? [...otherKeys, ...tileKeys] : otherKeys,
    );
  };

  const loadRequiredTiles = async () => {
    const tileKeys = requiredKeys;
    await tileRepository.loadCachedTiles(tileKeys);
    // The download in flight, or the call for the newer list, continues from here.
    if (download || tileKeys !== requiredKeys) {
      return;
    }
    const batch = selectBatch();
    if (batch.length > 0) {
      cancelRetry();
      await downloadBatch(batch);
      await loadRequiredTiles();
    } else if (tileKeys.length > 0) {
      retryTimer ??= setTimeout(retryDownloads, RETRY_DELAY_MS);
    }
  };

  const cancelRetry = () => {
    clearTimeout(retryTimer);
    retryTimer = undefined;
  };

  const retryDownloads = () => {
    cancelRetry();
    attemptedKeys = [];
    loadRequiredTiles();
  };

  isOnline.subscribe(() => {
    if (isOnline.getValue()) {
      retryDownloads();
    }
  });

  return {
    failedTileKeys,

    /** `tileKeys` starts with the user's own tile. An empty list starts no more downloads. */
    setRequiredTiles: (tileKeys: string[]) => {
      requiredKeys = tileKeys;
      clearedKeys = tileKeys.filter(tileRepository.isCleared);
      attemptedKeys = attemptedKeys.filter(isRequired);
      failedTileKeys.setValue(failedTileKeys.getValue().filter(isRequired));
      if (tileKeys.length === 0) {
        cancelRetry();
      } else if (download && !download.tileKeys.some(isRequired)) {
        download.controller.abort();
      }
      loadRequiredTiles();
    },
  };
};

export type DownloadScheduler = ReturnType<typeof createDownloadScheduler>;
