import {createLocalFrame, toCoordinates} from '../domain/geo/localFrame';
import {getTileKey} from '../domain/geo/tiles';
import type {AddressPoint} from '../models/addressPoint';
import type {Tile} from '../models/tile';

export const ORIGIN = {lat: 51.4626, lng: -2.5626};

const frame = createLocalFrame(ORIGIN);

/** The coordinates `east` and `north` metres from ORIGIN. */
export const offsetFromOrigin = (east: number, north: number) =>
  toCoordinates(frame, {east, north});

export const buildAddressPoint = (
  overrides: Partial<AddressPoint> = {},
): AddressPoint => {
  const {houseNumber = '17', street = 'Linden Street'} = overrides;
  return {
    id: `node/${houseNumber}`,
    ...ORIGIN,
    houseNumber,
    street,
    shortAddress: `${houseNumber} ${street}`,
    fullAddress: `${houseNumber} ${street}, Easton, Bristol BS5 6AB`,
    source: 'osm',
    fetchedAt: '2027-01-01T00:00:00.000Z',
    tileKey: getTileKey({...ORIGIN, ...overrides}),
    ...overrides,
  };
};

export const buildTile = (overrides: Partial<Tile> = {}): Tile => ({
  tileKey: getTileKey(ORIGIN),
  sources: ['osm'],
  points: [],
  outlines: [],
  streets: [],
  ...overrides,
});
