import {useSyncExternalStore} from 'react';
import {AppState} from 'react-native';

const subscribeToAppState = (listener: () => void) => {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
};

/** `inactive` counts as visible: iOS reports it under system prompts and the app switcher. */
export const useIsAppVisible = (): boolean =>
  useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState !== 'background',
  );
