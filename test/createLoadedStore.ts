import {loadRecords} from '../redux/actions/loadRecords';
import {createStore} from '../redux/store/createStore';
import {createAppServices} from '../services/createAppServices';
import type {Services} from '../services/interfaces/services';
import {createFakeServices} from './fakes/fakeServices';

export const createUnloadedStore = (overrides: Partial<Services>) =>
  createStore(createAppServices(createFakeServices(overrides)));

/** A new store with the stored bookmarks and memos, as after a restart. */
export const createLoadedStore = async (overrides: Partial<Services> = {}) => {
  const store = createUnloadedStore(overrides);
  await store.dispatch(loadRecords());
  return store;
};
