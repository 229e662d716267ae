import type {KeyValueStorage} from '../interfaces/keyValueStorage';

export const createRecordStores = (_storage: KeyValueStorage) => ({});
