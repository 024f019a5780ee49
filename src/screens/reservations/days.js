/** @import { Locale } from '../../shared/text/locale.js' */
/** @import { Reservation } from '../../shared/rules/types.js' */
import { endedAt } from '../../shared/rides.js';
import { isOpen } from '../../shared/rules/status.js';
import { formatInstant, formatWallClock } from '../../shared/text/format.js';

/**
 * @param {Locale} locale
 * @param {Reservation} ride
 */
export const pickupDay = (locale, ride) => formatWallClock(locale, ride.pickupLocal, 'day');

/**
 * The day that a ride is listed under: that of its pickup or, once it has ended, of its end.
 * @param {Locale} locale
 * @param {Reservation} ride
 */
export const listedDay = (locale, ride) =>
  isOpen(ride.status)
    ? pickupDay(locale, ride)
    : formatInstant(locale, endedAt(ride), ride.pickupTimezone, 'day');
