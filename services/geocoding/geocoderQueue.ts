import {getTileKey} from '../../domain/geo/tiles';
import type {AddressPoint} from '../../models/addressPoint';
import type {Coordinates} from '../../models/coordinates';
import {getRemainingDelayMs, waitForDelay} from '../../utils/delay';
import {createSerialQueue} from '../../utils/serialQueue';
import {applyTimeout} from '../../utils/timeout';
import type {Services} from '../interfaces/services';
import type {GeocoderCache} from './geocoderCache';

const TIMEOUT_MS = 5000;
/** At most 40 requests a minute. iOS limits the rate for each app. */
const MIN_INTERVAL_MS = 1500;

/** Sends the platform geocoder one request at a time, and caches its answers. */
export const createGeocoderQueue = (
  {geocoder, clock}: Pick<Services, 'geocoder' | 'clock'>,
  geocoderCache: GeocoderCache,
) => {
  const enqueue = createSerialQueue();
  let lastRequestMs = -Infinity;

  const requestPoint = async ({
    lat,
    lng,
  }: Coordinates): Promise<AddressPoint> => {
    lastRequestMs = clock.getTimeMs();
    return {
      ...(await applyTimeout(geocoder.reverse(lat, lng), TIMEOUT_MS)),
      id: `reverse/${lat.toFixed(6)},${lng.toFixed(6)}`,
      lat,
      lng,
      source: 'reverse',
      fetchedAt: new Date(lastRequestMs).toISOString(),
      tileKey: getTileKey({lat, lng}),
    };
  };

  return {
    /**
     * Null after a refusal or a timeout, and when `signal` is aborted before
     * the request is sent. `toleranceM` is how far off a cached answer may be.
     */
    geocodePosition: (
      position: Coordinates,
      toleranceM: number,
      signal: AbortSignal,
    ): Promise<AddressPoint | null> =>
      enqueue(async () => {
        await geocoderCache.loadPoints();
        const cachedPoint = geocoderCache.findPoint(position, toleranceM);
        if (cachedPoint) {
          return cachedPoint;
        }
        await waitForDelay(
          getRemainingDelayMs(
            lastRequestMs,
            MIN_INTERVAL_MS,
            clock.getTimeMs(),
          ),
          signal,
        );
        if (signal.aborted) {
          return null;
        }
        const point = await requestPoint(position).catch(() => null);
        if (point) {
          // An answer that cannot be stored is still shown.
          await geocoderCache.addPoint(point).catch(() => {});
        }
        return point;
      }),
  };
};
