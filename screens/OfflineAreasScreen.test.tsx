import {fireEvent, screen} from '@testing-library/react-native';
import {DAY_MS} from '../domain/durations';
import {buildTileWithAddress} from '../test/fakes/fakeTileSources';
import {createMemoryStorage} from '../test/fakes/memoryStorage';
import {buildAddressPoint} from '../test/builders';
import {buildBookmark, buildRecordRows} from '../test/recordBuilders';
import {renderApp} from '../test/renderApp';
import {buildReturningUserRows} from '../test/returningUser';
import {buildLoadedTile, startTileServices} from '../test/tileServices';

let services;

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

const pressButton = async name =>
  fireEvent.press((await screen.findAllByRole('button', {name}))[0]);

/** Without a position fix, so that no other tile is downloaded. */
const openSettings = async (elapsedDays = 0) => {
  const {storage, config, httpClient, isOnline} = services;
  await renderApp({
    storage,
    config,
    httpClient,
    isOnline,
    clock: {getTimeMs: () => Date.now() + elapsedDays * DAY_MS},
    location: {watchPosition: () => () => {}},
  });
  fireEvent.press(screen.getByRole('tab', {name: 'Settings'}));
};

const listKeys = async pattern =>
  (await services.storage.getAllKeys()).filter(key => pattern.test(key));

test('renews an expired area on Refresh', async () => {
  await saveArea('16/1/1');
  await openSettings(31);
  await pressButton('Offline areas, 1');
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
  await openSettings(10);
  await pressButton('Offline areas, 1');

  await pressButton('Refresh');

  expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
  expect(screen.getByText('Expires in 20 days')).toBeOnTheScreen();
});

test('deletes only the tiles that no other area contains', async () => {
  await saveArea('16/1/1', '16/2/1');
  await saveArea('16/2/1', '16/3/1');
  await openSettings();
  await pressButton('Offline areas, 2');

  await pressButton('Delete');
  await pressButton('Delete area');

  await screen.findByText('Linden Street');
  const tileKeys = await listKeys(/^tile\//);
  expect(tileKeys).toHaveLength(2);
  expect(tileKeys).toContain('tile/16/2/1/0');
});

test('clears cached tiles and geocoder answers, and keeps bookmarks and areas', async () => {
  await saveArea('16/1/1');
  await services.tileCache.writeTile(
    buildLoadedTile(buildTileWithAddress('16/2/1')),
  );
  await services.geocoderCache.addPoint(buildAddressPoint());
  await openSettings();

  await pressButton('Clear cache, 1 KB');
  await pressButton('Clear 1 KB');

  await screen.findByRole('button', {name: 'Clear cache, 0 KB'});
  expect(await listKeys(/^(bookmark\/|tile\/|geocoder)/)).toEqual([
    'bookmark/kept',
    'tile/16/1/1/0',
  ]);
});
