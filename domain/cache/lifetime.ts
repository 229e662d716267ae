import {DAY_MS} from '../durations';

export const CACHE_LIFETIME_DAYS = 30;
const REFRESH_AGE_MS = 7 * DAY_MS;

/** ISO 8601 timestamps. */
type Lifetime = {fetchedAt: string; expiresAt: string};

export const createLifetime = (fetchedAtMs: number): Lifetime => ({
  fetchedAt: new Date(fetchedAtMs).toISOString(),
  expiresAt: new Date(fetchedAtMs + CACHE_LIFETIME_DAYS * DAY_MS).toISOString(),
});

export const isExpired = ({expiresAt}: Lifetime, nowMs: number): boolean =>
  nowMs >= Date.parse(expiresAt);

/** True when the tile is due for a background refresh. */
export const isStale = ({fetchedAt}: Lifetime, nowMs: number): boolean => {
  const ageMs = nowMs - Date.parse(fetchedAt);
  // A negative age means that the clock was changed, so the real age is unknown.
  return ageMs < 0 || ageMs > REFRESH_AGE_MS;
};
