// What each answer of the gateway does to a ride.
/** @import { Capture, Hold, Payment, Ride, RideRefund } from './record.js' */
import { DAY, HOUR, MINUTE } from '../../../src/shared/rules/limits.js';
import { isOpen } from '../../../src/shared/rules/status.js';
import { iso } from '../../platform/time.js';
import { knownTotal, refundPending } from './charge.js';

// Card networks fine merchants who keep retrying a declined card.
const RETRY_PAUSES = [10 * MINUTE, HOUR, 6 * HOUR, DAY, DAY, DAY, 3 * DAY, 7 * DAY];

const NO_SETBACKS = { setbacks: 0, pausedUntil: null };
export const FRESH_START = { declines: 0, retryAt: null, needsAuthentication: false, ...NO_SETBACKS };

/**
 * @param {Ride} ride
 * @param {Partial<Payment>} changes
 * @returns {Ride}
 */
export const withPayment = (ride, changes) => ({ ...ride, payment: { ...ride.payment, ...changes } });

/**
 * On a closed ride the declines stand until money moves, or refused captures would never give up.
 * @param {Ride} ride
 * @param {Hold} hold
 */
export const held = (ride, hold) =>
  withPayment(ride, { hold, ...(isOpen(ride.status) ? FRESH_START : NO_SETBACKS) });

/**
 * @param {Ride} ride
 * @param {number} now
 * @param {import('../../services/braintree/replies.js').Refusal['reason']} [reason] Only a soft decline is tried again.
 */
export function declined(ride, now, reason = 'soft') {
  const pause = reason === 'soft' ? RETRY_PAUSES.at(ride.payment.declines) : undefined;
  return withPayment(ride, {
    ...NO_SETBACKS,
    hold: null,
    declines: ride.payment.declines + 1,
    retryAt: pause ? iso(now + pause) : null,
    needsAuthentication: reason === 'authenticate' || reason === 'unverified',
  });
}

/**
 * @param {Ride} ride
 * @param {Capture} capture
 */
export function captured(ride, capture) {
  const { hold, captures } = ride.payment;
  if (captures.some(({ transactionId }) => transactionId === capture.transactionId)) return ride;
  return withPayment(ride, {
    ...FRESH_START,
    hold: hold?.transactionId === capture.transactionId ? null : hold,
    captures: [...captures, capture],
  });
}

/**
 * @param {Ride} ride
 * @param {string} id
 */
export const uncaptured = (ride, id) =>
  withPayment(ride, { captures: ride.payment.captures.filter(({ transactionId }) => transactionId !== id) });

/**
 * @param {Ride} ride
 * @param {string} id
 * @param {Capture['refuses']} refuses
 */
export const notGivenBack = (ride, id, refuses) =>
  withPayment(ride, {
    captures: ride.payment.captures.map((capture) =>
      capture.transactionId === id ? { ...capture, refuses } : capture,
    ),
  });

/** @param {number} amount */
export const promiseOf = (amount) => ({ amount, tries: 0, retryAt: null, waitsOn: null });

/**
 * @param {Ride} ride
 * @param {RideRefund} refund
 */
export function refunded(ride, refund) {
  const { refunds } = ride.payment;
  if (refunds.some(({ transactionId }) => transactionId === refund.transactionId)) return ride;
  const left = refundPending(ride) - refund.amount;
  // With less of the sale left, a refund that was refused as too large is worth another try.
  const reopened = notGivenBack(ride, refund.refundedId, 'void');
  return withPayment(reopened, {
    refunds: [...refunds, refund],
    ...(refund.byDesk ? { promised: left > 0 ? promiseOf(left) : null } : NO_SETBACKS),
  });
}

/**
 * A receipt is held to what the gateway took only until dispatch's events account for it.
 * @param {Ride} ride
 */
export function unlessExplained(ride) {
  const { asCharged } = ride.payment;
  if (!asCharged || isOpen(ride.status)) return ride;
  const known = knownTotal(ride);
  const isExplained = asCharged.isAbove ? known >= asCharged.total : known <= asCharged.total;
  return isExplained ? withPayment(ride, { asCharged: null }) : ride;
}
