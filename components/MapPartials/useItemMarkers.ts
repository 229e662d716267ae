import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {getClusterRadius} from '../../domain/map/clusterItems';
import type {MapCamera} from '../../domain/map/mapCamera';
import type {MapSize} from '../../domain/map/worldCamera';
import {isBookmark, type SavedItem} from '../../models/savedItem';
import {useStoreSelector} from '../../redux/hooks/storeHooks';
import {selectBookmarkForAddress} from '../../redux/slices/bookmarksSlice';
import type {RootState} from '../../redux/store/createStore';
import type {MapMarker} from '../../services/interfaces/mapSurface';
import {useLatestCallback} from '../../utils/useLatestCallback';
import {
  createBookmarkMarker,
  createClusterMarker,
  createMemoMarker,
} from './itemMarkers';
import {useItemClusters} from './useItemClusters';

const MIN_MEMO_TEXT_ZOOM = 17;

const selectOpenAddress = ({sheet: {isOpen, request}}: RootState) =>
  isOpen && request?.kind === 'addressDetail' ? request.address : null;

const selectDestinationItemId = (state: RootState): string | undefined => {
  const {destination} = state.ar;
  if (destination?.kind === 'address') {
    const {address, addressPointId} = destination;
    return selectBookmarkForAddress(state, address, addressPointId)?.id;
  }
  return destination?.memoId;
};

/** The Map tab's pins, bubbles and clusters. The destination has a marker of its own. */
export const useItemMarkers = (
  camera: MapCamera,
  size: MapSize,
  onItemsPress: (items: SavedItem[]) => void,
): MapMarker[] => {
  const {t} = useTranslation();
  const clusters = useItemClusters(camera, size, getClusterRadius(camera.zoom));
  const openAddress = useStoreSelector(selectOpenAddress);
  const destinationItemId = useStoreSelector(selectDestinationItemId);
  const hasMemoText = camera.zoom >= MIN_MEMO_TEXT_ZOOM;
  const pressItems = useLatestCallback(onItemsPress);

  return useMemo(
    () =>
      clusters
        .filter(({items}) => items.some(({id}) => id !== destinationItemId))
        .map(cluster => {
          const [item] = cluster.items;
          const onPress = () => pressItems(cluster.items);
          if (cluster.items.length > 1) {
            return createClusterMarker(t, cluster, onPress);
          }
          return isBookmark(item)
            ? createBookmarkMarker(item, item === openAddress, onPress)
            : createMemoMarker(item, hasMemoText, onPress);
        }),
    [t, clusters, openAddress, destinationItemId, hasMemoText, pressItems],
  );
};
