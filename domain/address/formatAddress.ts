import addressFormatter from '@fragaria/address-formatter';
import type {AddressParts, FormattedAddress} from './addressParts';
import {formatJapaneseAddress} from './formatJapaneseAddress';
import {formatHouseNumber} from './houseNumber';
import {joinText} from './joinText';
import {parseJapaneseAddress} from './parseJapaneseAddress';

// Private-use characters, which no template rule rewrites.
const NUMBER_PLACEHOLDER = '\uE000';
const STREET_PLACEHOLDER = '\uE001';
const PLACEHOLDER_PATTERN = /[\uE000\uE001]/;

const MAX_CACHED_LAYOUTS = 2000;

/** Royal Mail's template prints the locality line from `quarter` and ignores `suburb`. */
const ROYAL_MAIL_COUNTRY_CODES = ['GB', 'GG', 'IM', 'JE'];

/** The text around the number and the street, which a whole locality shares. */
type AddressLayout = {
  prefix: string;
  separator: string;
  suffix: string;
  isNumberFirst: boolean;
};

const layoutCache = new Map<string, AddressLayout>();

/** Renders the country's template once per locality: a render costs about 0.3 ms on Hermes. */
const getLayout = (
  parts: AddressParts,
  countryCode?: string,
): AddressLayout => {
  const {city, state, postcode} = parts;
  const suburb = parts.suburb ?? parts.quarter ?? parts.neighbourhood;
  const cacheKey = [countryCode, suburb, city, state, postcode].join('\n');
  const cachedLayout = layoutCache.get(cacheKey);
  if (cachedLayout) {
    return cachedLayout;
  }
  const suburbKey = ROYAL_MAIL_COUNTRY_CODES.includes(countryCode ?? '')
    ? 'quarter'
    : 'suburb';
  // The library prints an undefined component as "undefined".
  const components = Object.entries({
    houseNumber: NUMBER_PLACEHOLDER,
    road: STREET_PLACEHOLDER,
    [suburbKey]: suburb,
    city,
    state,
    postcode,
  }).filter(([, value]) => value);
  const text = addressFormatter
    .format(Object.fromEntries(components), {countryCode, output: 'array'})
    .join(', ');
  const [prefix, separator, suffix] = text.split(PLACEHOLDER_PATTERN);
  if (suffix === undefined && countryCode) {
    // The templates of Antarctica and Pitcairn have no street line.
    return getLayout(parts);
  }
  const isNumberFirst = text[prefix.length] === NUMBER_PLACEHOLDER;
  const layout = {prefix, separator, suffix, isNumberFirst};
  if (layoutCache.size >= MAX_CACHED_LAYOUTS) {
    layoutCache.clear();
  }
  layoutCache.set(cacheKey, layout);
  return layout;
};

/**
 * Writes an address in the form of its own country. `countryCode` is ISO 3166-1
 * alpha-2 in upper case; `getCountryCode` finds it for a position.
 */
export const formatAddress = (
  parts: AddressParts,
  countryCode: string | undefined,
): FormattedAddress => {
  if (countryCode === 'JP') {
    return formatJapaneseAddress(parseJapaneseAddress(parts));
  }
  const {houseNumber = '', houseName} = parts;
  const street = parts.street || parts.place;
  const {prefix, separator, suffix, isNumberFirst} = getLayout(
    parts,
    countryCode,
  );
  const number = formatHouseNumber(houseNumber);
  const streetLine = joinText(
    isNumberFirst ? [number, street] : [street, number],
    separator,
  );
  const postalAddress = streetLine
    ? prefix + streetLine + suffix
    : joinText((prefix + suffix).split(/\s*,\s*/), ', ');
  const fullAddress = joinText([houseName, postalAddress], ', ');
  const shortAddress = number
    ? streetLine
    : joinText([houseName, street], ', ') || fullAddress;
  return {houseNumber, houseName, street, shortAddress, fullAddress};
};
