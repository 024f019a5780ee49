export const LANGUAGES = /** @type {const} */ (['en', 'es', 'ja']);

/** @typedef {(typeof LANGUAGES)[number]} Language */

/** A phone's language and region and, if its owner has set one, its clock: `es-US`, `en-US-u-hc-h23`. */
export const PHONE_LOCALE = /^[a-z]{2,3}(-[A-Z][a-z]{3})?(-[A-Z]{2}|-\d{3})?(-u-hc-h(11|12|23|24))?$/;

/**
 * The first of these languages that is spoken here, or else English.
 * @param {(string | null | undefined)[]} tags
 * @returns {Language}
 */
export const languageOf = (...tags) =>
  tags
    .map((tag) => LANGUAGES.find((language) => language === tag?.split('-')[0].toLowerCase()))
    .find(Boolean) ?? 'en';
