import {buildTileWithAddress} from '../../test/fakes/fakeTileSources';
import {limitStorage} from '../../test/fakes/limitedStorage';
import {createMemoryStorage} from '../../test/fakes/memoryStorage';
import {startTileServices} from '../../test/tileServices';

beforeEach(() => jest.useFakeTimers());

const downloadArea = (services, tileCount, overrides = {}) =>
  services.areaDownloader.downloadArea({
    tileKeys: Array.from({length: tileCount}, (_, x) => `16/${x}/20000`),
    minFetchedAtMs: 0,
    onProgress: () => {},
    ...overrides,
  });

const loadAreas = async services =>
  (await services.offlineAreaStore.loadRecords()).records;

test('saves 100 tiles from the shared cache as one named area', async () => {
  const services = startTileServices();

  await downloadArea(services, 100);

  expect(await loadAreas(services)).toMatchObject([{name: 'Linden Street'}]);
  expect((await services.tileCache.loadIndex()).size).toBe(100);
});

test('reports the progress after each batch', async () => {
  const fractions = new Set();

  await downloadArea(startTileServices(), 8, {
    onProgress: ({fraction}) => fractions.add(fraction),
  });

  expect([...fractions]).toEqual([0.5, 1]);
});

test('gets 9 uncovered tiles in one Overpass request', async () => {
  const services = startTileServices();
  services.sharedCache.mockReturnValue(404);

  await downloadArea(services, 9);

  expect(services.overpass).toHaveBeenCalledTimes(1);
});

test.each([
  [404, 'overpassLimit'],
  [503, 'serverError'],
])(
  'does not pass 10 tiles on to Overpass after a %i',
  async (status, expected) => {
    const services = startTileServices();
    services.sharedCache.mockReturnValue(status);

    await expect(downloadArea(services, 10)).rejects.toHaveProperty(
      'reason',
      expected,
    );

    expect(services.overpass).not.toHaveBeenCalled();
  },
);

describe('in Japan', () => {
  const tileKeys = ['16/58213/25806'];

  test('fails while the shared cache is down', async () => {
    const services = startTileServices();
    services.sharedCache.mockReturnValue(503);

    await expect(downloadArea(services, 1, {tileKeys})).rejects.toHaveProperty(
      'reason',
      'serverError',
    );
  });

  test('saves a tile that the shared cache does not cover', async () => {
    const services = startTileServices();
    services.sharedCache.mockReturnValue(404);

    await downloadArea(services, 1, {tileKeys});

    expect(await loadAreas(services)).toMatchObject([{tileKeys}]);
  });
});

describe('after one tile has failed', () => {
  let services;

  beforeEach(async () => {
    services = startTileServices();
    services.sharedCache.mockReturnValueOnce(503);
    services.overpass.mockReturnValueOnce(429);
    await downloadArea(services, 4).catch(() => {});
    services.sharedCache.mockClear();
  });

  test('no area is saved', async () => {
    expect(await loadAreas(services)).toEqual([]);
  });

  test('a retry requests only that tile', async () => {
    await downloadArea(services, 4);

    expect(services.sharedCache.mock.calls).toEqual([['16/0/20000']]);
  });

  test('a retry waits for the Overpass back-off to end', async () => {
    services.sharedCache.mockReturnValue(503);
    const onProgress = jest.fn();

    const retry = downloadArea(services, 4, {onProgress});
    await jest.advanceTimersByTimeAsync(29_000);
    expect(onProgress).toHaveBeenLastCalledWith({
      fraction: 0.75,
      isWaiting: true,
    });

    await jest.advanceTimersByTimeAsync(1000);
    expect(await retry).not.toBeNull();
  });
});

test('stops requesting and saves nothing when it is cancelled', async () => {
  const services = startTileServices();
  services.sharedCache.mockReturnValue(new Promise(() => {}));
  const download = downloadArea(services, 8);
  await jest.advanceTimersByTimeAsync(0);

  services.areaDownloader.cancelDownload();

  expect(await download).toBeNull();
  expect(services.sharedCache).toHaveBeenCalledTimes(4);
  expect(services.overpass).not.toHaveBeenCalled();
  expect(await loadAreas(services)).toEqual([]);
});

test('stops at the first batch that does not fit in the storage', async () => {
  const services = startTileServices({
    storage: limitStorage(createMemoryStorage(), 1500),
  });

  await expect(downloadArea(services, 100)).rejects.toHaveProperty(
    'reason',
    'storageError',
  );

  expect(services.sharedCache).toHaveBeenCalledTimes(4);
});

test('keeps its tiles when the cache is cleared meanwhile', async () => {
  const services = startTileServices();

  await downloadArea(services, 8, {
    onProgress: () => services.tileRepository.removeUnpinnedTiles(),
  });

  expect((await services.tileCache.loadIndex()).size).toBe(8);
});

test('refreshes the tiles of an area without adding a second area', async () => {
  const services = startTileServices();
  const {id} = await downloadArea(services, 1);
  jest.advanceTimersByTime(1000);
  services.sharedCache.mockImplementation(tileKey =>
    buildTileWithAddress(tileKey, '19'),
  );

  await downloadArea(services, 1, {minFetchedAtMs: Date.now()});

  const {tile} = await services.tileCache.readTile('16/0/20000');
  expect(tile.points).toMatchObject([{houseNumber: '19'}]);
  expect(await loadAreas(services)).toMatchObject([{id}]);
});

test('downloads a recent tile again if the shared cache was down then', async () => {
  const services = startTileServices();
  services.sharedCache.mockReturnValueOnce(503);
  await downloadArea(services, 1);
  jest.advanceTimersByTime(1000);

  await downloadArea(services, 1);

  expect(await services.tileCache.readTile('16/0/20000')).toHaveProperty(
    'source',
    'sharedCache',
  );
});
