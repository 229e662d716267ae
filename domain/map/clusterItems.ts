import Supercluster from 'supercluster';
import type {Coordinates} from '../../models/coordinates';
import {getWorldSize} from './worldCamera';

/** One item, or several that are too close together to be drawn apart. */
export type Cluster<Item> = {position: Coordinates; items: Item[]};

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
