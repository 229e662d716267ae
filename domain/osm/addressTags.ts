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

/** Street names from `associatedStreet` relations, by the id of each member. */
export const readAssociatedStreets = (
  elementsById: Map<string, OsmElement>,
): Map<string, string> => {
  const streetsByMemberId = new Map<string, string>();
  elementsById.forEach(element => {
    if (
      element.type !== 'relation' ||
      element.tags.type !== 'associatedStreet'
    ) {
      return;
    }
    const name = cleanTag(element.tags.name ?? element.tags['addr:street']);
    if (name) {
      for (const {type, ref} of element.members) {
        streetsByMemberId.set(`${type}/${ref}`, name);
      }
    }
  });
  return streetsByMemberId;
};
