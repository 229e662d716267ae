import {expect, type Locator, type Page} from '@playwright/test';

export const getTargetCard = (page: Page) => page.getByTestId('target-card');

export const getLabels = (page: Page) =>
  page.getByRole('button', {name: /^Number /});

export const getLabel = (page: Page, houseNumber: string) =>
  page.getByRole('button', {name: `Number ${houseNumber}`, exact: true});

/** Drags from the left end, a pixel at a time, until the slider reads `valueText`. */
export const dragSlider = async (slider: Locator, valueText: string) => {
  const {mouse} = slider.page();
  await slider.hover({position: {x: 12, y: 22}});
  const {x, y, width} = await slider.boundingBox();
  await mouse.down();
  for (
    let offset = 13;
    offset < width &&
    (await slider.getAttribute('aria-valuetext')) !== valueText;
    offset++
  ) {
    await mouse.move(x + offset, y + 22);
  }
  await mouse.up();
  await expect(slider).toHaveAttribute('aria-valuetext', valueText);
};
