import fc from 'fast-check';
import {getTileKeysInBounds} from '../geo/tiles';
import {planArea} from './areaPlan';

const TILE_DEG = 360 / 65536;

/** Touches exactly `columnCount` × `rowCount` tiles at the equator. */
const createBounds = (columnCount, rowCount) => ({
  west: 0.5 * TILE_DEG,
  south: 0.5 * TILE_DEG,
  east: (columnCount - 0.4) * TILE_DEG,
  north: (rowCount - 0.4) * TILE_DEG,
});

test.each([
  [10, 10, true, 'ok'],
  [101, 1, true, 'tooLarge'],
  [3, 3, false, 'ok'],
  [5, 2, false, 'tooLarge'],
])(
  'plans %i × %i tiles with hasSharedCache %s as %s',
  (columnCount, rowCount, hasSharedCache, expected) => {
    expect(
      planArea(createBounds(columnCount, rowCount), hasSharedCache).status,
    ).toBe(expected);
  },
);

test.each([
  ['the whole world', {west: -180, south: -90, east: 180, north: 90}],
  [
    'one row of tiles around the world',
    {west: -180, south: 1, east: 180, north: 1},
  ],
])('refuses %s', (_name, bounds) => {
  expect(planArea(bounds, true).status).toBe('tooLarge');
});

test('plans an area across the antimeridian', () => {
  const plan = planArea(
    {west: 179.999, south: -16.8, east: -179.999, north: -16.8},
    false,
  );

  expect(plan.tileKeys.map(tileKey => tileKey.split('/')[1])).toEqual([
    '65535',
    '0',
  ]);
});

test('gives 1.5 km² for 2 × 2 tiles at the equator', () => {
  expect(planArea(createBounds(2, 2), false).areaKm2).toBeCloseTo(1.5, 1);
});

test('refuses exactly the areas that have more tiles than the limit', () => {
  const createDegrees = (min, max) =>
    fc.integer({min: min * 1e5, max: max * 1e5}).map(units => units / 1e5);
  const span = createDegrees(0, 0.03);

  fc.assert(
    fc.property(
      createDegrees(-179, 179),
      createDegrees(-70, 70),
      span,
      span,
      (west, south, width, height) => {
        const bounds = {west, south, east: west + width, north: south + height};

        expect(planArea(bounds, false).status === 'tooLarge').toBe(
          getTileKeysInBounds(bounds).length > 9,
        );
      },
    ),
  );
});
