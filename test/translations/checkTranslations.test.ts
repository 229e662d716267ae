import {
  extractKeyPatterns,
  findMissingKeys,
  findPlaceholderMismatches,
  findUnusedKeys,
} from './checkTranslations';

const PLURAL_TEXTS = {days_one: 'One day', days_other: '{{count}} days'};

describe('findMissingKeys', () => {
  test('reports an absent key and an empty text', () => {
    const english = {tabs: {map: 'Map', saved: 'Saved', camera: 'Camera'}};
    const spanish = {tabs: {map: 'Mapa', saved: ''}};

    expect(findMissingKeys(english, spanish, 'es')).toEqual([
      'tabs.saved',
      'tabs.camera',
    ]);
  });

  test.each([
    ['es', ['days_one']],
    ['ja', []],
  ])('requires the plural forms of %s', (language, expected) => {
    expect(
      findMissingKeys(PLURAL_TEXTS, {days_other: '{{count}}'}, language),
    ).toEqual(expected);
  });
});

describe('findPlaceholderMismatches', () => {
  test.each([
    ['{{total}} {{page}}', []],
    ['{{page, number}} {{total}}', []],
    ['{{page}}', ['position']],
    ['{{pagina}} {{total}}', ['position']],
  ])('for %s reports %j', (text, expected) => {
    expect(
      findPlaceholderMismatches(
        {position: '{{page}} of {{total}}'},
        {position: text},
      ),
    ).toEqual(expected);
  });

  test('lets only the singular form omit its count', () => {
    const spanish = {days_one: 'Un día', days_other: 'Varios días'};

    expect(findPlaceholderMismatches(PLURAL_TEXTS, spanish)).toEqual([
      'days_other',
    ]);
  });
});

describe('findUnusedKeys', () => {
  test.each([
    ["t('common.tabs.Map')", []],
    ['t(`common.tabs.${name}`)', []],
    ['t(`common.${name}`)', ['common.tabs.Map']],
    ["// t('common.tabs.Map')", ['common.tabs.Map']],
  ])('for the source %s reports %j', (source, expected) => {
    expect(
      findUnusedKeys(
        {common: {tabs: {Map: 'Map'}}},
        extractKeyPatterns(source),
      ),
    ).toEqual(expected);
  });

  test('matches plural forms by their base key', () => {
    expect(findUnusedKeys({trial: PLURAL_TEXTS}, ['trial.days'])).toEqual([]);
  });
});
