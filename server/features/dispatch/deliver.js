/** @import { Context } from '../../context.js' */
/** @import { JobData } from '../../platform/jobs.js' */
import { sql } from 'kysely';
import { NIL } from 'uuid';
import { isOpen } from '../../../src/shared/rules/status.js';
import { customerOf, selectRider } from '../riders/riders.js';
import { madeOutTo } from '../rides/bill/facts.js';
import { bookerOf, withBooker } from '../rides/dispatchState.js';
import { rideForDispatch } from '../rides/dispatchView.js';
import { changeRide, findRideAndRider, openRidesOf } from '../rides/store.js';

const PAGE_SIZE = 200;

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
  if (!row || row.record.dispatch.sequence > sequence || !isOpen(row.record.status)) return null;
  const type = sequence === 1 ? 'ride.requested' : 'ride.updated';
  return {
    type,
    reservationId: rideId,
    sequence,
    ride: rideForDispatch(row.record, bookerOf(row), publicUrl()),
  };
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
    rides: rows
      .filter(({ record }) => !record.isForReview)
      .map((row) => {
        const { id, dispatch, status } = row.record;
        return {
          reservationId: id,
          sequence: dispatch.sequence,
          status,
          ride: rideForDispatch(row.record, bookerOf(row), publicUrl()),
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
 * Brings a rider's open rides up to date with their profile, one short transaction each, because the chauffeur
 * needs the name and number that are right now. Their receipts follow too.
 * @param {Context} context
 * @param {string} userId
 */
export async function passOnProfile(context, userId) {
  // Waits out a save that found this job already queued, and so queued none of its own.
  const rider = await selectRider(context.db, userId).forShare().executeTakeFirst();
  if (!rider) return;
  const customer = customerOf(rider);
  for (const { record } of await openRidesOf(context.db, userId).execute()) {
    await changeRide(context, record.id, (ride) =>
      isOpen(ride.status) ? withBooker(madeOutTo(ride, { customer }), bookerOf(rider)) : ride,
    );
  }
}
