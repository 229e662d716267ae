import {toRomaji} from 'wanakana';

/** Hepburn as the registry writes it: capitalized, without long vowels, and with m before b, m and p. */
export const romanizeKana = (kana: string): string =>
  toRomaji(kana.normalize('NFKC'))
    .replace(/o[ou]/g, 'o')
    .replace(/uu/g, 'u')
    .replace(/n(?=[bmp])/g, 'm')
    .replace(/'/g, '')
    .replace(/^./, initial => initial.toUpperCase());
