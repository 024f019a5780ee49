/** @import { Status } from './types.js' */

export const STATUSES = /** @type {const} */ ([
  'REQUESTED',
  'CONFIRMED',
  'ASSIGNED',
  'EN_ROUTE',
  'ARRIVED',
  'ON_BOARD',
  'COMPLETED',
  'CANCELLED',
  'NO_SHOW',
]);

/** @type {readonly Status[]} */
export const JOURNEY = STATUSES.slice(0, STATUSES.indexOf('COMPLETED') + 1);

/** @param {Status} status */
export const isOpen = (status) => status !== 'COMPLETED' && status !== 'CANCELLED' && status !== 'NO_SHOW';

/**
 * False for cancellations and no-shows, which left the journey.
 * @param {Status} status
 * @param {Status} step
 */
export const hasReached = (status, step) => JOURNEY.indexOf(status) >= JOURNEY.indexOf(step);

/** @param {Status} status */
export const isBeforeBoarding = (status) => isOpen(status) && status !== 'ON_BOARD';

/**
 * Statuses may skip ahead, but never go back or leave a closed ride.
 * @param {Status} from
 * @param {Status} to
 */
export function canMove(from, to) {
  if (!isOpen(from)) return false;
  if (to === 'CANCELLED') return true;
  if (to === 'NO_SHOW') return isBeforeBoarding(from);
  return !hasReached(from, to);
}

/**
 * Dispatch has moved on to a chauffeur, but no verified one is known.
 * @param {{ status: Status, assignment: object | null }} ride
 */
export const isAssignmentPending = ({ status, assignment }) =>
  isOpen(status) && hasReached(status, 'ASSIGNED') && assignment === null;
