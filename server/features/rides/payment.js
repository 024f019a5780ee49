// The one module that writes a ride's card, its hold, and how tries at the gateway have gone.
/** @import { Refusal } from '../../services/braintree/replies.js' */
/** @import { Card } from '../cards/cards.js' */
/** @import { Hold, Payment, Ride } from './record.js' */
import { DAY, HOUR, MINUTE, SECOND } from '../../../src/shared/rules/limits.js';
import { isOpen } from '../../../src/shared/rules/status.js';
import { iso } from '../../platform/time.js';
import { CATCH_UP } from '../../platform/uptime.js';
import { balanceOf } from './bill/balance.js';
import { paymentStatusOf } from './bill/charge.js';

// Card networks fine merchants who keep retrying a declined card.
const RETRY_PAUSES = [10 * MINUTE, HOUR, 6 * HOUR, DAY, DAY, DAY, 3 * DAY, 7 * DAY];
export const FIRST_PAUSE = 2 * SECOND;
/** Nothing but trying shows that an outage is over, so it is tried this often for as long as it lasts. */
export const OUTAGE_PAUSE = MINUTE;
const QUICK_TRIES = 15;

const NO_SETBACKS = { setbacks: 0, pausedUntil: null };
const FRESH_START = { declines: 0, retryAt: null, needsAuthentication: false, failure: null, ...NO_SETBACKS };

/** @type {(ride: Ride, changes: Partial<Payment>) => Ride} */
const withPayment = (ride, changes) => ({ ...ride, payment: { ...ride.payment, ...changes } });

/**
 * The ride keeps the card's face, so that its receipt outlives it.
 * @param {Card} card
 */
const fieldsOf = ({ id, brand, last4, expMonth, expYear }) => ({
  methodId: id,
  card: { brand, last4 },
  cardExpiry: { expMonth, expYear },
  remindedOfCard: false,
});

/** @type {(card: Card, hold: Hold) => Payment} */
export const newPayment = (card, hold) =>
  Object.assign(fieldsOf(card), { hold, refundWait: null }, FRESH_START);

/** @type {(ride: Ride, card: Card) => Ride} */
export const withCard = (ride, card) =>
  card.id === ride.payment.methodId ? ride : withPayment(ride, fieldsOf(card));

/** @param {Ride} ride */
export const remindedOfCard = (ride) => withPayment(ride, { remindedOfCard: true });

/** @param {Ride} ride */
export const withFreshTries = (ride) => withPayment(ride, FRESH_START);

/**
 * What is owed once a ride ends is asked for afresh, though never of a card that is barred.
 * @param {Ride} ride
 */
export function withTriesAfterEnding(ride) {
  const { declines, retryAt } = ride.payment;
  return withPayment(ride, declines > 0 && retryAt === null ? { failure: null } : FRESH_START);
}

/**
 * On a closed ride the declines stand until money moves, or refused captures would never give up.
 * @type {(ride: Ride, hold: Hold) => Ride}
 */
export const held = (ride, hold) =>
  withPayment(ride, { hold, ...(isOpen(ride.status) ? FRESH_START : NO_SETBACKS) });

/** @param {Ride} ride */
export const withoutHold = (ride) => withPayment(ride, { hold: null });

/**
 * A hold that the ride has stays with it.
 * @param {Ride} ride
 * @param {number} now
 * @param {Refusal['reason']} [reason] Only a soft decline is tried again.
 */
export function declined(ride, now, reason = 'soft') {
  const pause = reason === 'soft' ? RETRY_PAUSES.at(ride.payment.declines) : undefined;
  return withPayment(ride, {
    ...NO_SETBACKS,
    declines: ride.payment.declines + 1,
    retryAt: pause ? iso(now + pause) : null,
    needsAuthentication: reason === 'authenticate' || reason === 'unverified',
  });
}

/**
 * A hold or capture failed through no fault of the card.
 * @param {Ride} ride
 * @param {Refusal['reason']} reason
 * @param {number} sentAt The pause counts from then, since a search for the call may have taken longer already.
 */
export function chargeSetBack(ride, reason, sentAt) {
  const { setbacks } = ride.payment;
  const waitsLong = reason !== 'outage' && setbacks >= QUICK_TRIES;
  const pause = waitsLong ? HOUR : Math.min(FIRST_PAUSE * 2 ** setbacks, OUTAGE_PAUSE);
  return withPayment(ride, { setbacks: setbacks + 1, pausedUntil: iso(sentAt + pause) });
}

/** @type {typeof chargeSetBack} */
export function refundSetBack(ride, reason, sentAt) {
  const failures = reason === 'unsettled' ? 0 : (ride.payment.refundWait?.failures ?? 0) + 1;
  const longest = reason === 'outage' ? OUTAGE_PAUSE : HOUR;
  const pause = failures === 0 ? longest : Math.min(FIRST_PAUSE * 2 ** (failures - 1), longest);
  return withPayment(ride, { refundWait: { failures, retryAt: iso(sentAt + pause) } });
}

/** @param {Ride} ride */
export const withFailureAtDesk = (ride) =>
  withPayment(ride, { failure: ride.payment.failure && { ...ride.payment.failure, isWithDesk: true } });

/**
 * A refund whose amount has changed is tried at once. After a restore, dispatch first has time to resend all its
 * claims, since one of the older ones may be lower than its last.
 * @param {Ride} before
 * @param {Ride} ride
 * @param {number} now
 */
function withRefundTimed(before, ride, now) {
  const { refundPending } = balanceOf(ride);
  if (refundPending > 0 && refundPending === balanceOf(before).refundPending) return ride;
  const awaitsResending =
    refundPending > 0 &&
    ride.bill.claims !== before.bill.claims &&
    ride.bill.sales.some(({ mail }) => mail === 'BEFORE_RESTORE');
  if (awaitsResending)
    return withPayment(ride, { refundWait: { failures: 0, retryAt: iso(now + CATCH_UP) } });
  return ride.payment.refundWait ? withPayment(ride, { refundWait: null }) : ride;
}

/**
 * Also notes when the rider is first asked for another card.
 * @param {Ride} before
 * @param {Ride} after
 * @param {number} now
 */
export function withTriesTimed(before, after, now) {
  const ride = withRefundTimed(before, after, now);
  if (ride.payment.failure) return balanceOf(ride).due === 0 ? withPayment(ride, { failure: null }) : ride;
  return paymentStatusOf(ride) === 'FAILED'
    ? withPayment(ride, { failure: { since: iso(now), isWithDesk: false } })
    : ride;
}
