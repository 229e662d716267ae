import {version} from '../../package.json';
import type {Services} from '../../services/interfaces/services';
import {deviceOutput} from '../simulator/deviceOutput';
import {observeSimulator, simulator} from '../simulator/simulator';
import CameraPreview from './CameraPreview';
import {clock} from './clock';
import {createFakeBilling} from './fakeBilling';
import {location} from './location';
import {geocoder, httpClient, isOnline} from './network';
import OrientationSensor from './OrientationSensor';
import {permissions} from './permissions';
import {photoLibrary, sharing} from './sharing';
import {database, storage} from './storage';

/** Has no MapSurface, so the app draws its own outline map. */
export const createStandInServices = (): Services => ({
  billing: createFakeBilling(
    () => simulator.getValue().billing,
    clock,
    database,
  ),
  camera: {Preview: CameraPreview, OrientationSensor},
  clock,
  config: {
    appVersion: version,
    tileServerUrl: window.origin,
    overpassUrl: `${window.origin}/api/interpreter`,
    termsUrl: 'https://doorplate.example/terms',
    privacyUrl: 'https://doorplate.example/privacy',
  },
  geocoder,
  haptics: {
    playTick: () => deviceOutput.haptics.push('tick'),
    playSuccess: () => deviceOutput.haptics.push('success'),
  },
  httpClient,
  isOnline,
  keepAwake: {activate: () => {}, deactivate: () => {}},
  location,
  permissions,
  photoLibrary,
  sharing,
  storage,
  systemSettings: {
    getLanguageTags: () => [simulator.getValue().languageTag],
    fontScale: observeSimulator(state => state.fontScale),
    // The preview has no system keyboard or dialog to theme.
    setAppearance: () => {},
  },
});
