import type {Target} from '../../models/target';
import {toLocalPoint, type LocalPoint} from '../geo/localFrame';
import {createAddressSite, findSiteBuilding} from '../scene/addressSites';
import type {Scene} from '../scene/buildScene';
import {getDirection, translatePoint} from '../scene/planar';
import {getPolygonDistanceM} from '../scene/polygon';
import type {Aim} from './aim';
import type {Candidate, WallHit} from './candidate';
import {findPointMatches, MAX_MATCH_DISTANCE_M} from './nearestMatch';
import {BASE_WEIGHT, DOOR_WEIGHT} from './plausibility';
import {getRange, INITIAL_STEADY_DISTANCE_M} from './range';
import {findReticleHit} from './reticleHit';
import {getPositionSigmaM} from './sensorError';
import {
  castVotes,
  countVotes,
  getMeanIncidenceCosine,
  type Vote,
} from './votes';

/** A rival needs this much more share than the previous target to replace it. */
const REPLACEMENT_MARGIN = 0.1;

/** Many unnumbered outlines are garages and sheds, which people seldom aim at. */
const UNNUMBERED_FACTOR = 0.6;

/** Most rays pass a narrow, distant building; they must not outvote it while it is under the reticle. */
const NEAR_MISS_FACTOR = 0.2;

/** At this position error, the house under the reticle counts double when seen square-on. */
const RETICLE_SIGMA_M = 1.25;

/** The angle that a house fills shrinks with the square of the cosine, so the factor grows faster. */
const OBLIQUENESS_EXPONENT = 3;

/** cos 75°, which bounds the factor for rays that only graze a wall. */
const MIN_INCIDENCE_COSINE = 0.26;

/**
 * Favours the house under the reticle, the more so the better the fix and the
 * more oblique the aim. Along a terrace, nearer houses fill wider angles, so the
 * votes alone would name the house before the one aimed at.
 */
const getReticleFactor = (votes: Vote[], accuracyM: number): number => {
  const cosine = Math.max(MIN_INCIDENCE_COSINE, getMeanIncidenceCosine(votes));
  return (
    1 +
    (RETICLE_SIGMA_M / getPositionSigmaM(accuracyM)) ** 2 /
      cosine ** OBLIQUENESS_EXPONENT
  );
};

/** True when the address ahead has no outline, so that a ray at its house meets no mapped wall. */
const isUnmappedHouseAhead = (
  scene: Scene,
  pointAhead: LocalPoint,
): boolean => {
  const [nearest] = findPointMatches(scene, pointAhead, MAX_MATCH_DISTANCE_M);
  return (
    nearest !== undefined &&
    nearest.point.source !== 'survey' &&
    !findSiteBuilding(scene, createAddressSite(scene, nearest.point))
  );
};

const getNoWallWeight = (
  scene: Scene,
  pointAhead: LocalPoint,
  reticleHit: WallHit | null,
): number => {
  if (isUnmappedHouseAhead(scene, pointAhead)) {
    return DOOR_WEIGHT;
  }
  return reticleHit ? BASE_WEIGHT * NEAR_MISS_FACTOR : BASE_WEIGHT;
};

/** What `aim` may point at, most likely first. */
export const rankCandidates = (
  scene: Scene,
  aim: Aim,
  previousTarget: Target | null,
): Candidate[] => {
  const origin = toLocalPoint(scene.frame, aim.position);
  const reticleHit = findReticleHit(
    scene,
    origin,
    aim.headingDeg,
    previousTarget,
  );
  const {distanceM, method} = getRange(
    aim,
    Infinity,
    INITIAL_STEADY_DISTANCE_M,
  );
  const pointAhead = translatePoint(
    origin,
    getDirection(aim.headingDeg),
    distanceM,
  );
  const noWallWeight = getNoWallWeight(scene, pointAhead, reticleHit);
  const votes = castVotes(scene, origin, aim, noWallWeight);
  const reticleFactor = getReticleFactor(votes, aim.accuracyM);

  const isInMeasuredRange = ({hit}: Candidate) =>
    !hit ||
    method !== 'measured' ||
    getPolygonDistanceM(hit.building.walls, pointAhead) <= MAX_MATCH_DISTANCE_M;
  const getScore = ({id, hit, share, isUnderReticle}: Candidate) =>
    share *
      (isUnderReticle ? reticleFactor : 1) *
      (hit && !hit.point ? UNNUMBERED_FACTOR : 1) +
    (id === previousTarget?.candidateId ? REPLACEMENT_MARGIN : 0);

  return countVotes(votes, reticleHit)
    .filter(isInMeasuredRange)
    .sort((a, b) => getScore(b) - getScore(a));
};
