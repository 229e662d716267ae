import {Linking} from 'react-native';
import {nativeModules, setPlatform} from '../../../test/native/nativeModules';
import {createAndroidPermissions} from './androidPermissions';

const {RNDeviceInfo, RNPermissions} = nativeModules;
const FINE = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';

const setGrantedPermissions = (permissions: string[]) =>
  RNPermissions.check.mockImplementation(async permission =>
    permissions.includes(permission) ? 'granted' : 'denied',
  );

const createWithBlockedCamera = async () => {
  const permissions = createAndroidPermissions();
  RNPermissions.request.mockResolvedValue('blocked');
  await permissions.requestCamera();
  return permissions;
};

beforeEach(() => {
  setPlatform('android');
  setGrantedPermissions([]);
});

test.each([
  [[FINE, COARSE], 'granted'],
  [[COARSE], 'approximate'],
  [[], 'denied'],
])('reads the grants %j as %s', async (grants, expected) => {
  setGrantedPermissions(grants);

  expect(await createAndroidPermissions().checkLocation()).toBe(expected);
});

test('reports servicesOff although the permission is granted', async () => {
  setGrantedPermissions([FINE, COARSE]);
  RNDeviceInfo.isLocationEnabled.mockResolvedValue(false);

  expect(await createAndroidPermissions().checkLocation()).toBe('servicesOff');
});

test('requests both fine and coarse location', async () => {
  await createAndroidPermissions().requestLocation();

  expect(RNPermissions.request.mock.calls.flat()).toEqual([FINE, COARSE]);
});

test.each(['denied', 'blocked'])(
  'returns %s from the location prompt',
  async status => {
    RNPermissions.request.mockResolvedValue(status);

    expect(await createAndroidPermissions().requestLocation()).toBe(status);
  },
);

test('remembers a blocked request in later checks', async () => {
  const permissions = await createWithBlockedCamera();

  expect(await permissions.checkCamera()).toBe('blocked');
});

test('reports a blocked permission that was granted afterwards', async () => {
  const permissions = await createWithBlockedCamera();

  setGrantedPermissions(['android.permission.CAMERA']);

  expect(await permissions.checkCamera()).toBe('granted');
});

test('allows a new request after a visit to the app settings', async () => {
  const permissions = await createWithBlockedCamera();

  await permissions.openAppSettings();

  expect(await permissions.checkCamera()).toBe('denied');
});

test('opens the device-wide location page', async () => {
  await createAndroidPermissions().openLocationSettings();

  expect(Linking.sendIntent).toHaveBeenCalledWith(
    'android.settings.LOCATION_SOURCE_SETTINGS',
  );
});
