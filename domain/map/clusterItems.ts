import Supercluster from 'supercluster';
import type {Coordinates} from '../../models/coordinates';
import {clamp} from '../clamp';
import {
  filterInBounds,
  fitCamera,
  getVisibleBounds,
  STREET_ZOOM,
  type MapCamera,
} from './mapCamera';
import {getWorldSize, MAX_ZOOM, type MapSize} from './worldCamera';

/** dp. In a street, markers merge only when their touch targets would overlap. */
const STREET_CLUSTER_RADIUS = 44;
const OVERVIEW_CLUSTER_RADIUS = 88;

/** One item, or several that are too close together to be drawn apart. */
export type Cluster<Item> = {position: Coordinates; items: Item[]};

const isStreetZoom = (zoom: number): boolean => zoom > STREET_ZOOM - 1;

export const getClusterRadius = (zoom: number): number =>
  isStreetZoom(zoom) ? STREET_CLUSTER_RADIUS : OVERVIEW_CLUSTER_RADIUS;

/**
 * Groups the items that lie within `radius` dp of one another at `zoom`. It
 * builds one level of Supercluster's hierarchy, so no index outlives the call.
 */
export const clusterItems = <Item extends Coordinates>(
  items: Item[],
  zoom: number,
  radius: number,
): Cluster<Item>[] => {
  const index = new Supercluster<{item: Item}>({
    maxZoom: 0,
    extent: getWorldSize(zoom),
    radius,
  }).load(
    items.map(item => ({
      type: 'Feature',
      properties: {item},
      geometry: {type: 'Point', coordinates: [item.lng, item.lat]},
    })),
  );

  return index
    .getClusters([-180, -90, 180, 90], 0)
    .map(({properties, geometry}) => {
      const [lng, lat] = geometry.coordinates;
      return {
        position: {lat, lng},
        items:
          'cluster_id' in properties
            ? index
                .getChildren(properties.cluster_id)
                .map(child => child.properties.item)
            : [properties.item],
      };
    });
};

/**
 * Culls and clusters lists of different kinds of item. In a street each list is
 * clustered on its own, so that a memo at a bookmarked door keeps its bubble.
 */
export const clusterVisibleItems = <Item extends Coordinates>(
  lists: Item[][],
  camera: MapCamera,
  size: MapSize,
  radius: number,
): Cluster<Item>[] => {
  const bounds = getVisibleBounds(camera, size);
  const visibleLists = lists.map(items => filterInBounds(items, bounds));
  return isStreetZoom(camera.zoom)
    ? visibleLists.flatMap(items => clusterItems(items, camera.zoom, radius))
    : clusterItems(visibleLists.flat(), camera.zoom, radius);
};

/** The camera that shows a cluster's items apart; null when no zoom level can. */
export const getExpansionCamera = (
  items: Coordinates[],
  currentZoom: number,
  size: MapSize,
): MapCamera | null => {
  const fitted = fitCamera(items, size, MAX_ZOOM);
  const zoom = clamp(fitted.zoom, currentZoom + 1, MAX_ZOOM);
  const isInseparable =
    currentZoom >= MAX_ZOOM ||
    (zoom === MAX_ZOOM &&
      clusterItems(items, zoom, getClusterRadius(zoom)).length === 1);
  return isInseparable ? null : {center: fitted.center, zoom};
};
