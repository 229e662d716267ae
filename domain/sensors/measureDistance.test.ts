import fc from 'fast-check';
import {degreesToRadians} from '../geo/angles';
import {createOrientation, getCameraAxes} from '../geo/orientation';
import {measureDistanceM} from './measureDistance';

const LEVEL_AXES = getCameraAxes(createOrientation(0, 0));
const SLOPES = Array.from({length: 16}, (_, index) => (index - 7.5) * 0.06);

/** A 16 × 16 grid. `getDepthM` takes a ray's right and up slopes, and returns NaN for no surface. */
const sampleGrid = getDepthM =>
  SLOPES.flatMap(upSlope =>
    SLOPES.map(rightSlope => {
      const depthM = getDepthM(rightSlope, upSlope);
      return {x: rightSlope * depthM, y: upSlope * depthM, z: -depthM};
    }),
  );

/** A wall that meets the camera axis at `distanceM`, turned `angleDeg` from square-on. */
const sampleWall = (distanceM, angleDeg) =>
  sampleGrid(
    rightSlope =>
      distanceM / (1 + rightSlope * Math.tan(degreesToRadians(angleDeg))),
  );

test('measures a wall within 3% at any distance, angle and heading', () => {
  fc.assert(
    fc.property(
      fc.integer({min: 2, max: 30}),
      fc.integer({min: -60, max: 60}),
      fc.nat(359),
      (distanceM, angleDeg, headingDeg) => {
        const measuredM = measureDistanceM(
          sampleWall(distanceM, angleDeg),
          getCameraAxes(createOrientation(headingDeg, 0)),
        );

        expect(Math.abs(measuredM / distanceM - 1)).toBeLessThan(0.03);
      },
    ),
  );
});

test('extends a wall sampled within 5 m to a hit at 8 m', () => {
  const nearSamples = sampleWall(8, 73).filter(({z}) => -z <= 5);

  expect(measureDistanceM(nearSamples, LEVEL_AXES)).toBeCloseTo(8);
});

test('measures the wall at 7 m behind a car at 3 m', () => {
  const samples = sampleGrid((_, upSlope) => (upSlope < 0.05 ? 3 : 7));

  expect(measureDistanceM(samples, LEVEL_AXES)).toBeCloseTo(7);
});

test('falls back to the centre samples for a post at 3 m', () => {
  const samples = sampleGrid(rightSlope =>
    Math.abs(rightSlope) < 0.05 ? 3 : NaN,
  );

  expect(measureDistanceM(samples, LEVEL_AXES)).toBeCloseTo(3);
});

test('does not take the ground for a wall', () => {
  const groundSamples = sampleGrid((_, upSlope) => 1.5 / -upSlope).filter(
    ({z}) => -z <= 5,
  );

  expect(measureDistanceM(groundSamples, LEVEL_AXES)).toBeNull();
});

test.each([NaN, Infinity, 0])(
  'measures nothing when every depth is %d',
  depthM => {
    expect(
      measureDistanceM(
        sampleGrid(() => depthM),
        LEVEL_AXES,
      ),
    ).toBeNull();
  },
);
