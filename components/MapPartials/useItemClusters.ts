import {useMemo} from 'react';
import {clusterVisibleItems} from '../../domain/map/clusterItems';
import {addMargin, type MapCamera} from '../../domain/map/mapCamera';
import type {MapSize} from '../../domain/map/worldCamera';
import type {SavedItem} from '../../models/savedItem';
import {useStoreSelector} from '../../redux/hooks/storeHooks';
import {selectAllBookmarks} from '../../redux/slices/bookmarksSlice';
import {selectAllMemos} from '../../redux/slices/memosSlice';
import {CAMERA_HYSTERESIS, useCameraHysteresis} from './useCameraHysteresis';

/** The saved items in and just around the view. */
export const useItemClusters = (
  camera: MapCamera,
  size: MapSize,
  radius: number,
) => {
  const bookmarks = useStoreSelector(selectAllBookmarks);
  const memos = useStoreSelector(selectAllMemos);
  const cullingCamera = useCameraHysteresis(camera);

  return useMemo(
    () =>
      clusterVisibleItems<SavedItem>(
        [bookmarks, memos],
        cullingCamera,
        addMargin(size, CAMERA_HYSTERESIS + radius),
        radius,
      ),
    [bookmarks, memos, cullingCamera, size, radius],
  );
};
