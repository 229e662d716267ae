import {radiansToDegrees} from '../geo/angles';
import type {LocalPoint} from '../geo/localFrame';
import type {Building} from '../scene/buildings';
import {
  getDirection,
  getPlanarDistanceM,
  getSectorBox,
  type Box,
  type Segment,
} from '../scene/planar';

/** About 5 dp of the screen: a narrower facade has no room for a plate. */
const COLUMN_WIDTH_DEG = 0.5;
export const COLUMNS_PER_TURN = 360 / COLUMN_WIDTH_DEG;
export const COLUMNS_PER_RADIAN = radiansToDegrees(1) / COLUMN_WIDTH_DEG;

/** Searched outwards, each only where the nearer ones leave the view open. */
const DEPTH_BANDS = [
  {nearM: 0, farM: 25},
  {nearM: 25, farM: 50},
  {nearM: 50, farM: 100},
  {nearM: 100, farM: 160},
  {nearM: 160, farM: 230},
  {nearM: 230, farM: 300},
];

export const getDepthBands = (radiusM: number) =>
  DEPTH_BANDS.filter(({nearM}) => nearM < radiusM);

/** The nearest wall in one direction. `depthM` is Infinity when there is none. */
type Column = {
  bearingDeg: number;
  direction: LocalPoint;
  depthM: number;
  surface: {building: Building; wall: Segment} | null;
};

/** What is visible from `viewpoint`, in plan: the map has no building heights. */
export type DepthBuffer = {viewpoint: LocalPoint; columns: Column[]};

/** Fractional, and outside the bounds of `columns` for a point out of view. */
export const getColumnIndex = (
  {viewpoint, columns}: DepthBuffer,
  point: LocalPoint,
): number => {
  const centerIndex = (columns.length - 1) / 2;
  const axis = columns[centerIndex].direction;
  const east = point.east - viewpoint.east;
  const north = point.north - viewpoint.north;
  const turnRad = Math.atan2(
    east * axis.north - north * axis.east,
    east * axis.east + north * axis.north,
  );
  return centerIndex + turnRad * COLUMNS_PER_RADIAN;
};

export const getColumns = (
  {columns}: DepthBuffer,
  fromIndex: number,
  toIndex: number,
): Column[] =>
  toIndex < 0
    ? []
    : columns.slice(
        fromIndex < 0 ? 0 : Math.ceil(fromIndex),
        Math.floor(toIndex) + 1,
      );

/** One box, from `nearM` to `farM`, for each run of columns that no nearer wall closes. */
export const getOpenBoxes = (
  {viewpoint, columns}: DepthBuffer,
  nearM: number,
  farM: number,
): Box[] => {
  const boxes = [];
  let runStart = null;
  for (let index = 0; index <= columns.length; index++) {
    const isOpen = index < columns.length && columns[index].depthM > nearM;
    if (isOpen) {
      runStart ??= columns[index];
    } else if (runStart) {
      boxes.push(
        getSectorBox(
          viewpoint,
          runStart.bearingDeg,
          columns[index - 1].bearingDeg,
          nearM,
          farM,
        ),
      );
      runStart = null;
    }
  }
  return boxes;
};

/** Columns lie at fixed bearings, so that turning does not change what each one sees. */
export const createColumns = (
  headingDeg: number,
  halfAngleDeg: number,
): Column[] => {
  const centerStep = Math.round(headingDeg / COLUMN_WIDTH_DEG);
  const sideCount = Math.ceil(halfAngleDeg / COLUMN_WIDTH_DEG);
  const columns = [];
  for (
    let step = centerStep - sideCount;
    step <= centerStep + sideCount;
    step++
  ) {
    const bearingDeg = step * COLUMN_WIDTH_DEG;
    columns.push({
      bearingDeg,
      direction: getDirection(bearingDeg),
      depthM: Infinity,
      surface: null,
    });
  }
  return columns;
};

/** How far `point` lies behind the nearest wall; negative in front of it, and null out of view. */
export const getOcclusionDepthM = (
  buffer: DepthBuffer,
  point: LocalPoint,
): number | null => {
  const index = getColumnIndex(buffer, point);
  const {columns, viewpoint} = buffer;
  if (index < 0 || index > columns.length - 1) {
    return null;
  }
  // A wall seen obliquely recedes by metres from one column to the next.
  const depthM = Math.max(
    columns[Math.floor(index)].depthM,
    columns[Math.ceil(index)].depthM,
  );
  return getPlanarDistanceM(viewpoint, point) - depthM;
};
