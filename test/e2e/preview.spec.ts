import {DEMO_POSES} from '../../dev/demoTown/poses';
import {getApproximateDistanceM} from '../../domain/geo/approximateDistance';
import {getTargetCard} from './arLocators';
import {expect, test} from './support/fixtures';

const openWithPanel = async (app, page) => {
  await page.setViewportSize({width: 1280, height: 900});
  await app.seedStorage();
  await page.goto('/');
  const phone = page.frameLocator('iframe');
  await phone.getByRole('tab', {name: 'Settings'}).waitFor();
  return phone;
};

test('a change in the simulator panel reaches the app', async ({app, page}) => {
  const phone = await openWithPanel(app, page);

  await page.getByLabel('Language').selectOption('ja-JP');

  await expect(phone.getByRole('tab', {name: '設定'})).toBeVisible();
});

test('the simulator panel resets the app to a fresh install', async ({
  app,
  page,
}) => {
  const phone = await openWithPanel(app, page);

  await page.getByRole('button', {name: 'Reset to fresh install'}).click();

  await expect(phone.getByRole('button', {name: 'Next'})).toBeVisible();
});

test('a position reached with the keys survives a restart', async ({
  app,
  page,
}) => {
  await app.open();
  await page.keyboard.type('wwww');

  await app.restart();

  const {position} = await app.getSimulator();
  expect(
    getApproximateDistanceM(DEMO_POSES.terrace.position, position),
  ).toBeCloseTo(2);
});

test('dragging the camera picture turns to the next house', async ({
  app,
  page,
}) => {
  await app.open();
  await expect(getTargetCard(page)).toContainText('17 Linden Street');

  await page.mouse.move(140, 200);
  await page.mouse.down();
  await page.mouse.move(60, 200, {steps: 2});
  await page.mouse.up();

  await expect(getTargetCard(page)).toContainText('19 Linden Street');
});
