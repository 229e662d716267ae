import {act, screen} from '@testing-library/react-native';
import {Text} from 'react-native';
import {createFakeBilling} from '../../dev/standIns/fakeBilling';
import {DAY_MS} from '../../domain/durations';
import {purchasePlan} from '../../redux/actions/billingActions';
import {HEARTBEAT_INTERVAL_MS} from '../../redux/actions/sessionActions';
import {setAppState} from '../../test/appVisibility';
import {
  advanceTime,
  createFreeModeStorage,
  createTrialStorage,
  renderLaunched,
} from '../../test/renderLaunched';
import {useFreeArTime} from './useFreeArTime';

beforeAll(() => jest.useFakeTimers());

const Countdown = ({isArVisible = true}) => {
  const {remainingSeconds, isTimeUp} = useFreeArTime(isArVisible);
  return (
    <Text role="timer">
      {isTimeUp ? 'time up' : remainingSeconds ?? 'unlimited'}
    </Text>
  );
};

const getCountdown = () => screen.getByRole('timer').props.children;

const renderFreeMode = (overrides = {}) =>
  renderLaunched(<Countdown />, {
    storage: createFreeModeStorage(),
    ...overrides,
  });

const stayInBackground = async durationMs => {
  await setAppState('background');
  await advanceTime(durationMs);
  await setAppState('active');
};

test('does not count during the trial', async () => {
  await renderLaunched(<Countdown />);

  await advanceTime(60_000);

  expect(getCountdown()).toBe('unlimited');
});

test.each([
  [0, 20],
  [19_999, 1],
  [20_000, 'time up'],
])('after %d ms in free mode reads %p', async (durationMs, expected) => {
  await renderFreeMode();

  await advanceTime(durationMs);

  expect(getCountdown()).toBe(expected);
});

test.each([
  [7599, 1],
  [7600, 'time up'],
])(
  'after 12.4 s, a pause on another screen and %d ms reads %p',
  async (durationMs, expected) => {
    await renderFreeMode();
    await advanceTime(12_400);
    screen.rerender(<Countdown isArVisible={false} />);
    await advanceTime(120_000);
    screen.rerender(<Countdown />);

    await advanceTime(durationMs);

    expect(getCountdown()).toBe(expected);
  },
);

test.each([
  [60_000, 8],
  [60_001, 20],
])(
  'after 12 s and %d ms in the background reads %p',
  async (durationMs, expected) => {
    await renderFreeMode();
    await advanceTime(12_000);

    await stayInBackground(durationMs);

    expect(getCountdown()).toBe(expected);
  },
);

test.each([
  [60_000, 8],
  [60_001, 20],
])(
  'after 12 s and a restart %d ms later reads %p',
  async (durationMs, expected) => {
    const storage = createFreeModeStorage();
    await renderFreeMode({storage});
    await advanceTime(12_000);
    screen.unmount();
    await advanceTime(durationMs);

    await renderFreeMode({storage});

    expect(getCountdown()).toBe(expected);
  },
);

test("time in the store's dialog does not start a new session", async () => {
  const {store} = await renderFreeMode({
    billing: createFakeBilling(() => 'slow', {getTimeMs: Date.now}),
  });
  await advanceTime(20_000);
  act(() => {
    store.dispatch(purchasePlan('yearly'));
  });

  await stayInBackground(70_000);

  expect(getCountdown()).toBe('time up');
});

test('a clock set back into the trial restores neither the trial nor the free time', async () => {
  await renderFreeMode();
  await advanceTime(12_000);
  await setAppState('background');
  jest.setSystemTime(Date.now() - 20 * DAY_MS);
  await setAppState('active');

  await advanceTime(3000);

  expect(getCountdown()).toBe(5);
});

test('starts when the trial expires while the app is open', async () => {
  await renderLaunched(<Countdown />, {
    storage: createTrialStorage(30 * DAY_MS - 1),
  });

  await advanceTime(HEARTBEAT_INTERVAL_MS);

  expect(getCountdown()).toBe(20);
});
