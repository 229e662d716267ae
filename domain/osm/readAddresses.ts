import type {Coordinates} from '../../models/coordinates';
import type {AddressParts, FormattedAddress} from '../address/addressParts';
import {createCountryLookup} from '../address/countryLookup';
import {formatAddress} from '../address/formatAddress';
import {parseNumberRange} from '../address/houseNumber';
import {
  readAddressParts,
  readInheritedStreets,
  readCountryCode,
  readInterpolationStep,
} from './addressTags';
import type {OsmElement, SkippedElement} from './osmElement';
import {isBuilding, isEntrance, type OutlineLookup} from './readBuildings';
import {flattenGeometry, getInteriorPoint, readRings} from './rings';

/** What carries the address tags. An `occupant` is a shop or an office; a `site` is any other area. */
export type AddressKind =
  | 'mainEntrance'
  | 'entrance'
  | 'addressNode'
  | 'building'
  | 'occupant'
  | 'site'
  | 'interpolated';

/** An address while it is read and merged, before it becomes an AddressPoint. */
export type OsmAddress = {
  id: string;
  kind: AddressKind;
  position: Coordinates;
  outlineId?: string;
  parts: AddressParts;
  countryCode?: string;
  formatted: FormattedAddress;
  /** The `addr:unit` tag. */
  unit?: string;
  units?: string[];
  repeatPositions?: Coordinates[];
  rangeStep?: number;
};

const getNodeKind = (node: OsmElement): AddressKind => {
  const {entrance, name, shop, amenity, office} = node.tags;
  if (isEntrance(node)) {
    return entrance === 'main' ? 'mainEntrance' : 'entrance';
  }
  return name || shop || amenity || office ? 'occupant' : 'addressNode';
};

const locateElement = (
  id: string,
  element: OsmElement,
  findOutline: OutlineLookup,
): Pick<OsmAddress, 'kind' | 'position' | 'outlineId'> | null => {
  if (element.type === 'node') {
    const position = {lat: element.lat, lng: element.lon};
    const outlineId = findOutline(position)?.id;
    return {kind: getNodeKind(element), position, outlineId};
  }
  const rings = readRings(element);
  if (rings.length > 0 && isBuilding(element.tags)) {
    return {kind: 'building', position: getInteriorPoint(rings), outlineId: id};
  }
  const knownVertices = flattenGeometry(
    element.type === 'way'
      ? element.geometry
      : element.members.flatMap(({geometry}) => geometry),
  );
  if (knownVertices.length === 0) {
    return null;
  }
  const position = getInteriorPoint(rings.length > 0 ? rings : [knownVertices]);
  return {kind: 'site', position, outlineId: findOutline(position)?.id};
};

/** One address for each element that has a house number or a house name. */
export const readAddresses = (
  elementsById: Map<string, OsmElement>,
  findOutline: OutlineLookup,
) => {
  const inheritedStreets = readInheritedStreets(elementsById);
  const getCountryCode = createCountryLookup();
  const addresses: OsmAddress[] = [];
  const skipped: SkippedElement[] = [];
  elementsById.forEach((element, id) => {
    const {tags} = element;
    if ((tags['addr:housenumber'] ?? tags['addr:housename']) === undefined) {
      return;
    }
    const parts = readAddressParts(tags);
    if (!parts.houseNumber && !parts.houseName) {
      skipped.push({id, reason: 'emptyNumber'});
      return;
    }
    const location = locateElement(id, element, findOutline);
    if (!location) {
      skipped.push({id, reason: 'noPosition'});
      return;
    }
    parts.street ??= inheritedStreets.get(id);
    const {kind, position, outlineId} = location;
    const countryCode = readCountryCode(tags) ?? getCountryCode(position);
    const step = readInterpolationStep(tags);
    const isRange = step && parseNumberRange(parts.houseNumber ?? '');
    addresses.push({
      id,
      kind,
      position,
      outlineId,
      parts,
      countryCode,
      formatted: formatAddress(parts, countryCode),
      unit: tags['addr:unit'],
      rangeStep: isRange ? step : undefined,
    });
  });
  return {addresses, skipped};
};
