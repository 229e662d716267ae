import {act, screen} from '@testing-library/react-native';
import {changeSettings} from '../../redux/slices/settingsSlice';
import {setAppState} from '../../test/appVisibility';
import {
  advanceTime,
  createTrialStorage,
  renderLaunched,
} from '../../test/renderLaunched';
import {AUTOSAVE_DEBOUNCE_MS} from './useAutosave';

beforeAll(() => jest.useFakeTimers());

const launchWithStorageSpy = async () => {
  const storage = createTrialStorage();
  const setMany = jest.spyOn(storage, 'setMany');
  const {store, services} = await renderLaunched(null, {storage});
  return {
    setMany,
    loadSettings: services.settingsStore.loadDocument,
    dragRadius: async radiiM => {
      for (const radiusM of radiiM) {
        act(() => store.dispatch(changeSettings({radiusM})));
        await advanceTime(16);
      }
    },
    getWrittenRadiiM: () =>
      setMany.mock.calls
        .filter(([rows]) => 'settings' in rows)
        .map(([rows]) => JSON.parse(rows.settings).data.radiusM),
  };
};

test('writes a single change at once', async () => {
  const {dragRadius, getWrittenRadiiM} = await launchWithStorageSpy();

  await dragRadius([150]);

  expect(getWrittenRadiiM()).toEqual([150]);
});

test('writes only the first and the last value of a drag', async () => {
  const {dragRadius, getWrittenRadiiM} = await launchWithStorageSpy();

  await dragRadius(Array.from({length: 40}, (_, index) => 105 + 5 * index));
  await advanceTime(AUTOSAVE_DEBOUNCE_MS);

  expect(getWrittenRadiiM()).toEqual([105, 300]);
});

test('writes a pending value when the app goes to the background', async () => {
  const {dragRadius, getWrittenRadiiM} = await launchWithStorageSpy();
  await dragRadius([105, 110, 115]);

  await setAppState('background');

  expect(getWrittenRadiiM()).toEqual([105, 115]);
});

test('shows a failed write', async () => {
  const {dragRadius, setMany} = await launchWithStorageSpy();
  setMany.mockRejectedValue(new Error('disk full'));

  await dragRadius([150]);

  expect(screen.getByText(/^Couldn’t save your settings/)).toBeOnTheScreen();
});

test('repeats a failed write when the app goes to the background', async () => {
  const {dragRadius, setMany, loadSettings} = await launchWithStorageSpy();
  setMany.mockRejectedValue(new Error('disk full'));
  await dragRadius([150]);
  setMany.mockRestore();

  await setAppState('background');

  expect(await loadSettings()).toMatchObject({radiusM: 150});
});
