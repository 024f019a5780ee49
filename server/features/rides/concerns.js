// Why a ride needs the desk, and from when. It is worked out with every save and kept in an indexed column.
/** @import { Ride } from './record.js' */
import { FREE_WAITING_MINUTES } from '../../../src/shared/rules/changes.js';
import { HOUR, MINUTE, SECOND } from '../../../src/shared/rules/limits.js';
import { isBeforeBoarding, isOpen } from '../../../src/shared/rules/status.js';
import { awaitsItsEnding, balanceOf, mayHaveEnded } from './bill/balance.js';
import { paymentStatusOf } from './bill/charge.js';
import { chauffeurDueAt } from './deadlines.js';
import { isRefundRefused } from './plan.js';

export const CONCERNS = /** @type {const} */ ([
  'UNACCEPTED',
  'UNASSIGNED',
  'STUCK',
  'PAYMENT_FAILED',
  'REFUND_FAILED',
  'EXTRAS',
  'RESTORED',
]);

/** @typedef {(typeof CONCERNS)[number]} Concern */

const WARN_AHEAD = { ON_DEMAND: 3 * MINUTE, PRE_ARRANGED: 15 * MINUTE };
const STUCK_AFTER = HOUR;
/** About a minute of tries. */
const MANY_TRIES = 5;

/** @param {Ride} ride */
function stuckAt({ timeline, schedule: { waitsFrom, freeWaitingMinutes }, itinerary: { route } }) {
  const expectedAt = timeline.ON_BOARD
    ? Date.parse(timeline.ON_BOARD) + 2 * (route?.durationSeconds ?? 0) * SECOND
    : Date.parse(waitsFrom) + (freeWaitingMinutes - FREE_WAITING_MINUTES) * MINUTE;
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
  const { assignment } = ride.dispatch;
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
    [status === 'REQUESTED', 'UNACCEPTED', Date.parse(ride.schedule.acceptBy) - WARN_AHEAD[ride.type]],
    [
      isBeforeBoarding(status) && status !== 'REQUESTED' && !assignment,
      'UNASSIGNED',
      chauffeurDueAt(ride) - 10 * MINUTE,
    ],
    [
      isOpen(status) && (assignment !== null || status === 'ON_BOARD'),
      'STUCK',
      awaitsItsEnding(ride) ? changed : stuckAt(ride),
    ],
  ];
  return all
    .filter(([applies]) => applies)
    .map(([, concern, at]) => ({ concern, at }))
    .sort((a, b) => a.at - b.at);
}
