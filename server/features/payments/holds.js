/** @import { Context } from '../../context.js' */
/** @import { Outcome } from '../../services/braintree/replies.js' */
/** @import { Card } from '../cards/cards.js' */
/** @import { Payer } from '../cards/payer.js' */
/** @import { Hold, Ride } from '../rides/record.js' */
/** @import { RideTransaction } from '../rides/store.js' */
/** @import { Call } from './calls.js' */
import { toDecimal } from '../../../src/shared/rules/money.js';
import { LEASE_LIFE, waitTurn } from '../../platform/leases.js';
import { coded, Problem } from '../../platform/problem.js';
import { allowHold, noteDecline } from '../cards/payer.js';
import { withRides } from '../rides/store.js';
import { isInDoubt, makeCall, readBooks, recordResult, takeOver } from './calls.js';
import { carryOn, conclude } from './conclude.js';
import { isCardAtFault } from './effects.js';
import { asHold, newOrderId } from './orders.js';

/**
 * @typedef {object} HoldRequest
 * @property {Pick<Ride, 'id' | 'userId' | 'market' | 'fare'>} ride
 * @property {Card} card
 * @property {number} amount
 * @property {import('kysely').RawBuilder<unknown>} guard What must still be so for the hold to be wanted.
 */

/**
 * @template T
 * @param {Context} context
 * @param {HoldRequest} request
 * @param {boolean} riderPresent
 * @param {(call: Call, outcome: Outcome) => Promise<T>} finish
 */
export function sendHold(context, { ride, card, amount, guard }, riderPresent, finish) {
  const orderId = newOrderId(ride.id, 'hold');
  const request = { orderId, amount, cardId: card.id, riderPresent };
  const sale = {
    orderId,
    amount: toDecimal(amount, ride.fare.currency),
    paymentMethodToken: card.processorToken,
    merchantAccountId: ride.market.merchantAccountId,
  };
  return makeCall(
    context,
    { rideId: ride.id, userId: ride.userId, kind: 'hold', request, transactionId: null },
    guard,
    async (call) => finish(call, await context.gateway.hold(sale, riderPresent)),
  );
}

/** @param {Exclude<Outcome, { is: 'done' }>} outcome */
function problemOf(outcome) {
  const cause = coded(outcome.code);
  if (outcome.is === 'unknown' || !isCardAtFault(outcome))
    return new Problem('PAYMENTS_UNAVAILABLE', {}, cause);
  return new Problem(outcome.reason === 'unsupported' ? 'CARD_NOT_SUPPORTED' : 'CARD_DECLINED', {}, cause);
}

/**
 * Runs a rider's request until it is not overtaken by another's, or has waited as long as a call can take.
 * @template T
 * @param {Context} context
 * @param {() => Promise<T | undefined>} attempt
 */
export const inTurn = ({ settings }, attempt) => waitTurn(settings.braintree.timeoutMs + LEASE_LIFE, attempt);

/**
 * @param {Context} context
 * @param {string} userId
 * @param {string} rideId
 */
export const isRiderAtGateway = async ({ db }, userId, rideId) =>
  (await readBooks(db, rideId)).calls.some(
    (call) => call.state === 'sent' && call.isLeased && call.userId === userId && call.request.riderPresent,
  );

/**
 * Settles the call that is in a rider's way, if nobody else is doing so. One that stays in doubt bars a new hold.
 * @param {Context} context
 * @param {string} rideId
 */
async function clearTheWay(context, rideId) {
  const inDoubt = async () => (await readBooks(context.db, rideId)).calls.find(isInDoubt);
  const call = await inDoubt();
  if (!call || call.isLeased || !(await takeOver(context, call, (taken) => carryOn(context, taken)))) return;
  if ((await inDoubt())?.id === call.id)
    throw new Problem('PAYMENTS_UNAVAILABLE', {}, coded('EARLIER_CALL_UNKNOWN'));
}

/**
 * Holds an amount for a rider who is waiting, and commits the call's result with whatever `attach`
 * saves. A hold that does not get that far is voided. Gives undefined if another request came first.
 * @param {Context} context
 * @param {HoldRequest & { payer: Payer, readsNothing?: boolean }} request
 * @param {(transaction: RideTransaction, hold: Hold) => Promise<Ride>} attach
 */
export async function holdForRider(context, request, attach) {
  const { ride, payer } = request;
  await allowHold(context, payer);

  /** @type {(call: Call, outcome: Outcome) => Promise<Ride>} */
  async function keep(call, outcome) {
    if (outcome.is !== 'done') {
      if (outcome.is === 'refused' && isCardAtFault(outcome)) await noteDecline(context, payer);
      throw problemOf(outcome);
    }
    const sale = outcome.transaction;
    if (sale.currency !== ride.fare.currency) {
      throw new Problem('PAYMENTS_UNAVAILABLE', {}, coded(`WRONG_CURRENCY for market ${ride.market.id}`));
    }
    return withRides(
      context,
      async (transaction) => {
        const saved = await attach(transaction, asHold(sale, Date.parse(call.createdAt)));
        recordResult(transaction.write, call, { state: 'done', transactionId: sale.id });
        return saved;
      },
      request,
    );
  }

  const saved = await sendHold(context, request, true, (call, outcome) =>
    keep(call, outcome).catch(async (error) => {
      // If this fails too, the lease runs out and a worker takes the call over.
      await conclude(context, call, outcome)
        .then(() => context.jobs.add([{ name: 'settle', data: { rideId: ride.id } }]))
        .catch((cause) => context.log.warn({ rideId: ride.id, error: cause }, 'call left to its lease'));
      throw error;
    }),
  );
  if (!saved) await clearTheWay(context, ride.id);
  return saved;
}
