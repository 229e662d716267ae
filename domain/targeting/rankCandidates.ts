import type {Target} from '../../models/target';
import {toLocalPoint, type LocalPoint} from '../geo/localFrame';
import {createAddressSite, findSiteBuilding} from '../scene/addressSites';
import type {Scene} from '../scene/buildScene';
import {getDirection, translatePoint} from '../scene/planar';
import {getPolygonDistanceM} from '../scene/polygon';
import type {Aim} from './aim';
import {getCandidateId, type Candidate} from './candidate';
import {findPointMatches, MAX_MATCH_DISTANCE_M} from './nearestMatch';
import {BASE_WEIGHT, DOOR_WEIGHT} from './plausibility';
import {getRange, INITIAL_STEADY_DISTANCE_M} from './range';
import {findReticleHit, type ReticleHit} from './reticleHit';
import {estimateSensorError} from './sensorError';
import {castVotes, countVotes} from './votes';

/** A rival needs this many times the previous target's share to replace it. */
const HYSTERESIS_FACTOR = 1.3;

/** Many unnumbered outlines are garages and sheds, which people seldom aim at. */
const UNNUMBERED_FACTOR = 0.6;

/** At this position error, the house under the reticle counts double when seen square-on. */
const RETICLE_SIGMA_M = 1.25;

/** cos 75°: a ray that only grazes a wall says no more than one at this angle. */
const MIN_INCIDENCE_COSINE = 0.26;

/**
 * Favours the house under the reticle, the more so the better the fix and the
 * more oblique the aim. Along a terrace, nearer houses fill wider angles, so the
 * votes alone would name the house before the one aimed at.
 */
const getReticleFactor = (
  {incidenceCosine}: ReticleHit,
  accuracyM: number,
): number => {
  const {positionSigmaM} = estimateSensorError(accuracyM);
  const cosine = Math.max(MIN_INCIDENCE_COSINE, incidenceCosine);
  return 1 + (RETICLE_SIGMA_M / (positionSigmaM * cosine)) ** 2;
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
    previousTarget?.candidateId ?? null,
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
  const noWallWeight = isUnmappedHouseAhead(scene, pointAhead)
    ? DOOR_WEIGHT
    : BASE_WEIGHT;

  const isInMeasuredRange = ({hit}: Candidate) =>
    !hit ||
    method !== 'measured' ||
    getPolygonDistanceM(hit.building.walls, pointAhead) <= MAX_MATCH_DISTANCE_M;
  const getScore = ({id, hit, share}: Candidate) =>
    share *
    (reticleHit && hit === reticleHit
      ? getReticleFactor(reticleHit, aim.accuracyM)
      : 1) *
    (hit && !hit.point ? UNNUMBERED_FACTOR : 1) *
    (id === previousTarget?.candidateId ? HYSTERESIS_FACTOR : 1);

  return countVotes(castVotes(scene, origin, aim, noWallWeight))
    .map(candidate =>
      candidate.id === getCandidateId(reticleHit)
        ? {...candidate, hit: reticleHit}
        : candidate,
    )
    .filter(isInMeasuredRange)
    .sort((a, b) => getScore(b) - getScore(a));
};
