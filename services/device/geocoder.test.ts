import {nativeModules} from '../../test/native/nativeModules';
import {geocoder} from './geocoder';

const {getAddressFromCoordinates} = nativeModules.RNMapsAirModule;

const PLACEMARK_FIELDS = [
  'name',
  'thoroughfare',
  'subThoroughfare',
  'locality',
  'subLocality',
  'administrativeArea',
  'subAdministrativeArea',
  'postalCode',
  'countryCode',
  'country',
];
const MISSING_VALUES = {ios: '(null)', android: null};

const resolvePlacemark = (platform, fields) =>
  getAddressFromCoordinates.mockResolvedValue(
    Object.fromEntries(
      PLACEMARK_FIELDS.map(key => [
        key,
        fields[key] ?? MISSING_VALUES[platform],
      ]),
    ),
  );

const MADRID_FIELDS = {
  thoroughfare: 'Calle Mayor',
  subThoroughfare: '44',
  locality: 'Madrid',
  postalCode: '28013',
};

test('passes the coordinates to the platform geocoder', async () => {
  resolvePlacemark('ios', {...MADRID_FIELDS, countryCode: 'ES'});

  await geocoder.reverse(40.4168, -3.7038);

  expect(getAddressFromCoordinates).toHaveBeenCalledWith(0, {
    latitude: 40.4168,
    longitude: -3.7038,
  });
});

test.each(['ios', 'android'])(
  'omits the fields that %s reports as missing',
  async platform => {
    resolvePlacemark(platform, {...MADRID_FIELDS, countryCode: 'ES'});

    expect(await geocoder.reverse(40.4168, -3.7038)).toEqual({
      houseNumber: '44',
      street: 'Calle Mayor',
      shortAddress: 'Calle Mayor, 44',
      fullAddress: 'Calle Mayor, 44, 28013 Madrid',
    });
  },
);

test('takes the country from the position when the placemark has none', async () => {
  resolvePlacemark('android', MADRID_FIELDS);

  const {shortAddress} = await geocoder.reverse(40.4168, -3.7038);

  expect(shortAddress).toBe('Calle Mayor, 44');
});

test('returns an empty house number for a street without one', async () => {
  resolvePlacemark('ios', {thoroughfare: 'Orchard Lane', countryCode: 'GB'});

  expect(await geocoder.reverse(51.46, -2.56)).toMatchObject({
    houseNumber: '',
    shortAddress: 'Orchard Lane',
  });
});

test.each([
  ['ios', {thoroughfare: '銀座4丁目', subThoroughfare: '2番11号'}],
  ['android', {thoroughfare: '４丁目', subThoroughfare: '２', name: '１１'}],
])('reads the Japanese block and number from %s', async (platform, fields) => {
  resolvePlacemark(platform, {
    ...fields,
    subLocality: '銀座',
    locality: '中央区',
    countryCode: 'JP',
  });

  expect(await geocoder.reverse(35.672, 139.764)).toMatchObject({
    houseNumber: '2-11',
    fullAddress: '中央区銀座四丁目2-11',
  });
});

test('rejects a placemark without an address', async () => {
  resolvePlacemark('ios', {name: 'North Atlantic Ocean'});

  await expect(geocoder.reverse(40, -30)).rejects.toThrow('no thoroughfare');
});

test('rejects when the platform refuses', async () => {
  const refusal = new Error('Can not get address location');
  getAddressFromCoordinates.mockRejectedValue(refusal);

  await expect(geocoder.reverse(40, -3)).rejects.toBe(refusal);
});
