/** @import { CardFace, PaymentMethod, Reservation, Route } from '../rules/types.js' */
import { formatInZone } from '../rules/localTime.js';
import { isAssignmentPending } from '../rules/status.js';
import { i18n } from './i18n.js';

/** @typedef {'clock' | 'day' | 'dayAndClock' | 'dateAndClock' | 'date' | 'month' | 'weekday'} TimeStyle */

/**
 * "Tokyo time"
 * @param {string} timezone
 */
export const zoneName = (timezone) =>
  i18n.t('time.zone', { city: timezone.slice(timezone.lastIndexOf('/') + 1).replaceAll('_', ' ') });

/** @type {Partial<Record<TimeStyle, TimeStyle>>} */
const WITH_YEAR = { day: 'date', dayAndClock: 'dateAndClock' };

/**
 * A day gains its year when that is not this one.
 * @param {string | number} instant
 * @param {string} timezone
 * @param {TimeStyle} style
 */
export function formatInstant(instant, timezone, style) {
  const isThisYear = Number(formatInZone(instant, timezone, 'YYYY')) === new Date().getFullYear();
  return formatInZone(
    instant,
    timezone,
    i18n.t(`time.patterns.${isThisYear ? style : (WITH_YEAR[style] ?? style)}`),
  );
}

/**
 * Words a wall-clock reading as it stands, whatever the zone rules have since become.
 * @param {string} wallClock `YYYY-MM-DDTHH:mm`
 * @param {TimeStyle} style
 */
export const formatWallClock = (wallClock, style) => formatInstant(`${wallClock}Z`, 'UTC', style);

/**
 * @param {string} time
 * @param {string} timezone
 */
const withZone = (time, timezone) => i18n.t('time.withZone', { time, zone: zoneName(timezone) });

/**
 * "Friday 12 February 08:00, Tokyo time"
 * @param {string} instant
 * @param {string} timezone
 */
export const localTime = (instant, timezone) =>
  withZone(formatInstant(instant, timezone, 'dayAndClock'), timezone);

/**
 * @param {Reservation} ride
 * @param {TimeStyle} [style]
 */
export const pickupTime = ({ pickupLocal, pickupTimezone }, style = 'dayAndClock') =>
  withZone(formatWallClock(pickupLocal, style), pickupTimezone);

/** @param {Reservation} ride */
export const statusName = (ride) =>
  i18n.t(isAssignmentPending(ride) ? 'ride.assignmentPending' : `statuses.${ride.status}`);

/** @param {CardFace} card */
export const cardName = ({ brand, last4 }) => i18n.t('cards.name', { brand, last4 });

/** @param {PaymentMethod} card */
export const cardExpiry = ({ expMonth, expYear }) =>
  i18n.t('cards.expires', { month: String(expMonth).padStart(2, '0'), year: expYear });

/** @param {Route} route */
export const routeSummary = ({ distanceMeters, durationSeconds }) =>
  i18n.t('trip.summary', {
    km: (distanceMeters / 1000).toFixed(1),
    minutes: Math.max(1, Math.round(durationSeconds / 60)),
  });

/**
 * Splits an address into what names the place and the rest. A bare house number names nothing.
 * @param {string} address
 */
export function addressLines(address) {
  const parts = address.split(', ');
  const count = /^[\d\s-]+$/.test(parts[0]) ? 2 : 1;
  return { name: parts.slice(0, count).join(', '), area: parts.slice(count).join(', ') };
}
