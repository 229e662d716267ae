import fc from 'fast-check';
import {createCountryLookup, getCountryCode} from './countryLookup';

test.each([
  ['GB', 51.46, -2.56],
  ['JP', 35.68, 139.77],
  ['US', 45.4, -122.26],
  ['FR', 48.58, 7.77],
  ['DE', 48.57, 7.82],
  ['PR', 18.4, -66.06],
  [undefined, 30, -40],
])('finds %s at %d, %d', (expected, lat, lng) => {
  expect(getCountryCode({lat, lng})).toBe(expected);
});

test('the cached lookup equals the exact one where three countries meet', () => {
  const getCachedCountryCode = createCountryLookup();
  const offsetDeg = fc.integer({min: -200, max: 200}).map(value => value / 1e4);
  fc.assert(
    fc.property(offsetDeg, offsetDeg, (north, east) => {
      const position = {lat: 47.59 + north, lng: 7.59 + east};

      expect(getCachedCountryCode(position)).toBe(getCountryCode(position));
    }),
  );
});
