import NetInfo from '@react-native-community/netinfo';
import {AppState} from 'react-native';
import {createObservable, type Observable} from '../../utils/observable';

/** True until the platform reports that no network interface is up. */
export const observeIsOnline = (): Observable<boolean> => {
  // NetInfo otherwise polls a Google server on iOS.
  NetInfo.configure({reachabilityShouldRun: () => false});

  const isOnline = createObservable(true);
  NetInfo.addEventListener(({type}) => isOnline.setValue(type !== 'none'));

  // iOS delivers no network event to a suspended app.
  AppState.addEventListener('change', appState => {
    if (appState === 'active') {
      NetInfo.refresh();
    }
  });
  return isOnline;
};
