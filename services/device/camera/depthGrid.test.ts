import fc from 'fast-check';
import {buildDepthFrame} from '../../../test/native/cameraFrames';
import {sampleDepthGrid} from './depthGrid';

/** 240 px in the 320 × 240 frame. */
const FOCAL_LENGTH_RATIO = 0.75;

const sampleFrame = getDepthM =>
  sampleDepthGrid(buildDepthFrame(getDepthM).convert(), FOCAL_LENGTH_RATIO);

test('takes 17 × 17 samples', () => {
  expect(sampleFrame(() => 3)).toHaveLength(289);
});

test('takes one sample on the camera axis', () => {
  expect(sampleFrame(() => 3)).toContainEqual({x: 0, y: 0, z: -3});
});

test("puts the frame's first pixel at the top right of the upright phone", () => {
  const samples = sampleFrame((column, row) =>
    column < 16 && row < 16 ? 3 : NaN,
  );

  expect(samples).toEqual([
    {x: expect.closeTo(1.41, 1), y: expect.closeTo(1.89, 1), z: -3},
  ]);
});

test.each([NaN, Infinity, 0, -1])('skips a depth of %d', depthM => {
  expect(sampleFrame(() => depthM)).toEqual([]);
});

test('reconstructs an oblique wall', () => {
  fc.assert(
    fc.property(
      fc.double({min: 1, max: 5, noNaN: true}),
      fc.double({min: -1, max: 1, noNaN: true}),
      (distanceM, slope) => {
        const samples = sampleFrame(
          (_column, row) => distanceM / (1 - (slope * (120 - row)) / 240),
        );
        const errorsM = samples.map(({x, z}) =>
          Math.abs(distanceM + slope * x + z),
        );
        expect(errorsM.filter(errorM => errorM < 0.001)).toHaveLength(289);
      },
    ),
    {numRuns: 10},
  );
});
