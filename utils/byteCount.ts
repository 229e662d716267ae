/** Hermes has TextEncoder, but React Native's types do not declare it. */
declare const TextEncoder: new () => {encode(text: string): Uint8Array};

/** The size of `text` in UTF-8. */
export const getByteCount = (text: string): number =>
  new TextEncoder().encode(text).length;
