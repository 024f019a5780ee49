// Turns a call's outcome into a commit, and finds the outcome of a call that got no answer.
/** @import { Context } from '../../context.js' */
/** @import { Outcome } from '../../services/braintree/replies.js' */
/** @import { Ride } from '../rides/record.js' */
/** @import { Call } from './calls.js' */
/** @import { Effect } from './effects.js' */
import { iso } from '../../platform/time.js';
import { withRides } from '../rides/store.js';
import { recordResult } from './calls.js';
import { EFFECTS } from './effects.js';
import { mayLandUntil, nextLook, SEARCH_FOR, setBack } from './pace.js';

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
  const result =
    call.state === 'sent'
      ? { state: /** @type {const} */ ('unknown'), dueAt: iso(now) }
      : { state: call.state, dueAt: iso(nextLook(call, now)) };
  return commit(context, call, () => ({ result: { ...result, code: outcome.code } }));
}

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
  const landsBy = mayLandUntil(call, context.settings.braintree.timeoutMs);
  const giveUpAt = Date.parse(call.createdAt) + SEARCH_FOR;
  return commit(context, call, (ride) => {
    if (call.state === 'unknown' && now < landsBy) {
      return { result: { state: 'unknown', dueAt: iso(Math.min(nextLook(call, now), landsBy)) } };
    }
    const wasAwaited = call.state === 'unknown' && !call.request.riderPresent;
    return {
      result:
        now < giveUpAt
          ? { state: 'missing', dueAt: iso(Math.min(nextLook(call, now, SEARCH_FOR), giveUpAt)) }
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
 * Does what an unfinished call needs next. The caller holds its lease.
 * @param {Context} context
 * @param {Call} call
 */
export async function carryOn(context, call) {
  if (call.kind === 'void') return conclude(context, call, await sendVoid(context, call));
  // The gateway captures a hold once at most, so one that is still held can safely be tried again.
  const outcome =
    call.kind === 'capture'
      ? await readBackCapture(context, call, { is: 'refused', reason: 'outage', code: 'NEVER_ARRIVED' })
      : await searchFor(context, call);
  return outcome ? conclude(context, call, outcome) : notFound(context, call);
}
