/** @import { Airport, Point, Terminal } from '../../../src/shared/rules/types.js' */
/** @import { Market } from '../markets/load.js' */
/** @import { Ride } from './record.js' */
import { airportAt, terminalAt, terminalNamed } from '../../../src/shared/rules/airports.js';
import { FREE_WAITING_MINUTES } from '../../../src/shared/rules/changes.js';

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
 * @param {Ride['followed']} followed
 * @returns {Pick<Ride, 'meeting' | 'freeWaitingMinutes'>}
 */
export function kerbFields(markets, pickup, followed) {
  const airport = airportAt(markets, pickup);
  if (!airport) return { meeting: null, freeWaitingMinutes: FREE_WAITING_MINUTES };
  const terminal = terminalAt(airport, pickup) ?? terminalNamed(airport, followed?.flight.terminal ?? null);
  return { meeting: meetingAt(airport, terminal), freeWaitingMinutes: airport.freeWaitingMinutes };
}
