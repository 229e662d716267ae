import {act, screen} from '@testing-library/react-native';
import {createFakeBilling} from '../../dev/standIns/fakeBilling';
import {DAY_MS} from '../../domain/durations';
import {
  purchasePlan,
  restoreSubscription,
} from '../../redux/actions/billingActions';
import {selectAccess} from '../../redux/slices/entitlementSlice';
import {setAppState} from '../../test/appVisibility';
import {createFreeModeStorage, renderLaunched} from '../../test/renderLaunched';

beforeAll(() => jest.useFakeTimers());

const createBilling = scenario =>
  createFakeBilling(() => scenario, {getTimeMs: Date.now});

const launchWithBilling = async (
  billing,
  storage = createFreeModeStorage(),
) => {
  const {store} = await renderLaunched(null, {storage, billing});
  return {
    store,
    storage,
    getAccessKind: () => selectAccess(store.getState()).kind,
  };
};

test.each([
  ['active', 1, 'error', 'subscription'],
  ['active', 1, 'slow', 'subscription'],
  ['active', 31, 'error', 'subscription'],
  ['active', 31, 'expired', 'free'],
  ['cancelled', 29, 'error', 'subscription'],
  ['cancelled', 30, 'error', 'free'],
  ['none', 1, 'error', 'free'],
  ['none', 1, 'active', 'subscription'],
])(
  'verified as %s and reopened %d days later with the store scenario %s gives %s access',
  async (firstScenario, dayCount, secondScenario, expected) => {
    const {storage} = await launchWithBilling(createBilling(firstScenario));
    screen.unmount();
    jest.setSystemTime(Date.now() + dayCount * DAY_MS);

    const {getAccessKind} = await launchWithBilling(
      createBilling(secondScenario),
      storage,
    );

    expect(getAccessKind()).toBe(expected);
  },
);

test('verifies again on foreground', async () => {
  const billing = createBilling('active');
  const {getAccessKind} = await launchWithBilling(billing);
  await setAppState('background');
  billing.status = async () => ({state: 'expired'});

  await setAppState('active');

  expect(getAccessKind()).toBe('free');
});

test('a status requested before a purchase does not undo it', async () => {
  let resolveStatus;
  const status = () => new Promise(resolve => (resolveStatus = resolve));
  const {store, getAccessKind} = await launchWithBilling({
    ...createBilling('none'),
    status,
  });
  await act(() => store.dispatch(purchasePlan('yearly')));

  await act(async () => resolveStatus({state: 'none'}));

  expect(getAccessKind()).toBe('subscription');
});

test('a failed restore keeps the subscription', async () => {
  const {store, getAccessKind} = await launchWithBilling({
    ...createBilling('active'),
    restore: createBilling('error').restore,
  });

  await act(() => store.dispatch(restoreSubscription()));

  expect(getAccessKind()).toBe('subscription');
});

test('a clock that was once a year ahead does not lock out a subscriber', async () => {
  const timeMs = Date.now();
  const storage = createFreeModeStorage();
  jest.setSystemTime(timeMs + 365 * DAY_MS);
  await launchWithBilling(createBilling('error'), storage);
  screen.unmount();
  jest.setSystemTime(timeMs);

  const {getAccessKind} = await launchWithBilling(
    createBilling('cancelled'),
    storage,
  );

  expect(getAccessKind()).toBe('subscription');
});
