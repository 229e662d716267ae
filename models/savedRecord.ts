import * as v from 'valibot';
import {timestampSchema} from './timestamp';

/** The fields that a Bookmark and a Memo have in common. */
export const savedRecordSchema = v.object({
  /** UUID. */
  id: v.string(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export type SavedRecord = v.InferOutput<typeof savedRecordSchema>;
