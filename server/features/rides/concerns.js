// Why a ride needs the desk, and from when. It is worked out with every save and kept in an indexed column.
/** @import { Ride } from './record.js' */
import { FREE_WAITING_MINUTES } from '../../../src/shared/rules/changes.js';
import { disruptionOf } from '../../../src/shared/rules/flights.js';
import { HOUR, MINUTE, SECOND } from '../../../src/shared/rules/limits.js';
import { isBeforeBoarding, isOpen } from '../../../src/shared/rules/status.js';
import { awaitsItsEnding, balanceOf, mayHaveEnded } from './bill/balance.js';
import { paymentStatusOf } from './bill/charge.js';
import { isRefundRefused } from './plan.js';
import { riderDueAt } from './waiting.js';

export const CONCERNS = /** @type {const} */ ([
  'UNACCEPTED',
  'UNASSIGNED',
  'FLIGHT_LOST',
  'STUCK',
  'PAYMENT_FAILED',
  'REFUND_FAILED',
  'EXTRAS',
  'RESTORED',
]);

/** @typedef {(typeof CONCERNS)[number]} Concern */

const WARN_AHEAD = { ON_DEMAND: 3 * MINUTE, PRE_ARRANGED: 15 * MINUTE };
const UNASSIGNED_AFTER = 5 * MINUTE;
const STUCK_AFTER = HOUR;
/** About a minute of tries. */
const MANY_TRIES = 5;

/** @param {Ride} ride */
function stuckAt(ride) {
  const { timeline, schedule, itinerary } = ride;
  const expectedAt = timeline.ON_BOARD
    ? Date.parse(timeline.ON_BOARD) + 2 * (itinerary.route?.durationSeconds ?? 0) * SECOND
    : riderDueAt(ride) + (schedule.freeWaitingMinutes - FREE_WAITING_MINUTES) * MINUTE;
  return expectedAt + STUCK_AFTER;
}

/** @param {Ride} ride */
export const isRefundFailing = (ride) =>
  isRefundRefused(ride) || (ride.payment.refundWait?.failures ?? 0) >= MANY_TRIES;

/**
 * Earliest first. Those of money are due already.
 * @param {Ride} ride
 */
export function concernsOf(ride) {
  const { status, payment } = ride;
  const { assignment, takenBack } = ride.dispatch;
  const { pickupAt, followed } = ride.schedule;
  const hasLostFlight =
    isBeforeBoarding(status) && disruptionOf(followed?.flight) !== null && !awaitsItsEnding(ride);
  const { due, heldBack, isInReview } = balanceOf(ride);
  const changed = Date.parse(ride.updatedAt);
  /** @type {[applies: boolean, Concern, at: number][]} */
  const all = [
    [isRefundFailing(ride), 'REFUND_FAILED', changed],
    [mayHaveEnded(ride), 'RESTORED', changed],
    [isInReview, heldBack > 0 ? 'RESTORED' : 'EXTRAS', changed],
    [
      paymentStatusOf(ride) === 'FAILED' || (payment.setbacks >= MANY_TRIES && due > 0),
      'PAYMENT_FAILED',
      changed,
    ],
    [
      status === 'REQUESTED' && !ride.isForReview,
      'UNACCEPTED',
      Date.parse(ride.schedule.acceptBy) - WARN_AHEAD[ride.type],
    ],
    [
      isBeforeBoarding(status) && status !== 'REQUESTED' && !assignment,
      'UNASSIGNED',
      Math.max(Date.parse(pickupAt), Date.parse(takenBack?.at ?? pickupAt)) + UNASSIGNED_AFTER,
    ],
    [hasLostFlight && assignment !== null, 'FLIGHT_LOST', Date.parse(pickupAt)],
    [
      isOpen(status) && (assignment !== null || status === 'ON_BOARD') && !hasLostFlight,
      'STUCK',
      awaitsItsEnding(ride) ? changed : stuckAt(ride),
    ],
  ];
  return all
    .filter(([applies]) => applies)
    .map(([, concern, at]) => ({ concern, at }))
    .sort((a, b) => a.at - b.at);
}
