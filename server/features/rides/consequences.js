// What follows from a change is worked out here from the ride before and after, so that no caller
// can forget a message, a payment or a deadline.
/** @import { Job } from '../../platform/jobs.js' */
/** @import { Progress, Ride } from './record.js' */
import { SECOND } from '../../../src/shared/rules/limits.js';
import { isBeforeBoarding, isOpen } from '../../../src/shared/rules/status.js';
import { iso } from '../../platform/time.js';
import { concernsOf } from './concerns.js';
import { awaitsEta, nextDeadline } from './deadlines.js';
import { closedAtOf } from './lifecycle.js';
import { newsJobs } from './news.js';
import { isSettled, nextPaymentStep } from './plan.js';

/** Payment work that a server has in hand is looked at again this soon, in case that server dies. */
export const LOOK_AGAIN = 5 * SECOND;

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
  const isReplanned = after.quoteId !== before?.quoteId || after.flightNumber !== before.flightNumber;
  if (isReplanned && after.flightNumber !== null) jobs.push({ name: 'follow', data: { rideId } });
  if (before && after.thread.fromRider > before.thread.fromRider)
    jobs.push({ name: 'relay', data: { rideId } });
  return [...jobs, ...newsJobs(before, after, now)];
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
  thread: ride.thread.revision,
});

/**
 * @param {Ride} ride
 * @param {number} now
 */
export function rowFor(ride, now) {
  const deadline = nextDeadline(ride);
  const step = nextPaymentStep(ride);
  const first = concernsOf(ride).at(0);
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
    concern: first?.concern ?? null,
    concernAt: first ? iso(first.at) : null,
    guest: ride.passengerName,
    flightId: isBeforeBoarding(ride.status) ? ride.flightId : null,
    shareToken: ride.shareToken,
    progress: progressOf(ride, now),
    record: ride,
  };
}
