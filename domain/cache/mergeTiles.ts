import type {AddressPoint} from '../../models/addressPoint';
import type {Tile} from '../../models/tile';
import {getPlanarDistanceM} from '../geo/planarDistance';

const DUPLICATE_RADIUS_M = 15;

export const hasOsmData = (tile: Tile): boolean => tile.sources.includes('osm');

const isDuplicate = (a: AddressPoint, b: AddressPoint): boolean =>
  a.id === b.id ||
  (a.houseNumber === b.houseNumber &&
    getPlanarDistanceM(a, b) <= DUPLICATE_RADIUS_M);

/** A point of unknown origin is replaced only if `osmTile` has the same address. */
const isReplaced = (point: AddressPoint, osmTile: Tile): boolean =>
  point.source === 'sharedCache'
    ? osmTile.points.some(osmPoint => isDuplicate(osmPoint, point))
    : point.source === 'osm';

/** Replaces the OpenStreetMap data of `otherTile` by `osmTile`, and keeps its other points. */
export const mergeTiles = (osmTile: Tile, otherTile: Tile): Tile => ({
  ...osmTile,
  sources: [...new Set([...osmTile.sources, ...otherTile.sources])],
  points: [
    ...osmTile.points,
    ...otherTile.points.filter(point => !isReplaced(point, osmTile)),
  ],
});
