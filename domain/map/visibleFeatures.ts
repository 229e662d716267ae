import type {Outline, Street, Tile} from '../../models/tile';
import {createLocalFrame, toLocalPoint} from '../geo/localFrame';
import {searchIndexes, type SpatialIndex} from '../scene/spatialIndex';
import {getTileIndexes} from '../scene/tileIndexes';
import {getVisibleBounds, type MapCamera} from './mapCamera';
import type {MapSize} from './worldCamera';

const searchView = <Item extends {id: string}>(
  indexes: SpatialIndex<Item>[],
  camera: MapCamera,
  size: MapSize,
): Item[] => {
  const frame = createLocalFrame(camera.center);
  const {west, south, east, north} = getVisibleBounds(camera, size);
  const items = searchIndexes(indexes, frame, {
    min: toLocalPoint(frame, {lat: south, lng: west}),
    max: toLocalPoint(frame, {lat: north, lng: east}),
  });
  // An outline or a street is repeated in each tile that it touches.
  return [...new Map(items.map(item => [item.id, item])).values()];
};

export const findVisibleOutlines = (
  tiles: Tile[],
  camera: MapCamera,
  size: MapSize,
): Outline[] =>
  searchView(
    tiles.map(tile => getTileIndexes(tile).outlines),
    camera,
    size,
  );

export const findVisibleStreets = (
  tiles: Tile[],
  camera: MapCamera,
  size: MapSize,
): Street[] =>
  searchView(
    tiles.map(tile => getTileIndexes(tile).streets),
    camera,
    size,
  );
