import type {Address} from '../../models/addressPoint';

type GeocodedAddress = Pick<
  Address,
  'houseNumber' | 'street' | 'shortAddress' | 'fullAddress'
>;

export type Geocoder = {
  /** Rejects on a refusal or an empty result. Has no timeout of its own. */
  reverse(lat: number, lng: number): Promise<GeocodedAddress>;
};
