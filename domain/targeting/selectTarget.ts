import type {Target} from '../../models/target';
import {projectAlongHeading} from '../geo/geodesy';
import {toLocalPoint, type LocalPoint} from '../geo/localFrame';
import type {Scene} from '../scene/buildScene';
import {getPolygonDistanceM} from '../scene/polygon';
import type {Aim} from './aim';
import {isAmbiguous, selectAlternatives} from './alternatives';
import {getCandidateId, type WallHit} from './candidate';
import {traceLineOfSight} from './lineOfSight';
import {findPointMatches, MAX_MATCH_DISTANCE_M} from './nearestMatch';
import {getRange, INITIAL_STEADY_DISTANCE_M, isRangeSteady} from './range';
import {rankCandidates} from './rankCandidates';

type Match = Pick<Target, 'point' | 'matchDistanceM'>;

const NO_MATCH: Match = {point: null, matchDistanceM: 0};

/** The address of the wall that is met, else the one nearest to `targetPoint`. */
const findMatch = (
  scene: Scene,
  targetPoint: LocalPoint,
  hit: WallHit | null,
): Match => {
  if (hit) {
    return hit.point
      ? {
          point: hit.point,
          matchDistanceM: getPolygonDistanceM(hit.building.walls, targetPoint),
        }
      : NO_MATCH;
  }
  const [nearest] = findPointMatches(scene, targetPoint, MAX_MATCH_DISTANCE_M);
  return nearest
    ? {point: nearest.point, matchDistanceM: nearest.distanceM}
    : NO_MATCH;
};

/** The target for the wall `hit`, or by the nearest-point rule when it is null; without alternatives. */
const createTarget = (
  scene: Scene | null,
  aim: Aim,
  hit: WallHit | null,
  previousTarget: Target | null,
): Target => {
  const steadyDistanceM =
    previousTarget?.steadyDistanceM ?? INITIAL_STEADY_DISTANCE_M;
  const range = getRange(aim, hit?.distanceM ?? Infinity, steadyDistanceM);
  const position = projectAlongHeading(
    aim.position,
    aim.headingDeg,
    range.distanceM,
  );
  const match = scene
    ? findMatch(scene, toLocalPoint(scene.frame, position), hit)
    : NO_MATCH;
  return {
    ...match,
    range,
    position,
    alternatives: [],
    candidateId: getCandidateId(hit),
    steadyDistanceM: isRangeSteady(range, aim.pitchDeg)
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
  if (!scene) {
    return createTarget(scene, aim, null, previousTarget);
  }
  const lineOfSight = traceLineOfSight(scene, aim, previousTarget);
  const candidates =
    aim.manualDistanceM === null
      ? rankCandidates(scene, aim, lineOfSight, previousTarget)
      : [];
  const context = {scene, lineOfSight, candidates, previousTarget};
  const target = createTarget(
    scene,
    aim,
    candidates[0]?.hit ?? null,
    previousTarget,
  );
  if (!isAmbiguous(target, context)) {
    return target;
  }
  const alternatives = selectAlternatives(target, context);

  // With no alternative beside it, a neighbour's number would pass for an unnumbered building's own.
  const unnumbered = candidates.find(
    ({hit, isUnderReticle}) => isUnderReticle && !hit?.point,
  );
  if (alternatives.length === 0 && unnumbered) {
    const geocoded = createTarget(scene, aim, unnumbered.hit, previousTarget);
    return {...geocoded, alternatives: selectAlternatives(geocoded, context)};
  }
  return {...target, alternatives};
};
