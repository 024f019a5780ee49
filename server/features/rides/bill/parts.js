// Arithmetic on amounts by kind of line.
/** @import { TaxedFare } from '../../quotes/pricing.js' */
/** @import { Part, Parts } from './record.js' */
import { EXTRA_KINDS } from '../../../../src/shared/rules/lines.js';

/** @type {Part[]} What the fare's tax is charged on. */
const JOURNEY_PARTS = ['BASE_FARE', 'DISTANCE', 'MINIMUM_FARE', 'FLAT_FARE'];
/** @type {Part[]} Tax comes first, so that its share is the one rounded most exactly. */
const PRICE_PARTS = ['TAX', 'TAXES_FEES', 'GRATUITY', ...JOURNEY_PARTS, 'CANCEL_FEE', 'NO_SHOW_FEE'];
/** @type {Part[]} */
const ADDED_PARTS = [...EXTRA_KINDS, 'ADJUSTMENT'];
const ALL_PARTS = [...PRICE_PARTS, ...ADDED_PARTS];

/**
 * Amounts that are not above zero are left out.
 * @param {(part: Part) => number | undefined} amountOf
 * @param {readonly Part[]} [among]
 */
export function partsBy(amountOf, among = ALL_PARTS) {
  /** @type {Parts} */
  const parts = {};
  for (const part of among) {
    const amount = amountOf(part) ?? 0;
    if (amount > 0) parts[part] = amount;
  }
  return parts;
}

/** @param {Parts} parts */
export const entriesIn = (parts) => /** @type {[Part, number][]} */ (Object.entries(parts));

/** @param {Parts} parts */
export const totalOf = (parts) => Object.values(parts).reduce((sum, amount) => sum + amount, 0);

/** @param {Parts[]} all */
export const added = (...all) => partsBy((part) => all.reduce((sum, parts) => sum + (parts[part] ?? 0), 0));

/** @type {(parts: Parts, others: Parts) => Parts} No amount falls below nothing. */
export const less = (parts, others) => partsBy((part) => (parts[part] ?? 0) - (others[part] ?? 0));

/** @type {(parts: Parts, others: Parts) => Parts} */
export const commonTo = (parts, others) => partsBy((part) => Math.min(parts[part] ?? 0, others[part] ?? 0));

/** @param {Parts} parts */
export const areAllExtras = (parts) =>
  totalOf(parts) > 0 && totalOf(partsBy((part) => parts[part], EXTRA_KINDS)) === totalOf(parts);

/**
 * Up to `amount` of the parts, each in proportion. Running totals are rounded, so the shares add up exactly.
 * @param {Parts} parts
 * @param {number} amount
 */
export function shareOf(parts, amount) {
  const whole = totalOf(parts);
  if (amount >= whole) return parts;
  let [passed, given] = [0, 0];
  return partsBy((part) => {
    passed += parts[part] ?? 0;
    const share = Math.round((passed * amount) / whole) - given;
    given += share;
    return share;
  });
}

/**
 * Up to `amount` of the parts: the fare or fee first, and then what was added to it.
 * @param {Parts} parts
 * @param {number} amount
 */
export function firstOf(parts, amount) {
  const [price, rest] = [PRICE_PARTS, ADDED_PARTS].map((among) => partsBy((part) => parts[part], among));
  return added(shareOf(price, amount), shareOf(rest, Math.max(0, amount - totalOf(price))));
}

/**
 * @param {TaxedFare} fare
 * @returns {Parts}
 */
export function partsOfFare({ basis, baseFare, distanceFare, gratuity, taxesFees, tax = 0 }) {
  /** @type {Parts} */
  const parts = { TAX: tax, TAXES_FEES: taxesFees - tax, GRATUITY: gratuity };
  if (basis) parts[basis] = baseFare + distanceFare;
  else [parts.BASE_FARE, parts.DISTANCE] = [baseFare, distanceFare];
  return parts;
}

/**
 * What giving a line back would take from a bill: a part of the journey goes with its share of the tax.
 * @param {Parts} lines
 * @param {import('../../../../src/shared/rules/types.js').LineKind} kind
 */
export function partsOfLine(lines, kind) {
  const [amount, tax] = [lines[kind] ?? 0, lines.TAX ?? 0];
  if (kind === 'TAXES_FEES') return added({ TAXES_FEES: amount, TAX: tax });
  const taxed = totalOf(partsBy((part) => lines[part], JOURNEY_PARTS));
  return added({
    [kind]: amount,
    TAX: amount > 0 && JOURNEY_PARTS.includes(kind) ? Math.round((tax * amount) / taxed) : 0,
  });
}
