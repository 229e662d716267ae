import {fireEvent, screen} from '@testing-library/react-native';
import {
  buildAddressPoint,
  buildTile,
  offsetFromOrigin,
} from '../../test/builders';
import {createFakeCamera} from '../../test/fakes/fakeCamera';
import {createFakeServices} from '../../test/fakes/fakeServices';
import {createFakeTileSources} from '../../test/fakes/fakeTileSources';
import {pressButton, renderSheet} from '../../test/renderWithItems';

beforeAll(() => jest.useFakeTimers());

const buildPointAhead = overrides =>
  buildAddressPoint({...offsetFromOrigin(0, 12), ...overrides});

const renderFind = (points, headingDeg = 0, options = {}) => {
  const {sharedCache, services} = createFakeTileSources();
  sharedCache.mockImplementation(tileKey =>
    buildTile({
      tileKey,
      points: points.filter(point => point.tileKey === tileKey),
    }),
  );
  return renderSheet({kind: 'find', headingDeg}, {...services, ...options});
};

const typeQuery = query =>
  fireEvent.changeText(screen.getByRole('searchbox'), query);

test('choosing a unit starts guidance to its label under its own number', async () => {
  const {store} = await renderFind([
    buildPointAhead({houseNumber: '20', units: ['20-1', '20-2']}),
  ]);

  typeQuery('20-2');
  await pressButton('20-2 Linden Street, 12 m, straight ahead');

  expect(store.getState().ar.destination).toMatchObject({
    addressPointId: 'node/20',
    address: {shortAddress: '20-2 Linden Street'},
  });
});

test('gives the distance alone without a compass', async () => {
  const camera = {
    ...createFakeServices().camera,
    OrientationSensor: () => null,
  };
  await renderFind([buildPointAhead()], null, {camera});

  expect(
    await screen.findByRole('button', {name: '17 Linden Street, 12 m'}),
  ).toBeOnTheScreen();
});

test('gives the distance alone while the compass is disturbed', async () => {
  const camera = createFakeCamera({
    tracking: {status: 'failed', reason: 'magneticDisturbance'},
  });
  await renderFind([buildPointAhead()], 0, {camera});

  expect(
    await screen.findByRole('button', {name: '17 Linden Street, 12 m'}),
  ).toBeOnTheScreen();
});

test('asks for precise location instead of listing numbers around an approximate one', async () => {
  const {permissions} = createFakeServices();
  permissions.checkLocation.mockResolvedValue('approximate');
  await renderFind([buildPointAhead()], 0, {permissions});

  expect(
    await screen.findByRole('button', {name: 'Use precise location'}),
  ).toBeOnTheScreen();
});

test('marks an interpolated number as approximate', async () => {
  await renderFind([buildPointAhead({isApproximate: true})]);

  expect(await screen.findByText('Approximate position')).toBeOnTheScreen();
});

test('does not report "no match" while the tile is loading', async () => {
  const {sharedCache, services} = createFakeTileSources();
  sharedCache.mockReturnValue(new Promise(() => {}));
  await renderSheet({kind: 'find', headingDeg: 0}, services);

  typeQuery('31');

  expect(
    screen.getByRole('heading', {name: 'Loading addresses…'}),
  ).toBeOnTheScreen();
  expect(screen.queryByText(/No match/)).toBeNull();
});
