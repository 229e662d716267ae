import fc from 'fast-check';
import * as v from 'valibot';
import {createMemoryStorage} from '../../test/fakes/memoryStorage';
import {createDocumentStores} from './createDocumentStores';
import {createDocumentStore} from './documentStore';

const FORMAT = {key: 'greeting', version: 1, schema: v.string()};

test('a restart loads the last of any concurrent saves', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.string({unit: 'binary'}), {minLength: 1}),
      async values => {
        const storage = createMemoryStorage();

        await Promise.all(
          values.map(createDocumentStore(storage, FORMAT).saveDocument),
        );

        expect(await createDocumentStore(storage, FORMAT).loadDocument()).toBe(
          values.at(-1),
        );
      },
    ),
  );
});

test('does not write an unchanged value', async () => {
  const storage = createMemoryStorage({
    greeting: '{"version":1,"data":"hello"}',
  });
  const setMany = jest.spyOn(storage, 'setMany');
  const store = createDocumentStore(storage, FORMAT);

  await store.saveDocument(await store.loadDocument());

  expect(setMany).not.toHaveBeenCalled();
});

test('writes the same value again after a failed save', async () => {
  const storage = createMemoryStorage();
  jest.spyOn(storage, 'setMany').mockRejectedValueOnce(new Error('disk full'));
  const store = createDocumentStore(storage, FORMAT);
  await expect(store.saveDocument('hello')).rejects.toThrow('disk full');

  await store.saveDocument('hello');

  expect(await store.loadDocument()).toBe('hello');
});

describe.each([
  '',
  '{"vers',
  '{"version":1,"data":7}',
  '{"version":2,"data":"hola"}',
])('the unreadable row %p', row => {
  test('loads as null', async () => {
    const store = createDocumentStore(
      createMemoryStorage({greeting: row}),
      FORMAT,
    );

    expect(await store.loadDocument()).toBeNull();
  });

  test('is kept under another key by later saves', async () => {
    const storage = createMemoryStorage({greeting: row});
    const store = createDocumentStore(storage, FORMAT);
    await store.loadDocument();

    await store.saveDocument('first');
    await store.saveDocument('second');

    expect(await storage.getItem('unreadable/greeting')).toBe(row);
  });
});

test.each([
  [
    'settings',
    'settingsStore',
    '{"radiusM":50,"maxLabels":9,"eyeHeightM":1.7,"miniMapSize":"S","language":"es","appearance":"dark","miniMapPos":{"x":0,"y":1}}',
  ],
  [
    'entitlement',
    'entitlementStore',
    '{"trialStart":"2027-01-01T09:00:00.000Z","subscription":"yearly","willRenew":true,"expiresAt":"2028-02-01T09:00:00.000Z","lastVerified":"2027-02-01T09:00:00.000Z"}',
  ],
  [
    'session',
    'sessionStore',
    '{"arSecondsUsed":1.5,"lastActivity":{"deviceTimeMs":1000,"monotonicTimeMs":2000}}',
  ],
  ['isWelcomeComplete', 'welcomeStore', 'true'],
])('a version 1 %s row loads whole', async (key, storeName, data) => {
  const stores = createDocumentStores(
    createMemoryStorage({[key]: `{"version":1,"data":${data}}`}),
  );

  expect(await stores[storeName].loadDocument()).toEqual(JSON.parse(data));
});
