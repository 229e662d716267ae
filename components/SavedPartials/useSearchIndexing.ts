import {useEffect, useState} from 'react';
import {getSearchText} from '../../domain/records/searchItems';
import type {SavedItem} from '../../models/savedItem';
import {splitIntoBatches} from '../../utils/arrays';

/** Records normalised in one timer callback, so that input is handled in between. */
const BATCH_SIZE = 200;

/**
 * Fills the search text cache in the background, with the items of the first
 * render. While it returns true, a search would block on the remaining items.
 */
export const useSearchIndexing = (itemLists: SavedItem[][]): boolean => {
  const [batches] = useState(() =>
    splitIntoBatches(itemLists.flat(), BATCH_SIZE),
  );
  const [isIndexing, setIsIndexing] = useState(batches.length > 1);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const scheduleBatch = (index: number) => {
      if (index === batches.length) {
        setIsIndexing(false);
        return;
      }
      timer = setTimeout(() => {
        batches[index].forEach(getSearchText);
        scheduleBatch(index + 1);
      }, 0);
    };
    if (isIndexing) {
      scheduleBatch(0);
    }
    return () => clearTimeout(timer);
  }, [batches, isIndexing]);

  return isIndexing;
};
