/** @import { Context } from '../../context.js' */
/** @import { JobData } from '../../platform/jobs.js' */
/** @import { Ride } from '../rides/record.js' */
import { sql } from 'kysely';
import { NIL } from 'uuid';
import { fareLines } from '../../../src/shared/rules/lines.js';
import { detailsOf } from '../../../src/shared/rules/rideDetails.js';
import { isOpen } from '../../../src/shared/rules/status.js';
import { customerOf, fullNameOf, selectRider } from '../riders/riders.js';
import { deadlinesOf } from '../rides/deadlines.js';
import { referenceOf } from '../rides/reference.js';
import { shareUrlOf } from '../rides/share.js';
import { changeRide, findRideAndRider, openRidesOf } from '../rides/store.js';
import { meetingOf } from '../rides/view.js';

const PAGE_SIZE = 200;

/**
 * @param {{ record: Ride, firstName: string | null, lastName: string | null, phoneE164: string | null }} row
 * @param {string | null} publicUrl
 */
function rideForDispatch({ record: ride, ...rider }, publicUrl) {
  const forGuest = ride.passengerName !== null;
  const booker = { name: fullNameOf(rider) || null, phone: rider.phoneE164 };
  return {
    reference: referenceOf(ride.id),
    type: ride.type,
    market: ride.market.id,
    classCode: ride.classCode,
    pickup: { address: ride.pickup.address, lat: ride.pickup.lat, lng: ride.pickup.lng },
    dropoff: { address: ride.dropoff.address, lat: ride.dropoff.lat, lng: ride.dropoff.lng },
    pickupAt: ride.toldPickupAt,
    pickupTimezone: ride.pickupTimezone,
    acceptBy: ride.acceptBy,
    ...detailsOf(ride),
    passengerName: ride.passengerName ?? booker.name,
    passengerPhone: ride.passengerPhone ?? booker.phone,
    forGuest,
    booker,
    shareUrl: forGuest && publicUrl && ride.shareToken ? shareUrlOf(publicUrl, ride.shareToken) : null,
    flight: ride.followed?.flight ?? null,
    meeting: meetingOf(ride),
    freeWaitingMinutes: ride.freeWaitingMinutes,
    freeWaitingUntil: deadlinesOf(ride).freeWaitingUntil,
    distanceMeters: ride.route?.distanceMeters ?? null,
    currency: ride.fare.currency,
    fare: { lines: fareLines(ride.fare), total: ride.fare.total },
  };
}

/**
 * @param {Context} context
 * @param {JobData['dispatch']} job
 */
async function messageFor({ db, publicUrl }, { rideId, sequence, reason }) {
  // The desk cancels on the rider's behalf, which is a reason that every dispatch system knows.
  const why = reason === 'OPERATOR' ? { reason: 'RIDER', byDesk: true } : { reason };
  // Needs no ride, so that it still goes out after the rider has been erased.
  if (reason) return { type: 'ride.cancelled', reservationId: rideId, sequence, ...why };

  const row = await findRideAndRider(db, rideId);
  if (!row || row.record.dispatchSequence > sequence || !isOpen(row.record.status)) return null;
  const type = sequence === 1 ? 'ride.requested' : 'ride.updated';
  return { type, reservationId: rideId, sequence, ride: rideForDispatch(row, publicUrl()) };
}

/**
 * In the order of their ids, which no edit changes between one page and the next.
 * @param {Context} context
 * @param {string | null} [cursor]
 */
export async function listOpenRides({ db, publicUrl }, cursor) {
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
      return {
        reservationId: id,
        sequence: dispatchSequence,
        status,
        ride: rideForDispatch(row, publicUrl()),
      };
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
 * and number that are right now. Their receipts follow too.
 * @param {Context} context
 * @param {string} userId
 */
export async function deliverAgain(context, userId) {
  // Waits out a save that found this job already queued, and so queued none of its own.
  const rider = await selectRider(context.db, userId).forShare().executeTakeFirst();
  if (!rider) return;
  const customer = customerOf(rider);
  for (const { record } of await openRidesOf(context.db, userId).execute()) {
    await changeRide(context, record.id, (ride) =>
      isOpen(ride.status) ? { ...ride, customer, dispatchSequence: ride.dispatchSequence + 1 } : ride,
    );
  }
}
