import {DEMO_POSES} from '../../dev/demoTown/poses';
import {captureState} from './captureState';

const STATES = [
  {name: 'nearby', heading: 'Nearby'},
  {name: 'results', query: '31', heading: 'Best matches'},
  {
    name: 'results-japan',
    simulator: DEMO_POSES.tokyo,
    query: '5',
    heading: 'Best matches',
  },
  {name: 'closest', query: '26 linden', heading: 'Closest numbers'},
  {
    name: 'locating',
    simulator: {hasFix: false},
    heading: 'Finding your location…',
  },
  {
    name: 'no-location',
    simulator: {locationPermission: 'blocked'},
    heading: 'No location',
  },
  {
    name: 'load-failed',
    simulator: {network: 'offline'},
    heading: 'Couldn’t load addresses',
  },
  {
    name: 'no-addresses',
    simulator: DEMO_POSES.unmapped,
    heading: 'No numbers mapped here',
  },
];

const searchFor = async (page, query) => {
  await page.getByRole('button', {name: 'Find a number'}).click();
  await page.getByRole('searchbox').fill(query);
};

for (const {name, simulator, query = '', heading} of STATES) {
  captureState(`find-${name}`, async ({app, page}) => {
    await app.open({simulator});
    await searchFor(page, query);
    await page.getByRole('heading', {name: heading}).waitFor();
  });
}

captureState('find-no-match', async ({app, page}) => {
  await app.open();
  await searchFor(page, '31 Elm Street');
  await page.getByText('No match for “31 Elm Street”').waitFor();
});

captureState(
  'find-keyboard-open',
  async ({app, page}) => {
    await app.open();
    await searchFor(page, '31');
    await page.getByRole('heading', {name: 'Best matches'}).waitFor();
  },
  {isKeyboardOpen: true},
);
