import { getLocales } from 'expo-localization';

const [{ languageCode, regionCode }] = getLocales();

/** The phone's own language and region, such as `es-US`. */
export const PHONE_TAG = [languageCode ?? 'en', regionCode].filter(Boolean).join('-');
