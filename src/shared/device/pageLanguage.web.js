/**
 * Picks a screen reader's voice, and the Japanese forms of characters that Chinese shares.
 * @param {string} language
 */
export function declareLanguage(language) {
  document.documentElement.lang = language;
}
