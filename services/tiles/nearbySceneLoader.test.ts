import {getTileBounds, getTileKey} from '../../domain/geo/tiles';
import {findNearestAddresses} from '../../domain/scene/sceneQueries';
import {
  buildAddressPoint,
  buildTile,
  offsetFromOrigin,
  ORIGIN,
} from '../../test/builders';
import {buildTileWithAddress} from '../../test/fakes/fakeTileSources';
import {
  buildLoadedTile,
  getSceneState,
  moveUser,
  startTileServices,
  TILE_CENTER,
} from '../../test/tileServices';

beforeEach(() => jest.useFakeTimers());

const serveOneHouse = (services, position) => {
  const point = buildAddressPoint(position);
  services.sharedCache.mockImplementation(tileKey =>
    buildTile({tileKey, points: tileKey === point.tileKey ? [point] : []}),
  );
};

test('finds a house 18 m away in the next tile', async () => {
  const user = {lat: 35.68, lng: 139.7625};
  const house = {lat: 35.68, lng: 139.7627};
  const services = startTileServices();
  serveOneHouse(services, house);

  await moveUser(services, user);

  expect(getTileKey(house)).not.toBe(getTileKey(user));
  expect(
    findNearestAddresses(getSceneState(services).scene, user, 100, 20),
  ).toMatchObject([{distanceM: expect.closeTo(18, 0)}]);
});

test('loads only columns 65535 and 0 at the antimeridian', async () => {
  const services = startTileServices();

  await moveUser(services, {lat: -16.8, lng: 179.9998});

  const columns = services.sharedCache.mock.calls.map(
    ([tileKey]) => tileKey.split('/')[1],
  );
  expect(new Set(columns)).toEqual(new Set(['65535', '0']));
});

test('includes a stored tile within 300 m without downloading it', async () => {
  const services = startTileServices();
  const nextKey = getTileKey({...TILE_CENTER, lng: TILE_CENTER.lng + 0.004});
  await services.tileCache.writeTile(
    buildLoadedTile(buildTileWithAddress(nextKey, '31')),
  );

  await moveUser(services, TILE_CENTER);

  expect(
    getSceneState(services).scene.points.map(point => point.houseNumber),
  ).toContain('31');
  expect(services.sharedCache).toHaveBeenCalledTimes(1);
});

test('drops the previous scene at once after a jump', async () => {
  const services = startTileServices();
  await moveUser(services, ORIGIN);

  services.nearbySceneLoader.setPosition(offsetFromOrigin(5000, 0), 100);

  expect(getSceneState(services)).toEqual({scene: null, status: 'waiting'});
});

test('keeps the same scene while the user steps back and forth anywhere along a street', async () => {
  const services = startTileServices();

  for (let eastM = 0; eastM < 1000; eastM += 10) {
    await moveUser(services, offsetFromOrigin(eastM, 0));
    await moveUser(services, offsetFromOrigin(eastM + 10, 0));
    const {scene} = getSceneState(services);

    await moveUser(services, offsetFromOrigin(eastM, 0));

    expect(getSceneState(services).scene).toBe(scene);
  }
});

test('keeps the scene while loading is stopped, and downloads nothing on resuming', async () => {
  const services = startTileServices();
  await moveUser(services, TILE_CENTER);
  const state = getSceneState(services);

  services.nearbySceneLoader.stopLoading();
  await moveUser(services, TILE_CENTER);

  expect(getSceneState(services)).toBe(state);
  expect(services.sharedCache).toHaveBeenCalledTimes(1);
});

test('holds at most 20 tiles in memory after a 20 km walk', async () => {
  const services = startTileServices();

  for (let eastM = 0; eastM <= 20_000; eastM += 200) {
    await moveUser(services, offsetFromOrigin(eastM, 0));
  }

  const visitedKeys = services.sharedCache.mock.calls.flat();
  expect(visitedKeys.length).toBeGreaterThan(50);
  expect(
    services.tileRepository.getTiles(visitedKeys).length,
  ).toBeLessThanOrEqual(20);
});

test("is ok as soon as the user's own tile is there", async () => {
  const services = startTileServices();
  const {north, west} = getTileBounds(getTileKey(ORIGIN));
  services.sharedCache
    .mockImplementationOnce(buildTileWithAddress)
    .mockReturnValue(new Promise(() => {}));

  await moveUser(services, {lat: north - 0.0001, lng: west + 0.0001});

  expect(getSceneState(services)).toMatchObject({
    status: 'ok',
    scene: {points: [{tileKey: getTileKey(ORIGIN)}]},
  });
});
