import type {AddressPoint} from '../../models/addressPoint';
import {getAddressTitle} from '../address/addressText';
import {
  formatHouseNumber,
  listIntegers,
  parseNumberRange,
  splitHouseNumberList,
} from '../address/houseNumber';
import {splitAround} from '../address/splitAround';
import {toLocalPoint, type LocalPoint} from '../geo/localFrame';
import type {Scene} from '../scene/buildScene';
import {
  joinAdjacentNumbers,
  normalizeSearchText,
  tokenizeSearchText,
} from './normalizeSearchText';

export type IndexedNumber = {index: number; text: string; tokens: string[]};

/** The title without its number: a street, or a town and chōme in Japan. */
export type IndexedStreet = {
  index: number;
  words: string[];
  isBeforeNumber: boolean;
};

/** Everything in an address but the number. `text` is normalised, and each token is enclosed in spaces. */
export type IndexedContext = {
  street: IndexedStreet;
  text: string;
  entries: IndexEntry[];
};

export type IndexEntry = {
  point: AddressPoint;
  position: LocalPoint;
  /** The point's own house number, then each number that it stands for. */
  numbers: IndexedNumber[];
  context: IndexedContext;
};

/** Entries share numbers and contexts, so that each is normalised and matched once. */
export type SearchIndex = {
  contexts: IndexedContext[];
  numbers: IndexedNumber[];
  streets: IndexedStreet[];
};

const createPool = <Item>() => {
  const items: Item[] = [];
  const itemsByKey = new Map<string, Item>();
  const addItem = (key: string, item: Item): Item => {
    items.push(item);
    itemsByKey.set(key, item);
    return item;
  };
  return {items, itemsByKey, addItem};
};

const listImpliedNumbers = ({
  houseNumber,
  units,
  rangeStep,
}: AddressPoint): string[] => {
  if (units) {
    return units;
  }
  const range = rangeStep && parseNumberRange(houseNumber);
  if (range) {
    return listIntegers(range.first, range.last, rangeStep)?.map(String) ?? [];
  }
  return houseNumber.includes(';') || houseNumber.includes(',')
    ? splitHouseNumberList(houseNumber)
    : [];
};

const removeNumber = (text: string, numberText: string): string =>
  splitAround(text, numberText)?.join(' ') ?? text;

/** Has a postcode both with and without its space. */
const createContextText = (text: string): string => {
  const spacedText = ` ${normalizeSearchText(text)} `;
  const joinedText = joinAdjacentNumbers(spacedText);
  return joinedText === spacedText ? spacedText : spacedText + joinedText;
};

export const buildSearchIndex = ({points, frame}: Scene): SearchIndex => {
  const numbers = createPool<IndexedNumber>();
  const streets = createPool<IndexedStreet>();
  const contexts = createPool<IndexedContext>();

  const getNumber = (text: string) =>
    numbers.itemsByKey.get(text) ??
    numbers.addItem(text, {
      index: numbers.items.length,
      text,
      tokens: tokenizeSearchText(text),
    });

  const getStreet = (title: string, numberText: string) => {
    const [before, after] = splitAround(title, numberText) ?? ['', title];
    const key = `${before}|${after}`;
    return (
      streets.itemsByKey.get(key) ??
      streets.addItem(key, {
        index: streets.items.length,
        words: tokenizeSearchText(key),
        isBeforeNumber: before !== '',
      })
    );
  };

  const getContext = (point: AddressPoint) => {
    const {houseNumber, fullAddress, romanizedAddress} = point;
    const numberText = formatHouseNumber(houseNumber);
    const key =
      removeNumber(fullAddress, numberText) +
      (romanizedAddress
        ? ` ${removeNumber(romanizedAddress, numberText)}`
        : '');
    return (
      contexts.itemsByKey.get(key) ??
      contexts.addItem(key, {
        street: getStreet(getAddressTitle(point), numberText),
        text: createContextText(key),
        entries: [],
      })
    );
  };

  points.forEach(point => {
    const context = getContext(point);
    context.entries.push({
      point,
      position: toLocalPoint(frame, point),
      numbers: [point.houseNumber]
        .concat(listImpliedNumbers(point))
        .map(getNumber),
      context,
    });
  });
  return {
    contexts: contexts.items,
    numbers: numbers.items,
    streets: streets.items,
  };
};
