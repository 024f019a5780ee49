import { useTranslation } from 'react-i18next';
import { LANGUAGES, languageOf } from '../rules/languages.js';
import { PHONE_TAG } from '../device/phoneLocale.js';
import { localeFor } from '../text/locale.js';

const LOCALES = Object.fromEntries(LANGUAGES.map((language) => [language, localeFor(language, PHONE_TAG)]));

/** What every formatter takes. A change of language draws the caller again. */
export const useLocale = () => LOCALES[languageOf(useTranslation().i18n.language)];
