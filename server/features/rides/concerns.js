// Why a ride needs the desk, and from when. It is worked out with every save and kept in an indexed column.
/** @import { Ride } from './record.js' */
import { FREE_WAITING_MINUTES } from '../../../src/shared/rules/changes.js';
import { HOUR, MINUTE, SECOND } from '../../../src/shared/rules/limits.js';
import { isBeforeBoarding, isOpen } from '../../../src/shared/rules/status.js';
import { awaitsItsEnding, hasExtrasInReview, paymentStatusOf, refundPending } from './charge.js';
import { chauffeurDueAt } from './deadlines.js';
import { isRefundRefused } from './plan.js';

export const CONCERNS = /** @type {const} */ ([
  'UNACCEPTED',
  'UNASSIGNED',
  'STUCK',
  'PAYMENT_FAILED',
  'REFUND_FAILED',
  'EXTRAS',
]);

/** @typedef {(typeof CONCERNS)[number]} Concern */

const WARN_AHEAD = { ON_DEMAND: 3 * MINUTE, PRE_ARRANGED: 15 * MINUTE };
const STUCK_AFTER = HOUR;
/** About a minute of tries. */
const MANY_TRIES = 5;

/** @param {Ride} ride */
function stuckAt({ timeline, waitsFrom, freeWaitingMinutes, route }) {
  const expectedAt = timeline.ON_BOARD
    ? Date.parse(timeline.ON_BOARD) + 2 * (route?.durationSeconds ?? 0) * SECOND
    : Date.parse(waitsFrom) + (freeWaitingMinutes - FREE_WAITING_MINUTES) * MINUTE;
  return expectedAt + STUCK_AFTER;
}

/**
 * Earliest first. Those of money are due already.
 * @param {Ride} ride
 */
export function concernsOf(ride) {
  const { status, assignment, payment } = ride;
  const changed = Date.parse(ride.updatedAt);
  const isFailing = payment.setbacks >= MANY_TRIES;
  const { waitsOn, tries = 0 } = payment.promised ?? {};
  /** @type {[applies: boolean, Concern, at: number][]} */
  const all = [
    [
      isRefundRefused(ride) || (waitsOn === 'failing' && tries >= MANY_TRIES && refundPending(ride) > 0),
      'REFUND_FAILED',
      changed,
    ],
    [hasExtrasInReview(ride), 'EXTRAS', changed],
    [
      paymentStatusOf(ride) === 'FAILED' || (isFailing && paymentStatusOf(ride) !== 'CAPTURED'),
      'PAYMENT_FAILED',
      changed,
    ],
    [status === 'REQUESTED', 'UNACCEPTED', Date.parse(ride.acceptBy) - WARN_AHEAD[ride.type]],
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
