// What follows from a change is worked out here from the ride before and after, so that no caller
// can forget a message, a payment or a deadline.
/** @import { Job } from '../jobs/queue.js' */
/** @import { Ride } from './record.js' */
import { isOpen } from '../../src/shared/rules/status.js';
import { isSettled, nextPaymentStep } from '../payments/plan.js';
import { iso } from '../time.js';
import { nextLapse } from './lifecycle.js';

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
  if (before && isOpen(before.status) && endedWithoutRider(after)) {
    jobs.push({ name: 'notice', data: { rideId, about: 'ending' } });
  }
  if (before?.payment.declines === 0 && after.payment.declines > 0) {
    jobs.push({ name: 'notice', data: { rideId, about: 'card' } });
  }
  return jobs;
}

/**
 * A payment step that is due already has its job, so only a later one sets `dueAt`.
 * @param {Ride} ride
 * @param {number} now
 */
export function rowFor(ride, now) {
  const paymentAt = nextPaymentStep(ride)?.at ?? Infinity;
  const dueAt = Math.min(nextLapse(ride)?.at ?? Infinity, paymentAt > now ? paymentAt : Infinity);
  return {
    id: ride.id,
    userId: ride.userId,
    open: isOpen(ride.status),
    settled: isSettled(ride),
    pickupAt: ride.pickupAt,
    dueAt: dueAt === Infinity ? null : iso(dueAt),
    record: ride,
  };
}
