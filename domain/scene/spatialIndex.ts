import Flatbush from 'flatbush';
import type {Bounds} from '../../models/coordinates';
import {toCoordinates, type LocalFrame} from '../geo/localFrame';
import type {Box} from './planar';

/** Indexed in degrees, so that it serves every scene, whatever its frame. */
export type SpatialIndex<Item> = {items: Item[]; tree: Flatbush | null};

export const createSpatialIndex = <Item>(
  items: Item[],
  getBounds: (item: Item) => Bounds,
): SpatialIndex<Item> => {
  // Flatbush rejects a size of 0.
  if (items.length === 0) {
    return {items, tree: null};
  }
  const tree = new Flatbush(items.length);
  for (const item of items) {
    const {west, south, east, north} = getBounds(item);
    tree.add(west, south, east, north);
  }
  tree.finish();
  return {items, tree};
};

/** The items whose bounds intersect `box`. */
export const searchIndexes = <Item>(
  indexes: SpatialIndex<Item>[],
  frame: LocalFrame,
  box: Box,
): Item[] => {
  const min = toCoordinates(frame, box.min);
  const max = toCoordinates(frame, box.max);
  const found: Item[] = [];
  const searchLongitudes = (west: number, east: number) => {
    for (const {items, tree} of indexes) {
      // Most tiles are far from the box; this is cheaper than an empty search.
      if (
        tree &&
        tree.minX <= east &&
        tree.maxX >= west &&
        tree.minY <= max.lat &&
        tree.maxY >= min.lat
      ) {
        for (const index of tree.search(west, min.lat, east, max.lat)) {
          found.push(items[index]);
        }
      }
    }
  };
  if (min.lng <= max.lng) {
    searchLongitudes(min.lng, max.lng);
  } else {
    searchLongitudes(min.lng, 180);
    searchLongitudes(-180, max.lng);
  }
  return found;
};
