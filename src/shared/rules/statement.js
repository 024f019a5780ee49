/** @import { Static } from 'typebox' */
/** @import * as shapes from './shapes/statement.js' */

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
 * @typedef {Static<typeof shapes.amountsShape>} Amounts
 * @typedef {Static<typeof shapes.statementRideShape>} StatementRide
 * @typedef {Omit<StatementRide, keyof Amounts>} RideFacts
 * @typedef {Static<typeof shapes.statementShape>} Statement
 */
