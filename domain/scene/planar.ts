import {degreesToRadians} from '../geo/angles';
import type {LocalPoint} from '../geo/localFrame';

export type Segment = {start: LocalPoint; end: LocalPoint};

export type Box = {min: LocalPoint; max: LocalPoint};

/** `direction` is a unit vector. */
export type Ray = {origin: LocalPoint; direction: LocalPoint};

export const getPlanarDistanceM = (from: LocalPoint, to: LocalPoint): number =>
  Math.hypot(to.east - from.east, to.north - from.north);

/** Unit vector of a compass bearing. */
export const getDirection = (bearingDeg: number): LocalPoint => {
  const bearingRad = degreesToRadians(bearingDeg);
  return {east: Math.sin(bearingRad), north: Math.cos(bearingRad)};
};

/** Unit vector; north when the points coincide. */
export const getDirectionBetween = (
  from: LocalPoint,
  to: LocalPoint,
): LocalPoint => {
  const distanceM = getPlanarDistanceM(from, to);
  return distanceM === 0
    ? {east: 0, north: 1}
    : {
        east: (to.east - from.east) / distanceM,
        north: (to.north - from.north) / distanceM,
      };
};

export const translatePoint = (
  origin: LocalPoint,
  direction: LocalPoint,
  distanceM: number,
): LocalPoint => ({
  east: origin.east + direction.east * distanceM,
  north: origin.north + direction.north * distanceM,
});

/** `forwardM` is negative behind the origin of the ray; `sidewaysM` is unsigned. */
export const getRayOffset = (
  {origin, direction}: Ray,
  point: LocalPoint,
): {forwardM: number; sidewaysM: number} => {
  const east = point.east - origin.east;
  const north = point.north - origin.north;
  return {
    forwardM: east * direction.east + north * direction.north,
    sidewaysM: Math.abs(east * direction.north - north * direction.east),
  };
};

export const getBoundingBox = (points: LocalPoint[], marginM: number): Box => {
  const easts = points.map(point => point.east);
  const norths = points.map(point => point.north);
  return {
    min: {
      east: Math.min(...easts) - marginM,
      north: Math.min(...norths) - marginM,
    },
    max: {
      east: Math.max(...easts) + marginM,
      north: Math.max(...norths) + marginM,
    },
  };
};

/** Bounds of the part of a ring between two bearings less than 180° apart. */
export const getSectorBox = (
  center: LocalPoint,
  fromBearingDeg: number,
  toBearingDeg: number,
  nearM: number,
  farM: number,
  marginM = 0,
): Box => {
  const from = getDirection(fromBearingDeg);
  const to = getDirection(toBearingDeg);
  const halfAngleDeg = (toBearingDeg - fromBearingDeg) / 2;
  // The tangents at the two ends of the outer arc meet here.
  const apex = translatePoint(
    center,
    getDirection(fromBearingDeg + halfAngleDeg),
    farM / Math.cos(degreesToRadians(halfAngleDeg)),
  );
  return getBoundingBox(
    [
      translatePoint(center, from, nearM),
      translatePoint(center, to, nearM),
      translatePoint(center, from, farM),
      translatePoint(center, to, farM),
      apex,
    ],
    marginM,
  );
};

/** Null when `points` is empty. */
export const findNearestPoint = <Point extends LocalPoint>(
  points: Point[],
  {east, north}: LocalPoint,
): Point | null => {
  let nearest = null;
  let minSquaredDistance = Infinity;
  for (const point of points) {
    const squaredDistance =
      (point.east - east) ** 2 + (point.north - north) ** 2;
    if (squaredDistance < minSquaredDistance) {
      nearest = point;
      minSquaredDistance = squaredDistance;
    }
  }
  return nearest;
};

export const projectOntoSegment = (
  {start, end}: Segment,
  point: LocalPoint,
): LocalPoint => {
  const deltaEast = end.east - start.east;
  const deltaNorth = end.north - start.north;
  const dot =
    (point.east - start.east) * deltaEast +
    (point.north - start.north) * deltaNorth;
  const squaredLength = deltaEast * deltaEast + deltaNorth * deltaNorth;
  if (dot <= 0) {
    return start;
  }
  if (dot >= squaredLength) {
    return end;
  }
  return {
    east: start.east + (deltaEast * dot) / squaredLength,
    north: start.north + (deltaNorth * dot) / squaredLength,
  };
};

/** Null when `segments` is empty. */
export const findNearestSegmentPoint = (
  segments: Segment[],
  point: LocalPoint,
): LocalPoint | null =>
  findNearestPoint(
    segments.map(segment => projectOntoSegment(segment, point)),
    point,
  );

/** Infinity when `segments` is empty. */
export const getSegmentsDistanceM = (
  segments: Segment[],
  point: LocalPoint,
): number => {
  const nearest = findNearestSegmentPoint(segments, point);
  return nearest ? getPlanarDistanceM(nearest, point) : Infinity;
};
