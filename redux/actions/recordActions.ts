import uuid from 'react-native-uuid';
import * as v from 'valibot';
import {addressSchema, type Address} from '../../models/addressPoint';
import type {Bookmark} from '../../models/bookmark';
import type {Memo} from '../../models/memo';
import {isBookmark, type SavedItem} from '../../models/savedItem';
import type {SavedRecord} from '../../models/savedRecord';
import type {Clock} from '../../services/interfaces/services';
import {setDestination} from '../slices/arSlice';
import {
  bookmarksSlice,
  selectBookmarkForAddress,
} from '../slices/bookmarksSlice';
import {memosSlice, selectAllMemos} from '../slices/memosSlice';
import type {AppThunk} from '../store/createStore';

// Each thunk writes to storage before it changes the state, and rejects when the
// write fails. The screens therefore never show a change that a restart would lose.

const getTimestamp = (clock: Clock): string =>
  new Date(clock.getTimeMs()).toISOString();

const createRecordFields = (clock: Clock): SavedRecord => {
  const createdAt = getTimestamp(clock);
  return {id: uuid.v4(), createdAt, updatedAt: createdAt};
};

/** The destination holds a copy of its memo, which must follow an edit or a deletion. */
export const refreshMemoDestination = (): AppThunk => (dispatch, getState) => {
  const {destination} = getState().ar;
  if (destination?.kind !== 'memo') {
    return;
  }
  const memo = selectAllMemos(getState()).find(
    ({id}) => id === destination.memoId,
  );
  if (memo?.text !== destination.text) {
    dispatch(setDestination(memo ? {...destination, text: memo.text} : null));
  }
};

/** Must run inside `enqueueRecordChange`. */
export const writeItem =
  (item: SavedItem): AppThunk<Promise<void>> =>
  async (dispatch, _getState, {bookmarkStore, memoStore}) => {
    if (isBookmark(item)) {
      await bookmarkStore.saveRecord(item);
      dispatch(bookmarksSlice.actions.upsertRecord({record: item}));
    } else {
      await memoStore.saveRecord(item);
      dispatch(memosSlice.actions.upsertRecord({record: item}));
      dispatch(refreshMemoDestination());
    }
  };

/** Resolves to the existing bookmark when the address already has one. */
export const createBookmark =
  (address: Address, addressPointId?: string): AppThunk<Promise<Bookmark>> =>
  (dispatch, getState, {clock, enqueueRecordChange}) =>
    enqueueRecordChange(async () => {
      const duplicate = selectBookmarkForAddress(
        getState(),
        address,
        addressPointId,
      );
      if (duplicate) {
        return duplicate;
      }
      const bookmark = {
        ...createRecordFields(clock),
        // Parsing drops the fields that only an AddressPoint has.
        ...v.parse(addressSchema, address),
        addressPointId,
        note: '',
      };
      await dispatch(writeItem(bookmark));
      return bookmark;
    });

export const createMemo =
  (fields: Omit<Memo, keyof SavedRecord>): AppThunk<Promise<Memo>> =>
  (dispatch, _getState, {clock, enqueueRecordChange}) =>
    enqueueRecordChange(async () => {
      const memo = {...createRecordFields(clock), ...fields};
      await dispatch(writeItem(memo));
      return memo;
    });

/** Replaces a bookmark's note or a memo's text. */
export const updateItemText =
  (item: SavedItem, text: string): AppThunk<Promise<void>> =>
  (dispatch, _getState, {clock, enqueueRecordChange}) => {
    const editedItem = isBookmark(item)
      ? {...item, note: text}
      : {...item, text};
    return enqueueRecordChange(() =>
      dispatch(writeItem({...editedItem, updatedAt: getTimestamp(clock)})),
    );
  };
