import type {LocalPoint} from '../geo/localFrame';
import {findBuildings, type Building} from '../scene/buildings';
import type {Scene} from '../scene/buildScene';
import {getPlanarDistanceM, type Segment} from '../scene/planar';
import {
  COLUMNS_PER_RADIAN,
  COLUMNS_PER_TURN,
  createColumns,
  getColumnIndex,
  getColumns,
  getDepthBands,
  getOpenBoxes,
  type DepthBuffer,
} from './depthBuffer';

const drawWall = (buffer: DepthBuffer, building: Building, wall: Segment) => {
  const {start, end} = wall;
  const startIndex = getColumnIndex(buffer, start);
  const endIndex = getColumnIndex(buffer, end);
  const leftIndex = Math.min(startIndex, endIndex);
  const rightIndex = Math.max(startIndex, endIndex);
  const passesBehindViewer = rightIndex - leftIndex > COLUMNS_PER_TURN / 2;
  const columns = passesBehindViewer
    ? [
        ...getColumns(buffer, 0, leftIndex),
        ...getColumns(buffer, rightIndex, Infinity),
      ]
    : getColumns(buffer, leftIndex, rightIndex);

  const {viewpoint} = buffer;
  const deltaEast = end.east - start.east;
  const deltaNorth = end.north - start.north;
  const cross =
    (start.east - viewpoint.east) * deltaNorth -
    (start.north - viewpoint.north) * deltaEast;
  const surface = {building, wall};
  for (const column of columns) {
    const {east, north} = column.direction;
    const depthM = cross / (east * deltaNorth - north * deltaEast);
    if (depthM > 0 && depthM < column.depthM) {
      column.depthM = depthM;
      column.surface = surface;
    }
  }
};

const drawBuilding = (
  buffer: DepthBuffer,
  building: Building,
  distanceM: number,
) => {
  const {center, radiusM, walls} = building;
  if (distanceM > radiusM) {
    const centerIndex = getColumnIndex(buffer, center);
    const halfWidth = Math.asin(radiusM / distanceM) * COLUMNS_PER_RADIAN;
    const columns = getColumns(
      buffer,
      centerIndex - halfWidth,
      centerIndex + halfWidth,
    );
    const isHidden = columns.every(({depthM}) => depthM <= distanceM - radiusM);
    if (isHidden) {
      return;
    }
  }
  for (const wall of walls) {
    drawWall(buffer, building, wall);
  }
};

/** The nearest wall in each direction within `halfAngleDeg` of `headingDeg`. */
export const drawDepthBuffer = (
  scene: Scene,
  viewpoint: LocalPoint,
  headingDeg: number,
  halfAngleDeg: number,
  radiusM: number,
): DepthBuffer => {
  const buffer = {viewpoint, columns: createColumns(headingDeg, halfAngleDeg)};
  const drawnBuildings = new Set<Building>();
  for (const {nearM, farM} of getDepthBands(radiusM)) {
    for (const box of getOpenBoxes(buffer, nearM, farM)) {
      const nearestFirst = findBuildings(scene, box)
        .filter(building => !drawnBuildings.has(building))
        .map(building => ({
          building,
          distanceM: getPlanarDistanceM(viewpoint, building.center),
        }))
        .sort((a, b) => a.distanceM - b.distanceM);
      for (const {building, distanceM} of nearestFirst) {
        drawBuilding(buffer, building, distanceM);
        drawnBuildings.add(building);
      }
    }
  }
  return buffer;
};
