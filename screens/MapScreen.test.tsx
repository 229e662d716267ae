import {act, fireEvent, screen} from '@testing-library/react-native';
import {Linking, StatusBar} from 'react-native';
import OutlineMap from '../components/MapPartials/OutlineMap';
import {offsetFromOrigin, ORIGIN} from '../test/builders';
import {createFakeCamera} from '../test/fakes/fakeCamera';
import {buildBookmark, buildMemo} from '../test/recordBuilders';
import {pressButton, renderWithItems} from '../test/renderWithItems';
import {createObservable} from '../utils/observable';

const BOOKMARK = buildBookmark(offsetFromOrigin(9, 8));
const NO_LOCATION = {watchPosition: () => () => {}};
const NO_ORIENTATION = {...createFakeCamera(), OrientationSensor: () => null};

const MapSurface = () => null;

const getButton = name => screen.getByRole('button', {name});
const openTab = name =>
  act(async () => fireEvent.press(screen.getByRole('tab', {name})));
const getCamera = () => screen.UNSAFE_getByType(OutlineMap).props.camera;

const openMap = async (items, services = {}) => {
  await renderWithItems({items, camera: NO_ORIENTATION, ...services});
  await openTab('Map');
  await act(async () =>
    fireEvent(screen.getByTestId('map-screen'), 'layout', {
      nativeEvent: {layout: {width: 390, height: 750}},
    }),
  );
};

beforeAll(() => jest.useFakeTimers());

describe('markers', () => {
  test('a pin opens Address Detail', async () => {
    await openMap([BOOKMARK]);

    await pressButton('17 Linden Street');

    expect(
      await screen.findByRole('button', {name: 'Open in map app'}),
    ).toBeOnTheScreen();
  });

  test('a memo at a bookmarked door keeps its bubble, which opens the editor', async () => {
    await openMap([
      BOOKMARK,
      buildMemo({text: 'Gate code 12', ...offsetFromOrigin(9, 8)}),
    ]);

    await pressButton('Gate code 12');

    expect(await screen.findByDisplayValue('Gate code 12')).toBeOnTheScreen();
  });

  test('the destination replaces the pin of its bookmark', async () => {
    await openMap([BOOKMARK]);
    await pressButton('17 Linden Street');
    await pressButton('Guide me there');

    fireEvent.press(await screen.findByRole('tab', {name: 'Map'}));

    expect(
      await screen.findByLabelText('Destination: 17 Linden Street'),
    ).toBeOnTheScreen();
    expect(screen.queryByLabelText('17 Linden Street')).not.toBeOnTheScreen();
  });

  test('a cluster zooms in until its items are apart', async () => {
    await openMap([
      BOOKMARK,
      buildBookmark({houseNumber: '19', ...offsetFromOrigin(15, 8)}),
    ]);

    await pressButton('2 bookmarks');

    expect(
      await screen.findByRole('button', {name: '19 Linden Street'}),
    ).toBeOnTheScreen();
    expect(getCamera().zoom).toBe(20);
  });

  test('a cluster at one position lists its items', async () => {
    await openMap([
      buildMemo({text: 'Gate code 12'}),
      buildMemo({text: 'Dog'}),
    ]);

    await pressButton('2 memos');

    expect(getButton('Dog')).toBeOnTheScreen();
  });
});

describe('camera', () => {
  test('opens on the user', async () => {
    await openMap([BOOKMARK]);

    expect(getCamera().center).toEqual(ORIGIN);
  });

  test('opens on the saved items when there is no location', async () => {
    await openMap([buildBookmark({lat: 35.68, lng: 139.76})], {
      location: NO_LOCATION,
    });

    expect(getButton('17 Linden Street')).toBeOnTheScreen();
  });

  test('is kept across a tab switch', async () => {
    await openMap([]);
    await pressButton('Zoom out');

    await openTab('Saved');
    await openTab('Map');

    expect(getCamera().zoom).toBe(18);
  });

  test('shows a distant item on request', async () => {
    await openMap([buildBookmark(offsetFromOrigin(5000, 0))]);
    expect(screen.queryByLabelText('17 Linden Street')).not.toBeOnTheScreen();

    await pressButton('Show all saved items');

    expect(await screen.findByLabelText('17 Linden Street')).toBeOnTheScreen();
  });
});

describe('with a MapSurface', () => {
  const failTiles = () =>
    act(async () => screen.UNSAFE_getByType(MapSurface).props.onTileError());

  test.each([
    ['© Mapbox', 'https://www.mapbox.com/about/maps'],
    ['© OpenStreetMap', 'https://www.openstreetmap.org/copyright'],
    ['Improve this map', 'https://apps.mapbox.com/feedback/'],
  ])('links "%s" to %s', async (name, url) => {
    await openMap([], {MapSurface});

    fireEvent.press(screen.getByRole('link', {name}));

    expect(Linking.openURL).toHaveBeenLastCalledWith(url);
  });

  test('unmounts it on another tab', async () => {
    await openMap([], {MapSurface});

    await openTab('Saved');

    expect(screen.UNSAFE_queryAllByType(MapSurface)).toHaveLength(0);
  });

  test('shows the pins on the outline map while offline', async () => {
    await openMap([BOOKMARK], {MapSurface, isOnline: createObservable(false)});

    expect(getButton('17 Linden Street')).toBeOnTheScreen();
  });

  test('shows the pins on the outline map when tiles fail', async () => {
    await openMap([BOOKMARK], {MapSurface});

    await failTiles();

    expect(getButton('17 Linden Street')).toBeOnTheScreen();
  });

  test('mounts it again on a retry', async () => {
    await openMap([], {MapSurface});
    await failTiles();

    await pressButton('Try again');

    expect(
      await screen.findByRole('link', {name: '© Mapbox'}),
    ).toBeOnTheScreen();
  });
});

test.each([
  ['nothing is saved', {MapSurface}, /bookmarks and memos will appear/],
  ['there is no location', {location: NO_LOCATION}, /quickest outdoors/],
  ['no tile is cached', {}, /Save this area to see them/],
  [
    'no tile is cached, offline',
    {isOnline: createObservable(false)},
    /Connect to the internet/,
  ],
])('explains that %s', async (_state, services, expectedText) => {
  await openMap([], services);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('sets a dark status bar in the light theme', async () => {
  await openMap([]);

  expect(screen.UNSAFE_getAllByType(StatusBar).at(-1).props.barStyle).toBe(
    'dark-content',
  );
});
