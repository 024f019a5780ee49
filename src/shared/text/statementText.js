// A monthly statement's words and figures, for the screen and the PDF alike.
/** @import { Amounts, Statement } from '../rules/statement.js' */
/** @import { Locale } from './locale.js' */
/** @import { Fact } from './receiptOf.js' */
import { CHARGE_PARTS, SETTLEMENT_PARTS } from '../rules/statement.js';
import { capitalised, formatMoney, formatWallClock } from './format.js';

/**
 * @param {Locale} locale
 * @param {string} month `YYYY-MM`
 */
export const monthName = (locale, month) =>
  capitalised(formatWallClock(locale, `${month}-01T00:00`, 'month'));

/**
 * @param {Locale} locale
 * @param {Amounts} amounts
 * @param {readonly Exclude<keyof Amounts, 'currency'>[]} names
 * @returns {Fact[]}
 */
const amountFacts = (locale, amounts, names) =>
  names
    .filter((name) => amounts[name] !== 0)
    .map((name) => ({
      label: locale.t(`statements.amounts.${name}`),
      value: formatMoney(locale, amounts[name], amounts.currency),
    }));

/**
 * What keeps the amount paid from being the amount charged.
 * @param {Locale} locale
 * @param {Amounts} amounts
 */
export const settlementFacts = (locale, amounts) => amountFacts(locale, amounts, SETTLEMENT_PARTS);

/**
 * One currency's way from its charges to what was paid. The total charged is a line only where the two could differ.
 * @param {Locale} locale
 * @param {Statement['totals'][number]} totals
 */
export function currencySummary(locale, totals) {
  const { currency, rides, paid } = totals;
  const settlement = settlementFacts(locale, totals);
  const subtotal = settlement.length > 0 ? amountFacts(locale, totals, ['total']) : [];
  return {
    title: locale.t('statements.rides', { count: rides, currency }),
    lines: [...amountFacts(locale, totals, CHARGE_PARTS), ...subtotal, ...settlement],
    paid: { label: locale.t('statements.paidIn', { currency }), value: formatMoney(locale, paid, currency) },
  };
}
