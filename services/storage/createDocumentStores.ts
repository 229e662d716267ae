import type {KeyValueStorage} from '../interfaces/keyValueStorage';

export const createDocumentStores = (_storage: KeyValueStorage) => ({});
