/** @import { Context } from '../../context.js' */
/** @import { Database } from '../../platform/database/tables.js' */
/** @import { Ride } from '../rides/record.js' */
import { isBeforeBoarding } from '../../../src/shared/rules/status.js';
import { iso } from '../../platform/time.js';
import { withArrival } from '../rides/schedule.js';
import { findRide, withRides } from '../rides/store.js';
import { chooseLeg, dayOf } from './choosing.js';
import { withFlight } from './following.js';
import { legsAround, searchOf, selectFlight, updateFlight } from './store.js';

/** @param {Ride} ride */
const choicesOf = ({ schedule }) => [schedule.replans, schedule.flightRowId].join();

/**
 * The leg that a ride follows or, until that is found, the search for it. Locked, so that a reading either
 * commits before this looks, or finds the ride listening.
 * @param {Database} trx
 * @param {Ride} ride
 */
async function lockRowFor(trx, { details, itinerary, schedule: { awaited, flightRowId, timezone } }) {
  /** @param {string} id */
  const lock = (id) => selectFlight(trx, id).forNoKeyUpdate().executeTakeFirst();
  if (!awaited) return flightRowId ? lock(flightRowId) : undefined;
  const [number, airport] = [details.flightNumber, itinerary.meeting?.airport];
  if (!number || !airport) return undefined;
  const key = { number, airport, day: dayOf(awaited, timezone), timezone };
  const search = await lock((await searchOf(trx, key)).id);
  // The legs that other days' searches have seen may lack the one that fits best.
  const leg = (search?.miss || awaited.flightId) && chooseLeg(await legsAround(trx, key), awaited);
  return leg ? lock(leg.id) : search;
}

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

  const isDone = await withRides(context, async ({ trx, lockRide, save }) => {
    const row = await lockRowFor(trx, seen);
    const ride = await lockRide(rideId);
    if (!ride || !isBeforeBoarding(ride.status)) return true;
    if (choicesOf(ride) !== choicesOf(seen)) return false;
    if (!row) return true;
    const now = context.now();
    if (!row.dueAt) {
      await updateFlight(trx, row.id)
        .set({ dueAt: iso(now), expectedAt: row.facts?.arrivalAt ?? ride.schedule.pickupAt })
        .execute();
    }
    const listening =
      row.id === ride.schedule.flightRowId ? ride : withArrival(ride, { flightRowId: row.id });
    const after = row.facts ? withFlight(ride, { ...row, facts: row.facts }, { markets, now }) : listening;
    if (after !== ride) await save(ride, after);
    return true;
  });
  if (!isDone) await followFlight(context, rideId);
}
