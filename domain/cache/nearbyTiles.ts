import type {Coordinates} from '../../models/coordinates';
import {getTileKey, getTileKeysInRadius} from '../geo/tiles';

/** The reticle reaches this far, whatever the search radius. */
const MIN_REQUIRED_RADIUS_M = 100;
/** Find searches the scene, so it takes in stored tiles beyond the search radius. */
const SCENE_RADIUS_M = 300;
/** A tile leaves the scene this much farther out than it enters. */
const HYSTERESIS_M = 75;

/** The tiles to download: the one that contains `position`, then nearest first. */
export const getRequiredTileKeys = (
  position: Coordinates,
  radiusM: number,
): string[] => [
  ...new Set([
    getTileKey(position),
    ...getTileKeysInRadius(position, Math.max(radiusM, MIN_REQUIRED_RADIUS_M)),
  ]),
];

/** The tiles that belong in the scene if they are available, sorted. */
export const getSceneTileKeys = (
  position: Coordinates,
  radiusM: number,
  previousTileKeys: string[],
): string[] => {
  const entryRadiusM = Math.max(radiusM, SCENE_RADIUS_M);
  const remainingKeys = getTileKeysInRadius(
    position,
    entryRadiusM + HYSTERESIS_M,
  ).filter(tileKey => previousTileKeys.includes(tileKey));
  return [
    ...new Set([
      ...getRequiredTileKeys(position, entryRadiusM),
      ...remainingKeys,
    ]),
  ].sort();
};
