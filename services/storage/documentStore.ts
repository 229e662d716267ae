import {createSerialQueue} from '../../utils/serialQueue';
import type {KeyValueStorage} from '../interfaces/keyValueStorage';
import {decodeRow, encodeRow, type RowFormat} from './versionedRow';

export type DocumentFormat<Value> = RowFormat<Value> & {key: string};

/** Both methods reject when the storage fails. */
export type DocumentStore<Value> = {
  /** Null when the row is absent, corrupt or of an unknown version. */
  loadDocument(): Promise<Value | null>;
  /** Writes nothing when the stored row already holds `value`. */
  saveDocument(value: Value): Promise<void>;
};

/** Stores one value in one row. A save moves an unreadable row to `unreadable/KEY`. */
export const createDocumentStore = <Value>(
  storage: KeyValueStorage,
  format: DocumentFormat<Value>,
): DocumentStore<Value> => {
  const enqueueOperation = createSerialQueue();
  let storedRow: string | null = null;

  const readDocument = async () => {
    storedRow = await storage.getItem(format.key);
    const decodedRow = storedRow === null ? null : decodeRow(format, storedRow);
    return decodedRow?.status === 'ok' ? decodedRow.value : null;
  };

  const writeDocument = async (value: Value) => {
    const row = encodeRow(format, value);
    if (row === storedRow) {
      return;
    }
    const entries = {[format.key]: row};
    if (storedRow !== null && decodeRow(format, storedRow).status !== 'ok') {
      entries[`unreadable/${format.key}`] = storedRow;
    }
    await storage.setMany(entries);
    storedRow = row;
  };

  return {
    loadDocument: () => enqueueOperation(readDocument),
    saveDocument: value => enqueueOperation(() => writeDocument(value)),
  };
};
