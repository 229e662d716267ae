import type {SavedRecord} from '../../models/savedRecord';
import type {KeyValueStorage} from '../interfaces/keyValueStorage';
import {readRows} from './readRows';
import {decodeRow, encodeRow, type RowFormat} from './versionedRow';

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
    const rows = await readRows(storage, keys);
    const records: Item[] = [];
    keys.forEach((key, index) => {
      const row = decodeRow(format, rows[index]);
      if (row.status === 'ok' && key === format.keyPrefix + row.value.id) {
        records.push(row.value);
      }
    });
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
