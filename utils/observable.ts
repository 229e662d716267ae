/** A value kept outside Redux, in the shape that `useSyncExternalStore` takes. */
export type Observable<Value> = {
  getValue(): Value;
  /** Returns the function that unsubscribes. */
  subscribe(listener: () => void): () => void;
};

type MutableObservable<Value> = Observable<Value> & {
  /** Notifies the listeners unless `value` is the current value. */
  setValue(value: Value): void;
};

export const createObservable = <Value>(
  initialValue: Value,
): MutableObservable<Value> => {
  let currentValue = initialValue;
  const listeners = new Set<() => void>();
  return {
    getValue: () => currentValue,
    setValue: value => {
      if (value !== currentValue) {
        currentValue = value;
        listeners.forEach(listener => listener());
      }
    },
    subscribe: listener => {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
};
