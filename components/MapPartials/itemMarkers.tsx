import type {TFunction} from 'i18next';
import {getAddressTitle, getPlateText} from '../../domain/address/addressText';
import {describeDestination} from '../../domain/describeDestination';
import type {Cluster} from '../../domain/map/clusterItems';
import type {Bookmark} from '../../models/bookmark';
import type {Destination} from '../../models/destination';
import type {Memo} from '../../models/memo';
import {isBookmark, type SavedItem} from '../../models/savedItem';
import type {MapMarker} from '../../services/interfaces/mapSurface';
import ClusterPin from './ClusterPin';
import {MARKER_ANCHORS, MARKER_Z_INDEXES} from './markerLayout';
import MemoPin from './MemoPin';
import PlatePin from './PlatePin';

export const createBookmarkMarker = (
  bookmark: Bookmark,
  isSelected: boolean,
  onPress: () => void,
): MapMarker => ({
  key: `${bookmark.id}/${isSelected}`,
  position: bookmark,
  content: (
    <PlatePin
      text={getPlateText(bookmark)}
      variant={isSelected ? 'target' : 'standard'}
    />
  ),
  anchor: MARKER_ANCHORS.bottom,
  zIndex: MARKER_Z_INDEXES[isSelected ? 'emphasized' : 'bookmark'],
  button: {label: getAddressTitle(bookmark), onPress},
});

export const createMemoMarker = (
  memo: Memo,
  hasText: boolean,
  onPress: () => void,
): MapMarker => ({
  key: `${memo.id}/${memo.updatedAt}/${hasText}`,
  position: memo,
  content: <MemoPin text={hasText ? memo.text : ''} />,
  anchor: MARKER_ANCHORS.bottomLeft,
  zIndex: MARKER_Z_INDEXES.memo,
  button: {label: memo.text, onPress},
});

/** `item` stands for a mixture of bookmarks and memos. */
const getClusterKind = (items: SavedItem[]) => {
  if (items.every(isBookmark)) {
    return 'bookmark';
  }
  return items.some(isBookmark) ? 'item' : 'memo';
};

/** "3 bookmarks". */
export const getClusterTitle = (t: TFunction, items: SavedItem[]): string =>
  t(`map.${getClusterKind(items)}Count`, {count: items.length});

export const createClusterMarker = (
  t: TFunction,
  {position, items}: Cluster<SavedItem>,
  onPress: () => void,
): MapMarker => {
  const kind = getClusterKind(items);
  return {
    key: `cluster/${items[0].id}/${items.length}`,
    position,
    content: <ClusterPin kind={kind} count={items.length} />,
    anchor: MARKER_ANCHORS[kind === 'memo' ? 'bottomLeft' : 'bottomRight'],
    zIndex: MARKER_Z_INDEXES.cluster,
    button: {label: getClusterTitle(t, items), onPress},
  };
};

export const createDestinationMarker = (
  t: TFunction,
  destination: Destination,
  onPress: () => void,
): MapMarker => {
  const {position, title, plateText} = describeDestination(destination);
  return {
    key: `destination/${plateText}`,
    position,
    content: <PlatePin text={plateText} variant="highlight" />,
    anchor: MARKER_ANCHORS.bottom,
    zIndex: MARKER_Z_INDEXES.emphasized,
    button: {label: t('map.destination', {name: title}), onPress},
  };
};
