import {clamp} from '../clamp';

/** dp. */
export const TARGET_PLATE_HEIGHT = 62;
export const DESTINATION_PLATE_HEIGHT = 48;
const MAX_PLATE_HEIGHT = 48;
const MIN_PLATE_HEIGHT = 28;

/** Plates shrink beyond this, by the square root of the distance, to the minimum at 30 m. */
const FULL_SIZE_DISTANCE_M = 10;

/** Just above a door. */
const DOT_HEIGHT_M = 2.4;

/** Rise over distance. Close to a door the dot comes down, or its plate would be under the banner. */
const MAX_DOT_SLOPE = 0.15;

/** Sizes change in steps, so that a step forward does not render every label again. */
const PLATE_HEIGHT_STEP = 2;
const DOT_HEIGHT_STEP_M = 0.05;

/** `value` rounded to `step`, or `previous` while that is within one step. */
const quantizeWithHysteresis = (
  value: number,
  step: number,
  previous: number | undefined,
): number =>
  previous !== undefined && Math.abs(value - previous) < step
    ? previous
    : Math.round(value / step) * step;

export const getPlateHeight = (
  distanceM: number,
  previous: number | undefined,
): number =>
  quantizeWithHysteresis(
    clamp(
      MAX_PLATE_HEIGHT * Math.sqrt(FULL_SIZE_DISTANCE_M / distanceM),
      MIN_PLATE_HEIGHT,
      MAX_PLATE_HEIGHT,
    ),
    PLATE_HEIGHT_STEP,
    previous,
  );

export const getDotHeightM = (
  distanceM: number,
  eyeHeightM: number,
  previous: number | undefined,
): number =>
  quantizeWithHysteresis(
    Math.min(DOT_HEIGHT_M, eyeHeightM + MAX_DOT_SLOPE * distanceM),
    DOT_HEIGHT_STEP_M,
    previous,
  );
