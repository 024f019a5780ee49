/** @import { CardFace, Reservation } from '../rules/types.js' */
/** @import { Draft } from '../trips.js' */
import { DAY } from '../rules/limits.js';
import { formatMoney } from '../rules/money.js';
import { isAssignmentPending } from '../rules/status.js';
import { formatInstant } from './format.js';
import { i18n } from './i18n.js';

/**
 * What a ride's status means for the rider and, if it ended early, what that cost.
 * @param {Reservation} ride
 */
export function statusExplanation(ride) {
  const { status, cancelReason, cancelFee, fare } = ride;
  if (isAssignmentPending(ride)) return i18n.t('ride.pendingHint');
  const hint = i18n.t(cancelReason ? `cancelReasons.${cancelReason}` : `ride.hints.${status}`);
  if (status !== 'CANCELLED' && status !== 'NO_SHOW') return hint;
  return cancelFee > 0
    ? i18n.t('ride.endedForFee', { hint, fee: formatMoney(cancelFee, fare.currency) })
    : i18n.t('ride.endedFree', { hint });
}

/** @param {Reservation} ride */
export const amountDue = ({ charge }) => formatMoney(charge.due, charge.currency);

/** @param {CardFace | undefined} card */
const holdLife = (card) => (card?.brand === 'Visa' ? 8 : 7) * DAY;

/**
 * A hold is kept only if it outlasts the pickup by a day. Otherwise it is placed a day before.
 * @param {Draft['when']} when
 * @param {CardFace | undefined} card
 * @param {number} now
 */
export function holdText(when, card, now) {
  if (!when || Date.parse(when.instant) + DAY <= now + holdLife(card)) return i18n.t('terms.heldNow');
  const day = formatInstant(Date.parse(when.instant) - DAY, when.timezone, 'day');
  return i18n.t('terms.heldLater', { day });
}
