import {captureState} from './captureState';

const STATES = [
  {name: 'loading', billing: 'slow', text: 'Loading plans'},
  {name: 'unavailable', billing: 'error', text: 'store is unavailable'},
  {name: 'plans', billing: 'none', text: 'Subscribe for'},
];

const RESULT_STATES = [
  {name: 'purchasing', billing: 'slow', text: 'Waiting for the store'},
  {name: 'pending', billing: 'pending', text: 'waiting for approval'},
  {name: 'success', billing: 'none', text: 'Everything is unlocked'},
  {name: 'cancelled', billing: 'dismissed', text: 'Purchase cancelled'},
  {name: 'failed', billing: 'error', text: 'didn’t go through'},
];

const openPaywall = async ({app, page}, billing = 'none') => {
  await app.open({trialAgeDays: 31, simulator: {billing}});
  await page.getByRole('tab', {name: 'Settings'}).click();
  await page.getByRole('button', {name: 'See plans'}).click();
};

for (const {name, billing, text} of STATES) {
  captureState(`paywall-${name}`, async ({app, page}) => {
    await openPaywall({app, page}, billing);
    await page.getByText(text).waitFor();
  });
}

for (const {name, billing, text} of RESULT_STATES) {
  captureState(`paywall-${name}`, async ({app, page}) => {
    const subscribeButton = page.getByRole('button', {name: 'Subscribe for'});
    await openPaywall({app, page});
    await subscribeButton.waitFor();
    await app.setSimulator({billing});
    await subscribeButton.click();
    await page.getByText(text).waitFor();
  });
}

captureState('paywall-nothing-to-restore', async ({app, page}) => {
  await openPaywall({app, page});
  await page.getByRole('button', {name: 'Restore', exact: true}).click();
  await page.getByText('Nothing to restore').waitFor();
});
