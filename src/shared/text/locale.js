// The language gives the words. The phone's region gives the clock, the order of a date, the form of
// numbers and the unit of distance.
/** @import { Language } from '../rules/languages.js' */
import { i18n } from './i18n.js';

/** @typedef {ReturnType<typeof localeFor>} Locale */

const MILES = /-(US|GB|LR|MM|PR|GU|VI|AS|MP)(-|$)/;
const A_DAY = Date.UTC(2033, 10, 22);
/** Digits are written as in the app's own languages, whatever script the phone uses. */
const PLAIN = { numberingSystem: 'latn' };

/**
 * Building a format is slow, on Android above all, and so is looking up a sentence for each row of a long list.
 * @template Options, Format
 * @param {(options: Options) => Format} build
 * @returns {(options: Options) => Format}
 */
export function builtOnce(build) {
  /** @type {Map<string, Format>} */
  const built = new Map();
  return (options) => {
    const key = JSON.stringify(options);
    if (!built.has(key)) built.set(key, build(options));
    return /** @type {Format} */ (built.get(key));
  };
}

/**
 * @param {Language} language
 * @param {string | null} phoneTag The phone's own language and region, such as `es-US`, if known.
 */
export function localeFor(language, phoneTag) {
  const tag = phoneTag ?? language;
  const sample = new Intl.DateTimeFormat(tag, {
    ...PLAIN,
    timeZone: 'UTC',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
  });
  const date = sample.format(A_DAY);
  // Spanish and Japanese each write a date out in one order only.
  const english = date.indexOf('22') < date.indexOf('11') ? 'en-GB' : 'en-US';
  const hour12 = sample.resolvedOptions().hour12 === true;
  return {
    language,
    tag,
    t: i18n.getFixedT(language),
    hour12,
    usesMiles: MILES.test(tag),
    /** For a wall-clock reading, given as if it were UTC. */
    dates: builtOnce(
      (/** @type {Intl.DateTimeFormatOptions} */ options) =>
        new Intl.DateTimeFormat(language === 'en' ? english : language, {
          timeZone: 'UTC',
          ...(options.minute && { hour: hour12 ? 'numeric' : '2-digit', hourCycle: hour12 ? 'h12' : 'h23' }),
          ...options,
        }),
    ),
    numbers: builtOnce(
      (/** @type {Intl.NumberFormatOptions} */ options) =>
        new Intl.NumberFormat(tag, { ...PLAIN, ...options }),
    ),
  };
}
