/** @import { Context } from '../../context.js' */
import { isBeforeBoarding } from '../../../src/shared/rules/status.js';
import { iso } from '../../platform/time.js';
import { withArrival } from '../rides/schedule.js';
import { findRide, withRides } from '../rides/store.js';
import { rowForPickup } from './find.js';
import { withFlight } from './following.js';
import { rowOf, selectFlight, updateFlight } from './store.js';

/** @param {import('../rides/record.js').Ride} ride */
const choicesOf = ({ quoteId, details, schedule }) =>
  [quoteId, details.flightNumber, schedule.flightId].join();

/** @param {import('./store.js').FlightRow} [row] */
const answerIn = (row) => JSON.stringify([row?.facts, row?.miss]);

/**
 * Brings a ride up to date with what is stored of its flight, and has that flight watched. It never
 * calls AeroAPI.
 * @param {Context} context
 * @param {string} rideId
 */
export async function followFlight(context, rideId) {
  const { db, markets } = context;
  const seen = context.aeroApi && (await findRide(db, rideId));
  if (!seen || seen.type !== 'PRE_ARRANGED' || !isBeforeBoarding(seen.status)) return;
  const { followed, pickupAt, timezone } = seen.schedule;
  const pickup = { ...seen.details, pickup: seen.itinerary.pickup, pickupAt, pickupTimezone: timezone };
  const chosen = followed ? null : await rowForPickup(context, pickup, (key) => rowOf(db, key));
  const id = followed ? seen.schedule.flightId : chosen?.id;

  const isDone = await withRides(context, async ({ trx, lockRide, save }) => {
    // Locked, so that a reading either commits before this looks, or finds the ride listening.
    const row = id ? await selectFlight(trx, id).forNoKeyUpdate().executeTakeFirst() : undefined;
    const ride = await lockRide(rideId);
    if (!ride || !isBeforeBoarding(ride.status)) return true;
    if (choicesOf(ride) !== choicesOf(seen) || (chosen && answerIn(row) !== answerIn(chosen))) return false;
    const now = context.now();
    if (row && !row.dueAt) {
      await updateFlight(trx, row.id)
        .set({ dueAt: iso(now), expectedAt: row.facts?.arrivalAt ?? ride.schedule.pickupAt })
        .execute();
    }
    const flightId = row?.id ?? null;
    const listening = flightId === ride.schedule.flightId ? ride : withArrival(ride, { flightId });
    const after = row?.facts ? withFlight(listening, row.facts, { markets, now }) : listening;
    if (after !== ride) await save(ride, after);
    return true;
  });
  if (!isDone) await followFlight(context, rideId);
}
