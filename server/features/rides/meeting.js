// Where a rider is met at an airport.
/** @import { Reader } from '../../../src/shared/rules/translations.js' */
/** @import { Place } from '../../../src/shared/rules/types.js' */
/** @import { Market } from '../markets/load.js' */
/** @import { Itinerary, Ride } from './record.js' */
import { airportAt, meetingPlace, plainTerminalCode } from '../../../src/shared/rules/airports.js';
import { FREE_WAITING_MINUTES } from '../../../src/shared/rules/changes.js';
import { inEveryLanguage, translated } from '../../../src/shared/rules/translations.js';
import { i18n } from '../../../src/shared/text/i18n.js';

/** @typedef {Pick<Itinerary, 'pickup' | 'chosenPickup' | 'meeting'>} Where */

/** @type {(reader: Reader, code: string | null) => string | null} One that a flight names, and the markets file lacks. */
const unlistedTerminal = ({ language }, code) =>
  code && i18n.t('meeting.terminal', { lng: language, code: plainTerminalCode(code) });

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
  const words = inEveryLanguage((reader) => {
    const listed = translated(reader, terminal);
    return {
      terminal: listed?.name ?? unlistedTerminal(reader, flightTerminal),
      instructions: listed?.meetingInstructions ?? translated(reader, airport).meetingInstructions,
    };
  });
  return {
    pickup,
    chosenPickup: pickup === chosen ? null : chosen,
    meeting: { airport: airport.code, terminalFrom: from, ...words },
  };
}

/** @type {(markets: Market[], pickup: Place) => number} */
export const freeWaitingAt = (markets, pickup) =>
  airportAt(markets, pickup)?.freeWaitingMinutes ?? FREE_WAITING_MINUTES;

/** @param {Ride} ride */
export const meetingOf = ({ itinerary: { meeting }, details, bill }) =>
  meeting && { ...meeting, signName: details.passengerName ?? bill.customer.name };
