import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {splitIntoBatches} from '../../utils/arrays';
import type {KeyValueStorage} from '../interfaces/keyValueStorage';

/** Names the SQLite file that holds the user's records. Changing it loses them. */
const DATABASE_NAME = 'doorplate';

/** Each key is one SQL variable, and SQLite allows 999 before Android 12. */
const MAX_BATCH_SIZE = 999;

export const createStorage = (): KeyValueStorage => {
  const database = createAsyncStorage(DATABASE_NAME);
  return {
    getItem: key => database.getItem(key),
    setItem: (key, value) => database.setItem(key, value),
    removeItem: key => database.removeItem(key),
    getAllKeys: () => database.getAllKeys(),
    getMany: async keys => {
      const rows = {};
      for (const batch of splitIntoBatches(keys, MAX_BATCH_SIZE)) {
        Object.assign(rows, await database.getMany(batch));
      }
      return rows;
    },
    setMany: async entries => {
      const rows = Object.entries(entries);
      for (const batch of splitIntoBatches(rows, MAX_BATCH_SIZE)) {
        await database.setMany(Object.fromEntries(batch));
      }
    },
    removeMany: async keys => {
      for (const batch of splitIntoBatches(keys, MAX_BATCH_SIZE)) {
        await database.removeMany(batch);
      }
    },
  };
};
