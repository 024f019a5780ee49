/** @import { Context } from '../../context.js' */
/** @import { JobData } from '../../platform/jobs.js' */
/** @import { Ride } from '../rides/record.js' */
import { sql } from 'kysely';
import { NIL } from 'uuid';
import { fareLines } from '../../../src/shared/rules/lines.js';
import { detailsOf } from '../../../src/shared/rules/rideDetails.js';
import { isOpen } from '../../../src/shared/rules/status.js';
import { fullNameOf, selectRider } from '../riders/riders.js';
import { referenceOf } from '../rides/reference.js';
import { changeRide, findRideAndRider, openRidesOf } from '../rides/store.js';

const PAGE_SIZE = 200;

/** @param {{ record: Ride, firstName: string | null, lastName: string | null, phoneE164: string | null }} row */
function rideForDispatch({ record: ride, ...rider }) {
  const booker = { name: fullNameOf(rider) || null, phone: rider.phoneE164 };
  return {
    reference: referenceOf(ride.id),
    type: ride.type,
    market: ride.market.id,
    classCode: ride.classCode,
    pickup: { address: ride.pickup.address, lat: ride.pickup.lat, lng: ride.pickup.lng },
    dropoff: { address: ride.dropoff.address, lat: ride.dropoff.lat, lng: ride.dropoff.lng },
    pickupAt: ride.pickupAt,
    pickupTimezone: ride.pickupTimezone,
    acceptBy: ride.acceptBy,
    ...detailsOf(ride),
    passengerName: ride.passengerName ?? booker.name,
    passengerPhone: ride.passengerPhone ?? booker.phone,
    forGuest: ride.passengerName !== null,
    booker,
    distanceMeters: ride.route?.distanceMeters ?? null,
    currency: ride.fare.currency,
    fare: { lines: fareLines(ride.fare), total: ride.fare.total },
  };
}

/**
 * @param {Context} context
 * @param {JobData['dispatch']} job
 */
async function messageFor({ db }, { rideId, sequence, reason }) {
  // The desk cancels on the rider's behalf, which is a reason that every dispatch system knows.
  const why = reason === 'OPERATOR' ? { reason: 'RIDER', byDesk: true } : { reason };
  // Needs no ride, so that it still goes out after the rider has been erased.
  if (reason) return { type: 'ride.cancelled', reservationId: rideId, sequence, ...why };

  const row = await findRideAndRider(db, rideId);
  if (!row || row.record.dispatchSequence > sequence || !isOpen(row.record.status)) return null;
  const type = sequence === 1 ? 'ride.requested' : 'ride.updated';
  return { type, reservationId: rideId, sequence, ride: rideForDispatch(row) };
}

/**
 * In the order of their ids, which no edit changes between one page and the next.
 * @param {Context['db']} db
 * @param {string | null} [cursor]
 */
export async function listOpenRides(db, cursor) {
  // Ordered by the primary key at once, the search would wade through every closed ride.
  const rows = await db
    .with(
      (name) => name('live').materialized(),
      (query) => query.selectFrom('rides').select('id').where('open', '=', sql.lit(true)),
    )
    .selectFrom('rides')
    .innerJoin('users', 'users.id', 'rides.userId')
    .select(['record', 'firstName', 'lastName', 'phoneE164'])
    .where('rides.id', 'in', (query) =>
      query
        .selectFrom('live')
        .select('id')
        .where('id', '>', cursor ?? NIL)
        .orderBy('id')
        .limit(PAGE_SIZE),
    )
    .orderBy('rides.id')
    .execute();
  return {
    rides: rows.map((row) => {
      const { id, dispatchSequence, status } = row.record;
      return { reservationId: id, sequence: dispatchSequence, status, ride: rideForDispatch(row) };
    }),
    nextCursor: rows.length === PAGE_SIZE ? rows[PAGE_SIZE - 1].record.id : null,
  };
}

/**
 * Tells dispatch of a ride. A job that a later one has overtaken sends nothing.
 * @param {Context} context
 * @param {JobData['dispatch']} job
 */
export async function deliver(context, job) {
  const message = await messageFor(context, job);
  if (message) await context.dispatch.send(`${job.rideId}_${job.sequence}`, message);
}

/**
 * Sends a rider's open rides again, one short transaction each, because the chauffeur needs the name
 * and number that are right now.
 * @param {Context} context
 * @param {string} userId
 */
export async function deliverAgain(context, userId) {
  // Waits out a save that found this job already queued, and so queued none of its own.
  await selectRider(context.db, userId).forShare().execute();
  for (const { record } of await openRidesOf(context.db, userId).execute()) {
    await changeRide(context, record.id, (ride) =>
      isOpen(ride.status) ? { ...ride, dispatchSequence: ride.dispatchSequence + 1 } : ride,
    );
  }
}
