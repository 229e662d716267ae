import type {Street} from '../../models/tile';
import type {LocalPoint} from '../geo/localFrame';
import type {Scene} from './buildScene';
import {getOrCompute} from './getOrCompute';
import {toLocalPath} from './localPath';
import {
  findNearestSegmentPoint,
  getBoundingBox,
  getPlanarDistanceM,
  getSegmentsDistanceM,
  projectOntoSegment,
  type Segment,
} from './planar';
import {searchIndexes} from './spatialIndex';

type NearbyStreet = {
  street: Street;
  nearestPoint: LocalPoint;
  distanceM: number;
};

/** Street distances are capped at this, which bounds the segments to search. */
const MAX_STREET_DISTANCE_M = 12;

/** Exceeds the width of any scene in metres, so that cell keys are unique. */
const CELLS_PER_ROW = 2 ** 15;

const findStreets = (
  scene: Scene,
  center: LocalPoint,
  radiusM: number,
): Street[] =>
  searchIndexes(
    scene.streetIndexes,
    scene.frame,
    getBoundingBox([center], radiusM),
  );

const getStreetSegments = (scene: Scene, street: Street): Segment[] =>
  getOrCompute(scene.cache.segmentsByStreetId, street.id, () => {
    const vertices = toLocalPath(scene.frame, street.path);
    return vertices
      .slice(1)
      .map((end, index) => ({start: vertices[index], end}));
  });

/** Nearest first. */
export const findNearbyStreets = (
  scene: Scene,
  center: LocalPoint,
  radiusM: number,
): NearbyStreet[] =>
  findStreets(scene, center, radiusM)
    .flatMap(street => {
      const nearestPoint = findNearestSegmentPoint(
        getStreetSegments(scene, street),
        center,
      );
      return nearestPoint
        ? {
            street,
            nearestPoint,
            distanceM: getPlanarDistanceM(center, nearestPoint),
          }
        : [];
    })
    .filter(({distanceM}) => distanceM <= radiusM)
    .sort((a, b) => a.distanceM - b.distanceM);

/**
 * Returns the distance to the nearest centre line, as a function of a position
 * within `radiusM` of `center`. Results are cached on a 1 m grid, because each
 * update asks for hundreds and the next one asks for nearly the same.
 */
export const createStreetDistanceLookup = (
  scene: Scene,
  center: LocalPoint,
  radiusM: number,
) => {
  const searchRadiusM = radiusM + MAX_STREET_DISTANCE_M + 1;
  let segments: Segment[] | undefined;
  const findSegments = () =>
    Array.from(
      new Set(
        findStreets(scene, center, searchRadiusM).map(street =>
          getStreetSegments(scene, street),
        ),
      ),
    )
      .flat()
      .filter(
        segment =>
          getPlanarDistanceM(center, projectOntoSegment(segment, center)) <=
          searchRadiusM,
      );

  const distances = scene.cache.streetDistancesByCell;
  return (position: LocalPoint): number => {
    const east = Math.round(position.east);
    const north = Math.round(position.north);
    const cellKey = north * CELLS_PER_ROW + east;
    let distanceM = distances.get(cellKey);
    if (distanceM === undefined) {
      segments ??= findSegments();
      distanceM = Math.min(
        MAX_STREET_DISTANCE_M,
        getSegmentsDistanceM(segments, {east, north}),
      );
      distances.set(cellKey, distanceM);
    }
    return distanceM;
  };
};
