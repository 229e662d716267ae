import {clamp} from '../../domain/clamp';
import {
  toLocalPoint,
  type LocalFrame,
  type LocalPoint,
} from '../../domain/geo/localFrame';
import {findBuildings} from '../../domain/scene/buildings';
import {buildScene, type Scene} from '../../domain/scene/buildScene';
import {toLocalPath} from '../../domain/scene/localPath';
import {
  findNearestPoint,
  getBoundingBox,
  getPlanarDistanceM,
  projectOntoSegment,
  type Segment,
} from '../../domain/scene/planar';
import {findNearestAddresses} from '../../domain/scene/sceneQueries';
import {findNearbyStreets} from '../../domain/scene/streets';
import type {Coordinates} from '../../models/coordinates';
import type {Street, Tile} from '../../models/tile';
import {getAreaM2, getBuildingStyle} from './buildingStyle';
import {createWalls, type Wall} from './walls';

export const VIEW_DISTANCE_M = 160;

const MAX_DOOR_SNAP_DISTANCE_M = 3;
const DOOR_CLEARANCE_M = 0.7;
const MIN_PAVED_SITE_COVERAGE = 0.38;

export type Road = Segment & Pick<Street, 'kind'>;

/** What the stand-in camera sees, in metres. */
export type StreetModel = {
  frame: LocalFrame;
  walls: Wall[];
  roads: Road[];
  /** True in a dense centre, where no grass grows between the buildings. */
  isPaved: boolean;
};

const canHoldDoor = ({isPartyWall, lengthM}: Wall): boolean =>
  !isPartyWall && lengthM >= 2 * DOOR_CLEARANCE_M;

const addDoor = (walls: Wall[], position: LocalPoint): void => {
  const nearest = findNearestPoint(
    walls
      .filter(canHoldDoor)
      .map(wall => ({...projectOntoSegment(wall, position), wall})),
    position,
  );
  if (
    nearest &&
    getPlanarDistanceM(nearest, position) <= MAX_DOOR_SNAP_DISTANCE_M
  ) {
    const {start, lengthM, doorOffsetsM} = nearest.wall;
    const offsetM = clamp(
      getPlanarDistanceM(start, nearest),
      DOOR_CLEARANCE_M,
      lengthM - DOOR_CLEARANCE_M,
    );
    if (
      doorOffsetsM.every(
        otherM => Math.abs(otherM - offsetM) >= 2 * DOOR_CLEARANCE_M,
      )
    ) {
      doorOffsetsM.push(offsetM);
    }
  }
};

const createRoads = (scene: Scene, center: LocalPoint): Road[] =>
  findNearbyStreets(scene, center, VIEW_DISTANCE_M).flatMap(
    ({street: {path, kind}}) => {
      const vertices = toLocalPath(scene.frame, path);
      return vertices
        .slice(1)
        .map((end, index) => ({start: vertices[index], end, kind}));
    },
  );

/** `tiles` must not be empty. */
export const buildStreetModel = (
  tiles: Tile[],
  position: Coordinates,
): StreetModel => {
  const scene = buildScene(tiles);
  const center = toLocalPoint(scene.frame, position);
  const buildings = findBuildings(
    scene,
    getBoundingBox([center], VIEW_DISTANCE_M),
  );
  const addresses = findNearestAddresses(
    scene,
    position,
    VIEW_DISTANCE_M,
    Infinity,
  );
  // Japanese addresses name no street, and the sample districts there are commercial.
  const isCommercialDistrict =
    addresses.length > 0 && addresses.every(({point}) => !point.street);
  const wallsByBuilding = new Map(
    buildings.map(building => [
      building,
      createWalls(
        scene,
        building,
        getBuildingStyle(building, isCommercialDistrict),
      ),
    ]),
  );

  for (const door of [
    ...buildings.flatMap(({entrances}) => entrances),
    ...addresses.map(({anchor}) => anchor),
  ]) {
    const candidates = findBuildings(
      scene,
      getBoundingBox([door], MAX_DOOR_SNAP_DISTANCE_M),
    );
    addDoor(
      candidates.flatMap(building => wallsByBuilding.get(building) ?? []),
      door,
    );
  }

  const builtAreaM2 = buildings.reduce(
    (sum, building) => sum + getAreaM2(building),
    0,
  );
  return {
    frame: scene.frame,
    walls: [...wallsByBuilding.values()].flat(),
    roads: createRoads(scene, center),
    isPaved:
      isCommercialDistrict ||
      builtAreaM2 >= MIN_PAVED_SITE_COVERAGE * (2 * VIEW_DISTANCE_M) ** 2,
  };
};
