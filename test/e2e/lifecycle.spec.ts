import {dragSlider, getLabels, getTargetCard} from './arLocators';
import {expect, test} from './support/fixtures';

const getButton = (page, name) => page.getByRole('button', {name, exact: true});

const openTab = (page, name) => page.getByRole('tab', {name}).click();

/** Moves the app's clock, so that the test does not wait for 20 s. */
const exhaustFreeTime = async ({app, page}) => {
  await app.open({trialAgeDays: 31});
  await expect(getTargetCard(page)).toContainText('17 Linden Street');
  await expect(page.getByRole('button', {name: /^\d+ s free$/})).toBeVisible();
  await app.setSimulator({clockOffsetMs: 20_000});
};

test('acceptance check 1: a fresh install has 30 trial days and nothing saved', async ({
  app,
  page,
}) => {
  await app.open({isFreshInstall: true});
  for (const name of ['Point at a building', 'a house or two', 'for 30 days']) {
    await expect(page.getByRole('heading', {name})).toBeInViewport({ratio: 1});
    await getButton(page, 'Next').click();
  }
  await getButton(page, 'Continue').click();
  await expect(getTargetCard(page)).toContainText('17 Linden Street');

  await openTab(page, 'Settings');
  await expect(page.getByText('Trial: 30 days left')).toBeVisible();
  await openTab(page, 'Saved');
  await expect(
    page.getByText('Nothing saved yet — aim and tap a number.'),
  ).toBeVisible();

  await app.restart();
  await expect(getTargetCard(page)).toBeVisible();
});

test('acceptance check 5: after 20 s in free mode the view blurs and Subscribe appears', async ({
  app,
  page,
}) => {
  await exhaustFreeTime({app, page});

  await expect(getButton(page, 'Subscribe')).toBeVisible();
  await expect(page.getByTestId('blurred-still').locator('div')).toHaveCSS(
    'filter',
    'blur(12px)',
  );
  await expect(getLabels(page)).toHaveCount(0);
  await expect(getTargetCard(page)).toHaveCount(0);
});

test('acceptance check 6: Bookmark in free mode opens the Paywall and saves nothing', async ({
  app,
  page,
}) => {
  await app.open({trialAgeDays: 31});
  await expect(getTargetCard(page)).toContainText('17 Linden Street');

  await getButton(page, 'Bookmark').click();

  await expect(
    page.getByRole('heading', {name: 'Doorplate Pro'}),
  ).toBeVisible();
  await getButton(page, 'Close').click();
  await openTab(page, 'Saved');
  await expect(page.getByText('Nothing saved yet')).toBeVisible();
});

test('a purchase clears the blurred view', async ({app, page}) => {
  await exhaustFreeTime({app, page});
  await expect(page.getByTestId('blurred-still')).toBeVisible();

  await getButton(page, 'Subscribe').click();
  await getButton(page, 'Subscribe for $19.99 a year').click();
  await getButton(page, 'Continue').click();

  await expect(getTargetCard(page)).toContainText('17 Linden Street');
  await expect(page.getByTestId('blurred-still')).toHaveCount(0);
});

test('changed settings survive a restart', async ({app, page}) => {
  await app.open();
  await openTab(page, 'Settings');
  await dragSlider(page.getByRole('slider', {name: 'Search radius'}), '35 m');
  await getButton(page, 'Appearance, System').click();
  await page.getByRole('radio', {name: 'Dark'}).click();
  await getButton(page, 'Done').click();
  await getButton(page, 'Mini-map size, M').click();
  await page.getByRole('combobox', {name: 'Mini-map size'}).selectOption('L');
  await getButton(page, 'Done').click();
  await getButton(page, 'Language, Auto').click();
  await page.getByRole('combobox', {name: 'Language'}).selectOption('Español');
  await getButton(page, 'Listo').click();
  await expect
    .poll(async () => (await app.getStoredRows()).settings)
    .toContain('"es"');

  await app.restart();

  await openTab(page, 'Ajustes');
  await expect(
    page.getByRole('slider', {name: 'Radio de búsqueda'}),
  ).toHaveAttribute('aria-valuetext', '35 m');
  await expect(getButton(page, 'Aspecto, Oscuro')).toBeVisible();
  await expect(getButton(page, 'Tamaño del minimapa, L')).toBeVisible();
});
