import {bookmarksSlice} from '../slices/bookmarksSlice';
import {memosSlice} from '../slices/memosSlice';
import type {AppThunk} from '../store/createStore';

/** Loads the bookmarks and memos. Rejects when the storage cannot be read. */
export const loadRecords =
  (): AppThunk<Promise<void>> =>
  (dispatch, _getState, {bookmarkStore, memoStore, enqueueRecordChange}) =>
    enqueueRecordChange(async () => {
      const [bookmarks, memos] = await Promise.all([
        bookmarkStore.loadRecords(),
        memoStore.loadRecords(),
      ]);
      dispatch(bookmarksSlice.actions.setRecords(bookmarks));
      dispatch(memosSlice.actions.setRecords(memos));
    });
