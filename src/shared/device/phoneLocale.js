import { getCalendars, getLocales } from 'expo-localization';
import { LANGUAGES, PHONE_LOCALE } from '../rules/languages.js';

/** @type {readonly (string | null)[]} */
const SPOKEN = LANGUAGES;

function readTag() {
  const locales = getLocales();
  const { languageCode } = locales.find((locale) => SPOKEN.includes(locale.languageCode)) ?? locales[0];
  const tag = [languageCode, locales[0].regionCode].filter(Boolean).join('-');
  if (!PHONE_LOCALE.test(tag)) return 'en';
  const [{ uses24hourClock }] = getCalendars();
  if (uses24hourClock === null) return tag;
  const usually24 = !new Intl.DateTimeFormat(tag, { hour: 'numeric' }).resolvedOptions().hour12;
  return uses24hourClock === usually24 ? tag : `${tag}-u-hc-${uses24hourClock ? 'h23' : 'h12'}`;
}

/** @type {string | undefined} */
let held;

/**
 * The first of the phone's languages that the app speaks, with the phone's region and, where it is not
 * the usual one there, its clock: `es-US`, `en-US-u-hc-h23`.
 */
export const phoneTag = () => (held ??= readTag());

export const phoneRegion = () => /-([A-Z]{2}|\d{3})\b/.exec(phoneTag())?.[1];

export const phoneZone = () => getCalendars()[0].timeZone;

/** For when the rider may have been to the phone's settings. */
export function rereadPhoneTag() {
  held = undefined;
}
