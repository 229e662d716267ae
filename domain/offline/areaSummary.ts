import type {CacheIndex, CachedTile} from '../../models/cachedTile';
import {getTotalByteCount} from '../cache/cacheSize';
import {CACHE_LIFETIME_DAYS} from '../cache/lifetime';
import {DAY_MS} from '../durations';

export type AreaAvailability =
  | {status: 'available'; remainingDays: number}
  | {status: 'expired'}
  /** A tile was corrupt, or gave up its space to the user's own data. */
  | {status: 'incomplete'};

type AreaSummary = {
  pointCount: number;
  byteCount: number;
  availability: AreaAvailability;
};

const getEntries = (tileKeys: string[], index: CacheIndex): CachedTile[] =>
  tileKeys.flatMap(tileKey => index.get(tileKey) ?? []);

const getAvailability = (
  entries: CachedTile[],
  tileCount: number,
  nowMs: number,
): AreaAvailability => {
  if (entries.filter(({isComplete}) => isComplete).length < tileCount) {
    return {status: 'incomplete'};
  }
  const expiryMs = Math.min(
    ...entries.map(({expiresAt}) => Date.parse(expiresAt)),
  );
  const remainingDays = Math.min(
    Math.ceil((expiryMs - nowMs) / DAY_MS),
    CACHE_LIFETIME_DAYS,
  );
  return remainingDays > 0
    ? {status: 'available', remainingDays}
    : {status: 'expired'};
};

/** An area expires with the first of its tiles. */
export const summarizeArea = (
  tileKeys: string[],
  index: CacheIndex,
  nowMs: number,
): AreaSummary => {
  const entries = getEntries(tileKeys, index);
  return {
    pointCount: entries.reduce((total, {pointCount}) => total + pointCount, 0),
    byteCount: getTotalByteCount(entries),
    availability: getAvailability(entries, tileKeys.length, nowMs),
  };
};

/** The stored tiles among `tileKeys` that have the most addresses. */
export const getDensestTileKeys = (
  tileKeys: string[],
  index: CacheIndex,
  limit: number,
): string[] =>
  getEntries(tileKeys, index)
    .sort((a, b) => b.pointCount - a.pointCount || b.byteCount - a.byteCount)
    .slice(0, limit)
    .map(({tileKey}) => tileKey);
