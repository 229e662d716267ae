import type {Coordinates} from '../../models/coordinates';
import type {LocationFix} from '../../models/sensors';
import {createLocalFrame, toCoordinates, toLocalPoint} from '../geo/localFrame';
import {ACCURACY_PER_SIGMA} from './accuracy';

/**
 * Standard deviation of the user's movement in one second. It is well above
 * walking speed because phones smooth their fixes already: more would add lag.
 */
const MOVEMENT_M_PER_S = 6;

/** A fix this many standard deviations from the estimate is an outlier. */
const OUTLIER_SIGMA_COUNT = 3;

/** One more outlier in a row means that the user really is elsewhere. */
const MAX_OUTLIER_COUNT = 2;

export type PositionEstimate = {
  position: Coordinates;
  varianceM2: number;
  /** Of the latest fix, accepted or not. */
  timestampMs: number;
  outlierCount: number;
};

/** One step of a Kalman filter. Returns `estimate` itself for a fix that is not newer. */
export const updatePositionEstimate = (
  estimate: PositionEstimate | null,
  {lat, lng, accuracyM, timestampMs}: LocationFix,
): PositionEstimate => {
  const fixVarianceM2 = (accuracyM / ACCURACY_PER_SIGMA) ** 2;
  const initialEstimate = {
    position: {lat, lng},
    varianceM2: fixVarianceM2,
    timestampMs,
    outlierCount: 0,
  };
  if (!estimate) {
    return initialEstimate;
  }
  const elapsedS = (timestampMs - estimate.timestampMs) / 1000;
  if (elapsedS <= 0) {
    return estimate;
  }

  const varianceM2 = estimate.varianceM2 + MOVEMENT_M_PER_S ** 2 * elapsedS;
  const frame = createLocalFrame(estimate.position);
  const {east, north} = toLocalPoint(frame, {lat, lng});
  if (
    Math.hypot(east, north) >
    OUTLIER_SIGMA_COUNT * Math.sqrt(varianceM2 + fixVarianceM2)
  ) {
    return estimate.outlierCount < MAX_OUTLIER_COUNT
      ? {
          position: estimate.position,
          varianceM2,
          timestampMs,
          outlierCount: estimate.outlierCount + 1,
        }
      : initialEstimate;
  }

  const gain = varianceM2 / (varianceM2 + fixVarianceM2);
  return {
    position: toCoordinates(frame, {east: gain * east, north: gain * north}),
    varianceM2: (1 - gain) * varianceM2,
    timestampMs,
    outlierCount: 0,
  };
};
