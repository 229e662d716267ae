import {
  act,
  fireEvent,
  render,
  screen,
  within,
} from '@testing-library/react-native';
import {Profiler} from 'react';
import {AccessibilityInfo} from 'react-native';
import {getAnimatedStyle} from 'react-native-reanimated';
import App from '../App';
import {projectAlongHeading} from '../domain/geo/geodesy';
import {createOrientation} from '../domain/geo/orientation';
import {getTileBounds} from '../domain/geo/tiles';
import {
  buildAddressPoint,
  buildTile,
  offsetFromOrigin,
  ORIGIN,
} from '../test/builders';
import {createFakeCamera} from '../test/fakes/fakeCamera';
import {createFakeServices} from '../test/fakes/fakeServices';
import {createFakeTileSources} from '../test/fakes/fakeTileSources';
import {createMemoryStorage} from '../test/fakes/memoryStorage';
import {buildBookmark, buildRecordRows} from '../test/recordBuilders';
import {buildReturningUserRows} from '../test/returningUser';
import {
  buildHouse,
  buildTileFrom,
  buildUnnumberedBuilding,
} from '../test/sceneBuilders';

const HOUSE = buildAddressPoint({
  houseNumber: '17',
  ...offsetFromOrigin(0, 15),
});

/** Meets the ground 15 m ahead. */
const HOUSE_PITCH_DEG = -5.7;

beforeAll(() => jest.useFakeTimers());

const advanceTime = durationMs =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

/** Renders the app facing HOUSE, with one fix and no further ones. */
const renderArView = async ({
  points = [HOUSE],
  outlines = [],
  records = [],
  ...overrides
} = {}) => {
  const camera = createFakeCamera();
  camera.orientationSample.setValue(createOrientation(0, HOUSE_PITCH_DEG));
  const sources = createFakeTileSources();
  sources.sharedCache.mockImplementation(tileKey =>
    buildTile(tileKey === HOUSE.tileKey ? {points, outlines} : {tileKey}),
  );
  const services = createFakeServices({
    ...sources.services,
    camera,
    storage: createMemoryStorage({
      ...buildReturningUserRows(Date.now()),
      ...buildRecordRows(records),
    }),
    ...overrides,
  });
  const onRender = jest.fn();
  render(
    <Profiler id="app" onRender={onRender}>
      <App services={services} />
    </Profiler>,
  );
  await screen.findByTestId('target-card');
  await advanceTime(1000);

  const turnPhone = async orientation => {
    camera.orientationSample.setValue(orientation);
    await advanceTime(300);
  };
  return {...services, hardware: camera.hardware, onRender, turnPhone};
};

const getLabelPosition = () => {
  const [{translateX}, {translateY}] = getAnimatedStyle(
    screen.getByTestId('world-marker'),
  ).transform;
  return {x: translateX, y: translateY};
};

test('a change of orientation moves the label without a React render', async () => {
  const {onRender, turnPhone} = await renderArView();
  const initialX = getLabelPosition().x;
  onRender.mockClear();

  await turnPhone(createOrientation(3, HOUSE_PITCH_DEG));

  expect(getLabelPosition().x).toBeLessThan(initialX - 20);
  expect(onRender).not.toHaveBeenCalled();
});

test('a NaN orientation sample leaves the label where it was', async () => {
  const {turnPhone} = await renderArView();
  const initialPosition = getLabelPosition();

  await turnPhone(createOrientation(NaN, 0));

  expect(getLabelPosition()).toEqual(initialPosition);
});

test('a house behind the camera has no label', async () => {
  const {turnPhone} = await renderArView();

  await turnPhone(createOrientation(180, 0));
  await advanceTime(300);

  expect(
    screen.queryByRole('button', {name: 'Number 17'}),
  ).not.toBeOnTheScreen();
});

test('a new target gives one haptic tick', async () => {
  const {haptics} = await renderArView();

  expect(haptics.playTick).toHaveBeenCalledTimes(1);
});

test('the Labels stage fails when no address is in the radius', async () => {
  await renderArView({points: []});

  expect(
    screen.getByText('No house numbers mapped within 100 m'),
  ).toBeOnTheScreen();
});

test('the geocoder supplies the target where no address is mapped', async () => {
  await renderArView({points: []});

  expect(
    await within(screen.getByTestId('target-card')).findByText(
      '6 Orchard Lane',
    ),
  ).toBeOnTheScreen();
});

