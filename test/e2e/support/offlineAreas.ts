import type {Page} from '@playwright/test';

export const openAreaDownload = async (page: Page) => {
  await page.getByRole('tab', {name: 'Map'}).click();
  await page.getByRole('button', {name: 'Save this area offline'}).click();
};

export const startAreaDownload = (page: Page) =>
  page.getByRole('button', {name: 'Download', exact: true}).click();

/** Saves what the Map tab shows, and closes the sheet. */
export const saveVisibleArea = async (page: Page) => {
  await openAreaDownload(page);
  await startAreaDownload(page);
  await page.getByRole('button', {name: 'Done'}).click();
  await page.getByRole('dialog').waitFor({state: 'detached'});
};

export const openOfflineAreas = async (page: Page) => {
  await page.getByRole('tab', {name: 'Settings'}).click();
  await page.getByRole('button', {name: 'Offline areas'}).click();
};
