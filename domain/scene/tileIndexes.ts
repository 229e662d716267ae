import type {AddressPoint} from '../../models/addressPoint';
import type {Bounds} from '../../models/coordinates';
import type {Outline, Street, Tile} from '../../models/tile';
import {getPathBounds} from '../osm/rings';
import {getOrCompute} from './getOrCompute';
import {createSpatialIndex, type SpatialIndex} from './spatialIndex';

type TileIndexes = {
  addresses: SpatialIndex<AddressPoint>;
  outlines: SpatialIndex<Outline>;
  streets: SpatialIndex<Street>;
};

const indexesByTile = new WeakMap<Tile, TileIndexes>();

const getPointBounds = (point: AddressPoint): Bounds => {
  const {lng, lat, repeatPositions} = point;
  return repeatPositions
    ? getPathBounds(
        [point, ...repeatPositions].map(position => [
          position.lng,
          position.lat,
        ]),
      )
    : {west: lng, south: lat, east: lng, north: lat};
};

const createTileIndexes = ({points, outlines, streets}: Tile): TileIndexes => ({
  addresses: createSpatialIndex(points, getPointBounds),
  outlines: createSpatialIndex(outlines, ({rings}) => getPathBounds(rings)),
  streets: createSpatialIndex(streets, ({path}) => getPathBounds([path])),
});

/** Built once per Tile object, so that a new scene pays only for its new tiles. */
export const getTileIndexes = (tile: Tile): TileIndexes =>
  getOrCompute(indexesByTile, tile, () => createTileIndexes(tile));
