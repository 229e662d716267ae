import {screen} from '@testing-library/react-native';
import {createMemoryStorage} from '../test/fakes/memoryStorage';
import {pressButton, renderLaunched} from '../test/renderLaunched';
import PermissionsScreen from './PermissionsScreen';

beforeAll(() => jest.useFakeTimers());

const renderPermissions = async () => {
  const {services, store} = await renderLaunched(<PermissionsScreen />, {
    storage: createMemoryStorage(),
  });
  return {permissions: services.permissions, store};
};

test('explains the permissions before it shows a prompt', async () => {
  const {permissions} = await renderPermissions();

  expect(screen.getByText('Precise location')).toBeOnTheScreen();
  expect(permissions.requestCamera).not.toHaveBeenCalled();
});

test('shows one prompt at a time, also after a double tap', async () => {
  const {permissions} = await renderPermissions();
  permissions.requestCamera.mockReturnValue(new Promise(() => {}));

  await pressButton('Continue');
  await pressButton('Continue');

  expect(permissions.requestCamera).toHaveBeenCalledTimes(1);
  expect(permissions.requestLocation).not.toHaveBeenCalled();
});

test('completes when one prompt fails and the other is refused', async () => {
  const {permissions, store} = await renderPermissions();
  permissions.requestCamera.mockRejectedValue(new Error('No activity'));
  permissions.requestLocation.mockResolvedValue('denied');

  await pressButton('Continue');

  expect(store.getState()).toMatchObject({
    launch: {isWelcomeComplete: true},
    permissions: {camera: 'blocked', location: 'denied'},
  });
});
