import type {Orientation} from '../../models/sensors';
import {radiansToDegrees} from '../geo/angles';

/** Time constant while the phone is held still, long enough to average out sensor noise. */
const RESTING_TIME_CONSTANT_MS = 120;

/** A larger difference is a real turn, which is followed almost at once. */
const NOISE_ANGLE_DEG = 0.4;

/** About 0.1 dp on screen. */
const CONVERGED_ANGLE_DEG = 0.01;

/**
 * Moves `smoothed` towards `sample` along the shorter arc. Returns `smoothed`
 * itself once it has converged, and for a sample that is not a rotation.
 */
export const smoothOrientation = (
  smoothed: Orientation | null,
  sample: Orientation,
  elapsedMs: number,
): Orientation | null => {
  'worklet';
  const sampleLength = Math.hypot(sample.x, sample.y, sample.z, sample.w);
  if (!Number.isFinite(sampleLength) || sampleLength === 0) {
    return smoothed;
  }
  if (!smoothed) {
    return sample;
  }
  const dot =
    (smoothed.x * sample.x +
      smoothed.y * sample.y +
      smoothed.z * sample.z +
      smoothed.w * sample.w) /
    sampleLength;
  const angleDeg = radiansToDegrees(2 * Math.acos(Math.min(1, Math.abs(dot))));
  if (angleDeg < CONVERGED_ANGLE_DEG) {
    return smoothed;
  }
  const timeConstantMs =
    RESTING_TIME_CONSTANT_MS / (1 + (angleDeg / NOISE_ANGLE_DEG) ** 2);
  const smoothedWeight = Math.exp(-elapsedMs / timeConstantMs);
  // q and -q are the same rotation; the sign selects the nearer one.
  const sampleWeight = (1 - smoothedWeight) * (dot < 0 ? -1 : 1);
  const x = smoothedWeight * smoothed.x + sampleWeight * sample.x;
  const y = smoothedWeight * smoothed.y + sampleWeight * sample.y;
  const z = smoothedWeight * smoothed.z + sampleWeight * sample.z;
  const w = smoothedWeight * smoothed.w + sampleWeight * sample.w;
  const length = Math.hypot(x, y, z, w);
  return {x: x / length, y: y / length, z: z / length, w: w / length};
};
