// How soon a call that failed is tried, or looked for, again.
/** @import { Refusal } from '../../services/braintree/replies.js' */
/** @import { Ride } from '../rides/record.js' */
/** @import { Call } from './calls.js' */
import { HOUR, MINUTE, SECOND } from '../../../src/shared/rules/limits.js';
import { iso } from '../../platform/time.js';
import { withPayment } from '../rides/payment.js';
import { isDeskRefund } from './orders.js';

const FIRST_PAUSE = 2 * SECOND;
// Nothing but trying shows that an outage is over, so it is tried once a minute for as long as it lasts.
const OUTAGE_PAUSE = MINUTE;
const QUICK_TRIES = 15;

// Ten times as long as the gateway takes at worst. Anything later is left to reconciliation.
export const SEARCH_FOR = 10 * MINUTE;

/**
 * @param {Ride} ride
 * @param {Call} call
 * @param {Refusal['reason']} reason
 */
function deskRefundSetBack(ride, { createdAt }, reason) {
  const { promised } = ride.payment;
  if (!promised) return ride;
  const pause = Math.min(FIRST_PAUSE * 2 ** promised.tries, reason === 'outage' ? OUTAGE_PAUSE : HOUR);
  const retryAt = iso(Date.parse(createdAt) + pause);
  const waitsOn = reason === 'unsettled' ? 'unsettled' : 'failing';
  return withPayment(ride, { promised: { ...promised, tries: promised.tries + 1, retryAt, waitsOn } });
}

/**
 * The pause counts from when the call was sent, since a search for it may have taken longer already.
 * @param {Ride} ride
 * @param {Call} call
 * @param {Refusal['reason']} reason
 */
export function setBack(ride, call, reason) {
  if (isDeskRefund(call.request)) return deskRefundSetBack(ride, call, reason);
  const { setbacks } = ride.payment;
  const waitsLong = reason === 'unsettled' || (reason !== 'outage' && setbacks >= QUICK_TRIES);
  const pause = waitsLong ? HOUR : Math.min(FIRST_PAUSE * 2 ** setbacks, OUTAGE_PAUSE);
  return withPayment(ride, { setbacks: setbacks + 1, pausedUntil: iso(Date.parse(call.createdAt) + pause) });
}

/**
 * Each look at an unfinished call waits as long as the call is old.
 * @param {Call} call
 * @param {number} now
 * @param {number} [longest]
 */
export const nextLook = ({ createdAt }, now, longest = OUTAGE_PAUSE) =>
  now + Math.min(Math.max(FIRST_PAUSE, now - Date.parse(createdAt)), longest);

/**
 * Until then a call that cannot be found may still land, so nothing starts beside it. A second hold
 * would only be voided, but a second refund could not be taken back.
 * @param {Call} call
 * @param {number} timeoutMs
 */
export const mayLandUntil = ({ kind, createdAt }, timeoutMs) =>
  Date.parse(createdAt) + (kind === 'refund' ? SEARCH_FOR : timeoutMs + Math.min(timeoutMs, 10 * SECOND));
