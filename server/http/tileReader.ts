import {hash} from 'node:crypto';
import {LRUCache} from 'lru-cache';
import type {Pool} from 'pg';
import {parseTileKey} from '../../domain/geo/tiles';
import {encodeTileBody} from '../tileBody';

const MAX_CACHE_BYTES = 128_000_000;
const ENTRY_OVERHEAD_BYTES = 1000;

/** An import is served at most this long after it commits. */
const CACHE_TTL_MS = 10_000;

type TileLookup =
  | {status: 'notCovered'}
  | {status: 'ok'; gzippedBody: Buffer; etag: string};

const queryTile = async (pool: Pool, tileKey: string): Promise<TileLookup> => {
  const {x, y} = parseTileKey(tileKey);
  const {rows} = await pool.query<{body: Buffer | null; isCovered: boolean}>(
    `SELECT (SELECT body FROM tiles WHERE x = $1 AND y = $2),
            is_osm_covered($1, $2) AS "isCovered"`,
    [x, y],
  );
  const [{body, isCovered}] = rows;
  if (!body && !isCovered) {
    return {status: 'notCovered'};
  }
  const gzippedBody =
    body ??
    (await encodeTileBody({
      tileKey,
      sources: ['osm'],
      points: [],
      outlines: [],
      streets: [],
    }));
  // Weak, because the gzipped and the plain reply share it.
  return {status: 'ok', gzippedBody, etag: `W/"${hash('sha1', gzippedBody)}"`};
};

/** Concurrent reads of one tile share one query. */
export const createTileReader = (pool: Pool) => {
  const cache = new LRUCache<string, TileLookup>({
    ttl: CACHE_TTL_MS,
    maxSize: MAX_CACHE_BYTES,
    // A small Buffer retains the whole allocation that it is a view of.
    sizeCalculation: lookup =>
      ENTRY_OVERHEAD_BYTES +
      (lookup.status === 'ok' ? lookup.gzippedBody.buffer.byteLength : 0),
    // Otherwise evicting a pending entry would fail the requests that wait for it.
    ignoreFetchAbort: true,
    fetchMethod: tileKey => queryTile(pool, tileKey),
  });
  return (tileKey: string): Promise<TileLookup> => cache.forceFetch(tileKey);
};
