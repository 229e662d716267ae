import Flatbush from 'flatbush';
import {toCoordinates, type LocalFrame} from '../geo/localFrame';
import type {Box} from './planar';

/** Indexed in degrees, so that it serves every scene, whatever its frame. */
export type SpatialIndex<Item> = {items: Item[]; tree: Flatbush | null};

/** `getPath` returns an item's vertices as `[lng, lat, lng, lat, …]`. */
export const createSpatialIndex = <Item>(
  items: Item[],
  getPath: (item: Item) => number[],
): SpatialIndex<Item> => {
  // Flatbush rejects a size of 0.
  if (items.length === 0) {
    return {items, tree: null};
  }
  const tree = new Flatbush(items.length);
  for (const item of items) {
    const path = getPath(item);
    let west = path[0];
    let east = west;
    let south = path[1];
    let north = south;
    for (let index = 2; index < path.length; index += 2) {
      const lng = path[index];
      const lat = path[index + 1];
      west = lng < west ? lng : west;
      east = lng > east ? lng : east;
      south = lat < south ? lat : south;
      north = lat > north ? lat : north;
    }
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
      for (const index of tree?.search(west, min.lat, east, max.lat) ?? []) {
        found.push(items[index]);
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
