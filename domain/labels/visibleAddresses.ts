import type {AddressPoint} from '../../models/addressPoint';
import type {LocalPoint} from '../geo/localFrame';
import {
  findAddressSites,
  findSiteBuilding,
  findWallSite,
} from '../scene/addressSites';
import type {Building} from '../scene/buildings';
import type {Scene} from '../scene/buildScene';
import {getOrCompute} from '../scene/getOrCompute';
import {
  getPlanarDistanceM,
  translatePoint,
  type Segment,
} from '../scene/planar';
import {
  getDepthBands,
  getOcclusionDepthM,
  getOpenBoxes,
  type DepthBuffer,
} from './depthBuffer';

/** More than the highest label limit; farther points would find no room on the screen. */
const MAX_STANDALONE_COUNT = 60;

/** A visible point of a wall. */
export type WallSample = {
  position: LocalPoint;
  building: Building;
  wall: Segment;
};

/** The samples of each address's visible walls, from left to right; none for an address without an outline. */
type VisibleAddresses = Map<AddressPoint, WallSample[]>;

const findFacades = (
  scene: Scene,
  {viewpoint, columns}: DepthBuffer,
): VisibleAddresses => {
  const facades: VisibleAddresses = new Map();
  for (const {direction, depthM, surface} of columns) {
    if (!surface) {
      continue;
    }
    const {building, wall} = surface;
    const position = translatePoint(viewpoint, direction, depthM);
    const site = findWallSite(scene, building, position);
    if (site) {
      getOrCompute(facades, site.point, () => []).push({
        position,
        building,
        wall,
      });
    }
  }
  return facades;
};

/** The nearest addresses that have no outline and stand in front of every wall. */
const findStandalonePoints = (
  scene: Scene,
  buffer: DepthBuffer,
  radiusM: number,
): Set<AddressPoint> => {
  const points = new Set<AddressPoint>();
  for (const {nearM, farM} of getDepthBands(radiusM)) {
    const nearestFirst = getOpenBoxes(buffer, nearM, farM)
      .flatMap(box => findAddressSites(scene, box))
      .map(site => ({
        site,
        distanceM: getPlanarDistanceM(buffer.viewpoint, site),
      }))
      .filter(
        ({site, distanceM}) =>
          distanceM >= nearM &&
          distanceM <= farM &&
          (getOcclusionDepthM(buffer, site) ?? Infinity) <= 0,
      )
      .sort((a, b) => a.distanceM - b.distanceM);
    for (const {site} of nearestFirst) {
      if (!findSiteBuilding(scene, site)) {
        points.add(site.point);
      }
      if (points.size === MAX_STANDALONE_COUNT) {
        return points;
      }
    }
  }
  return points;
};

export const findVisibleAddresses = (
  scene: Scene,
  buffer: DepthBuffer,
  radiusM: number,
): VisibleAddresses => {
  const addresses = findFacades(scene, buffer);
  for (const point of findStandalonePoints(scene, buffer, radiusM)) {
    addresses.set(point, addresses.get(point) ?? []);
  }
  return addresses;
};
