import {buildTileWithAddress} from '../../test/fakes/fakeTileSources';
import {limitStorageToContents} from '../../test/fakes/limitedStorage';
import {buildBookmark} from '../../test/recordBuilders';
import {buildLoadedTile, startTileServices} from '../../test/tileServices';
import {createRecordStores} from '../storage/createRecordStores';

const [AREA_TILE, CACHED_TILE] = ['16/1/1', '16/2/1'];

const createStorageWithArea = async (cachedKeys = []) => {
  const {areaDownloader, tileCache, storage} = startTileServices();
  await areaDownloader.downloadArea({
    tileKeys: [AREA_TILE],
    minFetchedAtMs: 0,
    onProgress: () => {},
  });
  for (const tileKey of cachedKeys) {
    await tileCache.writeTile(buildLoadedTile(buildTileWithAddress(tileKey)));
  }
  return storage;
};

const saveBookmark = (storage, bookmark = buildBookmark()) =>
  createRecordStores(
    startTileServices({storage}).userStorage,
  ).bookmarkStore.saveRecord(bookmark);

const listTileKeys = async storage => [
  ...(await startTileServices({storage}).tileCache.loadIndex()).keys(),
];

test('persists a bookmark when tiles fill the storage', async () => {
  const storage = await limitStorageToContents(
    await createStorageWithArea([CACHED_TILE]),
  );
  const bookmark = buildBookmark();

  await saveBookmark(storage, bookmark);

  const {records} = await createRecordStores(
    storage,
  ).bookmarkStore.loadRecords();
  expect(records).toEqual([bookmark]);
});

test('evicts cached tiles before those of an offline area', async () => {
  const storage = await limitStorageToContents(
    await createStorageWithArea([CACHED_TILE]),
  );

  await saveBookmark(storage);

  expect(await listTileKeys(storage)).toEqual([AREA_TILE]);
});

test('evicts from an offline area when a full storage has no other tile', async () => {
  const storage = await limitStorageToContents(await createStorageWithArea());

  await saveBookmark(storage);

  expect(await listTileKeys(storage)).toEqual([]);
});

test('keeps offline areas when a write fails for another reason', async () => {
  const storage = await createStorageWithArea();
  jest
    .spyOn(storage, 'setItem')
    .mockRejectedValue(new Error('database is locked'));

  await expect(saveBookmark(storage)).rejects.toThrow('database is locked');

  expect(await listTileKeys(storage)).toEqual([AREA_TILE]);
});
