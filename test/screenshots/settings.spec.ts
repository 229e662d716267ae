import {captureState} from './captureState';

const openSettings = async ({app, page}, options = {}) => {
  await app.open(options);
  await page.getByRole('tab', {name: 'Settings'}).click();
};

const ACCESS_STATES = [
  {name: 'trial', options: {}, text: 'Trial: 30 days left'},
  {name: 'free', options: {trialAgeDays: 31}, text: 'Free plan'},
  {
    name: 'subscribed',
    options: {simulator: {billing: 'active'}},
    text: 'Renews on',
  },
  {
    name: 'cancelled',
    options: {simulator: {billing: 'cancelled'}},
    text: 'Active until',
  },
];

for (const {name, options, text} of ACCESS_STATES) {
  captureState(`settings-${name}`, async fixtures => {
    await openSettings(fixtures, options);
    await fixtures.page.getByText(text).waitFor();
  });
}

const ROW_STATES = [
  {name: 'mini-map-picker', row: 'Mini-map size', text: 'Done'},
  {name: 'language-picker', row: 'Language', text: 'Done'},
  {name: 'appearance-picker', row: 'Appearance', text: 'Done'},
  {
    name: 'restore-result',
    row: 'Restore Purchases',
    text: 'Nothing to restore',
  },
  {name: 'privacy', row: 'Privacy and credits', text: 'Data credits'},
];

for (const {name, row, text} of ROW_STATES) {
  captureState(`settings-${name}`, async fixtures => {
    await openSettings(fixtures);
    await fixtures.page.getByRole('button', {name: row}).click();
    await fixtures.page.getByText(text).waitFor();
  });
}

captureState('settings-credits', async ({app, page}) => {
  await openSettings({app, page});
  await page.getByRole('button', {name: 'Privacy and credits'}).click();
  await page.getByText('Typeface').scrollIntoViewIfNeeded();
});
