import {DAY_MS} from '../../domain/durations';
import {getTileBounds} from '../../domain/geo/tiles';
import {
  buildAddressPoint,
  buildTile,
  offsetFromOrigin,
} from '../../test/builders';
import {buildTileWithAddress} from '../../test/fakes/fakeTileSources';
import {limitStorage} from '../../test/fakes/limitedStorage';
import {createMemoryStorage} from '../../test/fakes/memoryStorage';
import {
  getSceneState,
  moveUser,
  startTileServices,
  TILE_CENTER,
} from '../../test/tileServices';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

const getNumbers = services =>
  getSceneState(services).scene?.points.map(point => point.houseNumber);

/** Visits TILE_CENTER, whose house is number 17, and restarts after `dayCount` days. */
const restartAfterVisit = async dayCount => {
  const services = startTileServices();
  await moveUser(services, TILE_CENTER);
  jest.setSystemTime(Date.now() + dayCount * DAY_MS);
  return startTileServices({storage: services.storage});
};

const startWithoutServers = () => {
  const services = startTileServices();
  services.sharedCache.mockReturnValue(503);
  services.overpass.mockReturnValue(504);
  return services;
};

test("asks Overpass for the user's tile, and then for the other three in one request", async () => {
  const services = startTileServices();
  services.sharedCache.mockReturnValue(404);
  const completeFromOverpass = jest.spyOn(
    services.tileDownloader,
    'completeFromOverpass',
  );
  const {north, west} = getTileBounds(TILE_CENTER.tileKey);

  await moveUser(services, {lat: north - 0.0001, lng: west + 0.0001});

  const batches = completeFromOverpass.mock.calls.map(([tiles]) => tiles);
  expect(batches).toMatchObject([
    [{tileKey: TILE_CENTER.tileKey}],
    [{}, {}, {}],
  ]);
  expect(services.overpass).toHaveBeenCalledTimes(2);
});

test('sends no request for a tile that is 6 days old', async () => {
  const services = await restartAfterVisit(6);

  await moveUser(services, TILE_CENTER);

  expect(getNumbers(services)).toEqual(['17']);
  expect(services.sharedCache).not.toHaveBeenCalled();
});

test('shows a tile that is 8 days old while it is refreshed', async () => {
  const services = await restartAfterVisit(8);
  services.sharedCache.mockImplementation(
    tileKey =>
      new Promise(resolve =>
        setTimeout(resolve, 1000, buildTileWithAddress(tileKey, '19')),
      ),
  );

  await moveUser(services, TILE_CENTER);
  expect(getNumbers(services)).toEqual(['17']);

  await jest.advanceTimersByTimeAsync(1000);
  expect(getNumbers(services)).toEqual(['19']);
});

test.each([
  [29, 'ok'],
  [30, 'failed'],
])(
  'offline with a tile that is %i days old, the status is %s',
  async (dayCount, expected) => {
    const services = await restartAfterVisit(dayCount);
    services.isOnline.setValue(false);

    await moveUser(services, TILE_CENTER);

    expect(getSceneState(services).status).toBe(expected);
  },
);

test('downloads a tile again when its row is corrupt', async () => {
  const services = await restartAfterVisit(1);
  await services.storage.setItem(`tile/${TILE_CENTER.tileKey}/0`, '{');

  await moveUser(services, TILE_CENTER);

  expect(getNumbers(services)).toEqual(['17']);
});

test('shows a tile that cannot be stored', async () => {
  const services = startTileServices({
    storage: limitStorage(createMemoryStorage(), 0),
  });

  await moveUser(services, TILE_CENTER);

  expect(getNumbers(services)).toEqual(['17']);
});

describe('after the cache is cleared', () => {
  let services;

  const readOwnTile = () => services.tileCache.readTile(TILE_CENTER.tileKey);

  beforeEach(async () => {
    services = startTileServices();
    await moveUser(services, TILE_CENTER);
    await services.tileRepository.removeUnpinnedTiles();
  });

  test('the numbers in use stay', () => {
    expect(getNumbers(services)).toEqual(['17']);
  });

  test('nothing is stored while the user is stationary', async () => {
    await moveUser(services, TILE_CENTER);
    await jest.advanceTimersByTimeAsync(120_000);

    expect(await readOwnTile()).toBeNull();
  });

  test('the tile in use is stored when the user returns to the app', async () => {
    services.nearbySceneLoader.stopLoading();
    await moveUser(services, TILE_CENTER);

    expect(await readOwnTile()).not.toBeNull();
  });
});

