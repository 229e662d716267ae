import {createTrackingMonitor} from './trackingMonitor';

/** One character per 250 ms poll: `o` a clean sample, `x` a disturbed one, `-` none. */
const getReportedStates = (polls: string) => {
  const states = [];
  const updateTracking = createTrackingMonitor(state =>
    states.push(state.reason ?? state.status),
  );
  let sampleCount = 0;
  for (const poll of polls) {
    sampleCount += poll === '-' ? 0 : 1;
    updateTracking({sampleCount, isDisturbed: poll === 'x'});
  }
  return states;
};

test.each([
  ['waits under 2 s for the first sample', '-------', []],
  ['fails after 2 s without a sample', '--------', ['noOrientation']],
  ['reports ok once', 'oooo', ['ok']],
  ['fails when the samples stop', 'o--------', ['ok', 'noOrientation']],
  ['recovers with the next sample', '--------o', ['noOrientation', 'ok']],
  ['ignores disturbances under 1 s', 'oxxxoxxxo', ['ok']],
  ['fails after 1 s of disturbance', 'oxxxx', ['ok', 'magneticDisturbance']],
  [
    'does not flicker during an intermittent disturbance',
    'xxxxooooxooooooooxoo',
    ['ok', 'magneticDisturbance'],
  ],
  [
    'recovers 3 s after a disturbance',
    'xxxxoooooooooooo',
    ['ok', 'magneticDisturbance', 'ok'],
  ],
])('%s', (_title, polls, expectedStates) => {
  expect(getReportedStates(polls)).toEqual(['waiting', ...expectedStates]);
});
