// When a flight reaches its gate, from whichever of AeroAPI's times are there and can be believed.
/** @import { Flight } from '../../../src/shared/rules/types.js' */
import { HOUR, MINUTE } from '../../../src/shared/rules/limits.js';
import { iso } from '../../platform/time.js';

export const MOST_EARLY = 3 * HOUR;
export const MOST_LATE = 48 * HOUR;
const USUAL_TAXI = 10 * MINUTE;
const LONGEST_PLANNED_TAXI = 90 * MINUTE;

/**
 * Estimates waver by seconds, which must not change a ride.
 * @param {number} time
 */
const toMinute = (time) => iso(Math.round(time / MINUTE) * MINUTE);

/**
 * @param {Record<string, unknown>} entry
 * @param {boolean} hasLanded
 * @returns {Flight['state']}
 */
function stateOf({ diverted, cancelled }, hasLanded) {
  if (diverted === true) return 'DIVERTED';
  // "Cancelled" means only that tracking stopped, which a landing outranks.
  if (hasLanded) return 'LANDED';
  return cancelled === true ? 'CANCELLED' : 'EXPECTED';
}

/**
 * Null if the entry does not say when it is due.
 * @param {Record<string, unknown>} entry May be an alert's, and so hold anything.
 */
export function timesOf(entry) {
  /** @param {string} name NaN if it is missing. */
  function time(name) {
    const value = entry[name];
    return typeof value === 'string' && /^\d{4}-/.test(value) ? Date.parse(value) : NaN;
  }
  const plannedTaxi = time('scheduled_in') - time('scheduled_on');
  const taxi = plannedTaxi >= 0 && plannedTaxi <= LONGEST_PLANNED_TAXI ? plannedTaxi : USUAL_TAXI;
  const due = time('scheduled_in') || time('scheduled_on') + taxi;
  if (!due) return null;

  /** @param {number[]} arrivals The best source first. */
  const believed = (...arrivals) => arrivals.find((at) => at >= due - MOST_EARLY && at <= due + MOST_LATE);
  const [departs, touchdown, estimate] = ['scheduled_out', 'actual_on', 'estimated_in'].map(time);
  const atGate = believed(time('actual_in'));
  const landed = atGate ?? believed(estimate >= touchdown ? estimate : NaN, touchdown + taxi);
  const lateOut = (time('actual_out') || time('estimated_out')) - departs;
  const arrival =
    landed ?? believed(estimate, time('estimated_on') + taxi, lateOut > 0 ? due + lateOut : NaN);
  const state = stateOf(entry, landed !== undefined);
  return {
    departsAt: departs ? toMinute(departs) : null,
    scheduledAt: toMinute(due),
    arrivalAt: toMinute(arrival ?? due),
    state,
    isEstimated: arrival !== undefined,
    isAtGate: state === 'LANDED' && atGate !== undefined,
  };
}