test("the geocoder's number is not repeated as an alternative", async () => {
  const depth = {south: 12, north: 20};
  const {points, outlines} = buildTileFrom(
    buildHouse('6', {west: -9, east: -3, ...depth}),
    buildUnnumberedBuilding({west: -3, east: 3, ...depth}),
    buildHouse('10', {west: 3, east: 9, ...depth}),
  );
  await renderArView({points, outlines});
  const card = within(screen.getByTestId('target-card'));

  await card.findByText('6 Orchard Lane');

  expect(card.getByLabelText(/Linden Street/)).toHaveTextContent('10');
});

test('a screen reader hears why the pipeline stopped', async () => {
  AccessibilityInfo.announceForAccessibility.mockClear();

  await renderArView({points: []});

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'No house numbers mapped within 100 m',
  );
});

test('the banner keeps loading while the tile is pending and the geocoder has failed', async () => {
  const {sharedCache, services} = createFakeTileSources();
  sharedCache.mockReturnValue(new Promise(() => {}));
  const geocoder = {reverse: () => Promise.reject(new Error('Offline'))};
  await renderArView({...services, geocoder});

  await advanceTime(4000);

  expect(screen.getByText('Loading addresses…')).toBeOnTheScreen();
});

test("without the user's own tile, only the near addresses of the next tile have labels", async () => {
  const border = {...ORIGIN, lat: getTileBounds(HOUSE.tileKey).north};
  const position = projectAlongHeading(border, 180, 10);
  const points = [
    buildAddressPoint({
      houseNumber: '1',
      ...projectAlongHeading(position, 350, 20),
    }),
    buildAddressPoint({
      houseNumber: '2',
      ...projectAlongHeading(position, 10, 70),
    }),
  ];
  const {sharedCache, overpass, services} = createFakeTileSources();
  sharedCache.mockImplementation(tileKey =>
    tileKey === points[0].tileKey ? buildTile({tileKey, points}) : 404,
  );
  overpass.mockReturnValue(504);
  const watchPosition = onFix => {
    onFix({...position, accuracyM: 4, timestampMs: Date.now()});
    return () => {};
  };

  await renderArView({...services, location: {watchPosition}});

  expect(screen.getByLabelText(/^Number/)).toHaveTextContent('1');
});

test('with large text the target card shows the number on a plate', async () => {
  const {systemSettings} = await renderArView();

  act(() => systemSettings.fontScale.setValue(2));

  expect(
    within(screen.getByTestId('target-card')).getByText('17'),
  ).toBeOnTheScreen();
});

test('the GPS stage fails after 15 s without a fix', async () => {
  await renderArView();

  await advanceTime(15000);

  expect(
    screen.getByText('No location fix — step into open sky'),
  ).toBeOnTheScreen();
});

describe('with a bookmark on the target', () => {
  const records = [
    buildBookmark({
      ...ORIGIN,
      addressPointId: HOUSE.id,
      note: 'Gate code 4471',
    }),
  ];

  test('the label is marked', async () => {
    await renderArView({records});

    expect(
      screen.getByRole('button', {name: 'Number 17, bookmarked'}),
    ).toBeOnTheScreen();
  });

  test('the target card shows the note', async () => {
    await renderArView({records});

    expect(screen.getByText('Gate code 4471')).toBeOnTheScreen();
  });
});

test('the Torch switch turns the torch on', async () => {
  const {hardware} = await renderArView();

  fireEvent.press(screen.getByRole('switch', {name: 'Torch'}));

  expect(hardware.isTorchOn).toBe(true);
});

test('another tab stops the camera, the sensors and keep-awake', async () => {
  const {hardware, keepAwake} = await renderArView();

  fireEvent.press(screen.getByRole('tab', {name: 'Saved'}));

  expect(hardware).toMatchObject({
    isCameraActive: false,
    isSensorActive: false,
  });
  expect(keepAwake.deactivate).toHaveBeenCalled();
});

test.each([
  [29000, true],
  [30000, false],
])(
  'after %d ms pointing down, isCameraActive is %s',
  async (durationMs, expected) => {
    const {hardware, turnPhone} = await renderArView();

    await turnPhone(createOrientation(0, -85));
    await advanceTime(durationMs);

    expect(hardware.isCameraActive).toBe(expected);
  },
);

test('raising the phone ends the pause', async () => {
  const {hardware, turnPhone} = await renderArView();
  await turnPhone(createOrientation(0, -85));
  await advanceTime(30000);

  await turnPhone(createOrientation(0, 0));

  expect(hardware.isCameraActive).toBe(true);
});
