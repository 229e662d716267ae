import type {Session} from '../../models/session';
import {advanceClock, createClockReading} from './monotonicClock';

export const FREE_AR_SECONDS = 20;
const SESSION_TIMEOUT_MS = 60_000;

export const createSession = (deviceTimeMs: number): Session => ({
  arSecondsUsed: 0,
  lastActivity: createClockReading(deviceTimeMs),
});

/** Records that the app is still in use. */
export const extendSession = (
  session: Session,
  deviceTimeMs: number,
): Session => ({
  ...session,
  lastActivity: advanceClock(session.lastActivity, deviceTimeMs),
});

/** For a launch or a return to the foreground: a new session starts after the timeout. */
export const resumeSession = (
  session: Session,
  deviceTimeMs: number,
): Session => {
  const extended = extendSession(session, deviceTimeMs);
  const idleMs =
    extended.lastActivity.monotonicTimeMs -
    session.lastActivity.monotonicTimeMs;
  return idleMs > SESSION_TIMEOUT_MS
    ? {...extended, arSecondsUsed: 0}
    : extended;
};

/** Whole milliseconds, so that sums reach the limit exactly. */
const getArTimeMs = (session: Session): number =>
  Math.round(session.arSecondsUsed * 1000);

/** `elapsedMs` is negative when the device clock was set back, and then adds nothing. */
export const addArTime = (session: Session, elapsedMs: number): Session => ({
  ...session,
  arSecondsUsed: (getArTimeMs(session) + Math.max(0, elapsedMs)) / 1000,
});

/** Rounded up: 0 only when the time is over. */
export const getRemainingArSeconds = (session: Session): number =>
  Math.max(0, Math.ceil(FREE_AR_SECONDS - session.arSecondsUsed));

/** The AR time until `getRemainingArSeconds` changes. */
export const getCountdownDelayMs = (session: Session): number =>
  1000 - (getArTimeMs(session) % 1000);
