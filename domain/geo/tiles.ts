import {pointToTile, tileToBBOX} from '@mapbox/tilebelt';
import type {Bounds, Coordinates} from '../../models/coordinates';
import {clamp} from '../clamp';
import {
  createLocalFrame,
  toCoordinates,
  toLocalPoint,
  type LocalFrame,
} from './localFrame';

export const TILE_ZOOM = 16;
export const TILES_PER_AXIS = 2 ** TILE_ZOOM;

/** Web Mercator has no tiles beyond this latitude. */
const MAX_LATITUDE_DEG = 85.051;

export type TileIndex = {x: number; y: number};

export const formatTileKey = ({x, y}: TileIndex): string =>
  `${TILE_ZOOM}/${x}/${y}`;

export const parseTileKey = (tileKey: string): TileIndex => {
  const [, x, y] = tileKey.split('/').map(Number);
  return {x, y};
};

export const getTileIndex = ({lat, lng}: Coordinates): TileIndex => {
  const [x, y] = pointToTile(
    lng,
    clamp(lat, -MAX_LATITUDE_DEG, MAX_LATITUDE_DEG),
    TILE_ZOOM,
  );
  return {x, y};
};

export const getTileKey = (position: Coordinates): string =>
  formatTileKey(getTileIndex(position));

export const getTileBounds = (tileKey: string): Bounds => {
  const {x, y} = parseTileKey(tileKey);
  const [west, south, east, north] = tileToBBOX([x, y, TILE_ZOOM]);
  return {west, south, east, north};
};

export const getTileKeysInBounds = ({
  west,
  south,
  east,
  north,
}: Bounds): string[] => {
  const first = getTileIndex({lat: north, lng: west});
  const last = getTileIndex({lat: south, lng: east});
  const lastColumn = last.x < first.x ? last.x + TILES_PER_AXIS : last.x;
  const tileKeys = [];
  for (let column = first.x; column <= lastColumn; column++) {
    for (let y = first.y; y <= last.y; y++) {
      tileKeys.push(formatTileKey({x: column % TILES_PER_AXIS, y}));
    }
  }
  return tileKeys;
};

const getTileDistanceM = (frame: LocalFrame, tileKey: string): number => {
  const {west, south, east, north} = getTileBounds(tileKey);
  const min = toLocalPoint(frame, {lat: south, lng: west});
  const max = toLocalPoint(frame, {lat: north, lng: east});
  return Math.hypot(
    clamp(0, min.east, max.east),
    clamp(0, min.north, max.north),
  );
};

/** Every tile that the circle touches, nearest first. */
export const getTileKeysInRadius = (
  center: Coordinates,
  radiusM: number,
): string[] => {
  const frame = createLocalFrame(center);
  const min = toCoordinates(frame, {east: -radiusM, north: -radiusM});
  const max = toCoordinates(frame, {east: radiusM, north: radiusM});
  return getTileKeysInBounds({
    west: min.lng,
    south: min.lat,
    east: max.lng,
    north: max.lat,
  })
    .map(tileKey => ({tileKey, distanceM: getTileDistanceM(frame, tileKey)}))
    .filter(({distanceM}) => distanceM <= radiusM)
    .sort((a, b) => a.distanceM - b.distanceM)
    .map(({tileKey}) => tileKey);
};
