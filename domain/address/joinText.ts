/** Joins the values that are neither empty nor undefined. */
export const joinText = (
  values: (string | undefined)[],
  separator: string,
): string => values.filter(Boolean).join(separator);
