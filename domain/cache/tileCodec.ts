import * as v from 'valibot';
import {addressPointSchema, type AddressPoint} from '../../models/addressPoint';
import {tileSchema, type Tile} from '../../models/tile';

/** OpenStreetMap's own precision, about 1 cm. */
const UNITS_PER_DEGREE = 1e7;

/**
 * Points that differ only in id, house number and position. The address texts
 * are stored split at the house number, so a whole street shares one group.
 */
const pointGroupSchema = v.pipe(
  v.object({
    sharedFields: v.omit(addressPointSchema, [
      'id',
      'houseNumber',
      'lat',
      'lng',
      'fullAddress',
      'shortAddress',
    ]),
    fullAddressParts: v.array(v.string()),
    shortAddressParts: v.optional(v.array(v.string())),
    ids: v.array(v.string()),
    houseNumbers: v.array(v.string()),
    positions: v.array(v.number()),
  }),
  v.check(
    ({ids, houseNumbers, positions}) =>
      houseNumbers.length === ids.length && positions.length === 2 * ids.length,
    'Expected one house number and one position for each id',
  ),
);

/** A Tile whose points are grouped and whose paths are delta-encoded. */
export const encodedTileSchema = v.object({
  ...v.omit(tileSchema, ['points']).entries,
  pointGroups: v.array(pointGroupSchema),
});

type PointGroup = v.InferOutput<typeof pointGroupSchema>;
type EncodedTile = v.InferOutput<typeof encodedTileSchema>;

/** Replaces each coordinate by its integer difference from the previous vertex. */
const encodePath = (path: number[]): number[] => {
  const units = path.map(degrees => Math.round(degrees * UNITS_PER_DEGREE));
  return units.map((value, index) =>
    index < 2 ? value : value - units[index - 2],
  );
};

const decodePath = (deltas: number[]): number[] => {
  const path = [];
  let lngUnits = 0;
  let latUnits = 0;
  for (let index = 0; index < deltas.length; index += 2) {
    lngUnits += deltas[index];
    latUnits += deltas[index + 1];
    path.push(lngUnits / UNITS_PER_DEGREE, latUnits / UNITS_PER_DEGREE);
  }
  return path;
};

const convertPaths = (
  {outlines, streets}: Pick<Tile, 'outlines' | 'streets'>,
  convertPath: (path: number[]) => number[],
) => ({
  outlines: outlines.map(outline => ({
    ...outline,
    rings: outline.rings.map(convertPath),
    entrances: outline.entrances && convertPath(outline.entrances),
  })),
  streets: streets.map(street => ({...street, path: convertPath(street.path)})),
});

const splitAtHouseNumber = (text: string, houseNumber: string): string[] =>
  houseNumber === '' ? [text] : text.split(houseNumber);

const groupPoints = (points: AddressPoint[]): PointGroup[] => {
  const groups = new Map<string, PointGroup>();
  for (const point of points) {
    const {id, houseNumber, lat, lng, fullAddress, shortAddress, ...rest} =
      point;
    const template = {
      sharedFields: rest,
      fullAddressParts: splitAtHouseNumber(fullAddress, houseNumber),
      shortAddressParts:
        shortAddress === undefined
          ? undefined
          : splitAtHouseNumber(shortAddress, houseNumber),
    };
    const groupKey = JSON.stringify(template);
    const group: PointGroup = groups.get(groupKey) ?? {
      ...template,
      ids: [],
      houseNumbers: [],
      positions: [],
    };
    group.ids.push(id);
    group.houseNumbers.push(houseNumber);
    group.positions.push(lng, lat);
    groups.set(groupKey, group);
  }
  return [...groups.values()].map(group => ({
    ...group,
    positions: encodePath(group.positions),
  }));
};

const expandGroup = (group: PointGroup): AddressPoint[] => {
  const positions = decodePath(group.positions);
  return group.houseNumbers.map((houseNumber, index) => ({
    id: group.ids[index],
    lng: positions[2 * index],
    lat: positions[2 * index + 1],
    houseNumber,
    fullAddress: group.fullAddressParts.join(houseNumber),
    shortAddress: group.shortAddressParts?.join(houseNumber),
    ...group.sharedFields,
  }));
};

/** Lossless, except for the order of the points and rounding to 1e-7°. */
export const encodeTile = ({points, ...tile}: Tile): EncodedTile => ({
  ...tile,
  ...convertPaths(tile, encodePath),
  pointGroups: groupPoints(points),
});

export const decodeTile = ({pointGroups, ...tile}: EncodedTile): Tile => ({
  ...tile,
  ...convertPaths(tile, decodePath),
  points: pointGroups.flatMap(expandGroup),
});
