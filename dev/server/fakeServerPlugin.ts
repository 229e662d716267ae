import type {RequestListener} from 'node:http';
import {basename} from 'node:path';
import type {Connect, Plugin, ProxyOptions} from 'vite';
import type {Tile} from '../../models/tile';
import {readAreaTiles} from '../../scripts/readAreaFile';
import {createDemoTiles} from '../demoTown/demoTown';
import {createUnmappedElements} from '../demoTown/easton';
import {DEMO_POSES} from '../demoTown/poses';
import type {PreviewArea} from '../simulator/previewArea';
import {findStartPose} from './findStartPose';
import {createTileHandler, sendJson} from './tileHandler';

/** `handlers` and `proxy` are keyed by path prefix. */
type ServedArea = PreviewArea & {
  handlers?: Record<string, RequestListener>;
  proxy?: Record<string, ProxyOptions>;
};

/** The app reads /tiles; the stand-in camera draws /scenery, which can hold more. */
const createHandlers = (tiles: Tile[], sceneryTiles: Tile[]) => ({
  '/tiles/': createTileHandler(tiles),
  '/scenery/': createTileHandler(sceneryTiles, '/scenery'),
});

const loadArea = ({
  AREA_FILE,
  TILE_SERVER_URL,
}: NodeJS.ProcessEnv): ServedArea => {
  if (AREA_FILE && TILE_SERVER_URL) {
    throw new Error('Set AREA_FILE or TILE_SERVER_URL, not both');
  }
  if (TILE_SERVER_URL) {
    if (!/^https?:\/\/./.test(TILE_SERVER_URL)) {
      throw new Error(
        `TILE_SERVER_URL must be an http or https URL, received ${TILE_SERVER_URL}`,
      );
    }
    const upstream = {target: TILE_SERVER_URL, changeOrigin: true};
    return {
      name: TILE_SERVER_URL,
      poses: {bristol: DEMO_POSES.terrace, tokyo: DEMO_POSES.tokyo},
      proxy: {
        '/tiles/': upstream,
        '/scenery/': {
          ...upstream,
          rewrite: path => path.replace('/scenery/', '/tiles/'),
        },
      },
    };
  }
  if (AREA_FILE) {
    const tiles = readAreaTiles(AREA_FILE);
    return {
      name: basename(AREA_FILE),
      poses: {start: findStartPose(tiles)},
      handlers: createHandlers(tiles, tiles),
    };
  }
  return {
    name: 'Demo town',
    poses: DEMO_POSES,
    handlers: createHandlers(
      createDemoTiles(),
      createDemoTiles(createUnmappedElements()),
    ),
  };
};

/** Serves the area that the environment selects, and an Overpass endpoint that has no data. */
export const createFakeServerPlugin = (): Plugin => {
  const {name, poses, handlers, proxy} = loadArea(process.env);
  const routes = Object.entries<RequestListener>({
    ...handlers,
    '/api/interpreter': (_request, response) =>
      sendJson(response, 200, {elements: []}),
  });
  const mountRoutes = ({middlewares}: {middlewares: Connect.Server}) => {
    middlewares.use((request, response, next) => {
      const [, handler] =
        routes.find(([prefix]) => request.url?.startsWith(prefix)) ?? [];
      return handler ? handler(request, response) : next();
    });
  };
  return {
    name: 'fake-server',
    config: () => ({
      define: {__PREVIEW_AREA__: {name, poses}},
      server: {proxy},
    }),
    configureServer: mountRoutes,
    configurePreviewServer: mountRoutes,
  };
};
