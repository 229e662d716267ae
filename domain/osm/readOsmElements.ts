import type {AddressPoint} from '../../models/addressPoint';
import type {Tile} from '../../models/tile';
import {getTileKey} from '../geo/tiles';
import {parseElements, type SkippedElement} from './osmElement';
import {readAddresses, type OsmAddress} from './readAddresses';
import {readBuildings} from './readBuildings';
import {readStreet} from './readStreet';

export type OsmData = Pick<Tile, 'points' | 'outlines' | 'streets'>;

const createAddressPoint = (
  {id, kind, position, formatted, units, rangeStep}: OsmAddress,
  fetchedAt: string,
): AddressPoint => ({
  id,
  lat: position.lat,
  lng: position.lng,
  houseNumber: formatted.houseNumber,
  houseName: formatted.houseName,
  street: formatted.street,
  shortAddress: formatted.shortAddress,
  fullAddress: formatted.fullAddress,
  units,
  rangeStep,
  isEntrance: kind === 'mainEntrance' || kind === 'entrance' || undefined,
  isApproximate: kind === 'interpolated' || undefined,
  source: 'osm',
  fetchedAt,
  tileKey: getTileKey(position),
});

/**
 * Reads the `elements` of an Overpass `out geom` reply. Each element with a
 * house number is either in `points` or, with the reason, in `skipped`.
 */
export const readOsmElements = (
  values: unknown[],
  fetchedAt: string,
): OsmData & {skipped: SkippedElement[]} => {
  const parsed = parseElements(values);
  const elements = Array.from(parsed.elementsById.values());
  const {outlines, findOutline} = readBuildings(elements);
  const tagged = readAddresses(parsed.elementsById, findOutline);
  return {
    points: tagged.addresses.map(address =>
      createAddressPoint(address, fetchedAt),
    ),
    outlines,
    streets: elements.map(readStreet).filter(street => street !== null),
    skipped: [parsed, tagged].flatMap(({skipped}) => skipped),
  };
};
