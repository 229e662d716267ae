import * as v from 'valibot';
import {coordinatesSchema} from '../../models/coordinates';

export type OsmTags = Partial<Record<string, string>>;
export type OsmVertex = {lat: number; lon: number};

const isObject = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null;

const isVertex = (value: unknown): boolean =>
  isObject(value) &&
  typeof value.lat === 'number' &&
  typeof value.lon === 'number' &&
  Math.abs(value.lat) <= 90 &&
  Math.abs(value.lon) <= 180;

// One check covers each collection, because a dense tile has tens of thousands
// of vertices and tags.
const tagsSchema = v.custom<OsmTags>(
  value =>
    isObject(value) &&
    Object.values(value).every(tag => typeof tag === 'string'),
);
const nodeIdsSchema = v.custom<number[]>(
  value => Array.isArray(value) && value.every(Number.isInteger),
);
/** Overpass writes null for a vertex whose position it does not have. */
const geometrySchema = v.custom<(OsmVertex | null)[]>(
  value =>
    Array.isArray(value) &&
    value.every(vertex => vertex === null || isVertex(vertex)),
);

const commonEntries = {id: v.number(), tags: v.optional(tagsSchema, {})};

const nodeSchema = v.object({
  type: v.literal('node'),
  ...commonEntries,
  lat: coordinatesSchema.entries.lat,
  lon: coordinatesSchema.entries.lng,
});

const waySchema = v.object({
  type: v.literal('way'),
  ...commonEntries,
  nodes: v.optional(nodeIdsSchema, []),
  geometry: v.optional(geometrySchema, []),
});

const relationSchema = v.object({
  type: v.literal('relation'),
  ...commonEntries,
  members: v.array(
    v.object({
      type: v.string(),
      ref: v.number(),
      role: v.optional(v.string(), ''),
      geometry: v.optional(geometrySchema, []),
    }),
  ),
});

/** An entry of `elements` in an Overpass `out geom` reply. */
const elementSchema = v.variant('type', [
  waySchema,
  nodeSchema,
  relationSchema,
]);

export type OsmNode = v.InferOutput<typeof nodeSchema>;
export type OsmWay = v.InferOutput<typeof waySchema>;
export type OsmElement = v.InferOutput<typeof elementSchema>;

export type MergedElement = {
  id: string;
  reason: 'duplicate' | 'unit';
  mergedIntoId: string;
};

type RejectedElement = {
  id: string;
  reason: 'malformed' | 'noPosition' | 'emptyNumber' | 'invalidInterpolation';
};

/** An element that has no AddressPoint of its own. */
export type SkippedElement = MergedElement | RejectedElement;

export const getElementId = ({type, id}: OsmElement): string => `${type}/${id}`;

/** Oldest element first. Breaks ties, so that no result depends on the order of the reply. */
export const compareIds = (a: {id: string}, b: {id: string}): number =>
  a.id.length - b.id.length || (a.id < b.id ? -1 : 1);

/** Valid elements by id. An element that occurs twice is kept once. */
export const parseElements = (values: unknown[]) => {
  const elementsById = new Map<string, OsmElement>();
  const skipped: SkippedElement[] = [];
  values.forEach((value, index) => {
    const result = v.safeParse(elementSchema, value);
    if (result.success) {
      elementsById.set(getElementId(result.output), result.output);
    } else {
      const hasId =
        isObject(value) &&
        typeof value.type === 'string' &&
        typeof value.id === 'number';
      const id = hasId ? `${value.type}/${value.id}` : `elements[${index}]`;
      skipped.push({id, reason: 'malformed'});
    }
  });
  return {elementsById, skipped};
};
