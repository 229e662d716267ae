import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {brandColors} from '../../assets/colors/colors';
import type {MapCamera} from '../../domain/map/mapCamera';
import type {MapSize} from '../../domain/map/worldCamera';
import {isBookmark, type SavedItem} from '../../models/savedItem';
import type {MapMarker} from '../../services/interfaces/mapSurface';
import {MARKER_ANCHORS, MARKER_Z_INDEXES} from './markerLayout';
import {useItemClusters} from './useItemClusters';

const CLUSTER_RADIUS = 14;

const createMarker = (item: SavedItem): MapMarker => {
  const kind = isBookmark(item) ? 'bookmark' : 'memo';
  return {
    key: item.id,
    position: item,
    content: <View testID={`mini-map-${kind}`} style={styles[kind]} />,
    anchor: MARKER_ANCHORS[kind === 'memo' ? 'bottomLeft' : 'center'],
    zIndex: MARKER_Z_INDEXES[kind],
  };
};

/** Miniature plates and bubbles: at most one of each for a cluster. */
export const useMiniMapMarkers = (
  camera: MapCamera,
  size: MapSize,
): MapMarker[] => {
  const clusters = useItemClusters(camera, size, CLUSTER_RADIUS);

  return useMemo(
    () =>
      clusters
        .flatMap(({items}) => [
          items.find(isBookmark),
          items.find(item => !isBookmark(item)),
        ])
        .filter(item => item !== undefined)
        .map(createMarker),
    [clusters],
  );
};

const styles = StyleSheet.create({
  bookmark: {
    width: 13,
    height: 11,
    borderRadius: 3.5,
    borderWidth: 1.5,
    borderColor: brandColors.onPlate,
    backgroundColor: brandColors.plate,
  },
  memo: {
    width: 14,
    height: 12,
    borderRadius: 6,
    borderBottomLeftRadius: 1,
    borderWidth: 1.5,
    borderColor: brandColors.onMemo,
    backgroundColor: brandColors.memo,
  },
});
