/** @import { Context } from '../context.js' */
/** @import { Hold, Ride } from '../rides/record.js' */
import { fromDecimal, toDecimal } from '../../src/shared/rules/money.js';
import { isOpen } from '../../src/shared/rules/status.js';
import { findCard } from '../cards/cards.js';
import { Problem } from '../problem.js';
import { changeRide, findRide } from '../rides/store.js';
import { placeHold } from './holds.js';
import { captured, declined, nextPaymentStep, NO_DECLINES, withPayment } from './plan.js';
import { releaseLooseHolds } from './release.js';

/**
 * @param {Context} context
 * @param {Ride} ride
 * @param {number} amount
 */
async function authorize(context, ride, amount) {
  /** @param {Hold} hold */
  const attach = (hold) =>
    // On a closed ride the count stands until money moves, or refused captures would never give up.
    changeRide(context, ride.id, (current) =>
      withPayment(current, { hold, ...(isOpen(current.status) && NO_DECLINES) }),
    );
  try {
    const card = await findCard(context.db, ride.paymentMethodId);
    if (!card) throw new Problem('CARD_DECLINED');
    return await placeHold(context, ride, { card, amount, riderPresent: false }, attach);
  } catch (error) {
    if (!(error instanceof Problem && error.code === 'CARD_DECLINED')) throw error;
    return changeRide(context, ride.id, (current) => declined(current, context.now()));
  }
}

/**
 * @param {Context} context
 * @param {Ride} ride
 * @param {{ hold: Hold, amount: number }} step
 */
async function capture(context, { id, fare }, { hold, amount }) {
  const result = await context.gateway.capture(hold.transactionId, toDecimal(amount, fare.currency));
  return changeRide(context, id, (ride) => {
    if (result.state === 'captured')
      return captured(ride, hold, fromDecimal(result.amount, fare.currency), context.now());
    // A hold from before the ride closed may have lapsed, or may not settle in part, and a new one
    // will do. Only when that is refused too has the card failed.
    const isFresh = hold.placedAt >= (ride.timeline[ride.status] ?? '') && hold.amount === amount;
    return isFresh ? declined(ride, context.now()) : withPayment(ride, { hold: null });
  });
}

/**
 * Brings the gateway into line with the ride, as far as is due. Safe to run at any time, any number
 * of times, and for a ride that never came to exist.
 * @param {Context} context
 * @param {string} rideId
 */
export const settleRide = (context, rideId) =>
  context.locks.acquire(rideId, async () => {
    for (;;) {
      // First, since a stray hold may use up the card's limit or turn out to have been captured.
      await releaseLooseHolds(context, rideId);
      const ride = await findRide(context.db, rideId);
      const step = ride && nextPaymentStep(ride);
      if (!ride || !step || step.at > context.now()) return;
      if (step.action === 'authorize') await authorize(context, ride, step.amount);
      else if (step.action === 'capture') await capture(context, ride, step);
      else await changeRide(context, rideId, (current) => withPayment(current, { hold: null }));
    }
  });
