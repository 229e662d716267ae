/** The text before and after `part`, where `part` is not within a longer number. */
export const splitAround = (
  text: string,
  part: string,
): [string, string] | null => {
  let index = part === '' ? -1 : text.indexOf(part);
  while (index >= 0) {
    const end = index + part.length;
    if (!/\d/.test(text.charAt(index - 1) + text.charAt(end))) {
      return [text.slice(0, index), text.slice(end)];
    }
    index = text.indexOf(part, index + 1);
  }
  return null;
};
