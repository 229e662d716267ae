import '../../test/native/nativeModules';
import {createStorage} from './storage';

const buildRows = (rowCount: number) =>
  Object.fromEntries(
    Array.from({length: rowCount}, (_, index) => [`key/${index}`, `${index}`]),
  );

test('reads back a stored value', async () => {
  await createStorage().setItem('note', '玄関は裏');

  expect(await createStorage().getItem('note')).toBe('玄関は裏');
});

test('returns null for a removed key', async () => {
  const storage = createStorage();
  await storage.setMany({kept: '1', removed: '2'});

  await storage.removeItem('removed');

  expect(await storage.getMany(['kept', 'removed'])).toEqual({
    kept: '1',
    removed: null,
  });
});

test.each([0, 999, 1000, 2500])(
  'writes and reads %i rows in one call',
  async rowCount => {
    const storage = createStorage();
    const rows = buildRows(rowCount);

    await storage.setMany(rows);

    expect(await storage.getMany(Object.keys(rows))).toEqual(rows);
  },
);

test('removes 2500 rows in one call', async () => {
  const storage = createStorage();
  const rows = buildRows(2500);
  await storage.setMany(rows);

  await storage.removeMany(Object.keys(rows));

  expect(await storage.getAllKeys()).toEqual([]);
});
