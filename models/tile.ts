import * as v from 'valibot';
import {addressPointSchema} from './addressPoint';

/**
 * `[lng, lat, lng, lat, …]`. One check covers the whole array, because a dense
 * tile has tens of thousands of vertices.
 */
const createPathSchema = (minVertexCount: number) =>
  v.custom<number[]>(
    value =>
      Array.isArray(value) &&
      value.length >= 2 * minVertexCount &&
      value.length % 2 === 0 &&
      value.every(Number.isFinite),
    `Expected at least ${minVertexCount} finite lng, lat pairs`,
  );

const outlineSchema = v.object({
  /** `way/2` or `relation/3`. An address tagged on the building has the same id. */
  id: v.string(),
  /** Outer and inner rings, filled even-odd. The first vertex is not repeated. */
  rings: v.pipe(v.array(createPathSchema(3)), v.nonEmpty()),
  /** Mapped entrances without an address of their own, main entrances first. */
  entrances: v.optional(createPathSchema(1)),
});

const streetSchema = v.object({
  id: v.string(),
  name: v.optional(v.string()),
  kind: v.picklist(['road', 'service', 'path']),
  path: createPathSchema(2),
});

/**
 * A point belongs to the one tile that contains it. An outline or a street is
 * repeated, whole, in each tile that it touches.
 */
export const tileSchema = v.object({
  /** `16/x/y`. */
  tileKey: v.string(),
  /** The data sets that cover the whole tile. */
  sources: v.optional(v.array(v.picklist(['osm', 'survey'])), []),
  points: v.array(addressPointSchema),
  outlines: v.optional(v.array(outlineSchema), []),
  streets: v.optional(v.array(streetSchema), []),
});

export type Outline = v.InferOutput<typeof outlineSchema>;
export type Street = v.InferOutput<typeof streetSchema>;
export type Tile = v.InferOutput<typeof tileSchema>;
