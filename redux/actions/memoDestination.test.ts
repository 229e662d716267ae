import {ORIGIN} from '../../test/builders';
import {createLoadedStore} from '../../test/createLoadedStore';
import {createMemoryStorage} from '../../test/fakes/memoryStorage';
import {buildMemo, buildRecordRows} from '../../test/recordBuilders';
import {setDestination} from '../slices/arSlice';
import {deleteItem} from './deletionActions';
import {updateItemText} from './recordActions';

const MEMO = buildMemo({text: 'Gate code 12'});

const createStoreGuidingToMemo = async () => {
  const store = await createLoadedStore({
    storage: createMemoryStorage(buildRecordRows([MEMO])),
  });
  store.dispatch(
    setDestination({
      kind: 'memo',
      memoId: MEMO.id,
      position: ORIGIN,
      text: MEMO.text,
    }),
  );
  return store;
};

test('guides with the new text of an edited memo', async () => {
  const store = await createStoreGuidingToMemo();

  await store.dispatch(updateItemText(MEMO, 'Gate code 34'));

  expect(store.getState().ar.destination.text).toBe('Gate code 34');
});

test('ends the guidance to a deleted memo', async () => {
  const store = await createStoreGuidingToMemo();

  await store.dispatch(deleteItem(MEMO, 0));

  expect(store.getState().ar.destination).toBeNull();
});
