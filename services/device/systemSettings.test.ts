import {Appearance, Dimensions} from 'react-native';
import {nativeModules} from '../../test/native/nativeModules';
import {systemSettings} from './systemSettings';

test('lists the language tags in order of preference', () => {
  nativeModules.RNLocalize.getLocales.mockReturnValue([
    {languageCode: 'ja', countryCode: 'JP', languageTag: 'ja-JP', isRTL: false},
    {languageCode: 'en', countryCode: 'US', languageTag: 'en-US', isRTL: false},
  ]);

  expect(systemSettings.getLanguageTags()).toEqual(['ja-JP', 'en-US']);
});

test('notifies a subscriber of a new font scale', () => {
  const {subscribe, getValue} = systemSettings.fontScale;
  const fontScales = [];
  subscribe(() => fontScales.push(getValue()));

  Dimensions.set({window: {...Dimensions.get('window'), fontScale: 1.3}});

  expect(fontScales).toEqual([1.3]);
});

test.each([
  ['system', 'unspecified'],
  ['dark', 'dark'],
])(
  'applies appearance %s as colour scheme %s',
  (appearance, expectedScheme) => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

    systemSettings.setAppearance(appearance);

    expect(setColorScheme).toHaveBeenCalledWith(expectedScheme);
  },
);
