import {parse} from 'csv-parse/sync';
import fc from 'fast-check';
import {buildBookmark, buildMemo} from '../../test/recordBuilders';
import {formatCsv} from './formatCsv';

const exportAndParse = (item, languageTag = 'en-GB', delimiter = ',') =>
  parse(formatCsv([item], languageTag), {
    bom: true,
    columns: true,
    delimiter,
  })[0];

test('writes a byte order mark, a header and a CRLF line for each item', () => {
  const items = [buildBookmark({note: 'Ring twice'}), buildMemo()];

  expect(formatCsv(items, 'en-GB').split('\r\n')).toEqual([
    '\uFEFFtype,house_number,address,text,latitude,longitude,source,created_at,updated_at',
    'bookmark,"\t17","17 Linden Street, Easton, Bristol BS5 6AB","Ring twice",51.4626,-2.5626,osm,2027-01-01T09:00:00.000Z,2027-01-01T09:00:00.000Z',
    'memo,"","","Gate code 12",51.4626,-2.5626,,2027-01-01T09:00:00.000Z,2027-01-01T09:00:00.000Z',
    '',
  ]);
});

test.each([
  '=1+1',
  '+44 117',
  '- ring twice',
  '@SUM(A1)',
  '＝1+1',
  ' =1+1',
  '=HYPERLINK("two words")',
])('prefixes the formula-like note %j with an apostrophe', note => {
  expect(exportAndParse(buildBookmark({note})).text).toBe(`'${note}`);
});

test.each(['5-3', '５－３', '007', '1/2', '1E5', '5 March', 'TRUE'])(
  'prefixes the value-like number %j with a tab',
  houseNumber => {
    expect(exportAndParse(buildBookmark({houseNumber})).house_number).toBe(
      `\t${houseNumber}`,
    );
  },
);

test.each([
  ['en-GB', ',', '-3.7038'],
  ['ja-JP', ',', '-3.7038'],
  ['es-MX', ',', '-3.7038'],
  ['es-ES', ';', '-3,7038'],
])(
  'in %s, separates cells with %j and writes the number %s',
  (languageTag, delimiter, expected) => {
    expect(
      exportAndParse(buildMemo({lng: -3.7038}), languageTag, delimiter)
        .longitude,
    ).toBe(expected);
  },
);

test('keeps any note whole in one cell', () => {
  const noteArbitrary = fc.string({
    unit: fc.constantFrom(
      '"',
      ',',
      ';',
      '\r',
      '\n',
      '=',
      ' ',
      'gate',
      '銀座',
      '🔑',
    ),
  });

  fc.assert(
    fc.property(noteArbitrary, note => {
      expect(
        exportAndParse(buildBookmark({note})).text.replace(/^['\t]/, ''),
      ).toBe(note);
    }),
  );
});
