import {Appearance, Dimensions} from 'react-native';
import {getLocales} from 'react-native-localize';
import type {SystemSettings} from '../interfaces/services';

export const systemSettings: SystemSettings = {
  getLanguageTags: () => getLocales().map(locale => locale.languageTag),
  fontScale: {
    getValue: () => Dimensions.get('window').fontScale,
    subscribe: listener => {
      const subscription = Dimensions.addEventListener('change', listener);
      return () => subscription.remove();
    },
  },
  setAppearance: appearance =>
    Appearance.setColorScheme(
      appearance === 'system' ? 'unspecified' : appearance,
    ),
};
