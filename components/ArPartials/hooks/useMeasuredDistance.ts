import {useCallback, useEffect, useRef, useState} from 'react';
import type {SharedValue} from 'react-native-reanimated';
import {getCameraAxes} from '../../../domain/geo/orientation';
import {measureDistanceM} from '../../../domain/sensors/measureDistance';
import type {DepthSample, Orientation} from '../../../models/sensors';

const MEASUREMENT_TIMEOUT_MS = 1000;

/** `measuredDistanceM` is in whole metres, so that depth noise causes no render. */
export const useMeasuredDistance = (
  orientation: SharedValue<Orientation | null>,
) => {
  const [measuredDistanceM, setMeasuredDistanceM] = useState<number | null>(
    null,
  );
  const expiryTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

  const handleDepthSamples = useCallback(
    (samples: DepthSample[]) => {
      const sample = orientation.get();
      const distanceM =
        sample && measureDistanceM(samples, getCameraAxes(sample));
      setMeasuredDistanceM(distanceM === null ? null : Math.round(distanceM));
      clearTimeout(expiryTimer.current);
      expiryTimer.current = setTimeout(
        () => setMeasuredDistanceM(null),
        MEASUREMENT_TIMEOUT_MS,
      );
    },
    [orientation],
  );

  useEffect(() => () => clearTimeout(expiryTimer.current), []);

  return {measuredDistanceM, handleDepthSamples};
};
