import {radiansToDegrees} from '../../../domain/geo/angles';
import {
  getCameraAxes,
  multiplyQuaternions,
} from '../../../domain/geo/orientation';
import type {Orientation} from '../../../models/sensors';

const DECAY_TIME_CONSTANT_MS = 3000;

/** Samples carry no timestamp, so a gap or a fast turn makes the comparison unreliable. */
const MAX_SAMPLE_GAP_MS = 100;
const MAX_TURN_RATE_DEG_PER_S = 45;

/** Radians per second about the device axes. */
type AngularVelocity = {x: number; y: number; z: number};

/** `driftDeg` is the recent change of heading that the gyroscope did not measure. */
export type HeadingDrift = {
  driftDeg: number;
  orientation: Orientation;
  timeMs: number;
};

/** Counterclockwise rotation about the vertical axis. */
const getYawChangeDeg = (from: Orientation, to: Orientation): number => {
  'worklet';
  const inverse = {x: -from.x, y: -from.y, z: -from.z, w: from.w};
  const {z, w} = multiplyQuaternions(to, inverse);
  return radiansToDegrees(2 * Math.atan(z / w));
};

const getYawRateDegPerS = (
  orientation: Orientation,
  {x, y, z}: AngularVelocity,
): number => {
  'worklet';
  const {right, up, forward} = getCameraAxes(orientation);
  return radiansToDegrees(x * right.up + y * up.up - z * forward.up);
};

export const updateHeadingDrift = (
  previous: HeadingDrift | null,
  orientation: Orientation,
  angularVelocity: AngularVelocity,
  timeMs: number,
): HeadingDrift => {
  'worklet';
  if (previous === null) {
    return {driftDeg: 0, orientation, timeMs};
  }
  const elapsedMs = Math.max(0, timeMs - previous.timeMs);
  const yawRateDegPerS = getYawRateDegPerS(orientation, angularVelocity);
  let driftDeg =
    previous.driftDeg * Math.exp(-elapsedMs / DECAY_TIME_CONSTANT_MS);
  if (
    elapsedMs <= MAX_SAMPLE_GAP_MS &&
    Math.abs(yawRateDegPerS) <= MAX_TURN_RATE_DEG_PER_S
  ) {
    driftDeg +=
      getYawChangeDeg(previous.orientation, orientation) -
      (yawRateDegPerS * elapsedMs) / 1000;
  }
  return {driftDeg, orientation, timeMs};
};
