// Which leg a rider means, and how long after it their pickup is. Both are decided once, and stored with the ride.
/** @import { Flight } from '../../../src/shared/rules/types.js' */
/** @import { Awaited, Followed } from '../rides/record.js' */
import { disruptionOf, USUAL_MINUTES_AFTER_LANDING } from '../../../src/shared/rules/flights.js';
import { HOUR, MINUTE } from '../../../src/shared/rules/limits.js';
import { dayAt } from '../../../src/shared/rules/localTime.js';
import { MOST_EARLY } from '../../services/aeroApi/times.js';
import { legNamedBy } from '../rides/legId.js';

/** @typedef {Pick<Awaited, 'pickupAt' | 'minutesAfterLanding'>} Timing */

/** A pickup outside these is not one that the flight should move. */
const [MOST_BEFORE, MOST_AFTER] = [HOUR, 6 * HOUR];

/** What counts against a fit, as if the pickup were that much further from where it should be. */
const DOUBTS = {
  beforeLanding: 75 * MINUTE,
  byTimetable: HOUR,
  disrupted: 30 * MINUTE,
  betweenTimes: 12 * HOUR,
};

/**
 * How the pickup lies to the flight: by its expected arrival or, if the rider did not know of a change, by its
 * timetable. The lower the misfit the better. Null if the pickup is nowhere near.
 * @param {Flight} flight
 * @param {Timing} timing
 * @returns {{ gap: number, misfit: number } | null}
 */
export function fitOf(flight, { pickupAt, minutesAfterLanding }) {
  const wanted = (minutesAfterLanding ?? USUAL_MINUTES_AFTER_LANDING) * MINUTE;
  const [byArrival, byTimetable] = [flight.arrivalAt, flight.scheduledAt].map(
    (landing) => Date.parse(pickupAt) - Date.parse(landing),
  );
  /** @type {(gap: number, doubt: number) => { gap: number, misfit: number }[]} */
  const fit = (gap, doubt) =>
    gap >= -MOST_BEFORE && gap <= MOST_AFTER
      ? [{ gap, misfit: Math.abs(gap - wanted) + doubt + (gap < 0 ? DOUBTS.beforeLanding : 0) }]
      : [];
  const [best] = [
    ...fit(byArrival, 0),
    ...(byArrival < 0 || byArrival > MOST_AFTER ? fit(byTimetable, DOUBTS.byTimetable) : []),
    // Set by an estimate that has slipped since.
    ...(byArrival < 0 && byTimetable > 0 ? fit(wanted, DOUBTS.betweenTimes) : []),
  ].sort((one, other) => one.misfit - other.misfit);
  return best ? { ...best, misfit: best.misfit + (disruptionOf(flight) ? DOUBTS.disrupted : 0) } : null;
}

/**
 * The day on which to search.
 * @param {Awaited} awaited
 * @param {string} timezone
 */
export const dayOf = ({ flightId, pickupAt, minutesAfterLanding }, timezone) =>
  dayAt(
    flightId
      ? legNamedBy(flightId).due
      : Date.parse(pickupAt) - (minutesAfterLanding ?? USUAL_MINUTES_AFTER_LANDING) * MINUTE,
    timezone,
  );

/**
 * The leg that the rider named or, if they named none, the one that fits their pickup best.
 * @template {{ facts: Flight }} Row
 * @param {Row[]} legs
 * @param {Awaited} awaited
 * @returns {Row | undefined}
 */
export function chooseLeg(legs, awaited) {
  const { flightId } = awaited;
  /** @param {Flight} flight */
  function misfitOf(flight) {
    if (!flightId) return fitOf(flight, awaited)?.misfit ?? Infinity;
    // After a restore, a leg whose timetable has changed is seen anew, under another id.
    const shift = Math.abs(Date.parse(flight.scheduledAt) - legNamedBy(flightId).due);
    return flight.id === flightId ? -1 : shift <= MOST_EARLY ? shift : Infinity;
  }
  return legs
    .filter(({ facts }) => misfitOf(facts) < Infinity)
    .sort((one, other) => misfitOf(one.facts) - misfitOf(other.facts))[0];
}

/**
 * @param {Flight} flight
 * @param {Timing} timing
 */
export const gapFor = (flight, timing) =>
  timing.minutesAfterLanding === null
    ? (fitOf(flight, timing)?.gap ?? Date.parse(timing.pickupAt) - Date.parse(flight.arrivalAt))
    : timing.minutesAfterLanding * MINUTE;

/**
 * @param {{ facts: Flight, isCurrent: boolean }} leg
 * @param {Timing} timing
 * @returns {Followed}
 */
export const startFollowing = ({ facts: flight, isCurrent }, timing) => ({
  flight,
  isCurrent,
  gap: gapFor(flight, timing),
  notBefore: null,
  freeToCancel: disruptionOf(flight) !== null,
  movedAt: null,
  graceUntil: null,
  earlier: [],
});
