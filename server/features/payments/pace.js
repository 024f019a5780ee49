// How soon a call that failed is tried, or looked for, again.
/** @import { Refusal } from '../../services/braintree/replies.js' */
/** @import { Ride } from '../rides/record.js' */
/** @import { Call } from './calls.js' */
import { MINUTE, SECOND } from '../../../src/shared/rules/limits.js';
import { chargeSetBack, FIRST_PAUSE, OUTAGE_PAUSE, refundSetBack } from '../rides/payment.js';

// Ten times as long as the gateway takes at worst. Anything later is left to reconciliation.
export const SEARCH_FOR = 10 * MINUTE;

/** @type {(ride: Ride, call: Pick<Call, 'kind' | 'createdAt'>, reason: Refusal['reason']) => Ride} */
export const setBack = (ride, { kind, createdAt }, reason) =>
  (kind === 'refund' ? refundSetBack : chargeSetBack)(ride, reason, Date.parse(createdAt));

/**
 * Each look at an unfinished call waits as long as the call is old.
 * @param {Call} call
 * @param {number} now
 * @param {number} [longest]
 */
export const nextLook = ({ createdAt }, now, longest = OUTAGE_PAUSE) =>
  now + Math.min(Math.max(FIRST_PAUSE, now - Date.parse(createdAt)), longest);

/**
 * How much longer a call that cannot be found bars others, since it may still land. A second refund could not be
 * taken back, so only time that is known to have passed counts for one. A second hold would only be voided.
 * @param {Call} call
 * @param {number} now
 * @param {number} timeoutMs
 */
export const barsOthersFor = ({ kind, createdAt, waitedMs }, now, timeoutMs) =>
  kind === 'refund'
    ? SEARCH_FOR - waitedMs
    : timeoutMs + Math.min(timeoutMs, 10 * SECOND) - Math.max(waitedMs, now - Date.parse(createdAt));
