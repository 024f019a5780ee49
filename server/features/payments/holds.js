/** @import { Context } from '../../context.js' */
/** @import { Outcome } from '../../services/braintree/replies.js' */
/** @import { Card } from '../cards/cards.js' */
/** @import { Payer } from '../cards/payer.js' */
/** @import { Placed } from '../rides/market.js' */
/** @import { Hold, Ride } from '../rides/record.js' */
/** @import { RideTransaction } from '../rides/store.js' */
/** @import { Call } from './calls.js' */
import { toDecimal } from '../../../src/shared/rules/money.js';
import { LEASE_LIFE, waitTurn } from '../../platform/leases.js';
import { coded, Problem } from '../../platform/problem.js';
import { askBankOfHold, cardProblem } from '../cards/authentication.js';
import { noteMandate } from '../cards/cards.js';
import { marketOfRide } from '../rides/market.js';
import { withRides } from '../rides/store.js';
import { isInDoubt, makeCall, readSnapshot, recordResult, takeOver } from './calls.js';
import { carryOn, conclude } from './conclude.js';
import { isCardAtFault } from './effects.js';
import { asHold, newOrderId } from './orders.js';

/**
 * @typedef {object} HoldRequest
 * @property {Pick<Ride, 'id' | 'userId'> & Placed} ride
 * @property {Card} card
 * @property {number} amount
 * @property {string} currency
 * @property {import('./calls.js').Guard} guard
 */

/**
 * @template T
 * @param {Context} context
 * @param {HoldRequest} request
 * @param {Payer | null} payer The rider, if they are waiting for it.
 * @param {(call: Call, outcome: Outcome) => Promise<T>} finish
 */
export function sendHold(context, { ride, card, amount, currency, guard }, payer, finish) {
  const orderId = newOrderId(ride.id);
  const request = { orderId, amount, cardId: card.id, riderPresent: payer !== null };
  const sale = {
    orderId,
    amount: toDecimal(amount, currency),
    paymentMethodToken: card.processorToken,
    merchantAccountId: ride.market.merchantAccountId,
  };
  return makeCall(
    context,
    { rideId: ride.id, userId: ride.userId, kind: 'hold', request, transactionId: null },
    guard,
    async (call) => finish(call, await context.gateway.hold(sale, payer)),
  );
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
  (await readSnapshot(db, rideId)).calls.some(
    (call) => call.state === 'sent' && call.isLeased && call.userId === userId && call.request.riderPresent,
  );

/**
 * Settles the call that is in a rider's way, if nobody else is doing so. One that stays in doubt bars a new hold.
 * @param {Context} context
 * @param {string} rideId
 */
async function clearTheWay(context, rideId) {
  const inDoubt = async () => (await readSnapshot(context.db, rideId)).calls.find(isInDoubt);
  const call = await inDoubt();
  if (!call || call.isLeased || !(await takeOver(context, call, (taken) => carryOn(context, taken)))) return;
  if ((await inDoubt())?.id === call.id)
    throw new Problem('PAYMENTS_UNAVAILABLE', {}, coded('EARLIER_CALL_UNKNOWN'));
}

/**
 * Holds an amount for a rider who is waiting, and commits the call's result with whatever `attach`
 * saves. A hold that does not get that far is voided. Gives undefined if another request came first.
 * @template T
 * @param {Context} context
 * @param {HoldRequest & { payer: Payer, isNew?: boolean, hasBankAsked?: boolean }} request A new ride reads nothing in its commit.
 * @param {(transaction: RideTransaction, hold: Hold) => Promise<T>} attach
 */
export async function holdForRider(context, request, attach) {
  const { ride, card, currency, payer, isNew = false, hasBankAsked = false } = request;
  await payer.allowHold();
  /** @param {boolean} asked */
  const askBank = (asked) =>
    askBankOfHold(
      context,
      {
        card,
        merchantAccountId: ride.market.merchantAccountId,
        amount: toDecimal(request.amount, currency),
        reservationId: isNew ? null : ride.id,
      },
      asked,
    );
  const isRequired = hasBankAsked || marketOfRide(context.markets, ride)?.threeDSecure;
  if (isRequired && !payer.verifiedNonce) throw await askBank(hasBankAsked);

  /** @type {(call: Call, outcome: Outcome) => Promise<T>} */
  async function keep(call, outcome) {
    if (outcome.is === 'refused' && outcome.reason === 'authenticate') throw await askBank(true);
    if (outcome.is === 'refused' && isCardAtFault(outcome)) {
      await payer.noteDecline();
      throw cardProblem(outcome, 'CARD_DECLINED');
    }
    if (outcome.is !== 'done') throw new Problem('PAYMENTS_UNAVAILABLE', {}, coded(outcome.code));
    const sale = outcome.transaction;
    // The nonce comes from the phone, and may stand for any card at all.
    if (payer.verifiedNonce && sale.cardToken !== card.processorToken) {
      await payer.noteDecline();
      throw new Problem('AUTHENTICATION_FAILED', {}, coded('ANOTHER_CARD'));
    }
    if (sale.isAuthenticated && !card.hasMandate) await noteMandate(context.db, card);
    if (sale.currency !== currency) {
      throw new Problem('PAYMENTS_UNAVAILABLE', {}, coded(`WRONG_CURRENCY for market ${ride.market.id}`));
    }
    return withRides(
      context,
      async (transaction) => {
        const saved = await attach(transaction, asHold(sale, Date.parse(call.createdAt)));
        recordResult(transaction.write, call, { state: 'done', transactionId: sale.id });
        return saved;
      },
      { readsNothing: isNew },
    );
  }

  const saved = await sendHold(context, request, payer, (call, outcome) =>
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
