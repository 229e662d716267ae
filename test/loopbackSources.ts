import axios from 'axios';
import {getTileKey} from '../domain/geo/tiles';
import {ORIGIN} from './builders';
import {startLoopbackServer} from './fakes/loopbackServer';
import {startTileServices} from './tileServices';

const TILE_KEY = getTileKey(ORIGIN);

export const buildOverpassReply = (houseNumber: string) => ({
  elements: [
    {
      type: 'node',
      id: 1,
      lat: ORIGIN.lat,
      lon: ORIGIN.lng,
      tags: {'addr:housenumber': houseNumber},
    },
  ],
});

/** The tile services against a shared cache and an Overpass server on real sockets. */
export const startLoopbackSources = async () => {
  const sharedCache = await startLoopbackServer();
  const overpass = await startLoopbackServer();
  const {tileDownloader, tileCache, isOnline} = startTileServices({
    httpClient: axios.create({proxy: false}),
    config: {
      appVersion: '1.0.0',
      tileServerUrl: sharedCache.url,
      overpassUrl: `${overpass.url}/api/interpreter`,
    },
  });
  const readStoredTile = () => tileCache.readTile(TILE_KEY);

  return {
    sharedCache,
    overpass,
    isOnline,
    tileCache,
    readStoredTile,
    /** Downloads the tile at ORIGIN. */
    downloadTile: async () => {
      const {signal} = new AbortController();
      const incompleteTiles = await tileDownloader.downloadFromSharedCache(
        [TILE_KEY],
        signal,
      );
      await tileDownloader.completeFromOverpass(incompleteTiles, signal);
    },
    readStoredNumbers: async () =>
      (await readStoredTile())?.tile.points.map(point => point.houseNumber),
    stopServers: () => {
      sharedCache.stopServer();
      overpass.stopServer();
    },
  };
};
