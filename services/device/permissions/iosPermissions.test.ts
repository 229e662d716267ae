import {nativeModules} from '../../../test/native/nativeModules';
import {iosPermissions} from './iosPermissions';

const {RNDeviceInfo, RNPermissions} = nativeModules;

test.each([
  ['granted', 'granted'],
  ['denied', 'denied'],
  ['blocked', 'blocked'],
  ['unavailable', 'blocked'],
])('reads the camera status %s as %s', async (status, expected) => {
  RNPermissions.check.mockResolvedValue(status);

  expect(await iosPermissions.checkCamera()).toBe(expected);
});

test('returns the answer to the camera prompt', async () => {
  RNPermissions.request.mockResolvedValue('blocked');

  expect(await iosPermissions.requestCamera()).toBe('blocked');
});

test.each([
  ['full', 'granted'],
  ['reduced', 'approximate'],
])('reads the location accuracy %s as %s', async (accuracy, expected) => {
  RNPermissions.checkLocationAccuracy.mockResolvedValue(accuracy);

  expect(await iosPermissions.checkLocation()).toBe(expected);
});

test.each(['denied', 'blocked'])(
  'reads location as %s, for which iOS has no accuracy',
  async status => {
    RNPermissions.check.mockResolvedValue(status);
    RNPermissions.checkLocationAccuracy.mockRejectedValue(
      new Error('cannot_check_location_accuracy'),
    );

    expect(await iosPermissions.checkLocation()).toBe(status);
  },
);

test('tells Location Services off from a blocked permission', async () => {
  RNDeviceInfo.isLocationEnabled.mockResolvedValue(false);
  RNPermissions.check.mockResolvedValue('blocked');

  expect(await iosPermissions.checkLocation()).toBe('servicesOff');
});

test('shows no second prompt when the user picks approximate in the first', async () => {
  RNPermissions.check.mockResolvedValueOnce('denied');
  RNPermissions.checkLocationAccuracy.mockResolvedValue('reduced');

  expect(await iosPermissions.requestLocation()).toBe('approximate');
  expect(RNPermissions.requestLocationAccuracy).not.toHaveBeenCalled();
});

test('upgrades approximate location to precise', async () => {
  RNPermissions.checkLocationAccuracy.mockResolvedValue('reduced');
  RNPermissions.requestLocationAccuracy.mockImplementation(async () => {
    RNPermissions.checkLocationAccuracy.mockResolvedValue('full');
    return 'full';
  });

  expect(await iosPermissions.requestLocation()).toBe('granted');
});

test('stays approximate when iOS declines to show the upgrade prompt', async () => {
  RNPermissions.checkLocationAccuracy.mockResolvedValue('reduced');
  RNPermissions.requestLocationAccuracy.mockRejectedValue(
    new Error('kCLErrorDomain error 18'),
  );

  expect(await iosPermissions.requestLocation()).toBe('approximate');
});
