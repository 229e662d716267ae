import fc from 'fast-check';
import {normalizeSearchText} from './normalizeSearchText';

test.each([
  [' 31A ', '31 a'],
  ['Calle Juan Rejón, 44', 'calle juan rejon 44'],
  ['Große Straße', 'grosse strasse'],
  ['Saint Mark’s', 'saint marks'],
  ['12½', '12 1 2'],
  ['５ー３', '5 3'],
  ['5番3号', '5 3'],
  ['5の3', '5 3'],
  ['流通センター二丁目3-4', '流通センター 2 3 4'],
  ['八丁堀十二丁目', '八丁堀 12'],
  ['ｾﾝﾀｰﾋﾞﾙ', 'センタービル'],
  ['(.*', ''],
])('normalizes "%s" to "%s"', (text, expected) => {
  expect(normalizeSearchText(text)).toBe(expected);
});

test('gives one result for any case and Unicode form', () => {
  const text = fc.string({unit: fc.constantFrom(...'aZéñÖビー５3- ,')});
  fc.assert(
    fc.property(text, value => {
      expect(normalizeSearchText(value.toUpperCase().normalize('NFD'))).toBe(
        normalizeSearchText(value),
      );
    }),
  );
});
