import type {LocalPoint} from '../geo/localFrame';
import {findContainingBuilding} from './buildings';
import type {Scene} from './buildScene';
import {
  findNearestSegmentPoint,
  getDirectionBetween,
  translatePoint,
} from './planar';
import {findCrossings} from './polygon';
import {findNearbyStreets} from './streets';

/** A fix is rarely farther than this from the street that the user stands in. */
const STREET_SEARCH_RADIUS_M = 30;

/** About the width of a pavement. */
const WALL_CLEARANCE_M = 2;

/** Adjoining buildings to cross before giving up. */
const MAX_BUILDING_COUNT = 4;

/**
 * `position` itself when it is outdoors. GPS error often puts a fix inside a
 * building, where every ray would end at once, so such a fix is moved out
 * towards the nearest street, or else through the nearest wall.
 */
export const findOutdoorPosition = (
  scene: Scene,
  position: LocalPoint,
): LocalPoint => {
  let building = findContainingBuilding(scene, position);
  if (!building) {
    return position;
  }
  const [street] = findNearbyStreets(scene, position, STREET_SEARCH_RADIUS_M);
  const direction = getDirectionBetween(
    position,
    street?.nearestPoint ?? findNearestSegmentPoint(building.walls, position),
  );
  let outdoorPosition = position;
  for (let count = 0; building && count < MAX_BUILDING_COUNT; count++) {
    const exit = findCrossings(building.walls, outdoorPosition, direction).find(
      ({distanceM}) => distanceM >= 0,
    );
    outdoorPosition = translatePoint(
      outdoorPosition,
      direction,
      (exit?.distanceM ?? 0) + WALL_CLEARANCE_M,
    );
    building = findContainingBuilding(scene, outdoorPosition);
  }
  return outdoorPosition;
};
