/** @import { Context } from '../../context.js' */
/** @import { PaymentStep } from '../rides/plan.js' */
/** @import { Ride } from '../rides/record.js' */
/** @import { Snapshot } from './calls.js' */
import { setTimeout as sleep } from 'node:timers/promises';
import { toDecimal } from '../../../src/shared/rules/money.js';
import { cardToCharge } from '../cards/cards.js';
import { throughRestore } from '../rides/bill/facts.js';
import { declined, withCard, withoutHold } from '../rides/payment.js';
import { nextPaymentStep } from '../rides/plan.js';
import { findRideRow, withRides } from '../rides/store.js';
import { isUnfinished, makeCall, readSnapshot, takeOver } from './calls.js';
import { carryOn, conclude, concludeRefund, readBackCapture, refundRequestOf } from './conclude.js';
import { sendHold } from './holds.js';
import { newOrderId } from './orders.js';
import { reconcileRide } from './reconcile.js';

/** Before looking again at a ride that was locked. */
const PAUSE_MS = 20;

/**
 * Takes a step that needs no call of its own, unless the ride has changed since it was read.
 * @param {Context} context
 * @param {Snapshot} snapshot
 * @param {Ride} before
 * @param {Ride} after
 * @param {string} [voidedId]
 */
const rewrite = (context, snapshot, before, after, voidedId) =>
  withRides(context, async ({ trx, lockRide, save, queueVoid }) => {
    await lockRide(snapshot.id);
    if ((await findRideRow(trx, snapshot.id))?.revision !== snapshot.revision) return;
    await save(before, after);
    if (voidedId) queueVoid(before, voidedId);
  });

/**
 * A refund made in Braintree's panel since the last reconciliation may be the very one that is owed. Gives whether
 * the ride has now learnt of one. A gateway that is down is left to fail the refund itself, which counts its tries.
 * @param {Context} context
 * @param {Ride} ride
 * @param {string} saleId
 */
async function learnsOfRefund(context, { id, bill }, saleId) {
  const sale = await context.gateway.find(saleId).catch(() => null);
  const hasNews = sale?.refundIds.some(
    (refundId) => !bill.refunds.some(({ transactionId }) => transactionId === refundId),
  );
  return hasNews === true && reconcileRide(context, id);
}

/**
 * @param {Context} context
 * @param {Snapshot} snapshot
 * @param {Ride} ride
 * @param {PaymentStep} step
 */
async function takeStep(context, snapshot, ride, step) {
  const { gateway } = context;
  const { currency } = ride.bill.fare;
  const guard = { revision: snapshot.revision };
  const owner = { rideId: ride.id, userId: ride.userId };
  switch (step.action) {
    case 'release':
      return rewrite(context, snapshot, ride, withoutHold(ride));
    case 'void':
      return rewrite(context, snapshot, ride, ride, step.sale.transactionId);
    case 'hold': {
      const card = await cardToCharge(context.db, {
        userId: ride.userId,
        paymentMethodId: ride.payment.methodId,
      });
      if (!card) return rewrite(context, snapshot, ride, declined(ride, context.now(), 'hard'));
      if (card.id !== ride.payment.methodId) return rewrite(context, snapshot, ride, withCard(ride, card));
      return sendHold(context, { ride, card, amount: step.amount, currency, guard }, null, (call, outcome) =>
        conclude(context, call, outcome),
      );
    }
    case 'capture': {
      const { transactionId } = step.hold;
      return makeCall(
        context,
        { ...owner, kind: 'capture', transactionId, request: { amount: step.amount, parts: step.parts } },
        guard,
        async (call) => {
          const outcome = await gateway.capture(transactionId, toDecimal(step.amount, currency));
          const wasJudged = outcome.is === 'refused' && outcome.reason !== 'outage';
          return conclude(context, call, wasJudged ? await readBackCapture(context, call, outcome) : outcome);
        },
      );
    }
    case 'refund': {
      const { amount, parts, reason, sale } = step;
      const { transactionId } = sale;
      if (await learnsOfRefund(context, ride, transactionId)) return;
      const request = { amount, currency, parts, orderId: newOrderId(ride.id, reason) };
      return makeCall(context, { ...owner, kind: 'refund', transactionId, request }, guard, async (call) =>
        concludeRefund(context, call, await gateway.refund(transactionId, refundRequestOf(call))),
      );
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
  let lastRevision = -1;
  while (!stopping.aborted) {
    const snapshot = await readSnapshot(context.db, rideId);
    const calls = snapshot.calls.filter(isUnfinished);
    // After a restore nothing moves until reconciliation. And whoever holds a lease will go on from it.
    if (!snapshot.isReconciled || calls.some(({ isLeased }) => isLeased)) return;

    const now = context.now();
    const due = calls.find(({ state, dueAt }) => state === 'sent' || Date.parse(String(dueAt)) <= now);
    if (due) {
      await takeOver(context, due, (call) => carryOn(context, call));
      continue;
    }
    // A hold that is still to be voided may use up the card's limit, or turn out to have been captured.
    if (calls.some(({ state }) => state !== 'missing')) return;
    const ride = snapshot.record;
    if (!ride) return;
    const restored = throughRestore(ride, snapshot.restoredAt);
    if (restored !== ride) {
      await rewrite(context, snapshot, ride, restored);
      continue;
    }
    const step = nextPaymentStep(ride);
    if (!step || step.at > now) return;
    if (snapshot.revision === lastRevision) await sleep(PAUSE_MS);
    lastRevision = snapshot.revision;
    await takeStep(context, snapshot, ride, step);
  }
}
