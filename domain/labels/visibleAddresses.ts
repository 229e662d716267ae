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
  DEPTH_BANDS,
  getOcclusionDepthM,
  getOpenBoxes,
  type DepthBuffer,
} from './depthBuffer';

/** Several times the plates that fit on a screen; farther points would find no room. */
const SUFFICIENT_POINT_COUNT = 60;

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

const findStandalonePoints = (
  scene: Scene,
  buffer: DepthBuffer,
  radiusM: number,
): Set<AddressPoint> => {
  const points = new Set<AddressPoint>();
  for (const {nearM, farM} of DEPTH_BANDS) {
    if (nearM >= radiusM || points.size >= SUFFICIENT_POINT_COUNT) {
      break;
    }
    for (const box of getOpenBoxes(buffer, nearM, farM)) {
      for (const site of findAddressSites(scene, box)) {
        const occlusionDepthM = getOcclusionDepthM(buffer, site);
        const isVisible = occlusionDepthM !== null && occlusionDepthM <= 0;
        if (
          isVisible &&
          getPlanarDistanceM(buffer.viewpoint, site) <= farM &&
          !findSiteBuilding(scene, site)
        ) {
          points.add(site.point);
        }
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
