// How a pickup's time lies to a landing. Whoever sets one, rider or dispatch, it is read here once and stored.
/** @import { Flight } from '../../../src/shared/rules/types.js' */
/** @import { Awaited, Followed } from '../rides/record.js' */
import { disruptionOf, USUAL_MINUTES_AFTER_LANDING } from '../../../src/shared/rules/flights.js';
import { HOUR, LIMITS, MINUTE } from '../../../src/shared/rules/limits.js';

/** @typedef {Pick<Awaited, 'pickupAt' | 'minutesAfterLanding'>} Timing */

/** A pickup outside these is not one that the flight should move. */
const [MOST_BEFORE, MOST_AFTER] = [HOUR, 6 * HOUR];
const MOST_CORRECTED = 12 * HOUR;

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
 * @returns {{ gap: number | null, misfit: number } | null} With no gap if it lies between the two.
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
    ...(byArrival < 0 && byTimetable > 0 ? [{ gap: null, misfit: DOUBTS.betweenTimes }] : []),
  ].sort((one, other) => one.misfit - other.misfit);
  return best ? { ...best, misfit: best.misfit + (disruptionOf(flight) ? DOUBTS.disrupted : 0) } : null;
}

/**
 * Whether a pickup can be meant for a leg that was named. One given in minutes may be by an estimate that has been corrected since.
 * @param {Flight} flight
 * @param {Timing} timing
 */
export function isNear(flight, timing) {
  if (timing.minutesAfterLanding === null) return fitOf(flight, timing) !== null;
  const landing = Date.parse(timing.pickupAt) - timing.minutesAfterLanding * MINUTE;
  const times = [flight.scheduledAt, flight.arrivalAt].map(Date.parse);
  return landing > Math.min(...times) - MOST_CORRECTED && landing < Math.max(...times) + MOST_CORRECTED;
}

/**
 * The flight with the pickup at its new distance. A late time may allow for a delay that we have not heard of, which
 * must not be added again when we do: so it is only a floor, if the flight is lost or unread, or no rider takes that long.
 * @param {Followed} followed
 * @param {Timing} timing
 * @param {{ isByEstimate?: boolean }} [known] Whoever set it had the estimate before them, and believed it.
 * @returns {Followed}
 */
export function retimed(followed, timing, { isByEstimate = false } = {}) {
  const { pickupAt, minutesAfterLanding } = timing;
  const { flight, isCurrent, gap: former } = followed;
  if (minutesAfterLanding !== null)
    return { ...followed, gap: minutesAfterLanding * MINUTE, notBefore: null };
  const after = Date.parse(pickupAt) - Date.parse(flight.arrivalAt);
  const most = isCurrent && !disruptionOf(flight) ? LIMITS.minutesAfterLanding * MINUTE : former;
  if (after > most) return { ...followed, notBefore: pickupAt };
  const gap = isByEstimate && after >= -MOST_BEFORE ? after : fitOf(flight, timing)?.gap;
  return { ...followed, gap: gap ?? former, notBefore: null };
}

/**
 * @param {{ facts: Flight, isCurrent: boolean }} leg
 * @param {Timing} timing
 */
export const startFollowing = ({ facts: flight, isCurrent }, timing) =>
  retimed(
    {
      flight,
      isCurrent,
      gap: USUAL_MINUTES_AFTER_LANDING * MINUTE,
      notBefore: null,
      freeToCancel: disruptionOf(flight) !== null,
      movedAt: null,
      graceUntil: null,
      earlier: [],
    },
    timing,
  );

/** @param {Followed} followed */
export const pickupTimeOf = ({ flight, gap, notBefore }) =>
  Math.max(Date.parse(flight.arrivalAt) + gap, notBefore ? Date.parse(notBefore) : 0);
