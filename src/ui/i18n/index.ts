import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { cockpit } from './strings/cockpit';
import { common } from './strings/common';
import { engines } from './strings/engines';
import { focus } from './strings/focus';
import { garage, pro } from './strings/garage';
import { settings } from './strings/settings';
import { controls, data, hints, stage } from './strings/stage';
import { boards, slips, strip } from './strings/strip';

export const FEATURES = {
  boards,
  cockpit,
  common,
  controls,
  data,
  engines,
  focus,
  garage,
  hints,
  pro,
  settings,
  slips,
  stage,
  strip,
};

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
