import { createInstance } from 'i18next';
import { en } from './en.js';
import { es } from './es.js';
import { ja } from './ja.js';

/**
 * The stop of an abbreviation, such as "a. m." or "Inc.", also ends the sentence that it comes last in.
 * @type {import('i18next').PostProcessorModule}
 */
const oneFullStop = {
  type: 'postProcessor',
  name: 'oneFullStop',
  process(sentence, _key, options) {
    if (!sentence.includes('..')) return sentence;
    return Object.values(options.replace ?? options)
      .filter((value) => typeof value === 'string' && value.endsWith('.'))
      .reduce((text, value) => text.split(`${value}.`).join(value), sentence);
  },
};

export const i18n = createInstance({
  lng: 'en',
  resources: { en: { translation: en }, es: { translation: es }, ja: { translation: ja } },
  initAsync: false,
  postProcess: oneFullStop.name,
  // React escapes what it shows, and each page's template escapes for itself.
  interpolation: { escapeValue: false },
});

i18n.use(oneFullStop).init();
