import * as v from 'valibot';
import {coordinatesSchema} from './coordinates';

export const MAX_MEMO_LENGTH = 500;

export const memoSchema = v.object({
  ...coordinatesSchema.entries,
  id: v.string(),
  text: v.pipe(v.string(), v.nonEmpty(), v.maxLength(MAX_MEMO_LENGTH)),
  distanceAhead: v.number(),
  headingDeg: v.number(),
  createdAt: v.string(),
  updatedAt: v.string(),
});

export type Memo = v.InferOutput<typeof memoSchema>;
