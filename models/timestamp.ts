import * as v from 'valibot';

/** ISO 8601, as written by `Date.prototype.toISOString`. */
export const timestampSchema = v.pipe(v.string(), v.isoTimestamp());
