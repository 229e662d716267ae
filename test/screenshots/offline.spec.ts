import {DEMO_POSES} from '../../dev/demoTown/poses';
import {DAY_MS} from '../../domain/durations';
import {
  openAreaDownload,
  openOfflineAreas,
  saveVisibleArea,
  startAreaDownload,
} from '../e2e/support/offlineAreas';
import {captureState} from './captureState';

const zoomOut = async (page, levelCount) => {
  await page.getByRole('tab', {name: 'Map'}).click();
  for (let level = 0; level < levelCount; level++) {
    await page.getByRole('button', {name: 'Zoom out'}).click({delay: 300});
  }
};

/** Lets the first `requestCount` tile requests through, and never answers the rest. */
const stallTileRequests = (page, requestCount) =>
  page.route('**/tiles/16/**', route => requestCount-- > 0 && route.fallback());

captureState('area-download-confirm', async ({app, page}) => {
  await app.open();
  await zoomOut(page, 3);
  await openAreaDownload(page);
  await page.getByText('No signal needed').waitFor();
});

captureState('area-download-too-large', async ({app, page}) => {
  await app.open();
  await zoomOut(page, 7);
  await openAreaDownload(page);
  await page.getByText('This area is too large').waitFor();
});

captureState('area-download-progress', async ({app, page}) => {
  await app.open();
  await zoomOut(page, 4);
  await openAreaDownload(page);
  await stallTileRequests(page, 12);
  await startAreaDownload(page);
  await page.getByText(/^[3-9]\d%$/).waitFor();
});

captureState('area-download-failed', async ({app, page}) => {
  await app.open({simulator: {network: 'offline'}});
  await openAreaDownload(page);
  await startAreaDownload(page);
  await page.getByText('Couldn’t save the area').waitFor();
});

captureState('area-download-done', async ({app, page}) => {
  await app.open();
  await openAreaDownload(page);
  await startAreaDownload(page);
  await page.getByRole('button', {name: 'Done'}).waitFor();
});

captureState('area-download-no-addresses', async ({app, page}) => {
  await app.open({simulator: DEMO_POSES.unmapped});
  await openAreaDownload(page);
  await startAreaDownload(page);
  await page.getByText('No numbers are mapped').waitFor();
});

captureState('offline-areas-unreadable', async ({app, page}) => {
  await app.open();
  await page.getByRole('tab', {name: 'Settings'}).waitFor();
  await app.setSimulator({storage: 'readError'});
  await openOfflineAreas(page);
  await page.getByText('Couldn’t read your offline areas').waitFor();
});

captureState('offline-areas-empty', async ({app, page}) => {
  await app.open();
  await openOfflineAreas(page);
  await page.getByText('No offline areas yet').waitFor();
});

captureState('offline-areas', async ({app, page}) => {
  await app.open();
  for (const [pose, day] of [
    [DEMO_POSES.unmapped, 0],
    [DEMO_POSES.tokyo, 5],
    [DEMO_POSES.terrace, 31],
  ]) {
    await app.setSimulator({...pose, clockOffsetMs: day * DAY_MS});
    await app.restart();
    await saveVisibleArea(page);
  }
  await openOfflineAreas(page);
  await page.getByText('Expires in 4 days').waitFor();
});

captureState('offline-areas-refreshing', async ({app, page}) => {
  await app.open();
  await saveVisibleArea(page);
  await openOfflineAreas(page);
  await stallTileRequests(page, 0);
  await page.getByRole('button', {name: 'Refresh'}).click();
  await page.getByText('Downloading…').waitFor();
});

captureState('clear-cache-confirmation', async ({app, page}) => {
  await app.open();
  await page.getByRole('tab', {name: 'Settings'}).click();
  await page.getByRole('button', {name: /Clear cache, [1-9]/}).click();
  await page.getByText('Clear the cache?').waitFor();
});
