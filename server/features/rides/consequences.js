// What follows from a change is worked out here from the ride before and after, so that no caller
// can forget a message, a payment or a deadline.
/** @import { Job } from '../../platform/jobs.js' */
/** @import { Progress, Ride } from './record.js' */
import { SECOND } from '../../../src/shared/rules/limits.js';
import { isBeforeBoarding, isOpen } from '../../../src/shared/rules/status.js';
import { iso } from '../../platform/time.js';
import { feeOf, standing } from './bill/balance.js';
import { withReviewTimed, withSalesExplained } from './bill/facts.js';
import { withReceiptsQueued } from './bill/receipts.js';
import { concernsOf } from './concerns.js';
import { awaitsEta, nextDeadline } from './deadlines.js';
import { withChangesNoted, withSequenceDerived } from './dispatchState.js';
import { withTriesTimed } from './payment.js';
import { isSettled, nextPaymentStep } from './plan.js';

/** Payment work that a server has in hand is looked at again this soon, in case that server dies. */
export const LOOK_AGAIN = 5 * SECOND;

/**
 * The ride with all that is derived on saving it.
 * @param {Ride} before
 * @param {Ride} changed
 * @param {number} now
 */
export function withConsequences(before, changed, now) {
  const billed = withReceiptsQueued(withReviewTimed(before, withSalesExplained(changed), now), now);
  return withSequenceDerived(before, withChangesNoted(before, withTriesTimed(before, billed, now), now));
}

/**
 * The hold that the ride gave up without its being captured.
 * @param {Ride | null} before
 * @param {Ride} after
 */
export function droppedHold(before, { payment, bill }) {
  const hold = before?.payment.hold;
  const kept = [payment.hold, ...bill.sales].some((other) => other?.transactionId === hold?.transactionId);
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
  if (after.dispatch.sequence !== before?.dispatch.sequence && !after.isForReview) {
    jobs.push({
      name: 'dispatch',
      data: { rideId, sequence: after.dispatch.sequence, reason: after.cancelReason },
    });
  }
  if (droppedHold(before, after) || (nextPaymentStep(after)?.at ?? Infinity) <= now) {
    jobs.push({ name: 'settle', data: { rideId } });
  }
  const isReplanned = after.schedule.replans !== before?.schedule.replans;
  if (isReplanned && after.details.flightNumber !== null) jobs.push({ name: 'follow', data: { rideId } });
  if (before && after.thread.fromRider > before.thread.fromRider)
    jobs.push({ name: 'relay', data: { rideId } });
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
  shownFrom: ride.dispatch.assignment && isOpen(ride.status) ? ride.dispatch.assignmentSequence : null,
  boardedFrom: ride.dispatch.boardedSequence,
  awaitsEta: awaitsEta(ride, now),
  thread: ride.thread.revision,
});

/**
 * It has ended with something to pay.
 * @param {Ride} ride
 */
const isOnStatement = (ride) =>
  !isOpen(ride.status) &&
  (ride.status === 'COMPLETED' || feeOf(ride) > 0 || standing(ride.bill.sales).length > 0);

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
    pickupAt: ride.schedule.pickupAt,
    closedAt: ride.closedAt,
    dueAt: deadline ? iso(deadline.at) : null,
    // A step that is due has its job already.
    payAt: step ? iso(step.at > now ? step.at : now + LOOK_AGAIN) : null,
    concern: first?.concern ?? null,
    concernAt: first ? iso(first.at) : null,
    guest: ride.details.passengerName,
    guestPhone: ride.details.passengerPhone,
    billedMonth: isOnStatement(ride) ? ride.schedule.pickupLocal.slice(0, 'YYYY-MM'.length) : null,
    flightId: isBeforeBoarding(ride.status) ? ride.schedule.flightRowId : null,
    shareToken: ride.shareToken,
    progress: progressOf(ride, now),
    record: ride,
  };
}
