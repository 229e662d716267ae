import type {Target} from '../../models/target';
import {projectAlongHeading} from '../geo/geodesy';
import {toLocalPoint, type LocalPoint} from '../geo/localFrame';
import type {Scene} from '../scene/buildScene';
import {getPolygonDistanceM} from '../scene/polygon';
import type {Aim} from './aim';
import {needsAlternatives, selectAlternatives} from './alternatives';
import type {Candidate, WallHit} from './candidate';
import {findPointMatches, MAX_MATCH_DISTANCE_M} from './nearestMatch';
import {getRange, INITIAL_STEADY_DISTANCE_M, isRangeSteady} from './range';
import {rankCandidates} from './rankCandidates';

type Match = Pick<Target, 'point' | 'matchDistanceM'>;
type Answer = Match & Pick<Target, 'alternatives'>;

const NO_ANSWER: Answer = {point: null, matchDistanceM: 0, alternatives: []};

/** The address of the wall that is met, else the one nearest to `targetPoint`. */
const findMatch = (
  scene: Scene,
  targetPoint: LocalPoint,
  hit: WallHit | null,
): Match => {
  if (hit) {
    return {
      point: hit.point,
      matchDistanceM: hit.point
        ? getPolygonDistanceM(hit.building.walls, targetPoint)
        : 0,
    };
  }
  const [nearest] = findPointMatches(scene, targetPoint, MAX_MATCH_DISTANCE_M);
  return {
    point: nearest?.point ?? null,
    matchDistanceM: nearest?.distanceM ?? 0,
  };
};

const findAnswer = (
  scene: Scene,
  targetPoint: LocalPoint,
  candidates: Candidate[],
  previousTarget: Target | null,
): Answer => {
  const match = findMatch(scene, targetPoint, candidates[0]?.hit ?? null);
  const alternatives = needsAlternatives(
    match.point,
    candidates,
    previousTarget,
  )
    ? selectAlternatives(
        scene,
        targetPoint,
        match.point,
        candidates,
        previousTarget,
      )
    : NO_ANSWER.alternatives;
  return {...match, alternatives};
};

/** The target for the first of `candidates`. */
const createTarget = (
  scene: Scene | null,
  aim: Aim,
  candidates: Candidate[],
  previousTarget: Target | null,
): Target => {
  const wallDistanceM = candidates[0]?.hit?.distanceM ?? Infinity;
  const steadyDistanceM =
    previousTarget?.steadyDistanceM ?? INITIAL_STEADY_DISTANCE_M;
  const range = getRange(aim, wallDistanceM, steadyDistanceM);
  const position = projectAlongHeading(
    aim.position,
    aim.headingDeg,
    range.distanceM,
  );
  const answer = scene
    ? findAnswer(
        scene,
        toLocalPoint(scene.frame, position),
        candidates,
        previousTarget,
      )
    : NO_ANSWER;
  return {
    ...answer,
    range,
    position,
    candidateId: candidates[0]?.id ?? null,
    steadyDistanceM: isRangeSteady(range, aim, wallDistanceM)
      ? range.distanceM
      : steadyDistanceM,
  };
};

/** What the reticle shows. `previousTarget` is the last result, or null after a reset. */
export const selectTarget = (
  scene: Scene | null,
  aim: Aim,
  previousTarget: Target | null,
): Target => {
  const candidates =
    scene && aim.manualDistanceM === null
      ? rankCandidates(scene, aim, previousTarget)
      : [];
  const target = createTarget(scene, aim, candidates, previousTarget);

  // With no alternative beside it, a neighbour's number would pass for an unnumbered building's own.
  const isAmbiguityHidden =
    target.point !== null &&
    target.alternatives.length === 0 &&
    needsAlternatives(target.point, candidates, previousTarget);
  const unnumbered = candidates.find(
    ({hit, isUnderReticle}) => isUnderReticle && !hit?.point,
  );
  return isAmbiguityHidden && unnumbered
    ? createTarget(scene, aim, [unnumbered, ...candidates], previousTarget)
    : target;
};
