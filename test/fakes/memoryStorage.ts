import type {KeyValueStorage} from '../../services/interfaces/keyValueStorage';

export const createMemoryStorage = (
  initialEntries: Record<string, string> = {},
): KeyValueStorage => {
  const rows = new Map(Object.entries(initialEntries));
  return {
    getItem: async key => rows.get(key) ?? null,
    setItem: async (key, value) => {
      rows.set(key, value);
    },
    removeItem: async key => {
      rows.delete(key);
    },
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, rows.get(key) ?? null])),
    setMany: async entries =>
      Object.entries(entries).forEach(([key, value]) => rows.set(key, value)),
    removeMany: async keys => keys.forEach(key => rows.delete(key)),
    getAllKeys: async () => [...rows.keys()],
  };
};
