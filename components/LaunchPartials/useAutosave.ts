import {useEffect, useRef} from 'react';
import {useStoreSelector} from '../../redux/hooks/storeHooks';
import type {RootState} from '../../redux/store/createStore';
import type {DocumentStore} from '../../services/storage/documentStore';
import {useIsAppVisible} from '../../utils/useIsAppVisible';

export const AUTOSAVE_DEBOUNCE_MS = 300;

/**
 * Saves a part of the Redux state. A single change is saved at once; a burst, such as
 * a slider drag, when it ends or the app goes to the background. A failed save is
 * repeated on the next change of the value or of the app's visibility.
 */
export const useAutosave = <Value>(
  selectValue: (state: RootState) => Value,
  store: DocumentStore<Value>,
  onError?: () => void,
): void => {
  const value = useStoreSelector(selectValue);
  const isAppVisible = useIsAppVisible();
  const lastChange = useRef({value, timeMs: -Infinity});

  useEffect(() => {
    const saveValue = () => store.saveDocument(value).catch(() => onError?.());
    const timeMs = Date.now();
    const isBurst = timeMs - lastChange.current.timeMs < AUTOSAVE_DEBOUNCE_MS;
    if (value !== lastChange.current.value) {
      lastChange.current = {value, timeMs};
    }

    if (isBurst && isAppVisible) {
      const timer = setTimeout(saveValue, AUTOSAVE_DEBOUNCE_MS);
      return () => clearTimeout(timer);
    }
    saveValue();
  }, [value, isAppVisible, store, onError]);
};
