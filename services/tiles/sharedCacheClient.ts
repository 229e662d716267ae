import * as v from 'valibot';
import {addressPointSchema} from '../../models/addressPoint';
import {tileSchema, type Tile} from '../../models/tile';
import type {Services} from '../interfaces/services';
import {DownloadError} from './downloadError';
import {parseJsonReply, sendRequest} from './httpRequest';

const TIMEOUT_MS = 8000;
const MAX_REPLY_BYTES = 8_000_000;

const uncheckedListSchema = v.array(v.unknown());

const replySchema = v.object({
  tileKey: v.optional(v.string()),
  sources: tileSchema.entries.sources,
  points: uncheckedListSchema,
  outlines: v.optional(uncheckedListSchema, []),
  streets: v.optional(uncheckedListSchema, []),
});

const parseValidItems = <Item>(
  schema: v.GenericSchema<unknown, Item>,
  items: unknown[],
): Item[] =>
  items.flatMap(item => {
    const result = v.safeParse(schema, item);
    return result.success ? [result.output] : [];
  });

const readTile = (
  tileKey: string,
  reply: v.InferOutput<typeof replySchema>,
): Tile => {
  if ((reply.tileKey ?? tileKey) !== tileKey) {
    throw new DownloadError(
      'serverError',
      `Expected tileKey ${tileKey}, received ${reply.tileKey}`,
    );
  }
  const points = parseValidItems(addressPointSchema, reply.points);
  // Otherwise a reply in another format would be cached as an area without addresses.
  if (points.length === 0 && reply.points.length > 0) {
    throw new DownloadError('serverError', 'No item of points is valid');
  }
  const {outlines, streets} = tileSchema.entries;
  return {
    tileKey,
    sources: reply.sources,
    points,
    outlines: parseValidItems(v.unwrap(outlines).item, reply.outlines),
    streets: parseValidItems(v.unwrap(streets).item, reply.streets),
  };
};

/** Null when no shared cache is configured, or when it does not cover the tile. */
export const fetchSharedCacheTile = async (
  {config, httpClient}: Pick<Services, 'config' | 'httpClient'>,
  tileKey: string,
  signal: AbortSignal,
): Promise<Tile | null> => {
  if (!config.tileServerUrl) {
    return null;
  }
  const reply = await sendRequest(
    httpClient,
    {url: `${config.tileServerUrl}/tiles/${tileKey}`},
    {timeoutMs: TIMEOUT_MS, maxReplyBytes: MAX_REPLY_BYTES, signal},
  );
  return reply.status === 404
    ? null
    : readTile(tileKey, parseJsonReply(reply, replySchema));
};
