import * as v from 'valibot';
import {addressSchema} from './addressPoint';

export const MAX_NOTE_LENGTH = 1000;

export const bookmarkSchema = v.object({
  ...addressSchema.entries,
  id: v.string(),
  addressPointId: v.optional(v.string()),
  note: v.pipe(v.string(), v.maxLength(MAX_NOTE_LENGTH)),
  createdAt: v.string(),
  updatedAt: v.string(),
});

export type Bookmark = v.InferOutput<typeof bookmarkSchema>;
