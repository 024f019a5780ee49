/** ISO 4217 currencies whose minor unit is not a hundredth. */
const WHOLE_UNITS = 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' ');
const THOUSANDTHS = 'BHD IQD JOD KWD LYD OMR TND'.split(' ');

/** @param {string} currency */
export function minorDigits(currency) {
  if (WHOLE_UNITS.includes(currency)) return 0;
  return THOUSANDTHS.includes(currency) ? 3 : 2;
}

/**
 * 18500 is "185.00" in dollars and "18500" in yen.
 * @param {number} amount
 * @param {string} currency
 */
export function toDecimal(amount, currency) {
  const digits = minorDigits(currency);
  return (amount / 10 ** digits).toFixed(digits);
}

/**
 * @param {string | number} decimal
 * @param {string} currency
 */
export const fromDecimal = (decimal, currency) => Math.round(Number(decimal) * 10 ** minorDigits(currency));

/** @param {{ amount: number }[]} items */
export const sumOf = (items) => items.reduce((sum, item) => sum + item.amount, 0);
