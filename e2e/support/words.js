import { translate } from '../../sandbox/opencage/translations.js';
import { languageOf } from '../../src/shared/rules/languages.js';
import { localeFor } from '../../src/shared/text/locale.js';

const escaped = (text) => text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');

/** The app's sentences on a phone with this locale, such as `ja-JP`. */
export function wordsFor(tag) {
  const locale = localeFor(languageOf(tag), tag);
  return {
    locale,
    t: locale.t,
    /** Matches the whole sentence, with anything in place of each value that is not given. */
    like(key, values) {
      const pieces = locale.t(key, values).split(/{{\w+}}/);
      return new RegExp(`^${pieces.map(escaped).join('.+').replace(/\s/g, '\\s')}$`);
    },
    /** Matches an address at this place of the sandbox's. One that was stored in English stays so. */
    place: (name) => new RegExp(`^(${escaped(translate(name, locale.language))}|${escaped(name)})`),
    /** One of the markets file's texts. */
    worded: (wording) => wording[locale.language] ?? wording.en,
    /** Matches whatever begins with these words. */
    starting: (words) => new RegExp(`^${escaped(words)}`),
  };
}
