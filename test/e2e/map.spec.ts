import {offsetFromOrigin} from '../builders';
import {buildBookmark, buildRecordRows} from '../recordBuilders';
import {expect, test} from './support/fixtures';

/** 54 dp right of the centre of the 390 dp screen, at the initial zoom. */
const PIN_X = 249;
const rows = buildRecordRows([buildBookmark(offsetFromOrigin(10, 0))]);

const getCenter = async locator => {
  const {x, y, width, height} = await locator.boundingBox();
  return {x: Math.round(x + width / 2), y: Math.round(y + height / 2)};
};

const getPin = page => page.getByRole('button', {name: '17 Linden Street'});
const pollPinX = page =>
  expect.poll(async () => (await getCenter(getPin(page))).x);

const drag = async (page, from, to) => {
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(to.x, to.y, {steps: 8});
  await page.mouse.up();
};

test.describe('Map tab', () => {
  test.beforeEach(async ({app, page}) => {
    await app.open({rows});
    await page.getByRole('tab', {name: 'Map'}).click();
    await pollPinX(page).toBe(PIN_X);
  });

  test('a drag pans the map, and recentring undoes it', async ({page}) => {
    await drag(page, {x: 250, y: 200}, {x: 150, y: 200});
    await pollPinX(page).toBeLessThan(PIN_X - 60);
    await page.getByRole('button', {name: 'Show my location'}).click();

    await pollPinX(page).toBe(PIN_X);
  });

  test('a double tap zooms in around the tapped point', async ({page}) => {
    await page.mouse.dblclick(PIN_X - 100, 200);

    await pollPinX(page).toBe(PIN_X + 100);
  });

  test('a pinch zooms out', async ({page}) => {
    const session = await page.context().newCDPSession(page);
    const sendTouches = (type, offsets) =>
      session.send('Input.dispatchTouchEvent', {
        type,
        touchPoints: offsets.map(offset => ({x: 195 + offset, y: 250})),
      });

    await sendTouches('touchStart', [-150, 150]);
    for (let offset = 140; offset >= 30; offset -= 10) {
      await sendTouches('touchMove', [-offset, offset]);
    }
    await sendTouches('touchEnd', []);

    await expect(
      page.locator('svg').getByText('Mill Road').last(),
    ).toBeInViewport();
  });
});

test('the mini-map stays in the corner that it was dragged to after a restart', async ({
  app,
  page,
}) => {
  await app.open();
  const miniMap = page.getByRole('button', {name: 'Mini-map'});
  const pollLeftEdge = () =>
    expect.poll(async () => (await miniMap.boundingBox()).x);

  await drag(page, await getCenter(miniMap), {x: 60, y: 200});
  await pollLeftEdge().toBe(12);
  await app.restart();

  await pollLeftEdge().toBe(12);
});
