import fc from 'fast-check';
import {
  formatTileKey,
  getTileBounds,
  getTileIndex,
} from '../../domain/geo/tiles';
import {getDistanceM, projectAlongHeading} from '../../domain/geo/geodesy';
import {parseBoundingBox} from './boundary';
import {computeCoverage} from './coverage';

const isCovered = (rings, position) => {
  const {x, y} = getTileIndex(position);
  return computeCoverage(rings).some(
    run => run.y === y && run.min_x <= x && x <= run.max_x,
  );
};

test.each([
  [{lat: 0.02, lng: 0.02}, true],
  [{lat: 0.02, lng: 0.0999}, false],
  [{lat: 0.05, lng: 0.05}, false],
  [{lat: 0.05, lng: 0.08}, true],
])(
  'in a box with a central hole, the tile at %j is covered: %s',
  (position, expected) => {
    const hole = {...parseBoundingBox('0.04,0.04,0.06,0.06'), isHole: true};

    expect(isCovered([parseBoundingBox('0,0,0.1,0.1'), hole], position)).toBe(
      expected,
    );
  },
);

test('the box of the whole world covers a tile in Tokyo', () => {
  expect(
    isCovered([parseBoundingBox('-180,-90,180,90')], {lat: 35.68, lng: 139.76}),
  ).toBe(true);
});

test('every covered tile lies wholly inside a circular boundary', () => {
  const centers = fc.record({
    lat: fc.integer({min: -70, max: 70}),
    lng: fc.integer({min: -170, max: 170}),
  });
  fc.assert(
    fc.property(
      centers,
      fc.integer({min: 1500, max: 5000}),
      (center, radiusM) => {
        const vertices = Array.from({length: 36}, (_, index) =>
          projectAlongHeading(center, 10 * index, radiusM),
        );

        const cornerDistancesM = computeCoverage([{vertices, isHole: false}])
          .flatMap(({y, min_x, max_x}) =>
            [min_x, max_x].map(x => getTileBounds(formatTileKey({x, y}))),
          )
          .flatMap(({west, south, east, north}) =>
            [west, east].flatMap(lng => [
              {lat: south, lng},
              {lat: north, lng},
            ]),
          )
          .map(corner => getDistanceM(center, corner));

        expect(Math.max(...cornerDistancesM)).toBeLessThan(radiusM + 1);
        expect(Math.max(...cornerDistancesM)).toBeGreaterThan(radiusM - 900);
      },
    ),
  );
});
