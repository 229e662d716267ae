import {createLoadedStore} from '../../test/createLoadedStore';
import {createMemoryStorage} from '../../test/fakes/memoryStorage';
import {
  buildBookmark,
  buildMemo,
  buildRecordRows,
} from '../../test/recordBuilders';
import {deleteItem, undoDeletions} from './deletionActions';

const UNDO_WINDOW_MS = 8000;
const ITEMS = [
  buildBookmark({houseNumber: '17', note: 'Dog'}),
  buildMemo(),
  buildBookmark({houseNumber: '19'}),
];

const deleteAllItems = async intervalMs => {
  let timeMs = Date.now();
  const storage = createMemoryStorage(buildRecordRows(ITEMS));
  const store = await createLoadedStore({
    storage,
    clock: {getTimeMs: () => timeMs},
  });
  for (const item of ITEMS) {
    timeMs += intervalMs;
    await store.dispatch(deleteItem(item, UNDO_WINDOW_MS));
  }
  return {store, storage};
};

const readRows = async storage => storage.getMany(await storage.getAllKeys());

test('removes the rows of deleted items at once', async () => {
  const {storage} = await deleteAllItems(0);

  expect(await readRows(storage)).toEqual({});
});

test('restores the identical rows after several quick deletions', async () => {
  const {store, storage} = await deleteAllItems(UNDO_WINDOW_MS);

  await store.dispatch(undoDeletions());

  expect(await readRows(storage)).toEqual(buildRecordRows(ITEMS));
});

test('does not restore a deletion whose undo window had ended', async () => {
  const {store, storage} = await deleteAllItems(UNDO_WINDOW_MS + 1);

  await store.dispatch(undoDeletions());

  expect(await readRows(storage)).toEqual(buildRecordRows([ITEMS[2]]));
});

test('restores the items on a second attempt after a failed undo', async () => {
  const {store, storage} = await deleteAllItems(0);
  const setItem = jest
    .spyOn(storage, 'setItem')
    .mockRejectedValue(new Error('disk full'));
  await expect(store.dispatch(undoDeletions())).rejects.toThrow('disk full');
  setItem.mockRestore();

  await store.dispatch(undoDeletions());

  expect(await readRows(storage)).toEqual(buildRecordRows(ITEMS));
});
