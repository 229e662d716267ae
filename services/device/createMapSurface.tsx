import {Platform} from 'react-native';
import type {MapSurfaceProps} from '../interfaces/mapSurface';
import type {Services} from '../interfaces/services';
import MapboxMap from './map/MapboxMap';

type MapKeys = {mapboxAccessToken?: string; googleMapsApiKey?: string};

/** Undefined when a key that this platform needs is missing. */
export const createMapSurface = ({
  mapboxAccessToken,
  googleMapsApiKey,
}: MapKeys): Services['MapSurface'] => {
  // On Android MapView is a Google map, which crashes the app without a key.
  if (!mapboxAccessToken || (Platform.OS === 'android' && !googleMapsApiKey)) {
    return undefined;
  }

  // Replacing a mounted map's tile overlay can crash on Android, hence the key.
  const MapSurface = (props: MapSurfaceProps) => (
    <MapboxMap
      key={props.isDark ? 'dark' : 'light'}
      accessToken={mapboxAccessToken}
      {...props}
    />
  );
  return MapSurface;
};
