import type {AddressPoint} from '../../models/addressPoint';
import type {Coordinates} from '../../models/coordinates';
import {toLocalPoint, type LocalPoint} from '../geo/localFrame';
import {findAddressSites, getBuildingSites} from './addressSites';
import {getAnchor} from './anchors';
import {findBuildings} from './buildings';
import type {Scene} from './buildScene';
import {getBoundingBox, getPlanarDistanceM} from './planar';

type NearbyAddress = {
  point: AddressPoint;
  anchor: LocalPoint;
  distanceM: number;
};

/** The search starts small and widens, so that distant anchors are never computed. */
const INITIAL_RADIUS_M = 15;
const RADIUS_GROWTH_FACTOR = 1.5;

const findAddressesInRadius = (
  scene: Scene,
  center: LocalPoint,
  radiusM: number,
): NearbyAddress[] => {
  const box = getBoundingBox([center], radiusM);
  // The door of a large building can be in the box when its mapped position is not.
  const sites = findAddressSites(scene, box).concat(
    findBuildings(scene, box).flatMap(building =>
      getBuildingSites(scene, building),
    ),
  );
  return Array.from(new Set(sites.map(({point}) => point)))
    .filter(point => !scene.supersededPoints.has(point))
    .map(point => {
      const anchor = getAnchor(scene, point);
      return {point, anchor, distanceM: getPlanarDistanceM(center, anchor)};
    })
    .filter(({distanceM}) => distanceM <= radiusM);
};

/** Nearest first, by the distance to the anchor. */
export const findNearestAddresses = (
  scene: Scene,
  position: Coordinates,
  radiusM: number,
  limit: number,
): NearbyAddress[] => {
  const center = toLocalPoint(scene.frame, position);
  const requiredCount = Math.min(limit, scene.points.length);
  let searchRadiusM = Math.min(INITIAL_RADIUS_M, radiusM);
  let addresses = findAddressesInRadius(scene, center, searchRadiusM);
  while (addresses.length < requiredCount && searchRadiusM < radiusM) {
    searchRadiusM = Math.min(searchRadiusM * RADIUS_GROWTH_FACTOR, radiusM);
    addresses = findAddressesInRadius(scene, center, searchRadiusM);
  }
  return addresses.sort((a, b) => a.distanceM - b.distanceM).slice(0, limit);
};

/** The door or the street-facing wall. Null when the scene has no point with `pointId`. */
export const getAddressAnchor = (
  scene: Scene,
  pointId: string,
): LocalPoint | null => {
  const point = scene.pointsById.get(pointId);
  return point ? getAnchor(scene, point) : null;
};
