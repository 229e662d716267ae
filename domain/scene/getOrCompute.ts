type Cache<Key, Value> = {
  get(key: Key): Value | undefined;
  set(key: Key, value: Value): unknown;
};

export const getOrCompute = <Key, Value>(
  cache: Cache<Key, Value>,
  key: Key,
  compute: () => Value,
): Value => {
  let value = cache.get(key);
  if (value === undefined) {
    value = compute();
    cache.set(key, value);
  }
  return value;
};
