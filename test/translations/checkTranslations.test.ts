import {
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
  test('reports a key that the source lacks', () => {
    const english = {tabs: {map: 'Map', saved: 'Saved'}};

    expect(findUnusedKeys(english, new Set(['tabs.map']))).toEqual([
      'tabs.saved',
    ]);
  });

  test('matches plural forms by their base key', () => {
    expect(findUnusedKeys(PLURAL_TEXTS, new Set(['days']))).toEqual([]);
  });
});
