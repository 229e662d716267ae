import {createLifetime} from '../cache/lifetime';
import {DAY_MS} from '../durations';
import {summarizeArea} from './areaSummary';

const createIndex = (...entries) =>
  new Map(
    entries.map(entry => [
      entry.tileKey,
      {
        isComplete: true,
        pointCount: 10,
        byteCount: 500,
        ...createLifetime(0),
        ...entry,
      },
    ]),
  );

test('adds up only the tiles of the area', () => {
  const index = createIndex({tileKey: 'a'}, {tileKey: 'b'}, {tileKey: 'c'});

  expect(summarizeArea(['a', 'b'], index, 0)).toMatchObject({
    pointCount: 20,
    byteCount: 1000,
  });
});

test.each([
  [0, {status: 'available', remainingDays: 30}],
  [29.5, {status: 'available', remainingDays: 1}],
  [30, {status: 'expired'}],
])('expires with its oldest tile: day %d', (day, expected) => {
  const index = createIndex(
    {tileKey: 'a'},
    {tileKey: 'b', ...createLifetime(5 * DAY_MS)},
  );

  expect(summarizeArea(['a', 'b'], index, day * DAY_MS).availability).toEqual(
    expected,
  );
});

test('is incomplete when a tile is not stored', () => {
  const index = createIndex({tileKey: 'a'});

  expect(summarizeArea(['a', 'b'], index, 0).availability).toEqual({
    status: 'incomplete',
  });
});
