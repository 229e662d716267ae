import {useEffect, useState} from 'react';
import type {SharedValue} from 'react-native-reanimated';
import {getCameraAxes, getPitchDeg} from '../../../domain/geo/orientation';
import type {Orientation} from '../../../models/sensors';
import {
  useOrientationResult,
  type OrientationReducer,
} from './useOrientationResult';

const IDLE_TIMEOUT_MS = 30000;

// The gap between the two keeps a swinging arm from restarting the timer.
const LOWERED_PITCH_DEG = -70;
const RAISED_PITCH_DEG = -50;

const detectPointingDown: OrientationReducer<boolean> = (
  orientation,
  wasPointingDown,
) =>
  getPitchDeg(getCameraAxes(orientation)) <
  (wasPointingDown ? RAISED_PITCH_DEG : LOWERED_PITCH_DEG);

/** True from 30 s after the camera points at the ground until the phone is raised. */
export const useIsIdle = (
  orientation: SharedValue<Orientation | null>,
): boolean => {
  const isPointingDown = useOrientationResult(orientation, detectPointingDown);
  const [isIdle, setIsIdle] = useState(false);

  useEffect(() => {
    if (!isPointingDown) {
      return;
    }
    const timer = setTimeout(() => setIsIdle(true), IDLE_TIMEOUT_MS);
    return () => {
      clearTimeout(timer);
      setIsIdle(false);
    };
  }, [isPointingDown]);

  return isIdle;
};
