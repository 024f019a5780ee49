// What follows from a change is worked out here from the ride before and after, so that no caller
// can forget a message, a payment or a deadline.
/** @import { Job } from '../../platform/jobs.js' */
/** @import { Progress, Ride } from './record.js' */
import { SECOND } from '../../../src/shared/rules/limits.js';
import { isOpen } from '../../../src/shared/rules/status.js';
import { iso } from '../../platform/time.js';
import { awaitsEta, nextDeadline } from './deadlines.js';
import { closedAtOf } from './lifecycle.js';
import { isSettled, nextPaymentStep } from './plan.js';

/** Payment work that a server has in hand is looked at again this soon, in case that server dies. */
export const LOOK_AGAIN = 5 * SECOND;

/** @param {Ride} ride */
const endedWithoutRider = ({ status, cancelReason }) =>
  status === 'NO_SHOW' ||
  (cancelReason !== null && cancelReason !== 'RIDER' && cancelReason !== 'ACCOUNT_DELETED');

/**
 * The hold that the ride gave up without its being captured.
 * @param {Ride | null} before
 * @param {Ride} after
 */
export function droppedHold(before, { payment }) {
  const hold = before?.payment.hold;
  const kept = [payment.hold, ...payment.captures].some(
    (other) => other?.transactionId === hold?.transactionId,
  );
  return hold && !kept ? hold : null;
}

/**
 * @param {Ride | null} before Null for a new ride.
 * @param {Ride} after
 * @param {number} now
 */
export function jobsAfter(before, after, now) {
  const rideId = after.id;
  /** @type {Job[]} */
  const jobs = [];
  if (after.dispatchSequence !== before?.dispatchSequence) {
    jobs.push({
      name: 'dispatch',
      data: { rideId, sequence: after.dispatchSequence, reason: after.cancelReason },
    });
  }
  if (droppedHold(before, after) || (nextPaymentStep(after)?.at ?? Infinity) <= now) {
    jobs.push({ name: 'settle', data: { rideId } });
  }
  if (!before) return jobs;
  if (isOpen(before.status) && endedWithoutRider(after)) {
    jobs.push({ name: 'notice', data: { rideId, about: 'ending' } });
  }
  if (before.payment.declines === 0 && after.payment.declines > 0) {
    jobs.push({ name: 'notice', data: { rideId, about: 'card' } });
  }
  if (!before.remindedOfCard && after.remindedOfCard) {
    jobs.push({ name: 'notice', data: { rideId, about: 'expiry' } });
  }
  return jobs;
}

/**
 * @param {Ride} ride
 * @param {number} now
 * @returns {Progress}
 */
const progressOf = (ride, now) => ({
  version: ride.version,
  status: ride.status,
  shownFrom: ride.assignment && isOpen(ride.status) ? ride.assignmentSequence : null,
  boardedFrom: ride.boardedSequence,
  awaitsEta: awaitsEta(ride, now),
});

/**
 * @param {Ride} ride
 * @param {number} now
 */
export function rowFor(ride, now) {
  const deadline = nextDeadline(ride);
  const step = nextPaymentStep(ride);
  return {
    id: ride.id,
    userId: ride.userId,
    open: isOpen(ride.status),
    settled: isSettled(ride),
    pickupAt: ride.pickupAt,
    closedAt: closedAtOf(ride),
    dueAt: deadline ? iso(deadline.at) : null,
    // A step that is due has its job already.
    payAt: step ? iso(step.at > now ? step.at : now + LOOK_AGAIN) : null,
    progress: progressOf(ride, now),
    record: ride,
  };
}
