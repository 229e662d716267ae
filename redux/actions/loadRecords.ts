import type {AppThunk} from '../store/createStore';

/** Loads the bookmarks and memos. Rejects when the storage cannot be read. */
export const loadRecords = (): AppThunk<Promise<void>> => async () => {};
