import type {AxiosInstance} from 'axios';
import type {ComponentType} from 'react';
import type {Settings} from '../../models/settings';
import type {Observable} from '../../utils/observable';
import type {AppConfig} from './appConfig';
import type {ArCamera} from './arCamera';
import type {Billing} from './billing';
import type {Geocoder} from './geocoder';
import type {KeyValueStorage} from './keyValueStorage';
import type {LocationProvider} from './locationProvider';
import type {MapSurfaceProps} from './mapSurface';
import type {Permissions} from './permissions';
import type {PhotoLibrary} from './photoLibrary';
import type {Sharing} from './sharing';

/** Wall-clock time, which the user can change. */
export type Clock = {getTimeMs(): number};

type Haptics = {playTick(): void; playSuccess(): void};

type KeepAwake = {activate(): void; deactivate(): void};

export type SystemSettings = {
  /** BCP 47 tags, most preferred first. */
  getLanguageTags(): string[];
  /** The system's text size multiplier. */
  fontScale: Observable<number>;
  /** Applies the app's appearance to native views: the keyboard, pickers and system bars. */
  setAppearance(appearance: Settings['appearance']): void;
};

/** Everything outside the app. The entry point passes it to `App`. */
export type Services = {
  billing: Billing;
  camera: ArCamera;
  clock: Clock;
  config: AppConfig;
  geocoder: Geocoder;
  haptics: Haptics;
  httpClient: AxiosInstance;
  /** True while a network interface is up, which does not prove that a host is reachable. */
  isOnline: Observable<boolean>;
  keepAwake: KeepAwake;
  location: LocationProvider;
  /** Absent when a map key is missing. */
  MapSurface?: ComponentType<MapSurfaceProps>;
  permissions: Permissions;
  photoLibrary: PhotoLibrary;
  sharing: Sharing;
  storage: KeyValueStorage;
  systemSettings: SystemSettings;
};
