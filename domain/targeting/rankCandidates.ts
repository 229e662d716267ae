import type {Target} from '../../models/target';
import type {LocalPoint} from '../geo/localFrame';
import {createAddressSite, isUnmappedHouse} from '../scene/addressSites';
import type {Scene} from '../scene/buildScene';
import {translatePoint} from '../scene/planar';
import {getPolygonDistanceM} from '../scene/polygon';
import type {Aim} from './aim';
import {reweightAlongStreet} from './alongStreet';
import type {Candidate, WallHit} from './candidate';
import type {LineOfSight} from './lineOfSight';
import {findPointMatches, MAX_MATCH_DISTANCE_M} from './nearestMatch';
import {
  BASE_WEIGHT,
  DOOR_WEIGHT,
  MIN_USUAL_INCIDENCE_COSINE,
} from './plausibility';
import {getRange, INITIAL_STEADY_DISTANCE_M} from './range';
import {getPositionSigmaM} from './sensorError';
import {
  castVotes,
  countVotes,
  getMeanIncidenceCosine,
  type Vote,
} from './votes';

/** A rival needs this much more share than the previous target to replace it. */
const REPLACEMENT_MARGIN = 0.1;

/** At this accuracy the votes say nothing, and the house under the reticle always wins. */
const FLAT_VOTES_ACCURACY_M = 70;

/** Many unnumbered outlines are garages and sheds, which people seldom aim at. */
const UNNUMBERED_FACTOR = 0.6;

/** Most rays pass a narrow, distant building; they must not outvote it while it is under the reticle. */
const NEAR_MISS_FACTOR = 0.2;

/** At this position error, the house under the reticle counts double when seen square-on. */
const RETICLE_SIGMA_M = 1.25;

/** The angle that a house fills shrinks with the square of the cosine, so the factor grows faster. */
const OBLIQUENESS_EXPONENT = 3;

/** With a worse fix, an aim that seems to run along the street is often at a house. */
const MAX_ALONG_STREET_ACCURACY_M = 8;

/**
 * Favours the house under the reticle, the more so the better the fix and the
 * more oblique the aim. Along a terrace, nearer houses fill wider angles, so the
 * votes alone would name the house before the one aimed at.
 */
const getReticleFactor = (votes: Vote[], accuracyM: number): number => {
  const cosine = Math.max(
    MIN_USUAL_INCIDENCE_COSINE,
    getMeanIncidenceCosine(votes),
  );
  return (
    1 +
    (RETICLE_SIGMA_M / getPositionSigmaM(accuracyM)) ** 2 /
      cosine ** OBLIQUENESS_EXPONENT
  );
};

/** The share by which a rival must beat the house under the reticle. A worse fix flattens the votes. */
const getTieMargin = (accuracyM: number): number =>
  (accuracyM / FLAT_VOTES_ACCURACY_M) ** 2;

/** True when the address ahead has no outline, so that a ray at its house meets no mapped wall. */
const isUnmappedHouseAhead = (
  scene: Scene,
  pointAhead: LocalPoint,
): boolean => {
  const [nearest] = findPointMatches(scene, pointAhead, MAX_MATCH_DISTANCE_M);
  return (
    nearest !== undefined &&
    isUnmappedHouse(scene, createAddressSite(scene, nearest.point))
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
  lineOfSight: LineOfSight,
  previousTarget: Target | null,
): Candidate[] => {
  const {origin, direction, reticleHit} = lineOfSight;
  const {distanceM, method} = getRange(
    aim,
    Infinity,
    INITIAL_STEADY_DISTANCE_M,
  );
  const pointAhead = translatePoint(origin, direction, distanceM);
  const noWallWeight = getNoWallWeight(scene, pointAhead, reticleHit);
  const votes = castVotes(scene, lineOfSight, aim, noWallWeight);
  const reticleFactor = getReticleFactor(votes, aim.accuracyM);

  // Only the order uses these, so that reweighting never hides an ambiguity.
  const rankingVotes =
    aim.accuracyM <= MAX_ALONG_STREET_ACCURACY_M
      ? reweightAlongStreet(
          votes,
          lineOfSight,
          previousTarget?.candidateId ?? null,
        )
      : votes;
  const rankingSharesById = new Map(
    countVotes(rankingVotes, null).map(({id, share}) => [id, share]),
  );

  const isInMeasuredRange = ({hit}: Candidate) =>
    !hit ||
    method !== 'measured' ||
    getPolygonDistanceM(hit.building.walls, pointAhead) <= MAX_MATCH_DISTANCE_M;
  const getScore = ({id, hit, isUnderReticle}: Candidate) =>
    (rankingSharesById.get(id) ?? 0) *
      (isUnderReticle ? reticleFactor : 1) *
      (hit && !hit.point ? UNNUMBERED_FACTOR : 1) +
    (isUnderReticle && hit?.point ? getTieMargin(aim.accuracyM) : 0) +
    (id === previousTarget?.candidateId ? REPLACEMENT_MARGIN : 0);

  return countVotes(votes, reticleHit)
    .filter(isInMeasuredRange)
    .sort((a, b) => getScore(b) - getScore(a));
};
