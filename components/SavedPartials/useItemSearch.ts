import {useEffect, useMemo} from 'react';
import {getSearchText, searchItems} from '../../domain/records/searchItems';
import type {SavedItem} from '../../models/savedItem';

/** Records normalised in one timer callback, so that input is handled in between. */
const INDEX_BATCH_SIZE = 100;

/** Fills the search text cache in the background, so that the first keystroke is as fast as the rest. */
export const useItemSearch = (
  items: SavedItem[],
  query: string,
): SavedItem[] => {
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const scheduleBatch = (start: number) => {
      if (start < items.length) {
        timer = setTimeout(() => {
          items.slice(start, start + INDEX_BATCH_SIZE).forEach(getSearchText);
          scheduleBatch(start + INDEX_BATCH_SIZE);
        }, 0);
      }
    };
    scheduleBatch(0);
    return () => clearTimeout(timer);
  }, [items]);

  return useMemo(() => searchItems(items, query), [items, query]);
};
