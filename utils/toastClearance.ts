import {useEffect} from 'react';
import {createObservable} from './observable';

/** The height above the tab bar that toasts leave uncovered, in dp. */
export const toastClearance = createObservable(0);

export const useToastClearance = (height: number): void => {
  useEffect(() => {
    toastClearance.setValue(height);
    return () => toastClearance.setValue(0);
  }, [height]);
};
