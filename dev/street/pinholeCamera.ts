// This projection shares no code with domain/geo/projection, so a label that the
// app projects wrongly misses its door.
import {degreesToRadians} from '../../domain/geo/angles';
import type {LocalPoint} from '../../domain/geo/localFrame';

export const EYE_HEIGHT_M = 1.5;

/** Differs from the app's default, so that ignoring the reported value shows. */
export const FOCAL_LENGTH_RATIO = 0.7;

const NEAR_PLANE_M = 0.1;

export type WorldPoint = LocalPoint & {up: number};

export type Viewpoint = {eye: LocalPoint; headingDeg: number; pitchDeg: number};

type CameraPoint = {right: number; up: number; depth: number};

/** Sutherland–Hodgman clipping against one plane. */
const clipToNearPlane = (points: CameraPoint[]): CameraPoint[] =>
  points.flatMap((point, index) => {
    const next = points[(index + 1) % points.length];
    const result = point.depth >= NEAR_PLANE_M ? [point] : [];
    const fraction = (NEAR_PLANE_M - point.depth) / (next.depth - point.depth);
    if (fraction > 0 && fraction < 1) {
      result.push({
        right: point.right + fraction * (next.right - point.right),
        up: point.up + fraction * (next.up - point.up),
        depth: NEAR_PLANE_M,
      });
    }
    return result;
  });

/** In the unit of `width` and `height`, for a 3:4 frame that covers them. */
export const getFocalLength = (width: number, height: number): number =>
  FOCAL_LENGTH_RATIO * Math.max(height, (width * 4) / 3);

/** Returns the function that projects the visible part of a polygon to `[x, y]` pixels. */
export const createProjector = (
  {eye, headingDeg, pitchDeg}: Viewpoint,
  width: number,
  height: number,
) => {
  const focalLength = getFocalLength(width, height);
  const headingSine = Math.sin(degreesToRadians(headingDeg));
  const headingCosine = Math.cos(degreesToRadians(headingDeg));
  const pitchSine = Math.sin(degreesToRadians(pitchDeg));
  const pitchCosine = Math.cos(degreesToRadians(pitchDeg));

  const toCameraPoint = (point: WorldPoint): CameraPoint => {
    const east = point.east - eye.east;
    const north = point.north - eye.north;
    const up = point.up - EYE_HEIGHT_M;
    const ahead = east * headingSine + north * headingCosine;
    return {
      right: east * headingCosine - north * headingSine,
      up: up * pitchCosine - ahead * pitchSine,
      depth: ahead * pitchCosine + up * pitchSine,
    };
  };

  return (polygon: WorldPoint[]) =>
    clipToNearPlane(polygon.map(toCameraPoint)).map(({right, up, depth}) => [
      width / 2 + (focalLength * right) / depth,
      height / 2 - (focalLength * up) / depth,
    ]);
};

export type FillPolygons = (color: string, polygons: WorldPoint[][]) => void;

export const createPolygonFiller = (
  context: CanvasRenderingContext2D,
  viewpoint: Viewpoint,
): FillPolygons => {
  const projectPolygon = createProjector(
    viewpoint,
    context.canvas.width,
    context.canvas.height,
  );
  return (color, polygons) => {
    context.fillStyle = color;
    for (const polygon of polygons) {
      context.beginPath();
      projectPolygon(polygon).forEach(([x, y]) => context.lineTo(x, y));
      context.fill();
    }
  };
};
