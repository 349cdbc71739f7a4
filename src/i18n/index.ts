// Hermes has no Intl.PluralRules, which i18next needs for plural forms.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/hi.js';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en } from './en';
import { hi } from './hi';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance({
  resources: { en: { translation: en }, hi: { translation: hi } },
  lng: 'en',
  initAsync: false,
  // React Native renders no markup, so escaping would only corrupt names such as "A & B".
  interpolation: { escapeValue: false },
});

void i18n.use(initReactI18next).init();
