import {NavigationContext} from '@react-navigation/native';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import type {ReactNode} from 'react';
import LaunchGate from '../components/LaunchPartials/LaunchGate';
import ToastHost from '../components/Reusable/ToastHost';
import AppProviders from '../context/AppProviders';
import {DAY_MS} from '../domain/durations';
import {createStore} from '../redux/store/createStore';
import {createAppServices} from '../services/createAppServices';
import type {Services} from '../services/interfaces/services';
import {createFakeServices} from './fakes/fakeServices';
import {createMemoryStorage} from './fakes/memoryStorage';
import {buildReturningUserRows} from './returningUser';

/** Needs Jest's fake timers. Also settles pending promises. */
export const advanceTime = (durationMs: number) =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

export const pressButton = async (name: string) => {
  fireEvent.press(screen.getByRole('button', {name}));
  await advanceTime(0);
};

export const createTrialStorage = (trialAgeMs = 0) =>
  createMemoryStorage(buildReturningUserRows(Date.now() - trialAgeMs));

export const createFreeModeStorage = () => createTrialStorage(31 * DAY_MS);

/** Renders `element` in place of the navigator, after a real launch. Needs Jest's fake timers. */
export const renderLaunched = async (
  element: ReactNode,
  overrides: Partial<Services> = {},
) => {
  const services = createAppServices(
    createFakeServices({storage: createTrialStorage(), ...overrides}),
  );
  const store = createStore(services);
  const navigation = {
    navigate: jest.fn(),
    goBack: jest.fn(),
    isFocused: () => true,
    addListener: () => () => {},
  };
  render(element, {
    wrapper: ({children}) => (
      <AppProviders services={services} store={store}>
        <LaunchGate>
          <NavigationContext value={navigation}>{children}</NavigationContext>
        </LaunchGate>
        <ToastHost />
      </AppProviders>
    ),
  });
  await advanceTime(0);
  return {services, store, navigation};
};
