import type {Tile} from '../../models/tile';
import {getTileKeysInBounds} from '../geo/tiles';
import type {OsmData} from './readOsmElements';
import {getPathBounds} from './rings';

const getBoundingTileKeys = (paths: number[][]): string[] => {
  const bounds = getPathBounds(paths);
  const crossesAntimeridian = bounds.east - bounds.west > 180;
  return getTileKeysInBounds(
    crossesAntimeridian
      ? {...bounds, west: bounds.east, east: bounds.west}
      : bounds,
  );
};

/** Follows the segments, because the bounding box of a long road covers many tiles that it misses. */
const getStreetTileKeys = (path: number[]): string[] => {
  const boundingTileKeys = getBoundingTileKeys([path]);
  if (boundingTileKeys.length <= 2) {
    return boundingTileKeys;
  }
  const tileKeys = new Set<string>();
  for (let index = 0; index + 4 <= path.length; index += 2) {
    const segment = path.slice(index, index + 4);
    getBoundingTileKeys([segment]).forEach(tileKey => tileKeys.add(tileKey));
  }
  return Array.from(tileKeys);
};

const createEmptyTile = (tileKey: string): Tile => ({
  tileKey,
  sources: ['osm'],
  points: [],
  outlines: [],
  streets: [],
});

/**
 * With `tileKeys`, returns exactly those tiles in that order, empty ones
 * included. Without, returns every tile that the data touches.
 */
export const splitIntoTiles = (data: OsmData, tileKeys?: string[]): Tile[] => {
  const tilesByKey = new Map(
    tileKeys?.map(tileKey => [tileKey, createEmptyTile(tileKey)]),
  );
  const getTile = (tileKey: string): Tile | undefined => {
    if (!tileKeys && !tilesByKey.has(tileKey)) {
      tilesByKey.set(tileKey, createEmptyTile(tileKey));
    }
    return tilesByKey.get(tileKey);
  };
  for (const point of data.points) {
    getTile(point.tileKey)?.points.push(point);
  }
  for (const outline of data.outlines) {
    for (const tileKey of getBoundingTileKeys(outline.rings)) {
      getTile(tileKey)?.outlines.push(outline);
    }
  }
  for (const street of data.streets) {
    for (const tileKey of getStreetTileKeys(street.path)) {
      getTile(tileKey)?.streets.push(street);
    }
  }
  return Array.from(tilesByKey.values());
};
