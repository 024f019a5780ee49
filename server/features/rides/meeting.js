// Where a rider is met at an airport.
/** @import { Place } from '../../../src/shared/rules/types.js' */
/** @import { Market } from '../markets/load.js' */
/** @import { Itinerary, Ride } from './record.js' */
import { airportAt, meetingPlace } from '../../../src/shared/rules/airports.js';
import { FREE_WAITING_MINUTES } from '../../../src/shared/rules/changes.js';

/** @typedef {Pick<Itinerary, 'pickup' | 'chosenPickup' | 'meeting'>} Where */

/**
 * @param {Market[]} markets
 * @param {Place} chosen The pickup as the rider gave it.
 * @param {string | null} flightTerminal
 * @returns {Where}
 */
export function whereToMeet(markets, chosen, flightTerminal) {
  const airport = airportAt(markets, chosen);
  if (!airport) return { pickup: chosen, chosenPickup: null, meeting: null };
  const { pickup, terminal, from } = meetingPlace(airport, chosen, flightTerminal);
  return {
    pickup,
    chosenPickup: pickup === chosen ? null : chosen,
    meeting: {
      airport: airport.code,
      terminal: terminal?.name ?? null,
      terminalFrom: from,
      instructions: terminal?.meetingInstructions ?? airport.meetingInstructions,
    },
  };
}

/** @type {(markets: Market[], pickup: Place) => number} */
export const freeWaitingAt = (markets, pickup) =>
  airportAt(markets, pickup)?.freeWaitingMinutes ?? FREE_WAITING_MINUTES;

/** @param {Ride} ride */
export const meetingOf = ({ itinerary: { meeting }, details, bill }) =>
  meeting && { ...meeting, signName: details.passengerName ?? bill.customer.name };
