import {resolveLanguage} from './resolveLanguage';

test.each([
  [['ja-JP'], 'ja'],
  [['es-419', 'en-US'], 'es'],
  [['ca-ES', 'es-ES'], 'es'],
  [['de-DE'], 'en'],
  [['jam-JM'], 'en'],
  [[], 'en'],
])('Auto resolves the device languages %j to %s', (tags, expected) => {
  expect(resolveLanguage('auto', tags)).toBe(expected);
});

test('a chosen language overrides the device', () => {
  expect(resolveLanguage('es', ['ja-JP'])).toBe('es');
});
