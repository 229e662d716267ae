import * as v from 'valibot';
import {coordinatesSchema} from './coordinates';
import {savedRecordSchema} from './savedRecord';

/** In Unicode code points. */
export const MAX_MEMO_LENGTH = 500;

export const memoTextSchema = v.pipe(
  v.string(),
  v.regex(/\S/),
  v.maxCodePoints(MAX_MEMO_LENGTH),
);

export const memoSchema = v.object({
  ...savedRecordSchema.entries,
  ...coordinatesSchema.entries,
  text: memoTextSchema,
  /** Metres from where the user stood, along `headingDeg`. */
  distanceAhead: v.number(),
  headingDeg: v.number(),
  /** The short address nearest to the memo when it was placed. */
  nearAddress: v.optional(v.string()),
});

export type Memo = v.InferOutput<typeof memoSchema>;
