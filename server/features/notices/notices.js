/** @import { Context } from '../../context.js' */
/** @import { Ride } from '../rides/record.js' */
import { CANCEL_REASONS } from '../../../src/shared/rules/messages.js';
import * as format from '../../../src/shared/text/format.js';
import { localeFor } from '../../../src/shared/text/locale.js';
import { isOpen } from '../../../src/shared/rules/status.js';
import { amountOwed, paymentStatusOf } from '../rides/charge.js';
import { cardExpiresFirst, deadlinesOf } from '../rides/deadlines.js';
import { findRideAndRider } from '../rides/store.js';

const english = localeFor('en', null);
const formatMoney = format.formatMoney.bind(null, english);

/**
 * @param {Ride} ride
 * @param {string} instant
 */
const localTime = (ride, instant) =>
  `${format.formatInstant(english, instant, ride.pickupTimezone, 'dateAndClock')} local time`;

/** @param {Ride} ride */
function endingNotice({ cancelReason, cancelFee, fare }) {
  const cost =
    cancelFee > 0
      ? `The no-show fee is ${formatMoney(cancelFee, fare.currency)}.`
      : 'You have not been charged, and any hold on your card is released.';
  return cancelReason
    ? { subject: 'Your ride was cancelled', lead: `${CANCEL_REASONS[cancelReason]} ${cost}` }
    : { subject: 'Your chauffeur could not find you', lead: `Your ride was closed as a no-show. ${cost}` };
}

/** @param {Ride} ride */
function cardNotice(ride) {
  if (paymentStatusOf(ride) !== 'FAILED') return null;
  const { card, fare, status } = ride;
  const { changeUntil } = deadlinesOf(ride);
  const declined = `your ${card.brand} ending ${card.last4}. Please open the ride in the app and choose another card`;
  return {
    subject: 'Your ride needs another card',
    lead:
      isOpen(status) && changeUntil
        ? `We could not hold ${formatMoney(fare.total, fare.currency)} on ${declined} by ${localTime(ride, changeUntil)}, or the ride will be cancelled free of charge.`
        : `We could not charge ${formatMoney(amountOwed(ride), fare.currency)} to ${declined}.`,
  };
}

/** @param {Ride} ride */
function expiryNotice(ride) {
  if (!cardExpiresFirst(ride)) return null;
  const { brand, last4 } = ride.card;
  return {
    subject: 'Your card expires before your ride',
    lead: `Your ${brand} ending ${last4} expires before this ride. Please open the ride in the app and choose another card.`,
  };
}

const NOTICES = { ending: endingNotice, card: cardNotice, expiry: expiryNotice };

/**
 * Tells the rider of something that happened to a ride without them.
 * @param {Context} context
 * @param {import('../../platform/jobs.js').JobData['notice']} notice
 */
export async function sendNotice({ db, mailer }, { rideId, about }) {
  const row = await findRideAndRider(db, rideId);
  if (!row || row.deletionRequestedAt) return;
  const ride = row.record;
  const notice = NOTICES[about](ride);
  if (!notice) return;
  const lines = [
    notice.lead,
    '',
    `Pickup: ${ride.pickup.address}`,
    `Drop-off: ${ride.dropoff.address}`,
    `Time: ${localTime(ride, ride.pickupAt)}`,
    '',
    ride.market.operator.name,
  ];
  await mailer.sendUnlessRefused({ to: row.email, subject: notice.subject, text: `${lines.join('\n')}\n` });
}
