import { createInstance } from 'i18next';
import { en } from './en.js';

export const i18n = createInstance({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // React escapes what it shows, and the receipt's template escapes for itself.
  interpolation: { escapeValue: false },
});

i18n.init();
