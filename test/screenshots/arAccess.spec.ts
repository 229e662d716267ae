import {getLabel} from '../e2e/arLocators';
import {captureState} from './captureState';

for (const cameraPermission of ['denied', 'blocked']) {
  captureState(`ar-camera-${cameraPermission}`, async ({app, page}) => {
    await app.open({simulator: {cameraPermission}});
    await page.getByText('Camera access is off').waitFor();
  });
}

captureState('ar-countdown', async ({app, page}) => {
  await app.open({trialAgeDays: 31});
  await getLabel(page, '17').waitFor();
  await page.clock.setFixedTime(Date.now());
});

captureState('ar-blurred', async ({app, page}) => {
  await app.open({trialAgeDays: 31});
  await getLabel(page, '17').waitFor();
  await app.setSimulator({clockOffsetMs: 20_000});
  await page.getByTestId('blurred-still').waitFor();
});
