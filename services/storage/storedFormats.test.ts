import {createFakeServices} from '../../test/fakes/fakeServices';
import {createMemoryStorage} from '../../test/fakes/memoryStorage';
import {VERSION_1_ROWS} from '../../test/version1Rows';
import {createAppServices} from '../createAppServices';

const openVersion1Storage = () =>
  createAppServices(
    createFakeServices({
      storage: createMemoryStorage(VERSION_1_ROWS),
      clock: {getTimeMs: () => Date.parse('2027-01-06T00:00:00Z')},
    }),
  );

const getStoredData = keyPrefix =>
  Object.entries(VERSION_1_ROWS)
    .filter(([key]) => key.startsWith(keyPrefix))
    .map(([, row]) => JSON.parse(row).data);

test.each([
  ['bookmark/', 'bookmarkStore'],
  ['memo/', 'memoStore'],
  ['offlineArea/', 'offlineAreaStore'],
])(
  'opens every field of the version 1 %s rows',
  async (keyPrefix, storeName) => {
    const {records} = await openVersion1Storage()[storeName].loadRecords();

    expect(records).toEqual(getStoredData(keyPrefix));
  },
);

test.each([
  ['settings', 'settingsStore'],
  ['entitlement', 'entitlementStore'],
  ['session', 'sessionStore'],
  ['isWelcomeComplete', 'welcomeStore'],
])('opens every field of the version 1 %s row', async (key, storeName) => {
  const value = await openVersion1Storage()[storeName].loadDocument();

  expect([value]).toEqual(getStoredData(key));
});

test('opens a version 1 tile', async () => {
  const {tile} = await openVersion1Storage().tileCache.readTile(
    '16/32301/21805',
  );

  expect(tile).toMatchObject({
    points: [
      {
        id: 'way/1',
        fullAddress: '17 Linden Street, Bristol',
        lat: 51.4626,
        lng: -2.5626,
      },
      {
        id: 'node/2',
        fullAddress: '19 Linden Street, Bristol',
        lat: 51.4626,
        lng: -2.5625,
      },
    ],
    outlines: [
      {rings: [[-2.5626, 51.4626, -2.5625, 51.4626, -2.5625, 51.4627]]},
    ],
    streets: [
      {name: 'Linden Street', path: [-2.5627, 51.4625, -2.5624, 51.4625]},
    ],
  });
});

test('opens the version 1 geocoder cache', async () => {
  const {geocoderCache} = openVersion1Storage();
  const [[storedPoint]] = getStoredData('geocoderCache');

  await geocoderCache.loadPoints();

  expect(geocoderCache.findPoint(storedPoint, 1)).toEqual(storedPoint);
});
