import {clamp} from '../clamp';
import {ACCURACY_PER_SIGMA} from '../sensors/accuracy';

/** Mapped outlines are no more exact than this. */
const MIN_POSITION_SIGMA_M = 0.7;

/** With a wider spread the largest building around would win, whatever the aim. */
const MAX_POSITION_SIGMA_M = 8;

/** A phone compass in a street, among cars and railings. */
export const HEADING_SIGMA_DEG = 7;

/** The gravity sensor's error, with a gentle slope of the ground. */
export const PITCH_SIGMA_DEG = 1.2;

/** Four times as many lines or positions change the accuracy by under half a point. */
const LINE_COUNT = 96;
const POSITIONS_PER_LINE = 4;

/** No sample lies farther out than this, in standard deviations. */
export const MAX_DEVIATION = Math.sqrt(2 * Math.log(2 * LINE_COUNT));

/** Covers 99% of the error along a line. */
export const MAX_FORWARD_DEVIATION = 2.6;

const GOLDEN_ANGLE_RAD = Math.PI * (3 - Math.sqrt(5));

export const getPositionSigmaM = (accuracyM: number): number =>
  clamp(
    accuracyM / ACCURACY_PER_SIGMA,
    MIN_POSITION_SIGMA_M,
    MAX_POSITION_SIGMA_M,
  );

/** The normal density at `deviation` standard deviations, relative to its peak. */
export const getGaussianWeight = (deviation: number): number =>
  Math.exp((-deviation * deviation) / 2);

/** Evenly spaced, and staggered by an irrational step so that no two lines share a position. */
const createForwardSamples = (lineIndex: number) =>
  Array.from({length: POSITIONS_PER_LINE}, (_, index) => {
    const fraction =
      (index + ((lineIndex * Math.SQRT2) % 1)) / POSITIONS_PER_LINE;
    const forwardDeviation = (2 * fraction - 1) * MAX_FORWARD_DEVIATION;
    return {forwardDeviation, weight: getGaussianWeight(forwardDeviation)};
  });

/**
 * A fixed sample of the sensors' error, in standard deviations. Each entry is
 * a line of sight, turned and shifted sideways, with positions along it. The
 * lines follow a golden-angle spiral, which covers a two-dimensional normal
 * distribution more evenly than random draws do.
 */
export const ERROR_SAMPLES = Array.from({length: LINE_COUNT}, (_, index) => {
  const radius = Math.sqrt(-2 * Math.log(1 - (index + 0.5) / LINE_COUNT));
  return {
    headingDeviation: radius * Math.cos(index * GOLDEN_ANGLE_RAD),
    sidewaysDeviation: radius * Math.sin(index * GOLDEN_ANGLE_RAD),
    forwardSamples: createForwardSamples(index),
  };
});
