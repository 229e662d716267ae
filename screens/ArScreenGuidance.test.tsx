import {act, screen} from '@testing-library/react-native';
import {createOrientation} from '../domain/geo/orientation';
import {setDestination} from '../redux/slices/arSlice';
import {buildAddressPoint, offsetFromOrigin} from '../test/builders';
import {createFakeCamera} from '../test/fakes/fakeCamera';
import {pressButton, renderWithItems} from '../test/renderWithItems';

beforeAll(() => jest.useFakeTimers());

const advanceTime = durationMs =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

/** Guides to a house 50 m east of a user who faces north. */
const renderGuidance = async camera => {
  const {store, services} = await renderWithItems({camera});
  const address = buildAddressPoint(offsetFromOrigin(50, 0));
  await act(async () =>
    store.dispatch(setDestination({kind: 'address', address})),
  );
  await advanceTime(300);
  return {store, ...services};
};

test('guides without a camera', async () => {
  await renderGuidance(
    createFakeCamera({cameraState: {status: 'failed', reason: 'noCamera'}}),
  );

  expect(screen.getByText('50 m, to your right')).toBeOnTheScreen();
});

test('gives the distance alone while the compass is disturbed', async () => {
  await renderGuidance(
    createFakeCamera({
      tracking: {status: 'failed', reason: 'magneticDisturbance'},
    }),
  );

  expect(screen.getByLabelText('17 Linden Street, 50 m')).toBeOnTheScreen();
});

test('can be stopped without a fix', async () => {
  const {store, positionTracker} = await renderGuidance(createFakeCamera());
  act(() => positionTracker.state.setValue({status: 'waiting'}));

  await pressButton('Stop guidance');

  expect(store.getState().ar.destination).toBeNull();
});

test('signals the arrival while paused', async () => {
  const camera = createFakeCamera();
  camera.orientationSample.setValue(createOrientation(0, -85));
  const {haptics, positionTracker} = await renderGuidance(camera);
  await advanceTime(30000);

  act(() =>
    positionTracker.state.setValue({
      status: 'ok',
      position: offsetFromOrigin(45, 0),
      accuracyM: 4,
    }),
  );

  expect(screen.getByText('Paused to save battery')).toBeOnTheScreen();
  expect(haptics.playSuccess).toHaveBeenCalledTimes(1);
});
