import {NavigationContainer} from '@react-navigation/native';
import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {Profiler} from 'react';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import {getAnimatedStyle, makeMutable} from 'react-native-reanimated';
import AppProviders from '../../context/AppProviders';
import {createOrientation} from '../../domain/geo/orientation';
import {loadRecords} from '../../redux/actions/loadRecords';
import {setDestination} from '../../redux/slices/arSlice';
import {createStore} from '../../redux/store/createStore';
import {createAppServices} from '../../services/createAppServices';
import {buildAddressPoint, offsetFromOrigin, ORIGIN} from '../../test/builders';
import {createFakeServices} from '../../test/fakes/fakeServices';
import {createMemoryStorage} from '../../test/fakes/memoryStorage';
import {
  buildBookmark,
  buildMemo,
  buildRecordRows,
} from '../../test/recordBuilders';
import MiniMap from './MiniMap';

const INCLUDE_HIDDEN = {includeHiddenElements: true};

const queryMiniMap = () => screen.queryByRole('button', {name: 'Mini-map'});

const renderMiniMap = async ({items = [], areaHeight = 400} = {}) => {
  const storage = createMemoryStorage(buildRecordRows(items));
  const services = createAppServices(createFakeServices({storage}));
  const store = createStore(services);
  await store.dispatch(loadRecords());
  const orientation = makeMutable(null);
  const onRender = jest.fn();
  const createElement = position => (
    <AppProviders services={services} store={store}>
      <NavigationContainer>
        <Profiler id="miniMap" onRender={onRender}>
          <MiniMap position={position} orientation={orientation} />
        </Profiler>
      </NavigationContainer>
    </AppProviders>
  );

  render(createElement(ORIGIN));
  await act(async () =>
    screen.getByTestId('mini-map-area').props.onLayout({
      nativeEvent: {layout: {width: 366, height: areaHeight}},
    }),
  );
  const moveTo = position =>
    act(async () => screen.rerender(createElement(position)));
  return {store, orientation, onRender, moveTo};
};

test.each([
  [400, 104],
  [80, 80],
])('in an area %d dp high it is %d dp', async (areaHeight, expectedSize) => {
  await renderMiniMap({areaHeight});

  expect(queryMiniMap()).toHaveStyle({
    width: expectedSize,
    height: expectedSize,
  });
});

test('is hidden in an area 50 dp high', async () => {
  await renderMiniMap({areaHeight: 50});

  expect(queryMiniMap()).not.toBeOnTheScreen();
});

test('moves to the corner that it is flicked towards', async () => {
  const {store} = await renderMiniMap();

  fireGestureHandler(getByGestureTestId('miniMapPan'), [
    {velocityX: -2000, velocityY: 2000},
  ]);

  await waitFor(() =>
    expect(store.getState().settings.miniMapPos).toEqual({x: 0, y: 1}),
  );
});

test('moves to a corner through an accessibility action', async () => {
  const {store} = await renderMiniMap();

  fireEvent(queryMiniMap(), 'accessibilityAction', {
    nativeEvent: {actionName: 'bottomRight'},
  });

  expect(store.getState().settings.miniMapPos).toEqual({x: 1, y: 1});
});

test('has no cone without an orientation', async () => {
  await renderMiniMap();

  expect(
    screen.queryByTestId('facing-cone', INCLUDE_HIDDEN),
  ).not.toBeOnTheScreen();
});

test('turns the cone without a render', async () => {
  const {orientation, onRender} = await renderMiniMap();
  orientation.set(createOrientation(0, 0));
  await screen.findByTestId('facing-cone', INCLUDE_HIDDEN);
  onRender.mockClear();

  orientation.set(createOrientation(90, 0));

  await waitFor(() =>
    expect(
      getAnimatedStyle(screen.getByTestId('outline-marker')).transform,
    ).toContainEqual({rotate: '90deg'}),
  );
  expect(onRender).not.toHaveBeenCalled();
});

test.each([
  [10, false],
  [30, true],
])(
  'after a walk of %d m the outlines are drawn again: %s',
  async (distanceM, expected) => {
    const {moveTo} = await renderMiniMap();
    const getCanvas = () =>
      screen.getByTestId('outline-canvas', INCLUDE_HIDDEN);
    const previousProps = getCanvas().props;

    await moveTo(offsetFromOrigin(distanceM, 0));

    expect(getCanvas().props !== previousProps).toBe(expected);
  },
);

test('shows both a bookmark and a memo at one door', async () => {
  const door = offsetFromOrigin(9, 8);

  await renderMiniMap({items: [buildBookmark(door), buildMemo(door)]});

  expect(screen.getByTestId('mini-map-bookmark')).toBeOnTheScreen();
  expect(screen.getByTestId('mini-map-memo')).toBeOnTheScreen();
});

test.each([
  ['in place', 10, {left: 58, top: 39, transform: [{rotate: '0deg'}]}],
  ['at the edge', 500, {left: 75, top: 39, transform: [{rotate: '90deg'}]}],
])(
  'marks a destination %s when it is %d m east',
  async (_placement, eastM, expectedStyle) => {
    const {store} = await renderMiniMap();
    const address = buildAddressPoint(offsetFromOrigin(eastM, 0));

    await act(async () =>
      store.dispatch(setDestination({kind: 'address', address})),
    );

    expect(screen.getByTestId('mini-map-destination')).toHaveStyle(
      expectedStyle,
    );
  },
);
