import type {AddressParts} from './addressParts';
import {isRomanized, type JapaneseAddress} from './formatJapaneseAddress';
import {convertChomeToDigits} from './kanjiNumerals';

/** An optional town, an optional chōme, hyphenated numbers, then optional free text. */
const NUMBER_FIELD_PATTERN =
  /^(\D*?)(?:(\d{1,2})丁目[ -]?)?(\d+(?:[-;]\d+)*)(?:号|番地?)?(?:[ ,]+(.*))?$/;
/** In `2-29-8` the 2 is a chōme; in `15-19-101` the 101 is a room. */
const CHOME_BLOCK_NUMBER_PATTERN = /^\d-\d{1,2}-\d{1,2}$/;
const TOWN_WITH_CHOME_PATTERN = /^(\D*?) ?(\d{1,2})$|^(.*?) ?(\d{1,2})丁目$/;
const FLOOR_PATTERN = /^B?\d+(F|階)[, ]*|[, ]*B?\d+(F|階)$/;

type NumberField = {
  town?: string;
  chome?: number;
  numbers: string[];
  freeText?: string;
};

/** Gives ASCII digits, `N丁目` for each spelling of a chōme, and hyphens between numbers. */
const normalizeField = (text = ''): string =>
  convertChomeToDigits(text.normalize('NFKC'))
    .replace(/[ -]?ch[oō]me\b/i, '丁目')
    .replace(/(\d)(?:[‐‑–—―−ー一の]|番地?)(?=\d)/g, '$1-');

const parseNumberField = (field?: string): NumberField => {
  const text = normalizeField(field);
  const match = NUMBER_FIELD_PATTERN.exec(text);
  if (!match) {
    return {numbers: [], freeText: text};
  }
  const [, town, chome, numberText, freeText] = match;
  const numbers = numberText.split('-');
  if (chome) {
    return {town, chome: Number(chome), numbers, freeText};
  }
  if (CHOME_BLOCK_NUMBER_PATTERN.test(numberText)) {
    return {
      town,
      chome: Number(numbers[0]),
      numbers: numbers.slice(1),
      freeText,
    };
  }
  // Text that ends in one number is a building's name: Gビル渋谷01.
  return town && numbers.length === 1
    ? {numbers: [], freeText: text}
    : {town, numbers, freeText};
};

/** Concatenates names from the widest to the narrowest, without what they repeat. */
const joinNames = (names: string[]): string =>
  names.reduce((joined, name) => {
    const isTranslation =
      name !== '' && isRomanized(joined) && !isRomanized(name);
    if (name.startsWith(joined) || isTranslation) {
      return name;
    }
    const separator = isRomanized(name) ? ' ' : '';
    return joined.includes(name) ? joined : joined + separator + name;
  }, '');

/** Mappers and geocoders spread ward, town and chōme over five fields in many ways. */
const parseLocality = (parts: AddressParts) => {
  const {suburb, quarter, neighbourhood, place, street} = parts;
  const cityNames = parts.city ? [parts.city] : [];
  const townNames: string[] = [];
  let chome: number | undefined;
  for (const field of [suburb, quarter, neighbourhood, place, street]) {
    // A value with a comma is a whole address pasted into one field.
    if (!field || field.includes(',')) {
      continue;
    }
    const text = normalizeField(field);
    const match = TOWN_WITH_CHOME_PATTERN.exec(text);
    if (match) {
      townNames.push(match[1] ?? match[3]);
      chome = Number(match[2] ?? match[4]);
      break;
    }
    (/[市区]$/.test(text) ? cityNames : townNames).push(text);
  }
  return {city: joinNames(cityNames), town: joinNames(townNames), chome};
};

export const parseJapaneseAddress = (parts: AddressParts): JapaneseAddress => {
  const locality = parseLocality(parts);
  const blockField = parseNumberField(parts.blockNumber);
  const houseField = parseNumberField(parts.houseNumber);
  const isBlockRepeated =
    houseField.numbers.length > 1 &&
    houseField.numbers[0] === blockField.numbers[0];
  const numbers = isBlockRepeated
    ? houseField.numbers
    : [...blockField.numbers, ...houseField.numbers];
  const hasBlock = blockField.numbers.length > 0 || numbers.length > 1;
  const buildingName = parts.houseName ?? houseField.freeText;
  return {
    postcode: parts.postcode?.normalize('NFKC').replace(/^〒 ?/, ''),
    prefecture: parts.state,
    city: locality.city,
    town: locality.town || blockField.town || houseField.town,
    chome: locality.chome ?? blockField.chome ?? houseField.chome,
    block: hasBlock ? numbers[0] : undefined,
    number: numbers.slice(hasBlock ? 1 : 0).join('-'),
    buildingName: buildingName?.replace(FLOOR_PATTERN, '') || undefined,
  };
};
