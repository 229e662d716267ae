import {createSelector} from '@reduxjs/toolkit';
import {findBookmarkForAddress} from '../../domain/records/findBookmarkForAddress';
import type {Address} from '../../models/addressPoint';
import type {Bookmark} from '../../models/bookmark';
import type {RootState} from '../store/createStore';
import {createRecordSlice} from './createRecordSlice';

export const bookmarksSlice = createRecordSlice<Bookmark, 'bookmarks'>(
  'bookmarks',
);

/** Newest first. */
export const selectAllBookmarks = (state: RootState): Bookmark[] =>
  state.bookmarks.records;

export const selectBookmarksByAddressPointId = createSelector(
  [selectAllBookmarks],
  bookmarks => {
    const bookmarksById = new Map<string, Bookmark>();
    for (const bookmark of bookmarks) {
      if (bookmark.addressPointId !== undefined) {
        bookmarksById.set(bookmark.addressPointId, bookmark);
      }
    }
    return bookmarksById;
  },
);

/** Memoized for each `address` object, so a save reuses the lookup of the button that starts it. */
export const selectBookmarkForAddress = createSelector(
  [
    selectAllBookmarks,
    (_state: RootState, address: Address) => address,
    (_state: RootState, _address: Address, addressPointId?: string) =>
      addressPointId,
  ],
  findBookmarkForAddress,
);
