/** @import { Ride } from './record.js' */
import { disruptionOf } from '../../../src/shared/rules/flights.js';
import { MINUTE } from '../../../src/shared/rules/limits.js';

/**
 * When the rider is due at the car: never before the time that they booked, nor before their flight is in.
 * @param {Ride} ride
 */
export function riderDueAt({ schedule: { waitsFrom, pickupAt, followed } }) {
  const landing = followed && !disruptionOf(followed.flight) ? followed.flight.arrivalAt : pickupAt;
  return Math.max(...[waitsFrom, pickupAt, landing].map(Date.parse));
}

/**
 * An early car's wait starts when the rider is due. Null for a ride now, until its car arrives.
 * @param {Ride} ride
 */
export function freeWaitingEnd(ride) {
  const { ARRIVED } = ride.timeline;
  if (ride.type === 'ON_DEMAND' && !ARRIVED) return null;
  return (
    Math.max(riderDueAt(ride), ARRIVED ? Date.parse(ARRIVED) : 0) + ride.schedule.freeWaitingMinutes * MINUTE
  );
}

/**
 * The rider has named a flight that is not known to have landed.
 * @param {Ride} ride
 */
export const awaitsFlight = ({ schedule: { followed, awaited } }) =>
  followed ? followed.flight.state !== 'LANDED' : awaited !== null;

/**
 * From when waiting can cost the rider anything.
 * @param {Ride} ride
 */
export const waitingCostsFrom = (ride) =>
  ride.timeline.ARRIVED && !awaitsFlight(ride) ? Number(freeWaitingEnd(ride)) : Infinity;

/**
 * Started minutes beyond the free ones, until the rider boarded.
 * @param {Ride} ride
 */
export const minutesOverFree = (ride) =>
  ride.timeline.ON_BOARD
    ? Math.max(0, Math.ceil((Date.parse(ride.timeline.ON_BOARD) - waitingCostsFrom(ride)) / MINUTE))
    : 0;
