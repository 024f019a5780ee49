/** @import { Language } from '../rules/languages.js' */

/**
 * What people type for a country besides its name and its code.
 * @type {Record<Language, Record<string, string | undefined>>}
 */
export const COUNTRY_ALIASES = {
  en: {
    AE: 'UAE',
    CI: 'Ivory Coast',
    CZ: 'Czech Republic',
    GB: 'UK, Great Britain, England, Scotland, Wales, Northern Ireland',
    NL: 'Holland',
    TR: 'Turkey',
    US: 'USA, United States of America',
  },
  es: {
    AE: 'EAU',
    CI: 'Costa de Marfil',
    CZ: 'República Checa',
    GB: 'RU, Gran Bretaña, Inglaterra, Escocia, Gales, Irlanda del Norte',
    NL: 'Holanda',
    US: 'EEUU, EE UU, EUA',
  },
  ja: {
    CN: 'ちゅうごく',
    GB: '英国, イングランド, スコットランド',
    JP: 'にほん, にっぽん',
    KR: 'かんこく',
    US: 'アメリカ, 米国',
  },
};
