/** @import { RideDetails } from '../../../src/shared/rules/rideDetails.js' */
/** @import { Context } from '../../context.js' */
/** @import { Trip } from '../quotes/store.js' */
/** @import { Kerb } from '../rides/lifecycle.js' */
/** @import { Ride } from '../rides/record.js' */
import { distanceKm } from '../../../src/shared/rules/trip.js';
import { flightFields, NO_FLIGHT } from '../flights/find.js';
import { kerbFields } from '../rides/kerb.js';

/**
 * @typedef {Pick<Trip, 'pickup' | 'pickupAt' | 'pickupTimezone'> & Pick<RideDetails, 'flightNumber'> & {
 *   userId: string, minutesAfterLanding?: number | null }} Wish
 */

/**
 * Where a ride is met, and after which flight. A ride now follows none.
 * @param {Context} context
 * @param {Wish} wish
 * @returns {Promise<Kerb>}
 */
export async function kerbFor(context, { pickupAt, minutesAfterLanding, ...wish }) {
  const flight = pickupAt
    ? await flightFields(context, { ...wish, pickupAt }, minutesAfterLanding)
    : NO_FLIGHT;
  return { ...flight, ...kerbFields(context.markets, wish.pickup, flight.followed) };
}

/**
 * What an edit changes of that. It changes nothing while the pickup and the flight stay as they are.
 * @param {Context} context
 * @param {Ride} ride
 * @param {Wish} wish
 */
export async function editedKerb(context, ride, wish) {
  const isAsBefore =
    wish.flightNumber === ride.flightNumber &&
    wish.pickupAt === (ride.type === 'ON_DEMAND' ? null : ride.pickupAt) &&
    distanceKm(wish.pickup, ride.pickup) === 0 &&
    wish.minutesAfterLanding == null;
  if (isAsBefore) return {};
  const kerb = await kerbFor(context, wish);
  const staysFree = kerb.flightId === ride.flightId && ride.followed?.freeToCancel;
  return staysFree ? { ...kerb, followed: kerb.followed && { ...kerb.followed, freeToCancel: true } } : kerb;
}
