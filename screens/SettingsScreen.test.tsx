import {fireEvent, screen} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {createFakeBilling} from '../dev/standIns/fakeBilling';
import {DAY_MS} from '../domain/durations';
import {createMemoryStorage} from '../test/fakes/memoryStorage';
import {pressButton, renderLaunched} from '../test/renderLaunched';
import {buildReturningUserRows} from '../test/returningUser';
import SettingsScreen from './SettingsScreen';

beforeAll(() => jest.useFakeTimers({now: new Date(2027, 2, 1, 12)}));

const renderSettings = ({
  trialAgeDays = 0,
  scenario = 'none',
  language = 'en',
} = {}) =>
  renderLaunched(<SettingsScreen />, {
    storage: createMemoryStorage(
      buildReturningUserRows(Date.now() - trialAgeDays * DAY_MS, {language}),
    ),
    billing: createFakeBilling(() => scenario, {getTimeMs: Date.now}),
  });

test.each([
  [{}, 'Trial: 30 days left'],
  [{trialAgeDays: 29}, 'Trial: 1 day left'],
  [{trialAgeDays: 29, language: 'es'}, 'Prueba: queda 1 día'],
  [{trialAgeDays: 29, language: 'ja'}, '無料体験：残り1日'],
  [{trialAgeDays: 30}, 'Free plan'],
  [{scenario: 'active'}, 'Renews on Mar 31, 2027'],
  [{scenario: 'active', language: 'ja'}, '2027年3月31日に更新'],
  [{scenario: 'cancelled'}, 'Active until Mar 31, 2027'],
])('the status for %j reads "%s"', async (options, expected) => {
  await renderSettings(options);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test.each([
  ['Search radius', {radiusM: 105}],
  ['Maximum labels', {maxLabels: 21}],
  ['Eye height', {eyeHeightM: 1.55}],
])('one step of "%s" applies %j', async (name, expected) => {
  const {store} = await renderSettings();

  fireEvent(screen.getByLabelText(name), 'accessibilityAction', {
    nativeEvent: {actionName: 'increment'},
  });

  expect(store.getState().settings).toMatchObject(expected);
});

test('Spanish shows the eye height with a decimal comma', async () => {
  await renderSettings({language: 'es'});

  expect(screen.getByLabelText('Altura de los ojos')).toHaveAccessibilityValue({
    text: '1,5 m',
  });
});

test.each([
  ['active', 'Your subscription is restored.'],
  ['none', /^Nothing to restore/],
  ['expired', /has expired/],
  ['error', /^Couldn’t reach the store/],
])(
  'Restore Purchases in the store scenario %s reports %p',
  async (scenario, expected) => {
    await renderSettings({scenario});

    await pressButton('Restore Purchases');

    expect(screen.getByText(expected)).toBeOnTheScreen();
  },
);

test("Manage opens the store's subscription page", async () => {
  const {services} = await renderSettings({scenario: 'active'});

  await pressButton('Manage');

  expect(Linking.openURL).toHaveBeenCalledWith(services.billing.managementUrl);
});
