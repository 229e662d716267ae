import * as v from 'valibot';
import {getTileKeysInRadius} from '../../domain/geo/tiles';
import {tileSchema} from '../../models/tile';
import {createDemoTiles} from './demoTown';
import {DEMO_POSES} from './poses';

const tiles = createDemoTiles();

const getTilesAround = ({position}) => {
  const tileKeys = getTileKeysInRadius(position, 300);
  return tiles.filter(({tileKey}) => tileKeys.includes(tileKey));
};

test('every tile satisfies the tile schema', () => {
  expect(tiles.filter(tile => !v.is(tileSchema, tile))).toEqual([]);
});

test('every address has its own id', () => {
  const ids = tiles.flatMap(({points}) => points.map(({id}) => id));

  expect(new Set(ids).size).toBe(ids.length);
});

test('the unmapped lane is covered by tiles without addresses', () => {
  const pointCounts = getTilesAround(DEMO_POSES.unmapped).map(
    ({points}) => points.length,
  );

  expect(new Set(pointCounts)).toEqual(new Set([0]));
});
