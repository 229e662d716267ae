import * as v from 'valibot';
import {coordinatesSchema} from './coordinates';

export const locationFixSchema = v.object({
  ...coordinatesSchema.entries,
  /** Horizontal. iOS marks an invalid fix with a negative accuracy. */
  accuracyM: v.pipe(v.number(), v.finite(), v.minValue(0)),
  timestampMs: v.pipe(v.number(), v.finite()),
});

export type LocationFix = v.InferOutput<typeof locationFixSchema>;

/**
 * Unit quaternion that rotates device coordinates (x right, y up, camera along
 * -z) into east, true north, up.
 */
export type Orientation = {x: number; y: number; z: number; w: number};

/** A surface point seen by the depth sensor, in device coordinates, in metres. */
export type DepthSample = {x: number; y: number; z: number};
