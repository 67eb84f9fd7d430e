import 'intl-pluralrules';

import { createInstance } from 'i18next';

import { ENGLISH_RESOURCES } from './resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof ENGLISH_RESOURCES;
  }
}

export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  resources: { en: ENGLISH_RESOURCES },
  defaultNS: 'common',
  initAsync: false,
  // Strings are rendered as native text, never as HTML.
  interpolation: { escapeValue: false },
});
