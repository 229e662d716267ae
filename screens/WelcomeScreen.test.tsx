import {fireEvent, screen} from '@testing-library/react-native';
import {createMemoryStorage} from '../test/fakes/memoryStorage';
import {pressButton, renderLaunched} from '../test/renderLaunched';
import WelcomeScreen from './WelcomeScreen';

/** The frame of react-native-safe-area-context's Jest mock. */
const PAGE_WIDTH = 320;

beforeAll(() => jest.useFakeTimers());

const renderWelcome = () =>
  renderLaunched(<WelcomeScreen />, {storage: createMemoryStorage()});

const scrollToPosition = pagePosition =>
  fireEvent.scroll(screen.getByRole('heading'), {
    nativeEvent: {contentOffset: {x: pagePosition * PAGE_WIDTH}},
  });

const renderPermissionsStep = async () => {
  const {services, store} = await renderWelcome();
  await pressButton('Next');
  await pressButton('Next');
  await pressButton('Next');
  return {permissions: services.permissions, store};
};

test('a swipe shows the next page', async () => {
  await renderWelcome();

  scrollToPosition(1);

  expect(screen.getByRole('heading')).toHaveTextContent(/a house or two/);
  expect(screen.getByLabelText('Page 2 of 3')).toBeOnTheScreen();
});

test('two quick presses of Next advance two pages', async () => {
  await renderWelcome();

  await pressButton('Next');
  scrollToPosition(0.2);
  await pressButton('Next');

  expect(screen.getByRole('heading')).toHaveTextContent(/for 30 days/);
});

test('explains the permissions before it shows a prompt', async () => {
  const {permissions} = await renderPermissionsStep();

  expect(screen.getByText('Precise location')).toBeOnTheScreen();
  expect(permissions.requestCamera).not.toHaveBeenCalled();
});

test('shows one prompt at a time, also after a double tap', async () => {
  const {permissions} = await renderPermissionsStep();
  permissions.requestCamera.mockReturnValue(new Promise(() => {}));

  await pressButton('Continue');
  await pressButton('Continue');

  expect(permissions.requestCamera).toHaveBeenCalledTimes(1);
  expect(permissions.requestLocation).not.toHaveBeenCalled();
});

test('completes when one prompt fails and the other is refused', async () => {
  const {permissions, store} = await renderPermissionsStep();
  permissions.requestCamera.mockRejectedValue(new Error('No activity'));
  permissions.requestLocation.mockResolvedValue('denied');

  await pressButton('Continue');

  expect(store.getState()).toMatchObject({
    launch: {isWelcomeComplete: true},
    permissions: {camera: 'blocked', location: 'denied'},
  });
});
