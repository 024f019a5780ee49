// Which leg a rider means. It is decided once, and stored with the ride.
/** @import { Flight } from '../../../src/shared/rules/types.js' */
/** @import { Awaited } from '../rides/record.js' */
import { USUAL_MINUTES_AFTER_LANDING } from '../../../src/shared/rules/flights.js';
import { MINUTE } from '../../../src/shared/rules/limits.js';
import { dayAt } from '../../../src/shared/rules/localTime.js';
import { MOST_EARLY } from '../../services/aeroApi/times.js';
import { legNamedBy } from '../rides/legId.js';
import { fitOf, isNear } from './timing.js';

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
    if (!isNear(flight, awaited)) return Infinity;
    // After a restore, a leg whose timetable has changed is seen anew, under another id.
    const shift = Math.abs(Date.parse(flight.scheduledAt) - legNamedBy(flightId).due);
    return flight.id === flightId ? -1 : shift <= MOST_EARLY ? shift : Infinity;
  }
  return legs
    .filter(({ facts }) => misfitOf(facts) < Infinity)
    .sort((one, other) => misfitOf(one.facts) - misfitOf(other.facts))[0];
}
