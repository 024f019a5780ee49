/** @import { Charge, Deadlines, Fare, RideType, Status, Timeline } from './types.js' */
import { MINUTE } from './limits.js';
import { hasReached, isBeforeBoarding, isOpen } from './status.js';
import { MIN_LEAD } from './trip.js';

/**
 * @typedef {object} RideTerms What the rules need of a ride; a Reservation will do.
 * @property {RideType} type
 * @property {Status} status
 * @property {string} pickupAt
 * @property {string | null} movedFrom
 * @property {Deadlines} deadlines
 * @property {Timeline} timeline
 * @property {Fare} fare
 * @property {object | null} assignment The verified assignment.
 */

export const FREE_WAITING = 15 * MINUTE;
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
  const isCommitted =
    ride.type === 'ON_DEMAND'
      ? hasReached(ride.status, 'ASSIGNED') && ride.assignment !== null
      : isPastChanges(ride.deadlines, now);
  return isCommitted && !isCarLate(ride, now) ? ride.fare.baseFare : 0;
}

/**
 * How long the chauffeur had waited by `until`. An early car's wait starts at the booked time, even
 * if dispatch has brought the pickup forward.
 * @param {Pick<RideTerms, 'pickupAt' | 'movedFrom' | 'timeline'>} ride
 * @param {number} until
 */
export function waitedFor({ pickupAt, movedFrom, timeline }, until) {
  if (!timeline.ARRIVED) return 0;
  return Math.max(
    0,
    until - Math.max(...[timeline.ARRIVED, pickupAt, movedFrom ?? pickupAt].map(Date.parse)),
  );
}

/**
 * A no-show costs what cancelling would have, once the rider had their free waiting time and a
 * car they could identify.
 * @param {RideTerms} ride
 * @param {number} reportedAt
 */
export const noShowFee = (ride, reportedAt) =>
  ride.assignment !== null && waitedFor(ride, reportedAt) >= FREE_WAITING
    ? cancellationFee(ride, reportedAt)
    : 0;
