import {captureState} from './captureState';

const STEPS = [
  {name: 'aiming', heading: 'Point at a building.'},
  {name: 'precision', heading: 'It can be off by'},
  {name: 'trial', heading: 'It’s all free'},
  {name: 'permissions', heading: 'Before you start'},
];

STEPS.forEach(({name, heading}, stepIndex) =>
  captureState(`welcome-${name}`, async ({app, page}) => {
    await page.emulateMedia({reducedMotion: 'reduce'});
    await app.open({isFreshInstall: true});
    for (let index = 0; index < stepIndex; index++) {
      await page.getByRole('button', {name: 'Next'}).click();
    }
    await page.getByRole('heading', {name: heading}).waitFor();
  }),
);
