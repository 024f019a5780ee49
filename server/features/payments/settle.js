/** @import { Context } from '../../context.js' */
/** @import { PaymentStep } from '../rides/plan.js' */
/** @import { Ride } from '../rides/record.js' */
/** @import { Books } from './calls.js' */
import { toDecimal } from '../../../src/shared/rules/money.js';
import { cardToCharge } from '../cards/cards.js';
import { cardFields } from '../rides/lifecycle.js';
import { declined, withPayment } from '../rides/payment.js';
import { nextPaymentStep } from '../rides/plan.js';
import { withRides } from '../rides/store.js';
import { isUnfinished, makeCall, readBooks, takeOver, unchanged } from './calls.js';
import { carryOn, conclude, readBackCapture } from './conclude.js';
import { sendHold } from './holds.js';
import { newOrderId } from './orders.js';
import { reconcileRide } from './reconcile.js';

/**
 * Takes a step that needs no call of its own, unless the ride has changed since it was read.
 * @param {Context} context
 * @param {Books} books
 * @param {Ride} before
 * @param {Ride} after
 * @param {string} [voidedId]
 */
const rewrite = (context, books, before, after, voidedId) =>
  withRides(context, async ({ trx, lockRide, save, queueVoid }) => {
    await lockRide(books.id);
    if ((await unchanged(books).execute(trx)).rows.length === 0) return;
    await save(before, after);
    if (voidedId) queueVoid(before, voidedId);
  });

/**
 * @param {Context} context
 * @param {Books} books
 * @param {Ride} ride
 * @param {PaymentStep} step
 */
async function takeStep(context, books, ride, step) {
  const { gateway } = context;
  const guard = unchanged(books);
  const owner = { rideId: ride.id, userId: ride.userId };
  switch (step.action) {
    case 'release':
      return rewrite(context, books, ride, withPayment(ride, { hold: null }));
    case 'void':
      return rewrite(context, books, ride, ride, step.capture.transactionId);
    case 'hold': {
      const card = await cardToCharge(context.db, ride);
      if (!card) return rewrite(context, books, ride, declined(ride, context.now(), 'hard'));
      if (card.id !== ride.paymentMethodId)
        return rewrite(context, books, ride, { ...ride, ...cardFields(card) });
      return sendHold(context, { ride, card, amount: step.amount, guard }, null, (call, outcome) =>
        conclude(context, call, outcome),
      );
    }
    case 'capture': {
      const { transactionId } = step.hold;
      return makeCall(
        context,
        { ...owner, kind: 'capture', transactionId, request: { amount: step.amount } },
        guard,
        async (call) => {
          const outcome = await gateway.capture(transactionId, toDecimal(step.amount, ride.fare.currency));
          const wasJudged = outcome.is === 'refused' && outcome.reason !== 'outage';
          return conclude(context, call, wasJudged ? await readBackCapture(context, call, outcome) : outcome);
        },
      );
    }
    case 'refund': {
      const { transactionId } = step.capture;
      const request = { amount: step.amount, orderId: newOrderId(ride.id, step.byDesk ? 'desk' : 'refund') };
      return makeCall(context, { ...owner, kind: 'refund', transactionId, request }, guard, async (call) => {
        const refund = { ...request, amount: toDecimal(step.amount, ride.fare.currency) };
        const outcome = await gateway.refund(transactionId, refund);
        await conclude(context, call, outcome);
        // It may be too large only because Braintree's panel has refunded some, which the daily run has yet to see.
        if (outcome.is === 'refused' && outcome.reason === 'hard') await reconcileRide(context, ride.id);
      });
    }
  }
}

/**
 * Brings the gateway into line with the ride, as far as is due. Safe to run at any time, on several
 * servers at once, and for a ride that never came to exist.
 * @param {Context} context
 * @param {string} rideId
 * @param {AbortSignal} stopping
 */
export async function settleRide(context, rideId, stopping) {
  while (!stopping.aborted) {
    const books = await readBooks(context.db, rideId);
    const calls = books.calls.filter(isUnfinished);
    // After a restore nothing moves until reconciliation. And whoever holds a lease will go on from it.
    if (!books.sealed || calls.some(({ isLeased }) => isLeased)) return;

    const now = context.now();
    const due = calls.find(({ state, dueAt }) => state === 'sent' || Date.parse(String(dueAt)) <= now);
    if (due) {
      await takeOver(context, due, (call) => carryOn(context, call));
      continue;
    }
    // A hold that is still to be voided may use up the card's limit, or turn out to have been captured.
    if (calls.some(({ state }) => state !== 'missing')) return;
    const step = books.ride && nextPaymentStep(books.ride);
    if (!books.ride || !step || step.at > now) return;
    await takeStep(context, books, books.ride, step);
  }
}
