import type {Coordinates} from '../../models/coordinates';
import {getCountryCode} from './countryLookup';
import {formatAddress} from './formatAddress';

/**
 * Loads the country borders and the address templates. Call it while a request
 * is in flight, so that reading the reply does not wait for them.
 */
export const preloadAddressFormats = (position: Coordinates): void => {
  formatAddress({}, getCountryCode(position));
};
