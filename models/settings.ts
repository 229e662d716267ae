import * as v from 'valibot';

export const NUMERIC_SETTING_RANGES = {
  radiusM: {min: 25, max: 300, step: 5},
  maxLabels: {min: 5, max: 50, step: 1},
  eyeHeightM: {min: 1, max: 2.2, step: 0.05},
};

export const MINI_MAP_SIZE_OPTIONS = ['S', 'M', 'L'] as const;
export const LANGUAGES = ['en', 'ja', 'es'] as const;
export const LANGUAGE_OPTIONS = ['auto', ...LANGUAGES] as const;
export const APPEARANCE_OPTIONS = ['system', 'light', 'dark'] as const;

export type Language = (typeof LANGUAGES)[number];

const createRangeSchema = ({min, max}: {min: number; max: number}) =>
  v.pipe(v.number(), v.minValue(min), v.maxValue(max));

const {radiusM, maxLabels, eyeHeightM} = NUMERIC_SETTING_RANGES;
const fractionSchema = createRangeSchema({min: 0, max: 1});

/** A missing or invalid field takes its default and leaves the other fields intact. */
export const settingsSchema = v.object({
  radiusM: v.fallback(v.pipe(createRangeSchema(radiusM), v.integer()), 100),
  maxLabels: v.fallback(v.pipe(createRangeSchema(maxLabels), v.integer()), 20),
  eyeHeightM: v.fallback(createRangeSchema(eyeHeightM), 1.5),
  miniMapSize: v.fallback(v.picklist(MINI_MAP_SIZE_OPTIONS), 'M'),
  language: v.fallback(v.picklist(LANGUAGE_OPTIONS), 'auto'),
  appearance: v.fallback(v.picklist(APPEARANCE_OPTIONS), 'system'),
  /** The mini-map's corner: 0 is left or top, 1 is right or bottom. */
  miniMapPos: v.fallback(v.object({x: fractionSchema, y: fractionSchema}), {
    x: 1,
    y: 0,
  }),
});

export type Settings = v.InferOutput<typeof settingsSchema>;

export const DEFAULT_SETTINGS = v.parse(settingsSchema, {});
