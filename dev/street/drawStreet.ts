import {degreesToRadians} from '../../domain/geo/angles';
import type {LocalPoint} from '../../domain/geo/localFrame';
import {getDirection, translatePoint} from '../../domain/scene/planar';
import {drawGround} from './drawGround';
import {drawWall} from './drawWall';
import {
  createPolygonFiller,
  getFocalLength,
  type Viewpoint,
  type WorldPoint,
} from './pinholeCamera';
import type {StreetModel} from './streetModel';
import {sortVisibleWalls} from './visibility';

const BACKDROP_DISTANCE_M = 1000;

const createRange = (length: number): number[] =>
  Array.from({length}, (_, index) => index);

/** An upright half disc on the backdrop. */
const createDome = (
  eye: LocalPoint,
  bearingDeg: number,
  baseM: number,
  radiusM: number,
): WorldPoint[] => {
  const center = translatePoint(
    eye,
    getDirection(bearingDeg),
    BACKDROP_DISTANCE_M,
  );
  const tangent = getDirection(bearingDeg + 90);
  return createRange(13).map(index => {
    const angleRad = degreesToRadians(15 * index);
    const {east, north} = translatePoint(
      center,
      tangent,
      radiusM * Math.cos(angleRad),
    );
    return {east, north, up: baseM + radiusM * Math.sin(angleRad)};
  });
};

const createClouds = (eye: LocalPoint): WorldPoint[][] =>
  createRange(13).flatMap(index =>
    [34, 56, 40].map((radiusM, lobe) =>
      createDome(
        eye,
        28 * index + 3.2 * lobe,
        200 + ((index * 170) % 420),
        radiusM,
      ),
    ),
  );

const createTreeLine = (eye: LocalPoint): WorldPoint[][] =>
  createRange(120).map(index =>
    createDome(eye, 3 * index, 0, 36 + ((index * 17) % 29)),
  );

const drawSky = (context: CanvasRenderingContext2D, pitchDeg: number): void => {
  const {width, height} = context.canvas;
  const focalLength = getFocalLength(width, height);
  const horizonY = height / 2 + focalLength * degreesToRadians(pitchDeg);
  const gradient = context.createLinearGradient(
    0,
    horizonY - 0.7 * focalLength,
    0,
    horizonY,
  );
  gradient.addColorStop(0, '#6fb0e6');
  gradient.addColorStop(1, '#dcedf8');
  context.fillStyle = gradient;
  context.fillRect(0, 0, width, height);
};

export const drawStreet = (
  context: CanvasRenderingContext2D,
  model: StreetModel,
  viewpoint: Viewpoint,
): void => {
  const fillPolygons = createPolygonFiller(context, viewpoint);
  const walls = sortVisibleWalls(model.walls, viewpoint);
  drawSky(context, viewpoint.pitchDeg);
  fillPolygons('#f2f8fd', createClouds(viewpoint.eye));
  fillPolygons('#9dbba4', createTreeLine(viewpoint.eye));
  drawGround(fillPolygons, {...model, walls}, viewpoint.eye);
  walls.forEach(wall => drawWall(fillPolygons, wall));
};
