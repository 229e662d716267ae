import {AccessibilityInfo} from 'react-native';
import {DAY_MS} from '../../domain/durations';
import {isPlanOfTiles, planArea} from '../../domain/offline/areaPlan';
import type {OfflineArea} from '../../models/offlineArea';
import type {AreaProgress} from '../../services/tiles/areaDownloader';
import {getFailureReason} from '../../services/tiles/downloadError';
import {i18n} from '../../utils/i18n';
import {showToast} from '../../utils/toast';
import {
  reportLoadFailure,
  setAreas,
  setDownload,
  type AreaDownload,
} from '../slices/offlineAreasSlice';
import type {AppThunk} from '../store/createStore';

/** Loads the areas, and the caches that their sizes come from. */
export const loadOfflineAreas =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, {offlineAreaStore, tileCache, geocoderCache}) => {
    try {
      await Promise.all([tileCache.loadIndex(), geocoderCache.loadPoints()]);
      const {records} = await offlineAreaStore.loadRecords();
      dispatch(setAreas(records));
    } catch {
      dispatch(reportLoadFailure());
    }
  };

/** In the area's download sheet while that is open, and otherwise in a toast. */
const showDownloadResult =
  (result: Exclude<AreaDownload, {status: 'running'}>): AppThunk =>
  (dispatch, getState, {config}) => {
    const {isOpen, request} = getState().sheet;
    const isSheetOpen =
      isOpen &&
      request?.kind === 'areaDownload' &&
      isPlanOfTiles(
        planArea(request.bounds, Boolean(config.tileServerUrl)),
        result.tileKeys,
      );
    const message =
      result.status === 'done'
        ? i18n.t('offline.download.done', {
            name: result.area.name || i18n.t('offline.unnamedArea'),
          })
        : i18n.t(`offline.failure.${result.reason}`);

    if (isSheetOpen) {
      dispatch(setDownload(result));
      AccessibilityInfo.announceForAccessibility(message);
    } else {
      dispatch(setDownload(null));
      showToast({
        kind: result.status === 'done' ? 'success' : 'error',
        message,
      });
    }
  };

/** A tile stored within the last `maxTileAgeMs` is not downloaded again. */
export const downloadArea =
  (tileKeys: string[], maxTileAgeMs = DAY_MS): AppThunk<Promise<void>> =>
  async (dispatch, getState, {areaDownloader, clock}) => {
    if (getState().offlineAreas.download?.status === 'running') {
      return;
    }
    const onProgress = (progress: AreaProgress) =>
      dispatch(setDownload({status: 'running', tileKeys, progress}));

    onProgress({fraction: 0, isWaiting: false});
    try {
      const minFetchedAtMs = clock.getTimeMs() - maxTileAgeMs;
      const area = await areaDownloader.downloadArea({
        tileKeys,
        minFetchedAtMs,
        onProgress,
      });
      await dispatch(loadOfflineAreas());
      dispatch(
        area
          ? showDownloadResult({status: 'done', tileKeys, area})
          : setDownload(null),
      );
    } catch (error) {
      const reason = getFailureReason(error);
      dispatch(showDownloadResult({status: 'failed', tileKeys, reason}));
    }
  };

export const refreshArea = ({tileKeys}: OfflineArea) =>
  downloadArea(tileKeys, 0);

export const cancelAreaDownload =
  (): AppThunk =>
  (_dispatch, _getState, {areaDownloader}) =>
    areaDownloader.cancelDownload();

export const deleteArea =
  (area: OfflineArea): AppThunk<Promise<void>> =>
  async (dispatch, _getState, {offlineAreaStore, tileRepository}) => {
    try {
      // After a kill between the two steps, the tiles are ordinary cached tiles.
      await offlineAreaStore.removeRecord(area.id);
      await tileRepository.removeUnpinnedTiles(area.tileKeys);
    } catch {
      showToast({kind: 'error', message: i18n.t('offline.delete.failed')});
    }
    await dispatch(loadOfflineAreas());
  };

/** Keeps saved items and offline areas. */
export const clearCache =
  (): AppThunk<Promise<void>> =>
  async (_dispatch, _getState, {tileRepository, geocoderCache}) => {
    try {
      await Promise.all([
        tileRepository.removeUnpinnedTiles(),
        geocoderCache.removePoints(),
      ]);
      showToast({kind: 'success', message: i18n.t('offline.clearCache.done')});
    } catch {
      showToast({kind: 'error', message: i18n.t('offline.clearCache.failed')});
    }
  };
