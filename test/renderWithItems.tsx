import {act, fireEvent, render, screen} from '@testing-library/react-native';
import LaunchGate from '../components/LaunchPartials/LaunchGate';
import ToastHost from '../components/Reusable/ToastHost';
import AppProviders from '../context/AppProviders';
import {DAY_MS} from '../domain/durations';
import RootNavigator from '../navigation/RootNavigator';
import {openSheet, type SheetRequest} from '../redux/slices/sheetSlice';
import {createStore} from '../redux/store/createStore';
import {createAppServices} from '../services/createAppServices';
import {createFakeServices} from './fakes/fakeServices';
import {createMemoryStorage} from './fakes/memoryStorage';
import {buildRecordRows} from './recordBuilders';
import {buildReturningUserRows} from './returningUser';

const EXPIRED_TRIAL_AGE_MS = 31 * DAY_MS;

/** Renders the app's screens with `items` saved, and exposes the store that App keeps private. */
export const renderWithItems = async ({
  items = [],
  isFreeMode = false,
  settings = {},
  rows = {},
  ...overrides
} = {}) => {
  const trialStartMs = Date.now() - (isFreeMode ? EXPIRED_TRIAL_AGE_MS : 0);
  const storage = createMemoryStorage({
    ...buildReturningUserRows(trialStartMs, settings),
    ...buildRecordRows(items),
    ...rows,
  });
  const services = createAppServices(
    createFakeServices({storage, ...overrides}),
  );
  const store = createStore(services);
  render(
    <AppProviders services={services} store={store}>
      <LaunchGate>
        <RootNavigator />
      </LaunchGate>
      <ToastHost />
    </AppProviders>,
  );
  await screen.findByRole('tab', {selected: true});
  return {services, store};
};

export const renderSheet = async (request: SheetRequest, options = {}) => {
  const result = await renderWithItems(options);
  await act(async () => result.store.dispatch(openSheet(request)));
  return result;
};

/** Also waits for the storage writes that the press starts. */
export const pressButton = async (name: string | RegExp) => {
  const button = await screen.findByRole('button', {name});
  await act(async () => fireEvent.press(button));
};
