import fc from 'fast-check';
import {getAngleDifferenceDeg} from '../geo/angles';
import {
  createOrientation,
  getCameraAxes,
  getHeadingDeg,
} from '../geo/orientation';
import {smoothOrientation} from './orientationFilter';

const FRAME_MS = 16;

/** The smoothed heading after each sample, relative to north. */
const smoothHeadings = headingsDeg => {
  let smoothed = null;
  return headingsDeg.map(headingDeg => {
    smoothed = smoothOrientation(
      smoothed,
      createOrientation(headingDeg, 0),
      FRAME_MS,
    );
    return getAngleDifferenceDeg(0, getHeadingDeg(getCameraAxes(smoothed)));
  });
};

test('stays within 1° of north for headings 359°, 1°, 359°, 1°', () => {
  const offsetsDeg = smoothHeadings([359, 1, 359, 1]).map(Math.abs);

  expect(Math.max(...offsetsDeg)).toBeLessThanOrEqual(1 + 1e-9);
});

test('reduces ±0.2° of noise to under ±0.05°', () => {
  const noise = Array.from({length: 60}, (_, index) =>
    index % 2 ? 0.2 : -0.2,
  );

  expect(Math.max(...smoothHeadings([0, ...noise]).map(Math.abs))).toBeLessThan(
    0.05,
  );
});

test('lags a turn of 60° a second by less than one frame', () => {
  const turn = Array.from({length: 61}, (_, index) => index);

  expect(smoothHeadings(turn).at(-1)).toBeGreaterThan(59);
});

test.each([NaN, Infinity, 0])(
  'ignores a sample whose components are %d',
  value => {
    const smoothed = createOrientation(10, 0);

    expect(
      smoothOrientation(
        smoothed,
        {x: value, y: value, z: value, w: value},
        FRAME_MS,
      ),
    ).toBe(smoothed);
  },
);

test('always returns a unit quaternion', () => {
  const angles = fc.integer({min: -180, max: 180});
  const orientations = fc
    .tuple(angles, angles, angles)
    .map(pose => createOrientation(...pose));
  fc.assert(
    fc.property(
      orientations,
      orientations,
      fc.nat(1000),
      (smoothed, sample, elapsedMs) => {
        const {x, y, z, w} = smoothOrientation(smoothed, sample, elapsedMs);

        expect(Math.hypot(x, y, z, w)).toBeCloseTo(1, 9);
      },
    ),
  );
});
