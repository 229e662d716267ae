import * as v from 'valibot';
import {createLifetime, isExpired} from '../../domain/cache/lifetime';
import {getApproximateDistanceM} from '../../domain/geo/approximateDistance';
import {addressPointSchema, type AddressPoint} from '../../models/addressPoint';
import type {Coordinates} from '../../models/coordinates';
import {getByteCount} from '../../utils/byteCount';
import {createObservable} from '../../utils/observable';
import {createSerialQueue} from '../../utils/serialQueue';
import type {Services} from '../interfaces/services';
import {decodeRow, encodeRow} from '../storage/versionedRow';

const STORAGE_KEY = 'geocoderCache';
const ROW_FORMAT = {version: 1, schema: v.array(addressPointSchema)};
const MAX_POINT_COUNT = 300;

/** The geocoder's latest answers, each at the position that was asked about. */
export const createGeocoderCache = ({
  storage,
  clock,
}: Pick<Services, 'storage' | 'clock'>) => {
  const enqueue = createSerialQueue();
  const byteCount = createObservable(0);
  /** Oldest first. */
  let points: AddressPoint[] = [];
  let loading: Promise<void> | undefined;

  const isUnexpired = ({fetchedAt}: AddressPoint) =>
    !isExpired(createLifetime(Date.parse(fetchedAt)), clock.getTimeMs());

  const readRow = async () => {
    const text = (await storage.getItem(STORAGE_KEY).catch(() => null)) ?? '';
    const row = decodeRow(ROW_FORMAT, text);
    points = row.status === 'ok' ? row.value : [];
    byteCount.setValue(getByteCount(text));
  };

  /** Reads the stored answers once. An unreadable row counts as empty. */
  const loadPoints = (): Promise<void> => (loading ??= enqueue(readRow));

  return {
    byteCount,
    loadPoints,

    /** The nearest answer for a position within `toleranceM` of `position`. */
    findPoint: (
      position: Coordinates,
      toleranceM: number,
    ): AddressPoint | null => {
      const [nearest] = points
        .map(point => ({
          point,
          distanceM: getApproximateDistanceM(position, point),
        }))
        .filter(
          ({point, distanceM}) => distanceM <= toleranceM && isUnexpired(point),
        )
        .sort((a, b) => a.distanceM - b.distanceM);
      return nearest?.point ?? null;
    },

    /** Rejects when the write fails; the answer then stays in memory only. */
    addPoint: async (point: AddressPoint): Promise<void> => {
      await loadPoints();
      await enqueue(async () => {
        points = [...points.filter(isUnexpired), point].slice(-MAX_POINT_COUNT);
        const text = encodeRow(ROW_FORMAT, points);
        await storage.setItem(STORAGE_KEY, text);
        byteCount.setValue(getByteCount(text));
      });
    },

    removePoints: (): Promise<void> =>
      enqueue(async () => {
        await storage.removeItem(STORAGE_KEY);
        points = [];
        byteCount.setValue(0);
      }),
  };
};

export type GeocoderCache = ReturnType<typeof createGeocoderCache>;
