/** @import { CancelReason, Status } from '../../src/shared/rules/types.js' */
/** @import { PricedTrip } from '../quotes/store.js' */
/** @import { Ride } from './record.js' */
import { cancellationFee, deadlinesFor, LATE_AFTER } from '../../src/shared/rules/changes.js';
import { MINUTE } from '../../src/shared/rules/limits.js';
import { wallClockAt } from '../../src/shared/rules/localTime.js';
import { isBeforeBoarding, isOpen } from '../../src/shared/rules/status.js';
import { MIN_LEAD } from '../../src/shared/rules/trip.js';
import { NO_DECLINES, withPayment } from '../payments/plan.js';
import { iso } from '../time.js';

const ACCEPT_WITHIN = { ON_DEMAND: 5 * MINUTE, PRE_ARRANGED: 30 * MINUTE };

/**
 * The part of a ride that its quote decides.
 * @param {PricedTrip} trip
 * @param {number} now
 * @param {Ride} [edited] Keeps its clocks running if its type stays the same.
 */
export function tripFields(trip, now, edited) {
  /** @type {Ride['type']} */
  const type = trip.pickupAt === null ? 'ON_DEMAND' : 'PRE_ARRANGED';
  const kept = edited?.type === type ? edited : undefined;
  const pickupAt = trip.pickupAt ?? kept?.pickupAt ?? iso(now);
  return {
    type,
    quoteId: trip.id,
    market: trip.market,
    pickup: trip.pickup,
    dropoff: trip.dropoff,
    route: trip.route,
    pickupAt,
    pickupLocal: wallClockAt(pickupAt, trip.pickupTimezone),
    pickupTimezone: trip.pickupTimezone,
    classCode: trip.classCode,
    fare: trip.fare,
    acceptBy: kept?.acceptBy ?? iso(now + ACCEPT_WITHIN[type]),
  };
}

/** @param {Ride} ride */
export const termsOf = (ride) => ({ ...ride, deadlines: deadlinesFor(ride.type, ride.pickupAt) });

/**
 * @param {Ride} ride
 * @param {number} now
 */
export const feeToCancel = (ride, now) => cancellationFee(termsOf(ride), now);

/**
 * @param {Ride} ride
 * @param {Status} status
 * @param {number} at
 * @returns {Ride}
 */
export function movedTo(ride, status, at) {
  const moved = { ...ride, status, timeline: { ...ride.timeline, [status]: iso(at) } };
  // Google's terms do not let a route be kept, and what is owed now gets a fresh set of tries.
  return isOpen(status) ? moved : withPayment({ ...moved, route: null }, NO_DECLINES);
}

/**
 * @param {Ride} ride
 * @param {CancelReason} reason
 * @param {number} now
 * @param {number} [fee]
 * @returns {Ride}
 */
export const cancelled = (ride, reason, now, fee = 0) => ({
  ...movedTo(ride, 'CANCELLED', now),
  cancelReason: reason,
  cancelFee: fee,
  dispatchSequence: ride.dispatchSequence + (reason === 'DISPATCH' ? 0 : 1),
});

/**
 * When and why the ride will be cancelled if nothing changes.
 * @param {Ride} ride
 * @returns {{ at: number, reason: CancelReason } | undefined}
 */
export function nextLapse({ status, acceptBy, pickupAt, assignment, payment }) {
  if (!isBeforeBoarding(status)) return undefined;
  const pickup = Date.parse(pickupAt);
  /** @type {{ at: number, reason: CancelReason }[]} */
  const lapses = [];
  if (status === 'REQUESTED') lapses.push({ at: Date.parse(acceptBy), reason: 'NOT_ACCEPTED' });
  // Only a decline counts: nobody loses their ride because the gateway is down.
  if (payment.declines > 0) lapses.push({ at: pickup - MIN_LEAD, reason: 'UNPAID' });
  if (!assignment) lapses.push({ at: pickup + LATE_AFTER, reason: 'NO_CHAUFFEUR' });
  return lapses.sort((a, b) => a.at - b.at)[0];
}
