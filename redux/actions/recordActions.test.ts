import {buildAddressPoint} from '../../test/builders';
import {
  createLoadedStore,
  createUnloadedStore,
} from '../../test/createLoadedStore';
import {createMemoryStorage} from '../../test/fakes/memoryStorage';
import {buildBookmark, buildRecordRows} from '../../test/recordBuilders';
import {selectAllBookmarks} from '../slices/bookmarksSlice';
import {loadRecords} from './loadRecords';
import {createBookmark, updateItemText} from './recordActions';

const NOW = '2027-02-01T12:00:00.000Z';
const clock = {getTimeMs: () => Date.parse(NOW)};

const createStorageWithBookmarks = bookmarkCount =>
  createMemoryStorage(
    buildRecordRows(
      Array.from({length: bookmarkCount}, (_, index) =>
        buildBookmark({houseNumber: `${100 + index}`}),
      ),
    ),
  );

const readBookmarksAfterRestart = async storage =>
  selectAllBookmarks((await createLoadedStore({storage})).getState());

test('stores a bookmark with the address, a UUID and the time', async () => {
  const storage = createMemoryStorage();
  const store = await createLoadedStore({storage, clock});

  await store.dispatch(createBookmark(buildAddressPoint(), 'node/17'));

  expect(await readBookmarksAfterRestart(storage)).toEqual([
    buildBookmark({
      id: expect.stringMatching(/^[0-9a-f-]{36}$/),
      createdAt: NOW,
    }),
  ]);
});

test('creates one bookmark for a double tap', async () => {
  const store = await createLoadedStore();
  const action = createBookmark(buildAddressPoint(), 'node/17');

  await Promise.all([store.dispatch(action), store.dispatch(action)]);

  expect(selectAllBookmarks(store.getState())).toHaveLength(1);
});

test('lists the newest bookmark first', async () => {
  const store = await createLoadedStore({
    storage: createStorageWithBookmarks(3),
    clock,
  });

  const bookmark = await store.dispatch(createBookmark(buildAddressPoint()));

  expect(selectAllBookmarks(store.getState())[0]).toBe(bookmark);
});

test('changes only the note and updatedAt in an edit', async () => {
  const bookmark = buildBookmark();
  const storage = createMemoryStorage(buildRecordRows([bookmark]));
  const store = await createLoadedStore({storage, clock});

  await store.dispatch(updateItemText(bookmark, 'Dog'));

  expect(await readBookmarksAfterRestart(storage)).toEqual([
    {...bookmark, note: 'Dog', updatedAt: NOW},
  ]);
});

test('keeps 50 bookmarks when another is saved during the first read', async () => {
  const storage = createStorageWithBookmarks(50);
  const store = createUnloadedStore({storage});

  await Promise.all([
    store.dispatch(loadRecords()),
    store.dispatch(createBookmark(buildAddressPoint())),
  ]);

  expect(selectAllBookmarks(store.getState())).toHaveLength(51);
  expect(await readBookmarksAfterRestart(storage)).toHaveLength(51);
});

test('keeps 50 bookmarks when another is saved after the first read failed', async () => {
  const storage = createStorageWithBookmarks(50);
  jest
    .spyOn(storage, 'getMany')
    .mockRejectedValueOnce(new Error('disk I/O error'));
  const store = createUnloadedStore({storage});

  await expect(store.dispatch(loadRecords())).rejects.toThrow('disk I/O error');
  await store.dispatch(createBookmark(buildAddressPoint()));

  expect(await readBookmarksAfterRestart(storage)).toHaveLength(51);
});
