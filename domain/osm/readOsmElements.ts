import type {AddressPoint} from '../../models/addressPoint';
import type {Tile} from '../../models/tile';
import {getTileKey} from '../geo/tiles';
import {groupUnits} from './groupUnits';
import {interpolateAddresses} from './interpolateAddresses';
import {mergeDuplicates} from './mergeDuplicates';
import {parseElements, type SkippedElement} from './osmElement';
import {readAddresses, type OsmAddress} from './readAddresses';
import {readBuildings} from './readBuildings';
import {readStreet} from './readStreet';

export type OsmData = Pick<Tile, 'points' | 'outlines' | 'streets'>;

const createAddressPoint = (
  {
    id,
    kind,
    position,
    formatted,
    units,
    repeatPositions,
    rangeStep,
  }: OsmAddress,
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
  repeatPositions,
  rangeStep,
  isEntrance: kind === 'mainEntrance' || kind === 'entrance' || undefined,
  isApproximate: kind === 'interpolated' || undefined,
  source: 'osm',
  fetchedAt,
  tileKey: getTileKey(position),
});

/** Units first, so that `20-1` to `20-60` become `20` and then merge with a building numbered 20. */
const mergeAddresses = (mapped: OsmAddress[]) => {
  const grouped = groupUnits(mapped);
  const {addresses, skipped: duplicates} = mergeDuplicates(grouped.addresses);
  const finalIds = new Map(
    duplicates.map(({id, mergedIntoId}) => [id, mergedIntoId]),
  );
  const units = grouped.skipped.map(unit => ({
    ...unit,
    mergedIntoId: finalIds.get(unit.mergedIntoId) ?? unit.mergedIntoId,
  }));
  return {addresses, skipped: units.concat(duplicates)};
};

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
  const mapped = readAddresses(parsed.elementsById, findOutline);
  const merged = mergeAddresses(mapped.addresses);
  const interpolated = interpolateAddresses(elements, mapped.addresses);
  return {
    points: merged.addresses
      .concat(interpolated.addresses)
      .map(address => createAddressPoint(address, fetchedAt)),
    outlines,
    streets: elements.map(readStreet).filter(street => street !== null),
    skipped: [parsed, mapped, merged, interpolated].flatMap(
      ({skipped}) => skipped,
    ),
  };
};
