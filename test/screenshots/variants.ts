import {MAX_FONT_SCALE} from '../../dev/simulator/simulatorState';

const VARIANTS = [
  {
    name: 'en-light-390',
    languageTag: 'en-GB',
    colorScheme: 'light',
    phoneSize: 'medium',
    fontScale: 1,
  },
  {
    name: 'ja-dark-430',
    languageTag: 'ja-JP',
    colorScheme: 'dark',
    phoneSize: 'large',
    fontScale: 1,
  },
  {
    name: 'es-light-320',
    languageTag: 'es-ES',
    colorScheme: 'light',
    phoneSize: 'small',
    fontScale: 1,
  },
  {
    name: 'es-dark-390-largest',
    languageTag: 'es-ES',
    colorScheme: 'dark',
    phoneSize: 'medium',
    fontScale: MAX_FONT_SCALE,
  },
  {
    name: 'en-light-320-largest',
    languageTag: 'en-GB',
    colorScheme: 'light',
    phoneSize: 'small',
    fontScale: MAX_FONT_SCALE,
  },
] as const;

export type Variant = (typeof VARIANTS)[number];

/** The variants whose name matches the regular expression in VARIANT; all by default. */
export const selectVariants = (): Variant[] => {
  const {VARIANT = ''} = process.env;
  const variants = VARIANTS.filter(({name}) => name.match(VARIANT));
  if (variants.length === 0) {
    const names = VARIANTS.map(({name}) => name).join(', ');
    throw new Error(`VARIANT must match one of ${names}, received ${VARIANT}`);
  }
  return variants;
};
