import {
  addArTime,
  extendSession,
  getCountdownDelayMs,
  resumeSession,
} from '../../domain/entitlement/session';
import {fetchServerTimeMs} from '../../services/serverTime';
import {
  correctClock,
  selectIsFreeMode,
  selectSession,
  setSession,
} from '../slices/entitlementSlice';
import type {AppThunk} from '../store/createStore';

/** Bounds how late an open app notices that the trial or a subscription has ended. */
export const HEARTBEAT_INTERVAL_MS = 10_000;

const recordActivity =
  (): AppThunk =>
  (dispatch, getState, {clock}) => {
    const session = selectSession(getState());
    dispatch(setSession(extendSession(session, clock.getTimeMs())));
  };

/** Reads the clock first, so that the answer is exact between heartbeats. */
export const checkFullAccess =
  (): AppThunk<boolean> => (dispatch, getState) => {
    dispatch(recordActivity());
    return !selectIsFreeMode(getState());
  };

/** Resumes the session or starts a new one. Returns the function that suspends it. */
export const startSessionHeartbeat =
  (): AppThunk<() => void> =>
  (dispatch, getState, {clock}) => {
    const session = selectSession(getState());
    dispatch(setSession(resumeSession(session, clock.getTimeMs())));
    const timer = setInterval(
      () => dispatch(recordActivity()),
      HEARTBEAT_INTERVAL_MS,
    );
    return () => {
      clearInterval(timer);
      dispatch(recordActivity());
    };
  };

/**
 * A device clock behind its earlier readings was either set back or once ahead.
 * Only a server's clock distinguishes the two.
 */
export const verifyClock =
  (): AppThunk<Promise<void>> => async (dispatch, getState, services) => {
    const {lastActivity} = selectSession(getState());
    if (lastActivity.deviceTimeMs >= lastActivity.monotonicTimeMs) {
      return;
    }
    const serverTimeMs = await fetchServerTimeMs(services);
    if (serverTimeMs !== null && serverTimeMs < lastActivity.monotonicTimeMs) {
      const deviceTimeMs = services.clock.getTimeMs();
      dispatch(correctClock({deviceTimeMs, monotonicTimeMs: serverTimeMs}));
    }
  };

/** Counts free AR time. Returns the function that stops the count. */
export const startArCountdown =
  (): AppThunk<() => void> =>
  (dispatch, getState, {clock}) => {
    let countedUntilMs = clock.getTimeMs();
    let timer: ReturnType<typeof setTimeout>;

    const countElapsedTime = () => {
      const timeMs = clock.getTimeMs();
      const session = extendSession(selectSession(getState()), timeMs);
      const elapsedMs = timeMs - countedUntilMs;
      countedUntilMs = timeMs;
      dispatch(setSession(addArTime(session, elapsedMs)));
    };

    const scheduleTick = () => {
      timer = setTimeout(() => {
        countElapsedTime();
        scheduleTick();
      }, getCountdownDelayMs(selectSession(getState())));
    };

    scheduleTick();
    return () => {
      clearTimeout(timer);
      countElapsedTime();
    };
  };
