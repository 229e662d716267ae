import {type TurboModule, TurboModuleRegistry} from 'react-native';
import * as v from 'valibot';
import {getCountryCode} from '../../domain/address/countryLookup';
import {formatAddress} from '../../domain/address/formatAddress';
import type {Geocoder} from '../interfaces/geocoder';

/**
 * The module behind react-native-maps' `addressForCoordinate`. It calls CLGeocoder
 * or android.location.Geocoder and ignores `viewTag`, so it needs no map and no key.
 */
type MapsModule = TurboModule & {
  getAddressFromCoordinates(
    viewTag: number,
    coordinate: {latitude: number; longitude: number},
  ): Promise<unknown>;
};

/** A missing field is null on Android and the string "(null)" on iOS. */
const fieldSchema = v.pipe(
  v.nullish(v.string(), ''),
  v.transform(text => (text === '' || text === '(null)' ? undefined : text)),
);

const placemarkSchema = v.object({
  name: fieldSchema,
  subThoroughfare: fieldSchema,
  thoroughfare: fieldSchema,
  subLocality: fieldSchema,
  locality: fieldSchema,
  administrativeArea: fieldSchema,
  postalCode: fieldSchema,
  countryCode: fieldSchema,
});

type Placemark = v.InferOutput<typeof placemarkSchema>;

const isPlainNumber = (text = '') => /^[0-9０-９]+$/.test(text);

/**
 * In Japan, Android puts the block in `subThoroughfare` and the house in `name`.
 * `name` repeats the block when the house is unknown.
 */
const getNumberParts = ({countryCode, name, subThoroughfare}: Placemark) =>
  countryCode === 'JP' &&
  isPlainNumber(subThoroughfare) &&
  isPlainNumber(name) &&
  name !== subThoroughfare
    ? {blockNumber: subThoroughfare, houseNumber: name}
    : {houseNumber: subThoroughfare};

export const geocoder: Geocoder = {
  reverse: async (lat, lng) => {
    const mapsModule =
      TurboModuleRegistry.getEnforcing<MapsModule>('RNMapsAirModule');
    const placemark = v.parse(
      placemarkSchema,
      await mapsModule.getAddressFromCoordinates(0, {
        latitude: lat,
        longitude: lng,
      }),
    );
    const {thoroughfare, subLocality, locality} = placemark;
    if (!thoroughfare && !subLocality && !locality) {
      throw new Error(
        'The placemark has no thoroughfare, subLocality or locality',
      );
    }
    return formatAddress(
      {
        ...getNumberParts(placemark),
        street: thoroughfare,
        suburb: subLocality,
        city: locality,
        state: placemark.administrativeArea,
        postcode: placemark.postalCode,
      },
      placemark.countryCode ?? getCountryCode({lat, lng}),
    );
  },
};
