import fc from 'fast-check';
import {offsetFromOrigin, ORIGIN} from '../../test/builders';
import {getDistanceM} from '../geo/geodesy';
import {updatePositionEstimate} from './positionFilter';

const STATIONARY_FIXES = Array(5).fill({eastM: 0, accuracyM: 5});

/** Filters one fix a second and returns the final distance from ORIGIN. */
const getFilteredOffsetM = fixes => {
  const estimate = fixes
    .map(({eastM, ...fix}, index) => ({
      ...offsetFromOrigin(eastM, 0),
      timestampMs: 1000 * index,
      ...fix,
    }))
    .reduce(updatePositionEstimate, null);
  return getDistanceM(ORIGIN, estimate.position);
};

test('moves under 1 m for one fix 30 m east at 65 m accuracy', () => {
  expect(
    getFilteredOffsetM([...STATIONARY_FIXES, {eastM: 30, accuracyM: 65}]),
  ).toBeLessThan(1);
});

test('rejects one fix 40 m east that claims 5 m accuracy', () => {
  expect(
    getFilteredOffsetM([...STATIONARY_FIXES, {eastM: 40, accuracyM: 5}]),
  ).toBeCloseTo(0);
});

test('follows three accurate fixes 300 m east', () => {
  expect(
    getFilteredOffsetM([
      ...STATIONARY_FIXES,
      ...Array(3).fill({eastM: 300, accuracyM: 5}),
    ]),
  ).toBeCloseTo(300, 0);
});

test('ignores a fix whose timestamp does not increase', () => {
  expect(
    getFilteredOffsetM([
      ...STATIONARY_FIXES,
      {eastM: 5, accuracyM: 5, timestampMs: 4000},
    ]),
  ).toBeCloseTo(0);
});

test('lags a walk of 1.4 m/s by under 0.5 m', () => {
  const walk = Array.from({length: 21}, (_, index) => ({
    eastM: 1.4 * index,
    accuracyM: 5,
  }));

  expect(getFilteredOffsetM(walk)).toBeGreaterThan(27.5);
});

test('never moves beyond the farthest fix', () => {
  fc.assert(
    fc.property(
      fc.array(fc.record({eastM: fc.nat(200), accuracyM: fc.nat(100)}), {
        minLength: 1,
      }),
      fixes => {
        expect(getFilteredOffsetM(fixes)).toBeLessThan(
          Math.max(...fixes.map(fix => fix.eastM)) + 0.01,
        );
      },
    ),
  );
});
