import fc from 'fast-check';
import {
  buildAddressPoint,
  buildTile,
  offsetFromOrigin,
  ORIGIN,
} from '../../test/builders';
import {formatAddress} from '../address/formatAddress';
import {buildScene} from '../scene/buildScene';
import {createAddressSearch} from './searchAddresses';

const buildAddress = (
  houseNumber,
  street = 'Linden Street',
  countryCode = 'GB',
) =>
  formatAddress(
    {houseNumber, street, city: 'Bristol', postcode: 'BS5 6AB'},
    countryCode,
  );

const buildJapaneseAddress = (neighbourhood, houseNumber) => ({
  ...formatAddress({city: '中央区', neighbourhood, houseNumber}, 'JP'),
  street: undefined,
});

/** Searches `addresses`, which stand in a row, the nearest first. */
const runSearch = (query, addresses) => {
  const points = addresses.map((address, index) =>
    buildAddressPoint({
      ...address,
      id: `node/${index}`,
      ...offsetFromOrigin(10 * (index + 1), 0),
    }),
  );
  const {kind, results} = createAddressSearch(
    buildScene([buildTile({points})]),
  )(query, ORIGIN);
  return {[kind]: results.map(({address}) => address.shortAddress)};
};

describe('ranking', () => {
  test.each(['', ' ', '-'])('lists the nearest addresses for "%s"', query => {
    expect(runSearch(query, [buildAddress('9'), buildAddress('2')])).toEqual({
      nearby: ['9 Linden Street', '2 Linden Street'],
    });
  });

  test('puts the exact number before suffixed and longer ones', () => {
    const addresses = ['310', '31A', '131', '31'].map(number =>
      buildAddress(number),
    );

    expect(runSearch('31', addresses)).toEqual({
      matches: ['31 Linden Street', '31A Linden Street', '310 Linden Street'],
    });
  });

  test('puts the nearer of two equal matches first', () => {
    expect(
      runSearch('31', [buildAddress('31', 'Oak Road'), buildAddress('31')]),
    ).toEqual({matches: ['31 Oak Road', '31 Linden Street']});
  });

  test('prefers the street that is named in full', () => {
    const addresses = [
      buildAddress('31', 'Upper Linden Street'),
      buildAddress('31'),
    ];

    expect(runSearch('31 linden street', addresses).matches[0]).toBe(
      '31 Linden Street',
    );
  });
});

describe('typed and pasted queries', () => {
  const addresses = [
    buildAddress('31', 'Oak Avenue'),
    ...['2', '5', '6', '31', '31A', '77;79'].map(number =>
      buildAddress(number),
    ),
    buildAddress('2 bis', 'Rue Verte', 'FR'),
    buildAddress('44', 'Calle Juan Rejón', 'ES'),
    buildAddress('4', 'Krämerstraße', 'DE'),
    buildAddress('8', "Saint Mark's Road"),
    {...buildAddress('20'), units: ['20-1', '20-2']},
  ];

  test.each([
    ['31a', '31A Linden Street'],
    ['31 A', '31A Linden Street'],
    ['linden 31', '31 Linden Street'],
    ['31 li', '31 Linden Street'],
    ['31 LINDEN ST.', '31 Linden Street'],
    [
      'Ada Lee\nFlat 2, 31 Linden St\nEaston, Bristol BS5 6AB, UK',
      '31 Linden Street',
    ],
    ['79', '79 Linden Street'],
    ['20-2', '20-2 Linden Street'],
    ['2 bis', '2 bis Rue Verte'],
    ['2b rue verte', '2 bis Rue Verte'],
    ['rejon 44', 'Calle Juan Rejón, 44'],
    ['C/ Juan Rejón nº 44, 2º B', 'Calle Juan Rejón, 44'],
    ['Kraemerstr. 4', 'Krämerstraße 4'],
    ['Krämer Straße 4', 'Krämerstraße 4'],
    ['8 st marks rd', "8 Saint Mark's Road"],
  ])('%j finds %s first', (query, expected) => {
    expect(runSearch(query, addresses).matches[0]).toBe(expected);
  });

  test.each([
    '31 Elm Street',
    '31 Linden Road',
    '31 Linden Park',
    '31 Bristol Street',
    'Calle Bristol 44',
    'Plaza Juan Rejón 44',
    '31b Linden Street',
    '6a',
    '99 Linden Street, Bristol BS5 6AB',
  ])('"%s" matches no other address', query => {
    expect(runSearch(query, addresses).matches).toBeUndefined();
  });

  test('finds a house name that ends in a street type', () => {
    const parts = {
      houseNumber: '9',
      houseName: 'Rose Court',
      street: 'Oak Road',
    };

    expect(runSearch('rose court', [formatAddress(parts, 'GB')])).toEqual({
      matches: ['9 Oak Road'],
    });
  });

  test('reads only the first 300 characters of a pasted text', () => {
    const query = `${'31 Oak Avenue'.padEnd(300, '.')} 6 Linden Street`;

    expect(runSearch(query, addresses)).toEqual({matches: ['31 Oak Avenue']});
  });

  test('lists a group of units once', () => {
    expect(runSearch('20', addresses)).toEqual({matches: ['20 Linden Street']});
  });

  test('finds a number whose street is not mapped', () => {
    expect(runSearch('17 Linden Street', [buildAddress('17', '')])).toEqual({
      matches: ['17'],
    });
  });

  test('returns each address at most once for any query', () => {
    fc.assert(
      fc.property(fc.oneof(fc.string(), fc.string({unit: 'binary'})), query => {
        const [titles] = Object.values(runSearch(query, addresses));

        expect(new Set(titles).size).toBe(titles.length);
      }),
    );
  });
});

