import {
  findMissingKeys,
  findPlaceholderMismatches,
  findUnusedKeys,
} from '../../test/translations/checkTranslations';
import {
  collectSourceStrings,
  createAppProgram,
} from '../../test/translations/sourceStrings';
import en from './en';
import es from './es';
import ja from './ja';

const sourceStrings = collectSourceStrings(createAppProgram());

// The type check reports a key that the source uses and English lacks.
describe.each(Object.entries({en, ja, es}))('%s', (language, translation) => {
  test('has every key', () => {
    expect(findMissingKeys(en, translation, language)).toEqual([]);
  });

  test('has the placeholders of the English text', () => {
    expect(findPlaceholderMismatches(en, translation)).toEqual([]);
  });

  test('has no unused key', () => {
    expect(findUnusedKeys(translation, sourceStrings)).toEqual([]);
  });
});
