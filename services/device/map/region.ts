import {Platform} from 'react-native';
import type {Region} from 'react-native-maps';
import {clamp} from '../../../domain/clamp';
import {
  toMapCamera,
  toWorldPoint,
  type MapCamera,
} from '../../../domain/map/mapCamera';
import {
  getWorldSize,
  MAX_ZOOM,
  MIN_ZOOM,
} from '../../../domain/map/worldCamera';

/** Both platforms fit a region inside the view, so a thin one leaves the zoom to its width. */
const REGION_HEIGHT_RATIO = 0.01;

/** A region, because the `zoom` of react-native-maps' Camera does nothing on Apple Maps. */
export const toRegion = ({center, zoom}: MapCamera, width: number): Region => {
  const longitudeDelta = (360 * width) / getWorldSize(zoom);
  return {
    latitude: center.lat,
    longitude: center.lng,
    latitudeDelta: longitudeDelta * REGION_HEIGHT_RATIO,
    longitudeDelta,
  };
};

export const toCamera = (region: Region, width: number): MapCamera => {
  const {latitude: lat, longitude: lng, latitudeDelta, longitudeDelta} = region;
  // Android reports east minus west, which is negative across the antimeridian.
  const spanDeg = longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta;
  const zoom = clamp(
    Math.log2((360 * width) / spanDeg / getWorldSize(0)),
    MIN_ZOOM,
    MAX_ZOOM,
  );
  if (Platform.OS === 'ios') {
    return {center: {lat, lng}, zoom};
  }
  // Android reports the mean of the edges' latitudes, not the latitude at the centre.
  const top = toWorldPoint({lat: lat + latitudeDelta / 2, lng});
  const bottom = toWorldPoint({lat: lat - latitudeDelta / 2, lng});
  return toMapCamera({x: top.x, y: (top.y + bottom.y) / 2, zoom});
};
