import {DEMO_POSES} from '../../dev/demoTown/poses';
import {projectAlongHeading} from '../../domain/geo/geodesy';
import {dragSlider, getLabel, getLabels, getTargetCard} from './arLocators';
import {expect, test} from './support/fixtures';

test('acceptance check 2: a detected wall 12 m away shows its number and "measured"', async ({
  app,
  page,
}) => {
  await app.open({simulator: {isWallDetectionOn: true}});

  await expect(getTargetCard(page)).toContainText(
    '17 Linden Street12 mmeasured',
  );
});

test('acceptance check 3: pitch -7° with no plane shows 12 m, "estimated"', async ({
  app,
  page,
}) => {
  await app.open({simulator: {isWallDetectionOn: false, pitchDeg: -7}});

  await expect(getTargetCard(page)).toContainText(
    '17 Linden Street12 mestimated',
  );
});

test('acceptance check 4: the slider sets manual ranging and Auto resumes live ranging', async ({
  app,
  page,
}) => {
  await app.open({
    simulator: {isWallDetectionOn: false, headingDeg: 70, pitchDeg: -7},
  });
  await expect(getTargetCard(page)).toContainText('12 mestimated');

  await dragSlider(page.getByRole('slider', {name: 'Distance'}), '30 m');
  await expect(getTargetCard(page)).toContainText('25 Linden Street30 mmanual');

  await page.getByRole('switch', {name: 'Auto'}).click();
  await expect(getTargetCard(page)).toContainText('12 mestimated');
});

test('acceptance check 10: labels are grey at 40% opacity at a GPS accuracy of 40 m', async ({
  app,
  page,
}) => {
  await app.open({simulator: {accuracyM: 40}});

  await expect(getLabel(page, '19').getByTestId('number-plate')).toHaveCSS(
    'background-color',
    'rgb(61, 67, 75)',
  );
  await expect(getLabel(page, '19').locator('..')).toHaveCSS('opacity', '0.4');
});

test('acceptance check 11: denied location stops the status strip at GPS', async ({
  app,
  page,
}) => {
  await app.open({simulator: {locationPermission: 'denied'}});

  await expect(page.getByRole('heading', {name: 'Location off'})).toBeVisible();
  await expect(page.getByRole('img', {name: 'GPS: stopped'})).toBeVisible();
  await expect(page.getByRole('img', {name: ': waiting'})).toHaveCount(3);
  await expect(page.getByText(/Location is not allowed/)).toBeVisible();
  await expect(getLabels(page)).toHaveCount(0);
});

test('turning 2° to the right moves a label 18 dp to the left', async ({
  app,
  page,
}) => {
  const getCenterX = async () => {
    const {x, width} = await getLabel(page, '17').boundingBox();
    return Math.round(x + width / 2);
  };
  await app.open();
  await expect.poll(getCenterX).toBe(195);

  await app.setSimulator({headingDeg: 52});

  await expect.poll(getCenterX).toBe(177);
});

test('a "Could also be" plate opens its address', async ({app, page}) => {
  await app.open({simulator: {accuracyM: 9, isWallDetectionOn: false}});

  await getTargetCard(page)
    .getByRole('button', {name: '19 Linden Street'})
    .click();

  await expect(
    page.getByRole('dialog').getByRole('heading', {name: '19 Linden Street'}),
  ).toBeVisible();
});

test('the Memo sheet leaves its previewed bubble uncovered on a small phone', async ({
  app,
  page,
}) => {
  await app.setPhoneSize('small');
  await app.open();

  await page.getByRole('button', {name: 'Memo', exact: true}).click();
  await page.getByRole('textbox', {name: 'Memo text'}).click();

  const bubble = await page.getByTestId('memo-bubble').boundingBox();
  const title = await page.getByText('New memo').boundingBox();
  expect(bubble.y + bubble.height).toBeLessThan(title.y - 30);
});

test("unlocking 300 m on does not show the last stop's number", async ({
  app,
  page,
}) => {
  await app.open();
  await getLabel(page, '17').waitFor();
  await app.goToBackground();
  await app.setSimulator({
    hasFix: false,
    position: projectAlongHeading(DEMO_POSES.terrace.position, 90, 300),
  });

  await app.goToForeground();

  await expect(
    page.getByRole('heading', {name: 'Finding your location…'}),
  ).toBeVisible();
  await expect(page.getByText('17')).toHaveCount(0);
});

test("the destination's plate is clear of the panels when it stands beside the target's", async ({
  app,
  page,
}) => {
  await app.open({simulator: {headingDeg: 72}});

  await page.getByRole('button', {name: 'Find a number'}).click();
  await page.getByRole('searchbox').fill('31 linden');
  await page
    .getByRole('dialog')
    .getByRole('button', {name: /^31 Linden Street/})
    .click();
  await page.getByRole('dialog').waitFor({state: 'hidden'});

  const miniMap = await page
    .getByRole('button', {name: 'Mini-map'})
    .boundingBox();
  await expect
    .poll(async () => (await getLabel(page, '31').boundingBox()).y)
    .toBeGreaterThan(miniMap.y + miniMap.height);
});

test('number search: guides to a number behind the user', async ({
  app,
  page,
}) => {
  const guidanceCard = page.getByTestId('guidance-card');
  await app.open();
  await getLabel(page, '17').waitFor();

  await page.getByRole('button', {name: 'Find a number'}).click();
  await page.getByRole('searchbox').fill('linden 4');
  await page.getByRole('button', {name: /^4 Linden Street/}).click();
  await expect(guidanceCard).toContainText('behind you');
  await expect(page.getByRole('img', {name: 'Turn left'})).toBeVisible();

  await app.setSimulator({headingDeg: 261});
  await expect(guidanceCard).toContainText('straight ahead');
  await expect(getLabel(page, '4')).toBeInViewport();
  await expect(getLabel(page, '4').getByTestId('number-plate')).toHaveCSS(
    'background-color',
    'rgb(255, 194, 61)',
  );

  await app.setSimulator({
    position: projectAlongHeading(DEMO_POSES.terrace.position, 261, 20),
  });
  await expect(guidanceCard).toContainText('You’ve arrived');
  expect((await app.getDeviceOutput()).haptics).toContain('success');
});
