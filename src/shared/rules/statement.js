/** @import { CardFace, ClassCode, Operator, Status } from './types.js' */

/** What a statement groups a receipt's lines into. Together they are its `total`. */
export const CHARGE_PARTS = /** @type {const} */ ([
  'fare',
  'gratuity',
  'taxesFees',
  'extras',
  'cancellationFees',
  'adjustments',
]);

/** Added to the total, with their signs, they give what was `paid`. */
export const SETTLEMENT_PARTS = /** @type {const} */ (['refunds', 'notYetRefunded', 'unpaid']);

export const AMOUNTS = /** @type {const} */ ([...CHARGE_PARTS, 'total', ...SETTLEMENT_PARTS, 'paid']);

/**
 * @typedef {Record<(typeof AMOUNTS)[number], number> & { currency: string }} Amounts
 *
 * @typedef {object} RideFacts
 * @property {string} id
 * @property {string} reference
 * @property {string} receiptNumber
 * @property {string | null} expenseReference
 * @property {Status} status
 * @property {string} pickupLocal
 * @property {string} pickupTimezone
 * @property {string} pickup
 * @property {string} dropoff
 * @property {ClassCode} classCode
 * @property {string | null} passengerName
 * @property {Pick<Operator, 'name' | 'taxId'>} operator
 * @property {CardFace[]} cards Those that were charged.
 *
 * @typedef {RideFacts & Amounts} StatementRide
 *
 * @typedef {object} Statement
 * @property {string} month `YYYY-MM`
 * @property {{ name: string | null, billingDetails: string | null }} customer As in the profile today.
 * @property {StatementRide[]} rides Earliest first.
 * @property {(Amounts & { rides: number })[]} totals One for each currency.
 */
