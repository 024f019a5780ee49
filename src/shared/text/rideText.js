/** @import { Locale } from './locale.js' */
/** @import { CardFace, Reservation } from '../rules/types.js' */
import { disruptionOf } from '../rules/flights.js';
import { DAY } from '../rules/limits.js';
import { isAssignmentPending } from '../rules/status.js';
import { formatInstant, formatMoney, twoSentences } from './format.js';

/**
 * The total is what is left of the fee, should the operator have waived it.
 * @param {Locale} locale
 * @param {Reservation} ride One that ended early.
 */
export const endingFeeText = (locale, { charge: { total, currency } }) =>
  total > 0
    ? locale.t('ride.endedForFee', { fee: formatMoney(locale, total, currency) })
    : locale.t('ride.endedFree');

/**
 * What a ride's status means for the rider and, if it ended early, what that cost.
 * @param {Locale} locale
 * @param {Reservation} ride
 */
export function statusExplanation(locale, ride) {
  const { status } = ride;
  if (isAssignmentPending(ride)) return locale.t('ride.pendingHint');
  const hint = cancelReasonText(locale, ride) ?? locale.t(`ride.hints.${status}`);
  if (status !== 'CANCELLED' && status !== 'NO_SHOW') return hint;
  return twoSentences(locale, hint, endingFeeText(locale, ride));
}

/**
 * @param {Locale} locale
 * @param {Reservation} ride
 */
export const amountDue = (locale, { charge }) => formatMoney(locale, charge.due, charge.currency);

/** @param {CardFace | undefined} card */
const holdLife = (card) => (card?.brand === 'Visa' ? 8 : 7) * DAY;

/**
 * A hold is kept only if it outlasts the pickup by a day. Otherwise it is placed a day before.
 * @param {Locale} locale
 * @param {{ instant: string, timezone: string } | null} when
 * @param {CardFace | undefined} card
 * @param {number} now
 */
export function holdText(locale, when, card, now) {
  if (!when || Date.parse(when.instant) + DAY <= now + holdLife(card)) return locale.t('terms.heldNow');
  const day = formatInstant(locale, Date.parse(when.instant) - DAY, when.timezone, 'day');
  return locale.t('terms.heldLater', { day });
}

/**
 * Nobody is to blame for not bringing a car to a flight that did not come.
 * @param {Locale} locale
 * @param {Pick<Reservation, 'cancelReason' | 'flight'>} ride
 */
export function cancelReasonText({ t }, { cancelReason, flight }) {
  const hasLapsed = cancelReason === 'NO_CHAUFFEUR' || cancelReason === 'NO_WORD';
  if (hasLapsed && disruptionOf(flight)) return t('flight.rideClosed');
  return cancelReason && t(`cancelReasons.${cancelReason}`);
}
