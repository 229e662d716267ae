import * as v from 'valibot';
import type {Tile} from './tile';
import {timestampSchema} from './timestamp';

/** The cache's index entry for a stored tile. */
export const cachedTileSchema = v.object({
  tileKey: v.string(),
  /** The server that delivered the tile's OpenStreetMap data, or else its only data. */
  source: v.picklist(['sharedCache', 'overpass']),
  fetchedAt: timestampSchema,
  expiresAt: timestampSchema,
  lastUsedAt: timestampSchema,
  /** False while the tile lacks OpenStreetMap data. */
  isComplete: v.boolean(),
  /** True when it was downloaded while the shared cache was down, so it can lack survey data. */
  isProvisional: v.boolean(),
  pointCount: v.number(),
  byteCount: v.number(),
  /** More than 1 only for a tile that is too large for one storage row. */
  rowCount: v.pipe(v.number(), v.integer(), v.minValue(1)),
});

export type CachedTile = v.InferOutput<typeof cachedTileSchema>;

/** A tile in memory, with its origin and lifetime. */
export type LoadedTile = Pick<
  CachedTile,
  'source' | 'isProvisional' | 'fetchedAt' | 'expiresAt'
> & {tile: Tile};

/** The entry of every stored tile, by tile key. */
export type CacheIndex = ReadonlyMap<string, CachedTile>;
