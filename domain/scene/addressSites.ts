import type {AddressPoint} from '../../models/addressPoint';
import type {Coordinates} from '../../models/coordinates';
import {toLocalPoint, type LocalPoint} from '../geo/localFrame';
import {findBuildings, type Building} from './buildings';
import type {Scene} from './buildScene';
import {getOrCompute} from './getOrCompute';
import {findNearestPoint, getBoundingBox, type Box} from './planar';
import {getPolygonDistanceM} from './polygon';
import {searchIndexes} from './spatialIndex';

/** A position at which `point` is mapped. A repeated address has several. */
export type AddressSite = LocalPoint & {point: AddressPoint};

/** Mappers place a door's node by eye, so it can miss the wall by this much. */
const TOUCH_DISTANCE_M = 1;

/** How far from a building the edge of its Japanese block is searched for. */
const MAX_FRONTAGE_DISTANCE_M = 30;

export const createAddressSite = (
  scene: Scene,
  point: AddressPoint,
  position: Coordinates = point,
): AddressSite => {
  const {east, north} = toLocalPoint(scene.frame, position);
  return {east, north, point};
};

/** The sites of the addresses mapped in `box`; a repeated address can add some outside it. */
export const findAddressSites = (scene: Scene, box: Box): AddressSite[] => {
  const sites: AddressSite[] = [];
  for (const point of searchIndexes(scene.addressIndexes, scene.frame, box)) {
    if (scene.pointsById.get(point.id) === point) {
      sites.push(createAddressSite(scene, point));
      point.repeatPositions?.forEach(position =>
        sites.push(createAddressSite(scene, point, position)),
      );
    }
  }
  return sites;
};

/**
 * The building that carries, holds or touches `site`. A survey point has none:
 * it numbers a stretch of its block's edge.
 */
export const findSiteBuilding = (
  scene: Scene,
  site: AddressSite,
): Building | null => {
  if (site.point.source === 'survey') {
    return null;
  }
  const buildings = findBuildings(
    scene,
    getBoundingBox([site], TOUCH_DISTANCE_M),
  );
  const tagged = buildings.find(({id}) => id === site.point.id);
  if (tagged) {
    return tagged;
  }
  const [nearest] = buildings
    .map(building => ({
      building,
      distanceM: getPolygonDistanceM(building.walls, site),
    }))
    .filter(({distanceM}) => distanceM <= TOUCH_DISTANCE_M)
    .sort((a, b) => a.distanceM - b.distanceM);
  return nearest?.building ?? null;
};

/** True when `site` stands for a house whose outline is not mapped. */
export const isUnmappedHouse = (scene: Scene, site: AddressSite): boolean =>
  site.point.source !== 'survey' && !findSiteBuilding(scene, site);

/** The survey points of the block that `building` stands in. */
const findFrontageSites = (
  scene: Scene,
  {center, radiusM}: Building,
): AddressSite[] => {
  const sites = findAddressSites(
    scene,
    getBoundingBox([center], radiusM + MAX_FRONTAGE_DISTANCE_M),
  ).filter(({point}) => point.source === 'survey');
  const blockId = findNearestPoint(sites, center)?.point.blockId;
  return sites.filter(({point}) => point.blockId === blockId);
};

/** The building's own addresses, else its block's frontage numbers. Empty when it is unnumbered. */
export const getBuildingSites = (
  scene: Scene,
  building: Building,
): AddressSite[] =>
  getOrCompute(scene.cache.sitesByBuilding, building, () => {
    const ownSites = findAddressSites(
      scene,
      getBoundingBox(
        building.walls.map(({start}) => start),
        TOUCH_DISTANCE_M,
      ),
    ).filter(
      site =>
        site.point.id === building.id ||
        findSiteBuilding(scene, site) === building,
    );
    return ownSites.length > 0 ? ownSites : findFrontageSites(scene, building);
  });

/** The address of `building` that is nearest to `wallPoint`. */
export const findWallSite = (
  scene: Scene,
  building: Building,
  wallPoint: LocalPoint,
): AddressSite | null =>
  findNearestPoint(getBuildingSites(scene, building), wallPoint);
