import isDeepEqual from 'fast-deep-equal';
import {useLayoutEffect, useRef, useState} from 'react';
import type {SharedValue} from 'react-native-reanimated';
import type {Orientation} from '../../../models/sensors';

const UPDATE_INTERVAL_MS = 100;

export type OrientationReducer<Result> = (
  orientation: Orientation,
  previous: Result | null,
) => Result | null;

/**
 * Runs `reducer` when it changes, and ten times a second while the orientation
 * changes. The caller renders only when `isEqual` finds the result different.
 */
export const useOrientationResult = <Result>(
  orientation: SharedValue<Orientation | null>,
  reducer: OrientationReducer<Result>,
  isEqual: (a: Result | null, b: Result | null) => boolean = isDeepEqual,
): Result | null => {
  const [result, setResult] = useState<Result | null>(null);
  const latestResult = useRef(result);
  const renderedResult = useRef(result);

  useLayoutEffect(() => {
    let previousSample: Orientation | null | undefined;
    const updateResult = () => {
      const sample = orientation.get();
      if (isDeepEqual(sample, previousSample)) {
        return;
      }
      previousSample = sample;
      latestResult.current = sample && reducer(sample, latestResult.current);
      if (!isEqual(latestResult.current, renderedResult.current)) {
        renderedResult.current = latestResult.current;
        setResult(latestResult.current);
      }
    };
    updateResult();
    const timer = setInterval(updateResult, UPDATE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [orientation, reducer, isEqual]);

  return result;
};
