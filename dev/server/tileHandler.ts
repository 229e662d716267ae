import {hash} from 'node:crypto';
import type {RequestListener, ServerResponse} from 'node:http';
import {parseTileParams} from '../../domain/geo/tileParams';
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
    const params = parseTileParams({z, x, y});
    if (params.status === 'invalid') {
      return sendJson(response, 400, {message: params.message});
    }
    const {tileKey} = params;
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
