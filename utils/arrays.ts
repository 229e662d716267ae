/** True when both arrays hold identical items in the same order. */
export const areArraysEqual = <Item>(a: Item[], b: Item[]): boolean =>
  a.length === b.length && a.every((item, index) => item === b[index]);
