import {clamp} from '../../domain/clamp';
import type {LocalPoint} from '../../domain/geo/localFrame';
import {
  findContainingBuilding,
  type Building,
} from '../../domain/scene/buildings';
import type {Scene} from '../../domain/scene/buildScene';
import {
  getDirectionBetween,
  getPlanarDistanceM,
  getSegmentsDistanceM,
  translatePoint,
  type Segment,
} from '../../domain/scene/planar';
import {isInsidePolygon} from '../../domain/scene/polygon';
import type {BuildingStyle} from './buildingStyle';

export const ROOF_DEPTH_M = 2;
export const ROOF_HEIGHT_M = 2.1;

const MAX_COLLINEAR_DEVIATION_M = 0.2;

export type Wall = Segment & {
  /** Unit vectors: from `start` to `end`, and out of the building. */
  direction: LocalPoint;
  normal: LocalPoint;
  center: LocalPoint;
  lengthM: number;
  style: BuildingStyle;
  isPartyWall: boolean;
  /** From `start`. */
  doorOffsetsM: number[];
  /** How much shorter than the eaves the top of the roof is, at `start` and at `end`. */
  hipLengthsM: [number, number];
};

export const getDotProduct = (a: LocalPoint, b: LocalPoint): number =>
  a.east * b.east + a.north * b.north;

/** A mapped entrance is a vertex, which would otherwise split its wall in two. */
const mergeCollinearSegments = (segments: Segment[]): Segment[] => {
  const merged: Segment[] = [];
  for (const {start, end} of segments) {
    const last = merged.at(-1);
    if (
      last?.end === start &&
      getSegmentsDistanceM([{start: last.start, end}], start) <
        MAX_COLLINEAR_DEVIATION_M
    ) {
      last.end = end;
    } else {
      merged.push({start, end});
    }
  }
  return merged;
};

/** `sign` is -1 at the wall's start and 1 at its end. A roof runs straight up to a party wall. */
const getHipLengthM = (
  wall: Wall,
  adjacent: Wall | undefined,
  sign: number,
): number => {
  if (!adjacent || adjacent.isPartyWall) {
    return 0;
  }
  const turnRad = Math.atan2(
    sign * getDotProduct(adjacent.normal, wall.direction),
    getDotProduct(adjacent.normal, wall.normal),
  );
  return clamp(
    ROOF_DEPTH_M * Math.tan(turnRad / 2),
    -ROOF_DEPTH_M,
    5 * ROOF_DEPTH_M,
  );
};

/** The walls have no doors yet. */
export const createWalls = (
  scene: Scene,
  building: Building,
  style: BuildingStyle,
): Wall[] => {
  const walls = mergeCollinearSegments(building.walls).map(
    ({start, end}): Wall => {
      const direction = getDirectionBetween(start, end);
      const lengthM = getPlanarDistanceM(start, end);
      const center = translatePoint(start, direction, lengthM / 2);
      const left = {east: -direction.north, north: direction.east};
      const right = {east: direction.north, north: -direction.east};
      const normal = isInsidePolygon(
        building.walls,
        translatePoint(center, left, 0.01),
      )
        ? right
        : left;
      const isPartyWall =
        findContainingBuilding(scene, translatePoint(center, normal, 0.3)) !==
        null;
      return {
        start,
        end,
        direction,
        normal,
        center,
        lengthM,
        style,
        isPartyWall,
        doorOffsetsM: [],
        hipLengthsM: [0, 0],
      };
    },
  );
  for (const wall of walls) {
    const previous = walls.find(({end}) => end === wall.start);
    const next = walls.find(({start}) => start === wall.end);
    wall.hipLengthsM = [
      getHipLengthM(wall, previous, -1),
      getHipLengthM(wall, next, 1),
    ];
  }
  return walls;
};
