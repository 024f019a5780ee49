/** @import { Locale } from '../text/locale.js' */
import { useTranslation } from 'react-i18next';
import { phoneTag } from '../device/phoneLocale.js';
import { languageOf } from '../rules/languages.js';
import { i18n } from '../text/i18n.js';
import { localeFor } from '../text/locale.js';

/** @type {Locale | undefined} */
let current;

/** For what is worded outside a component. */
export function currentLocale() {
  const language = languageOf(i18n.language);
  if (current?.language !== language || current.tag !== phoneTag()) current = localeFor(language, phoneTag());
  return current;
}

/** What every formatter takes. A change of language or region draws the caller again. */
export function useLocale() {
  useTranslation();
  return currentLocale();
}
