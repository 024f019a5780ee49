/** @import { ClassCode, MarketFacts, Place, Point, Reservation } from './rules/types.js' */
/** @import { ChosenPlace, Landing, Stop, Trip } from './types.js' */
import { airportAt } from './rules/airports.js';
import { flightField } from './rules/inputs.js';
import { instantsAt, timezoneNamed, wallClockAt } from './rules/localTime.js';
import { marketAt } from './rules/markets.js';
import { distanceKm, distanceProblem, pickupTimeProblem } from './rules/trip.js';

/**
 * A trip as far as the rider has chosen it.
 *
 * @typedef {object} Draft
 * @property {ChosenPlace | null} pickup
 * @property {ChosenPlace | null} dropoff
 * @property {{ instant: string, timezone: string, unclear?: boolean, landing?: Landing | null } | null} when Null for a ride now.
 *   `unclear` marks a time that the pickup's clocks skip or repeat, which the rider must choose again.
 *   `landing` is the flight that set the time; read it with `landingOf`.
 * @property {ClassCode} classCode
 * @property {{ typed: string, pickup: Point } | null} flight Its number, and the pickup that it was given for.
 */

/** @type {Draft} */
export const BLANK_DRAFT = { pickup: null, dropoff: null, when: null, classCode: 'SEDAN', flight: null };

/** @param {ChosenPlace | null} place */
export const timezoneOf = (place) => (place?.timezone ? timezoneNamed(place.timezone) : null);

/**
 * A rider who chose 08:00 and then moved the pickup to another zone means 08:00 there.
 * @param {Draft} draft
 * @returns {Draft}
 */
export function withLocalTime(draft) {
  const { pickup, when } = draft;
  const timezone = timezoneOf(pickup);
  if (!when || !timezone || timezone === when.timezone) return draft;
  const instants = instantsAt(wallClockAt(when.instant, when.timezone), timezone);
  return {
    ...draft,
    when: { instant: instants[0] ?? when.instant, timezone, unclear: instants.length !== 1 },
  };
}

/**
 * A flight lands at one airport, so it goes when the pickup leaves that airport. Where the phone knows
 * of no airport, any move counts as leaving.
 * @param {MarketFacts[]} markets
 * @param {Draft} draft
 * @returns {Draft}
 */
export function withFlightInPlace(markets, draft) {
  const { flight, pickup } = draft;
  if (!flight) return draft;
  const airport = airportAt(markets, flight.pickup);
  const stays =
    pickup && (airport ? airportAt(markets, pickup) === airport : distanceKm(pickup, flight.pickup) === 0);
  return stays ? draft : { ...draft, flight: null };
}

/**
 * The flight's number as airlines write it: null for none, and undefined if it is not one.
 * @param {string | undefined} typed
 */
export function flightNumberOf(typed) {
  if (!typed) return null;
  return flightField.isValidSync(typed) ? flightField.cast(typed) : undefined;
}

/**
 * The flight that the pickup is to follow. Its time outlasts a flight that went with the pickup.
 * @param {Draft} draft
 */
export const landingOf = ({ flight, when }) => (flight && when?.landing) ?? null;

/**
 * The way back. A drop-off need not have a zone, as a pickup must, so it may take its market's.
 * @param {MarketFacts[]} markets
 * @param {{ pickup: Place | null, dropoff: Place }} trip
 * @returns {Pick<Draft, 'dropoff'> & { pickup: Place }}
 */
export const reversed = (markets, { pickup, dropoff }) => ({
  pickup: { ...dropoff, timezone: dropoff.timezone ?? marketAt(markets, dropoff)?.timezone ?? null },
  dropoff: pickup,
});

/** @param {Stop} place */
const stopAt = ({ address, lat, lng }) => ({ address, lat, lng });

/**
 * @param {Draft} draft
 * @returns {Trip | null}
 */
export const tripOf = ({ pickup, dropoff, when }) =>
  pickup && dropoff && { pickup: stopAt(pickup), dropoff: stopAt(dropoff), pickupAt: when?.instant ?? null };

/**
 * @param {Reservation} ride
 * @returns {Draft}
 */
export const draftOf = ({
  pickup,
  dropoff,
  classCode,
  type,
  pickupAt,
  pickupTimezone,
  flightNumber,
  flight,
}) => ({
  pickup,
  dropoff,
  classCode,
  flight: flightNumber ? { typed: flightNumber, pickup } : null,
  when: type === 'ON_DEMAND' ? null : { instant: pickupAt, timezone: pickupTimezone, landing: flight },
});

/**
 * What the app can refuse without asking the API.
 * @param {Draft} draft
 * @param {MarketFacts | undefined} market
 * @param {number} now
 */
export function draftProblem({ pickup, dropoff, when }, market, now) {
  if (pickup?.served === false) return 'NO_MARKET';
  if (!when && market?.onDemand === false) return 'NO_ON_DEMAND';
  if (when?.unclear) return 'PICKUP_TIME_UNCLEAR';
  return (
    (pickup && dropoff && distanceProblem(pickup, dropoff)) ?? pickupTimeProblem(when?.instant ?? null, now)
  );
}
