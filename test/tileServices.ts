import {createLifetime} from '../domain/cache/lifetime';
import {getTileKey} from '../domain/geo/tiles';
import type {LoadedTile} from '../models/cachedTile';
import type {Coordinates} from '../models/coordinates';
import type {Tile} from '../models/tile';
import type {Services} from '../services/interfaces/services';
import {createTileServices} from '../services/tiles/createTileServices';
import {createObservable} from '../utils/observable';
import {ORIGIN} from './builders';
import {createFakeServices} from './fakes/fakeServices';
import {
  buildTileWithAddress,
  createFakeTileSources,
} from './fakes/fakeTileSources';

/** A tile that the shared cache delivered just now. */
export const buildLoadedTile = (tile: Tile): LoadedTile => ({
  tile,
  source: 'sharedCache',
  isProvisional: false,
  ...createLifetime(Date.now()),
});

/** The tile services on fake sources. Pass an earlier `storage` to simulate a restart. */
export const startTileServices = (overrides: Partial<Services> = {}) => {
  const {services: sourceServices, ...sources} = createFakeTileSources();
  const isOnline = createObservable(true);
  const services = createFakeServices({
    ...sourceServices,
    isOnline,
    ...overrides,
  });
  return {...services, ...sources, ...createTileServices(services), isOnline};
};

type TileServices = ReturnType<typeof startTileServices>;

/** More than 100 m from each edge of the tile at ORIGIN, so that no other tile is required. */
export const TILE_CENTER = buildTileWithAddress(getTileKey(ORIGIN)).points[0];

/** Needs fake timers. Resolves when all work that does not wait for a timer is done. */
export const moveUser = async (
  services: TileServices,
  position: Coordinates,
) => {
  services.nearbySceneLoader.setPosition(position, 100);
  await jest.advanceTimersByTimeAsync(0);
};

export const getSceneState = (services: TileServices) =>
  services.nearbySceneLoader.state.getValue();
