type Resource = {[name: string]: string | Resource};

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

/** No count in the app reaches a million, where Spanish has a further plural form. */
const SAMPLE_COUNTS = Array.from({length: 200}, (_, count) => count);

const flattenResource = (resource: Resource, prefix = ''): [string, string][] =>
  Object.entries(resource).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : flattenResource(value, `${prefix}${name}.`),
  );

const listRequiredKeys = (english: Resource, language: string): string[] => {
  const rules = new Intl.PluralRules(language);
  const categories = [
    ...new Set(SAMPLE_COUNTS.map(count => rules.select(count))),
  ];
  const keys = flattenResource(english).flatMap(([key]) =>
    categories.map(category => key.replace(PLURAL_SUFFIX, `_${category}`)),
  );
  return [...new Set(keys)];
};

/** An empty text counts as missing. */
export const findMissingKeys = (
  english: Resource,
  translation: Resource,
  language: string,
): string[] => {
  const texts = new Map(flattenResource(translation));
  return listRequiredKeys(english, language).filter(key => !texts.get(key));
};

/** A singular form may spell its count out. */
const listPlaceholders = (text: string, isSingular: boolean): string =>
  [...new Set(text.match(/(?<=\{\{\s*)\w+/g))]
    .filter(name => !(isSingular && name === 'count'))
    .sort()
    .join();

export const findPlaceholderMismatches = (
  english: Resource,
  translation: Resource,
): string[] => {
  const englishTexts = new Map(flattenResource(english));
  return flattenResource(translation)
    .filter(([key, text]) => {
      const isSingular = key.endsWith('_one');
      const englishText = englishTexts.get(
        key.replace(PLURAL_SUFFIX, '_other'),
      );
      return (
        englishText === undefined ||
        listPlaceholders(text, isSingular) !==
          listPlaceholders(englishText, isSingular)
      );
    })
    .map(([key]) => key);
};

export const findUnusedKeys = (
  resource: Resource,
  sourceStrings: Set<string>,
): string[] =>
  flattenResource(resource)
    .map(([key]) => key)
    .filter(key => !sourceStrings.has(key.replace(PLURAL_SUFFIX, '')));
