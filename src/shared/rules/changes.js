/** @import { Charge, Fare, RideType, Status, Timeline } from './types.js' */
import { mayBeInTheAir } from './flights.js';
import { MINUTE } from './limits.js';
import { hasReached, isBeforeBoarding, isOpen } from './status.js';
import { MIN_LEAD } from './trip.js';

/**
 * @typedef {Omit<import('./types.js').Deadlines, 'freeWaitingUntil'>} Deadlines
 *
 * @typedef {object} RideTerms What the rules need of a ride; a Reservation will do.
 * @property {RideType} type
 * @property {Status} status
 * @property {Deadlines} deadlines
 * @property {Timeline} timeline
 * @property {Fare} fare
 * @property {object | null} assignment The verified assignment.
 * @property {string | null} flightNumber
 * @property {Pick<import('./types.js').FollowedFlight, 'state' | 'freeToCancel'> | null} flight
 */

/** Where no airport says otherwise. */
export const FREE_WAITING_MINUTES = 15;
export const LATE_AFTER = 15 * MINUTE;

/**
 * @param {RideType} type
 * @param {string} pickupAt
 * @returns {Deadlines}
 */
export function deadlinesFor(type, pickupAt) {
  if (type === 'ON_DEMAND') return { changeUntil: null, carLateAt: null };
  const pickup = Date.parse(pickupAt);
  return {
    changeUntil: new Date(pickup - MIN_LEAD).toISOString(),
    carLateAt: new Date(pickup + LATE_AFTER).toISOString(),
  };
}

/**
 * @param {Deadlines} deadlines
 * @param {number} now
 */
const isPastChanges = ({ changeUntil }, now) => changeUntil !== null && now > Date.parse(changeUntil);

/**
 * @param {Pick<RideTerms, 'status' | 'deadlines'>} ride
 * @param {number} now
 */
export function editProblem({ status, deadlines }, now) {
  if (status !== 'REQUESTED' && status !== 'CONFIRMED') return 'EDIT_LOCKED';
  return isPastChanges(deadlines, now) ? 'EDIT_TOO_LATE' : null;
}

/** @param {{ status: Status, charge: Pick<Charge, 'paymentStatus'> }} ride */
export const canChangeCard = ({ status, charge }) => isOpen(status) || charge.paymentStatus === 'FAILED';

/** @param {{ status: Status }} ride */
export const canCancel = ({ status }) => isBeforeBoarding(status);

/**
 * @param {RideTerms} ride
 * @param {number} now
 */
export function isCarLate({ deadlines, timeline, status }, now) {
  if (deadlines.carLateAt === null) return false;
  const arrivedAt = status === 'ARRIVED' && timeline.ARRIVED ? Date.parse(timeline.ARRIVED) : now;
  return arrivedAt >= Date.parse(deadlines.carLateAt);
}

/**
 * What cancelling at `now` would cost.
 * @param {RideTerms} ride
 * @param {number} now
 */
export function cancellationFee(ride, now) {
  if (!canCancel(ride) || ride.status === 'REQUESTED') return 0;
  if (mayBeInTheAir(ride) || ride.flight?.freeToCancel) return 0;
  const isCommitted =
    ride.type === 'ON_DEMAND'
      ? hasReached(ride.status, 'ASSIGNED') && ride.assignment !== null
      : isPastChanges(ride.deadlines, now);
  return isCommitted && !isCarLate(ride, now) ? ride.fare.baseFare : 0;
}
