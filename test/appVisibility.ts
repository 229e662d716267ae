import {act} from '@testing-library/react-native';
import {AppState, type AppStateStatus} from 'react-native';

const listeners = new Set<(status: AppStateStatus) => void>();

beforeEach(() => {
  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation((_event, listener) => {
    listeners.add(listener);
    return {remove: () => listeners.delete(listener)};
  });
});

export const setAppState = (status: AppStateStatus) =>
  act(async () => {
    AppState.currentState = status;
    [...listeners].forEach(listener => listener(status));
  });
