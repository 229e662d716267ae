import {DEMO_POSES} from '../../dev/demoTown/poses';
import {offsetFromOrigin} from '../builders';
import {dragSlider, getLabel} from '../e2e/arLocators';
import {buildMemo, buildRecordRows} from '../recordBuilders';
import {captureState} from './captureState';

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
  ['ar-address-unavailable', {network: 'offline'}, 'No address data'],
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
  await getLabel(page, '17').click();
  await page.getByRole('button', {name: 'Note'}).click();
  await page.getByRole('textbox').fill('Leave parcels in the porch');
  await page.getByRole('button', {name: /^Save/}).click();
  await page.getByTestId('target-card').getByText('Leave parcels').waitFor();
  await page.getByRole('alert').waitFor({state: 'hidden'});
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

const GUIDANCE_STATES = [
  ['guidance-off-screen', DEMO_POSES.terrace],
  ['guidance-on-screen', {headingDeg: 72}],
  ['guidance-arrived', {position: offsetFromOrigin(45, 1), headingDeg: 19}],
];

for (const [name, simulator] of GUIDANCE_STATES) {
  captureState(name, async ({app, page}) => {
    await app.open({simulator});
    await page.getByRole('button', {name: 'Find a number'}).click();
    await page.getByRole('searchbox').fill('31 linden');
    await page
      .getByRole('dialog')
      .getByRole('button', {name: /^31 Linden Street/})
      .click();
    await page.getByRole('button', {name: 'Stop guidance'}).waitFor();
  });
}

captureState('ar-paused', async ({app, page}) => {
  await page.clock.install();
  await app.open({simulator: {pitchDeg: -85}});
  await page.getByTestId('target-card').waitFor();
  await page.clock.runFor(200);
  await page.clock.fastForward(30000);
  await page.getByText('Paused to save battery').waitFor();
});