describe('postcodes', () => {
  const addresses = [
    formatAddress(
      {houseNumber: '31', street: 'Oak Road', postcode: 'BS5 7AB'},
      'GB',
    ),
    buildAddress('31'),
    formatAddress(
      {houseNumber: '5-3', quarter: '八重洲', postcode: '103-0028'},
      'JP',
    ),
  ];

  test.each([
    ['31 BS5 6AB', '31 Linden Street'],
    ['31 bs56ab', '31 Linden Street'],
    ['BS56AB 31', '31 Linden Street'],
    ['BS56AB', '31 Linden Street'],
    ['31 BS5 6A', '31 Linden Street'],
    ['bs56a', '31 Linden Street'],
    ['1030028', '八重洲5-3'],
  ])('%s finds only %s', (query, expected) => {
    expect(runSearch(query, addresses)).toEqual({matches: [expected]});
  });
});

describe('hyphens', () => {
  const addresses = [
    {...buildAddress('10-14'), rangeStep: 2},
    buildAddress('113-01'),
    buildAddress('67-89'),
    buildJapaneseAddress('八重洲', '5-3'),
  ];

  test('finds 12 in the even range 10-14', () => {
    expect(runSearch('12', addresses)).toEqual({matches: ['12 Linden Street']});
  });

  test.each(['13', '50', '71', '4'])(
    'does not expand any number to %s',
    query => {
      expect(runSearch(query, addresses).matches).toBeUndefined();
    },
  );
});

describe('Japan', () => {
  const addresses = [
    buildJapaneseAddress('八重洲三丁目', '3-5'),
    buildJapaneseAddress('八重洲五丁目', '3-1'),
    buildJapaneseAddress('八重洲三丁目', '5-3'),
    buildJapaneseAddress('流通センター二丁目', '3-4'),
  ];

  test.each([
    '5-3',
    '５ー３',
    '5番3号',
    '53',
    '3-5-3',
    '〒103-0028 東京都中央区八重洲３丁目５−３ 桜ビル2F',
    '3 Chome-5-3 Yaesu, Chuo City',
  ])('%s finds 三丁目5-3 first', query => {
    expect(runSearch(query, addresses).matches[0]).toBe('八重洲三丁目5-3');
  });

  test.each(['３ー４', 'センター'])(
    '%s finds 流通センター with its text unchanged',
    query => {
      expect(runSearch(query, addresses)).toEqual({
        matches: ['流通センター二丁目3-4'],
      });
    },
  );

  test('ranks an address without a town by its distance', () => {
    const towns = ['八重洲三丁目', undefined, '京橋一丁目'];

    expect(
      runSearch(
        '5-3',
        towns.map(town => buildJapaneseAddress(town, '5-3')),
      ),
    ).toEqual({matches: ['八重洲三丁目5-3', '5-3', '京橋一丁目5-3']});
  });

  test('offers the same block first for a missing number', () => {
    expect(runSearch('八重洲3-5-9', addresses)).toEqual({
      closest: ['八重洲三丁目5-3', '八重洲三丁目3-5'],
    });
  });
});

describe('no match', () => {
  const addresses = [
    buildAddress('34', 'Oak Road'),
    ...['1', '29', '31', '35', '36', '61-99'].map(number =>
      buildAddress(number),
    ),
  ];

  test('offers the closest numbers on the named street, its own side first', () => {
    expect(runSearch('33 linden', addresses)).toEqual({
      closest: ['31', '35', '29', '36'].map(
        number => `${number} Linden Street`,
      ),
    });
  });

  test("offers the user's own street for a number alone", () => {
    expect(runSearch('33', addresses)).toEqual({closest: ['34 Oak Road']});
  });

  test('offers first a hyphenated number that spans the query', () => {
    expect(
      runSearch('71 linden', [buildAddress('70'), ...addresses]).closest[0],
    ).toBe('61-99 Linden Street');
  });

  test('offers nothing for an unknown street', () => {
    expect(runSearch('31 Elm Street', addresses)).toEqual({closest: []});
  });
});
