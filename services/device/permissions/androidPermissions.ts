import {Linking} from 'react-native';
import {isLocationEnabled} from 'react-native-device-info';
import {
  check,
  openSettings,
  type Permission,
  requestMultiple,
} from 'react-native-permissions';
import type {
  LocationPermission,
  Permissions,
} from '../../interfaces/permissions';
import {toPermission} from './toPermission';

const CAMERA = 'android.permission.CAMERA';
const FINE_LOCATION = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE_LOCATION = 'android.permission.ACCESS_COARSE_LOCATION';

export const createAndroidPermissions = (): Permissions => {
  // Android reports `blocked` only as the result of a request, never of a check.
  let lastRequestResults: Record<string, string> = {};

  const checkPermission = async (permission: Permission) => {
    const status = toPermission(await check(permission));
    return status === 'denied' && lastRequestResults[permission] === 'blocked'
      ? 'blocked'
      : status;
  };

  const requestPermissions = async (permissions: Permission[]) => {
    Object.assign(lastRequestResults, await requestMultiple(permissions));
  };

  const checkLocation = async (): Promise<LocationPermission> => {
    if (!(await isLocationEnabled())) {
      return 'servicesOff';
    }
    if ((await checkPermission(FINE_LOCATION)) === 'granted') {
      return 'granted';
    }
    const coarseStatus = await checkPermission(COARSE_LOCATION);
    return coarseStatus === 'granted' ? 'approximate' : coarseStatus;
  };

  return {
    checkCamera: () => checkPermission(CAMERA),
    requestCamera: async () => {
      await requestPermissions([CAMERA]);
      return checkPermission(CAMERA);
    },
    checkLocation,
    requestLocation: async () => {
      // From Android 12, the two must be requested together.
      await requestPermissions([FINE_LOCATION, COARSE_LOCATION]);
      return checkLocation();
    },
    openAppSettings: () => {
      // "Ask every time" in the settings makes a blocked permission requestable again.
      lastRequestResults = {};
      return openSettings();
    },
    openLocationSettings: () =>
      Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS'),
  };
};
