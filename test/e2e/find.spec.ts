import {offsetFromOrigin} from '../builders';
import {expect, test} from './support/fixtures';

const getRows = page =>
  page.getByRole('dialog').getByRole('button', {name: /\d+ m/});

test.beforeEach(async ({app, page}) => {
  await app.open();
  await page.getByRole('button', {name: 'Find a number'}).click();
});

test('Find opens with the number pad and keeps the text when switched to letters', async ({
  page,
}) => {
  const searchBox = page.getByRole('searchbox');
  await expect(searchBox).toHaveAttribute('inputmode', 'numeric');
  await page.keyboard.type('31');

  await page.getByRole('button', {name: 'Type letters'}).click();
  await expect(searchBox).toHaveAttribute('inputmode', 'text');
  await page.keyboard.type(' maple');

  await expect(searchBox).toHaveValue('31 maple');
  await expect(getRows(page)).toHaveText([/31 Maple Terrace/]);
});

test('Find updates distances while the user walks and keeps the order of its rows', async ({
  app,
  page,
}) => {
  const firstRow = getRows(page).first();
  await expect(firstRow).toHaveAccessibleName(/^14 Linden Street, 4 m/);

  await app.setSimulator({position: offsetFromOrigin(20, 0)});

  await expect(firstRow).toHaveAccessibleName(/^14 Linden Street, \d\d m/);
});

test('Find updates directions when the user turns', async ({app, page}) => {
  await page.getByRole('searchbox').fill('31 linden');
  await expect(getRows(page)).toHaveText([/ahead on your right/]);

  await app.setSimulator({headingDeg: 270});

  await expect(getRows(page)).toHaveText([/behind you/]);
});
