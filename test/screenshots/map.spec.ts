import {offsetFromOrigin} from '../builders';
import {buildBookmark, buildMemo, buildRecordRows} from '../recordBuilders';
import {captureState} from './captureState';

const rows = buildRecordRows([
  buildBookmark({houseNumber: '17', ...offsetFromOrigin(9.4, 9)}),
  buildBookmark({houseNumber: '23', ...offsetFromOrigin(25, 9)}),
  buildBookmark({houseNumber: '6', ...offsetFromOrigin(-20.8, -6)}),
  buildMemo({text: 'Gate code 12', ...offsetFromOrigin(-3, -19)}),
  buildMemo({text: 'Meter behind the bins', ...offsetFromOrigin(-22, 24)}),
  buildMemo({text: 'Dog in the garden', ...offsetFromOrigin(-22, 25)}),
]);

const openMap = async ({app, page}, options = {}) => {
  await app.open({rows, ...options});
  await page.getByRole('tab', {name: 'Map'}).click();
};

const waitForStreets = page =>
  page.locator('svg').getByText('Linden Street').last().waitFor();

captureState('map-items', async fixtures => {
  await openMap(fixtures);
  await waitForStreets(fixtures.page);
});

captureState('map-no-items', async fixtures => {
  await openMap(fixtures, {rows: {}});
  await waitForStreets(fixtures.page);
});

captureState('map-item-selected', async ({app, page}) => {
  await openMap({app, page});
  await page.getByRole('button', {name: '17 Linden Street'}).click();
  await page.getByRole('dialog').waitFor();
});

captureState('map-cluster-list', async ({app, page}) => {
  await openMap({app, page});
  await page.getByRole('button', {name: '2 memos'}).click();
  await page.getByRole('heading', {name: '2 memos'}).waitFor();
});

captureState('map-overview', async ({app, page}) => {
  await openMap({app, page});
  await page.getByRole('button', {name: 'Zoom out'}).click();
  await page.getByRole('button', {name: 'Zoom out'}).click();
  await page.getByRole('button', {name: '6 saved items'}).waitFor();
});

captureState('map-destination', async ({app, page}) => {
  await openMap({app, page});
  await page.getByRole('button', {name: '23 Linden Street'}).click();
  await page.getByRole('button', {name: 'Guide me there'}).click();
  await page.getByRole('tab', {name: 'Map'}).click();
  await page.getByRole('button', {name: 'Show my location'}).click();
});

captureState('map-no-location', async ({app, page}) => {
  await openMap({app, page}, {simulator: {locationPermission: 'blocked'}});
  await page.getByRole('button', {name: 'Dismiss message'}).waitFor();
});

captureState('map-no-fix', async ({app, page}) => {
  await openMap({app, page}, {rows: {}, simulator: {hasFix: false}});
  await page.getByRole('button', {name: 'Location settings'}).waitFor();
});

captureState('map-offline', async ({app, page}) => {
  await openMap({app, page});
  await waitForStreets(page);
  await app.setSimulator({network: 'offline'});
  await page.getByText('You’re offline').waitFor();
});

captureState('map-no-cached-data', async ({app, page}) => {
  await openMap({app, page}, {simulator: {network: 'offline'}});
  await page.getByText('No streets saved here').waitFor();
});
