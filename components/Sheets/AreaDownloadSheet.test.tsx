import {act, fireEvent, render, screen} from '@testing-library/react-native';
import AppProviders from '../../context/AppProviders';
import {closeSheet, openSheet} from '../../redux/slices/sheetSlice';
import {createStore} from '../../redux/store/createStore';
import {createAppServices} from '../../services/createAppServices';
import {createFakeServices} from '../../test/fakes/fakeServices';
import {
  buildTileWithAddress,
  createFakeTileSources,
} from '../../test/fakes/fakeTileSources';
import ToastHost from '../Reusable/ToastHost';
import SheetHost from './SheetHost';

const ONE_TILE = {west: 0.001, south: 0.001, east: 0.002, north: 0.002};
const WHOLE_WORLD = {west: -180, south: -85, east: 180, north: 85};

let store;
/** Sends the shared cache's reply to the pending request. */
let sendReply;

const openDownloadSheet = bounds =>
  act(async () => store.dispatch(openSheet({kind: 'areaDownload', bounds})));

const pressButton = async name => {
  const button = await screen.findByRole('button', {name});
  await act(async () => fireEvent.press(button));
};

beforeEach(() => {
  const sources = createFakeTileSources();
  sources.sharedCache.mockImplementation(
    tileKey =>
      new Promise(resolve => {
        sendReply = changes =>
          act(async () =>
            resolve({...buildTileWithAddress(tileKey), ...changes}),
          );
      }),
  );
  const services = createAppServices(createFakeServices(sources.services));
  store = createStore(services);
  render(
    <AppProviders services={services} store={store}>
      <SheetHost />
      <ToastHost />
    </AppProviders>,
  );
});

test('shows the size before the download starts', async () => {
  await openDownloadSheet(ONE_TILE);

  expect(await screen.findByText('About 100 KB')).toBeOnTheScreen();
});

test('refuses the whole world, and names the limit', async () => {
  await openDownloadSheet(WHOLE_WORLD);

  expect(await screen.findByText(/up to 37\skm²/)).toBeOnTheScreen();
  expect(
    screen.queryByRole('button', {name: 'Download'}),
  ).not.toBeOnTheScreen();
});

test('offers the download again after Cancel', async () => {
  await openDownloadSheet(ONE_TILE);
  await pressButton('Download');

  await pressButton('Cancel download');

  expect(
    await screen.findByRole('button', {name: 'Download'}),
  ).toBeOnTheScreen();
});

test('finishes the download after the sheet is closed', async () => {
  await openDownloadSheet(ONE_TILE);
  await pressButton('Download');

  await act(async () => store.dispatch(closeSheet()));
  await sendReply();

  expect(
    await screen.findByText('Linden Street is ready offline'),
  ).toBeOnTheScreen();
});

test('does not report an area without addresses as ready', async () => {
  await openDownloadSheet(ONE_TILE);
  await pressButton('Download');

  await act(async () => store.dispatch(closeSheet()));
  await sendReply({points: []});

  expect(
    await screen.findByText('No numbers are mapped in this area'),
  ).toBeOnTheScreen();
});

test("does not present one area's download as that of another", async () => {
  await openDownloadSheet(ONE_TILE);
  await pressButton('Download');

  await openDownloadSheet({...ONE_TILE, east: 0.01});
  await screen.findByText('Another area is downloading');
  await sendReply();

  expect(await screen.findByText('About 200 KB')).toBeOnTheScreen();
});
