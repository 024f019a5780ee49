/** @import { Card } from '../cards/cards.js' */
/** @import { Context } from '../context.js' */
/** @import { PricedTrip } from '../quotes/store.js' */
/** @import { Hold, Ride } from './record.js' */
import { partyProblem } from '../../src/shared/rules/vehicleClasses.js';
import { lockRider } from '../account/riders.js';
import { findCard } from '../cards/cards.js';
import { faceOf } from '../cards/face.js';
import { placeHold } from '../payments/holds.js';
import { NO_DECLINES } from '../payments/plan.js';
import { found, Problem, refuseIf } from '../problem.js';
import { acceptQuote, findOffer } from '../quotes/store.js';
import { iso } from '../time.js';
import { jobsAfter, rowFor } from './consequences.js';
import { tripFields } from './lifecycle.js';
import { findRide, ownedBy } from './store.js';

/** @typedef {{ userId: string, quoteId: string, paymentMethodId: string, passengers: number, bags: number, note: string }} Booking */

/**
 * @param {Booking} booking
 * @param {PricedTrip} trip
 * @param {Hold} hold
 * @param {number} now
 * @returns {Ride}
 */
export const newRide = ({ userId, paymentMethodId, passengers, bags, note }, trip, hold, now) => ({
  id: trip.id,
  userId,
  version: 1,
  status: 'REQUESTED',
  timeline: { REQUESTED: iso(now) },
  ...tripFields(trip, now),
  passengers,
  bags,
  note,
  paymentMethodId,
  card: hold.card,
  payment: { hold, captures: [], ...NO_DECLINES },
  dispatchSequence: 1,
  assignment: null,
  assignmentSequence: 0,
  extras: {},
  cancelFee: 0,
  cancelReason: null,
  createdAt: iso(now),
  updatedAt: iso(now),
});

/**
 * @param {Context} context
 * @param {Booking} booking
 */
export const bookRide = (context, booking) =>
  context.locks.acquire(booking.quoteId, async () => {
    const { db } = context;
    const { userId, quoteId, paymentMethodId } = booking;
    const booked = await findRide(db, quoteId);
    if (booked) return ownedBy(booked, userId);
    const trip = acceptQuote(await findOffer(db, userId, quoteId), quoteId, context.now());
    refuseIf(partyProblem(trip.classCode, booking));
    const card = found(await findCard(db, userId, paymentMethodId));
    await context.limits.spend('holdsPerRider', userId);
    return placeHold(
      context,
      { ...trip, userId },
      { card, amount: trip.fare.total, riderPresent: true },
      (hold) =>
        context.jobs.commitWith(async (trx, jobs) => {
          const now = context.now();
          const ride = newRide(booking, trip, hold, now);
          await lockRider(trx, userId);
          found(await findCard(trx, userId, paymentMethodId));
          await trx.insertInto('rides').values(rowFor(ride, now)).execute();
          await trx.deleteFrom('looseHolds').where('orderId', '=', hold.orderId).execute();
          jobs.push(...jobsAfter(null, ride, now));
          return ride;
        }),
    );
  });
