/** Kanji, hiragana and hangul. A name in katakana is a foreign one, and keeps its order. */
const FAMILY_NAME_FIRST = /[\u3041-\u3096\u4e00-\u9fff\uac00-\ud7a3]/;

/**
 * Either name will do alone. Empty until the profile is filled in.
 * @param {{ firstName: string | null, lastName: string | null }} rider
 */
export const fullNameOf = ({ firstName, lastName }) =>
  (FAMILY_NAME_FIRST.test(lastName ?? '') ? [lastName, firstName] : [firstName, lastName])
    .filter(Boolean)
    .join(' ');
