import {useMemo} from 'react';
import {clusterItems} from '../../domain/map/clusterItems';
import {
  addMargin,
  filterInBounds,
  getVisibleBounds,
  type MapCamera,
} from '../../domain/map/mapCamera';
import type {MapSize} from '../../domain/map/worldCamera';
import type {SavedItem} from '../../models/savedItem';
import {useStoreSelector} from '../../redux/hooks/storeHooks';
import {selectAllBookmarks} from '../../redux/slices/bookmarksSlice';
import {selectAllMemos} from '../../redux/slices/memosSlice';
import {CAMERA_HYSTERESIS, useCameraHysteresis} from './useCameraHysteresis';

/** The saved items in and just around the view. A cluster holds bookmarks or memos, never both. */
export const useItemClusters = (
  camera: MapCamera,
  size: MapSize,
  radius: number,
) => {
  const bookmarks = useStoreSelector(selectAllBookmarks);
  const memos = useStoreSelector(selectAllMemos);
  const cullingCamera = useCameraHysteresis(camera);

  return useMemo(() => {
    const bounds = getVisibleBounds(
      cullingCamera,
      addMargin(size, CAMERA_HYSTERESIS + radius),
    );
    return [bookmarks, memos].flatMap((items: SavedItem[]) =>
      clusterItems(filterInBounds(items, bounds), cullingCamera.zoom, radius),
    );
  }, [bookmarks, memos, cullingCamera, size, radius]);
};
