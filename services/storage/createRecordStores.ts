import {bookmarkSchema, type Bookmark} from '../../models/bookmark';
import {memoSchema, type Memo} from '../../models/memo';
import {createSerialQueue} from '../../utils/serialQueue';
import type {KeyValueStorage} from '../interfaces/keyValueStorage';
import {createRecordStore, type RecordFormat} from './recordStore';

export const BOOKMARK_FORMAT: RecordFormat<Bookmark> = {
  keyPrefix: 'bookmark/',
  version: 1,
  schema: bookmarkSchema,
};

export const MEMO_FORMAT: RecordFormat<Memo> = {
  keyPrefix: 'memo/',
  version: 1,
  schema: memoSchema,
};

export const createRecordStores = (storage: KeyValueStorage) => ({
  bookmarkStore: createRecordStore(storage, BOOKMARK_FORMAT),
  memoStore: createRecordStore(storage, MEMO_FORMAT),
  /** Each change sees the result of the previous one, so a double tap acts once. */
  enqueueRecordChange: createSerialQueue(),
});
