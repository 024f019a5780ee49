// Makes a ride agree with what the gateway holds for it. The gateway does not go back in time with a
// restore, and people can act on it directly, so where the two differ it is right.
/** @import { Transaction } from '../../services/braintree/replies.js' */
/** @import { Ride } from '../rides/record.js' */
/** @import { Call } from './calls.js' */
import { isOpen } from '../../../src/shared/rules/status.js';
import { amountCollected, knownTotal } from '../rides/charge.js';
import { movedTo } from '../rides/lifecycle.js';
import { captured, declined, held, refunded, uncaptured, withPayment } from '../rides/payment.js';
import { isUnfinished } from './calls.js';
import { needsHold } from './effects.js';
import { asCapture, asHold, asRefund, isOwnRefund } from './orders.js';

/**
 * @param {Call} call
 * @param {Transaction} transaction
 */
const isAbout = ({ transactionId, request }, { id, orderId }) =>
  transactionId === id || request.orderId === orderId;

/**
 * A transaction that an unfinished call will account for is left to that call.
 * @param {Call[]} calls
 * @param {Transaction} transaction
 */
export const isInHand = (calls, transaction) =>
  calls.some((call) => isUnfinished(call) && isAbout(call, transaction));

/**
 * @param {Ride} ride
 * @param {Transaction} sale
 * @param {Call[]} calls
 * @param {number} now
 */
function withSale(ride, sale, calls, now) {
  const { hold, captures } = ride.payment;
  const at = Math.min(Date.parse(sale.updatedAt), now);
  const isBeingVoided = calls.some(
    (call) => call.kind === 'void' && isUnfinished(call) && isAbout(call, sale),
  );
  if (isBeingVoided || sale.state === 'held' || sale.state === 'pending') return ride;
  if (sale.state === 'captured') {
    const isRestored = !calls.some((call) => call.kind === 'capture' && isAbout(call, sale));
    return captured(ride, { ...asCapture(sale, at), ...(isRestored && { isRestored }) });
  }
  if (hold?.transactionId === sale.id) return withPayment(ride, { hold: null });
  if (!captures.some(({ transactionId }) => transactionId === sale.id)) return ride;
  // Someone who voids a capture in the panel means the rider to keep the money.
  return sale.state === 'voided'
    ? refunded(ride, asRefund(sale, at))
    : declined(uncaptured(ride, sale.id), now);
}

/**
 * @param {Ride} ride
 * @param {Transaction} credit
 * @param {number} now
 */
function withCredit(ride, credit, now) {
  if (credit.state === 'captured')
    return refunded(ride, asRefund(credit, Math.min(Date.parse(credit.createdAt), now)));
  const refunds = ride.payment.refunds.filter(({ transactionId }) => transactionId !== credit.id);
  return refunds.length === ride.payment.refunds.length ? ride : withPayment(ride, { refunds });
}

/**
 * Only a completion captures the whole fare, and only a fee the base fare. Any other amount follows
 * an edit that was lost, and says nothing of how the ride ended.
 * @param {Ride} ride
 * @returns {Ride}
 */
function withLostEnding(ride) {
  const [first] = ride.payment.captures;
  if (!isOpen(ride.status) || !first) return ride;
  const at = Date.parse(first.at);
  if (first.amount === ride.fare.total) return movedTo(ride, 'COMPLETED', at);
  return first.amount === ride.fare.baseFare
    ? { ...movedTo(ride, 'CANCELLED', at), cancelFee: first.amount }
    : ride;
}

/**
 * Holds the receipt to what was taken, so that nothing is given back or taken again for want of the
 * events that explained it.
 * @param {Ride} ride
 * @param {boolean} wasCorrected
 */
function withReceiptAsCharged(ride, wasCorrected) {
  const [total, known] = [amountCollected(ride), knownTotal(ride)];
  const differs = total > known || (total < known && (wasCorrected || isOpen(ride.status)));
  return differs ? withPayment(ride, { asCharged: { total, isAbove: total > known } }) : ride;
}

/**
 * @param {Ride} before
 * @param {Transaction[]} ledger The ride's transactions, oldest first.
 * @param {Call[]} calls
 * @param {number} now
 * @returns {{ ride: Ride, strays: Transaction[] }} `ride` is `before` if they agree. Strays are holds to void.
 */
export function adopt(before, ledger, calls, now) {
  let ride = before;
  /** @type {Transaction[]} Money that a server moved, in calls that this database has no row for. */
  const forgotten = [];
  for (const transaction of ledger) {
    const isSale = transaction.type === 'sale';
    const next = isSale ? withSale(ride, transaction, calls, now) : withCredit(ride, transaction, now);
    const isRecorded = calls.some(
      (call) => call.kind === (isSale ? 'capture' : 'refund') && isAbout(call, transaction),
    );
    if (
      next !== ride &&
      transaction.state === 'captured' &&
      !isRecorded &&
      (isSale || isOwnRefund(transaction))
    ) {
      forgotten.push(transaction);
    }
    ride = next;
  }
  if (forgotten.length > 0) {
    ride = withReceiptAsCharged(
      withLostEnding(ride),
      forgotten.some(({ type }) => type === 'credit'),
    );
  }

  const strays = [];
  for (const sale of ledger) {
    if (sale.state !== 'held' || ride.payment.hold?.transactionId === sale.id || isInHand(calls, sale))
      continue;
    if (needsHold(ride, sale)) ride = held(ride, asHold(sale, Date.parse(sale.createdAt)));
    else strays.push(sale);
  }
  return { ride, strays };
}
