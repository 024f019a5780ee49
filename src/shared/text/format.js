/** @import { Locale } from './locale.js' */
/** @import { Assignment, CardFace, PaymentMethod, Reservation, Route } from '../rules/types.js' */
import { dayAt, wallClockAt } from '../rules/localTime.js';
import { minorDigits } from '../rules/money.js';
import { isAssignmentPending } from '../rules/status.js';
import { translated } from '../rules/translations.js';
import { colorName } from './carColors.js';

export const METRES_IN = { metres: 1, kilometres: 1000, feet: 0.3048, miles: 1609.344 };

const CLOCK = /** @type {const} */ ({ minute: '2-digit' });
const DAY = /** @type {const} */ ({ weekday: 'long', day: 'numeric', month: 'long' });
const YEAR = /** @type {const} */ ({ year: 'numeric' });

const STYLES = /** @type {const} */ ({
  clock: CLOCK,
  day: DAY,
  date: { ...DAY, ...YEAR },
  dayAndClock: { ...DAY, ...CLOCK },
  briefDayAndClock: { day: 'numeric', month: 'short', ...CLOCK },
  dateAndClock: { ...DAY, ...YEAR, ...CLOCK },
  month: { month: 'long', ...YEAR },
  weekday: { weekday: 'short' },
});

/** @typedef {keyof typeof STYLES} TimeStyle */

/**
 * @param {Locale} locale
 * @param {number} amount In the currency's minor unit.
 * @param {string} currency
 */
export function formatMoney(locale, amount, currency) {
  const digits = minorDigits(currency);
  return locale
    .numbers({ style: 'currency', currency, minimumFractionDigits: digits, maximumFractionDigits: digits })
    .format(amount / 10 ** digits);
}

/**
 * @param {Locale} locale
 * @param {string} city In English. One that has no name of its own in the language stays so.
 */
export const cityName = (locale, city) =>
  locale.t(`time.cities.${city.replace(/\W/g, '_')}`, { defaultValue: '{{city}}', city });

/**
 * "Tokyo time"
 * @param {Locale} locale
 * @param {string} timezone
 */
export function zoneName(locale, timezone) {
  const name = timezone.slice(timezone.lastIndexOf('/') + 1);
  return locale.t('time.zone', { city: cityName(locale, name.replaceAll('_', ' ')) });
}

/**
 * For a date that begins a line. Spanish writes days and months in lower case.
 * @param {string} text
 */
export const capitalised = (text) => text.charAt(0).toUpperCase() + text.slice(1);

/**
 * Two whole sentences, one after the other. Japanese puts no space between them.
 * @param {Locale} locale
 * @param {string} first
 * @param {string} second
 */
export const twoSentences = (locale, first, second) => locale.t('twoSentences', { first, second });

/**
 * @param {Locale} locale
 * @param {number} amount
 * @param {keyof typeof METRES_IN} unit
 */
export const formatDistance = (locale, amount, unit) =>
  locale.t(`distance.${unit}`, { distance: locale.numbers({ maximumFractionDigits: 1 }).format(amount) });

/**
 * @param {Locale} locale
 * @param {string} time `HH:mm`
 */
export const formatClock = (locale, time) => formatWallClock(locale, `2000-01-01T${time}`, 'clock');

/**
 * Words a wall-clock reading as it stands, whatever the zone rules have since become. A day gains its
 * year when that is not this one.
 * @param {Locale} locale
 * @param {string} wallClock `YYYY-MM-DDTHH:mm`
 * @param {TimeStyle} style
 */
export function formatWallClock(locale, wallClock, style) {
  const time = new Date(`${wallClock}Z`);
  const needsYear = 'day' in STYLES[style] && time.getUTCFullYear() !== new Date().getFullYear();
  return locale.dates({ ...STYLES[style], ...(needsYear && YEAR) }).format(time);
}

/**
 * @param {Locale} locale
 * @param {string | number} instant
 * @param {string} timezone
 * @param {TimeStyle} style
 */
export const formatInstant = (locale, instant, timezone, style) =>
  formatWallClock(locale, wallClockAt(instant, timezone), style);

/**
 * The time alone if it is on the same day as `beside`, which is shown with it; else the day too.
 * @param {Locale} locale
 * @param {string} instant
 * @param {string} timezone
 * @param {string} beside
 */
export const timeBeside = (locale, instant, timezone, beside) =>
  formatInstant(
    locale,
    instant,
    timezone,
    dayAt(instant, timezone) === dayAt(beside, timezone) ? 'clock' : 'dayAndClock',
  );

/**
 * @param {Locale} locale
 * @param {string} time
 * @param {string} timezone
 */
const withZone = (locale, time, timezone) =>
  locale.t('time.withZone', { time, zone: zoneName(locale, timezone) });

/**
 * "Friday 12 February 08:00, Tokyo time"
 * @param {Locale} locale
 * @param {string} instant
 * @param {string} timezone
 */
export const localTime = (locale, instant, timezone) =>
  withZone(locale, formatInstant(locale, instant, timezone, 'dayAndClock'), timezone);

/**
 * @param {Locale} locale
 * @param {Reservation} ride
 * @param {TimeStyle} [style]
 */
export const pickupTime = (locale, { pickupLocal, pickupTimezone }, style = 'dayAndClock') =>
  withZone(locale, formatWallClock(locale, pickupLocal, style), pickupTimezone);

/**
 * @param {Locale} locale
 * @param {Reservation} ride
 */
export const statusName = (locale, ride) =>
  locale.t(isAssignmentPending(ride) ? 'ride.assignmentPending' : `statuses.${ride.status}`);

/**
 * @param {Locale} locale
 * @param {CardFace} card
 */
export const cardName = (locale, { brand, last4 }) => locale.t('cards.name', { brand, last4 });

/**
 * @param {Locale} locale
 * @param {PaymentMethod} card
 */
export const cardExpiry = (locale, { expMonth, expYear }) =>
  locale.t('cards.expires', { month: String(expMonth).padStart(2, '0'), year: expYear });

/**
 * "Black Cadillac Escalade"
 * @param {Locale} locale
 * @param {Pick<Assignment, 'vehicleColor' | 'vehicleMake' | 'vehicleModel'>} car
 */
export const carName = (locale, { vehicleColor, vehicleMake: make, vehicleModel: model }) =>
  locale.t('ride.vehicle', { color: colorName(locale.language, vehicleColor), make, model });

/**
 * @param {Locale} locale
 * @param {Route} route
 */
export function routeSummary(locale, { distanceMeters, durationSeconds }) {
  const unit = locale.usesMiles ? 'miles' : 'kilometres';
  return locale.t('trip.summary', {
    distance: formatDistance(locale, distanceMeters / METRES_IN[unit], unit),
    minutes: Math.max(1, Math.round(durationSeconds / 60)),
  });
}

/**
 * Splits an address into what names the place and the rest. A bare house number names nothing.
 * @param {string} address
 */
export function addressLines(address) {
  const parts = address.split(', ');
  const count = /^[\d\s-]+$/.test(parts[0]) ? 2 : 1;
  return { name: parts.slice(0, count).join(', '), area: parts.slice(count).join(', ') };
}

/**
 * An airport's is the operator's, and so comes in each language. Any other stays as it was found.
 * @param {Locale} locale
 * @param {{ address: string }} place
 */
export const addressOf = (locale, place) => translated(locale, place).address;

/** @type {(locale: Locale, place: { address: string }) => string} */
export const placeName = (locale, place) => addressLines(addressOf(locale, place)).name;
