/** @import { RefundPlan } from './bill/allocation.js' */
/** @import { Parts, Sale } from './bill/record.js' */
/** @import { Hold, Ride } from './record.js' */
import { DAY } from '../../../src/shared/rules/limits.js';
import { isOpen } from '../../../src/shared/rules/status.js';
import { leftOf, nextRefund, partsToCharge } from './bill/allocation.js';
import { awaitsItsEnding, balanceOf, endedBeforeRestore, mayHaveEnded, standing } from './bill/balance.js';
import { areAllExtras, totalOf } from './bill/parts.js';

/**
 * @typedef {{ action: 'release', at: number }
 *   | { action: 'hold', at: number, amount: number }
 *   | { action: 'capture', at: number, amount: number, parts: Parts, hold: Hold }
 *   | { action: 'void', at: number, sale: Sale }
 *   | { action: 'refund', at: number } & RefundPlan} PaymentStep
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
 * A hold that will still be good at the pickup goes only once its successor stands.
 * @param {Ride} ride
 * @returns {PaymentStep | null}
 */
function securing(ride) {
  const { hold } = ride.payment;
  const { pickupAt } = ride.schedule;
  const renewAt = Date.parse(pickupAt) - DAY;
  if (awaitsItsEnding(ride) || mayHaveEnded(ride)) return null;
  if (hold && (holdCovers(hold, pickupAt) || Date.parse(hold.placedAt) >= renewAt)) return null;
  return hold && hold.expiresAt <= pickupAt
    ? { action: 'release', at: AT_ONCE }
    : holding(ride, ride.bill.fare.total, renewAt);
}

/**
 * An unsettled sale cannot be refunded, only voided whole, after which the right amount is sold anew.
 * That is quicker for the rider, but the fare is not put at risk for it.
 * @param {Ride} ride
 * @param {RefundPlan} refund
 */
function isBetterVoided(ride, { sale, amount, reason }) {
  const isUntouched = totalOf(leftOf(ride.bill, sale)) === sale.amount;
  const canSellAnew = balanceOf(ride).goodwill.pending === 0 && !endedBeforeRestore(ride);
  return (
    reason === 'LINES' &&
    sale.refuses === null &&
    areAllExtras(sale.parts) &&
    isUntouched &&
    (amount === sale.amount || canSellAnew)
  );
}

/**
 * @param {Ride} ride
 * @returns {PaymentStep | null}
 */
function givingBack(ride) {
  const willing = standing(ride.bill.sales).filter(({ refuses }) => refuses !== 'refund');
  const refund = nextRefund(ride, willing);
  if (!refund) return null;
  const { refundWait } = ride.payment;
  const at = refundWait ? Date.parse(refundWait.retryAt) : AT_ONCE;
  return isBetterVoided(ride, refund)
    ? { action: 'void', sale: refund.sale, at }
    : { action: 'refund', ...refund, at };
}

/**
 * @param {Ride} ride
 * @returns {PaymentStep | null}
 */
function collecting(ride) {
  const { hold } = ride.payment;
  const { due } = balanceOf(ride);
  if (!hold) return holding(ride, due, AT_ONCE);
  const amount = Math.min(due, hold.amount);
  return { action: 'capture', hold, amount, parts: partsToCharge(ride, amount), at: AT_ONCE };
}

/**
 * What the gateway should do next for a ride, and from when: once it has ended, what is owed less what
 * is paid. It depends on the ride alone, so work that was cut off at any point carries on by asking again.
 * @param {Ride} ride
 * @returns {PaymentStep | null}
 */
export function nextPaymentStep(ride) {
  const { hold, pausedUntil } = ride.payment;
  if (!isOpen(ride.status) && balanceOf(ride).due === 0)
    return hold && balanceOf(ride).heldBack === 0 ? { action: 'release', at: AT_ONCE } : givingBack(ride);
  const step = isOpen(ride.status) ? securing(ride) : collecting(ride);
  return step && pausedUntil ? { ...step, at: Math.max(step.at, Date.parse(pausedUntil)) } : step;
}

/**
 * Money should go back to the rider, and the gateway will not have it.
 * @param {Ride} ride
 */
export const isRefundRefused = (ride) => balanceOf(ride).refundPending > 0 && !givingBack(ride);

/** @param {Ride} ride */
export function isSettled(ride) {
  const { due, refundPending, isInReview } = balanceOf(ride);
  return !isOpen(ride.status) && due + refundPending === 0 && !isInReview && !ride.payment.hold;
}
