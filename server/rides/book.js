/** @import { Context } from '../context.js' */
/** @import { Database, Tables } from '../database/tables.js' */
/** @import { PricedTrip } from '../quotes/store.js' */
/** @import { Hold, Ride } from './record.js' */
import { sql } from 'kysely';
import { partyProblem } from '../../src/shared/rules/vehicleClasses.js';
import { anyOf, batched, rowsInsert } from '../database/batched.js';
import { placeHold } from '../payments/holds.js';
import { unlistHolds } from '../payments/looseHolds.js';
import { NO_DECLINES } from '../payments/plan.js';
import { ownedBy, Problem, refuseIf } from '../problem.js';
import { acceptQuote, offerIdOf } from '../quotes/store.js';
import { iso } from '../time.js';
import { jobsAfter, rowFor } from './consequences.js';
import { tripFields } from './lifecycle.js';

/** @typedef {{ userId: string, quoteId: string, paymentMethodId: string, passengers: number, bags: number, note: string }} Booking */

/**
 * @param {Booking} booking
 * @param {PricedTrip} trip
 * @param {Hold} hold
 * @param {number} now
 * @returns {Ride}
 */
export function newRide({ userId, paymentMethodId, passengers, bags, note }, trip, hold, now) {
  const createdAt = iso(now);
  return {
    id: trip.id,
    userId,
    version: 1,
    status: 'REQUESTED',
    timeline: { REQUESTED: createdAt },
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
    createdAt,
    updatedAt: createdAt,
    ...tripFields(trip, now),
  };
}

/**
 * @typedef {{ booked: Ride | null, offer: Tables['offers'] | null, card: Tables['cards'] | null }} BookingFacts
 * @type {(db: Database, booking: Booking) => Promise<BookingFacts>}
 */
const readForBooking = batched(async (db, bookings) => {
  const quoteIds = bookings.map(({ quoteId }) => quoteId);
  const cardIds = bookings.map(({ paymentMethodId }) => paymentMethodId);
  /** @type {import('kysely').RawBuilder<BookingFacts>} */
  const query = sql`
    select (select "record" from "rides" where "id" = asked.ride) as "booked",
           (select to_json("offers") from "offers" where "id" = asked.offer) as "offer",
           (select to_json("cards") from "cards" where "id" = asked.card) as "card"
    from unnest(${quoteIds}::uuid[], ${quoteIds.map(offerIdOf)}::uuid[], ${cardIds}::uuid[])
      with ordinality as asked (ride, offer, card, place)
    order by asked.place`;
  return (await query.execute(db)).rows;
});

/**
 * Stores new rides with their jobs, but for any whose rider or card went while the gateway was answering.
 * @type {(context: Context, ride: Ride) => Promise<Ride>}
 */
const commitRide = batched((context, rides) =>
  context.jobs.commitWith(async (trx, jobs) => {
    // Locks both rows, the rider's first as everywhere, so that neither can go before the commit.
    const cards = await trx
      .selectFrom('users')
      .innerJoin('cards', 'cards.userId', 'users.id')
      .select('cards.id')
      .where('cards.id', '=', anyOf(rides.map((ride) => ride.paymentMethodId)))
      .where('deletionRequestedAt', 'is', null)
      .forShare()
      .execute();
    const usable = new Set(cards.map(({ id }) => id));
    const booked = rides.filter((ride) => usable.has(ride.paymentMethodId));

    const now = context.now();
    const orderIds = booked.flatMap((ride) => ride.payment.hold?.orderId ?? []);
    const claimHolds = unlistHolds(trx, orderIds);
    const rows = booked.map((ride) => rowFor(ride, now));
    await sql`with claimed as (${claimHolds}) ${rowsInsert('rides', rows)}`.execute(trx);
    jobs.push(...booked.flatMap((ride) => jobsAfter(null, ride, now)));
    return rides.map((ride) => (usable.has(ride.paymentMethodId) ? ride : new Problem('NOT_FOUND')));
  }),
);

/**
 * @param {Context} context
 * @param {Booking} booking
 */
export const bookRide = (context, booking) =>
  context.locks.acquire(booking.quoteId, async () => {
    const { db, now } = context;
    const { userId, quoteId } = booking;
    const { booked, offer, card } = await readForBooking(db, booking);
    if (booked) return ownedBy(booked, userId);

    const trip = acceptQuote(ownedBy(offer, userId), quoteId, now());
    refuseIf(partyProblem(trip.classCode, booking));
    const payment = { card: ownedBy(card, userId), amount: trip.fare.total, riderPresent: true };
    await context.limits.spend('holdsPerRider', userId);
    return placeHold(context, { ...trip, userId }, payment, (hold) =>
      commitRide(context, newRide(booking, trip, hold, now())),
    );
  });
