import fc from 'fast-check';
import {createOrientation, getCameraAxes} from '../../domain/geo/orientation';
import {createViewport, projectToScreen} from '../../domain/geo/projection';
import {
  createProjector,
  EYE_HEIGHT_M,
  FOCAL_LENGTH_RATIO,
} from './pinholeCamera';

const eye = {east: 0, north: 0};
const offsetM = fc.integer({min: -50, max: 50});

test("agrees with the app's projection to 0.01 px", () => {
  fc.assert(
    fc.property(
      fc.integer({min: 0, max: 359}),
      fc.integer({min: -90, max: 90}),
      fc.record({east: offsetM, north: offsetM, up: offsetM}),
      (headingDeg, pitchDeg, point) => {
        const expected = projectToScreen(
          getCameraAxes(createOrientation(headingDeg, pitchDeg)),
          createViewport(390, 754, FOCAL_LENGTH_RATIO),
          point.east,
          point.north,
          point.up - EYE_HEIGHT_M,
        );
        fc.pre(expected !== null);

        const [[x, y]] = createProjector(
          {eye, headingDeg, pitchDeg},
          390,
          754,
        )([point]);

        expect(Math.hypot(x - expected.x, y - expected.y)).toBeLessThan(0.01);
      },
    ),
  );
});

test('projects nothing of a polygon behind the camera', () => {
  const projectPolygon = createProjector(
    {eye, headingDeg: 0, pitchDeg: 0},
    390,
    754,
  );

  expect(
    projectPolygon(
      [-1, 0, 1].map(east => ({east, north: -5, up: east * east})),
    ),
  ).toEqual([]);
});
