import {DAY_MS} from '../../domain/durations';
import {offsetFromOrigin} from '../builders';
import {dragRowLeft, openSavedTab} from '../e2e/savedSteps';
import {buildBookmark, buildMemo, buildRecordRows} from '../recordBuilders';
import {captureState} from './captureState';

const buildAgeAndPosition = (ageDays: number, distanceM: number) => ({
  createdAt: new Date(Date.now() - ageDays * DAY_MS).toISOString(),
  ...offsetFromOrigin(distanceM, 0),
});

const ROWS = buildRecordRows([
  buildBookmark({
    note: 'Leave parcels in the porch',
    ...buildAgeAndPosition(0, 12),
  }),
  buildBookmark({
    houseNumber: '19',
    note: 'Meter is behind the side gate',
    ...buildAgeAndPosition(0.5, 17),
  }),
  buildBookmark({
    houseNumber: '4A',
    street: 'Chapel Road',
    ...buildAgeAndPosition(1, 240),
  }),
  buildBookmark({
    houseNumber: '112',
    street: 'Station Avenue',
    note: 'Dog in the garden',
    ...buildAgeAndPosition(3, 1200),
  }),
  buildBookmark({
    houseNumber: '1234-1240',
    street: 'Avenida del Alcalde José Ramírez Bethencourt',
    isApproximate: true,
    ...buildAgeAndPosition(9, 35000),
  }),
  buildMemo({nearAddress: '17 Linden Street', ...buildAgeAndPosition(0, 8)}),
  buildMemo({
    text: 'Loading bay is free before 10. After that, park behind the chapel and walk through.',
    ...buildAgeAndPosition(4, 310),
  }),
]);

const openList = async ({app, page}, options = {}) => {
  await app.open({rows: ROWS, ...options});
  await openSavedTab(page);
  await page.getByText('Your numbers and memos').waitFor();
};

const openBookmarkEditor = async (fixtures, options = {}) => {
  await openList(fixtures, options);
  await fixtures.page.getByRole('button', {name: /^17 Linden/}).click();
};

const openMemoEditor = async ({app, page}) => {
  await openList({app, page});
  await page.getByRole('tab', {name: 'Memos'}).click();
  await page.getByRole('button', {name: /^Gate code 12/}).click();
};

captureState('saved-bookmarks', openList);

captureState('saved-empty', fixtures => openList(fixtures, {rows: {}}));

captureState('saved-unreadable', fixtures =>
  openList(fixtures, {rows: {...ROWS, 'bookmark/truncated': '{'}}),
);

captureState('saved-memos', async ({app, page}) => {
  await openList({app, page});
  await page.getByRole('tab', {name: 'Memos'}).click();
});

captureState('saved-no-match', async ({app, page}) => {
  await openList({app, page});
  await page.getByRole('searchbox').fill('Orchard');
});

captureState('saved-swiped', async ({app, page}) => {
  await openList({app, page});
  await dragRowLeft(page.getByRole('button', {name: /^4A/}), 104);
});

captureState('saved-undo', async ({app, page}) => {
  await openBookmarkEditor({app, page});
  await page.getByRole('button', {name: 'Delete bookmark'}).click();
  await page.getByRole('button', {name: 'Undo'}).waitFor();
});

captureState('saved-export', async ({app, page}) => {
  await openList({app, page});
  await page.getByRole('button', {name: 'Export'}).click();
});

captureState('editor-bookmark', openBookmarkEditor);

captureState(
  'editor-keyboard',
  async ({app, page}) => {
    await openBookmarkEditor({app, page});
    await app.setPhoneSize('medium', {isKeyboardOpen: true});
    await page.getByRole('textbox').focus();
    // A browser emits no keyboard event, on which the editor scrolls to its form.
    await page
      .getByText('Note', {exact: true})
      .evaluate(label => label.parentElement.scrollIntoView());
  },
  {isKeyboardOpen: true},
);

captureState('editor-free-mode', fixtures =>
  openBookmarkEditor(fixtures, {trialAgeDays: 31}),
);

captureState('editor-long-address', async ({app, page}) => {
  await openList({app, page});
  await page.getByRole('button', {name: /^1234/}).click();
});

captureState('editor-memo', openMemoEditor);

captureState('editor-too-long', async ({app, page}) => {
  await openMemoEditor({app, page});
  await page.getByRole('textbox').fill('Ring the side bell. '.repeat(26));
});

captureState('editor-unsaved', async ({app, page}) => {
  await openMemoEditor({app, page});
  await page.getByRole('textbox').fill('Gate code 34');
  await page.getByRole('button', {name: 'Back'}).click();
  await page.getByText('Discard changes?').waitFor();
});

captureState('editor-save-failed', async ({app, page}) => {
  await openMemoEditor({app, page});
  await app.setSimulator({storage: 'writeError'});
  await page.getByRole('textbox').fill('Gate code 34');
  await page.getByRole('button', {name: 'Save memo'}).click();
  await page.getByText('Couldn’t save.').waitFor();
});
