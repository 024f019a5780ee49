const KATAKANA_OFFSET = 0x60;

/** @param {string} text */
const plain = (text) =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    // Japanese is typed in hiragana, and foreign names are written in katakana.
    .replace(/[ぁ-ゖ]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) + KATAKANA_OFFSET))
    .toLowerCase();

/**
 * Whether `text` holds every word typed, whatever the case, accents or kana.
 * @param {string} text
 * @param {string} typed
 */
export const matches = (text, typed) =>
  plain(typed)
    .split(/\s+/)
    .every((word) => plain(text).includes(word));

/** @param {string} text */
const wordsOf = (text) =>
  plain(text)
    .replace(/['’]/g, '')
    .split(/[\s.,()/・-]+/)
    .filter(Boolean);

/**
 * Whether every word typed begins a word of `text`. Stricter than `matches`, for a list that one letter should narrow.
 * @param {string} text
 * @param {string} typed
 */
export function matchesStarts(text, typed) {
  const words = wordsOf(text);
  return wordsOf(typed).every((start) => words.some((word) => word.startsWith(start)));
}
