import {
  buildAddressPoint,
  buildTile,
  offsetFromOrigin,
} from '../../test/builders';
import {mergeTiles} from './mergeTiles';

const OSM_TILE = buildTile({
  points: [buildAddressPoint({id: 'node/1', houseNumber: '17'})],
});

test.each([
  ['osm', 'another number', {houseNumber: '19'}, false],
  ['survey', 'the same number', {}, true],
  ['sharedCache', 'another number', {houseNumber: '19'}, true],
  ['sharedCache', 'the same id', {id: 'node/1', houseNumber: '19'}, false],
  ['sharedCache', 'the same number 5 m away', offsetFromOrigin(5, 0), false],
  ['sharedCache', 'the same number 50 m away', offsetFromOrigin(50, 0), true],
])('a point from %s with %s', (source, _name, overrides, isKept) => {
  const point = buildAddressPoint({id: 'other', source, ...overrides});

  const {points} = mergeTiles(
    OSM_TILE,
    buildTile({sources: [], points: [point]}),
  );

  expect(points.includes(point)).toBe(isKept);
});

test('an empty Overpass tile keeps the data of a partly covered tile', () => {
  const points = [buildAddressPoint({source: 'osm'})];

  expect(
    mergeTiles(buildTile(), buildTile({sources: [], points})),
  ).toMatchObject({
    sources: ['osm'],
    points,
  });
});
