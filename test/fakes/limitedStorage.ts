import type {KeyValueStorage} from '../../services/interfaces/keyValueStorage';

/** Wraps `storage` so that its values cannot total more than `capacity` characters. */
export const limitStorage = (
  storage: KeyValueStorage,
  capacity: number,
): KeyValueStorage => {
  const setMany = async (entries: Record<string, string>) => {
    const rows = await storage.getMany(await storage.getAllKeys());
    if (Object.values({...rows, ...entries}).join('').length > capacity) {
      throw new Error('database or disk is full (code 13 SQLITE_FULL)');
    }
    await storage.setMany(entries);
  };
  return {
    ...storage,
    setMany,
    setItem: (key, value) => setMany({[key]: value}),
  };
};

/** Wraps `storage` so that it has no room beyond its present rows. */
export const limitStorageToContents = async (storage: KeyValueStorage) => {
  const rows = await storage.getMany(await storage.getAllKeys());
  return limitStorage(storage, Object.values(rows).join('').length);
};
