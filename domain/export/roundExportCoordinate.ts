/** Six decimal places are about 0.1 m. The result never prints with an exponent. */
export const roundExportCoordinate = (degrees: number): number =>
  Number(degrees.toFixed(6));
