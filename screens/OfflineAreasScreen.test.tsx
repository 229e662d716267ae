import {fireEvent, screen} from '@testing-library/react-native';
import StorageRows from '../components/OfflinePartials/StorageRows';
import {DAY_MS} from '../domain/durations';
import {buildAddressPoint} from '../test/builders';
import {buildTileWithAddress} from '../test/fakes/fakeTileSources';
import {createMemoryStorage} from '../test/fakes/memoryStorage';
import {buildBookmark, buildRecordRows} from '../test/recordBuilders';
import {pressButton, renderLaunched} from '../test/renderLaunched';
import {buildReturningUserRows} from '../test/returningUser';
import {buildLoadedTile, startTileServices} from '../test/tileServices';
import OfflineAreasScreen from './OfflineAreasScreen';

const AREAS_SCREEN = <OfflineAreasScreen navigation={{goBack: jest.fn()}} />;

let services;

beforeAll(() => jest.useFakeTimers());

beforeEach(() => {
  const rows = {
    ...buildReturningUserRows(Date.now()),
    ...buildRecordRows([buildBookmark({id: 'kept'})]),
  };
  services = startTileServices({storage: createMemoryStorage(rows)});
});

const saveArea = (...tileKeys) =>
  services.areaDownloader.downloadArea({
    tileKeys,
    minFetchedAtMs: 0,
    onProgress: () => {},
  });

const renderAfterDays = (element, dayCount) => {
  const {storage, config, httpClient, isOnline} = services;
  jest.setSystemTime(Date.now() + dayCount * DAY_MS);
  return renderLaunched(element, {storage, config, httpClient, isOnline});
};

const listKeys = async pattern =>
  (await services.storage.getAllKeys()).filter(key => pattern.test(key));

test('renews an expired area on Refresh', async () => {
  await saveArea('16/1/1');
  await renderAfterDays(AREAS_SCREEN, 31);
  await screen.findByText(/^Expired/);

  await pressButton('Refresh');

  expect(
    await screen.findByText('Linden Street is ready offline'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Expires in 30 days')).toBeOnTheScreen();
});

test('reports a failed refresh and keeps the area as it was', async () => {
  await saveArea('16/1/1');
  services.isOnline.setValue(false);
  await renderAfterDays(AREAS_SCREEN, 10);

  await pressButton('Refresh');

  expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
  expect(screen.getByText('Expires in 20 days')).toBeOnTheScreen();
});

test('deletes only the tiles that no other area contains', async () => {
  await saveArea('16/1/1', '16/2/1');
  await saveArea('16/2/1', '16/3/1');
  await renderAfterDays(AREAS_SCREEN, 0);

  fireEvent.press(screen.getAllByRole('button', {name: 'Delete'})[0]);
  await pressButton('Delete area');

  await screen.findByText('Linden Street');
  const tileKeys = await listKeys(/^tile\//);
  expect(tileKeys).toHaveLength(2);
  expect(tileKeys).toContain('tile/16/2/1/0');
});

test('the Settings row counts the areas and opens the list', async () => {
  await saveArea('16/1/1');
  const {navigation} = await renderAfterDays(<StorageRows />, 0);

  await pressButton('Offline areas, 1');

  expect(navigation.navigate).toHaveBeenCalledWith('OfflineAreas');
});

test('clears cached tiles and geocoder answers, and keeps bookmarks and areas', async () => {
  await saveArea('16/1/1');
  await services.tileCache.writeTile(
    buildLoadedTile(buildTileWithAddress('16/2/1')),
  );
  await services.geocoderCache.addPoint(buildAddressPoint());
  await renderAfterDays(<StorageRows />, 0);

  await pressButton('Clear cache, 1 KB');
  await pressButton('Clear 1 KB');

  await screen.findByRole('button', {name: 'Clear cache, 0 KB'});
  expect(await listKeys(/^(bookmark\/|tile\/|geocoder)/)).toEqual([
    'bookmark/kept',
    'tile/16/1/1/0',
  ]);
});
