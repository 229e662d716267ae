import {borders} from '@rapideditor/country-coder';
import fc from 'fast-check';
import {formatAddress} from './formatAddress';

test.each([
  [
    'GB',
    'Linden Street',
    'Bristol',
    'BS5 6AB',
    '17 Linden Street, Bristol, BS5 6AB',
  ],
  ['DE', 'Lindenstraße', 'Berlin', '10969', 'Lindenstraße 17, 10969 Berlin'],
  ['ES', 'Calle Mayor', 'Madrid', '28013', 'Calle Mayor, 17, 28013 Madrid'],
  ['FR', "Rue de l'Arc", 'Orléans', '45000', "17 Rue de l'Arc, 45000 Orléans"],
  [undefined, 'Pier Road', 'Port', '1000', 'Pier Road 17, 1000 Port'],
])(
  'writes the full address in %s',
  (countryCode, street, city, postcode, expected) => {
    const parts = {houseNumber: '17', street, city, postcode};

    expect(formatAddress(parts, countryCode).fullAddress).toBe(expected);
  },
);

test.each([
  ['Easton', '17 Linden Street, Easton, Bristol'],
  ['Bristol', '17 Linden Street, Bristol'],
])('writes the British suburb %s once', (suburb, expected) => {
  const parts = {
    houseNumber: '17',
    street: 'Linden Street',
    suburb,
    city: 'Bristol',
  };

  expect(formatAddress(parts, 'GB').fullAddress).toBe(expected);
});

test('abbreviates a US state', () => {
  const parts = {
    houseNumber: '17400',
    street: 'Elm Avenue',
    city: 'Sandy',
    state: 'Oregon',
    postcode: '97055',
  };

  expect(formatAddress(parts, 'US').fullAddress).toBe(
    '17400 Elm Avenue, Sandy, OR 97055',
  );
});

test('uses the place where there is no street', () => {
  expect(
    formatAddress({houseNumber: '4', place: 'Oberdorf'}, 'AT').shortAddress,
  ).toBe('Oberdorf 4');
});

test('titles a house without a number by its name', () => {
  expect(
    formatAddress(
      {houseName: 'Rose Cottage', street: 'Mill Lane', city: 'Bath'},
      'GB',
    ),
  ).toMatchObject({
    shortAddress: 'Rose Cottage, Mill Lane',
    fullAddress: 'Rose Cottage, Mill Lane, Bath',
  });
});

test('writes a locality alone without stray separators', () => {
  expect(
    formatAddress({city: 'Bath', postcode: 'BA1'}, 'GB').shortAddress,
  ).toBe('Bath, BA1');
});

test('writes the number and the street in every country', () => {
  const parts = {
    houseNumber: '17',
    street: 'Linden',
    suburb: 'Easton',
    city: 'Bristol',
    state: 'Avon',
    postcode: '12345',
  };
  const unexpected = borders.features
    .map(({properties}) => properties.iso1A2)
    .filter(countryCode => countryCode && countryCode !== 'JP')
    .map(countryCode => [countryCode, formatAddress(parts, countryCode)])
    .filter(
      ([, {shortAddress, fullAddress}]) =>
        !/^(17.+Linden|Linden.+17)$/.test(shortAddress) ||
        fullAddress.includes('undefined'),
    );

  expect(unexpected).toEqual([]);
});

test('contains the short address in the full address for any parts', () => {
  const text = fc.string({unit: 'binary'});
  const parts = fc.record({
    houseNumber: fc.stringMatching(/^\d{1,3}$/),
    street: text,
    city: text,
    postcode: text,
  });
  fc.assert(
    fc.property(
      parts,
      fc.constantFrom('GB', 'ES', 'KR', 'JP'),
      (value, countryCode) => {
        const {shortAddress, fullAddress} = formatAddress(value, countryCode);

        expect(fullAddress).toContain(shortAddress);
      },
    ),
  );
});
