import {readFileSync} from 'node:fs';
import * as v from 'valibot';
import {coordinatesSchema} from '../../models/coordinates';

// Other fields, the expected answer among them, are dropped.
const trialSchema = v.object({
  id: v.union([v.string(), v.number()]),
  reading: v.object({
    ...coordinatesSchema.entries,
    accuracyM: v.pipe(v.number(), v.minValue(0)),
    headingDeg: v.pipe(v.number(), v.finite()),
    pitchDeg: v.pipe(v.number(), v.minValue(-90), v.maxValue(90)),
  }),
});

const trialLineSchema = v.pipe(v.string(), v.parseJson(), trialSchema);

export type Trial = v.InferOutput<typeof trialSchema>;

/** Reads one JSON object a line; empty lines are skipped. */
export const readTrials = (path: string): Trial[] =>
  new TextDecoder()
    .decode(readFileSync(path))
    .split('\n')
    .flatMap((line, index) => {
      if (line.trim() === '') {
        return [];
      }
      const result = v.safeParse(trialLineSchema, line);
      if (!result.success) {
        const [issue] = result.issues;
        throw new Error(
          `${path}:${index + 1}: ${v.getDotPath(issue) ?? 'trial'}: ${
            issue.message
          }`,
        );
      }
      return result.output;
    });
