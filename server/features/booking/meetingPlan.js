// Where and when a ride is met, and after which flight.
/** @import { Place } from '../../../src/shared/rules/types.js' */
/** @import { Context } from '../../context.js' */
/** @import { StoredQuote, Trip } from '../quotes/store.js' */
/** @import { Where } from '../rides/meeting.js' */
/** @import { Awaited, Followed, Ride } from '../rides/record.js' */
/** @import { Arrival } from '../rides/schedule.js' */
/** @import { FlightChoice, FlightWish } from './flightChoice.js' */
import { airportAt } from '../../../src/shared/rules/airports.js';
import { disruptionOf } from '../../../src/shared/rules/flights.js';
import { MINUTE } from '../../../src/shared/rules/limits.js';
import { dayAt } from '../../../src/shared/rules/localTime.js';
import { distanceKm, pickupTimeProblem, QUOTE_LIFE } from '../../../src/shared/rules/trip.js';
import { refuseIf } from '../../platform/problem.js';
import { iso } from '../../platform/time.js';
import { fitOf, gapFor } from '../flights/choosing.js';
import { freeWaitingAt, whereToMeet } from '../rides/meeting.js';
import { chooseFlight, NO_FLIGHT, refuseIfFarFromLeg } from './flightChoice.js';

/**
 * @typedef {Pick<Trip, 'pickup' | 'pickupAt' | 'pickupTimezone'> & FlightWish & { userId: string, flightNumber: string | null }} Wish
 * @typedef {Pick<Trip, 'pickupAt' | 'pickupTimezone'> & { where?: Where, arrival: Partial<Arrival> }} Replan What is left out stays.
 */

/** @type {(wish: Wish, now: number) => Awaited} */
const awaitedBy = ({ flightId = null, pickupAt, minutesAfterLanding = null }, now) => ({
  flightId,
  pickupAt: pickupAt ?? iso(now),
  minutesAfterLanding,
});

/**
 * A ride now follows no flight, though it may name one.
 * @param {Context} context
 * @param {Wish} wish
 * @returns {Promise<FlightChoice> | FlightChoice}
 */
function flightFor(context, wish) {
  const { userId, flightNumber: number, pickupTimezone: timezone } = wish;
  const airport = number && airportAt(context.markets, wish.pickup)?.code;
  if (!number) return NO_FLIGHT;
  const awaited = awaitedBy(wish, context.now());
  return airport && wish.pickupAt
    ? chooseFlight(context, { userId, number, airport, timezone }, awaited)
    : { ...NO_FLIGHT, awaited };
}

/** @type {(context: Context, pickup: Place, choice: FlightChoice) => { where: Where, arrival: Arrival }} */
const planWith = ({ markets }, pickup, choice) => ({
  where: whereToMeet(markets, pickup, choice.followed?.flight.terminal ?? null),
  arrival: { freeWaitingMinutes: freeWaitingAt(markets, pickup), ...choice },
});

/**
 * @param {Context} context
 * @param {Wish} wish
 */
export const meetingPlanFor = async (context, wish) =>
  planWith(context, wish.pickup, await flightFor(context, wish));

/** @type {(one: Place, other: Place) => boolean} */
const isSamePlace = (one, other) => one.address === other.address && distanceKm(one, other) === 0;

/**
 * The same leg, with the pickup at its new distance. A quote's time was chosen by the estimate of its own moment.
 * @param {Followed} followed
 * @param {Awaited} timing
 * @param {StoredQuote} [quote]
 * @returns {Followed}
 */
function retimed(followed, timing, quote) {
  const then =
    quote &&
    followed.earlier.find(({ until }) => Date.parse(quote.expiresAt) - QUOTE_LIFE <= Date.parse(until));
  const flight = { ...followed.flight, arrivalAt: (then ?? followed.flight).arrivalAt };
  return { ...followed, gap: gapFor(flight, timing), notBefore: null };
}

/**
 * A ride keeps its leg until the rider names another flight or day.
 * @param {Context} context
 * @param {Ride} ride
 * @param {Wish} wish
 * @param {{ isSameFlight: boolean, quote?: StoredQuote }} edit
 * @returns {Promise<FlightChoice>}
 */
