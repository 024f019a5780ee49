/** @import { RideDetails } from '../../../src/shared/rules/rideDetails.js' */
/** @import { Context } from '../../context.js' */
/** @import { Trip } from '../quotes/store.js' */
/** @import { MeetingPlan } from '../rides/meeting.js' */
/** @import { Ride } from '../rides/record.js' */
import { distanceKm } from '../../../src/shared/rules/trip.js';
import { flightFields, NO_FLIGHT } from '../flights/find.js';
import { airportTerms } from '../rides/meeting.js';

/**
 * @typedef {Pick<Trip, 'pickup' | 'pickupAt' | 'pickupTimezone'> & Pick<RideDetails, 'flightNumber'> & {
 *   userId: string, minutesAfterLanding?: number | null }} Wish
 */

/**
 * Where a ride is met, and after which flight. A ride now follows none.
 * @param {Context} context
 * @param {Wish} wish
 * @returns {Promise<MeetingPlan>}
 */
export async function meetingPlanFor(context, { pickupAt, minutesAfterLanding, ...wish }) {
  const flight = pickupAt
    ? await flightFields(context, { ...wish, pickupAt }, minutesAfterLanding)
    : NO_FLIGHT;
  return { ...flight, ...airportTerms(context.markets, wish.pickup, flight.followed) };
}

/**
 * The plan after an edit. Null while the pickup and the flight stay as they are.
 * @param {Context} context
 * @param {Ride} ride
 * @param {Wish} wish
 */
export async function editedMeetingPlan(context, ride, wish) {
  const isAsBefore =
    wish.flightNumber === ride.details.flightNumber &&
    wish.pickupAt === (ride.type === 'ON_DEMAND' ? null : ride.schedule.pickupAt) &&
    distanceKm(wish.pickup, ride.itinerary.pickup) === 0 &&
    wish.minutesAfterLanding == null;
  if (isAsBefore) return null;
  const plan = await meetingPlanFor(context, wish);
  const staysFree = plan.flightId === ride.schedule.flightId && ride.schedule.followed?.freeToCancel;
  return staysFree ? { ...plan, followed: plan.followed && { ...plan.followed, freeToCancel: true } } : plan;
}
