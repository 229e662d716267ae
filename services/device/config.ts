import type {NativeConfig} from 'react-native-config';
import type {AppConfig} from '../interfaces/appConfig';

const DEFAULT_OVERPASS_URL = 'https://overpass-api.de/api/interpreter';

/** `KEY=` in .env arrives as an empty string, and iOS keeps trailing whitespace. */
const readValue = (environment: NativeConfig, key: string) =>
  environment[key]?.trim() || undefined;

export const readAppConfig = (
  environment: NativeConfig,
  appVersion: string,
): AppConfig => ({
  appVersion,
  tileServerUrl: readValue(environment, 'TILE_SERVER_URL')?.replace(/\/+$/, ''),
  overpassUrl: readValue(environment, 'OVERPASS_URL') ?? DEFAULT_OVERPASS_URL,
  termsUrl: readValue(environment, 'TERMS_URL'),
  privacyUrl: readValue(environment, 'PRIVACY_URL'),
});

export const readMapKeys = (environment: NativeConfig) => ({
  mapboxAccessToken: readValue(environment, 'MAPBOX_ACCESS_TOKEN'),
  googleMapsApiKey: readValue(environment, 'GOOGLE_MAPS_API_KEY'),
});
