import {getLabel, getTargetCard} from './arLocators';
import {expect, test} from './support/fixtures';
import {openAreaDownload, startAreaDownload} from './support/offlineAreas';

test('acceptance check 9: a visited area has labels and a green Data stage after an offline restart', async ({
  app,
  page,
}) => {
  await app.open();
  await expect(getLabel(page, '17')).toBeVisible();
  await expect
    .poll(async () => Object.keys(await app.getStoredRows()).join())
    .toContain('tile/16/');

  await app.setSimulator({network: 'offline'});
  await app.restart();

  await expect(getLabel(page, '17')).toBeVisible();
  await expect(page.getByRole('img', {name: 'Data: OK'})).toBeVisible();
});

test('an unvisited area has no data offline, and gets labels when the network returns', async ({
  app,
  page,
}) => {
  await app.open({simulator: {network: 'offline'}});
  await expect(page.getByText(/^No address data/)).toBeVisible();
  await expect(getTargetCard(page)).toContainText('Address unavailable');

  await app.setSimulator({network: 'online'});

  await expect(getLabel(page, '17')).toBeVisible();
});

test('the geocoder answers on its own when both tile servers fail', async ({
  app,
  page,
}) => {
  await page.route(/\/tiles\/16\/|\/api\/interpreter/, route =>
    route.fulfill({body: '<html>Error</html>'}),
  );

  await app.open();

  await expect(getTargetCard(page)).toContainText('6 Orchard Lane');
  await expect(
    page.getByText(/using your phone’s address lookup/),
  ).toBeVisible();
});

test('an area saved on the second attempt works offline after the cache is cleared', async ({
  app,
  page,
}) => {
  await app.open({settings: {radiusM: 300}, simulator: {network: 'offline'}});
  await openAreaDownload(page);
  await startAreaDownload(page);
  await expect(page.getByText('Couldn’t save the area')).toBeVisible();
  await app.setSimulator({network: 'online'});
  await page.getByRole('button', {name: 'Try again'}).click();
  await page.getByRole('button', {name: 'Done'}).click();

  await page.getByRole('tab', {name: 'Settings'}).click();
  await page.getByRole('button', {name: /^Clear cache, [1-9]/}).click();
  await page.getByRole('button', {name: /^Clear \d/}).click();
  await expect(page.getByText('Cache cleared')).toBeVisible();
  await app.setSimulator({network: 'offline'});
  await app.restart();

  await expect(getLabel(page, '17')).toBeVisible();
});
