import fc from 'fast-check';
import {degreesToRadians, getAngleDifferenceDeg} from './angles';
import {createOrientation, getCameraAxes} from './orientation';
import {
  createViewport,
  getScreenPointBearingDeg,
  projectToScreen,
} from './projection';

const facingNorth = getCameraAxes(createOrientation(0, 0));
// A 3:4 frame that is 52° wide.
const viewport = createViewport(
  390,
  844,
  0.375 / Math.tan(degreesToRadians(26)),
);

const projectBearing = (axes, bearingDeg) =>
  projectToScreen(
    axes,
    viewport,
    20 * Math.sin(degreesToRadians(bearingDeg)),
    20 * Math.cos(degreesToRadians(bearingDeg)),
    0,
  );

test('draws a house 10° right at 114 dp right of centre in a cropped frame', () => {
  expect(projectBearing(facingNorth, 10).x - 195).toBeCloseTo(114, 0);
});

test('does not draw a house behind the camera', () => {
  expect(projectBearing(facingNorth, 180)).toBeNull();
});

test('does not draw a NaN position', () => {
  expect(projectToScreen(facingNorth, viewport, NaN, 20, 0)).toBeNull();
});

test('keeps the house aimed at in the centre when the phone is rolled 20°', () => {
  const {x, y} = projectBearing(
    getCameraAxes(createOrientation(100, 0, 20)),
    100,
  );

  expect([Math.round(x), Math.round(y)]).toEqual([195, 422]);
});

test('getScreenPointBearingDeg inverts projectToScreen', () => {
  const offsetsDeg = fc.integer({min: -30, max: 30});
  fc.assert(
    fc.property(
      fc.integer({min: 0, max: 359}),
      offsetsDeg,
      offsetsDeg,
      offsetsDeg,
      (headingDeg, pitchDeg, rollDeg, offsetDeg) => {
        const axes = getCameraAxes(
          createOrientation(headingDeg, pitchDeg, rollDeg),
        );
        const screenPoint = projectBearing(axes, headingDeg + offsetDeg);

        expect(
          getAngleDifferenceDeg(
            headingDeg,
            getScreenPointBearingDeg(axes, viewport, screenPoint),
          ),
        ).toBeCloseTo(offsetDeg);
      },
    ),
  );
});
