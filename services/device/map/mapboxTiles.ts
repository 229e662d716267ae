import axios from 'axios';
import {getTileKey} from '../../../domain/geo/tiles';
import type {Coordinates} from '../../../models/coordinates';

/** A 256 dp tile at `@2x`. */
export const TILE_SIZE_PX = 512;

const TILE_PATH_TEMPLATE = '{z}/{x}/{y}';
const PROBE_TIMEOUT_MS = 8000;

export const getTileUrlTemplate = (
  accessToken: string,
  isDark: boolean,
): string => {
  const style = isDark ? 'dark-v11' : 'streets-v12';
  const query = `access_token=${encodeURIComponent(accessToken)}`;
  return `https://api.mapbox.com/styles/v1/mapbox/${style}/tiles/256/${TILE_PATH_TEMPLATE}@2x?${query}`;
};

/** UrlTile has no error event, so only this request detects a rejected token or a network failure. */
export const canLoadTile = (
  urlTemplate: string,
  position: Coordinates,
): Promise<boolean> =>
  axios
    .get(urlTemplate.replace(TILE_PATH_TEMPLATE, getTileKey(position)), {
      responseType: 'arraybuffer',
      timeout: PROBE_TIMEOUT_MS,
    })
    .then(
      () => true,
      () => false,
    );
