/** @import { Ride } from './record.js' */
import { MINUTE } from '../../../src/shared/rules/limits.js';

/**
 * An early car's wait starts at the booked time, even if the pickup has been brought forward.
 * Null for a ride now, until its car arrives.
 * @param {Ride} ride
 */
export function freeWaitingEnd({ type, schedule: { waitsFrom, freeWaitingMinutes }, timeline: { ARRIVED } }) {
  if (type === 'ON_DEMAND' && !ARRIVED) return null;
  return Math.max(Date.parse(waitsFrom), Date.parse(ARRIVED ?? waitsFrom)) + freeWaitingMinutes * MINUTE;
}

/**
 * From when waiting can cost the rider anything. While their flight is not known to have landed it
 * cannot, since the fault may lie with what we know of it.
 * @param {Ride} ride
 */
export const waitingCostsFrom = (ride) =>
  ride.timeline.ARRIVED && (ride.schedule.followed?.flight.state ?? 'LANDED') === 'LANDED'
    ? Number(freeWaitingEnd(ride))
    : Infinity;

/**
 * Started minutes beyond the free ones, until the rider boarded.
 * @param {Ride} ride
 */
export const minutesOverFree = (ride) =>
  ride.timeline.ON_BOARD
    ? Math.max(0, Math.ceil((Date.parse(ride.timeline.ON_BOARD) - waitingCostsFrom(ride)) / MINUTE))
    : 0;
