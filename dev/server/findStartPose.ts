import {getVectorBearingDeg} from '../../domain/geo/angles';
import {toCoordinates, type LocalPoint} from '../../domain/geo/localFrame';
import {findContainingBuilding} from '../../domain/scene/buildings';
import {buildScene, type Scene} from '../../domain/scene/buildScene';
import {
  getDirectionBetween,
  getPlanarDistanceM,
  translatePoint,
} from '../../domain/scene/planar';
import {findNearestAddresses} from '../../domain/scene/sceneQueries';
import {findNearbyStreets} from '../../domain/scene/streets';
import type {Tile} from '../../models/tile';
import type {Pose} from '../demoTown/poses';

/** From a door to the centre line of a road that it fronts. */
const MIN_SETBACK_M = 5;
const MAX_SETBACK_M = 20;

const findRoad = (scene: Scene, point: LocalPoint, radiusM: number) =>
  findNearbyStreets(scene, point, radiusM).find(
    ({street}) => street.kind === 'road',
  );

/** Looks obliquely at `door` from its road, so that the next doors are in view too. */
const createObliquePose = (scene: Scene, door: LocalPoint): Pose | null => {
  const road = findRoad(scene, door, MAX_SETBACK_M);
  if (!road || road.distanceM < MIN_SETBACK_M) {
    return null;
  }
  const across = getDirectionBetween(door, road.nearestPoint);
  const along = {east: across.north, north: -across.east};
  const eye = translatePoint(road.nearestPoint, along, road.distanceM + 3);
  const direction = getDirectionBetween(eye, door);
  const isDoorHidden = Array.from({length: getPlanarDistanceM(eye, door)}).some(
    (_, distanceM) =>
      findContainingBuilding(scene, translatePoint(eye, direction, distanceM)),
  );
  if (isDoorHidden || !findRoad(scene, eye, 1)) {
    return null;
  }
  return {
    position: toCoordinates(scene.frame, eye),
    headingDeg: getVectorBearingDeg(
      door.east - eye.east,
      door.north - eye.north,
    ),
    pitchDeg: 0,
  };
};

/** A pose in a street near the middle of the tile with the most addresses. */
export const findStartPose = (tiles: Tile[]): Pose => {
  const [tile] = tiles.toSorted((a, b) => b.points.length - a.points.length);
  if (!tile?.points.length) {
    throw new Error('AREA_FILE must contain at least one address');
  }
  const scene = buildScene([tile]);
  const position = scene.frame.origin;
  return (
    findNearestAddresses(scene, position, 1000, 200)
      .map(({anchor}) => createObliquePose(scene, anchor))
      .find(Boolean) ?? {position, headingDeg: 0, pitchDeg: 0}
  );
};
