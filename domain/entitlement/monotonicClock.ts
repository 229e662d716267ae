import type {ClockReading} from '../../models/session';

export const createClockReading = (deviceTimeMs: number): ClockReading => ({
  deviceTimeMs,
  monotonicTimeMs: deviceTimeMs,
});

/**
 * Follows the device clock. While that clock is set back, time continues from the
 * previous reading instead, so that it neither rewinds nor stands still.
 */
export const advanceClock = (
  previous: ClockReading,
  deviceTimeMs: number,
): ClockReading => {
  if (deviceTimeMs >= previous.monotonicTimeMs) {
    return createClockReading(deviceTimeMs);
  }
  const elapsedMs = Math.max(0, deviceTimeMs - previous.deviceTimeMs);
  return {deviceTimeMs, monotonicTimeMs: previous.monotonicTimeMs + elapsedMs};
};
