import {romanizeKana} from './romanizeKana';

test.each([
  ['ヤエス', 'Yaesu'],
  ['ニホンバシ', 'Nihombashi'],
  ['オオテマチ', 'Otemachi'],
  ['ハッチョウボリ', 'Hatchobori'],
  ['ユウラクチョウ', 'Yurakucho'],
  ['', ''],
])('romanizes %j as %j', (kana, expected) => {
  expect(romanizeKana(kana)).toBe(expected);
});
