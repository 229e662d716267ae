import {readFileSync} from 'node:fs';
import type {RequestListener} from 'node:http';
import {basename} from 'node:path';
import type {Connect, Plugin, ProxyOptions} from 'vite';
import {readAreaTiles} from '../../scripts/readAreaFile';
import {createDemoTiles} from '../demoTown/demoTown';
import {createUnmappedElements} from '../demoTown/easton';
import {DEMO_POSES} from '../demoTown/poses';
import type {PreviewArea} from '../simulator/previewArea';
import {findStartPose} from './findStartPose';
import {createTileHandler} from './tileHandler';

/**
 * `handlers` and `proxy` are keyed by path prefix. The app reads /tiles; the
 * stand-in camera draws /scenery, which can hold more.
 */
type ServedArea = PreviewArea & {
  handlers: Record<string, RequestListener>;
  proxy?: Record<string, ProxyOptions>;
};

const OVERPASS_PATH = '/api/interpreter';

const loadDemoTown = (): ServedArea => ({
  name: 'Demo town',
  poses: DEMO_POSES,
  handlers: {
    '/tiles/': createTileHandler(createDemoTiles()),
    '/scenery/': createTileHandler(
      createDemoTiles(createUnmappedElements()),
      '/scenery',
    ),
  },
});

const loadAreaFile = (path: string): ServedArea => {
  const tiles = readAreaTiles(path);
  return {
    name: basename(path),
    poses: {start: findStartPose(tiles)},
    handlers: {
      '/tiles/': createTileHandler(tiles),
      '/scenery/': createTileHandler(tiles, '/scenery'),
      [OVERPASS_PATH]: (_request, response) => response.end(readFileSync(path)),
    },
  };
};

/** With `areaFile`, only /tiles goes to the server, and the file supplies the rest. */
const proxyTileServer = (url: string, areaFile?: string): ServedArea => {
  if (!/^https?:\/\/./.test(url)) {
    throw new Error(
      `TILE_SERVER_URL must be an http or https URL, received ${url}`,
    );
  }
  const upstream = {target: url, changeOrigin: true};
  if (areaFile) {
    const area = loadAreaFile(areaFile);
    delete area.handlers['/tiles/'];
    return {
      ...area,
      name: `${url} with ${area.name}`,
      proxy: {'/tiles/': upstream},
    };
  }
  return {
    name: url,
    poses: {bristol: DEMO_POSES.terrace, tokyo: DEMO_POSES.tokyo},
    handlers: {},
    proxy: {
      '/tiles/': upstream,
      '/scenery/': {
        ...upstream,
        rewrite: path => path.replace('/scenery/', '/tiles/'),
      },
    },
  };
};

const loadArea = ({AREA_FILE, TILE_SERVER_URL}: NodeJS.ProcessEnv) => {
  if (TILE_SERVER_URL) {
    return proxyTileServer(TILE_SERVER_URL, AREA_FILE);
  }
  return AREA_FILE ? loadAreaFile(AREA_FILE) : loadDemoTown();
};

/** Serves the area that the environment selects. Without an area file, Overpass has no data. */
export const createFakeServerPlugin = (): Plugin => {
  const {name, poses, handlers, proxy} = loadArea(process.env);
  const routes = Object.entries<RequestListener>({
    [OVERPASS_PATH]: (_request, response) => response.end('{"elements":[]}'),
    ...handlers,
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
