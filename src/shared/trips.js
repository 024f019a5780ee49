/** @import { ClassCode, MarketFacts, Place, Point, Reservation } from './rules/types.js' */
/** @import { ChosenPlace, FlightTrouble, Landing, Stop, Trip } from './types.js' */
import { airportAt, meetingPlace } from './rules/airports.js';
import { terminalOf } from './rules/flights.js';
import { flightField } from './rules/inputs.js';
import { HOUR, SECOND } from './rules/limits.js';
import { dayAt, instantsAt, timezoneNamed, wallClockAt } from './rules/localTime.js';
import { marketAt } from './rules/markets.js';
import { distanceKm, distanceProblem, pickupTimeProblem } from './rules/trip.js';

/**
 * A trip as far as the rider has chosen it.
 *
 * @typedef {object} Draft
 * @property {ChosenPlace | null} pickup As the rider gave it, which is what a price is asked for.
 * @property {(ChosenPlace & { unchosen?: Unchosen }) | null} dropoff
 * @property {When | null} when Null for a ride now.
 * @property {ClassCode} classCode
 * @property {Place} [flightPickup] The flight's terminal, to be shown in the pickup's place. It is worked out, and never chosen.
 * @property {string | null} [droppedFlight] The number of one that the pickup has left behind. Worked out too.
 *
 * @typedef {object} Unchosen Marks a drop-off that the app gave as the pickup, before a swap.
 * @property {'ROUGH' | 'OLD' | 'LAST' | null} doubt Why it may not be where the rider is.
 *
 * @typedef {object} When A time and the flight that it is for are one value, so that neither outlasts the other.
 * @property {string} instant
 * @property {string} timezone
 * @property {boolean} [unclear] The pickup's clocks skip or repeat this time, so the rider must choose again.
 * @property {ChosenFlight | null} [flight]
 *
 * @typedef {object} ChosenFlight
 * @property {string} typed Its number.
 * @property {Point} pickup The one that it was given for.
 * @property {Landing | null} landing The leg that set the time, with its terminal.
 * @property {FlightTrouble | null} trouble Why none did.
 */

/** @type {Draft} */
export const BLANK_DRAFT = { pickup: null, dropoff: null, when: null, classCode: 'SEDAN' };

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
 * A flight lands at one airport, so it counts only while the pickup is there. Where the phone knows
 * of no airport, any move counts as leaving.
 * @param {MarketFacts[]} markets
 * @param {Draft} draft
 * @returns {Draft}
 */
export function withFlightInPlace(markets, draft) {
  const { when, pickup } = draft;
  if (!when?.flight) return draft;
  const { flight } = when;
  const airport = airportAt(markets, flight.pickup);
  const stays =
    pickup && (airport ? airportAt(markets, pickup) === airport : distanceKm(pickup, flight.pickup) === 0);
  if (!stays)
    return { ...draft, when: { ...when, flight: null }, droppedFlight: flightNumberOf(flight.typed) };
  const place = airport && meetingPlace(airport, pickup, flight.landing?.terminal ?? null).pickup;
  return place && place !== pickup ? { ...draft, flightPickup: place } : draft;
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
 * What a booking or an edit sends of its flight.
 * @param {Draft} draft
 * @returns {{ flightNumber: string | null, flightId?: string, minutesAfterLanding?: number }}
 */
export function flightFieldsOf({ when }) {
  const { typed, landing } = when?.flight ?? {};
  return {
    flightNumber: flightNumberOf(typed) ?? null,
    ...(landing && { flightId: landing.id || undefined, minutesAfterLanding: landing.minutesAfterLanding }),
  };
}

/** @param {Reservation} ride */
export const ownPickupOf = ({ chosenPickup, pickup }) => chosenPickup ?? pickup;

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

const USUAL_STAY = 4 * HOUR;

/**
 * When a ride arrives, and a first guess at its return: some hours after it leaves, and on the same day. Late in the
 * evening that is before it arrives, and then only the day is of use.
 * @param {Reservation} ride
 * @param {string} timezone
 */
export function returnTimes({ pickupAt, timeline, route }, timezone) {
  const arrival = Date.parse(timeline.ON_BOARD ?? pickupAt) + (route?.durationSeconds ?? 0) * SECOND;
  const [endOfDay] = instantsAt(`${dayAt(pickupAt, timezone)}T23:45`, timezone);
  const afterStay = new Date(Math.max(Date.parse(pickupAt) + USUAL_STAY, arrival)).toISOString();
  return { opensAt: endOfDay < afterStay ? endOfDay : afterStay, notBefore: new Date(arrival).toISOString() };
}

/**
 * The ends exchanged. A place that the rider left to the app stays marked as such, and follows them again once it is
 * the pickup.
 * @param {MarketFacts[]} markets
 * @param {{ pickup: ChosenPlace, dropoff: NonNullable<Draft['dropoff']> }} ends
 * @param {Unchosen | null} unchosen Given if the pickup is left to the app.
 * @returns {Pick<Draft, 'pickup' | 'dropoff'>}
 */
export const swapped = (markets, { pickup, dropoff }, unchosen) => ({
  pickup: dropoff.unchosen ? null : reversed(markets, { pickup, dropoff }).pickup,
  dropoff: unchosen ? { ...pickup, unchosen } : pickup,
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
export function draftOf(ride) {
  const { dropoff, classCode, type, pickupAt: instant, pickupTimezone: timezone, flightNumber } = ride;
  const pickup = ownPickupOf(ride);
  // A flight that was lost before it was booked has not moved the pickup.
  const terminal = ride.meeting?.terminalFrom === 'FLIGHT' ? ride.flight?.terminal : terminalOf(ride.flight);
  const landing = ride.flight && { ...ride.flight, terminal: terminal ?? null };
  const flight = flightNumber ? { typed: flightNumber, pickup, landing, trouble: null } : null;
  return { pickup, dropoff, classCode, when: type === 'ON_DEMAND' ? null : { instant, timezone, flight } };
}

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
