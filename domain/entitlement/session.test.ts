import fc from 'fast-check';
import {
  addArTime,
  createSession,
  getRemainingArSeconds,
  resumeSession,
} from './session';

const START_MS = Date.parse('2027-01-01T09:00:00Z');

const createUsedSession = arTimeMs =>
  addArTime(createSession(START_MS), arTimeMs);

test.each([
  [0, 20],
  [999, 20],
  [1000, 19],
  [19_999, 1],
  [20_000, 0],
  [25_000, 0],
])('%d ms of AR leaves %d s', (arTimeMs, expected) => {
  expect(getRemainingArSeconds(createUsedSession(arTimeMs))).toBe(expected);
});

test('20 s are used up however they are divided', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(1000), {maxLength: 20}), durationsMs => {
      const restMs = durationsMs.reduce(
        (rest, durationMs) => rest - durationMs,
        20_000,
      );

      expect(
        getRemainingArSeconds(
          durationsMs.reduce(addArTime, createUsedSession(restMs)),
        ),
      ).toBe(0);
    }),
  );
});

test('a negative duration returns no AR time', () => {
  expect(addArTime(createUsedSession(12_000), -5000).arSecondsUsed).toBe(12);
});

test.each([
  [60_000, 12],
  [60_001, 0],
  [-3_600_000, 12],
])('resuming %d ms later keeps %d of 12 used seconds', (idleMs, expected) => {
  expect(
    resumeSession(createUsedSession(12_000), START_MS + idleMs).arSecondsUsed,
  ).toBe(expected);
});
