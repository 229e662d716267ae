import fc from 'fast-check';
import * as v from 'valibot';
import {DEFAULT_SETTINGS, settingsSchema} from './settings';

const CUSTOM_SETTINGS = {
  radiusM: 200,
  maxLabels: 8,
  eyeHeightM: 1.8,
  miniMapSize: 'L',
  language: 'ja',
  appearance: 'dark',
  miniMapPos: {x: 0, y: 1},
};

test('defaults to a radius of 100 m, 20 labels and an eye height of 1.5 m', () => {
  expect(DEFAULT_SETTINGS).toMatchObject({
    radiusM: 100,
    maxLabels: 20,
    eyeHeightM: 1.5,
  });
});

test.each([
  ['radiusM', 25],
  ['radiusM', 300],
  ['maxLabels', 5],
  ['maxLabels', 50],
  ['eyeHeightM', 1],
  ['eyeHeightM', 2.2],
])('accepts %s %p', (name, value) => {
  expect(v.parse(settingsSchema, {[name]: value})[name]).toBe(value);
});

test.each([
  ['radiusM', 24],
  ['radiusM', 301],
  ['radiusM', '200'],
  ['maxLabels', 4],
  ['maxLabels', 51],
  ['maxLabels', 7.5],
  ['eyeHeightM', 0.99],
  ['eyeHeightM', 2.21],
  ['miniMapSize', 'XL'],
  ['language', 'fr'],
  ['appearance', null],
  ['miniMapPos', {x: 2, y: 1}],
])('resets only %s when it is %p', (name, value) => {
  expect(v.parse(settingsSchema, {...CUSTOM_SETTINGS, [name]: value})).toEqual({
    ...CUSTOM_SETTINGS,
    [name]: DEFAULT_SETTINGS[name],
  });
});

test('no value of one field changes another field', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...Object.keys(CUSTOM_SETTINGS)),
      fc.jsonValue(),
      (name, value) => {
        expect(
          v.parse(settingsSchema, {...CUSTOM_SETTINGS, [name]: value}),
        ).toEqual({...CUSTOM_SETTINGS, [name]: expect.anything()});
      },
    ),
  );
});
