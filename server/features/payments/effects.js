// What the outcome of each kind of call means for its row and its ride. Pure, so that it is the same
// whether the outcome came in the reply or was searched for later, on this server or another.
/** @import { Outcome, Refusal, Transaction } from '../../services/braintree/replies.js' */
/** @import { Ride } from '../rides/record.js' */
/** @import { Call, CallResult } from './calls.js' */
import {
  captured,
  declined,
  held,
  notGivenBack,
  refunded,
  uncaptured,
  withPayment,
} from '../rides/payment.js';
import { nextPaymentStep } from '../rides/plan.js';
import { amountOf, asCapture, asHold, asRefund } from './orders.js';
import { setBack } from './pace.js';

/**
 * @typedef {Exclude<Outcome, { is: 'unknown' }>} Known For a capture or a void, `done` holds the transaction as it now stands.
 * @typedef {{ result: CallResult, ride?: Ride, stray?: string }} Effect `stray` is a hold to void.
 * @typedef {(call: Call, outcome: Known, ride: Ride | undefined, now: number) => Effect} Rule
 */

/** @param {Refusal} refusal */
export const isCardAtFault = ({ reason }) =>
  ['soft', 'hard', 'unsupported', 'authenticate', 'unverified'].includes(reason);

/**
 * @param {string} code
 * @returns {CallResult}
 */
const refused = (code) => ({ state: 'refused', code });

/**
 * @param {Ride} ride
 * @param {Transaction} sale
 */
export function needsHold(ride, sale) {
  const step = nextPaymentStep(ride);
  return (
    step?.action === 'hold' &&
    step.amount === amountOf(sale) &&
    sale.currency === ride.fare.currency &&
    sale.merchantAccountId === ride.market.merchantAccountId
  );
}

/** @type {Rule} */
function afterHold(call, outcome, found, now) {
  // A rider whose request failed was told that nothing changed, so their hold is never kept. Nor does
  // an answer count for a ride that has given the call up, or has moved to another card.
  const isCurrent =
    !call.request.riderPresent && call.state !== 'missing' && found?.paymentMethodId === call.request.cardId;
  const ride = isCurrent ? found : undefined;
  if (outcome.is === 'refused') {
    const result = refused(outcome.code);
    if (!ride) return { result };
    return {
      result,
      ride: isCardAtFault(outcome)
        ? declined(ride, now, outcome.reason)
        : setBack(ride, call, outcome.reason),
    };
  }
  const sale = outcome.transaction;
  /** @type {CallResult} */
  const result = { state: 'done', transactionId: sale.id };
  if (sale.state !== 'held' || found?.payment.hold?.transactionId === sale.id) return { result };
  if (ride && needsHold(ride, sale))
    return { result, ride: held(ride, asHold(sale, Date.parse(call.createdAt))) };
  const isWrongCurrency = ride && sale.currency !== ride.fare.currency;
  if (!isWrongCurrency) return { result, stray: sale.id };
  return {
    result: { ...result, code: 'WRONG_CURRENCY' },
    stray: sale.id,
    ride: setBack(ride, call, 'operator'),
  };
}

/** @type {Rule} */
function afterCapture(call, outcome, ride, now) {
  if (outcome.is === 'done') {
    return { result: { state: 'done' }, ride: ride && captured(ride, asCapture(outcome.transaction, now)) };
  }
  const result = refused(outcome.code);
  const hold = ride?.payment.hold;
  if (!ride || hold?.transactionId !== call.transactionId) return { result };
  if (!isCardAtFault(outcome)) return { result, ride: setBack(ride, call, outcome.reason) };
  // A hold from before the ride closed may have lapsed, or may not settle in part, and a new one
  // will do. Only when that is refused too has the card failed.
  const isFresh = hold.placedAt >= (ride.timeline[ride.status] ?? '') && hold.amount === call.request.amount;
  return { result, ride: isFresh ? declined(ride, now) : withPayment(ride, { hold: null }) };
}

/** @type {Rule} */
function afterVoid({ transactionId }, outcome, ride, now) {
  if (outcome.is === 'refused')
    return { result: refused(outcome.code), ride: ride && notGivenBack(ride, String(transactionId), 'void') };
  const sale = outcome.transaction;
  if (sale.state !== 'captured')
    return { result: { state: 'done' }, ride: ride && uncaptured(ride, sale.id) };
  // Too late to void. It may be a capture that seemed to have failed and went through after all.
  return {
    result: refused('SETTLED'),
    ride: ride && notGivenBack(captured(ride, asCapture(sale, now)), sale.id, 'void'),
  };
}

/** @type {Rule} */
function afterRefund(call, outcome, ride, now) {
  if (outcome.is === 'done') {
    return { result: { state: 'done' }, ride: ride && refunded(ride, asRefund(outcome.transaction, now)) };
  }
  const isFinal = outcome.reason === 'hard';
  return {
    result: refused(outcome.code),
    ride:
      ride &&
      (isFinal
        ? notGivenBack(ride, String(call.transactionId), 'refund')
        : setBack(ride, call, outcome.reason)),
  };
}

/** @type {Record<Call['kind'], Rule>} */
export const EFFECTS = { hold: afterHold, capture: afterCapture, void: afterVoid, refund: afterRefund };
