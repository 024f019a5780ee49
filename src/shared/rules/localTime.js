// The ten-year data keeps 0.7 MB out of the phone bundles. Node's own Intl is not used for pickup
// times because its zone data can be older than the phone's.
import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range.js';
import { DAY, MINUTE } from './limits.js';

const WALL_CLOCK = 'YYYY-MM-DDTHH:mm';

/**
 * The zone's name as it is properly spelled, or null if there is no such zone.
 * @param {string} name
 */
export const timezoneNamed = (name) => moment.tz.zone(name)?.name ?? null;

/**
 * moment only logs an unknown zone and carries on in another.
 * @param {string} name
 */
function zoneNamed(name) {
  const zone = moment.tz.zone(name);
  if (!zone) throw new RangeError(`Unknown time zone: ${name}`);
  return zone;
}

/**
 * What clocks in the zone read at that instant, as `YYYY-MM-DDTHH:mm`.
 * @param {string | number} instant
 * @param {string} timezone
 */
export function wallClockAt(instant, timezone) {
  const time = new Date(instant).getTime();
  return new Date(time - zoneNamed(timezone).utcOffset(time) * MINUTE)
    .toISOString()
    .slice(0, WALL_CLOCK.length);
}

/**
 * The date in the zone at that instant, as `YYYY-MM-DD`.
 * @param {string | number} instant
 * @param {string} timezone
 */
export const dayAt = (instant, timezone) => wallClockAt(instant, timezone).split('T')[0];

/**
 * Every instant at which clocks in the zone read `wallClock`, earliest first: none when a clock
 * change skips that time, two when it repeats it.
 * @param {string} wallClock `YYYY-MM-DDTHH:mm`
 * @param {string} timezone
 * @returns {string[]}
 */
export function instantsAt(wallClock, timezone) {
  const zone = zoneNamed(timezone);
  const asUtc = Date.parse(`${wallClock}:00Z`);
  if (Number.isNaN(asUtc)) return [];
  const offsets = new Set([zone.utcOffset(asUtc - DAY), zone.utcOffset(asUtc + DAY)]);
  return [...offsets]
    .map((offset) => new Date(asUtc + offset * MINUTE).toISOString())
    .filter((instant) => wallClockAt(instant, timezone) === wallClock)
    .sort();
}
