import {offsetFromOrigin, ORIGIN} from '../../test/builders';
import {
  buildAddressTags,
  buildNode,
  buildSquare,
  buildWay,
  readElements,
} from '../../test/osmBuilders';
import {getTileKey} from '../geo/tiles';
import {splitIntoTiles} from './splitIntoTiles';

test('returns exactly the requested tiles, empty ones included', () => {
  const data = readElements(
    buildNode(1, [0, 0], buildAddressTags('1')),
    buildNode(2, [900, 0], buildAddressTags('2')),
  );

  expect(splitIntoTiles(data, ['16/1/1', getTileKey(ORIGIN)])).toMatchObject([
    {tileKey: '16/1/1', sources: ['osm'], points: []},
    {tileKey: getTileKey(ORIGIN), points: [{id: 'node/1'}]},
  ]);
});

test('repeats an outline in each tile that it touches, and its address in one', () => {
  const corners = buildSquare([0, 0], 400);
  const tiles = splitIntoTiles(
    readElements(
      buildWay(1, corners, {building: 'yes', ...buildAddressTags('1')}),
    ),
  );

  expect(tiles.map(({outlines}) => outlines.length)).toEqual([1, 1, 1, 1]);
  expect(tiles.flatMap(({points}) => points)).toHaveLength(1);
});

test('omits a street from the tiles inside its bend', () => {
  const street = buildWay(1, buildSquare([0, 0], 2000).slice(0, 3), {
    highway: 'primary',
  });
  const tileKeys = splitIntoTiles(readElements(street)).map(
    ({tileKey}) => tileKey,
  );

  expect(tileKeys).toContain(getTileKey(offsetFromOrigin(1000, 0)));
  expect(tileKeys).not.toContain(getTileKey(offsetFromOrigin(1000, 1000)));
});

test('puts a street across the antimeridian in the last and first columns', () => {
  const geometry = [
    {lat: -16.8, lon: 179.9998},
    {lat: -16.8, lon: -179.9998},
  ];
  const tiles = splitIntoTiles(
    readElements({type: 'way', id: 1, geometry, tags: {highway: 'primary'}}),
  );

  expect(tiles.map(({tileKey}) => tileKey.split('/')[1])).toEqual([
    '65535',
    '0',
  ]);
});
