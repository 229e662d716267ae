import fc from 'fast-check';
import {degreesToRadians} from '../../../domain/geo/angles';
import {createOrientation} from '../../../domain/geo/orientation';
import {updateHeadingDrift} from './headingDrift';

/** The drift after `durationS` of 50 Hz samples, with the gyroscope reading a clockwise turn. */
const simulateDriftDeg = ({
  getHeadingDeg,
  gyroscopeDegPerS = 0,
  pitchDeg = 0,
  durationS = 2,
}) => {
  const yawRate = degreesToRadians(-gyroscopeDegPerS);
  const pitchRad = degreesToRadians(pitchDeg);
  const angularVelocity = {
    x: 0,
    y: yawRate * Math.cos(pitchRad),
    z: -yawRate * Math.sin(pitchRad),
  };
  let drift = null;
  for (let timeMs = 0; timeMs <= durationS * 1000; timeMs += 20) {
    const orientation = createOrientation(
      getHeadingDeg(timeMs / 1000),
      pitchDeg,
    );
    drift = updateHeadingDrift(drift, orientation, angularVelocity, timeMs);
  }
  return Math.abs(drift.driftDeg);
};

test('finds no drift in a turn that the gyroscope measures', () => {
  fc.assert(
    fc.property(
      fc.integer({min: -200, max: 200}),
      fc.integer({min: -90, max: 90}),
      (gyroscopeDegPerS, pitchDeg) => {
        const driftDeg = simulateDriftDeg({
          getHeadingDeg: timeS => (350 + gyroscopeDegPerS * timeS) % 360,
          gyroscopeDegPerS,
          pitchDeg,
        });
        expect(driftDeg).toBeLessThan(0.01);
      },
    ),
  );
});

test('finds a 20° jump of the heading while the phone is still', () => {
  const getHeadingDeg = timeS => (timeS < 2 ? 0 : 20);

  expect(simulateDriftDeg({getHeadingDeg})).toBeCloseTo(20);
});

test('forgets a 20° jump within 10 s', () => {
  const getHeadingDeg = timeS => (timeS < 1 ? 0 : 20);

  expect(simulateDriftDeg({getHeadingDeg, durationS: 11})).toBeLessThan(1);
});

test('keeps a gyroscope bias of 2°/s under 7° of drift', () => {
  expect(
    simulateDriftDeg({
      getHeadingDeg: () => 0,
      gyroscopeDegPerS: 2,
      durationS: 60,
    }),
  ).toBeLessThan(7);
});
