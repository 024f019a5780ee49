// A transaction's order id starts with its ride's id, which is how a lost reply or a restored backup finds it.
/** @import { Transaction } from '../../services/braintree/replies.js' */
/** @import { Capture, Hold } from '../rides/record.js' */
import { randomUUID } from 'node:crypto';
import { DAY } from '../../../src/shared/rules/limits.js';
import { fromDecimal } from '../../../src/shared/rules/money.js';
import { ID_PATTERN } from '../../platform/http/input.js';
import { iso } from '../../platform/time.js';

const ORDER = new RegExp(`^(${ID_PATTERN})-`);
const SHORTEST_HOLD = 3 * DAY;

/**
 * A new one for each attempt keeps it clear of the gateway's duplicate check.
 * @param {string} rideId
 * @param {'hold' | 'refund' | 'desk'} kind `refund` is a correction, and `desk` the operator's refund.
 */
export const newOrderId = (rideId, kind) =>
  `${rideId}-${kind === 'hold' ? '' : `${kind}-`}${randomUUID().slice(0, 8)}`;

/** @param {Transaction} transaction */
export const rideIdOf = ({ orderId }) => ORDER.exec(orderId)?.[1];

/** @param {Transaction} credit One made in Braintree's panel keeps its sale's order id. */
export const isOwnRefund = ({ orderId }) => orderId.includes('-refund-');

/** @param {{ orderId?: string }} refund */
export const isDeskRefund = ({ orderId = '' }) => orderId.includes('-desk-');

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

/**
 * @param {Transaction} sale
 * @param {number} at
 * @returns {Capture}
 */
export const asCapture = (sale, at) => ({
  transactionId: sale.id,
  amount: amountOf(sale),
  card: sale.card,
  at: iso(at),
});

/**
 * @param {Transaction} credit
 * @param {number} at
 * @returns {import('../rides/record.js').RideRefund}
 */
export const asRefund = (credit, at) => ({
  transactionId: credit.id,
  refundedId: credit.refundedId ?? credit.id,
  amount: amountOf(credit),
  at: iso(at),
  kind: isOwnRefund(credit) ? 'CORRECTION' : 'OPERATOR',
  ...(isDeskRefund(credit) && { byDesk: true }),
});
