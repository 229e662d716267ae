import {isLocationEnabled} from 'react-native-device-info';
import {
  check,
  checkLocationAccuracy,
  openSettings,
  request,
  requestLocationAccuracy,
} from 'react-native-permissions';
import type {
  LocationPermission,
  Permissions,
} from '../../interfaces/permissions';
import {toPermission} from './toPermission';

const CAMERA = 'ios.permission.CAMERA';
const LOCATION = 'ios.permission.LOCATION_WHEN_IN_USE';

/** A key of NSLocationTemporaryUsageDescriptionDictionary in Info.plist. */
const PRECISE_LOCATION_PURPOSE_KEY = 'PlaceHouseNumbers';

const checkLocation = async (): Promise<LocationPermission> => {
  // With Location Services off, every app's permission reads as blocked.
  if (!(await isLocationEnabled())) {
    return 'servicesOff';
  }
  const permission = toPermission(await check(LOCATION));
  if (permission !== 'granted') {
    return permission;
  }
  return (await checkLocationAccuracy()) === 'full' ? 'granted' : 'approximate';
};

export const iosPermissions: Permissions = {
  checkCamera: async () => toPermission(await check(CAMERA)),
  requestCamera: async () => toPermission(await request(CAMERA)),
  checkLocation,
  requestLocation: async () => {
    if ((await checkLocation()) === 'approximate') {
      // Rejects when iOS declines to show the prompt; the accuracy then stays reduced.
      await requestLocationAccuracy({
        purposeKey: PRECISE_LOCATION_PURPOSE_KEY,
      }).catch(() => {});
    } else {
      await request(LOCATION);
    }
    return checkLocation();
  },
  openAppSettings: () => openSettings(),
  // iOS has no public link to the Location Services page.
  openLocationSettings: () => openSettings(),
};
