// What the outcome of each kind of call means for its row and its ride. Pure, so that it is the same
// whether the outcome came in the reply or was searched for later, on this server or another.
/** @import { Outcome, Refusal, Transaction } from '../../services/braintree/replies.js' */
/** @import { Ride } from '../rides/record.js' */
/** @import { Call, CallResult } from './calls.js' */
import { looksLikeSameCard } from '../../../src/shared/rules/cards.js';
import { iso } from '../../platform/time.js';
import { partsToCharge, partsToRefund } from '../rides/bill/allocation.js';
import { withMovementUndone, withRefund, withSale, withSalesMarked } from '../rides/bill/facts.js';
import { declined, held, withFreshTries, withoutHold } from '../rides/payment.js';
import { nextPaymentStep } from '../rides/plan.js';
import { amountOf, asHold, reasonOf } from './orders.js';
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
    sale.currency === ride.bill.fare.currency &&
    sale.merchantAccountId === ride.market.merchantAccountId
  );
}

/** @type {Rule} */
function afterHold(call, outcome, found, now) {
  // A rider whose request failed was told that nothing changed, so their hold is never kept. Nor does
  // an answer count for a ride that has given the call up, or has moved to another card.
  const isCurrent =
    !call.request.riderPresent && call.state !== 'missing' && found?.payment.methodId === call.request.cardId;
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
  const isWrongCurrency = ride && sale.currency !== ride.bill.fare.currency;
  if (!isWrongCurrency) return { result, stray: sale.id };
  return {
    result: { ...result, code: 'WRONG_CURRENCY' },
    stray: sale.id,
    ride: setBack(ride, call, 'operator'),
  };
}

/**
 * Gives the very ride if it has the sale already.
 * @param {Ride} ride
 * @param {Transaction} sale
 * @param {number} at
 * @param {Parameters<typeof withSale>[2]} parts
 */
export function captured(ride, sale, at, parts) {
  const sold = withSale(
    ride,
    { transactionId: sale.id, amount: amountOf(sale), card: sale.card, at: iso(at) },
    parts,
  );
  if (sold === ride) return ride;
  return withFreshTries(ride.payment.hold?.transactionId === sale.id ? withoutHold(sold) : sold);
}

/**
 * @param {Ride} ride
 * @param {Transaction} sale
 * @param {Call} call
 */
export const partsPaidBy = (ride, sale, { request }) =>
  (request.amount === amountOf(sale) && request.parts) || partsToCharge(ride, amountOf(sale));

/** @type {Rule} */
function afterCapture(call, outcome, ride, now) {
  if (outcome.is === 'done') {
    const sale = outcome.transaction;
    return {
      result: { state: 'done' },
      ride: ride && captured(ride, sale, now, partsPaidBy(ride, sale, call)),
    };
  }
  const result = refused(outcome.code);
  const hold = ride?.payment.hold;
  if (!ride || hold?.transactionId !== call.transactionId) return { result };
  if (!isCardAtFault(outcome)) return { result, ride: setBack(ride, call, outcome.reason) };
  // A hold from before the ride closed may have lapsed, or may not settle in part, and a new one
  // will do. Only when that is refused too has the card failed.
  const isFresh = hold.placedAt >= (ride.closedAt ?? '') && hold.amount === call.request.amount;
  return { result, ride: withoutHold(isFresh ? declined(ride, now) : ride) };
}

/** @type {Rule} */
function afterVoid(call, outcome, ride, now) {
  /** @param {Ride} current */
  const unvoidable = (current) =>
    withSalesMarked(current, ({ transactionId }) => transactionId === call.transactionId, {
      refuses: 'void',
    });
  if (outcome.is === 'refused') return { result: refused(outcome.code), ride: ride && unvoidable(ride) };
  const sale = outcome.transaction;
  if (sale.state !== 'captured') {
    return {
      result: { state: 'done' },
      ride: ride && withMovementUndone(ride, 'sales', sale.id, { at: iso(now), why: 'VOIDED' }),
    };
  }
  // Too late to void. It may be a capture that seemed to have failed and went through after all.
  return {
    result: refused('SETTLED'),
    ride: ride && unvoidable(captured(ride, sale, now, partsPaidBy(ride, sale, call))),
  };
}

/** @type {Rule} */
function afterRefund(call, outcome, ride, now) {
  const result = outcome.is === 'done' ? { state: /** @type {const} */ ('done') } : refused(outcome.code);
  if (!ride) return { result };
  const saleId = String(call.transactionId);
  const sale = ride.bill.sales.find(({ transactionId }) => transactionId === saleId);
  if (outcome.is === 'done') {
    const credit = outcome.transaction;
    const [amount, reason] = [amountOf(credit), reasonOf(credit) ?? 'GOODWILL'];
    const parts = call.request.parts ?? partsToRefund(ride, sale, amount, reason);
    return {
      result,
      ride: withRefund(ride, {
        transactionId: credit.id,
        saleId,
        amount,
        parts,
        reason,
        at: iso(now),
        via: 'CARD',
      }),
    };
  }
  if (outcome.reason !== 'hard' || !sale) return { result, ride: setBack(ride, call, outcome.reason) };
  // A card that refuses for good is not tried again by way of another sale.
  return {
    result,
    ride: withSalesMarked(ride, ({ card }) => looksLikeSameCard(card, sale.card), { refuses: 'refund' }),
  };
}

/** @type {Record<Call['kind'], Rule>} */
export const EFFECTS = { hold: afterHold, capture: afterCapture, void: afterVoid, refund: afterRefund };
