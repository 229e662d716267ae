import {degreesToRadians} from '../geo/angles';
import type {LocalPoint} from '../geo/localFrame';
import {MAX_RANGE_M} from '../rangeLimits';
import {findBuildings, type Building} from '../scene/buildings';
import type {Scene} from '../scene/buildScene';
import {
  getDirection,
  getRayOffset,
  getSectorBox,
  type Segment,
} from '../scene/planar';
import {findCrossings} from '../scene/polygon';

/** A building's bounding box, in metres along and to the right of a sector's axis. */
type AxisBox = {
  building: Building;
  nearM: number;
  farM: number;
  leftM: number;
  rightM: number;
};

/** The buildings that a bundle of similar lines can meet, nearest first, queried once for all lines. */
type Sector = {axis: LocalPoint; boxes: AxisBox[]};

/** The stretch of a line that lies inside `building`, which it enters through `wall`. */
export type Span = {
  building: Building;
  wall: Segment;
  entryM: number;
  exitM: number;
};

const getForwardM = (point: LocalPoint, axis: LocalPoint): number =>
  point.east * axis.east + point.north * axis.north;

const getRightM = (point: LocalPoint, axis: LocalPoint): number =>
  point.east * axis.north - point.north * axis.east;

const createAxisBox = (building: Building, axis: LocalPoint): AxisBox => {
  const box = {
    building,
    nearM: Infinity,
    farM: -Infinity,
    leftM: Infinity,
    rightM: -Infinity,
  };
  for (const {start} of building.walls) {
    const forwardM = getForwardM(start, axis);
    const rightM = getRightM(start, axis);
    box.nearM = forwardM < box.nearM ? forwardM : box.nearM;
    box.farM = forwardM > box.farM ? forwardM : box.farM;
    box.leftM = rightM < box.leftM ? rightM : box.leftM;
    box.rightM = rightM > box.rightM ? rightM : box.rightM;
  }
  return box;
};

/** For lines turned up to `maxTurnDeg` from `headingDeg` that pass within `maxShiftM` of `origin`. */
export const createSector = (
  scene: Scene,
  origin: LocalPoint,
  headingDeg: number,
  maxTurnDeg: number,
  maxShiftM: number,
): Sector => {
  const box = getSectorBox(
    origin,
    headingDeg - maxTurnDeg,
    headingDeg + maxTurnDeg,
    0,
    MAX_RANGE_M,
    maxShiftM,
  );
  const axis = getDirection(headingDeg);
  const ray = {origin, direction: axis};
  const maxSlope = Math.tan(degreesToRadians(maxTurnDeg));
  const isInSector = ({center, radiusM}: Building) => {
    const {forwardM, sidewaysM} = getRayOffset(ray, center);
    const reachM = radiusM + maxShiftM;
    const farM = forwardM + reachM;
    return farM >= 0 && sidewaysM <= reachM + farM * maxSlope;
  };
  const boxes = findBuildings(scene, box)
    .filter(isInSector)
    .map(building => createAxisBox(building, axis))
    .sort((a, b) => a.nearM - b.nearM);
  return {axis, boxes};
};

const compareSpans = (a: Span, b: Span) => a.entryM - b.entryM;

/**
 * In order along the line: enough spans to tell, for any position within
 * `maxOffsetM` of `origin`, which building it is in or faces.
 */
export const findSpans = (
  {axis, boxes}: Sector,
  origin: LocalPoint,
  direction: LocalPoint,
  maxOffsetM: number,
): Span[] => {
  const originForwardM = getForwardM(origin, axis);
  const slope = getRightM(direction, axis) / getForwardM(direction, axis);
  const interceptM = getRightM(origin, axis) - slope * originForwardM;
  const spans = [];
  let endM = MAX_RANGE_M;
  for (const {building, nearM, farM, leftM, rightM} of boxes) {
    if (nearM > originForwardM + endM) {
      break;
    }
    const atNearM = interceptM + slope * nearM;
    const atFarM = interceptM + slope * farM;
    const passesLeft = atNearM < leftM && atFarM < leftM;
    const passesRight = atNearM > rightM && atFarM > rightM;
    if (passesLeft || passesRight) {
      continue;
    }
    const crossings = findCrossings(building.walls, origin, direction);
    for (let index = 0; index < crossings.length; index += 2) {
      const {distanceM: entryM, edge: wall} = crossings[index];
      spans.push({
        building,
        wall,
        entryM,
        exitM: crossings[index + 1].distanceM,
      });
      if (entryM > maxOffsetM && entryM < endM) {
        endM = entryM;
      }
    }
  }
  return spans.sort(compareSpans);
};
