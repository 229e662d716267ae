import type {LocalPoint} from '../../domain/geo/localFrame';
import {
  getDirection,
  getDirectionBetween,
  getPlanarDistanceM,
} from '../../domain/scene/planar';
import {findCrossings} from '../../domain/scene/polygon';
import {EYE_HEIGHT_M, type Viewpoint} from './pinholeCamera';
import {getDotProduct, ROOF_HEIGHT_M, type Wall} from './walls';

/** Wider than the field of view, which spans more bearings as the camera tilts. */
const HALF_SWEEP_DEG = 50;
const RAY_STEP_DEG = 0.2;

/** Nearest first. `direction` is a unit vector. */
export const castRay = (
  walls: Wall[],
  eye: LocalPoint,
  direction: LocalPoint,
) =>
  findCrossings(walls, eye, direction)
    .filter(({distanceM}) => distanceM > 0)
    .map(({edge, distanceM}) => ({wall: edge as Wall, distanceM}));

/**
 * The walls in view, each after every wall that it covers. Distance alone
 * misorders a long wall and a short one, so the order comes from a fan of rays.
 */
export const sortVisibleWalls = (
  walls: Wall[],
  {eye, headingDeg}: Viewpoint,
): Wall[] => {
  const facingWalls = walls.filter(
    ({normal, center}) =>
      getDotProduct(normal, getDirectionBetween(center, eye)) > 0,
  );
  const coveredWalls = new Map<Wall, Set<Wall>>();
  for (
    let angleDeg = -HALF_SWEEP_DEG;
    angleDeg <= HALF_SWEEP_DEG;
    angleDeg += RAY_STEP_DEG
  ) {
    let skylineSlope = 0;
    let coveredByPrevious: Set<Wall> | undefined;
    for (const {wall, distanceM} of castRay(
      facingWalls,
      eye,
      getDirection(headingDeg + angleDeg),
    )) {
      const eavesM = wall.style.heightM - EYE_HEIGHT_M;
      if ((eavesM + ROOF_HEIGHT_M) / distanceM > skylineSlope) {
        skylineSlope = Math.max(skylineSlope, eavesM / distanceM);
        coveredByPrevious?.add(wall);
        coveredByPrevious = coveredWalls.get(wall) ?? new Set();
        coveredWalls.set(wall, coveredByPrevious);
      }
    }
  }

  const sortedWalls: Wall[] = [];
  const visitWall = (wall: Wall) => {
    const covered = coveredWalls.get(wall);
    if (covered) {
      coveredWalls.delete(wall);
      covered.forEach(visitWall);
      sortedWalls.push(wall);
    }
  };
  [...coveredWalls.keys()]
    .sort(
      (a, b) =>
        getPlanarDistanceM(eye, b.center) - getPlanarDistanceM(eye, a.center),
    )
    .forEach(visitWall);
  return sortedWalls;
};
