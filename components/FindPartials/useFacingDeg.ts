import {useEffect, useState} from 'react';
import {getAngleDifferenceDeg} from '../../domain/geo/angles';
import {getCameraAxes, getFacingDeg} from '../../domain/geo/orientation';
import {useIsAppVisible} from '../../utils/useIsAppVisible';
import {useOrientation} from '../Reusable/useOrientation';

const SAMPLE_INTERVAL_MS = 250;
/** Smaller turns are a shaking hand, and do not render the list again. */
const MIN_TURN_DEG = 8;

/** The direction that the user faces; null without a compass. The caller must render `sensorElement`. */
export const useFacingDeg = (initialDeg: number | null) => {
  const {orientation, sensorElement} = useOrientation(useIsAppVisible());
  const [facingDeg, setFacingDeg] = useState(initialDeg);

  useEffect(() => {
    const interval = setInterval(() => {
      const sample = orientation.get();
      if (!sample) {
        return;
      }
      const sampleDeg = getFacingDeg(getCameraAxes(sample));
      if (
        facingDeg === null ||
        Math.abs(getAngleDifferenceDeg(facingDeg, sampleDeg)) >= MIN_TURN_DEG
      ) {
        setFacingDeg(sampleDeg);
      }
    }, SAMPLE_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [orientation, facingDeg]);

  return {facingDeg, sensorElement};
};
