import type {Orientation} from '../../models/sensors';
import {clamp} from '../clamp';
import {
  degreesToRadians,
  getVectorBearingDeg,
  radiansToDegrees,
} from './angles';

export type Vector3 = {east: number; north: number; up: number};

/** Unit vectors: the screen's right and top edges, and the camera axis. */
export type CameraAxes = {right: Vector3; up: Vector3; forward: Vector3};

/** The rotation `second`, applied after `first`. */
export const multiplyQuaternions = (
  second: Orientation,
  first: Orientation,
): Orientation => {
  'worklet';
  const {x, y, z, w} = second;
  return {
    x: w * first.x + x * first.w + y * first.z - z * first.y,
    y: w * first.y - x * first.z + y * first.w + z * first.x,
    z: w * first.z + x * first.y - y * first.x + z * first.w,
    w: w * first.w - x * first.x - y * first.y - z * first.z,
  };
};

/** Adds `angleDeg` to the heading; pitch and roll are unchanged. */
export const rotateHeading = (
  orientation: Orientation,
  angleDeg: number,
): Orientation => {
  'worklet';
  const halfAngleRad = degreesToRadians(-angleDeg) / 2;
  return multiplyQuaternions(
    {x: 0, y: 0, z: Math.sin(halfAngleRad), w: Math.cos(halfAngleRad)},
    orientation,
  );
};

/** `pitchDeg` is negative below the horizon; `rollDeg` is clockwise as the user sees it. */
export const createOrientation = (
  headingDeg: number,
  pitchDeg: number,
  rollDeg = 0,
): Orientation => {
  const halfRollRad = degreesToRadians(-rollDeg) / 2;
  const halfTiltRad = degreesToRadians(90 + pitchDeg) / 2;
  const roll = {x: 0, y: 0, z: Math.sin(halfRollRad), w: Math.cos(halfRollRad)};
  const tilt = {x: Math.sin(halfTiltRad), y: 0, z: 0, w: Math.cos(halfTiltRad)};
  return rotateHeading(multiplyQuaternions(tilt, roll), headingDeg);
};

export const getCameraAxes = ({x, y, z, w}: Orientation): CameraAxes => {
  'worklet';
  return {
    right: {
      east: 1 - 2 * (y * y + z * z),
      north: 2 * (x * y + w * z),
      up: 2 * (x * z - w * y),
    },
    up: {
      east: 2 * (x * y - w * z),
      north: 1 - 2 * (x * x + z * z),
      up: 2 * (y * z + w * x),
    },
    forward: {
      east: -2 * (x * z + w * y),
      north: 2 * (w * x - y * z),
      up: 2 * (x * x + y * y) - 1,
    },
  };
};

/** True heading of the camera axis, in [0, 360). */
export const getHeadingDeg = ({forward}: CameraAxes): number => {
  'worklet';
  return getVectorBearingDeg(forward.east, forward.north);
};

/** Negative below the horizon. */
export const getPitchDeg = ({forward}: CameraAxes): number => {
  'worklet';
  return radiansToDegrees(Math.asin(clamp(forward.up, -1, 1)));
};

/**
 * The direction that the user faces, for a map's cone. The camera axis has no
 * heading when the phone lies flat, so the top edge takes over as it tilts down.
 */
export const getFacingDeg = ({forward, up}: CameraAxes): number => {
  'worklet';
  return getVectorBearingDeg(
    forward.east - forward.up * up.east,
    forward.north - forward.up * up.north,
  );
};
