import {act, fireEvent, screen} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {PRODUCTS_TIMEOUT_MS} from '../components/PaywallPartials/useProducts';
import {
  createFakeBilling,
  PENDING_APPROVAL_DELAY_MS,
} from '../dev/standIns/fakeBilling';
import {STORE_DIALOG_TIMEOUT_MS} from '../redux/actions/billingActions';
import {selectAccess} from '../redux/slices/entitlementSlice';
import {
  advanceTime,
  createFreeModeStorage,
  pressButton,
  renderLaunched,
} from '../test/renderLaunched';
import {createObservable} from '../utils/observable';
import PaywallScreen from './PaywallScreen';

const SUBSCRIBE_LABEL = 'Subscribe for $19.99 a year';

beforeAll(() => jest.useFakeTimers());

const renderPaywall = async (initialScenario = 'none', overrides = {}) => {
  const scenario = createObservable(initialScenario);
  const billing = createFakeBilling(scenario.getValue, {getTimeMs: Date.now});
  const {store, navigation} = await renderLaunched(<PaywallScreen />, {
    storage: createFreeModeStorage(),
    billing,
    ...overrides,
  });
  return {
    billing,
    navigation,
    setScenario: scenario.setValue,
    getAccess: () => selectAccess(store.getState()),
  };
};

test('preselects the yearly plan and shows its saving', async () => {
  await renderPaywall();

  expect(screen.getByRole('radio', {checked: true})).toHaveTextContent(
    'YearlySave 44%$1.67 a month$19.99',
  );
});

test('buys the selected plan', async () => {
  const {getAccess} = await renderPaywall();
  fireEvent.press(screen.getByRole('radio', {name: /^Monthly/}));

  await pressButton('Subscribe for $2.99 a month');

  expect(getAccess()).toMatchObject({kind: 'subscription', plan: 'monthly'});
});

test('a double tap on Subscribe buys once', async () => {
  const {billing} = await renderPaywall();
  const purchase = jest.spyOn(billing, 'purchase');
  const button = screen.getByRole('button', {name: SUBSCRIBE_LABEL});

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  expect(purchase).toHaveBeenCalledTimes(1);
});

test('goes back after a purchase', async () => {
  const {navigation} = await renderPaywall();
  await pressButton(SUBSCRIBE_LABEL);

  await pressButton('Continue');

  expect(navigation.goBack).toHaveBeenCalledTimes(1);
});

test.each([
  [SUBSCRIBE_LABEL, 'dismissed', /^Purchase cancelled/],
  [SUBSCRIBE_LABEL, 'error', /didn’t go through/],
  [SUBSCRIBE_LABEL, 'slow', /taking too long/],
  ['Restore', 'none', /^Nothing to restore/],
  ['Restore', 'slow', /taking too long/],
])(
  '"%s" in the store scenario %s shows %p and grants nothing',
  async (label, scenario, expected) => {
    const {setScenario, getAccess} = await renderPaywall();
    setScenario(scenario);

    await pressButton(label);
    await advanceTime(STORE_DIALOG_TIMEOUT_MS);

    expect(screen.getByText(expected)).toBeOnTheScreen();
    expect(getAccess().kind).toBe('free');
  },
);

test.each([
  [PENDING_APPROVAL_DELAY_MS - 1, /waiting for approval/, 'free'],
  [PENDING_APPROVAL_DELAY_MS, 'Everything is unlocked', 'subscription'],
])(
  '%d ms after a pending purchase it shows %p with %s access',
  async (durationMs, expectedText, expectedKind) => {
    const {getAccess} = await renderPaywall('pending');
    await pressButton(SUBSCRIBE_LABEL);

    await advanceTime(durationMs);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(getAccess().kind).toBe(expectedKind);
  },
);

test('still shows a pending purchase when it is reopened', async () => {
  await renderPaywall('pending');
  await pressButton(SUBSCRIBE_LABEL);

  screen.rerender(<PaywallScreen key="reopened" />);
  await advanceTime(0);

  expect(screen.getByText(/waiting for approval/)).toBeOnTheScreen();
});

test('restores a subscription', async () => {
  const {setScenario} = await renderPaywall();
  setScenario('active');

  await pressButton('Restore');

  expect(screen.getByText('Your subscription is restored.')).toBeOnTheScreen();
});

test.each([
  [PRODUCTS_TIMEOUT_MS - 1, 'Loading plans…'],
  [PRODUCTS_TIMEOUT_MS, /taking too long/],
])('after %d ms without plans it shows %p', async (durationMs, expected) => {
  await renderPaywall('slow');

  await advanceTime(durationMs);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('a retry loads the plans once the store is available', async () => {
  const {setScenario} = await renderPaywall('error');
  setScenario('none');

  await pressButton('Try again');

  expect(screen.getAllByRole('radio')).toHaveLength(2);
});

test('a store without plans counts as unavailable', async () => {
  const billing = {
    ...createFakeBilling(() => 'none', {getTimeMs: Date.now}),
    products: async () => [],
  };

  await renderPaywall('none', {billing});

  expect(screen.getByText(/store is unavailable/)).toBeOnTheScreen();
});

test.each([
  ['Terms', 'termsUrl'],
  ['Privacy', 'privacyUrl'],
])('%s opens the configured %s', async (label, name) => {
  const url = `https://doorplate.example/${name}`;
  await renderPaywall('none', {config: {[name]: url}});

  await pressButton(label);

  expect(Linking.openURL).toHaveBeenLastCalledWith(url);
});
