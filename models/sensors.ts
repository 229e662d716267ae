import type {Coordinates} from './coordinates';

/** `accuracyM` is the horizontal accuracy that the platform reports. */
export type LocationFix = Coordinates & {
  accuracyM: number;
  timestampMs: number;
};

/**
 * Unit quaternion that rotates device coordinates (x right, y up, camera along
 * -z) into east, true north, up.
 */
export type Orientation = {x: number; y: number; z: number; w: number};

/** A surface point seen by the depth sensor, in device coordinates, in metres. */
export type DepthSample = {x: number; y: number; z: number};
