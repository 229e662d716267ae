import type {KeyValueStorage} from '../interfaces/keyValueStorage';

/** The rows of `keys`, in the same order. A missing row is empty. */
export const readRows = async (
  storage: KeyValueStorage,
  keys: string[],
): Promise<string[]> => {
  const rowsByKey = await storage.getMany(keys);
  return keys.map(key => rowsByKey[key] ?? '');
};
