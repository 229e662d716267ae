import type {AddressParts} from '../address/addressParts';
import type {OsmElement, OsmTags} from './osmElement';

const cleanTag = (value: string | undefined): string | undefined =>
  value?.replace(/\s+/g, ' ').trim() || undefined;

export const readAddressParts = (tags: OsmTags): AddressParts => {
  const houseName = cleanTag(tags['addr:housename']);
  const numericName =
    houseName && /^\d+$/.test(houseName) ? houseName : undefined;
  const houseNumber = cleanTag(tags['addr:housenumber']) ?? numericName;
  // Some mappers enter `-` or `?` for a missing number.
  const isPunctuation = houseNumber && /^[ -/:-@]+$/.test(houseNumber);
  return {
    houseNumber: isPunctuation ? undefined : houseNumber,
    houseName: houseName === houseNumber ? undefined : houseName,
    blockNumber: cleanTag(tags['addr:block_number']),
    street: cleanTag(tags['addr:street']),
    place: cleanTag(tags['addr:place'] ?? tags['addr:hamlet']),
    neighbourhood: cleanTag(tags['addr:neighbourhood']),
    quarter: cleanTag(tags['addr:quarter']),
    suburb: cleanTag(tags['addr:suburb'] ?? tags['addr:district']),
    city: cleanTag(tags['addr:city']),
    state: cleanTag(tags['addr:state'] ?? tags['addr:province']),
    postcode: cleanTag(tags['addr:postcode']),
  };
};

export const readCountryCode = (tags: OsmTags): string | undefined => {
  const countryCode = tags['addr:country'];
  return countryCode && /^[a-z]{2}$/i.test(countryCode)
    ? countryCode.toUpperCase()
    : undefined;
};

/** The difference between consecutive numbers under `addr:interpolation`. */
export const readInterpolationStep = (tags: OsmTags): number | undefined => {
  const method = tags['addr:interpolation'];
  if (method === 'odd' || method === 'even') {
    return 2;
  }
  if (method === 'all') {
    return 1;
  }
  return method && /^[1-9]\d?$/.test(method) ? Number(method) : undefined;
};

/** The street that each member of an `associatedStreet` relation or an interpolation line inherits, by id. */
export const readInheritedStreets = (
  elementsById: Map<string, OsmElement>,
): Map<string, string | undefined> => {
  const streetsById = new Map<string, string | undefined>();
  elementsById.forEach(element => {
    const {tags} = element;
    if (element.type === 'relation' && tags.type === 'associatedStreet') {
      const street = cleanTag(tags.name ?? tags['addr:street']);
      element.members.forEach(({type, ref}) =>
        streetsById.set(`${type}/${ref}`, street),
      );
    } else if (
      element.type === 'way' &&
      tags['addr:interpolation'] &&
      tags['addr:street']
    ) {
      const street = cleanTag(tags['addr:street']);
      element.nodes.forEach(nodeId =>
        streetsById.set(`node/${nodeId}`, street),
      );
    }
  });
  return streetsById;
};
