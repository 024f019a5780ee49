/** @import { Capture, Hold, Ride } from './record.js' */
import { DAY } from '../../../src/shared/rules/limits.js';
import { sumOf } from '../../../src/shared/rules/money.js';
import { isOpen } from '../../../src/shared/rules/status.js';
import {
  amountCollected,
  amountOwed,
  amountPaid,
  awaitsItsEnding,
  hasExtrasInReview,
  refundPending,
  totalOf,
} from './charge.js';

/**
 * @typedef {{ action: 'release', at: number }
 *   | { action: 'hold', at: number, amount: number }
 *   | { action: 'capture', at: number, amount: number, hold: Hold }
 *   | { action: 'void', at: number, capture: Capture }
 *   | { action: 'refund', at: number, amount: number, capture: Capture, byDesk?: boolean }} PaymentStep
 */

const AT_ONCE = 0;

/**
 * @param {Hold} hold
 * @param {string} pickupAt
 */
export const holdCovers = (hold, pickupAt) => Date.parse(hold.expiresAt) >= Date.parse(pickupAt) + DAY;

/**
 * @param {Ride} ride
 * @param {number} amount
 * @param {number} notBefore
 * @returns {PaymentStep | null}
 */
function holding({ payment: { declines, retryAt } }, amount, notBefore) {
  if (declines === 0) return { action: 'hold', amount, at: notBefore };
  return retryAt ? { action: 'hold', amount, at: Math.max(notBefore, Date.parse(retryAt)) } : null;
}

/**
 * @param {Ride} ride
 * @param {Capture} capture
 */
const leftOf = ({ payment }, { amount, transactionId }) =>
  amount - sumOf(payment.refunds.filter(({ refundedId }) => refundedId === transactionId));

/**
 * @param {Ride} ride
 * @param {Capture[]} captures
 */
const lastRefundable = (ride, captures) =>
  captures.findLast((each) => each.refuses !== 'refund' && leftOf(ride, each) > 0);

/**
 * @param {Ride} ride
 * @returns {PaymentStep | null}
 */
export function deskRefundStep(ride) {
  const pending = refundPending(ride);
  if (pending === 0) return null;
  const { captures } = ride.payment;
  // One line on the rider's statement, where one sale can bear it.
  const bearing = captures.filter((each) => leftOf(ride, each) >= pending);
  // A correction that is still owed can only come out of the extras' sale, so that one goes last.
  const preferred = amountOwed(ride) < 0 ? captures.toReversed() : bearing;
  const capture = lastRefundable(ride, preferred) ?? lastRefundable(ride, captures);
  if (!capture) return null;
  const retryAt = ride.payment.promised?.retryAt;
  const at = retryAt ? Date.parse(retryAt) : AT_ONCE;
  return { action: 'refund', byDesk: true, capture, amount: Math.min(pending, leftOf(ride, capture)), at };
}

/**
 * An unsettled sale cannot be refunded, only voided whole, after which the right amount is sold anew.
 * That is quicker for the rider, but the fare is not put at risk for it.
 * @param {Ride} ride
 * @param {number} excess
 * @returns {PaymentStep | null}
 */
function givingBack(ride, excess) {
  const { captures } = ride.payment;
  const fare = Math.min(totalOf(ride), ride.fare.total);
  // The fare's own sale is never touched: if the extras' has nothing left, the operator has refunded it.
  const beyondFare = captures[0].amount > fare ? captures : captures.slice(1);
  const capture = lastRefundable(ride, beyondFare);
  if (!capture) return null;
  const sparesFare = amountCollected(ride) - capture.amount >= fare;
  return sparesFare && !capture.refuses && leftOf(ride, capture) === capture.amount
    ? { action: 'void', capture, at: AT_ONCE }
    : { action: 'refund', capture, amount: Math.min(excess, leftOf(ride, capture)), at: AT_ONCE };
}

/**
 * @param {Ride} ride
 * @returns {PaymentStep | null}
 */
function stepNeeded(ride) {
  const { hold } = ride.payment;
  if (awaitsItsEnding(ride)) return null;
  if (isOpen(ride.status)) {
    const renewAt = Date.parse(ride.pickupAt) - DAY;
    if (!hold) return holding(ride, ride.fare.total, renewAt);
    const willLapse = !holdCovers(hold, ride.pickupAt) && Date.parse(hold.placedAt) < renewAt;
    return willLapse ? { action: 'release', at: AT_ONCE } : null;
  }
  const owed = amountOwed(ride);
  if (owed > 0) {
    return hold
      ? { action: 'capture', hold, amount: Math.min(owed, hold.amount), at: AT_ONCE }
      : holding(ride, owed, AT_ONCE);
  }
  if (hold) return { action: 'release', at: AT_ONCE };
  return owed < 0 ? givingBack(ride, -owed) : null;
}

/**
 * What the gateway should do next for a ride, and from when. It depends on the ride alone, so work
 * that was cut off at any point carries on by asking again.
 * @param {Ride} ride
 * @returns {PaymentStep | null}
 */
export function nextPaymentStep(ride) {
  const step = stepNeeded(ride);
  const { pausedUntil } = ride.payment;
  const paced = step && pausedUntil ? { ...step, at: Math.max(step.at, Date.parse(pausedUntil)) } : step;
  const refund = deskRefundStep(ride);
  return refund && refund.at < (paced?.at ?? Infinity) ? refund : paced;
}

/**
 * Money should go back to the rider, and the gateway will not have it.
 * @param {Ride} ride
 */
export const isRefundRefused = (ride) =>
  (refundPending(ride) > 0 && !deskRefundStep(ride)) ||
  (amountPaid(ride) > totalOf(ride) && !awaitsItsEnding(ride) && !stepNeeded(ride));

/** @param {Ride} ride */
export const isSettled = (ride) =>
  !isOpen(ride.status) &&
  amountOwed(ride) <= 0 &&
  amountPaid(ride) <= totalOf(ride) &&
  !stepNeeded(ride) &&
  refundPending(ride) === 0 &&
  !hasExtrasInReview(ride);
