/** True when both arrays hold identical items in the same order. */
export const areArraysEqual = <Item>(a: Item[], b: Item[]): boolean =>
  a.length === b.length && a.every((item, index) => item === b[index]);

export const splitIntoBatches = <Item>(
  items: Item[],
  batchSize: number,
): Item[][] =>
  Array.from({length: Math.ceil(items.length / batchSize)}, (_, index) =>
    items.slice(index * batchSize, (index + 1) * batchSize),
  );
