import {listIntegers} from '../address/houseNumber';
import {readInterpolationStep} from './addressTags';
import type {OsmTags} from './osmElement';

const listAlphabeticNumbers = (from: string, to: string): string[] | null => {
  const base = from.slice(0, -1);
  const isValid = /^(\d+)([a-z] \1[a-z]|[A-Z] \1[A-Z])$/.test(`${from} ${to}`);
  const characterCodes = isValid
    ? listIntegers(from.charCodeAt(base.length), to.charCodeAt(base.length), 1)
    : null;
  return characterCodes?.map(code => base + String.fromCharCode(code)) ?? null;
};

const listNumbers = (
  from: string,
  to: string,
  tags: OsmTags,
): string[] | null => {
  const method = tags['addr:interpolation'];
  if (method === 'alphabetic') {
    return listAlphabeticNumbers(from, to);
  }
  const step = readInterpolationStep(tags);
  const hasWrongParity = method === (Number(from) % 2 === 0 ? 'odd' : 'even');
  if (!step || hasWrongParity || !/^\d+ \d+$/.test(`${from} ${to}`)) {
    return null;
  }
  return listIntegers(Number(from), Number(to), step)?.map(String) ?? null;
};

/** The house numbers strictly between two ends, in order. Null when the ends do not fit the method. */
export const listNumbersBetween = (
  from: string,
  to: string,
  tags: OsmTags,
): string[] | null => listNumbers(from, to, tags)?.slice(1, -1) ?? null;
