import type {Bounds} from '../../models/coordinates';
import {getApproximateDistanceM} from '../geo/approximateDistance';
import {getTileIndex, getTileKeysInBounds, TILES_PER_AXIS} from '../geo/tiles';

const MAX_SHARED_CACHE_TILE_COUNT = 100;
/** The Overpass usage policy forbids bulk loading. */
export const MAX_OVERPASS_TILE_COUNT = 9;
/** A stored tile of a well-mapped town. */
const TYPICAL_TILE_BYTES = 100_000;
const TILE_WIDTH_DEG = 360 / TILES_PER_AXIS;

export type AreaPlan =
  | {
      status: 'ok';
      tileKeys: string[];
      areaKm2: number;
      estimatedByteCount: number;
    }
  | {status: 'tooLarge'; maxAreaKm2: number};

/** By arithmetic, because a view of the world has billions of tiles. */
const countTiles = ({west, south, east, north}: Bounds): number => {
  const unwrappedEast = east < west ? east + 360 : east;
  const columnCount =
    Math.floor(unwrappedEast / TILE_WIDTH_DEG) -
    Math.floor(west / TILE_WIDTH_DEG) +
    1;
  const rowCount =
    getTileIndex({lat: south, lng: 0}).y -
    getTileIndex({lat: north, lng: 0}).y +
    1;
  return columnCount * rowCount;
};

/** What saving `bounds` offline would download, unless it is over the limit. */
export const planArea = (bounds: Bounds, hasSharedCache: boolean): AreaPlan => {
  const maxTileCount = hasSharedCache
    ? MAX_SHARED_CACHE_TILE_COUNT
    : MAX_OVERPASS_TILE_COUNT;
  const lat = (bounds.south + bounds.north) / 2;
  const tileWidthM = getApproximateDistanceM(
    {lat, lng: 0},
    {lat, lng: TILE_WIDTH_DEG},
  );
  const tileAreaKm2 = (tileWidthM / 1000) ** 2;
  if (countTiles(bounds) > maxTileCount) {
    return {
      status: 'tooLarge',
      maxAreaKm2: maxTileCount * tileAreaKm2,
    };
  }
  const tileKeys = getTileKeysInBounds(bounds);
  return {
    status: 'ok',
    tileKeys,
    areaKm2: tileKeys.length * tileAreaKm2,
    estimatedByteCount: tileKeys.length * TYPICAL_TILE_BYTES,
  };
};

export const isPlanOfTiles = (plan: AreaPlan, tileKeys: string[]): boolean =>
  plan.status === 'ok' && plan.tileKeys.join() === tileKeys.join();
