// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import {createInstance} from 'i18next';
import {initReactI18next} from 'react-i18next';
import en from '../assets/locales/en';
import es from '../assets/locales/es';
import ja from '../assets/locales/ja';

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: {
    en: {translation: en},
    es: {translation: es},
    ja: {translation: ja},
  },
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  interpolation: {escapeValue: false},
});
