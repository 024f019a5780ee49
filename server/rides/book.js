/** @import { Context } from '../context.js' */
/** @import { PricedTrip } from '../quotes/store.js' */
/** @import { Hold, Ride } from './record.js' */
import { partyProblem } from '../../src/shared/rules/vehicleClasses.js';
import { findCard } from '../cards/cards.js';
import { anyOf, batched, insertRows } from '../database/batched.js';
import { placeHold } from '../payments/holds.js';
import { NO_DECLINES } from '../payments/plan.js';
import { ownedBy, Problem, refuseIf } from '../problem.js';
import { acceptQuote, findOffer } from '../quotes/store.js';
import { iso } from '../time.js';
import { jobsAfter, rowFor } from './consequences.js';
import { tripFields } from './lifecycle.js';
import { findRide } from './store.js';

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
 * Stores new rides with their jobs, but for any whose rider or card went while the gateway was answering.
 * @type {(context: Context, ride: Ride) => Promise<Ride>}
 */
const commitRide = batched((context, rides) =>
  context.jobs.commitWith(async (trx, jobs) => {
    // Deleting an account or a card takes the rider's lock, so neither can happen from here on.
    const riders = await trx
      .selectFrom('users')
      .select('id')
      .where('id', '=', anyOf(rides.map((ride) => ride.userId)))
      .where('deletionRequestedAt', 'is', null)
      .orderBy('id')
      .forShare()
      .execute();
    const cards = await trx
      .selectFrom('cards')
      .select('id')
      .where('id', '=', anyOf(rides.map((ride) => ride.paymentMethodId)))
      .execute();
    const present = new Set([...riders, ...cards].map(({ id }) => id));
    const results = rides.map((ride) => {
      if (!present.has(ride.userId)) return new Problem('UNAUTHENTICATED');
      return present.has(ride.paymentMethodId) ? ride : new Problem('NOT_FOUND');
    });

    const now = context.now();
    const booked = rides.filter((ride, index) => results[index] === ride);
    const orderIds = booked.flatMap((ride) => ride.payment.hold?.orderId ?? []);
    await insertRows(
      trx,
      'rides',
      booked.map((ride) => rowFor(ride, now)),
    );
    await trx.deleteFrom('looseHolds').where('orderId', '=', anyOf(orderIds)).execute();
    jobs.push(...booked.flatMap((ride) => jobsAfter(null, ride, now)));
    return results;
  }),
);

/**
 * @param {Context} context
 * @param {Booking} booking
 */
export const bookRide = (context, booking) =>
  context.locks.acquire(booking.quoteId, async () => {
    const { db, now } = context;
    const { userId, quoteId, paymentMethodId } = booking;
    const [booked, offer, card] = await Promise.all([
      findRide(db, quoteId),
      findOffer(db, quoteId),
      findCard(db, paymentMethodId),
    ]);
    if (booked) return ownedBy(booked, userId);

    const trip = acceptQuote(ownedBy(offer, userId), quoteId, now());
    refuseIf(partyProblem(trip.classCode, booking));
    const payment = { card: ownedBy(card, userId), amount: trip.fare.total, riderPresent: true };
    await context.limits.spend('holdsPerRider', userId);
    return placeHold(context, { ...trip, userId }, payment, (hold) =>
      commitRide(context, newRide(booking, trip, hold, now())),
    );
  });
