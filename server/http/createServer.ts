import Fastify, {
  LogController,
  type FastifyServerOptions,
  type RouteShorthandOptions,
} from 'fastify';
import Negotiator from 'negotiator';
import {Pool} from 'pg';
import {parseTileParams, type TileParams} from '../../domain/geo/tileParams';
import {getErrorMessage} from '../errors';
import {decompressBody} from '../tileBody';
import {createTileReader} from './tileReader';

/** For connecting and for a query: together they stay under the app's 8 s timeout. */
const DATABASE_TIMEOUT_MS = 3000;

const TILE_CACHE_CONTROL = 'public, max-age=86400, stale-if-error=604800';
const NOT_COVERED_CACHE_CONTROL = 'public, max-age=3600';

export const createServer = (
  databaseUrl: string,
  logger: FastifyServerOptions['logger'],
) => {
  // A request log would pair a client address with a tile: a person's location.
  const server = Fastify({
    logger,
    logController: new LogController({disableRequestLogging: true}),
  });
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: DATABASE_TIMEOUT_MS,
    query_timeout: DATABASE_TIMEOUT_MS,
  });
  const readTile = createTileReader(pool);

  pool.on('error', error =>
    server.log.warn(`Idle database connection closed: ${error.message}`),
  );
  server.addHook('onClose', () => pool.end());

  // Fastify's own handler logs the URL.
  server.setNotFoundHandler((_request, reply) =>
    reply.code(404).send({message: 'Route not found'}),
  );

  const routeOptions: RouteShorthandOptions = {
    errorHandler: (error, _request, reply) => {
      server.log.error(`Database query failed: ${getErrorMessage(error)}`);
      reply
        .code(503)
        .headers({'Cache-Control': 'no-store', 'Retry-After': 30})
        .send({message: 'The database is unavailable'});
    },
  };

  server.get('/health', routeOptions, async (_request, reply) => {
    await pool.query('SELECT FROM tiles LIMIT 1');
    return reply.header('Cache-Control', 'no-store').send({status: 'ok'});
  });

  server.get<{Params: TileParams}>(
    '/tiles/:z/:x/:y',
    routeOptions,
    async (request, reply) => {
      const params = parseTileParams(request.params);
      if (params.status === 'invalid') {
        return reply.code(400).send({message: params.message});
      }

      const {tileKey} = params;
      const tile = await readTile(tileKey);
      if (tile.status === 'notCovered') {
        return reply
          .code(404)
          .header('Cache-Control', NOT_COVERED_CACHE_CONTROL)
          .send({message: `Tile ${tileKey} is not covered`});
      }

      reply.headers({
        ETag: tile.etag,
        'Cache-Control': TILE_CACHE_CONTROL,
        Vary: 'Accept-Encoding',
      });
      if (request.headers['if-none-match']?.includes(tile.etag)) {
        return reply.code(304).send();
      }
      reply.type('application/json; charset=utf-8');
      return new Negotiator(request).encoding(['gzip'])
        ? reply.header('Content-Encoding', 'gzip').send(tile.gzippedBody)
        : reply.send(await decompressBody(tile.gzippedBody));
    },
  );

  return server;
};
