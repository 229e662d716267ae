import {offsetFromOrigin} from '../builders';
import {buildMemo, buildRecordRows} from '../recordBuilders';
import {getLabel} from './arLocators';
import {expect, test} from './support/fixtures';

const PLATE_RGB = [5, 80, 131];
const MEMO_RGB = [21, 128, 61];

/** The fraction of the pixels of an image, within `box` (in dp), that have the colour `rgb`. */
const measureColorCoverage = (page, uri, box, rgb) =>
  page.evaluate(
    async input => {
      const image = new Image();
      image.src = input.uri;
      await image.decode();
      const context = new OffscreenCanvas(innerWidth, innerHeight).getContext(
        '2d',
      );
      context.drawImage(
        image,
        0,
        0,
        innerWidth,
        (image.height * innerWidth) / image.width,
      );
      const {data} = context.getImageData(
        input.box.x,
        input.box.y,
        input.box.width,
        input.box.height,
      );
      let matchCount = 0;
      for (let offset = 0; offset < data.length; offset += 4) {
        matchCount += input.rgb.every(
          (channel, index) => Math.abs(data[offset + index] - channel) < 20,
        );
      }
      return matchCount / (data.length / 4);
    },
    {uri, box, rgb},
  );

const readCameraPixel = (page, point) =>
  page.locator('canvas').evaluate((canvas, {x, y}) => {
    const scale = canvas.width / canvas.clientWidth;
    return [
      ...canvas
        .getContext('2d')
        .getImageData(x * scale, y * scale, 1, 1)
        .data.slice(0, 3),
    ];
  }, point);

test('acceptance check 12: Capture saves a photo with the scene and its labels', async ({
  app,
  page,
}) => {
  const roadBox = {x: 40, y: 520, width: 10, height: 10};
  await app.open();
  await getLabel(page, '19').waitFor();

  await page.getByRole('button', {name: 'Capture'}).click();

  await expect(page.getByText('Photo saved to your library')).toBeVisible();
  const [photo] = (await app.getDeviceOutput()).savedPhotos;
  expect(
    await measureColorCoverage(
      page,
      photo,
      roadBox,
      await readCameraPixel(page, roadBox),
    ),
  ).toBeGreaterThan(0.9);
  expect(
    await measureColorCoverage(
      page,
      photo,
      await getLabel(page, '19').boundingBox(),
      PLATE_RGB,
    ),
  ).toBeGreaterThan(0.2);
});

test('a shared photo leaves out the memos', async ({app, page}) => {
  const bubble = page.getByRole('button', {name: 'Memo: Gate code 12'});
  await app.open({
    rows: buildRecordRows([
      buildMemo({text: 'Gate code 12', ...offsetFromOrigin(7, 5)}),
    ]),
  });
  await expect(bubble).toBeInViewport();
  const bubbleBox = await bubble.boundingBox();

  await getLabel(page, '17').click();
  await page.getByRole('button', {name: 'Share AR photo'}).click();

  await expect
    .poll(async () => (await app.getDeviceOutput()).sharedPhotos)
    .toHaveLength(1);
  const [photo] = (await app.getDeviceOutput()).sharedPhotos;
  expect(await measureColorCoverage(page, photo, bubbleBox, MEMO_RGB)).toBe(0);
});

test('Capture shows an error when the photo library is denied', async ({
  app,
  page,
}) => {
  await app.open({simulator: {photoPermission: 'blocked'}});

  await page.getByRole('button', {name: 'Capture'}).click();

  await expect(page.getByRole('alert')).toContainText('Photo not saved');
});
