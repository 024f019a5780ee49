/** @import { Flight, Reservation } from './rules/types.js' */
import { disruptionOf } from './rules/flights.js';
import { LIMITS, MINUTE } from './rules/limits.js';
import { isBeforeBoarding } from './rules/status.js';
import { MIN_LEAD } from './rules/trip.js';

export const MINUTES_AFTER_LANDING = [15, 30, 45, 60, 90, 120];

/** Left for the rider to confirm in, before the time becomes too soon. */
const TIME_TO_CONFIRM = 5 * MINUTE;
const STEP_MINUTES = 5;

/** @param {Reservation} ride */
export const rideDisruption = ({ flight, status }) =>
  isBeforeBoarding(status) ? disruptionOf(flight) : null;

/**
 * The fewest minutes after this flight for which a pickup can still be booked.
 * @param {Flight} flight
 * @param {number} now
 */
export function leastMinutesAfter({ arrivalAt }, now) {
  const minutes = (now + MIN_LEAD + TIME_TO_CONFIRM - Date.parse(arrivalAt)) / MINUTE;
  return Math.max(0, Math.ceil(minutes / STEP_MINUTES) * STEP_MINUTES);
}

/**
 * Why a pickup cannot be set by this flight, if so.
 * @param {Flight} flight
 * @param {number} now
 * @returns {'CANCELLED' | 'DIVERTED' | 'LANDED' | null}
 */
export const whyUnfollowed = (flight, now) =>
  disruptionOf(flight) ?? (leastMinutesAfter(flight, now) > LIMITS.minutesAfterLanding ? 'LANDED' : null);
