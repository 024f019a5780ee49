/** @import { State } from '../../redux/store.js' */
/** @import { Reservation } from '../../shared/rules/types.js' */
/** @import { Locale } from '../../shared/text/locale.js' */
import { selectCancellation } from '../../redux/hooks/useCancellations.js';
import { selectHasUnread } from '../../redux/selectors.js';
import { rideDisruption } from '../../shared/flights.js';
import { endedWithoutRider, needsAnotherCard } from '../../shared/rides.js';
import { DAY } from '../../shared/rules/limits.js';
import { isOpen } from '../../shared/rules/status.js';
import { twoSentences } from '../../shared/text/format.js';
import { amountDue, endingFeeText } from '../../shared/text/rideText.js';

/**
 * @typedef {keyof typeof import('../../shared/text/en/booking.js').booking.home.alerts} Kind
 * @typedef {{ ride: Reservation, kind: Kind }} Alert
 */

/**
 * An ending that the rider did not see, until Ride status has shown it. One that they did not ask for also goes
 * once it is long past.
 * @param {State} state
 * @param {Reservation} ride
 * @param {number} now
 */
function unseenEnding({ saved }, ride, now) {
  if (isOpen(ride.status) || saved.seenCancellations.includes(ride.id)) return null;
  if (!endedWithoutRider(ride))
    return ride.status === 'CANCELLED' && ride.id in saved.cancellations ? 'cancelledAsAsked' : null;
  if (Date.parse(ride.pickupAt) + DAY <= now) return null;
  return ride.status === 'NO_SHOW' ? 'noShow' : 'cancelled';
}

/**
 * The weightiest first.
 * @param {State} state
 * @param {Reservation} ride
 * @param {number} now
 * @returns {(Kind | false | null | undefined)[]}
 */
function kindsOf(state, ride, now) {
  const cancellation = selectCancellation(state, ride);
  const disruption = isOpen(ride.status) && rideDisruption(ride);
  return [
    unseenEnding(state, ride, now),
    cancellation && (cancellation === 'MISSED' ? 'cancellationMissed' : 'cancellationUnknown'),
    disruption && (disruption === 'CANCELLED' ? 'flightCancelled' : 'flightDiverted'),
    needsAnotherCard(ride) && (ride.charge.needsAuthentication ? 'bankAsks' : 'paymentNeeded'),
    selectHasUnread(state, ride) && 'message',
  ];
}

/**
 * A ride that is due or under way is no distance off.
 * @param {Reservation} ride
 * @param {number} now
 */
function distanceInTime({ status, pickupAt }, now) {
  const ahead = Date.parse(pickupAt) - now;
  return isOpen(status) ? Math.max(0, ahead) : Math.abs(ahead);
}

/**
 * All that Home has to tell of the rider's rides, the nearest ride's first.
 * @param {State} state
 * @param {number} now
 * @returns {Alert[]}
 */
export const selectAlerts = (state, now) =>
  Object.values(state.saved.rides)
    .flatMap((ride) => kindsOf(state, ride, now).flatMap((kind) => (kind ? [{ ride, kind }] : [])))
    .sort((one, other) => distanceInTime(one.ride, now) - distanceInTime(other.ride, now));

/**
 * @param {Locale} locale
 * @param {Alert} alert
 * @param {string | null} name The guest's, as there is room for it.
 */
export function alertText(locale, { ride, kind }, name) {
  const words = { name, number: ride.flightNumber, amount: amountDue(locale, ride) };
  const text = locale.t(`home.alerts.${kind}.${name ? 'guest' : 'own'}`, words);
  return kind === 'cancelledAsAsked' ? twoSentences(locale, text, endingFeeText(locale, ride)) : text;
}
