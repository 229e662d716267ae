import {splitIntoBatches} from '../../utils/arrays';
import type {KeyValueStorage} from '../interfaces/keyValueStorage';

/** Before Android 12, SQLite binds at most 999 variables in one statement. */
const READ_BATCH_SIZE = 500;

/** The rows of any number of `keys`, in the same order. A missing row is empty. */
export const readRows = async (
  storage: KeyValueStorage,
  keys: string[],
): Promise<string[]> => {
  const rows: string[] = [];
  for (const batchKeys of splitIntoBatches(keys, READ_BATCH_SIZE)) {
    const rowsByKey = await storage.getMany(batchKeys);
    rows.push(...batchKeys.map(key => rowsByKey[key] ?? ''));
  }
  return rows;
};
