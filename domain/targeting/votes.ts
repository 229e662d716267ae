import type {LocalPoint} from '../geo/localFrame';
import type {Scene} from '../scene/buildScene';
import {getDirection, translatePoint} from '../scene/planar';
import {createStreetDistanceLookup} from '../scene/streets';
import type {Aim} from './aim';
import {
  createWallHit,
  getCandidateId,
  type Candidate,
  type WallHit,
} from './candidate';
import {MAX_MATCH_DISTANCE_M} from './nearestMatch';
import {getStreetWeight, getWallWeight} from './plausibility';
import {getGroundDistanceM} from './range';
import {createSector, findSpans} from './sector';
import {
  ERROR_SAMPLES,
  estimateSensorError,
  MAX_DEVIATION,
  MAX_FORWARD_DEVIATION,
  PITCH_SIGMA_DEG,
} from './sensorError';

type Vote = {hit: WallHit | null; weight: number};

/** A ray that meets the ground well before a wall does not meet that wall. */
const getReachM = ({eyeHeightM, pitchDeg}: Aim): number =>
  getGroundDistanceM(eyeHeightM, pitchDeg + 2 * PITCH_SIGMA_DEG) +
  MAX_MATCH_DISTANCE_M;

/** One vote for each outdoor pose of ERROR_SAMPLES, weighted by its plausibility. */
export const castVotes = (
  scene: Scene,
  origin: LocalPoint,
  aim: Aim,
  noWallWeight: number,
): Vote[] => {
  const {positionSigmaM, headingSigmaDeg} = estimateSensorError(aim.accuracyM);
  const maxShiftM = MAX_DEVIATION * positionSigmaM;
  const maxOffsetM = MAX_FORWARD_DEVIATION * positionSigmaM;
  const sector = createSector(
    scene,
    origin,
    aim.headingDeg,
    MAX_DEVIATION * headingSigmaDeg,
    maxShiftM,
  );
  const getStreetDistanceM = createStreetDistanceLookup(
    scene,
    origin,
    Math.hypot(maxShiftM, maxOffsetM),
  );
  const reachM = getReachM(aim);

  const votes: Vote[] = [];
  for (const {
    headingDeviation,
    sidewaysDeviation,
    forwardSamples,
  } of ERROR_SAMPLES) {
    const direction = getDirection(
      aim.headingDeg + headingDeviation * headingSigmaDeg,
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
      if (span && span.entryM - offsetM <= reachM) {
        votes.push({
          hit: createWallHit(scene, lineOrigin, direction, span),
          weight: poseWeight * getWallWeight(aim, span.entryM - offsetM),
        });
      } else {
        votes.push({hit: null, weight: poseWeight * noWallWeight});
      }
    }
  }
  return votes;
};

/** Each candidate keeps the hit of its first vote, whose line is nearest to the reading. */
export const countVotes = (votes: Vote[]): Candidate[] => {
  const totalWeight = votes.reduce((sum, {weight}) => sum + weight, 0);
  const candidatesById = new Map<string | null, Candidate>();
  for (const {hit, weight} of votes.filter(vote => vote.weight > 0)) {
    const id = getCandidateId(hit);
    const candidate = candidatesById.get(id) ?? {id, hit, share: 0};
    candidate.share += weight / totalWeight;
    candidatesById.set(id, candidate);
  }
  return Array.from(candidatesById.values());
};
