import {act, screen} from '@testing-library/react-native';
import {Text} from 'react-native';
import {setAppState} from '../../test/appVisibility';
import {createFakeServices} from '../../test/fakes/fakeServices';
import {
  advanceTime,
  pressButton,
  renderLaunched,
} from '../../test/renderLaunched';
import Button from '../Reusable/Button';
import CameraPermissionNotice from './CameraPermissionNotice';
import {useLocationProblem} from './useLocationProblem';
import {LOCATION_SERVICES_POLL_INTERVAL_MS} from './usePermissionUpdates';

beforeAll(() => jest.useFakeTimers());

describe('camera', () => {
  const renderNotice = async permission => {
    const {permissions} = createFakeServices();
    permissions.checkCamera.mockResolvedValue(permission);
    const {store} = await renderLaunched(<CameraPermissionNotice />, {
      permissions,
    });
    return {permissions, store};
  };

  test('asks again for a denied permission', async () => {
    const {store} = await renderNotice('denied');

    await pressButton('Allow camera');

    expect(store.getState().permissions.camera).toBe('granted');
  });

  test('links to the system settings for a blocked permission', async () => {
    const {permissions} = await renderNotice('blocked');

    await pressButton('Open Settings');

    expect(permissions.openAppSettings).toHaveBeenCalled();
  });

  test('reports system settings that do not open', async () => {
    const {permissions} = await renderNotice('blocked');
    permissions.openAppSettings.mockRejectedValue(new Error('No activity'));

    await pressButton('Open Settings');

    expect(screen.getByText(/^Couldn’t open Settings/)).toBeOnTheScreen();
  });

  test('recovers on return from the system settings', async () => {
    const {permissions, store} = await renderNotice('blocked');
    await setAppState('background');
    permissions.checkCamera.mockResolvedValue('granted');

    await setAppState('active');

    expect(store.getState().permissions.camera).toBe('granted');
  });
});

describe('location', () => {
  const LocationStatus = () => {
    const problem = useLocationProblem();
    return (
      <>
        <Text>{problem?.message ?? 'No problem'}</Text>
        {problem && (
          <Button label={problem.actionLabel} onPress={problem.resolve} />
        )}
      </>
    );
  };

  const renderStatus = async permission => {
    const {permissions} = createFakeServices();
    permissions.checkLocation.mockResolvedValue(permission);
    return (await renderLaunched(<LocationStatus />, {permissions})).services;
  };

  test.each([
    ['denied', /is not allowed/, 'Allow location', 'requestLocation'],
    ['blocked', /off for Doorplate/, 'Open Settings', 'openAppSettings'],
    ['approximate', /^Approximate/, 'Use precise location', 'requestLocation'],
    [
      'servicesOff',
      /services are off/,
      'Turn on location',
      'openLocationSettings',
    ],
  ])(
    '%s reads %p, and "%s" calls %s',
    async (permission, message, label, method) => {
      const {permissions} = await renderStatus(permission);
      expect(screen.getByText(message)).toBeOnTheScreen();

      await pressButton(label);

      expect(permissions[method]).toHaveBeenCalledTimes(1);
    },
  );

  test('offers the system settings once precise location is refused', async () => {
    const {permissions} = await renderStatus('approximate');
    permissions.requestLocation.mockResolvedValue('approximate');

    await pressButton('Use precise location');

    expect(
      screen.getByRole('button', {name: 'Open Settings'}),
    ).toBeOnTheScreen();
  });

  test.each([
    ['servicesOff', /services are off/],
    ['permissionDenied', /off for Doorplate/],
    ['fixTimeout', 'No problem'],
  ])('the tracker failure %s reads %p', async (reason, expected) => {
    const {positionTracker} = await renderStatus('granted');

    act(() => positionTracker.state.setValue({status: 'failed', reason}));

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('recovers when location is turned on without leaving the app', async () => {
    const {permissions} = await renderStatus('servicesOff');
    permissions.checkLocation.mockResolvedValue('granted');

    await advanceTime(LOCATION_SERVICES_POLL_INTERVAL_MS);

    expect(screen.getByText('No problem')).toBeOnTheScreen();
  });
});
