import {DEMO_POSES} from '../../dev/demoTown/poses';
import {offsetFromOrigin} from '../builders';
import {dragSlider, getLabel, getTargetCard} from '../e2e/arLocators';
import {expect, test} from '../e2e/support/fixtures';
import {buildMemo, buildRecordRows} from '../recordBuilders';
import {captureState} from './captureState';

const addTargetNote = async page => {
  await getLabel(page, '17').click();
  await page.getByRole('button', {name: 'Note'}).click();
  await page.getByRole('textbox').fill('Leave parcels in the porch');
  await page.getByRole('button', {name: /^Save/}).click();
  await getTargetCard(page).getByText('Leave parcels').waitFor();
  await page.getByRole('alert').waitFor({state: 'hidden'});
};

const startGuidance = async page => {
  await page.getByRole('button', {name: 'Find a number'}).click();
  await page.getByRole('searchbox').fill('31 linden');
  await page
    .getByRole('dialog')
    .getByRole('button', {name: /^31 Linden Street/})
    .click();
  await page.getByRole('button', {name: 'Stop guidance'}).waitFor();
};

/** Name, simulator state, and the text that shows once the state is reached. */
const SIMULATED_STATES = [
  ['ar-starting', {hasFix: false, camera: 'starting'}, 'Finding your location'],
  ['ar-measured', {isWallDetectionOn: true}, 'measured'],
  [
    'ar-estimated',
    {isWallDetectionOn: false, pitchDeg: -7},
    '17 Linden Street',
  ],
  ['ar-ambiguous', {isWallDetectionOn: false, accuracyM: 9}, 'Could also be'],
  ['ar-low-confidence', {accuracyM: 40}, 'Low confidence'],
  ['ar-unnumbered', DEMO_POSES.unnumbered, 'Could also be'],
  ['ar-survey', DEMO_POSES.tokyo, /^Near/],
  ['ar-geocoded', DEMO_POSES.unmapped, 'Low confidence'],
  ['ar-geocoder-only', {network: 'unreachable'}, 'Low confidence'],
  [
    'ar-tracking-failed',
    {tracking: 'magneticDisturbance'},
    'Compass disturbed',
  ],
  ['ar-no-camera', {camera: 'noCamera'}, 'No camera found'],
  ['ar-location-denied', {locationPermission: 'denied'}, 'Location off'],
  ['ar-location-off', {locationPermission: 'servicesOff'}, 'Location off'],
  [
    'ar-location-approximate',
    {locationPermission: 'approximate'},
    'Approximate location',
  ],
];

for (const [name, simulator, text] of SIMULATED_STATES) {
  captureState(name, async ({app, page}) => {
    await app.open({simulator});
    await page.getByText(text).first().waitFor();
  });
}

captureState('ar-address-unavailable', async ({app, page}) => {
  await app.open({simulator: {network: 'offline'}});
  await page.getByText('No address data').waitFor();
  await getTargetCard(page).getByText('Address unavailable').waitFor();
});

captureState('ar-no-fix', async ({app, page}) => {
  // Each variant restarts the GPS, so its 15 s timeout is shortened.
  await page.addInitScript(() => {
    const nativeSetTimeout = window.setTimeout;
    window.setTimeout = (callback, delayMs) =>
      nativeSetTimeout(callback, delayMs === 15000 ? 1 : delayMs);
  });
  await app.open({simulator: {hasFix: false}});
  await page.getByText('No location fix').waitFor();
});

captureState('ar-manual', async ({app, page}) => {
  await app.open();
  await getLabel(page, '17').waitFor();
  await dragSlider(page.getByRole('slider'), '14 m');
});

captureState('ar-bookmark-and-memo', async ({app, page}) => {
  await app.open({
    rows: buildRecordRows([
      buildMemo({text: 'Gate code 12', ...offsetFromOrigin(12, 6.5)}),
    ]),
  });
  await addTargetNote(page);
});

for (const [name, photoPermission] of [
  ['ar-capture-saved', 'granted'],
  ['ar-capture-denied', 'blocked'],
]) {
  captureState(name, async ({app, page}) => {
    await app.open({simulator: {photoPermission}});
    await page.getByRole('button', {name: 'Capture'}).click();
    await page.getByRole('alert').waitFor();
  });
}

// Neither picture changes with the variant, and the flash would not outlast one.
test('ar-capture-flash and ar-capture-photo', async ({app, page}) => {
  const getSavedPhotos = async () => (await app.getDeviceOutput()).savedPhotos;
  await page.clock.install();
  await app.open();
  await getLabel(page, '19').waitFor();
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 2000);
  await page.getByRole('button', {name: 'Capture'}).click();
  await page.clock.runFor(80);
  await page.screenshot({path: 'build/screenshots/ar-capture-flash.png'});

  await page.clock.resume();
  await expect.poll(getSavedPhotos).toHaveLength(1);
  await page.goto((await getSavedPhotos())[0]);
  await page
    .locator('img')
    .screenshot({path: 'build/screenshots/ar-capture-photo.png'});
});

const GUIDANCE_STATES = [
  ['guidance-off-screen', DEMO_POSES.terrace],
  ['guidance-on-screen', {headingDeg: 72}],
  ['guidance-arrived', {position: offsetFromOrigin(45, 1), headingDeg: 19}],
  ['guidance-no-camera', {camera: 'noCamera'}],
];

for (const [name, simulator] of GUIDANCE_STATES) {
  captureState(name, async ({app, page}) => {
    await app.open({simulator});
    await startGuidance(page);
  });
}

const MINI_MAP_STATES = [
  ['mini-map-top-left', {miniMapSize: 'L', miniMapPos: {x: 0, y: 0}}],
  ['mini-map-bottom-left', {miniMapSize: 'S', miniMapPos: {x: 0, y: 1}}],
  ['mini-map-bottom-right', {miniMapSize: 'L', miniMapPos: {x: 1, y: 1}}],
];

for (const [name, settings] of MINI_MAP_STATES) {
  captureState(name, async ({app, page}) => {
    await app.open({settings});
    await addTargetNote(page);
    await startGuidance(page);
  });
}

captureState('guidance-countdown', async ({app, page}) => {
  await app.open({trialAgeDays: 31, settings: {miniMapSize: 'L'}});
  await startGuidance(page);
  await page.getByRole('dialog').waitFor({state: 'hidden'});
  await page.clock.setFixedTime(Date.now());
});

captureState('ar-memo-preview', async ({app, page}) => {
  await app.open();
  await page.getByRole('button', {name: 'Memo', exact: true}).click();
  await page.getByRole('textbox').fill('Gate code 12');
});

captureState('ar-paused', async ({app, page}) => {
  await page.clock.install();
  await app.open({simulator: {pitchDeg: -85}});
  await page.getByTestId('target-card').waitFor();
  await page.clock.runFor(200);
  await page.clock.fastForward(30000);
  await page.getByText('Paused to save battery').waitFor();
});
