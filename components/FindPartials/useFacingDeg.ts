import {getAngleDifferenceDeg} from '../../domain/geo/angles';
import {getCameraAxes, getFacingDeg} from '../../domain/geo/orientation';
import {useIsAppVisible} from '../../utils/useIsAppVisible';
import {
  useOrientationResult,
  type OrientationReducer,
} from '../ArPartials/hooks/useOrientationResult';
import {useOrientation} from '../Reusable/useOrientation';

/** Smaller turns are hand tremor, and do not render the list again. */
const MIN_TURN_DEG = 8;

const updateFacingDeg: OrientationReducer<number> = (sample, previousDeg) => {
  const facingDeg = getFacingDeg(getCameraAxes(sample));
  return previousDeg !== null &&
    Math.abs(getAngleDifferenceDeg(previousDeg, facingDeg)) < MIN_TURN_DEG
    ? previousDeg
    : facingDeg;
};

/** The direction that the user faces; null without a reliable compass. The caller must render `sensorElement`. */
export const useFacingDeg = (initialDeg: number | null) => {
  const {orientation, tracking, sensorElement} = useOrientation(
    useIsAppVisible(),
  );
  const latestDeg =
    useOrientationResult(orientation, updateFacingDeg) ?? initialDeg;

  return {
    facingDeg: tracking.status === 'failed' ? null : latestDeg,
    sensorElement,
  };
};
