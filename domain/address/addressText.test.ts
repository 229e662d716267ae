import fc from 'fast-check';
import {
  getAddressSubtitle,
  getPlateText,
  narrowToHouseNumber,
} from './addressText';

test.each([
  [{houseNumber: '2 bis'}, '2 bis'],
  [{houseNumber: '77;79'}, '77, 79'],
  [{houseNumber: '115;117;123;125'}, '115…125'],
  [{houseNumber: 'rear of the old dairy'}, 'rear of the…'],
  [{houseNumber: '', houseName: 'Rose Cottage'}, 'Rose Cottage'],
  [{houseNumber: ''}, ''],
])('the plate of %j reads "%s"', (address, expected) => {
  expect(getPlateText(address)).toBe(expected);
});

test('a plate has at most 12 whole characters for any text', () => {
  fc.assert(
    fc.property(
      fc.string({unit: 'binary', maxLength: 40, size: 'max'}),
      houseNumber => {
        expect(getPlateText({houseNumber})).toMatch(/^\P{Surrogate}{0,12}$/u);
      },
    ),
  );
});

test.each([
  ['17 Oak Street', '17 Oak Street, Bristol, BS5 6AB', 'Bristol, BS5 6AB'],
  [
    '17 Oak Street',
    'Rose Cottage, 17 Oak Street, Bristol',
    'Rose Cottage, Bristol',
  ],
  [
    '八重洲一丁目5-3',
    '東京都中央区八重洲一丁目5-3 桜ビル',
    '東京都中央区 桜ビル',
  ],
  ['10', '〒103-0027 東京都中央区10', '〒103-0027 東京都中央区'],
  [undefined, '17 Oak Street', ''],
])(
  'the subtitle under %s of %s is "%s"',
  (shortAddress, fullAddress, expected) => {
    expect(getAddressSubtitle({shortAddress, fullAddress})).toBe(expected);
  },
);

test('narrowing to a unit leaves the same number in the street name', () => {
  const address = {
    houseNumber: '20',
    street: 'Calle 20',
    shortAddress: 'Calle 20, 20',
    fullAddress: 'Calle 20, 20, Mérida',
  };

  expect(narrowToHouseNumber(address, '20B').fullAddress).toBe(
    'Calle 20, 20B, Mérida',
  );
});
