// Along a street, most poses see a distant wall, one edge-on, or none. The few
// that are turned towards a near side wall weigh more than all of those, and
// would select a building at the edge of the screen.
import {radiansToDegrees} from '../geo/angles';
import {getRayOffset, type Ray} from '../scene/planar';
import {getCandidateId, type WallHit} from './candidate';
import {MAX_USUAL_DISTANCE_M, MIN_USUAL_INCIDENCE_COSINE} from './plausibility';
import type {Vote} from './votes';

/** In an aim at a house, at least this share of the poses face a near wall. */
const MIN_FACING_SHARE = 0.3;

/** When no pose faces a near wall, a vote's weight halves with each such angle from the reticle. */
const HALF_WEIGHT_ANGLE_DEG = 1.25;

/** The previous target counts as this much nearer to the reticle. */
const ANGLE_HYSTERESIS_DEG = 3;

const isFacingNearWall = ({hit}: Vote): boolean =>
  hit !== null &&
  hit.distanceM <= MAX_USUAL_DISTANCE_M &&
  hit.incidenceCosine >= MIN_USUAL_INCIDENCE_COSINE;

const getReticleAngleDeg = (ray: Ray, {position}: WallHit): number => {
  const {forwardM, sidewaysM} = getRayOffset(ray, position);
  return radiansToDegrees(Math.atan2(sidewaysM, forwardM));
};

const sumWallWeights = (votes: Vote[]): number =>
  votes.reduce((sum, {hit, weight}) => (hit ? sum + weight : sum), 0);

/**
 * Moves weight to the walls nearest the reticle, the more so the fewer poses
 * face a near wall. The total weight of the walls is unchanged.
 */
export const reweightAlongStreet = (
  votes: Vote[],
  ray: Ray,
  previousCandidateId: string | null,
): Vote[] => {
  const facingShare = votes.filter(isFacingNearWall).length / votes.length;
  if (facingShare >= MIN_FACING_SHARE) {
    return votes;
  }
  const strength = 1 - facingShare / MIN_FACING_SHARE;
  const getFactor = (hit: WallHit) => {
    const angleDeg =
      getReticleAngleDeg(ray, hit) -
      (getCandidateId(hit) === previousCandidateId ? ANGLE_HYSTERESIS_DEG : 0);
    return 0.5 ** ((strength * angleDeg) / HALF_WEIGHT_ANGLE_DEG);
  };
  const reweighted = votes.map(({hit, weight}) => ({
    hit,
    weight: hit ? weight * getFactor(hit) : weight,
  }));
  const scale = sumWallWeights(votes) / sumWallWeights(reweighted);
  return reweighted.map(({hit, weight}) => ({
    hit,
    weight: hit ? weight * scale : weight,
  }));
};
