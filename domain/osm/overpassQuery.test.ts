import {getTileBounds} from '../geo/tiles';
import {createOverpassQuery} from './overpassQuery';

const listBoxes = query =>
  [...new Set(query.match(/(?<=\()[-\d.,]+(?=\))/g))].map(box =>
    box.split(',').map(Number),
  );

test('declares the JSON format and the timeout', () => {
  expect(createOverpassQuery(['16/32301/21803'], 25)).toMatch(
    /^\[out:json\]\[timeout:25\];/,
  );
});

test('covers the whole tile, in the order south, west, north, east', () => {
  const bounds = getTileBounds('16/32301/21803');
  const [[south, west, north, east]] = listBoxes(
    createOverpassQuery(['16/32301/21803'], 25),
  );
  const marginsDeg = [
    bounds.south - south,
    bounds.west - west,
    north - bounds.north,
    east - bounds.east,
  ];

  expect(Math.min(...marginsDeg)).toBeGreaterThan(0);
  expect(Math.max(...marginsDeg)).toBeLessThan(0.0005);
});

test('gives tiles on both sides of the antimeridian a valid box each', () => {
  const [last, first] = listBoxes(
    createOverpassQuery(['16/65535/35871', '16/0/35871'], 25),
  );

  expect([last[3], first[1]]).toEqual([180, -180]);
});
