import {screen} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {selectAllBookmarks} from '../../redux/slices/bookmarksSlice';
import {buildAddressPoint, offsetFromOrigin, ORIGIN} from '../../test/builders';
import {buildBookmark} from '../../test/recordBuilders';
import {pressButton, renderSheet} from '../../test/renderWithItems';

beforeAll(() => jest.useFakeTimers());

const renderDetail = (request = {}, options = {}) =>
  renderSheet(
    {
      kind: 'addressDetail',
      address: buildAddressPoint(),
      addressPointId: 'node/17',
      alternatives: [],
      isOverCamera: true,
      ...request,
    },
    options,
  );

const inaccurateLocation = {
  watchPosition: onFix => {
    onFix({...ORIGIN, accuracyM: 40, timestampMs: Date.now()});
    return () => {};
  },
};

test('shows the address, the range, the confidence and the credited source', async () => {
  await renderDetail({
    aim: {range: {distanceM: 12.3, method: 'measured'}, matchDistanceM: 0},
  });

  expect(
    screen.getByRole('heading', {name: '17 Linden Street'}),
  ).toBeOnTheScreen();
  expect(screen.getByText('12 m · measured')).toBeOnTheScreen();
  expect(screen.getByText('High')).toBeOnTheScreen();
  expect(screen.getByText('© OpenStreetMap contributors')).toBeOnTheScreen();
});

test('gives the GPS accuracy as the reason for low confidence', async () => {
  await renderDetail({}, {location: inaccurateLocation});

  expect(screen.getByText('Low')).toBeOnTheScreen();
  expect(screen.getByText(/GPS is only accurate to 40 m/)).toBeOnTheScreen();
});

test('ignores the GPS accuracy for a map pin', async () => {
  await renderDetail({isOverCamera: false}, {location: inaccurateLocation});

  expect(screen.getByText('High')).toBeOnTheScreen();
});

test('explains, romanises and credits a survey address', async () => {
  await renderDetail({
    address: buildAddressPoint({
      source: 'survey',
      romanizedAddress: '5-3, Yaesu 1-Chome',
    }),
  });

  expect(screen.getByText(/frontage number/)).toBeOnTheScreen();
  expect(screen.getByText('5-3, Yaesu 1-Chome')).toBeOnTheScreen();
  expect(screen.getByText(/Address Base Registry/)).toBeOnTheScreen();
});

test('lists the units that share the label', async () => {
  await renderDetail({address: buildAddressPoint({units: ['20-1', '20-2']})});

  expect(screen.getByText('20-1, 20-2')).toBeOnTheScreen();
});

test('bookmarks the candidate that the user switched to', async () => {
  const neighbour = buildAddressPoint({
    houseNumber: '19',
    ...offsetFromOrigin(5, 0),
  });
  const {store} = await renderDetail({alternatives: [neighbour]});

  await pressButton('19 Linden Street');
  await pressButton('Bookmark');

  expect(selectAllBookmarks(store.getState())).toMatchObject([
    {addressPointId: 'node/19'},
  ]);
});

test('opens the existing bookmark when the address is bookmarked again', async () => {
  await renderDetail({}, {items: [buildBookmark({note: 'Dog'})]});

  await pressButton('Bookmarked');

  expect(await screen.findByDisplayValue('Dog')).toBeOnTheScreen();
});

test('Note bookmarks the address and opens its editor', async () => {
  const {store} = await renderDetail();

  await pressButton('Note');

  expect(await screen.findByText('Save note')).toBeOnTheScreen();
  expect(selectAllBookmarks(store.getState())).toHaveLength(1);
});

test.each(['Bookmark', 'Note', 'Share text', 'Share AR photo'])(
  '%s opens the Paywall in free mode',
  async name => {
    const {store} = await renderDetail({}, {isFreeMode: true});

    await pressButton(name);

    expect(await screen.findByText('Doorplate Pro')).toBeOnTheScreen();
    expect(selectAllBookmarks(store.getState())).toEqual([]);
  },
);

test('reports a failure to share', async () => {
  const {services} = await renderDetail();
  services.sharing.shareText.mockRejectedValue(new Error('No activity found'));

  await pressButton('Share text');

  expect(
    screen.getByText(/Couldn’t share/, {includeHiddenElements: true}),
  ).toBeOnTheScreen();
});

test('opens a map link with decimal points in Spanish, also in free mode', async () => {
  await renderDetail(
    {address: buildAddressPoint({lat: 40.4168, lng: -3.7038})},
    {settings: {language: 'es'}, isFreeMode: true},
  );

  await pressButton('Abrir en mapas');

  expect(Linking.openURL).toHaveBeenLastCalledWith(
    expect.stringContaining('40.4168,-3.7038'),
  );
});
