import { createInstance } from 'i18next';
import { en } from './en.js';
import { es } from './es.js';
import { ja } from './ja.js';

export const i18n = createInstance({
  lng: 'en',
  resources: { en: { translation: en }, es: { translation: es }, ja: { translation: ja } },
  initAsync: false,
  // React escapes what it shows, and each page's template escapes for itself.
  interpolation: { escapeValue: false },
});

i18n.init();
