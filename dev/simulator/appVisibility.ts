import {observeSimulator, updateSimulator} from './simulator';

/** react-native-web's AppState follows `document.visibilityState`. */
export const installAppVisibility = (): void => {
  updateSimulator({isInBackground: false});
  const isInBackground = observeSimulator(state => state.isInBackground);
  Object.defineProperty(document, 'visibilityState', {
    get: () =>
      isInBackground.getValue() || document.hidden ? 'hidden' : 'visible',
  });
  isInBackground.subscribe(() =>
    document.dispatchEvent(new Event('visibilitychange')),
  );
};
