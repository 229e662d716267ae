import fc from 'fast-check';
import {projectAlongHeading} from './geodesy';
import {getTileKey, getTileKeysInRadius, parseTileKey} from './tiles';

test('includes the tile of a house just across a tile edge', () => {
  const user = {lat: 35.68, lng: 139.7625};
  const house = {lat: 35.68, lng: 139.7627};

  expect(getTileKeysInRadius(user, 25)).toEqual([
    getTileKey(user),
    getTileKey(house),
  ]);
});

test('loads only columns 65535 and 0 at the antimeridian', () => {
  const tileKeys = getTileKeysInRadius({lat: -16.8, lng: 179.9998}, 100);

  expect(new Set(tileKeys.map(tileKey => parseTileKey(tileKey).x))).toEqual(
    new Set([65535, 0]),
  );
});

test('every position within the radius is in a returned tile', () => {
  fc.assert(
    fc.property(
      fc.record({
        lat: fc.double({min: -75, max: 75, noNaN: true}),
        lng: fc.double({min: -180, max: 180, noNaN: true}),
      }),
      fc.integer({min: 25, max: 300}),
      fc.integer({min: 0, max: 359}),
      (center, radiusM, headingDeg) => {
        const position = projectAlongHeading(center, headingDeg, radiusM - 0.1);

        expect(getTileKeysInRadius(center, radiusM)).toContain(
          getTileKey(position),
        );
      },
    ),
  );
});
