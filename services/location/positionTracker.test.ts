import {offsetFromOrigin, ORIGIN} from '../../test/builders';
import {createPositionTracker} from './positionTracker';

jest.useFakeTimers();

const startTracker = () => {
  const stopWatch = jest.fn();
  const watchPosition = jest.fn(() => stopWatch);
  const {state, startTracking} = createPositionTracker(
    {watchPosition},
    {getTimeMs: () => Date.now()},
  );
  return {
    state,
    startTracking,
    stopWatch,
    stopTracking: startTracking(),
    emitFix: fix =>
      watchPosition.mock.lastCall[0]({
        ...ORIGIN,
        accuracyM: 5,
        timestampMs: Date.now(),
        ...fix,
      }),
    emitError: error => watchPosition.mock.lastCall[1](error),
  };
};

test.each([
  [14999, {status: 'waiting'}],
  [15000, {status: 'failed', reason: 'fixTimeout'}],
])('after %d ms without a fix the state is %j', (elapsedMs, expected) => {
  const {state} = startTracker();

  jest.advanceTimersByTime(elapsedMs);

  expect(state.getValue()).toEqual(expected);
});

test('discards the position 15 s after the last fix', () => {
  const {state, emitFix} = startTracker();
  emitFix();

  jest.advanceTimersByTime(15000);

  expect(state.getValue()).toEqual({status: 'failed', reason: 'fixTimeout'});
});

test('recovers with the first fix after a timeout', () => {
  const {state, emitFix} = startTracker();
  jest.advanceTimersByTime(15000);

  emitFix();

  expect(state.getValue()).toEqual({
    status: 'ok',
    position: ORIGIN,
    accuracyM: 5,
  });
});

test("reports the latest fix's accuracy, not the filter's", () => {
  const {state, emitFix} = startTracker();
  emitFix({accuracyM: 5});
  jest.advanceTimersByTime(1000);

  emitFix({accuracyM: 40});

  expect(state.getValue().accuracyM).toBe(40);
});

test('stops the watch and discards the position when tracking stops', () => {
  const {state, emitFix, stopTracking, stopWatch} = startTracker();
  emitFix();

  stopTracking();

  expect(stopWatch).toHaveBeenCalled();
  expect(state.getValue()).toEqual({status: 'waiting'});
});

test('takes the first fix after a restart 300 m away as it is', () => {
  const {state, emitFix, stopTracking, startTracking} = startTracker();
  emitFix();
  stopTracking();
  startTracking();

  emitFix(offsetFromOrigin(300, 0));

  expect(state.getValue().position).toEqual(offsetFromOrigin(300, 0));
});

test('ignores a cached fix that is a minute old', () => {
  const {state, emitFix} = startTracker();

  emitFix({timestampMs: Date.now() - 60000});

  expect(state.getValue()).toEqual({status: 'waiting'});
});

test('accepts live fixes when the clock is an hour ahead of GPS time', () => {
  const {state, emitFix} = startTracker();

  emitFix({timestampMs: Date.now() - 3600000});
  emitFix({timestampMs: Date.now() - 3599000});

  expect(state.getValue().status).toBe('ok');
});

test.each([{lat: NaN}, {lng: Infinity}, {accuracyM: -1}, {timestampMs: NaN}])(
  'ignores a fix with %p',
  fix => {
    const {state, emitFix} = startTracker();

    emitFix(fix);

    expect(state.getValue()).toEqual({status: 'waiting'});
  },
);

test.each([
  ['servicesOff', 'failed'],
  ['permissionDenied', 'failed'],
  ['unavailable', 'ok'],
])('after the error %s the status is %s', (error, expected) => {
  const {state, emitFix, emitError} = startTracker();
  emitFix();

  emitError(error);

  expect(state.getValue().status).toBe(expected);
});
