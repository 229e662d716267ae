import {hash} from 'node:crypto';
import type {RequestListener, ServerResponse} from 'node:http';
import {formatTileKey, TILE_ZOOM, TILES_PER_AXIS} from '../../domain/geo/tiles';
import type {Tile} from '../../models/tile';

const CACHE_CONTROL = 'public, max-age=0, must-revalidate';

const sendJson = (
  response: ServerResponse,
  status: number,
  body: unknown,
): void => {
  response.writeHead(status, {
    'Content-Type': 'application/json; charset=utf-8',
  });
  response.end(JSON.stringify(body));
};

const isTileCoordinate = (text: string): boolean =>
  /^\d+$/.test(text) && Number(text) < TILES_PER_AXIS;

/** The fake tile server: answers `GET /tiles/{z}/{x}/{y}`, and covers exactly `tiles`. */
export const createTileHandler = (
  tiles: Tile[],
  basePath = '/tiles',
): RequestListener => {
  const tilesByKey = new Map(tiles.map(tile => [tile.tileKey, tile]));
  const pathPattern = new RegExp(
    `^${basePath}/([^/]+)/([^/]+)/([^/?]+)(\\?|$)`,
  );

  return ({method, url = '', headers}, response) => {
    const match = pathPattern.exec(url);
    if (!match || (method !== 'GET' && method !== 'HEAD')) {
      return sendJson(response, 404, {
        message: `No route for ${method} ${url}`,
      });
    }
    const [, z, x, y] = match;
    if (z !== String(TILE_ZOOM) || ![x, y].every(isTileCoordinate)) {
      return sendJson(response, 400, {
        message: `z must be ${TILE_ZOOM}, and x and y integers in [0, ${TILES_PER_AXIS}), received ${z}/${x}/${y}`,
      });
    }
    const tileKey = formatTileKey({x: Number(x), y: Number(y)});
    const tile = tilesByKey.get(tileKey);
    if (!tile) {
      return sendJson(response, 404, {
        message: `Tile ${tileKey} is not covered`,
      });
    }
    const etag = `"${hash('sha1', JSON.stringify(tile))}"`;
    response.setHeader('ETag', etag).setHeader('Cache-Control', CACHE_CONTROL);
    if (headers['if-none-match']?.includes(etag)) {
      return response.writeHead(304).end();
    }
    sendJson(response, 200, tile);
  };
};
