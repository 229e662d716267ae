import {buildAddressPoint, buildTile} from '../../test/builders';
import {getAreaName} from './areaName';

test('names an area after the street with the most addresses', () => {
  const points = ['Elm Road', 'Oak Street', 'Oak Street'].map(street =>
    buildAddressPoint({street}),
  );

  expect(getAreaName([buildTile({points})])).toBe('Oak Street');
});

test.each([
  ['日本橋三丁目8-16', '8-16', '日本橋三丁目'],
  ['Kleindorf 12', '12', 'Kleindorf'],
])(
  'names an area without streets after the place in %s',
  (shortAddress, houseNumber, expected) => {
    const points = [
      buildAddressPoint({street: undefined, shortAddress, houseNumber}),
    ];

    expect(getAreaName([buildTile({points})])).toBe(expected);
  },
);

test('names an area without addresses after a mapped street', () => {
  const streets = [
    {id: 'way/1', name: 'Moor Lane', kind: 'road', path: [0, 0, 1, 1]},
  ];

  expect(getAreaName([buildTile({streets})])).toBe('Moor Lane');
});

test('gives an empty name to an area without data', () => {
  expect(getAreaName([buildTile()])).toBe('');
});
