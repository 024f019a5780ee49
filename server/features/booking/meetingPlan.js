// Where and when a ride is met, and after which flight.
/** @import { Place } from '../../../src/shared/rules/types.js' */
/** @import { Context } from '../../context.js' */
/** @import { Trip } from '../quotes/store.js' */
/** @import { Where } from '../rides/meeting.js' */
/** @import { Awaited } from '../rides/record.js' */
/** @import { Arrival } from '../rides/schedule.js' */
/** @import { FlightChoice, FlightWish } from './flightChoice.js' */
import { airportAt } from '../../../src/shared/rules/airports.js';
import { terminalOf } from '../../../src/shared/rules/flights.js';
import { Problem } from '../../platform/problem.js';
import { iso } from '../../platform/time.js';
import { pickupTimeOf } from '../flights/timing.js';
import { freeWaitingAt, whereToMeet } from '../rides/meeting.js';
import { chooseFlight, NO_FLIGHT } from './flightChoice.js';

/**
 * @typedef {Pick<Trip, 'pickup' | 'pickupAt' | 'pickupTimezone'> & FlightWish & { userId: string, flightNumber: string | null }} Wish
 */

/** @type {(wish: Wish, now: number) => Awaited} */
export const awaitedBy = ({ flightId = null, pickupAt, minutesAfterLanding = null }, now) => ({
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
export function flightFor(context, wish) {
  const { userId, flightNumber: number, pickupTimezone: timezone } = wish;
  const airport = number && airportAt(context.markets, wish.pickup)?.code;
  if (!number) return NO_FLIGHT;
  const awaited = awaitedBy(wish, context.now());
  return airport && wish.pickupAt
    ? chooseFlight(context, { userId, number, airport, timezone }, awaited)
    : { ...NO_FLIGHT, awaited };
}

/** @type {(context: Context, pickup: Place, choice: FlightChoice) => { where: Where, arrival: Arrival }} */
export const planWith = ({ markets }, pickup, choice) => ({
  where: whereToMeet(markets, pickup, terminalOf(choice.followed?.flight)),
  arrival: { freeWaitingMinutes: freeWaitingAt(markets, pickup), ...choice },
});

/**
 * @param {Context} context
 * @param {Wish} wish
 */
export async function meetingPlanFor(context, wish) {
  const choice = await flightFor(context, wish);
  const isPast =
    wish.minutesAfterLanding != null && choice.followed && pickupTimeOf(choice.followed) < context.now();
  if (isPast) throw new Problem('PICKUP_TOO_SOON');
  return planWith(context, wish.pickup, choice);
}
