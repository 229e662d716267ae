import {createMemoryStorage} from '../../test/fakes/memoryStorage';
import {
  buildBookmark,
  buildMemo,
  buildRecordRows,
} from '../../test/recordBuilders';
import {createRecordStores} from './createRecordStores';

const UNREADABLE_ROWS = {
  'bookmark/truncated': '{"version":1,"data":{"id":"trunc',
  'bookmark/newer': '{"version":2,"data":{"id":"newer"}}',
};

test('loads the readable records and counts the others', async () => {
  const bookmark = buildBookmark();
  const storage = createMemoryStorage({
    ...UNREADABLE_ROWS,
    ...buildRecordRows([bookmark, buildMemo()]),
  });

  expect(await createRecordStores(storage).bookmarkStore.loadRecords()).toEqual(
    {
      records: [bookmark],
      unreadableCount: 2,
    },
  );
});

test('leaves unreadable rows unchanged', async () => {
  const storage = createMemoryStorage(UNREADABLE_ROWS);
  const {bookmarkStore} = createRecordStores(storage);
  const bookmark = buildBookmark();

  await bookmarkStore.loadRecords();
  await bookmarkStore.saveRecord(bookmark);
  await bookmarkStore.removeRecord(bookmark.id);

  expect(await storage.getMany(await storage.getAllKeys())).toEqual(
    UNREADABLE_ROWS,
  );
});

test.each(['getAllKeys', 'getMany'])(
  'rejects instead of loading no records when %s fails',
  async method => {
    const storage = createMemoryStorage(buildRecordRows([buildBookmark()]));
    storage[method] = () => Promise.reject(new Error('disk I/O error'));

    await expect(
      createRecordStores(storage).bookmarkStore.loadRecords(),
    ).rejects.toThrow('disk I/O error');
  },
);

test.each([
  ['a NaN latitude', {lat: NaN}],
  ['blank text', {text: ' \n'}],
  ['501 characters', {text: 'a'.repeat(501)}],
])('refuses to write a memo with %s', async (_name, fields) => {
  const storage = createMemoryStorage();

  await expect(
    createRecordStores(storage).memoStore.saveRecord(buildMemo(fields)),
  ).rejects.toThrow('does not match its schema');
  expect(await storage.getAllKeys()).toEqual([]);
});
