import type {Address} from '../../models/addressPoint';

/** The components of an address, named as in OpenStreetMap's `addr:*` tags. */
export type AddressParts = {
  houseNumber?: string;
  houseName?: string;
  /** Japan only. */
  blockNumber?: string;
  street?: string;
  /** Replaces `street` where houses are numbered by village or estate. */
  place?: string;
  neighbourhood?: string;
  quarter?: string;
  suburb?: string;
  city?: string;
  /** State, province or prefecture. */
  state?: string;
  postcode?: string;
};

export type FormattedAddress = Pick<
  Address,
  'houseNumber' | 'houseName' | 'street' | 'fullAddress'
> & {shortAddress: string};
