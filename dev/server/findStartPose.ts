import {
  getAngleDifferenceDeg,
  getVectorBearingDeg,
} from '../../domain/geo/angles';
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

const CANDIDATE_COUNT = 200;
const HALF_FIELD_OF_VIEW_DEG = 18;
const MAX_DOOR_DISTANCE_M = 50;

const isDoorVisible = (
  scene: Scene,
  eye: LocalPoint,
  door: LocalPoint,
): boolean => {
  const direction = getDirectionBetween(eye, door);
  return Array.from({length: getPlanarDistanceM(eye, door)}).every(
    (_, distanceM) =>
      !findContainingBuilding(scene, translatePoint(eye, direction, distanceM)),
  );
};

/** A pose on the road that looks obliquely at `door`, with the number of doors in its view. */
const createCandidate = (scene: Scene, door: LocalPoint) => {
  const findRoad = (point: LocalPoint) =>
    findNearbyStreets(scene, point, 30).find(
      ({street}) => street.kind === 'road',
    );
  const road = findRoad(door);
  if (!road || road.distanceM < 5) {
    return [];
  }
  const across = getDirectionBetween(door, road.nearestPoint);
  const along = {east: across.north, north: -across.east};
  const roadPoint = findRoad(
    translatePoint(road.nearestPoint, along, road.distanceM + 3),
  )?.nearestPoint;
  const eye = translatePoint(roadPoint ?? road.nearestPoint, across, 1);
  if (!isDoorVisible(scene, eye, door)) {
    return [];
  }
  const getBearingDeg = ({east, north}: LocalPoint) =>
    getVectorBearingDeg(east - eye.east, north - eye.north);
  const pose = {
    position: toCoordinates(scene.frame, eye),
    headingDeg: getBearingDeg(door),
    pitchDeg: 0,
  };
  const doorCount = findNearestAddresses(
    scene,
    pose.position,
    MAX_DOOR_DISTANCE_M,
    Infinity,
  ).filter(
    ({anchor}) =>
      Math.abs(getAngleDifferenceDeg(pose.headingDeg, getBearingDeg(anchor))) <=
        HALF_FIELD_OF_VIEW_DEG && isDoorVisible(scene, eye, anchor),
  ).length;
  return [{pose, doorCount}];
};

/** The pose with the most numbered doors in view, among some near the middle of the area. */
export const findStartPose = (tiles: Tile[]): Pose => {
  const points = tiles.flatMap(tile => tile.points);
  if (points.length === 0) {
    throw new Error('AREA_FILE must contain at least one address');
  }
  const getMedian = (axis: 'lat' | 'lng') =>
    points.map(point => point[axis]).sort((a, b) => a - b)[
      Math.floor(points.length / 2)
    ];
  const position = {lat: getMedian('lat'), lng: getMedian('lng')};
  // A scene's frame is centred on its first tile.
  const scene = buildScene(
    tiles.toSorted((a, b) => b.points.length - a.points.length),
  );
  const [best] = findNearestAddresses(scene, position, 1000, CANDIDATE_COUNT)
    .flatMap(({anchor}) => createCandidate(scene, anchor))
    .sort((a, b) => b.doorCount - a.doorCount);
  return best?.pose ?? {position, headingDeg: 0, pitchDeg: 0};
};
