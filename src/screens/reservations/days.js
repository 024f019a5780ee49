/** @import { Reservation } from '../../shared/rules/types.js' */
import { endedAt } from '../../shared/rides.js';
import { isOpen } from '../../shared/rules/status.js';
import { formatInstant, formatWallClock } from '../../shared/text/format.js';

/** @param {Reservation} ride */
export const pickupDay = (ride) => formatWallClock(ride.pickupLocal, 'day');

/**
 * The day that a ride is listed under: that of its pickup or, once it has ended, of its end.
 * @param {Reservation} ride
 */
export const listedDay = (ride) =>
  isOpen(ride.status) ? pickupDay(ride) : formatInstant(endedAt(ride), ride.pickupTimezone, 'day');
