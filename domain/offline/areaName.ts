import type {AddressPoint} from '../../models/addressPoint';
import type {Tile} from '../../models/tile';

/** The street or, as in Japan, the place that the number belongs to. */
const getStreetOrPlace = ({
  street,
  shortAddress = '',
  houseNumber,
}: AddressPoint): string =>
  street ??
  (houseNumber &&
    shortAddress.replace(houseNumber, '').replace(/^[\s,]+|[\s,]+$/g, ''));

const findMostFrequentName = (names: string[]): string => {
  const counts = new Map<string, number>();
  for (const name of names.filter(Boolean)) {
    counts.set(name, (counts.get(name) ?? 0) + 1);
  }
  const [mostFrequent] = [...counts].sort(([, a], [, b]) => b - a);
  return mostFrequent?.[0] ?? '';
};

/** The street or place with the most addresses, else the main street, else empty. */
export const getAreaName = (tiles: Tile[]): string =>
  findMostFrequentName(
    tiles.flatMap(({points}) => points.map(getStreetOrPlace)),
  ) ||
  findMostFrequentName(
    tiles.flatMap(({streets}) => streets.map(({name = ''}) => name)),
  );
