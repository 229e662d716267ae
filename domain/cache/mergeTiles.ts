import type {AddressPoint} from '../../models/addressPoint';
import type {Tile} from '../../models/tile';
import {getPlanarDistanceM} from '../geo/planarDistance';

/** Two readers of one OpenStreetMap element can give it different ids and positions. */
const DUPLICATE_RADIUS_M = 15;

export const hasOsmData = (tile: Tile): boolean => tile.sources.includes('osm');

export const removeOsmData = (tile: Tile): Tile => ({
  tileKey: tile.tileKey,
  sources: tile.sources.filter(source => source !== 'osm'),
  points: tile.points.filter(({source}) => source !== 'osm'),
  outlines: [],
  streets: [],
});

const isDuplicate = (a: AddressPoint, b: AddressPoint): boolean =>
  a.id === b.id ||
  (a.houseNumber === b.houseNumber &&
    getPlanarDistanceM(a, b) <= DUPLICATE_RADIUS_M);

/** Adds the points of `partialTile` that `osmTile` lacks, and all of its survey points. */
export const mergeTiles = (osmTile: Tile, partialTile: Tile): Tile => ({
  ...osmTile,
  sources: [...osmTile.sources, ...partialTile.sources],
  points: [
    ...osmTile.points,
    ...partialTile.points.filter(
      point =>
        point.source === 'survey' ||
        !osmTile.points.some(osmPoint => isDuplicate(osmPoint, point)),
    ),
  ],
});