test('recovers at once when the network returns', async () => {
  const services = startTileServices();
  services.isOnline.setValue(false);
  await moveUser(services, TILE_CENTER);

  services.isOnline.setValue(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(getSceneState(services).status).toBe('ok');
});

test('recovers by timer when the network never went down', async () => {
  const services = startWithoutServers();
  await moveUser(services, TILE_CENTER);
  expect(getSceneState(services).status).toBe('failed');

  services.overpass.mockReturnValue({elements: []});
  await jest.advanceTimersByTimeAsync(31_000);

  expect(getSceneState(services).status).toBe('ok');
});

test('does not repeat a failed request on each position fix', async () => {
  const services = startWithoutServers();

  for (let second = 0; second < 20; second++) {
    await moveUser(services, {
      ...TILE_CENTER,
      lng: TILE_CENTER.lng + second * 1e-5,
    });
    await jest.advanceTimersByTimeAsync(1000);
  }

  expect(services.sharedCache).toHaveBeenCalledTimes(1);
});

test('leaves no timer running when it is stopped', async () => {
  const services = startWithoutServers();
  await moveUser(services, TILE_CENTER);

  services.nearbySceneLoader.stopLoading();
  await jest.advanceTimersByTimeAsync(0);

  expect(jest.getTimerCount()).toBe(0);
});

test('does not wait for a request that a jump made obsolete', async () => {
  const services = startTileServices();
  services.sharedCache.mockReturnValueOnce(new Promise(() => {}));
  await moveUser(services, TILE_CENTER);

  await moveUser(services, offsetFromOrigin(5000, 0));

  expect(getSceneState(services).status).toBe('ok');
});

test('shows survey data at once, and keeps asking Overpass for the rest', async () => {
  const services = startWithoutServers();
  const point = buildAddressPoint({houseNumber: '5-3', source: 'survey'});
  services.sharedCache.mockReturnValue(
    buildTile({sources: ['survey'], points: [point]}),
  );

  await moveUser(services, TILE_CENTER);
  const {scene} = getSceneState(services);
  await jest.advanceTimersByTimeAsync(31_000);

  expect(getNumbers(services)).toEqual(['5-3']);
  expect(getSceneState(services).scene).toBe(scene);
  expect(services.overpass).toHaveBeenCalledTimes(2);
});

test('gets survey numbers at the first retry after a shared cache outage', async () => {
  const services = startTileServices();
  const point = buildAddressPoint({houseNumber: '5-3', source: 'survey'});
  services.sharedCache
    .mockReturnValueOnce(503)
    .mockReturnValue(buildTile({sources: ['survey'], points: [point]}));
  await moveUser(services, TILE_CENTER);

  await jest.advanceTimersByTimeAsync(31_000);

  expect(getNumbers(services)).toContain('5-3');
});

test('asks Overpass only once during a shared cache outage', async () => {
  const services = startTileServices();
  services.sharedCache.mockReturnValue(503);
  await moveUser(services, TILE_CENTER);

  await jest.advanceTimersByTimeAsync(120_000);

  expect(services.overpass).toHaveBeenCalledTimes(1);
});

test('asks the shared cache only once for a tile that it does not cover', async () => {
  const services = startTileServices();
  services.sharedCache.mockReturnValue(404);
  await moveUser(services, TILE_CENTER);

  await jest.advanceTimersByTimeAsync(120_000);

  expect(services.sharedCache).toHaveBeenCalledTimes(1);
});

test('finishes the download in flight when it is stopped', async () => {
  const services = startTileServices();
  services.sharedCache.mockImplementation(
    tileKey =>
      new Promise(resolve =>
        setTimeout(resolve, 1000, buildTileWithAddress(tileKey)),
      ),
  );
  await moveUser(services, TILE_CENTER);

  services.nearbySceneLoader.stopLoading();
  await jest.advanceTimersByTimeAsync(1000);

  expect(getNumbers(services)).toEqual(['17']);
});
