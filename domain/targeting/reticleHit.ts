import type {LocalPoint} from '../geo/localFrame';
import type {Scene} from '../scene/buildScene';
import {getDirection, getDirectionBetween} from '../scene/planar';
import {createWallHit, getCandidateId, type WallHit} from './candidate';
import {createSector, findSpans} from './sector';

/** Hand tremor and compass jitter stay within this, so they cannot move the reticle off a house. */
const HYSTERESIS_DEG = 1.5;

/** `incidenceCosine` is 1 when the ray meets the wall square-on. */
export type ReticleHit = WallHit & {incidenceCosine: number};

/**
 * The wall under the reticle when the reading is taken at face value, as it is
 * for drawing the labels. Null when there is none, or `origin` is indoors.
 */
export const findReticleHit = (
  scene: Scene,
  origin: LocalPoint,
  headingDeg: number,
  previousId: string | null,
): ReticleHit | null => {
  const sector = createSector(scene, origin, headingDeg, HYSTERESIS_DEG, 0);
  const hits = [0, -HYSTERESIS_DEG, HYSTERESIS_DEG].map(turnDeg => {
    const direction = getDirection(headingDeg + turnDeg);
    const span = findSpans(sector, origin, direction, 0).find(
      ({exitM}) => exitM > 0,
    );
    if (!span || span.entryM <= 0) {
      return null;
    }
    const along = getDirectionBetween(span.wall.start, span.wall.end);
    return {
      ...createWallHit(scene, origin, direction, span),
      incidenceCosine: Math.abs(
        along.east * direction.north - along.north * direction.east,
      ),
    };
  });
  return hits.find(hit => hit && getCandidateId(hit) === previousId) ?? hits[0];
};
