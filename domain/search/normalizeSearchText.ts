import {convertChomeToDigits} from '../address/kanjiNumerals';

/** Letters that Unicode does not decompose into a base letter and an accent. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
};

/** A run of digits, or of anything but digits, spaces and ASCII punctuation. */
const TOKEN_PATTERN = /\d+|[^\s!-@[-`{-~]+/g;

const foldUnicode = (text: string): string =>
  convertChomeToDigits(text)
    // Without the space, 12½ would decompose to 121/2.
    .replace(/[¼-¾]/g, ' $&')
    .normalize('NFKD')
    // Latin, Greek and Cyrillic accents only: the voicing marks of kana stay.
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .toLowerCase()
    .replace(/[ßæœøłđı]/g, letter => LETTER_REPLACEMENTS[letter])
    // ー separates numbers after a digit, and lengthens a vowel elsewhere.
    .replace(/(\d)(?:丁目|番地?|号|ー|[の一](?=\d))/g, '$1 ')
    .replace(/[‘’]/g, '')
    .replace(/[\u00a1-\u00bf\u2000-\u206f−、。〈-】〒〜・]/g, ' ');

/**
 * Lower-case words and numbers, without accents or punctuation: `31A` is `31`
 * and `a`; `5-3`, `５ー３` and `5番3号` are `5` and `3`.
 */
export const tokenizeSearchText = (text: string): string[] =>
  (/[^ -~]/.test(text) ? foldUnicode(text) : text.toLowerCase())
    .replace(/'/g, '')
    .match(TOKEN_PATTERN) ?? [];

/** The tokens joined by single spaces. Apply it to both the query and the searched text. */
export const normalizeSearchText = (text: string): string =>
  tokenizeSearchText(text).join(' ');

/** `bs 5 6 ab` becomes `bs 56 ab`, which is how the postcode normalises when typed without its space. */
export const joinAdjacentNumbers = (normalizedText: string): string =>
  normalizedText.replace(/(\d) (?=\d)/g, '$1');
