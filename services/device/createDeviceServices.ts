import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import {Platform} from 'react-native';
import Config from 'react-native-config';
import {getVersion} from 'react-native-device-info';
import {trigger as triggerHaptic} from 'react-native-haptic-feedback';
import type {Services} from '../interfaces/services';
import {createDeviceBilling} from './billing';
import AndroidCameraPreview from './camera/AndroidCameraPreview';
import IosCameraPreview from './camera/IosCameraPreview';
import {readAppConfig, readMapKeys} from './config';
import {observeIsOnline} from './connectivity';
import {createMapSurface} from './createMapSurface';
import {geocoder} from './geocoder';
import {createHttpClient} from './httpClient';
import {createLocationProvider} from './locationProvider';
import {createOrientationSensor} from './orientation/createOrientationSensor';
import {createAndroidPermissions} from './permissions/androidPermissions';
import {iosPermissions} from './permissions/iosPermissions';
import {photoLibrary} from './photoLibrary';
import {sharing} from './sharing';
import {createStorage} from './storage';
import {systemSettings} from './systemSettings';

export const createDeviceServices = (): Services => {
  const isIos = Platform.OS === 'ios';
  const config = readAppConfig(Config, getVersion());
  const permissions = isIos ? iosPermissions : createAndroidPermissions();

  return {
    billing: createDeviceBilling(),
    camera: {
      Preview: isIos ? IosCameraPreview : AndroidCameraPreview,
      OrientationSensor: createOrientationSensor(),
    },
    clock: {getTimeMs: () => Date.now()},
    config,
    geocoder,
    haptics: {
      playTick: () => triggerHaptic('selection'),
      playSuccess: () => triggerHaptic('notificationSuccess'),
    },
    httpClient: createHttpClient(config.appVersion),
    isOnline: observeIsOnline(),
    keepAwake: {activate: activateKeepAwake, deactivate: deactivateKeepAwake},
    location: createLocationProvider(permissions.checkLocation),
    MapSurface: createMapSurface(readMapKeys(Config)),
    permissions,
    photoLibrary,
    sharing,
    storage: createStorage(),
    systemSettings,
  };
};
