import type {ValueRotation} from 'react-native-reanimated';
import {rotateHeading} from '../../../domain/geo/orientation';
import type {Orientation} from '../../../models/sensors';

const UNIT_LENGTH_TOLERANCE = 0.01;

/** False for NaN, and for the all-zero quaternion of a sensor that has no reading. */
export const isValidRotation = ({qx, qy, qz, qw}: ValueRotation): boolean => {
  'worklet';
  return Math.abs(Math.hypot(qx, qy, qz, qw) - 1) < UNIT_LENGTH_TOLERANCE;
};

/** Core Motion's world axes are magnetic north, west and up. */
export const readIosRotation = ({
  qx,
  qy,
  qz,
  qw,
}: ValueRotation): Orientation => {
  'worklet';
  return rotateHeading({x: qx, y: qy, z: qz, w: qw}, -90);
};

/** Android's world axes are east, magnetic north and up; Reanimated emits (x, z, -y, w). */
export const readAndroidRotation = ({
  qx,
  qy,
  qz,
  qw,
}: ValueRotation): Orientation => {
  'worklet';
  return {x: qx, y: -qz, z: qy, w: qw};
};
