import {act, screen} from '@testing-library/react-native';
import {Text} from 'react-native';
import {createFakeBilling} from '../../dev/standIns/fakeBilling';
import {DAY_MS} from '../../domain/durations';
import {useStoreSelector} from '../../redux/hooks/storeHooks';
import {selectAccess} from '../../redux/slices/entitlementSlice';
import {changeSettings} from '../../redux/slices/settingsSlice';
import {openSheet} from '../../redux/slices/sheetSlice';
import {setAppState} from '../../test/appVisibility';
import {createMemoryStorage} from '../../test/fakes/memoryStorage';
import {
  advanceTime,
  createFreeModeStorage,
  createTrialStorage,
  pressButton,
  renderLaunched,
} from '../../test/renderLaunched';
import {i18n} from '../../utils/i18n';

const CONTENT = <Text>Content</Text>;

beforeAll(() => jest.useFakeTimers());

test('shows the splash until the storage answers', async () => {
  await renderLaunched(CONTENT, {
    storage: {...createTrialStorage(), getItem: () => new Promise(() => {})},
  });

  expect(screen.getByLabelText('Opening Doorplate')).toBeOnTheScreen();
});

test('does not wait for the store', async () => {
  await renderLaunched(CONTENT, {
    billing: createFakeBilling(() => 'slow', {getTimeMs: Date.now}),
  });

  expect(screen.getByText('Content')).toBeOnTheScreen();
});

test('starts the trial once, on the first launch', async () => {
  const storage = createMemoryStorage();
  await renderLaunched(CONTENT, {storage});
  screen.unmount();
  jest.setSystemTime(Date.now() + 3 * DAY_MS);

  const {store} = await renderLaunched(CONTENT, {storage});

  expect(selectAccess(store.getState())).toEqual({kind: 'trial', daysLeft: 27});
});

describe.each(['getItem', 'getAllKeys'])('when %s fails', method => {
  const createFailingStorage = () => {
    const storage = createTrialStorage(10 * DAY_MS);
    jest.spyOn(storage, method).mockRejectedValue(new Error('I/O error'));
    jest.spyOn(storage, 'setMany');
    return storage;
  };

  test('explains the failure and writes nothing', async () => {
    const storage = createFailingStorage();

    await renderLaunched(CONTENT, {storage});
    await advanceTime(60_000);

    expect(screen.getByText('Couldn’t read your data')).toBeOnTheScreen();
    expect(storage.setMany).not.toHaveBeenCalled();
  });

  test('a retry opens the stored data', async () => {
    const storage = createFailingStorage();
    const {store} = await renderLaunched(CONTENT, {storage});
    storage[method].mockRestore();

    await pressButton('Try again');

    expect(screen.getByText('Content')).toBeOnTheScreen();
    expect(selectAccess(store.getState()).daysLeft).toBe(20);
  });
});

test.each([
  ['active', 'subscription'],
  ['error', 'trial'],
])(
  'a corrupt entitlement with the store scenario %s gives %s access',
  async (scenario, expected) => {
    const storage = createFreeModeStorage();
    await storage.setItem('entitlement', '{"version":1,"da');

    const {store} = await renderLaunched(CONTENT, {
      storage,
      billing: createFakeBilling(() => scenario, {getTimeMs: Date.now}),
    });

    expect(selectAccess(store.getState()).kind).toBe(expected);
  },
);

test('Restart recovers from a sheet that throws', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const FaultySheetHost = () => {
    if (useStoreSelector(state => state.sheet.request)) {
      throw new Error('Render failed');
    }
    return CONTENT;
  };
  const {store} = await renderLaunched(<FaultySheetHost />);
  act(() => store.dispatch(openSheet({kind: 'find', headingDeg: null})));

  await pressButton('Restart');

  expect(screen.getByText('Content')).toBeOnTheScreen();
  consoleError.mockRestore();
});

test('language Auto follows a device language that changed in the background', async () => {
  const {services} = await renderLaunched(CONTENT);
  await setAppState('background');
  services.systemSettings.getLanguageTags = () => ['ja-JP'];

  await setAppState('active');

  expect(i18n.language).toBe('ja');
});

test('native views follow the appearance setting', async () => {
  const {services, store} = await renderLaunched(CONTENT);

  act(() => store.dispatch(changeSettings({appearance: 'dark'})));

  expect(services.systemSettings.setAppearance).toHaveBeenLastCalledWith(
    'dark',
  );
});
