import {isBookmark, type SavedItem} from '../../models/savedItem';
import {bookmarksSlice} from '../slices/bookmarksSlice';
import {setDeletions} from '../slices/deletionsSlice';
import {memosSlice} from '../slices/memosSlice';
import type {AppThunk} from '../store/createStore';
import {refreshMemoDestination, writeItem} from './recordActions';

/**
 * Resolves to the items that `undoDeletions` would restore: `item`, and the
 * earlier ones when the previous deletion was at most `undoWindowMs` ago.
 */
export const deleteItem =
  (item: SavedItem, undoWindowMs: number): AppThunk<Promise<SavedItem[]>> =>
  (dispatch, getState, services) =>
    services.enqueueRecordChange(async () => {
      if (isBookmark(item)) {
        await services.bookmarkStore.removeRecord(item.id);
        dispatch(bookmarksSlice.actions.removeRecord(item.id));
      } else {
        await services.memoStore.removeRecord(item.id);
        dispatch(memosSlice.actions.removeRecord(item.id));
        dispatch(refreshMemoDestination());
      }
      const {deletions} = getState();
      const nowMs = services.clock.getTimeMs();
      const earlierItems =
        nowMs - deletions.lastDeletedAtMs <= undoWindowMs
          ? deletions.items.filter(({id}) => id !== item.id)
          : [];
      const items = [...earlierItems, item];
      dispatch(setDeletions({items, lastDeletedAtMs: nowMs}));
      return items;
    });

/** Restores the records unchanged. After a rejection, another call restores the rest. */
export const undoDeletions =
  (): AppThunk<Promise<void>> =>
  (dispatch, getState, {enqueueRecordChange}) =>
    enqueueRecordChange(async () => {
      const {items, lastDeletedAtMs} = getState().deletions;
      for (const [index, item] of items.entries()) {
        await dispatch(writeItem(item));
        dispatch(
          setDeletions({items: items.slice(index + 1), lastDeletedAtMs}),
        );
      }
    });
