import type {Locator, Page} from '@playwright/test';

export const openSavedTab = (page: Page) =>
  page.getByRole('tab', {name: 'Saved'}).click();

/** Leaves the pointer down. */
export const dragRowLeft = async (row: Locator, distance: number) => {
  await row.hover();
  const {x, y, width, height} = (await row.boundingBox())!;
  const {mouse} = row.page();
  const startX = x + width - 20;
  await mouse.move(startX, y + height / 2);
  await mouse.down();
  await mouse.move(startX - distance, y + height / 2, {steps: 10});
};
