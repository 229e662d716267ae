import {buildBookmark, buildRecordRows} from '../recordBuilders';
import {getLabel} from './arLocators';
import {dragRowLeft, openSavedTab} from './savedSteps';
import {expect, test} from './support/fixtures';

test('acceptance check 8: a note survives a restart, and undo restores a deleted bookmark', async ({
  app,
  page,
}) => {
  const row = page.getByRole('button', {name: /^17 Linden Street/});
  await app.open({rows: buildRecordRows([buildBookmark()])});
  await openSavedTab(page);
  await row.click();
  await page.getByRole('textbox', {name: 'Note'}).fill('Gate code 4821');
  await page.getByRole('button', {name: 'Save note'}).click();
  await expect(page.getByText('Note saved')).toBeVisible();

  await app.restart();
  await openSavedTab(page);
  await expect(row).toContainText('Gate code 4821');

  await row.click();
  await page.getByRole('button', {name: 'Delete bookmark'}).click();
  await expect(page.getByText('Nothing saved yet')).toBeVisible();
  await page.getByRole('button', {name: 'Undo'}).click();
  await expect(row).toContainText('Gate code 4821');

  await app.restart();
  await openSavedTab(page);
  await expect(row).toContainText('Gate code 4821');
});

test('Note in Address Detail opens the editor with the field focused', async ({
  app,
  page,
}) => {
  await app.open();

  await getLabel(page, '17').click();
  await page.getByRole('button', {name: 'Note', exact: true}).click();

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByRole('textbox', {name: 'Note'})).toBeFocused();
});

test('one undo restores two bookmarks that were deleted by swiping', async ({
  app,
  page,
}) => {
  const rows = page.getByRole('button', {name: /^\d+ Linden Street/});
  await app.open({
    rows: buildRecordRows(
      ['17', '19'].map(houseNumber => buildBookmark({houseNumber})),
    ),
  });
  await openSavedTab(page);

  for (const remainingCount of [1, 0]) {
    await dragRowLeft(rows.first(), 220);
    await page.mouse.up();
    await expect(rows).toHaveCount(remainingCount);
  }
  await expect(page.getByText('2 items deleted')).toBeVisible();
  await page.getByRole('button', {name: 'Undo'}).click();

  await expect(rows).toHaveCount(2);
});
