import * as v from 'valibot';
import {
  updatePositionEstimate,
  type PositionEstimate,
} from '../../domain/sensors/positionFilter';
import type {Coordinates} from '../../models/coordinates';
import {locationFixSchema, type LocationFix} from '../../models/sensors';
import {createObservable} from '../../utils/observable';
import type {
  LocationError,
  LocationProvider,
} from '../interfaces/locationProvider';
import type {Clock} from '../interfaces/services';

const FIX_TIMEOUT_MS = 15000;

/** A new watch can start with the platform's cached fix, from the previous stop. */
const MAX_FIRST_FIX_AGE_MS = 5000;

/** `position` is filtered; `accuracyM` is the latest fix's own. */
export type FilteredFix = {position: Coordinates; accuracyM: number};

export type PositionState =
  | {status: 'waiting'}
  | ({status: 'ok'} & FilteredFix)
  | {
      status: 'failed';
      reason: 'permissionDenied' | 'servicesOff' | 'fixTimeout';
    };

export const createPositionTracker = (
  location: LocationProvider,
  clock: Clock,
) => {
  const state = createObservable<PositionState>({status: 'waiting'});

  /** Returns the function that stops tracking and discards the position. */
  const startTracking = (): (() => void) => {
    let estimate: PositionEstimate | null = null;
    let firstTimestampMs: number | undefined;
    let fixTimer: ReturnType<typeof setTimeout>;

    const restartFixTimer = () => {
      clearTimeout(fixTimer);
      fixTimer = setTimeout(() => {
        estimate = null;
        state.setValue({status: 'failed', reason: 'fixTimeout'});
      }, FIX_TIMEOUT_MS);
    };

    // Only the first fix is compared with the clock, which the user may have set wrong.
    const isCachedFix = ({timestampMs}: LocationFix) => {
      firstTimestampMs ??= timestampMs;
      return (
        timestampMs === firstTimestampMs &&
        Math.abs(clock.getTimeMs() - timestampMs) > MAX_FIRST_FIX_AGE_MS
      );
    };

    const handleFix = (fix: LocationFix) => {
      if (!v.is(locationFixSchema, fix) || isCachedFix(fix)) {
        return;
      }
      const nextEstimate = updatePositionEstimate(estimate, fix);
      if (nextEstimate !== estimate) {
        estimate = nextEstimate;
        restartFixTimer();
        state.setValue({
          status: 'ok',
          position: estimate.position,
          accuracyM: fix.accuracyM,
        });
      }
    };

    const handleError = (error: LocationError) => {
      if (error !== 'unavailable') {
        clearTimeout(fixTimer);
        estimate = null;
        state.setValue({status: 'failed', reason: error});
      }
    };

    restartFixTimer();
    const stopWatch = location.watchPosition(handleFix, handleError);
    return () => {
      stopWatch();
      clearTimeout(fixTimer);
      state.setValue({status: 'waiting'});
    };
  };

  return {state, startTracking};
};
