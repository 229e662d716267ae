import type {AddressPoint} from '../../models/addressPoint';
import type {Tile} from '../../models/tile';
import {getApproximateDistanceM} from '../geo/approximateDistance';

const DUPLICATE_RADIUS_M = 15;

export const hasOsmData = (tile: Tile): boolean => tile.sources.includes('osm');

const isDuplicate = (a: AddressPoint, b: AddressPoint): boolean =>
  a.id === b.id ||
  (a.houseNumber === b.houseNumber &&
    getApproximateDistanceM(a, b) <= DUPLICATE_RADIUS_M);

/** A point of unknown origin is replaced only if `osmTile` has the same address. */
const isReplaced = (point: AddressPoint, osmTile: Tile): boolean =>
  point.source === 'sharedCache'
    ? osmTile.points.some(osmPoint => isDuplicate(osmPoint, point))
    : point.source === 'osm';

const isEmpty = ({points, outlines, streets}: Tile): boolean =>
  points.length + outlines.length + streets.length === 0;

/**
 * Replaces the OpenStreetMap data of `otherTile` by `osmTile`, and keeps its
 * other points. An empty `osmTile` replaces nothing: a regional Overpass server
 * returns no elements outside its region.
 */
export const mergeTiles = (osmTile: Tile, otherTile: Tile): Tile => {
  const sources = [...new Set([...osmTile.sources, ...otherTile.sources])];
  if (isEmpty(osmTile)) {
    return {...otherTile, sources};
  }
  const keptPoints = otherTile.points.filter(
    point => !isReplaced(point, osmTile),
  );
  return {...osmTile, sources, points: [...osmTile.points, ...keptPoints]};
};
