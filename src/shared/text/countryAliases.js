/**
 * What people type for a country besides its name and its code.
 * @type {Record<string, string | undefined>}
 */
export const COUNTRY_ALIASES = {
  AE: 'UAE',
  CI: 'Ivory Coast',
  CZ: 'Czech Republic',
  GB: 'UK, Great Britain, England, Scotland, Wales, Northern Ireland',
  NL: 'Holland',
  TR: 'Turkey',
  US: 'USA, United States of America',
};
