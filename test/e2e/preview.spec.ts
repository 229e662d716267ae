import {expect, test} from './support/fixtures';

test('keeps the simulator state across a restart', async ({app}) => {
  await app.open({simulator: {accuracyM: 9}});
  await app.setSimulator({accuracyM: 40});

  await app.restart();

  expect(await app.getSimulator()).toMatchObject({accuracyM: 40});
});
