import * as v from 'valibot';
import {preloadAddressFormats} from '../../domain/address/preloadAddressFormats';
import {getTileBounds} from '../../domain/geo/tiles';
import {createOverpassQuery} from '../../domain/osm/overpassQuery';
import {readOsmElements} from '../../domain/osm/readOsmElements';
import {splitIntoTiles} from '../../domain/osm/splitIntoTiles';
import type {Tile} from '../../models/tile';
import {getRemainingDelayMs} from '../../utils/delay';
import {createSerialQueue} from '../../utils/serialQueue';
import type {Services} from '../interfaces/services';
import {getFailureReason} from './downloadError';
import {parseJsonReply, sendRequest} from './httpRequest';

const QUERY_TIMEOUT_S = 25;
/** Up to 15 s in the server's queue, the query itself, and 20 s for the transfer. */
const TIMEOUT_MS = 60_000;
const MAX_REPLY_BYTES = 32_000_000;
export const MIN_BACKOFF_MS = 30_000;
const MAX_BACKOFF_MS = 240_000;

const replySchema = v.object({
  elements: v.array(v.unknown()),
  // A query that fails while it runs gives HTTP 200, partial elements and a remark.
  remark: v.optional(v.pipe(v.string(), v.excludes('runtime error'))),
});

/** Follows the Overpass usage policy: one request in flight, and a back-off after a failure. */
export const createOverpassClient = ({
  clock,
  config,
  httpClient,
  isOnline,
}: Pick<Services, 'clock' | 'config' | 'httpClient' | 'isOnline'>) => {
  const enqueue = createSerialQueue();
  let backoff: {startMs: number; delayMs: number; error: unknown} | null = null;

  const getRemainingBackoffMs = (): number =>
    backoff
      ? getRemainingDelayMs(backoff.startMs, backoff.delayMs, clock.getTimeMs())
      : 0;

  /** Doubles while the server keeps refusing; a bad connection is retried at the minimum. */
  const startBackoff = (error: unknown) => {
    const delayMs =
      backoff && getFailureReason(error) !== 'unreachable'
        ? Math.min(2 * backoff.delayMs, MAX_BACKOFF_MS)
        : MIN_BACKOFF_MS;
    backoff = {startMs: clock.getTimeMs(), delayMs, error};
  };

  // A change of network ends a back-off, unless the server itself caused it.
  isOnline.subscribe(() => {
    if (backoff && getFailureReason(backoff.error) === 'unreachable') {
      backoff = null;
    }
  });

  const requestTiles = async (tileKeys: string[], signal: AbortSignal) => {
    const query = createOverpassQuery(tileKeys, QUERY_TIMEOUT_S);
    const pendingReply = sendRequest(
      httpClient,
      {
        method: 'POST',
        url: config.overpassUrl,
        headers: {'Content-Type': 'application/x-www-form-urlencoded'},
        data: `data=${encodeURIComponent(query)}`,
      },
      {timeoutMs: TIMEOUT_MS, maxReplyBytes: MAX_REPLY_BYTES, signal},
    );
    // After the request has left, so that this work overlaps the wait for the reply.
    const {north: lat, west: lng} = getTileBounds(tileKeys[0]);
    const timer = setTimeout(() => preloadAddressFormats({lat, lng}), 0);
    const reply = await pendingReply.finally(() => clearTimeout(timer));
    const {elements} = parseJsonReply(reply, replySchema);
    const fetchedAt = new Date(clock.getTimeMs()).toISOString();
    return splitIntoTiles(readOsmElements(elements, fetchedAt), tileKeys);
  };

  return {
    getRemainingBackoffMs,

    /** One request for all of `tileKeys`. During a back-off it rejects with the last error. */
    fetchTiles: (tileKeys: string[], signal: AbortSignal): Promise<Tile[]> =>
      enqueue(async () => {
        if (backoff && getRemainingBackoffMs() > 0) {
          throw backoff.error;
        }
        try {
          const tiles = await requestTiles(tileKeys, signal);
          backoff = null;
          return tiles;
        } catch (error) {
          if (!signal.aborted) {
            startBackoff(error);
          }
          throw error;
        }
      }),
  };
};
