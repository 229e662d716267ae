import {useState} from 'react';
import {areArraysEqual} from './arrays';

/** Returns the previous array for as long as `items` holds the same items. */
export const useStableArray = <Item>(items: Item[]): Item[] => {
  const [previousItems, setPreviousItems] = useState(items);
  if (areArraysEqual(items, previousItems)) {
    return previousItems;
  }
  setPreviousItems(items);
  return items;
};
