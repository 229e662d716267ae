import {degreesToRadians} from '../geo/angles';
import type {LocalPoint} from '../geo/localFrame';
import {MAX_RANGE_M} from '../rangeLimits';
import {findBuildings, type Building} from '../scene/buildings';
import type {Scene} from '../scene/buildScene';
import {getDirection, getSectorBox, type Segment} from '../scene/planar';
import {findCrossings} from '../scene/polygon';

/**
 * The buildings that a bundle of similar lines can meet, queried once for all
 * of them. Sorted by `minEntryM`, a lower bound of where any line enters one.
 */
export type Sector = {building: Building; minEntryM: number}[];

/** The stretch of a line that lies inside `building`, which it enters through `wall`. */
export type Span = {
  building: Building;
  wall: Segment;
  entryM: number;
  exitM: number;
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
  const cosTurn = Math.cos(degreesToRadians(maxTurnDeg));
  const sinTurn = Math.sin(degreesToRadians(maxTurnDeg));
  const sector = [];
  for (const building of findBuildings(scene, box)) {
    const east = building.center.east - origin.east;
    const north = building.center.north - origin.north;
    const forwardM = east * axis.east + north * axis.north;
    const sidewaysM = Math.abs(east * axis.north - north * axis.east);
    const outsideEdgeM = sidewaysM * cosTurn - Math.abs(forwardM) * sinTurn;
    if (outsideEdgeM <= building.radiusM + maxShiftM) {
      const minCenterM =
        Math.min(forwardM, forwardM * cosTurn) - sidewaysM * sinTurn;
      sector.push({building, minEntryM: minCenterM - building.radiusM});
    }
  }
  return sector.sort((a, b) => a.minEntryM - b.minEntryM);
};

const compareSpans = (a: Span, b: Span) => a.entryM - b.entryM;

/**
 * In order along the line: enough spans to tell, for any position within
 * `maxOffsetM` of `origin`, which building it is in or faces.
 */
export const findSpans = (
  sector: Sector,
  origin: LocalPoint,
  direction: LocalPoint,
  maxOffsetM: number,
): Span[] => {
  const {east, north} = direction;
  const originAcrossM = origin.east * north - origin.north * east;
  const spans = [];
  let endM = MAX_RANGE_M;
  for (const {building, minEntryM} of sector) {
    if (minEntryM > endM) {
      break;
    }
    const {center, radiusM} = building;
    const acrossM = center.east * north - center.north * east - originAcrossM;
    if (acrossM > radiusM || acrossM < -radiusM) {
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
  return spans.filter(({entryM}) => entryM <= endM).sort(compareSpans);
};
