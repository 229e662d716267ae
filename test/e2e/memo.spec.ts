import {dragSlider, getLabel} from './arLocators';
import {expect, test} from './support/fixtures';

const MEMO_COLOR = 'rgb(21, 128, 61)';

test('acceptance check 7: a long press places a green bubble in AR and on the Map tab', async ({
  app,
  page,
}) => {
  const bubble = page
    .getByRole('button', {name: 'Gate code 12'})
    .getByTestId('memo-bubble');
  await app.open();
  await getLabel(page, '17').waitFor();

  await page.mouse.click(110, 250, {delay: 700});
  await page.getByRole('textbox', {name: 'Memo text'}).fill('Gate code 12');
  await dragSlider(page.getByRole('slider', {name: 'Distance ahead'}), '8 m');
  await page.getByRole('button', {name: 'Save memo'}).click();

  await expect(bubble).toBeInViewport();
  await expect(bubble).toHaveCSS('background-color', MEMO_COLOR);
  const {x, width} = await bubble.boundingBox();
  expect(x + width / 2).toBeCloseTo(110, -1);

  await page.getByRole('tab', {name: 'Map'}).click();
  await expect(bubble).toBeInViewport();
  await expect(bubble).toHaveCSS('background-color', MEMO_COLOR);
});
