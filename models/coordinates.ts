import * as v from 'valibot';

/** WGS 84 degrees. */
export const coordinatesSchema = v.object({
  lat: v.pipe(v.number(), v.minValue(-90), v.maxValue(90)),
  lng: v.pipe(v.number(), v.minValue(-180), v.maxValue(180)),
});

export type Coordinates = v.InferOutput<typeof coordinatesSchema>;

/** Degrees. `west` is greater than `east` when the box crosses the antimeridian. */
export type Bounds = {west: number; south: number; east: number; north: number};
