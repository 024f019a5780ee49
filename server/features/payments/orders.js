// A transaction's order id starts with its ride's id, which is how a lost reply or a restored backup finds it.
/** @import { Transaction } from '../../services/braintree/replies.js' */
/** @import { Refund } from '../rides/bill/record.js' */
/** @import { Hold } from '../rides/record.js' */
import { randomUUID } from 'node:crypto';
import { DAY } from '../../../src/shared/rules/limits.js';
import { fromDecimal } from '../../../src/shared/rules/money.js';
import { ID_PATTERN } from '../../platform/ids.js';
import { iso } from '../../platform/time.js';

const ORDER = new RegExp(`^(${ID_PATTERN})-`);
const SHORTEST_HOLD = 3 * DAY;

/** How an order id says what a refund was for. */
const MARKS = { LINES: 'refund', GOODWILL: 'desk' };

/**
 * A new one for each attempt keeps it clear of the gateway's duplicate check.
 * @param {string} rideId
 * @param {Refund['reason']} [reason] For a refund.
 */
export const newOrderId = (rideId, reason) =>
  `${rideId}-${reason ? `${MARKS[reason]}-` : ''}${randomUUID().slice(0, 8)}`;

/** @param {Transaction} transaction */
export const rideIdOf = ({ orderId }) => ORDER.exec(orderId)?.[1];

/**
 * Null for one made in Braintree's panel, which keeps its sale's order id.
 * @param {Transaction} credit
 */
export const reasonOf = ({ orderId }) =>
  /** @type {Refund['reason'][]} */ (Object.keys(MARKS)).find((reason) =>
    orderId.includes(`-${MARKS[reason]}-`),
  ) ?? null;

/** @param {Transaction} transaction */
export const amountOf = ({ amount, currency }) => fromDecimal(amount, currency);

/**
 * @param {Transaction} sale
 * @param {number} placedAt
 * @returns {Hold}
 */
export const asHold = (sale, placedAt) => ({
  orderId: sale.orderId,
  transactionId: sale.id,
  amount: amountOf(sale),
  card: sale.card,
  placedAt: iso(placedAt),
  expiresAt: iso(sale.expiresAt ? Date.parse(sale.expiresAt) : placedAt + SHORTEST_HOLD),
});
