/** @import { Context } from '../../context.js' */
import { formatInstant } from '../../../src/shared/text/format.js';
import { localeOf } from '../riders/riders.js';
import { referenceOf } from '../rides/reference.js';
import { findRideAndRider } from '../rides/store.js';
import { headline, WORDINGS } from './wording.js';

/**
 * Tells the rider of something that happened to a ride without them.
 * @param {Context} context
 * @param {import('../../platform/jobs.js').JobData['notice']} notice
 */
export async function sendNotice({ db, mailer }, { rideId, about, refundId }) {
  const row = await findRideAndRider(db, rideId);
  if (!row || row.deletionRequestedAt) return;
  const ride = row.record;
  const locale = localeOf(row);
  const notice = WORDINGS[about](locale, ride, refundId);
  if (!notice) return;
  const { t } = locale;
  const lines = [
    ...notice.sentences,
    '',
    t('mail.ride.reference', { reference: referenceOf(rideId) }),
    ...(ride.passengerName === null ? [] : [t('mail.ride.passenger', { name: ride.passengerName })]),
    t('mail.ride.pickup', { address: ride.pickup.address }),
    t('mail.ride.dropoff', { address: ride.dropoff.address }),
    t('mail.ride.time', { time: formatInstant(locale, ride.pickupAt, ride.pickupTimezone, 'dateAndClock') }),
    '',
    ride.market.operator.name,
  ];
  const subject = headline(locale, ride, notice.title);
  await mailer.sendUnlessRefused({ to: row.email, subject, text: `${lines.join('\n')}\n` });
}
