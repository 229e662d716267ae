import * as v from 'valibot';

const clockReadingSchema = v.object({
  deviceTimeMs: v.number(),
  /** Never decreases, even when the device clock is set back. */
  monotonicTimeMs: v.number(),
});

export type ClockReading = v.InferOutput<typeof clockReadingSchema>;

export const sessionSchema = v.object({
  /** Time for which AR View was visible in free mode. */
  arSecondsUsed: v.pipe(v.number(), v.minValue(0)),
  /** The latest time at which the app was in use. */
  lastActivity: clockReadingSchema,
});

export type Session = v.InferOutput<typeof sessionSchema>;
