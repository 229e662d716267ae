import fc from 'fast-check';
import {
  getDirection,
  getSectorBox,
  getSegmentsDistanceM,
  translatePoint,
} from './planar';
import {findCrossings, getPolygonDistanceM, isInsidePolygon} from './polygon';

const toEdges = vertices =>
  vertices.map((start, index) => ({
    start,
    end: vertices[(index + 1) % vertices.length],
  }));

const createSquare = halfSide =>
  toEdges([
    {east: -halfSide, north: -halfSide},
    {east: halfSide, north: -halfSide},
    {east: halfSide, north: halfSide},
    {east: -halfSide, north: halfSide},
  ]);

// Small integers make lines pass through vertices and along edges.
const points = fc.record({
  east: fc.integer({min: -6, max: 6}),
  north: fc.integer({min: -6, max: 6}),
});
const polygons = fc.array(points, {minLength: 3}).map(toEdges);
const directions = fc
  .integer({min: 0, max: 23})
  .map(step => getDirection(15 * step));

test('a line leaves a polygon as often as it enters', () => {
  fc.assert(
    fc.property(polygons, points, directions, (edges, origin, direction) => {
      expect(findCrossings(edges, origin, direction).length % 2).toBe(0);
    }),
  );
});

test('each crossing lies on its edge', () => {
  fc.assert(
    fc.property(polygons, points, directions, (edges, origin, direction) => {
      for (const {edge, distanceM} of findCrossings(edges, origin, direction)) {
        expect(
          getSegmentsDistanceM(
            [edge],
            translatePoint(origin, direction, distanceM),
          ),
        ).toBeCloseTo(0);
      }
    }),
  );
});

test('a courtyard is outside', () => {
  expect(
    isInsidePolygon([...createSquare(10), ...createSquare(4)], {
      east: 0,
      north: 0,
    }),
  ).toBe(false);
});

test.each([
  [{east: 1, north: 1}, 0],
  [{east: 0, north: 7}, 2],
  [{east: 8, north: 9}, 5],
])('the distance from %j to a 10 m square is %d m', (point, distanceM) => {
  expect(getPolygonDistanceM(createSquare(5), point)).toBe(distanceM);
});

test('the box of a sector contains all of it', () => {
  const fractions = fc.double({min: 0, max: 1, noNaN: true});
  fc.assert(
    fc.property(
      points,
      fc.integer({min: -360, max: 360}),
      fc.integer({min: 0, max: 150}),
      fractions,
      fc.integer({min: 20, max: 50}),
      (center, fromDeg, widthDeg, fraction, distanceM) => {
        const {min, max} = getSectorBox(
          center,
          fromDeg,
          fromDeg + widthDeg,
          20,
          50,
          1e-9,
        );
        const {east, north} = translatePoint(
          center,
          getDirection(fromDeg + fraction * widthDeg),
          distanceM,
        );

        expect(
          Math.min(
            east - min.east,
            max.east - east,
            north - min.north,
            max.north - north,
          ),
        ).toBeGreaterThanOrEqual(0);
      },
    ),
  );
});
