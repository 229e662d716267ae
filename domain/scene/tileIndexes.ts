import type {AddressPoint} from '../../models/addressPoint';
import type {Outline, Street, Tile} from '../../models/tile';
import {getOrCompute} from './getOrCompute';
import {createSpatialIndex, type SpatialIndex} from './spatialIndex';

type TileIndexes = {
  addresses: SpatialIndex<AddressPoint>;
  outlines: SpatialIndex<Outline>;
  streets: SpatialIndex<Street>;
};

const indexesByTile = new WeakMap<Tile, TileIndexes>();

const getPointPath = (point: AddressPoint): number[] =>
  point.repeatPositions
    ? [point, ...point.repeatPositions].flatMap(({lng, lat}) => [lng, lat])
    : [point.lng, point.lat];

const createTileIndexes = ({points, outlines, streets}: Tile): TileIndexes => ({
  addresses: createSpatialIndex(points, getPointPath),
  outlines: createSpatialIndex(outlines, ({rings}) =>
    rings.length === 1 ? rings[0] : rings.flat(),
  ),
  streets: createSpatialIndex(streets, ({path}) => path),
});

/** Built once per Tile object, so that a new scene pays only for its new tiles. */
export const getTileIndexes = (tile: Tile): TileIndexes =>
  getOrCompute(indexesByTile, tile, () => createTileIndexes(tile));
