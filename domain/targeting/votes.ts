import type {Scene} from '../scene/buildScene';
import {getOrCompute} from '../scene/getOrCompute';
import {getDirection, translatePoint} from '../scene/planar';
import {createStreetDistanceLookup} from '../scene/streets';
import type {Aim} from './aim';
import {
  createWallHit,
  getCandidateId,
  type Candidate,
  type WallHit,
} from './candidate';
import type {LineOfSight} from './lineOfSight';
import {createWallWeightLookup, getStreetWeight} from './plausibility';
import {createSector, findSpans, type Span} from './sector';
import {
  ERROR_SAMPLES,
  getPositionSigmaM,
  HEADING_SIGMA_DEG,
  MAX_DEVIATION,
  MAX_FORWARD_DEVIATION,
} from './sensorError';

export type Vote = {hit: WallHit | null; weight: number};

/** Each outdoor pose of ERROR_SAMPLES votes for what it faces, weighted by its plausibility. */
export const castVotes = (
  scene: Scene,
  {origin, maxWallDistanceM}: LineOfSight,
  aim: Aim,
  noWallWeight: number,
): Vote[] => {
  const positionSigmaM = getPositionSigmaM(aim.accuracyM);
  const maxOffsetM = MAX_FORWARD_DEVIATION * positionSigmaM;
  const maxShiftM = Math.hypot(MAX_DEVIATION * positionSigmaM, maxOffsetM);
  const sector = createSector(
    scene,
    origin,
    aim.headingDeg,
    MAX_DEVIATION * HEADING_SIGMA_DEG,
    maxShiftM,
  );
  const getStreetDistanceM = createStreetDistanceLookup(
    scene,
    origin,
    maxShiftM,
  );
  const getWallWeight = createWallWeightLookup(aim);

  const votes: Vote[] = [];
  const hitsBySpan = new Map<Span, WallHit>();
  for (const {
    headingDeviation,
    sidewaysDeviation,
    forwardSamples,
  } of ERROR_SAMPLES) {
    const direction = getDirection(
      aim.headingDeg + headingDeviation * HEADING_SIGMA_DEG,
    );
    const right = {east: direction.north, north: -direction.east};
    const lineOrigin = translatePoint(
      origin,
      right,
      sidewaysDeviation * positionSigmaM,
    );
    const spans = findSpans(sector, lineOrigin, direction, maxOffsetM);

    for (const {forwardDeviation, weight} of forwardSamples) {
      const offsetM = forwardDeviation * positionSigmaM;
      const span = spans.find(({exitM}) => exitM > offsetM);
      const isIndoors = span && span.entryM <= offsetM;
      if (isIndoors) {
        continue;
      }
      const position = translatePoint(lineOrigin, direction, offsetM);
      const poseWeight = weight * getStreetWeight(getStreetDistanceM(position));
      if (span && span.entryM - offsetM <= maxWallDistanceM) {
        votes.push({
          hit: getOrCompute(hitsBySpan, span, () =>
            createWallHit(scene, lineOrigin, direction, span),
          ),
          weight: poseWeight * getWallWeight(span.entryM - offsetM),
        });
      } else {
        votes.push({hit: null, weight: poseWeight * noWallWeight});
      }
    }
  }
  return votes;
};

/** Each candidate keeps the hit that is nearest to the reading: `reticleHit`, else its first vote's. */
export const countVotes = (
  votes: Vote[],
  reticleHit: WallHit | null,
): Candidate[] => {
  const totalWeight = votes.reduce((sum, {weight}) => sum + weight, 0);
  const candidatesById = new Map<string | null, Candidate>();
  const getCandidate = (hit: WallHit | null) => {
    const id = getCandidateId(hit);
    return getOrCompute(candidatesById, id, () => ({
      id,
      hit,
      share: 0,
      isUnderReticle: false,
    }));
  };
  if (reticleHit) {
    getCandidate(reticleHit).isUnderReticle = true;
  }
  for (const {hit, weight} of votes) {
    getCandidate(hit).share += weight / totalWeight;
  }
  return Array.from(candidatesById.values());
};

/** How square-on the aim is to the walls ahead; 1 when no ray meets one. */
export const getMeanIncidenceCosine = (votes: Vote[]): number => {
  let weightedSum = 0;
  let totalWeight = 0;
  for (const {hit, weight} of votes) {
    if (hit) {
      weightedSum += weight * hit.incidenceCosine;
      totalWeight += weight;
    }
  }
  return totalWeight > 0 ? weightedSum / totalWeight : 1;
};
