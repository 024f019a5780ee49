// What an edit does to where and when a ride is met. A ride keeps its leg until the rider names another flight or day.
/** @import { Place } from '../../../src/shared/rules/types.js' */
/** @import { Context } from '../../context.js' */
/** @import { StoredQuote } from '../quotes/store.js' */
/** @import { Where } from '../rides/meeting.js' */
/** @import { Followed, Ride } from '../rides/record.js' */
/** @import { Arrival, When } from '../rides/schedule.js' */
/** @import { FlightChoice, FlightWish } from './flightChoice.js' */
/** @import { Wish } from './meetingPlan.js' */
import { airportAt } from '../../../src/shared/rules/airports.js';
import { disruptionOf } from '../../../src/shared/rules/flights.js';
import { MINUTE } from '../../../src/shared/rules/limits.js';
import { dayAt } from '../../../src/shared/rules/localTime.js';
import { distanceKm, pickupTimeProblem, QUOTE_LIFE } from '../../../src/shared/rules/trip.js';
import { Problem, refuseIf } from '../../platform/problem.js';
import { iso } from '../../platform/time.js';
import { fitOf, pickupTimeOf, retimed } from '../flights/timing.js';
import { refuseIfFarFromLeg } from './flightChoice.js';
import { awaitedBy, flightFor, planWith } from './meetingPlan.js';

/** @typedef {When & { where?: Where, arrival: Partial<Arrival> }} Replan What is left out stays. */

/** Minutes that miss the followed leg by more may be meant for another. */
const CLOSE_FIT = 30 * MINUTE;

/** @type {(one: Place, other: Place) => boolean} */
const isSamePlace = (one, other) => one.address === other.address && distanceKm(one, other) === 0;

/**
 * A quote's time was chosen by the estimate of its own moment.
 * @param {Followed} followed
 * @param {StoredQuote} [quote]
 */
function flightWhenQuoted({ flight, earlier }, quote) {
  const then =
    quote && earlier.find(({ until }) => Date.parse(quote.expiresAt) - QUOTE_LIFE <= Date.parse(until));
  return then ? { ...flight, arrivalAt: then.arrivalAt } : flight;
}

/**
 * The leg after an edit that changes the time, and not the number.
 * @param {Context} context
 * @param {Ride} ride
 * @param {Wish} wish
 * @param {StoredQuote} [quote]
 * @returns {Promise<FlightChoice>}
 */
async function legAtNewTime(context, { schedule }, wish, quote) {
  const { flightRowId, followed, awaited, timezone } = schedule;
  const timing = awaitedBy(wish, context.now());
  const isSameDay = dayAt(timing.pickupAt, timezone) === dayAt(schedule.pickupAt, timezone);
  if (!followed || !wish.pickupAt)
    return flightFor(context, { ...wish, flightId: wish.flightId ?? (isSameDay ? awaited?.flightId : null) });

  const flight = flightWhenQuoted(followed, quote);
  const fit = fitOf(flight, timing);
  if (wish.flightId && quote) refuseIfFarFromLeg(timing, flight);
  const fitsWell = timing.minutesAfterLanding === null ? fit?.gap != null : fit && fit.misfit <= CLOSE_FIT;
  if (!wish.flightId && timing.pickupAt !== schedule.pickupAt && !fitsWell) {
    const other = await flightFor(context, wish);
    if (other.followed ? other.flightRowId !== flightRowId : !fit && !isSameDay) return other;
  }
  const kept = retimed({ ...followed, flight }, timing, { isByEstimate: true });
  return { flightRowId, awaited: null, followed: { ...kept, flight: followed.flight } };
}

/**
 * Another number may be a codeshare of the same leg, whose ride stays free to cancel.
 * @param {Context} context
 * @param {Ride} ride
 * @param {Wish} wish
 * @returns {Promise<FlightChoice>}
 */
async function legOfNewFlight(context, { schedule }, wish) {
  const { followed, ...chosen } = await flightFor(context, wish);
  const staysFree = chosen.flightRowId === schedule.flightRowId && schedule.followed?.freeToCancel;
  return { ...chosen, followed: followed && staysFree ? { ...followed, freeToCancel: true } : followed };
}

/**
 * Null if there is no new quote, and the flight stays as it is.
 * @param {Context} context
 * @param {Ride} ride
 * @param {FlightWish & { flightNumber: string | null }} asked
 * @param {StoredQuote} [quote]
 * @returns {Promise<Replan | null>}
 */
export async function replan(context, ride, asked, quote) {
  const { markets, now } = context;
  const { itinerary, schedule } = ride;
  const { flightRowId, followed, awaited } = schedule;
  const { flightNumber, flightId, minutesAfterLanding: minutes } = asked;
  const own = itinerary.chosenPickup ?? itinerary.pickup;
  const formerTime = ride.type === 'ON_DEMAND' ? null : schedule.pickupAt;
  const trip = quote?.trip ?? { pickup: own, pickupAt: formerTime, pickupTimezone: schedule.timezone };
  // Quoting from the terminal that the flight gave does not make it the rider's choice.
  const pickup = flightNumber && isSamePlace(trip.pickup, itinerary.pickup) ? own : trip.pickup;
  const when = { pickupAt: trip.pickupAt, pickupTimezone: trip.pickupTimezone };

  const isSameFlight =
    flightNumber === ride.details.flightNumber &&
    airportAt(markets, pickup) === airportAt(markets, own) &&
    (!flightId || flightId === (followed?.flight.id ?? awaited?.flightId));
  const formerMinutes = followed ? Math.round(followed.gap / MINUTE) : awaited?.minutesAfterLanding;
  const hasNewMinutes = flightNumber !== null && minutes != null && minutes !== formerMinutes;
  if (isSameFlight && when.pickupAt === formerTime && !hasNewMinutes) {
    if (isSamePlace(pickup, own)) return quote ? { ...when, arrival: {} } : null;
    return { ...when, ...planWith(context, pickup, { flightRowId, awaited, followed }) };
  }

  const wish = { ...asked, ...when, pickup, userId: ride.userId };
  const choice = await (isSameFlight ? legAtNewTime : legOfNewFlight)(context, ride, wish, quote);
  const leg = choice.followed;
  if (!leg || disruptionOf(leg.flight) || (minutes == null && choice.flightRowId !== flightRowId)) {
    // With no landing to count from, new minutes could take effect only later, unannounced.
    if (isSameFlight && !quote) throw new Problem('QUOTE_NEEDED', { field: 'minutesAfterLanding' });
    return { ...when, ...planWith(context, pickup, choice) };
  }
  const pickupAt = iso(pickupTimeOf(leg));
  if (pickupAt !== when.pickupAt) refuseIf(pickupTimeProblem(pickupAt, now()));
  return {
    ...when,
    pickupAt,
    ...planWith(context, pickup, { ...choice, followed: { ...leg, movedAt: iso(now()) } }),
  };
}
