import {captureState} from './captureState';

captureState('launch-unreadable', async ({app, page}) => {
  await app.open({simulator: {storage: 'readError'}});
  await page.getByText('Couldn’t read your data').waitFor();
});

captureState('launch-splash', async ({app, page}) => {
  await app.open({simulator: {storage: 'readError'}});
  const retryButton = page.getByRole('button', {name: 'Try again'});
  await retryButton.waitFor();
  await app.setSimulator({storage: 'ok'});
  // A read request that never completes.
  await page.evaluate(
    'IDBObjectStore.prototype.get = () => new Promise(() => {}); null',
  );
  await retryButton.click();
  await page.getByLabel('Opening Doorplate').waitFor();
});

captureState('launch-unexpected-error', async ({app, page, allowedErrors}) => {
  allowedErrors.push(/toLocaleString/);
  await app.open();
  // Settings formats its numbers while it renders.
  await page.evaluate('Number.prototype.toLocaleString = null');
  await page.getByRole('tab', {name: 'Settings'}).click();
  await page.getByText('Something went wrong').waitFor();
});
