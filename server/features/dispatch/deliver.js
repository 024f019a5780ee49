/** @import { Context } from '../../context.js' */
/** @import { JobData } from '../../platform/jobs.js' */
import { detailsOf } from '../../../src/shared/rules/rideDetails.js';
import { isOpen } from '../../../src/shared/rules/status.js';
import { selectRider } from '../riders/riders.js';
import { changeRide, findRideAndRider, openRidesOf } from '../rides/store.js';

/**
 * @param {Context} context
 * @param {JobData['dispatch']} job
 */
async function messageFor({ db }, { rideId, sequence, reason }) {
  // Needs no ride, so that it still goes out after the rider has been erased.
  if (reason) return { type: 'ride.cancelled', reservationId: rideId, sequence, reason };

  const row = await findRideAndRider(db, rideId);
  if (!row || row.record.dispatchSequence > sequence || !isOpen(row.record.status)) return null;

  const ride = row.record;
  const booker = {
    name: [row.firstName, row.lastName].filter(Boolean).join(' ') || null,
    phone: row.phoneE164,
  };
  return {
    type: sequence === 1 ? 'ride.requested' : 'ride.updated',
    reservationId: rideId,
    sequence,
    ride: {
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
      currency: ride.fare.currency,
    },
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
