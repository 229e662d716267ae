import * as v from 'valibot';
import {savedRecordSchema} from './savedRecord';

/** Its size and expiry are those of its tiles in the cache. */
export const offlineAreaSchema = v.object({
  ...savedRecordSchema.entries,
  /** The main street or place. Empty when the map data names none. */
  name: v.string(),
  tileKeys: v.pipe(v.array(v.string()), v.nonEmpty()),
});

export type OfflineArea = v.InferOutput<typeof offlineAreaSchema>;
