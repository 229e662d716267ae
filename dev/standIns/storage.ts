import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {KeyValueStorage} from '../../services/interfaces/keyValueStorage';
import {previewArea} from '../simulator/previewArea';
import {simulator} from '../simulator/simulator';

/** AsyncStorage's browser build, on IndexedDB. */
export const database = createAsyncStorage(`doorplate:${previewArea.name}`);

const injectFailure =
  <Parameters extends unknown[], Result>(
    failure: 'readError' | 'writeError',
    operation: (...parameters: Parameters) => Promise<Result>,
  ) =>
  (...parameters: Parameters): Promise<Result> =>
    simulator.getValue().storage === failure
      ? Promise.reject(new Error(`Simulated storage failure: ${failure}`))
      : operation(...parameters);

export const storage: KeyValueStorage = {
  getItem: injectFailure('readError', database.getItem),
  getMany: injectFailure('readError', database.getMany),
  getAllKeys: injectFailure('readError', database.getAllKeys),
  setItem: injectFailure('writeError', database.setItem),
  setMany: injectFailure('writeError', database.setMany),
  removeItem: injectFailure('writeError', database.removeItem),
  removeMany: injectFailure('writeError', database.removeMany),
};
