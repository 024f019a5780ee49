/** @param {string} text */
const plain = (text) =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

/**
 * Whether `text` holds every word typed, whatever the case or accents.
 * @param {string} text
 * @param {string} typed
 */
export const matches = (text, typed) =>
  plain(typed)
    .split(/\s+/)
    .every((word) => plain(text).includes(word));
