// What a car's position says, on Ride status and on a shared ride's page alike.
/** @import { Status, VehiclePosition } from './types.js' */
import { SECOND } from './limits.js';

/** An older position is shown with its time. */
export const STALE_AFTER = 30 * SECOND;

/** @param {Status} status */
export const nextStopOf = (status) => (status === 'ON_BOARD' ? 'DROPOFF' : 'PICKUP');

/**
 * Whole minutes to the next stop, or null if the position does not say or the car is waiting.
 * @param {Status} status
 * @param {VehiclePosition | null} position
 */
export const minutesToGo = (status, position) =>
  position?.etaTo === nextStopOf(status) && position.etaMinutes !== null && status !== 'ARRIVED'
    ? Math.max(1, Math.round(position.etaMinutes))
    : null;
