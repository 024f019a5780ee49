// The operator's words. Whatever has any keeps them in English in its own fields, which is what identifies it and what
// dispatch and the desk read. Its `translations` hold, for each other language, the fields that differ.
/** @import { Language } from './languages.js' */
import { LANGUAGES } from './languages.js';

/** @typedef {{ language: Language }} Reader A locale is one. */
/**
 * @template Words
 * @typedef {{ translations?: Partial<Record<Language, { [Field in keyof Words]?: string }>> }} Translated
 */

/** @type {Reader[]} */
export const READERS = LANGUAGES.map((language) => ({ language }));
const [ENGLISH, ...OTHERS] = READERS;

/**
 * The thing as this reader is to see it. It is for showing, and never for storing, sending or comparing.
 * @template {object | null | undefined} Thing
 * @param {Reader} reader
 * @param {Thing} thing
 * @returns {Thing}
 */
export function translated({ language }, thing) {
  const words = /** @type {Translated<{}> | null | undefined} */ (thing)?.translations?.[language];
  return words ? { ...thing, ...words } : thing;
}

/**
 * Words something once in each language.
 * @template {Record<string, string | null>} Words
 * @param {(reader: Reader) => Words} wordsFor
 * @returns {Words & Translated<Words>}
 */
export function inEveryLanguage(wordsFor) {
  const english = wordsFor(ENGLISH);
  const others = OTHERS.flatMap((reader) => {
    const differing = Object.entries(wordsFor(reader)).filter(([field, text]) => text !== english[field]);
    return differing.length > 0 ? [[reader.language, Object.fromEntries(differing)]] : [];
  });
  return others.length > 0 ? { ...english, translations: Object.fromEntries(others) } : english;
}

/**
 * @template {object} Thing
 * @param {Thing & { translations?: unknown }} thing
 * @returns {Omit<Thing, 'translations'>}
 */
export const inEnglishOnly = ({ translations, ...thing }) => thing;
