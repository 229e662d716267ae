import fc from 'fast-check';
import {buildAddressPoint, ORIGIN} from '../../test/builders';
import {createLoadedStore} from '../../test/createLoadedStore';
import {createMemoryStorage} from '../../test/fakes/memoryStorage';
import {
  buildBookmark,
  buildMemo,
  buildRecordRows,
} from '../../test/recordBuilders';
import {selectAllBookmarks} from '../slices/bookmarksSlice';
import {selectAllMemos} from '../slices/memosSlice';
import {deleteItem, undoDeletions} from './deletionActions';
import {createBookmark, createMemo, updateItemText} from './recordActions';

const MAX_STEP_COUNT = 8;

const INITIAL_ROWS = buildRecordRows(
  Array.from({length: MAX_STEP_COUNT}, (_, index) =>
    index % 2
      ? buildMemo({text: `${index}`})
      : buildBookmark({houseNumber: `${index}`}),
  ),
);

const ACTION_CREATORS = {
  createBookmark: (_item, text) =>
    createBookmark(buildAddressPoint({street: text})),
  createMemo: (_item, text) =>
    createMemo({...ORIGIN, text, distanceAhead: 8, headingDeg: 0}),
  edit: updateItemText,
  delete: item => deleteItem(item, Infinity),
  undo: undoDeletions,
};

/** `writeLimit` is the number of storage writes that succeed during the step. */
const stepsArbitrary = fc.array(
  fc.record({
    actionName: fc.constantFrom(...Object.keys(ACTION_CREATORS)),
    itemIndex: fc.nat(),
    text: fc.lorem(),
    writeLimit: fc.constantFrom(0, 1, 2, Infinity),
  }),
  {minLength: 4, maxLength: MAX_STEP_COUNT},
);

const selectItems = store => [
  ...selectAllBookmarks(store.getState()),
  ...selectAllMemos(store.getState()),
];

/** Runs the steps. A storage that fails from one write on is also what a kill leaves behind. */
const runSteps = async steps => {
  const storage = createMemoryStorage(INITIAL_ROWS);
  let remainingWriteCount = Infinity;
  const failingStorage = {...storage};
  for (const method of ['setItem', 'setMany', 'removeItem', 'removeMany']) {
    failingStorage[method] = (...args) =>
      remainingWriteCount-- > 0
        ? storage[method](...args)
        : Promise.reject(new Error('disk I/O error'));
  }
  const store = await createLoadedStore({storage: failingStorage});

  const results = [];
  for (const {actionName, itemIndex, text, writeLimit} of steps) {
    const itemsBefore = selectItems(store);
    const item = itemsBefore[itemIndex % itemsBefore.length];
    remainingWriteCount = writeLimit;
    const [{status}] = await Promise.allSettled([
      store.dispatch(ACTION_CREATORS[actionName](item, text)),
    ]);
    const isItemChanged =
      status === 'fulfilled' && ['edit', 'delete'].includes(actionName);
    results.push({
      hasFailedWrite: remainingWriteCount < 0,
      isRejected: status === 'rejected',
      untouchedItems: itemsBefore.filter(
        other => other !== item || !isItemChanged,
      ),
      shownItems: selectItems(store),
      itemsAfterRestart: selectItems(await createLoadedStore({storage})),
    });
  }
  return results;
};

const assertEachStep = checkResult =>
  fc.assert(
    fc.asyncProperty(stepsArbitrary, async steps =>
      (await runSteps(steps)).forEach(checkResult),
    ),
    {numRuns: 40},
  );

test('loses no record when storage fails at any write of a save, edit, deletion or undo', () =>
  assertEachStep(({itemsAfterRestart, untouchedItems}) => {
    expect(itemsAfterRestart).toEqual(expect.arrayContaining(untouchedItems));
  }));

test('shows exactly the records that a restart would load', () =>
  assertEachStep(({shownItems, itemsAfterRestart}) => {
    expect(shownItems).toEqual(itemsAfterRestart);
  }));

test('rejects exactly when a write failed', () =>
  assertEachStep(({isRejected, hasFailedWrite}) => {
    expect(isRejected).toBe(hasFailedWrite);
  }));
