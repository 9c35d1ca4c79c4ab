import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { common } from './strings/common';
import { engines } from './strings/engines';
import { settings } from './strings/settings';
import { stage } from './strings/stage';

export const FEATURES = { common, engines, stage, settings };

type Features = typeof FEATURES;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: { [Name in keyof Features]: Features[Name]['en'] } };
  }
}

const stringsIn = (language: 'en' | 'ko'): { translation: object } => ({
  translation: Object.fromEntries(
    Object.entries(FEATURES).map(([name, strings]) => [name, strings[language]]),
  ),
});

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  initAsync: false,
  resources: { en: stringsIn('en'), ko: stringsIn('ko') },
  // React shows strings as text, never as markup.
  interpolation: { escapeValue: false },
});
