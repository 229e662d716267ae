import type {TrackingState} from '../../interfaces/arCamera';

export const TRACKING_POLL_INTERVAL_MS = 250;

const SAMPLE_TIMEOUT_MS = 2000;
const DISTURBANCE_ENTER_DELAY_MS = 1000;
const DISTURBANCE_EXIT_DELAY_MS = 3000;

const WAITING: TrackingState = {status: 'waiting'};
const OK: TrackingState = {status: 'ok'};
const NO_ORIENTATION: TrackingState = {
  status: 'failed',
  reason: 'noOrientation',
};
const MAGNETIC_DISTURBANCE: TrackingState = {
  status: 'failed',
  reason: 'magneticDisturbance',
};

type SensorReading = {sampleCount: number; isDisturbed: boolean};

/**
 * Returns the function to call every TRACKING_POLL_INTERVAL_MS. Time is counted
 * in polls, so a suspended app or a changed clock cannot cause a timeout.
 */
export const createTrackingMonitor = (
  onChange: (state: TrackingState) => void,
) => {
  let state: TrackingState = WAITING;
  let lastSampleCount = 0;
  let timeWithoutSampleMs = 0;
  let isDisturbanceConfirmed = false;
  let unconfirmedTimeMs = 0;

  const debounceDisturbance = (isDisturbed: boolean) => {
    unconfirmedTimeMs =
      isDisturbed === isDisturbanceConfirmed
        ? 0
        : unconfirmedTimeMs + TRACKING_POLL_INTERVAL_MS;
    const delayMs = isDisturbed
      ? DISTURBANCE_ENTER_DELAY_MS
      : DISTURBANCE_EXIT_DELAY_MS;
    if (unconfirmedTimeMs >= delayMs) {
      isDisturbanceConfirmed = isDisturbed;
      unconfirmedTimeMs = 0;
    }
  };

  const selectState = (): TrackingState => {
    if (timeWithoutSampleMs >= SAMPLE_TIMEOUT_MS) {
      return NO_ORIENTATION;
    }
    if (lastSampleCount === 0) {
      return WAITING;
    }
    return isDisturbanceConfirmed ? MAGNETIC_DISTURBANCE : OK;
  };

  onChange(state);
  return ({sampleCount, isDisturbed}: SensorReading) => {
    timeWithoutSampleMs =
      sampleCount > lastSampleCount
        ? 0
        : timeWithoutSampleMs + TRACKING_POLL_INTERVAL_MS;
    lastSampleCount = sampleCount;
    debounceDisturbance(isDisturbed);

    const nextState = selectState();
    if (nextState !== state) {
      state = nextState;
      onChange(state);
    }
  };
};