async function flightAfterEdit(context, { schedule }, wish, { isSameFlight, quote }) {
  const { flightRowId, followed, awaited, timezone } = schedule;
  const timing = awaitedBy(wish, context.now());
  const isSameDay = dayAt(timing.pickupAt, timezone) === dayAt(schedule.pickupAt, timezone);
  const kept = isSameFlight && wish.pickupAt && followed && retimed(followed, timing, quote);
  if (kept && (wish.flightId || fitOf(kept.flight, timing))) {
    refuseIfFarFromLeg(timing, kept.flight);
    return { flightRowId, awaited: null, followed: kept };
  }
  const flightId = wish.flightId ?? (isSameFlight && isSameDay ? awaited?.flightId : null);
  const chosen = await flightFor(context, { ...wish, flightId });
  if (kept && isSameDay && !chosen.followed) return { flightRowId, awaited: null, followed: kept };
  const staysFree = chosen.followed && chosen.flightRowId === flightRowId && followed?.freeToCancel;
  return staysFree
    ? { ...chosen, followed: chosen.followed && { ...chosen.followed, freeToCancel: true } }
    : chosen;
}

/**
 * The plan after an edit. Null if there is no new quote, and the flight stays as it is.
 * @param {Context} context
 * @param {Ride} ride
 * @param {FlightWish & { flightNumber: string | null }} asked
 * @param {StoredQuote} [quote]
 * @returns {Promise<Replan | null>}
 */
export async function editedMeetingPlan(context, ride, asked, quote) {
  const { markets, now } = context;
  const { itinerary, schedule } = ride;
  const { followed, awaited } = schedule;
  const { flightNumber, flightId, minutesAfterLanding: minutes } = asked;
  const own = itinerary.chosenPickup ?? itinerary.pickup;
  const formerTime = ride.type === 'ON_DEMAND' ? null : schedule.pickupAt;
  const trip = quote?.trip ?? { pickup: own, pickupAt: formerTime, pickupTimezone: schedule.timezone };
  // Quoting from the terminal that the flight gave does not make it the rider's choice.
  const pickup = flightNumber && isSamePlace(trip.pickup, itinerary.pickup) ? own : trip.pickup;
  const { pickupAt, pickupTimezone } = trip;

  const isSameFlight =
    flightNumber === ride.details.flightNumber &&
    airportAt(markets, pickup) === airportAt(markets, own) &&
    (!flightId || flightId === (followed?.flight.id ?? awaited?.flightId));
  const formerMinutes = followed ? Math.round(followed.gap / MINUTE) : awaited?.minutesAfterLanding;
  const isSameTime =
    pickupAt === formerTime && (!flightNumber || (minutes ?? formerMinutes) === formerMinutes);
  if (isSameFlight && isSameTime) {
    if (!quote) return null;
    if (isSamePlace(pickup, own)) return { pickupAt, pickupTimezone, arrival: {} };
    return {
      pickupAt,
      pickupTimezone,
      ...planWith(context, pickup, { flightRowId: schedule.flightRowId, awaited, followed }),
    };
  }

  const wish = { ...asked, pickup, pickupAt, pickupTimezone, userId: ride.userId };
  const choice = await flightAfterEdit(context, ride, wish, { isSameFlight, quote });
  const leg = choice.followed;
  const setsTime =
    leg && !disruptionOf(leg.flight) && (minutes != null || choice.flightRowId === schedule.flightRowId);
  if (!setsTime) return { pickupAt, pickupTimezone, ...planWith(context, pickup, choice) };
  const afterLanding = iso(Date.parse(leg.flight.arrivalAt) + leg.gap);
  if (afterLanding !== pickupAt) refuseIf(pickupTimeProblem(afterLanding, now()));
  const moved = { ...choice, followed: { ...leg, movedAt: iso(now()) } };
  return { pickupAt: afterLanding, pickupTimezone, ...planWith(context, pickup, moved) };
}
