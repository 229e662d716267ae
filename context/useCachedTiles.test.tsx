import {act, renderHook, waitFor} from '@testing-library/react-native';
import {buildTileWithAddress} from '../test/fakes/fakeTileSources';
import {buildLoadedTile, startTileServices} from '../test/tileServices';
import {ServicesContext} from './ServicesContext';
import {useCachedTiles} from './useCachedTiles';

const [STORED_KEY, ABSENT_KEY] = ['16/1/1', '16/2/1'];

const renderCachedTiles = async () => {
  const services = startTileServices();
  await services.tileCache.writeTile(
    buildLoadedTile(buildTileWithAddress(STORED_KEY)),
  );
  const hook = renderHook(() => useCachedTiles([STORED_KEY, ABSENT_KEY]), {
    wrapper: ({children}) => (
      <ServicesContext value={services}>{children}</ServicesContext>
    ),
  });
  await waitFor(() => expect(hook.result.current).not.toEqual([]));
  const saveTile = tileKey =>
    act(() =>
      services.tileRepository.saveTiles([
        buildLoadedTile(buildTileWithAddress(tileKey)),
      ]),
    );
  return {...hook, services, saveTile};
};

test('returns the stored tiles and requests no other', async () => {
  const {result, services} = await renderCachedTiles();

  expect(result.current).toMatchObject([{tileKey: STORED_KEY}]);
  expect(services.sharedCache).not.toHaveBeenCalled();
});

test('adds a tile when it arrives', async () => {
  const {result, saveTile} = await renderCachedTiles();

  await saveTile(ABSENT_KEY);

  expect(result.current).toHaveLength(2);
});

test('keeps the identity of its result when an unrelated tile arrives', async () => {
  const {result, saveTile} = await renderCachedTiles();
  const tiles = result.current;

  await saveTile('16/9/9');

  expect(result.current).toBe(tiles);
});
