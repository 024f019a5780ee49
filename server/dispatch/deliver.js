/** @import { Context } from '../context.js' */
/** @import { JobData } from '../jobs/queue.js' */
import { Webhook } from 'standardwebhooks';
import { isOpen } from '../../src/shared/rules/status.js';
import { outage } from '../problem.js';
import { findRideAndRider } from '../rides/store.js';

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
      passengerName: [row.firstName, row.lastName].filter(Boolean).join(' ') || null,
      passengerPhone: row.phoneE164,
      passengers: ride.passengers,
      bags: ride.bags,
      note: ride.note,
      currency: ride.fare.currency,
    },
  };
}

/**
 * The job that tells dispatch of a ride. One that a later job has overtaken sends nothing.
 * @param {Context} context
 */
export function createDelivery(context) {
  const url = new URL(context.settings.dispatch.url);
  const webhook = new Webhook(context.settings.dispatch.secret);

  return async (/** @type {JobData['dispatch']} */ job) => {
    const message = await messageFor(context, job);
    if (!message) return;
    const id = `${job.rideId}_${job.sequence}`;
    const body = JSON.stringify(message);
    const sentAt = new Date();
    const headers = {
      'webhook-id': id,
      'webhook-timestamp': String(Math.floor(sentAt.getTime() / 1000)),
      'webhook-signature': webhook.sign(id, sentAt, body),
    };
    await context.http.send(url, { headers, body }).catch(outage('DISPATCH_UNAVAILABLE'));
  };
}
