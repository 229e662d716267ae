import fc from 'fast-check';
import {DAY_MS} from '../../domain/durations';
import {buildAddressPoint, buildTile} from '../../test/builders';
import {buildTileWithAddress} from '../../test/fakes/fakeTileSources';
import {limitStorageToContents} from '../../test/fakes/limitedStorage';
import {createMemoryStorage} from '../../test/fakes/memoryStorage';
import {buildLoadedTile} from '../../test/tileServices';
import {createTileCache} from './tileCache';
import {encodeTileBody} from './tileRows';

const [FIRST, SECOND, THIRD] = ['16/1/1', '16/2/1', '16/3/1'];
const ROOM_FOR_TWO_TILES =
  2.5 * encodeTileBody(buildTileWithAddress(FIRST)).length;

let storage;

beforeEach(() => {
  jest.useFakeTimers();
  storage = createMemoryStorage();
});

const openCache = ({pinnedKeys = [], maxByteCount} = {}) =>
  createTileCache(
    {storage, clock: {getTimeMs: () => Date.now()}},
    async () => new Set(pinnedKeys),
    maxByteCount,
  );

const writeTiles = async (cache, ...tileKeys) => {
  for (const tileKey of tileKeys) {
    await cache.writeTile(buildLoadedTile(buildTileWithAddress(tileKey)));
    jest.advanceTimersByTime(1000);
  }
};

const listStoredKeys = async () => [...(await openCache().loadIndex()).keys()];

test.each([
  [30 * DAY_MS - 1, true],
  [30 * DAY_MS, false],
])(
  'serves a tile at an age of %i ms after a restart: %s',
  async (ageMs, expected) => {
    await openCache().writeTile(buildLoadedTile(buildTileWithAddress(FIRST)));

    jest.advanceTimersByTime(ageMs);

    expect((await openCache().readTile(FIRST)) !== null).toBe(expected);
  },
);

test('removes expired tiles at the next write', async () => {
  await writeTiles(openCache(), FIRST);
  jest.advanceTimersByTime(31 * DAY_MS);

  await writeTiles(openCache(), SECOND);

  expect(await listStoredKeys()).toEqual([SECOND]);
});

test('evicts the least recently used tile, also across restarts', async () => {
  await writeTiles(openCache(), FIRST, SECOND);
  await openCache().readTile(FIRST);

  await writeTiles(openCache({maxByteCount: ROOM_FOR_TWO_TILES}), THIRD);

  expect(await listStoredKeys()).toEqual([FIRST, THIRD]);
});

test('does not count pinned tiles against the size cap', async () => {
  await writeTiles(
    openCache({pinnedKeys: [FIRST], maxByteCount: ROOM_FOR_TWO_TILES}),
    FIRST,
    SECOND,
    THIRD,
  );

  expect(await listStoredKeys()).toEqual([FIRST, SECOND, THIRD]);
});

test('does not evict a pinned tile for another tile when the storage is full', async () => {
  await writeTiles(openCache(), FIRST);
  storage = await limitStorageToContents(storage);

  await expect(
    writeTiles(openCache({pinnedKeys: [FIRST]}), SECOND),
  ).rejects.toThrow('full');

  expect(await listStoredKeys()).toEqual([FIRST]);
});

test('removes only unpinned tiles, and no other row', async () => {
  await storage.setItem('bookmark/1', 'kept');
  const cache = openCache({pinnedKeys: [SECOND]});
  await writeTiles(cache, FIRST, SECOND);

  await cache.removeUnpinnedTiles();

  expect(await storage.getAllKeys()).toEqual([
    'bookmark/1',
    `tile/${SECOND}/0`,
    `tileEntry/${SECOND}`,
  ]);
});

// The two prefixes put the row boundary on either half of a surrogate pair.
test.each(['', 'x'])(
  'stores a 3 MB tile in UTF-8 rows of under 2 MB, prefix %j',
  async prefix => {
    const houseName = prefix + '𠮷'.repeat(750_000);
    const tile = buildTile({points: [buildAddressPoint({houseName})]});
    await openCache().writeTile(buildLoadedTile(tile));

    for (const key of await storage.getAllKeys()) {
      const bytes = Buffer.from(await storage.getItem(key));
      expect(bytes.length).toBeLessThan(2_000_000);
      await storage.setItem(key, bytes.toString());
    }

    const stored = await openCache().readTile(tile.tileKey);
    expect(stored.tile.points[0].houseName === houseName).toBe(true);
  },
);

describe.each([`tile/${FIRST}/0`, `tileEntry/${FIRST}`])('row %s', key => {
  test.each([
    ['is truncated', row => row.slice(0, 40)],
    ['has another shape', () => '{"version":1,"data":{}}'],
    [
      'has an unknown version',
      row => row.replace('"version":1', '"version":2'),
    ],
  ])('is removed with its tile when it %s', async (_name, corruptRow) => {
    await writeTiles(openCache(), FIRST);
    await storage.setItem(key, corruptRow(await storage.getItem(key)));

    expect(await openCache().readTile(FIRST)).toBeNull();
    expect(await listStoredKeys()).toEqual([]);
    expect(await storage.getAllKeys()).toEqual([]);
  });
});

test('loads the index again after a failed read', async () => {
  await writeTiles(openCache(), FIRST);
  jest
    .spyOn(storage, 'getAllKeys')
    .mockRejectedValueOnce(new Error('I/O error'));
  const cache = openCache();

  await expect(cache.loadIndex()).rejects.toThrow('I/O error');

  expect((await cache.loadIndex()).has(FIRST)).toBe(true);
});

test('lists only readable tiles, and keeps no other row, after a kill at any write', async () => {
  const anyTileKeys = fc.array(fc.constantFrom(FIRST, SECOND, THIRD));

  await fc.assert(
    fc.asyncProperty(anyTileKeys, fc.nat(12), async (tileKeys, writeLimit) => {
      const disk = createMemoryStorage();
      let writeCount = 0;
      const dropAfterKill = write => async rows =>
        writeCount++ < writeLimit && write(rows);
      storage = {
        ...disk,
        setMany: dropAfterKill(disk.setMany),
        removeMany: dropAfterKill(disk.removeMany),
      };
      await writeTiles(
        openCache({maxByteCount: ROOM_FOR_TWO_TILES}),
        ...tileKeys,
      );

      storage = disk;
      const storedKeys = await listStoredKeys();

      expect(
        await Promise.all(storedKeys.map(openCache().readTile)),
      ).not.toContain(null);
      expect(await disk.getAllKeys()).toHaveLength(2 * storedKeys.length);
    }),
  );
});
