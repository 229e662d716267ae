import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {
  extractKeyPatterns,
  findMissingKeys,
  findPlaceholderMismatches,
  findUnusedKeys,
} from '../../test/translations/checkTranslations';
import en from './en';
import es from './es';
import ja from './ja';

const SOURCE_DIRECTORIES = [
  'components',
  'context',
  'navigation',
  'redux',
  'screens',
  'services',
  'utils',
];

const listSourceFiles = directoryName => {
  const directory = join(__dirname, '../..', directoryName);
  return readdirSync(directory, {recursive: true})
    .filter(path => /(?<!\.test)\.tsx?$/.test(path))
    .map(path => join(directory, path));
};

const keyPatterns = SOURCE_DIRECTORIES.flatMap(listSourceFiles).flatMap(path =>
  extractKeyPatterns(readFileSync(path, 'utf8'), path),
);

// The type check reports a key that the source uses and English lacks.
describe.each(Object.entries({en, ja, es}))('%s', (language, translation) => {
  test('has every key', () => {
    expect(findMissingKeys(en, translation, language)).toEqual([]);
  });

  test('has the placeholders of the English text', () => {
    expect(findPlaceholderMismatches(en, translation)).toEqual([]);
  });

  test('has no unused key', () => {
    expect(findUnusedKeys(translation, keyPatterns)).toEqual([]);
  });
});
