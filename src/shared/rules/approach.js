// What a car's position says, on Ride status and on a shared ride's page alike.
/** @import { Status, VehiclePosition } from './types.js' */
import { MINUTE, SECOND } from './limits.js';

/** An older position is shown with its time. */
export const STALE_AFTER = 30 * SECOND;

/** An older position no longer says when the car will come. */
export const ETA_LIFE = 2 * MINUTE;

/** @param {Status} status */
export const nextStopOf = (status) => (status === 'ON_BOARD' ? 'DROPOFF' : 'PICKUP');

/**
 * Whole minutes to the next stop, or null if the position does not say, is too old to, or the car is waiting.
 * @param {Status} status
 * @param {VehiclePosition | null} position
 * @param {number} now
 */
export function minutesToGo(status, position, now) {
  if (position?.etaTo !== nextStopOf(status) || position.etaMinutes === null) return null;
  if (status === 'ARRIVED' || now >= Date.parse(position.at) + ETA_LIFE) return null;
  return Math.max(1, Math.round(position.etaMinutes));
}
