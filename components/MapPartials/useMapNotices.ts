import BookmarkIcon from 'lucide-static/icons/bookmark.svg';
import OfflineIcon from 'lucide-static/icons/cloud-off.svg';
import NoLocationIcon from 'lucide-static/icons/locate-off.svg';
import LocateIcon from 'lucide-static/icons/locate.svg';
import MapIcon from 'lucide-static/icons/map.svg';
import ZoomInIcon from 'lucide-static/icons/zoom-in.svg';
import {useTranslation} from 'react-i18next';
import {usePositionState} from '../../context/usePosition';
import {getDrawnTileKeys, MIN_STREET_ZOOM} from '../../domain/map/mapDrawing';
import type {MapSize} from '../../domain/map/worldCamera';
import {useLocationProblem} from '../PermissionPartials/useLocationProblem';
import type {MapNoticeContent} from './MapNotice';
import type {MapCameraControl} from './useMapCamera';
import type {MapSurfaceState} from './useMapSurface';
import {useTileCoverage} from './useTileCoverage';

const useLocationNotice = (): MapNoticeContent | null => {
  const {t} = useTranslation();
  const problem = useLocationProblem();
  const {status} = usePositionState();

  if (problem) {
    return {
      icon: NoLocationIcon,
      message: problem.message,
      action: {label: problem.actionLabel, onPress: problem.resolve},
    };
  }
  if (status === 'failed') {
    return {icon: NoLocationIcon, message: t('map.notice.noFix')};
  }
  return status === 'waiting'
    ? {icon: LocateIcon, message: t('map.notice.locating')}
    : null;
};

/** What the Map tab has to explain, most important first. */
export const useMapNotices = (
  {isMapbox, isOnline, hasTileError, retryTiles}: MapSurfaceState,
  {camera, hasItems}: MapCameraControl,
  size: MapSize,
): MapNoticeContent[] => {
  const {t} = useTranslation();
  const locationNotice = useLocationNotice();
  const coverage = useTileCoverage(
    isMapbox ? [] : getDrawnTileKeys(camera, size),
  );

  const notices = locationNotice ? [locationNotice] : [];
  if (hasTileError) {
    notices.push({
      icon: OfflineIcon,
      message: t('map.notice.tileError'),
      action: {label: t('common.retry'), onPress: retryTiles},
    });
  }
  if (coverage === 'notCached') {
    notices.push({
      icon: MapIcon,
      message: t(isOnline ? 'map.notice.noData' : 'map.notice.noDataOffline'),
    });
  } else if (coverage === 'unmapped') {
    notices.push({icon: MapIcon, message: t('map.notice.unmapped')});
  } else if (!isMapbox && camera.zoom < MIN_STREET_ZOOM) {
    notices.push({icon: ZoomInIcon, message: t('map.notice.zoomedOut')});
  } else if (!isOnline) {
    notices.push({icon: OfflineIcon, message: t('map.notice.offline')});
  }
  if (!hasItems) {
    notices.push({icon: BookmarkIcon, message: t('map.notice.noItems')});
  }
  return notices;
};
