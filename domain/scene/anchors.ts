import type {AddressPoint} from '../../models/addressPoint';
import type {LocalPoint} from '../geo/localFrame';
import {
  createAddressSite,
  findSiteBuilding,
  findWallSite,
  type AddressSite,
} from './addressSites';
import type {Building} from './buildings';
import type {Scene} from './buildScene';
import {getOrCompute} from './getOrCompute';
import {
  findNearestSegmentPoint,
  getDirectionBetween,
  getSegmentsDistanceM,
  translatePoint,
} from './planar';
import {findCrossings} from './polygon';
import {findNearbyStreets} from './streets';

/** An address node this close to a wall marks the door, with or without an entrance tag. */
const ON_WALL_DISTANCE_M = 0.5;

/** Covers a deep building behind a front garden. */
const STREET_SEARCH_RADIUS_M = 50;

/** Where the way from `site` to its street leaves the building. */
const findStreetFacingPoint = (
  scene: Scene,
  {walls}: Building,
  site: AddressSite,
): LocalPoint | null => {
  const streets = findNearbyStreets(scene, site, STREET_SEARCH_RADIUS_M);
  if (streets.length === 0) {
    return null;
  }
  const {nearestPoint, distanceM} =
    streets.find(
      ({street}) => street.name && street.name === site.point.street,
    ) ??
    streets.find(({street}) => street.kind === 'road') ??
    streets[0];
  const direction = getDirectionBetween(site, nearestPoint);
  const exit = findCrossings(walls, site, direction)
    .filter(
      crossing => crossing.distanceM >= 0 && crossing.distanceM <= distanceM,
    )
    .pop();
  return exit
    ? translatePoint(site, direction, exit.distanceM)
    : findNearestSegmentPoint(walls, nearestPoint);
};

const computeAnchor = (scene: Scene, point: AddressPoint): LocalPoint => {
  const site = createAddressSite(scene, point);
  const position = {east: site.east, north: site.north};
  const building = findSiteBuilding(scene, site);
  if (!building || point.isEntrance) {
    return position;
  }
  if (
    building.id !== point.id &&
    getSegmentsDistanceM(building.walls, position) <= ON_WALL_DISTANCE_M
  ) {
    return position;
  }
  return (
    building.entrances.find(
      entrance => findWallSite(scene, building, entrance)?.point === point,
    ) ??
    findStreetFacingPoint(scene, building, site) ??
    position
  );
};

/** The address's entrance, else the wall that faces its street, else its mapped position. */
export const getAnchor = (scene: Scene, point: AddressPoint): LocalPoint =>
  getOrCompute(scene.cache.anchorsByPointId, point.id, () =>
    computeAnchor(scene, point),
  );
