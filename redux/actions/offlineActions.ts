import {AccessibilityInfo} from 'react-native';
import {DAY_MS} from '../../domain/durations';
import {isPlanOfTiles, planArea} from '../../domain/offline/areaPlan';
import {summarizeArea} from '../../domain/offline/areaSummary';
import type {OfflineArea} from '../../models/offlineArea';
import type {AppServices} from '../../services/createAppServices';
import type {AreaProgress} from '../../services/tiles/areaDownloader';
import {getFailureReason} from '../../services/tiles/downloadError';
import {i18n} from '../../utils/i18n';
import {showToast, type ToastContent} from '../../utils/toast';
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

type DownloadResult = Exclude<AreaDownload, {status: 'running'}>;

const describeResult = (
  result: DownloadResult,
  {tileCache, clock}: AppServices,
): ToastContent => {
  if (result.status === 'failed') {
    return {kind: 'error', message: i18n.t(`offline.failure.${result.reason}`)};
  }
  const index = tileCache.index.getValue() ?? new Map();
  const {pointCount} = summarizeArea(result.tileKeys, index, clock.getTimeMs());
  const name = result.area.name || i18n.t('offline.unnamedArea');
  return pointCount > 0
    ? {kind: 'success', message: i18n.t('offline.download.done', {name})}
    : {kind: 'info', message: i18n.t('offline.download.noAddressesTitle')};
};

/** In the area's download sheet while that is open, and otherwise in a toast. */
const showDownloadResult =
  (result: DownloadResult): AppThunk =>
  (dispatch, getState, services) => {
    const {isOpen, request} = getState().sheet;
    const isSheetOpen =
      isOpen &&
      request?.kind === 'areaDownload' &&
      isPlanOfTiles(
        planArea(request.bounds, Boolean(services.config.tileServerUrl)),
        result.tileKeys,
      );
    const description = describeResult(result, services);

    if (isSheetOpen) {
      dispatch(setDownload(result));
      AccessibilityInfo.announceForAccessibility(description.message);
    } else {
      dispatch(setDownload(null));
      showToast(description);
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
