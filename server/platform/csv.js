/** csv-stringify's options for a file that a spreadsheet opens as it is, with no text run as a formula. */
export const SPREADSHEET = /** @type {const} */ ({
  escape_formulas: true,
  // Which of these parts cells depends on the reader's region, and an unquoted one would begin a cell of its own.
  quoted_match: /[,;\t]/,
  record_delimiter: 'windows',
  cast: {
    object: (/** @type {Record<string, unknown>} */ { negative }) => ({
      value: String(negative),
      escape_formulas: false,
    }),
  },
});

/**
 * An amount's minus sign begins no formula, and escaping it would turn the number into text.
 * @param {string} decimal
 */
export const amountCell = (decimal) => (decimal.startsWith('-') ? { negative: decimal } : decimal);
