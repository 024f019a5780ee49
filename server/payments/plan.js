/** @import { Hold, Ride } from '../rides/record.js' */
import { DAY, HOUR, MINUTE } from '../../src/shared/rules/limits.js';
import { isOpen } from '../../src/shared/rules/status.js';
import { iso } from '../time.js';
import { amountOwed } from './charge.js';

/**
 * @typedef {{ action: 'release', at: number }
 *   | { action: 'authorize', at: number, amount: number }
 *   | { action: 'capture', at: number, amount: number, hold: Hold }} PaymentStep
 */

// Card networks fine merchants who keep retrying a declined card.
const RETRY_PAUSES = [10 * MINUTE, HOUR, 6 * HOUR, DAY, DAY, DAY, 3 * DAY, 7 * DAY];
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
function authorization({ payment: { declines, retryAt } }, amount, notBefore) {
  if (declines === 0) return { action: 'authorize', amount, at: notBefore };
  return retryAt ? { action: 'authorize', amount, at: Math.max(notBefore, Date.parse(retryAt)) } : null;
}

/**
 * What the gateway should do next for a ride, and from when. It depends on the ride alone, so work
 * that was cut off at any point carries on by asking again.
 * @param {Ride} ride
 * @returns {PaymentStep | null}
 */
export function nextPaymentStep(ride) {
  const { hold } = ride.payment;
  if (isOpen(ride.status)) {
    const renewAt = Date.parse(ride.pickupAt) - DAY;
    if (!hold) return authorization(ride, ride.fare.total, renewAt);
    const willLapse = !holdCovers(hold, ride.pickupAt) && Date.parse(hold.placedAt) < renewAt;
    return willLapse ? { action: 'release', at: AT_ONCE } : null;
  }
  const owed = amountOwed(ride);
  if (owed <= 0) return hold && { action: 'release', at: AT_ONCE };
  if (hold) return { action: 'capture', hold, amount: Math.min(owed, hold.amount), at: AT_ONCE };
  return authorization(ride, owed, AT_ONCE);
}

/** @param {Ride} ride */
export const isSettled = (ride) => !isOpen(ride.status) && !ride.payment.hold && amountOwed(ride) <= 0;

/**
 * @param {Ride} ride
 * @param {Partial<Ride['payment']>} changes
 * @returns {Ride}
 */
export const withPayment = (ride, changes) => ({ ...ride, payment: { ...ride.payment, ...changes } });

export const NO_DECLINES = { declines: 0, retryAt: null };

/**
 * @param {Ride} ride
 * @param {number} now
 */
export function declined(ride, now) {
  const pause = RETRY_PAUSES.at(ride.payment.declines);
  return withPayment(ride, {
    hold: null,
    declines: ride.payment.declines + 1,
    retryAt: pause ? iso(now + pause) : null,
  });
}

/**
 * @param {Ride} ride
 * @param {Hold} hold
 * @param {number} amount
 * @param {number} now
 */
export function captured(ride, { transactionId, card }, amount, now) {
  const { hold, captures } = ride.payment;
  if (captures.some((capture) => capture.transactionId === transactionId)) return ride;
  return withPayment(ride, {
    ...NO_DECLINES,
    hold: hold?.transactionId === transactionId ? null : hold,
    captures: [...captures, { transactionId, amount, card, at: iso(now) }],
  });
}
