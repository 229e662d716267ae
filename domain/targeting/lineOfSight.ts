import type {AddressPoint} from '../../models/addressPoint';
import type {Target} from '../../models/target';
import {toLocalPoint} from '../geo/localFrame';
import {MAX_RANGE_M} from '../rangeLimits';
import {
  findAddressSites,
  isUnmappedHouse,
  type AddressSite,
} from '../scene/addressSites';
import type {Scene} from '../scene/buildScene';
import {
  getBoundingBox,
  getDirection,
  getRayOffset,
  translatePoint,
  type Ray,
} from '../scene/planar';
import type {Aim} from './aim';
import type {WallHit} from './candidate';
import {MAX_MATCH_DISTANCE_M} from './nearestMatch';
import {MIN_USUAL_DISTANCE_M} from './plausibility';
import {getGroundDistanceM} from './range';
import {findReticleHit} from './reticleHit';
import {PITCH_SIGMA_DEG} from './sensorError';

/** A house without an outline is taken to extend this far to each side of its address. */
const HOUSE_HALF_WIDTH_M = 4;

/** Added while no mapped wall is the target, so that compass jitter does not uncover one. */
const HALF_WIDTH_HYSTERESIS_M = 1;

/** The camera axis when the reading is taken as exact, as it is for drawing the labels. */
export type LineOfSight = Ray & {
  /** The first address on the line that has no outline. Null with a measured or manual distance. */
  unmappedHouse: AddressPoint | null;
  /** A farther wall is hidden by the ground or by `unmappedHouse`. */
  maxWallDistanceM: number;
  reticleHit: WallHit | null;
};

/** The first address without an outline that `ray` passes; of two side by side, the one nearer the ray. */
const findUnmappedHouse = (
  scene: Scene,
  ray: Ray,
  lengthM: number,
  halfWidthM: number,
): {site: AddressSite; forwardM: number} | undefined => {
  const end = translatePoint(ray.origin, ray.direction, lengthM);
  return findAddressSites(scene, getBoundingBox([ray.origin, end], halfWidthM))
    .map(site => {
      const {forwardM, sidewaysM} = getRayOffset(ray, site);
      return {site, forwardM, sidewaysM};
    })
    .filter(
      ({forwardM, sidewaysM}) =>
        forwardM >= MIN_USUAL_DISTANCE_M &&
        forwardM <= lengthM &&
        sidewaysM <= halfWidthM,
    )
    .sort((a, b) => a.forwardM + a.sidewaysM - (b.forwardM + b.sidewaysM))
    .find(({site}) => isUnmappedHouse(scene, site));
};

export const traceLineOfSight = (
  scene: Scene,
  aim: Aim,
  previousTarget: Target | null,
): LineOfSight => {
  const origin = toLocalPoint(scene.frame, aim.position);
  const direction = getDirection(aim.headingDeg);
  const hit = findReticleHit(scene, origin, aim.headingDeg, previousTarget);
  const maxGroundDistanceM = getGroundDistanceM(
    aim.eyeHeightM,
    aim.pitchDeg + 2 * PITCH_SIGMA_DEG,
  );
  const halfWidthM =
    HOUSE_HALF_WIDTH_M +
    (previousTarget?.candidateId === null ? HALF_WIDTH_HYSTERESIS_M : 0);
  const isRangeEstimated =
    aim.measuredDistanceM === null && aim.manualDistanceM === null;
  const house = isRangeEstimated
    ? findUnmappedHouse(
        scene,
        {origin, direction},
        Math.min(maxGroundDistanceM, hit?.distanceM ?? MAX_RANGE_M),
        halfWidthM,
      )
    : undefined;
  const maxWallDistanceM =
    Math.min(maxGroundDistanceM, house?.forwardM ?? Infinity) +
    MAX_MATCH_DISTANCE_M;
  return {
    origin,
    direction,
    unmappedHouse: house?.site.point ?? null,
    maxWallDistanceM,
    reticleHit: hit && hit.distanceM <= maxWallDistanceM ? hit : null,
  };
};
