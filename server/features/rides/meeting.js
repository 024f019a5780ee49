// Where a rider is met at an airport.
/** @import { Airport, Point, Terminal } from '../../../src/shared/rules/types.js' */
/** @import { Market } from '../markets/load.js' */
/** @import { Followed, Itinerary, Ride } from './record.js' */
import { airportAt, terminalAt, terminalNamed } from '../../../src/shared/rules/airports.js';
import { FREE_WAITING_MINUTES } from '../../../src/shared/rules/changes.js';

/** @typedef {Pick<Itinerary, 'meeting'> & import('./schedule.js').Arrival} MeetingPlan Where a ride is met, and after which flight. */

/**
 * @param {Airport} airport
 * @param {Terminal} [terminal]
 */
export const meetingAt = (airport, terminal) => ({
  airport: airport.code,
  terminal: terminal?.name ?? null,
  instructions: terminal?.meetingInstructions ?? airport.meetingInstructions,
});

/**
 * The part of a ride that its airport decides. A terminal that the rider chose outranks the flight's.
 * @param {Market[]} markets
 * @param {Point} pickup
 * @param {Followed | null} followed
 * @returns {Pick<MeetingPlan, 'meeting' | 'freeWaitingMinutes'>}
 */
export function airportTerms(markets, pickup, followed) {
  const airport = airportAt(markets, pickup);
  if (!airport) return { meeting: null, freeWaitingMinutes: FREE_WAITING_MINUTES };
  const terminal = terminalAt(airport, pickup) ?? terminalNamed(airport, followed?.flight.terminal ?? null);
  return { meeting: meetingAt(airport, terminal), freeWaitingMinutes: airport.freeWaitingMinutes };
}

/** @param {Ride} ride */
export const meetingOf = ({ itinerary: { meeting }, details, bill }) =>
  meeting && { ...meeting, signName: details.passengerName ?? bill.customer.name };
