// Turns a call's outcome into a commit, and finds the outcome of a call that got no answer.
/** @import { Context } from '../../context.js' */
/** @import { Outcome } from '../../services/braintree/replies.js' */
/** @import { Ride } from '../rides/record.js' */
/** @import { Call } from './calls.js' */
/** @import { Effect } from './effects.js' */
import { toDecimal } from '../../../src/shared/rules/money.js';
import { iso } from '../../platform/time.js';
import { refundSetBack } from '../rides/payment.js';
import { withRides } from '../rides/store.js';
import { recordResult } from './calls.js';
import { EFFECTS } from './effects.js';
import { barsOthersFor, nextLook, SEARCH_FOR, setBack } from './pace.js';
import { reconcileRide } from './reconcile.js';

/**
 * The caller goes on to the ride's next step itself, so no job is queued for it.
 * @param {Context} context
 * @param {Call} call
 * @param {(ride: Ride | undefined) => Effect} effectOn
 */
async function commit(context, call, effectOn) {
  const { code, state } = await withRides(context, async ({ write, jobs, lockRide, save, queueVoid }) => {
    const before = await lockRide(call.rideId);
    const { result, ride, stray } = effectOn(before);
    recordResult(write, call, result);
    if (before && ride && ride !== before) await save(before, ride);
    if (stray) queueVoid({ id: call.rideId, userId: call.userId }, stray);
    jobs.splice(0, jobs.length, ...jobs.filter(({ name }) => name !== 'settle'));
    return result;
  });
  if (code) context.log.warn({ rideId: call.rideId, call: call.kind, state, code }, 'gateway call failed');
}

/**
 * @param {Context} context
 * @param {Call} call
 * @param {Outcome} outcome
 */
export function conclude(context, call, outcome) {
  const now = context.now();
  if (outcome.is !== 'unknown')
    return commit(context, call, (ride) => EFFECTS[call.kind](call, outcome, ride, now));
  const { code } = outcome;
  if (call.state === 'sent')
    return commit(context, call, () => ({ result: { state: 'unknown', dueAt: iso(now), code } }));
  return commit(context, call, (ride) => ({
    result: { state: call.state, dueAt: iso(nextLook(call, now)), code },
    // One that never gets an answer must reach the desk like one that keeps failing.
    ride: ride && call.kind === 'refund' ? refundSetBack(ride, 'outage', Date.parse(call.createdAt)) : ride,
  }));
}

/**
 * A refund may be too large only because Braintree's panel has refunded some, which the daily run has yet to see.
 * @param {Context} context
 * @param {Call} call
 * @param {Outcome} outcome
 */
export async function concludeRefund(context, call, outcome) {
  const wasOvertaken =
    outcome.is === 'refused' && outcome.reason === 'hard' && (await reconcileRide(context, call.rideId));
  return wasOvertaken
    ? commit(context, call, () => ({ result: { state: 'refused', code: outcome.code } }))
    : conclude(context, call, outcome);
}

/**
 * The request that a refund's call stands for. Its order id is its key, so the gateway acts on it once.
 * @param {Call} call
 */
export const refundRequestOf = ({ request: { amount = 0, currency = '', orderId = '' } }) => ({
  amount: toDecimal(amount, currency),
  orderId,
});

/**
 * @param {unknown} error
 * @returns {Outcome}
 */
const stillUnknown = (error) => ({ is: 'unknown', code: Object(Object(error).cause).code ?? 'error' });

/** @type {Outcome} */
const NO_SUCH_TRANSACTION = { is: 'refused', reason: 'hard', code: 'notFoundError' };

/**
 * A refusal may only mean that an earlier try went through, so the transaction is read back.
 * @param {Context} context
 * @param {Call} call
 * @param {Outcome} ifUncaptured
 * @returns {Promise<Outcome>}
 */
export const readBackCapture = ({ gateway }, call, ifUncaptured) =>
  gateway
    .find(String(call.transactionId))
    .then(
      (transaction) => (transaction?.state === 'captured' ? { is: 'done', transaction } : ifUncaptured),
      stillUnknown,
    );

/**
 * @param {Context} context
 * @param {Call} call
 * @returns {Promise<Outcome>}
 */
async function sendVoid({ gateway }, call) {
  const id = String(call.transactionId);
  const outcome = await gateway.void(id);
  if (outcome.is !== 'refused') return outcome;
  /** @type {Outcome} */
  const tryAgain = { is: 'unknown', code: outcome.code };
  if (outcome.reason === 'outage') return tryAgain;
  return gateway.find(id).then((transaction) => {
    if (!transaction) return NO_SUCH_TRANSACTION;
    return transaction.state === 'held' || transaction.state === 'pending'
      ? tryAgain
      : { is: 'done', transaction };
  }, stillUnknown);
}

/**
 * @param {Context} context
 * @param {Call} call
 */
function notFound(context, call) {
  const now = context.now();
  const barredFor = barsOthersFor(call, now, context.settings.braintree.timeoutMs);
  const searchedFor = SEARCH_FOR - call.waitedMs;
  return commit(context, call, (ride) => {
    if (call.state === 'unknown' && barredFor > 0)
      return { result: { state: 'unknown', dueAt: iso(Math.min(nextLook(call, now), now + barredFor)) } };
    const wasAwaited = call.state === 'unknown' && !call.request.riderPresent;
    return {
      result:
        searchedFor > 0
          ? { state: 'missing', dueAt: iso(nextLook(call, now, searchedFor)) }
          : { state: 'refused', code: 'NEVER_ARRIVED' },
      ride: ride && wasAwaited ? setBack(ride, call, 'outage') : ride,
    };
  });
}

/**
 * @param {Context} context
 * @param {Call} call A hold or a refund.
 * @returns {Promise<Outcome | null>}
 */
const searchFor = ({ gateway }, { request }) =>
  gateway.findByOrder(String(request.orderId)).then(([transaction]) => {
    if (!transaction) return null;
    if (transaction.state === 'pending') return { is: 'unknown', code: 'authorizing' };
    return transaction.refusal ? { is: 'refused', ...transaction.refusal } : { is: 'done', transaction };
  }, stillUnknown);

/**
 * Null if it cannot safely be sent again: the account takes no keys, or a server from before keys sent it.
 * @param {Context} context
 * @param {Call} call
 */
const repeatRefund = async ({ gateway }, call) =>
  call.request.currency ? gateway.repeatRefund(String(call.transactionId), refundRequestOf(call)) : null;

/**
 * Does what an unfinished call needs next. The caller holds its lease.
 * @param {Context} context
 * @param {Call} call
 */
export async function carryOn(context, call) {
  if (call.kind === 'void') return conclude(context, call, await sendVoid(context, call));
  // The gateway captures a hold once at most, so one that is still held can safely be tried again.
  if (call.kind === 'capture')
    return conclude(
      context,
      call,
      await readBackCapture(context, call, { is: 'refused', reason: 'outage', code: 'NEVER_ARRIVED' }),
    );
  const isRefund = call.kind === 'refund';
  const outcome = (await searchFor(context, call)) ?? (isRefund ? await repeatRefund(context, call) : null);
  if (!outcome) return notFound(context, call);
  return (isRefund ? concludeRefund : conclude)(context, call, outcome);
}
