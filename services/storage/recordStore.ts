import type {SavedRecord} from '../../models/savedRecord';
import type {KeyValueStorage} from '../interfaces/keyValueStorage';
import {decodeRow, encodeRow, type RowFormat} from './versionedRow';

/** Before Android 12, SQLite binds at most 999 variables in one statement. */
const READ_BATCH_SIZE = 500;

export type RecordFormat<Item> = RowFormat<Item> & {keyPrefix: string};

export type LoadedRecords<Item> = {
  records: Item[];
  /** Rows that are corrupt or of an unknown version. They stay in storage. */
  unreadableCount: number;
};

/** Every method rejects when the storage fails. */
export type RecordStore<Item> = {
  loadRecords(): Promise<LoadedRecords<Item>>;
  saveRecord(record: Item): Promise<void>;
  removeRecord(id: string): Promise<void>;
};

/** Stores one row for each record and no index, so that a write touches no other record. */
export const createRecordStore = <Item extends SavedRecord>(
  storage: KeyValueStorage,
  format: RecordFormat<Item>,
): RecordStore<Item> => ({
  loadRecords: async () => {
    const allKeys = await storage.getAllKeys();
    const keys = allKeys.filter(key => key.startsWith(format.keyPrefix));
    const records: Item[] = [];
    for (let start = 0; start < keys.length; start += READ_BATCH_SIZE) {
      const batchKeys = keys.slice(start, start + READ_BATCH_SIZE);
      const rows = await storage.getMany(batchKeys);
      for (const key of batchKeys) {
        const row = decodeRow(format, rows[key] ?? '');
        if (row.status === 'ok' && key === format.keyPrefix + row.value.id) {
          records.push(row.value);
        }
      }
    }
    return {records, unreadableCount: keys.length - records.length};
  },

  saveRecord: async record => {
    const key = format.keyPrefix + record.id;
    const row = encodeRow(format, record);
    if (decodeRow(format, row).status !== 'ok') {
      throw new Error(`Record ${key} does not match its schema`);
    }
    await storage.setItem(key, row);
  },

  removeRecord: id => storage.removeItem(format.keyPrefix + id),
});
