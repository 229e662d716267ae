import type {Address} from '../../models/addressPoint';

/** At most about 12 characters. Empty when the address has neither number nor name. */
export const getPlateText = (address: Address): string =>
  (address.houseNumber || address.houseName || '').slice(0, 12);

/** "17 Linden Street". */
export const getAddressTitle = (address: Address): string =>
  address.shortAddress ?? address.fullAddress;

/** The rest of the full address: "Easton, Bristol BS5 6AB". Can be empty. */
export const getAddressSubtitle = (address: Address): string =>
  address.fullAddress
    .replace(getAddressTitle(address), '')
    .replace(/^[,\s]+/, '');
