import * as v from 'valibot';
import {addressSchema} from './addressPoint';
import {savedRecordSchema} from './savedRecord';

/** In Unicode code points. */
export const MAX_NOTE_LENGTH = 1000;

export const noteSchema = v.pipe(v.string(), v.maxCodePoints(MAX_NOTE_LENGTH));

export const bookmarkSchema = v.object({
  ...savedRecordSchema.entries,
  ...addressSchema.entries,
  /** Absent for a geocoded address. */
  addressPointId: v.optional(v.string()),
  note: noteSchema,
});

export type Bookmark = v.InferOutput<typeof bookmarkSchema>;
