import fc from 'fast-check';
import {formatAddress} from './formatAddress';
import {formatJapaneseAddress} from './formatJapaneseAddress';
import {convertChomeToDigits, formatKanjiNumeral} from './kanjiNumerals';

test('writes postcode, locality, number and building in Japanese order', () => {
  expect(
    formatJapaneseAddress({
      postcode: '103-0028',
      prefecture: '東京都',
      city: '中央区',
      town: '八重洲',
      chome: 1,
      block: '5',
      number: '3',
      buildingName: '桜ビル',
    }),
  ).toMatchObject({
    houseNumber: '5-3',
    shortAddress: '八重洲一丁目5-3',
    fullAddress: '〒103-0028 東京都中央区八重洲一丁目5-3 桜ビル',
  });
});

test('writes Latin names in the romanized order', () => {
  const address = {
    prefecture: 'Tokyo',
    city: 'Chuo-ku',
    town: 'Yaesu',
    chome: 1,
    block: '5',
    number: '3',
  };

  expect(formatJapaneseAddress(address).fullAddress).toBe(
    '5-3, Yaesu 1-Chome, Chuo-ku, Tokyo',
  );
});

test.each([
  {quarter: '日本橋', neighbourhood: '3'},
  {quarter: '日本橋', neighbourhood: '３丁目'},
  {quarter: '日本橋', neighbourhood: '日本橋三丁目'},
  {quarter: '日本橋3', neighbourhood: '3'},
  {suburb: '中央区', neighbourhood: '日本橋3丁目'},
  {suburb: 'Nihonbashi', neighbourhood: '日本橋三丁目'},
  {suburb: '日本橋', street: '日本橋3丁目'},
])('reads %j as 日本橋三丁目', locality => {
  const parts = {...locality, blockNumber: '5', houseNumber: '2'};

  expect(formatAddress(parts, 'JP').shortAddress).toBe('日本橋三丁目5-2');
});

test.each([
  [undefined, '3-5-2'],
  [undefined, '日本橋3-5-2'],
  [undefined, '３丁目５一２'],
  [undefined, '三丁目5番2号'],
  [undefined, '3 Chome-5-2'],
  ['5', '3-5-2 1F'],
  ['３丁目５−２', '桜ビル 6F'],
])('reads block %s and number %s as 三丁目5-2', (blockNumber, houseNumber) => {
  expect(
    formatAddress({quarter: '日本橋', blockNumber, houseNumber}, 'JP'),
  ).toMatchObject({houseNumber: '5-2', shortAddress: '日本橋三丁目5-2'});
});

test("keeps Sapporo's numbered town names", () => {
  const parts = {neighbourhood: '北1条西2丁目', houseNumber: '1'};

  expect(formatAddress(parts, 'JP').shortAddress).toBe('北1条西二丁目1');
});

test('treats free text in the number field as a building name, not a number', () => {
  expect(
    formatAddress(
      {quarter: '神南', blockNumber: '13', houseNumber: '桜ビル01'},
      'JP',
    ),
  ).toMatchObject({
    houseNumber: '',
    houseName: '桜ビル01',
    shortAddress: '神南13番 桜ビル01',
  });
});

test('converts each chōme to kanji and back', () => {
  fc.assert(
    fc.property(fc.integer({min: 1, max: 99}), chome => {
      expect(
        convertChomeToDigits(`八丁堀${formatKanjiNumeral(chome)}丁目`),
      ).toBe(`八丁堀${chome}丁目`);
    }),
  );
});
