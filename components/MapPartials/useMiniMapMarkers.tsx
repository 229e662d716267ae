import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {brandColors} from '../../assets/colors/colors';
import type {MapCamera} from '../../domain/map/mapCamera';
import type {MapSize} from '../../domain/map/worldCamera';
import {isBookmark} from '../../models/savedItem';
import type {MapMarker} from '../../services/interfaces/mapSurface';
import {MARKER_ANCHORS, MARKER_Z_INDEXES} from './markerLayout';
import {useItemClusters} from './useItemClusters';

const CLUSTER_RADIUS = 14;

/** Bookmarks and memos as miniature plates and bubbles, without text. */
export const useMiniMapMarkers = (
  camera: MapCamera,
  size: MapSize,
): MapMarker[] => {
  const clusters = useItemClusters(camera, size, CLUSTER_RADIUS);

  return useMemo(
    () =>
      clusters.map(({position, items: [item]}) => {
        const kind = isBookmark(item) ? 'bookmark' : 'memo';
        return {
          key: item.id,
          position,
          content: <View testID={`miniMap-${kind}`} style={styles[kind]} />,
          anchor: MARKER_ANCHORS[kind === 'memo' ? 'bottomLeft' : 'center'],
          zIndex: MARKER_Z_INDEXES[kind],
        };
      }),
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
