import type {LocalPoint} from '../geo/localFrame';
import {getSegmentsDistanceM, type Segment} from './planar';

/** Where a line crosses `edge`. `distanceM` is negative behind the line's origin. */
type Crossing = {distanceM: number; edge: Segment};

const NORTH = {east: 0, north: 1};

const compareCrossings = (a: Crossing, b: Crossing) =>
  a.distanceM - b.distanceM;

/** In order along the line, so that entries and exits alternate. `direction` is a unit vector. */
export const findCrossings = (
  edges: Segment[],
  origin: LocalPoint,
  {east, north}: LocalPoint,
): Crossing[] => {
  const originAcrossM = origin.east * north - origin.north * east;
  const originAlongM = origin.east * east + origin.north * north;
  const crossings = [];
  for (const edge of edges) {
    const {start, end} = edge;
    const startAcrossM = start.east * north - start.north * east;
    const endAcrossM = end.east * north - end.north * east;
    if (startAcrossM > originAcrossM !== endAcrossM > originAcrossM) {
      const fraction =
        (originAcrossM - startAcrossM) / (endAcrossM - startAcrossM);
      const startAlongM = start.east * east + start.north * north;
      const endAlongM = end.east * east + end.north * north;
      const alongM = startAlongM + fraction * (endAlongM - startAlongM);
      crossings.push({distanceM: alongM - originAlongM, edge});
    }
  }
  return crossings.sort(compareCrossings);
};

/** Even-odd rule, so that a courtyard is outside. */
export const isInsidePolygon = (edges: Segment[], point: LocalPoint): boolean =>
  findCrossings(edges, point, NORTH).filter(({distanceM}) => distanceM > 0)
    .length %
    2 ===
  1;

/** 0 inside the polygon. */
export const getPolygonDistanceM = (
  edges: Segment[],
  point: LocalPoint,
): number =>
  isInsidePolygon(edges, point) ? 0 : getSegmentsDistanceM(edges, point);
