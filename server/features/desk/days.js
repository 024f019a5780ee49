import { DAY } from '../../../src/shared/rules/limits.js';
import { instantsAt } from '../../../src/shared/rules/localTime.js';
import { iso } from '../../platform/time.js';

/**
 * `YYYY-MM-DD`, if that is what was typed and there is such a day.
 * @param {string} [typed]
 */
export const dayIn = (typed = '') =>
  /^2\d{3}-\d\d-\d\d$/.test(typed) &&
  !Number.isNaN(Date.parse(typed)) &&
  iso(Date.parse(typed)).startsWith(typed)
    ? typed
    : null;

/**
 * In some zones the clocks skip midnight itself.
 * @param {string} day
 * @param {string} timezone
 */
export const startOf = (day, timezone) =>
  [...instantsAt(`${day}T00:00`, timezone), ...instantsAt(`${day}T01:00`, timezone)][0];

/**
 * The first instant after the day.
 * @param {string} day
 * @param {string} timezone
 */
export const endOf = (day, timezone) => startOf(iso(Date.parse(day) + DAY).slice(0, 10), timezone);
