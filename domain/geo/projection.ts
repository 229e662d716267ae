import {getVectorBearingDeg} from './angles';
import type {CameraAxes} from './orientation';

/** Focal length over the long side of the frame, for a 26 mm equivalent lens. */
export const DEFAULT_FOCAL_LENGTH_RATIO = 0.75;

/** Long side over short side of the camera frame. */
const FRAME_ASPECT_RATIO = 4 / 3;

/** Points nearer than this along the camera axis are not drawn. */
const NEAR_PLANE_M = 0.3;

/** The camera preview's size and focal length, all in dp. */
export type Viewport = {width: number; height: number; focalLength: number};

/** dp from the top left corner of the preview. */
export type ScreenPoint = {x: number; y: number};

/** The portrait frame covers the view, so its overflow is cropped on one axis. */
export const createViewport = (
  width: number,
  height: number,
  focalLengthRatio: number,
): Viewport => ({
  width,
  height,
  focalLength: focalLengthRatio * Math.max(height, width * FRAME_ASPECT_RATIO),
});

/** Projects an offset from the camera. Null behind the camera or for a NaN input. */
export const projectToScreen = (
  {right, up, forward}: CameraAxes,
  viewport: Viewport,
  eastM: number,
  northM: number,
  upM: number,
): ScreenPoint | null => {
  'worklet';
  const depthM =
    eastM * forward.east + northM * forward.north + upM * forward.up;
  if (!(depthM >= NEAR_PLANE_M)) {
    return null;
  }
  const scale = viewport.focalLength / depthM;
  return {
    x:
      viewport.width / 2 +
      scale * (eastM * right.east + northM * right.north + upM * right.up),
    y:
      viewport.height / 2 -
      scale * (eastM * up.east + northM * up.north + upM * up.up),
  };
};

/** True bearing of the ray through a point of the preview. */
export const getScreenPointBearingDeg = (
  {right, up, forward}: CameraAxes,
  viewport: Viewport,
  {x, y}: ScreenPoint,
): number => {
  const rightSlope = (x - viewport.width / 2) / viewport.focalLength;
  const upSlope = (viewport.height / 2 - y) / viewport.focalLength;
  return getVectorBearingDeg(
    forward.east + rightSlope * right.east + upSlope * up.east,
    forward.north + rightSlope * right.north + upSlope * up.north,
  );
};
