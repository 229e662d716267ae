import type {Target} from '../../models/target';
import type {LocalPoint} from '../geo/localFrame';
import type {Scene} from '../scene/buildScene';
import {getDirection} from '../scene/planar';
import {createWallHit, getCandidateId, type WallHit} from './candidate';
import {createSector, findSpans} from './sector';

/** Hand tremor and compass jitter stay within this, so they cannot move the reticle off a house. */
const HYSTERESIS_DEG = 1.5;

/**
 * The wall under the reticle when the reading is taken at face value, as it is
 * for drawing the labels. Null when there is none, or `origin` is indoors.
 */
export const findReticleHit = (
  scene: Scene,
  origin: LocalPoint,
  headingDeg: number,
  previousTarget: Target | null,
): WallHit | null => {
  const sector = createSector(scene, origin, headingDeg, HYSTERESIS_DEG, 0);
  const hits = [0, -HYSTERESIS_DEG, HYSTERESIS_DEG].map(turnDeg => {
    const direction = getDirection(headingDeg + turnDeg);
    const span = findSpans(sector, origin, direction, 0).find(
      ({exitM}) => exitM > 0,
    );
    return span && span.entryM > 0
      ? createWallHit(scene, origin, direction, span)
      : null;
  });
  const findHit = (ids: (string | null)[]) =>
    hits.find(hit => hit && ids.includes(getCandidateId(hit)));
  const shownHit =
    previousTarget &&
    (findHit([previousTarget.candidateId]) ??
      findHit(previousTarget.alternatives.map(({id}) => id)));
  return shownHit ?? hits[0];
};
