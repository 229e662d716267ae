import axios from 'axios';
import {getTileBounds} from '../../domain/geo/tiles';
import {buildAddressPoint, buildTile} from '../builders';

const TILE_SERVER_URL = 'http://127.0.0.1/cache';

/** A tile with one address, at its centre. */
export const buildTileWithAddress = (tileKey: string, houseNumber = '17') => {
  const {west, south, east, north} = getTileBounds(tileKey);
  const center = {lat: (south + north) / 2, lng: (west + east) / 2};
  return buildTile({
    tileKey,
    points: [
      buildAddressPoint({id: `node/${tileKey}`, houseNumber, ...center}),
    ],
  });
};

/**
 * A shared cache and an Overpass server without sockets, for tests on fake
 * timers. Each is a mock that returns a JSON body, or a number for an HTTP status.
 */
export const createFakeTileSources = () => {
  const sharedCache = jest.fn<unknown, [string]>(buildTileWithAddress);
  const overpass = jest.fn<unknown, []>(() => ({elements: []}));

  const httpClient = axios.create({
    adapter: async config => {
      const abortion = new Promise((_resolve, reject) =>
        config.signal?.addEventListener?.('abort', reject),
      );
      const reply = await Promise.race([
        abortion,
        config.method === 'post'
          ? overpass()
          : sharedCache(
              String(config.url).replace(`${TILE_SERVER_URL}/tiles/`, ''),
            ),
      ]);
      const status = typeof reply === 'number' ? reply : 200;
      return {
        status,
        statusText: '',
        headers: {},
        config,
        data: JSON.stringify(reply),
      };
    },
  });
  const config = {
    appVersion: '1.0.0',
    tileServerUrl: TILE_SERVER_URL,
    overpassUrl: 'http://127.0.0.1/api/interpreter',
  };

  return {sharedCache, overpass, services: {httpClient, config}};
};
