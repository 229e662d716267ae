import fc from 'fast-check';
import {getAngleDifferenceDeg} from './angles';
import {
  createOrientation,
  getCameraAxes,
  getFacingDeg,
  getHeadingDeg,
  getPitchDeg,
} from './orientation';

test.each([
  [-1, 0],
  [0, 0],
  [1, 0],
  [-1, 20],
  [0, 20],
  [1, 20],
])('keeps heading 100° at pitch %d° and roll %d°', (pitchDeg, rollDeg) => {
  expect(
    getHeadingDeg(getCameraAxes(createOrientation(100, pitchDeg, rollDeg))),
  ).toBeCloseTo(100);
});

test('recovers the heading and pitch of any orientation', () => {
  fc.assert(
    fc.property(
      fc.integer({min: 0, max: 359}),
      fc.integer({min: -89, max: 89}),
      fc.integer({min: -180, max: 180}),
      (headingDeg, pitchDeg, rollDeg) => {
        const axes = getCameraAxes(
          createOrientation(headingDeg, pitchDeg, rollDeg),
        );

        expect(
          getAngleDifferenceDeg(headingDeg, getHeadingDeg(axes)),
        ).toBeCloseTo(0);
        expect(getPitchDeg(axes)).toBeCloseTo(pitchDeg);
      },
    ),
  );
});

test.each([30, 0, -45, -90, -100])(
  'faces 100° with the phone at pitch %d°',
  pitchDeg => {
    expect(
      getFacingDeg(getCameraAxes(createOrientation(100, pitchDeg))),
    ).toBeCloseTo(100);
  },
);
