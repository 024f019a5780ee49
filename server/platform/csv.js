// CSV cannot say that a cell is text: quotes do not stop a spreadsheet from guessing, and ="004217" is a formula.
// So text that it would run or change begins with an apostrophe, and all other text is left as it is.

const MONTHS =
  'jan(uary)?|feb(ruary)?|mar(ch)?|apr(il)?|may|june?|july?|aug(ust)?|sep(t|tember)?|oct(ober)?|nov(ember)?|dec(ember)?' +
  '|ene(ro)?|febrero|marzo|abr(il)?|mayo|junio|julio|ago(sto)?|septiembre|octubre|noviembre|dic(iembre)?';
/** The letters that a number, a date or a time can have. */
const VALUE_WORDS = new RegExp(
  String.raw`(?<![a-z])(${MONTHS}|[ap]\.?m)(?![a-z])|[年月日時分秒]|(?<=\d)(t(?=\d\d:)|e(?=[+-]?\d+$))`,
  'gi',
);
const FIGURES = /^[\p{Sc}\s.,(]*\d[\d\p{Sc}\s.,:/%()+-]*$/u;
/** From twelve digits on, it is shown as 1.2E+11, and saved so. */
const WHOLE_NUMBER = /^(0|[1-9]\d{0,10})$/;
const TRUTH = /^(true|false|verdadero|falso)$/i;

/**
 * Groups of digits that no calendar has, as in a receipt's number.
 * @param {string} text
 */
const isCode = (text) =>
  /^\d+(-\d+)+$/.test(text) &&
  (/\d{5}/.test(text) || text.split('-').filter((group) => Number(group) > 31).length > 1);

/** @param {string} text */
function wouldChange(text) {
  const plain = text.normalize('NFKC').trim();
  if (WHOLE_NUMBER.test(text) || isCode(plain)) return false;
  return TRUTH.test(plain) || (/\d/.test(plain) && FIGURES.test(plain.replace(VALUE_WORDS, '0')));
}

/** csv-stringify's options for a file that a spreadsheet opens as it is. Every string is text. */
export const SPREADSHEET = /** @type {const} */ ({
  escape_formulas: true,
  // Which of these parts cells depends on the reader's region, and an unquoted one would begin a cell of its own.
  quoted_match: /[,;\t]/,
  record_delimiter: 'windows',
  cast: {
    string: (/** @type {string} */ text) => (wouldChange(text) ? `'${text}` : text),
    object: (/** @type {Record<string, unknown>} */ { value }) => ({
      value: String(value),
      escape_formulas: false,
    }),
  },
});

/**
 * An amount, a date or a time of our own making, which the spreadsheet should read as one.
 * @param {string} value
 */
export const valueCell = (value) => ({ value });

/**
 * An id of ours or of the gateway's. Programs match rows by it, so it is never marked, even if it looks like a number.
 * @param {string | null} id
 */
export const idCell = (id) => id && valueCell(id);
