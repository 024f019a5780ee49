// What follows from a change is worked out here from the ride before and after, so that no caller
// can forget a message, a payment or a deadline.
/** @import { Job, PushTopic } from '../../platform/jobs.js' */
/** @import { Progress, Ride } from './record.js' */
import { SECOND } from '../../../src/shared/rules/limits.js';
import { isBeforeBoarding, isOpen } from '../../../src/shared/rules/status.js';
import { iso } from '../../platform/time.js';
import { concernsOf } from './concerns.js';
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
 * What the rider is told of.
 * @param {Ride} before
 * @param {Ride} after
 */
function newsFor(before, after) {
  /** @param {Ride['status']} status */
  const reached = (status) => after.status === status && before.status !== status;
  const [car, oldCar] = [after, before].map(
    ({ assignment }) => assignment && assignment.chauffeurFirstName + assignment.plate,
  );
  /** @type {[applies: boolean, PushTopic][]} */
  const all = [
    [reached('CONFIRMED') && before.status === 'REQUESTED', 'confirmed'],
    [car === null && oldCar !== null && isBeforeBoarding(after.status), 'unassigned'],
    [after.toldPickupAt !== before.toldPickupAt && after.quoteId === before.quoteId, 'moved'],
    // The news of an arrival names the car itself.
    [car !== null && car !== oldCar && isBeforeBoarding(after.status) && !reached('ARRIVED'), 'assigned'],
    [reached('EN_ROUTE'), 'enRoute'],
    [reached('ARRIVED'), 'arrived'],
    [reached('COMPLETED'), 'completed'],
    [isOpen(before.status) && endedWithoutRider(after), 'ending'],
    [after.thread.lastReply > before.thread.lastReply, 'message'],
    [before.payment.declines === 0 && after.payment.declines > 0, 'card'],
    // Tries on the card stop here, so the rider must hear of it even after an ordinary decline.
    [!before.payment.needsAuthentication && after.payment.needsAuthentication, 'card'],
    [!before.remindedOfCard && after.remindedOfCard, 'expiry'],
  ];
  return new Set(all.filter(([applies]) => applies).map(([, topic]) => topic));
}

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
  if (after.thread.fromRider > before.thread.fromRider) jobs.push({ name: 'relay', data: { rideId } });
  for (const about of newsFor(before, after)) {
    const message = about === 'message' ? after.thread.lastReply : undefined;
    jobs.push({ name: 'push', data: { rideId, about, status: after.status, at: now, message } });
    if (about === 'ending' || about === 'card' || about === 'expiry' || about === 'moved')
      jobs.push({ name: 'notice', data: { rideId, about } });
  }
  const known = before.payment.refunds.map(({ transactionId }) => transactionId);
  for (const { transactionId: refundId } of after.payment.refunds) {
    if (!known.includes(refundId)) jobs.push({ name: 'notice', data: { rideId, about: 'refund', refundId } });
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
