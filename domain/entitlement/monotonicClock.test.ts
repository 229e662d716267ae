import fc from 'fast-check';
import {advanceClock, createClockReading} from './monotonicClock';

const getMonotonicTimeMs = ([firstTimeMs, ...laterTimesMs]) =>
  laterTimesMs.reduce(advanceClock, createClockReading(firstTimeMs))
    .monotonicTimeMs;

test('follows a clock that runs forward', () => {
  expect(getMonotonicTimeMs([5000, 7000])).toBe(7000);
});

test('does not rewind when the clock is set back', () => {
  expect(getMonotonicTimeMs([5000, 1000])).toBe(5000);
});

test('keeps running while the clock stays set back', () => {
  expect(getMonotonicTimeMs([5000, 1000, 1300])).toBe(5300);
});

test('loses no time when the clock is corrected', () => {
  expect(getMonotonicTimeMs([5000, 1000, 1300, 5400])).toBe(5400);
});

test('never decreases', () => {
  fc.assert(
    fc.property(
      fc.array(fc.nat(), {minLength: 1}),
      fc.nat(),
      (timesMs, nextTimeMs) => {
        expect(
          getMonotonicTimeMs([...timesMs, nextTimeMs]),
        ).toBeGreaterThanOrEqual(getMonotonicTimeMs(timesMs));
      },
    ),
  );
});
