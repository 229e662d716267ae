import fc from 'fast-check';
import {getDistanceM, projectAlongHeading} from './geodesy';
import {createLocalFrame, toCoordinates, toLocalPoint} from './localFrame';

const origins = fc.record({
  lat: fc.double({min: -70, max: 70, noNaN: true}),
  lng: fc.double({min: -180, max: 180, noNaN: true}),
});

test('measures ground metres, not Mercator units, at latitude 60°', () => {
  const user = {lat: 60, lng: 10};
  const house = projectAlongHeading(user, 90, 80);

  expect(toLocalPoint(createLocalFrame(user), house).east).toBeCloseTo(80, 2);
});

test('places a house across the antimeridian 42.6 m east', () => {
  const frame = createLocalFrame({lat: -16.8, lng: 179.9998});

  expect(toLocalPoint(frame, {lat: -16.8, lng: -179.9998}).east).toBeCloseTo(
    42.6,
    1,
  );
});

test('agrees with Turf within 5 cm up to 300 m', () => {
  fc.assert(
    fc.property(
      origins,
      fc.integer({min: 0, max: 359}),
      fc.integer({min: 1, max: 300}),
      (origin, headingDeg, distanceM) => {
        const {east, north} = toLocalPoint(
          createLocalFrame(origin),
          projectAlongHeading(origin, headingDeg, distanceM),
        );

        expect(Math.hypot(east, north)).toBeCloseTo(distanceM, 1);
      },
    ),
  );
});

test('toCoordinates inverts toLocalPoint', () => {
  fc.assert(
    fc.property(
      origins,
      fc.integer({min: 0, max: 359}),
      (origin, headingDeg) => {
        const frame = createLocalFrame(origin);
        const position = projectAlongHeading(origin, headingDeg, 300);

        expect(
          getDistanceM(
            position,
            toCoordinates(frame, toLocalPoint(frame, position)),
          ),
        ).toBeLessThan(0.001);
      },
    ),
  );
});
