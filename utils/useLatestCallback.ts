import {useCallback, useLayoutEffect, useRef} from 'react';

/** Returns a function with a stable identity that calls the latest `callback`. */
export const useLatestCallback = <Args extends unknown[], Result>(
  callback: (...args: Args) => Result,
) => {
  const latest = useRef(callback);
  useLayoutEffect(() => {
    latest.current = callback;
  });
  return useCallback((...args: Args) => latest.current(...args), []);
};
