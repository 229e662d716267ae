import type {Coordinates} from '../../models/coordinates';
import {formatAddress} from '../address/formatAddress';
import {getDistanceM} from '../geo/geodesy';
import {createLocalFrame, toCoordinates, toLocalPoint} from '../geo/localFrame';
import {groupBy} from '../groupBy';
import {listNumbersBetween} from './interpolationNumbers';
import {getAddressKey} from './mergeDuplicates';
import {
  getElementId,
  type OsmElement,
  type OsmVertex,
  type OsmWay,
  type SkippedElement,
} from './osmElement';
import type {OsmAddress} from './readAddresses';
import {isCompleteGeometry, roundCoordinate} from './rings';

/** A mapped house replaces the interpolated one with its address within this distance. */
const MAX_REPLACEMENT_DISTANCE_M = 150;

const isInterpolationLine = (element: OsmElement): element is OsmWay =>
  element.type === 'way' &&
  element.tags['addr:interpolation'] !== undefined &&
  element.tags['addr:housenumber'] === undefined;

/** `count` evenly spaced positions along a line, without its two ends. */
const divideLine = (vertices: OsmVertex[], count: number): Coordinates[] => {
  const frame = createLocalFrame({lat: vertices[0].lat, lng: vertices[0].lon});
  const points = vertices.map(({lat, lon}) =>
    toLocalPoint(frame, {lat, lng: lon}),
  );
  const offsetsM = [0];
  points.slice(1).forEach(({east, north}, index) => {
    const from = points[index];
    offsetsM.push(
      offsetsM[index] + Math.hypot(east - from.east, north - from.north),
    );
  });
  const spacingM = offsetsM[offsetsM.length - 1] / (count + 1);
  return Array.from({length: spacingM > 0 ? count : 0}, (_, index) => {
    const offsetM = spacingM * (index + 1);
    const end = offsetsM.findIndex(vertexOffsetM => vertexOffsetM >= offsetM);
    const from = points[end - 1];
    const fraction =
      (offsetM - offsetsM[end - 1]) / (offsetsM[end] - offsetsM[end - 1]);
    const {lat, lng} = toCoordinates(frame, {
      east: from.east + fraction * (points[end].east - from.east),
      north: from.north + fraction * (points[end].north - from.north),
    });
    return {lat: roundCoordinate(lat), lng: roundCoordinate(lng)};
  });
};

/** The addresses between two numbered nodes of a line; null when the tags contradict each other. */
const interpolateSection = (
  line: OsmWay,
  from: OsmAddress,
  to: OsmAddress,
  vertices: (OsmVertex | null)[],
): OsmAddress[] | null => {
  const houseNumbers = listNumbersBetween(
    from.parts.houseNumber ?? '',
    to.parts.houseNumber ?? '',
    line.tags,
  );
  const street = from.parts.street ?? to.parts.street;
  const isOneStreet = street === (to.parts.street ?? street);
  if (!houseNumbers || !isOneStreet || !isCompleteGeometry(vertices)) {
    return null;
  }
  const {countryCode} = from;
  const postcode =
    from.parts.postcode === to.parts.postcode ? from.parts.postcode : undefined;
  const parts = {...from.parts, street, postcode, houseName: undefined};
  return divideLine(vertices, houseNumbers.length).map((position, index) => {
    const numberedParts = {...parts, houseNumber: houseNumbers[index]};
    return {
      id: `${getElementId(line)}/${houseNumbers[index]}`,
      kind: 'interpolated',
      position,
      parts: numberedParts,
      countryCode,
      formatted: formatAddress(numberedParts, countryCode),
    };
  });
};

const interpolateLine = (line: OsmWay, mappedById: Map<string, OsmAddress>) => {
  const numberedNodes = line.nodes.flatMap((nodeId, index) => {
    const address = mappedById.get(`node/${nodeId}`);
    return address?.parts.houseNumber ? [{address, index}] : [];
  });
  return numberedNodes.slice(1).map((to, sectionIndex) => {
    const from = numberedNodes[sectionIndex];
    const vertices = line.geometry.slice(from.index, to.index + 1);
    return interpolateSection(line, from.address, to.address, vertices);
  });
};

/** The numbers that `addr:interpolation` lines imply and that are not in `mapped`. */
export const interpolateAddresses = (
  elements: OsmElement[],
  mapped: OsmAddress[],
) => {
  const lines = elements.filter(isInterpolationLine);
  const skipped: SkippedElement[] = [];
  if (lines.length === 0) {
    return {addresses: [], skipped};
  }
  const mappedById = new Map(mapped.map(address => [address.id, address]));
  const mappedByKey = groupBy(mapped, getAddressKey);
  const isMapped = (address: OsmAddress) =>
    mappedByKey
      .get(getAddressKey(address))
      ?.some(
        ({position}) =>
          getDistanceM(position, address.position) <=
          MAX_REPLACEMENT_DISTANCE_M,
      );
  const addresses = lines.flatMap(line => {
    const sections = interpolateLine(line, mappedById);
    if (sections.length === 0 || sections.includes(null)) {
      skipped.push({id: getElementId(line), reason: 'invalidInterpolation'});
    }
    return sections.flatMap(section => section ?? []);
  });
  // A line whose numbers rise and then fall implies some of them twice.
  const addressesById = new Map(
    addresses.map(address => [address.id, address]),
  );
  return {
    addresses: Array.from(addressesById.values()).filter(
      address => !isMapped(address),
    ),
    skipped,
  };
};
