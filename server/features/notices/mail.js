// Turns a row of the outbox into its email, worded for the ride as it is by then.
/** @import { Context } from '../../context.js' */
/** @import { Notice } from '../mail/outbox.js' */
/** @import { Email } from '../mail/send.js' */
/** @import { Ride } from '../rides/record.js' */
import { translated } from '../../../src/shared/rules/translations.js';
import { localeFor } from '../../../src/shared/text/locale.js';
import { iso } from '../../platform/time.js';
import { textOf } from '../mail/compose.js';
import { findWaiting, queueNotices, strikeOff } from '../mail/outbox.js';
import { sendEmail } from '../mail/send.js';
import { localeOf, selectRider } from '../riders/riders.js';
import { marketOfRide } from '../rides/market.js';
import { noticesAbout } from '../rides/news.js';
import { findRideAndRider } from '../rides/store.js';
import { belongsInCalendar, entryOf, removalOf, sequenceOf } from './calendar.js';
import { addressesHolding, forgetEntry, noteEntry } from './calendarEntries.js';
import { rideDetails } from './sections.js';
import { wordsFor } from './wording.js';

/**
 * Gives false if the address is refused for good. Any other failure is thrown, and the job tries again.
 * @param {Context} context
 * @param {Email} email
 */
const deliver = (context, email) =>
  sendEmail(context, email).then(
    () => true,
    (error) => {
      if (error.code !== 'EMAIL_REFUSED') throw error;
      context.log.warn({ code: error.cause.code }, 'mail refused for good');
      return false;
    },
  );

/**
 * @param {Context} context
 * @param {Notice} notice
 */
async function sendLetter(context, { event, recipient, topic, facts }) {
  const rider = facts.to ? await selectRider(context.db, recipient).executeTakeFirst() : undefined;
  const locale = rider ? localeOf(rider) : localeFor('en', null);
  const words = context.topics[topic].letter?.(locale, { ...facts, email: rider?.email });
  if (words) await deliver(context, { id: event, to: facts.to ?? recipient, locale, words });
}

/**
 * Takes a ride out of a calendar whose owner gets no email about it: confirmations are off, the account is being
 * deleted, or it has another address by now. So it says little more than the reference.
 * @param {Context} context
 * @param {Notice} notice
 */
async function sendRemoval(context, { event, rideId, facts: { to = '', sequence } }) {
  const rider = await findRideAndRider(context.db, String(rideId));
  // It may have been sent the entry again meanwhile.
  if (!rider || (await addressesHolding(context.db, rider.id)).includes(to)) return;
  const [ride, locale] = [rider.record, localeOf(rider)];
  const words = context.topics.entryRemoved.wording?.(locale, ride, {});
  if (!words) return;
  await deliver(context, {
    id: event,
    to,
    locale,
    words,
    footer: [translated(locale, ride.market.operator).name],
    calendar: removalOf(locale, ride, {
      organizer: context.mailer.sender,
      attendee: to,
      summary: words.title,
      sequence,
    }),
  });
}

/**
 * Each is a notice of its own, so that a dead address holds up no other.
 * @param {Context} context
 * @param {Ride} ride
 * @param {string} to
 */
const queueRemoval = ({ jobs, now, topics }, ride, to) =>
  jobs.commitWith(async (trx, queued) => {
    // Two addresses may share a calendar, in which the entry that the new one is sent must win.
    const sequence = Math.max(0, sequenceOf(ride) - (belongsInCalendar(ride) ? 1 : 0));
    if (await forgetEntry(trx, ride.id, to).then(([{ numDeletedRows }]) => numDeletedRows > 0))
      await queueNotices(
        trx,
        queued,
        noticesAbout(topics, 'entryRemoved', ride, { to, sequence, at: now() }),
      );
  });

/**
 * @param {Context} context
 * @param {Notice} notice
 * @param {string} rideId
 * @returns {Promise<unknown>}
 */
async function sendAboutRide(context, notice, rideId) {
  const { db, mailer, markets, now } = context;
  const { event, facts } = notice;
  const topic = context.topics[notice.topic];
  const rider = await findRideAndRider(db, rideId);
  if (!rider) return;
  const { record: ride, email: to } = rider;
  const locale = localeOf(rider);
  const wantsConfirmations = !rider.switchedOff.includes('bookingEmails');
  const isWanted =
    (topic.email === 'always' || wantsConfirmations) && (!rider.deletionRequestedAt || topic.outlastsAccount);
  const words = isWanted ? await wordsFor(db, topic, locale, ride, facts) : null;

  const changesCalendar = topic.changesCalendar && ride.status !== 'NO_SHOW';
  const holders = changesCalendar ? await addressesHolding(db, rideId) : [];
  const belongs = belongsInCalendar(ride);
  // Older news of a cancelled ride leaves the removal to the news of its cancellation.
  const removes = !belongs && (topic.isCancellation || ride.type === 'ON_DEMAND');
  for (const address of holders)
    if (address === to ? removes && !words : removes || belongs) await queueRemoval(context, ride, address);
  if (!words) return;

  const hasEntry = holders.includes(to) || (changesCalendar && belongs && wantsConfirmations);
  if (hasEntry && belongs && !(await noteEntry(db, ride, to))) return sendAboutRide(context, notice, rideId);
  const details = (topic.details ?? rideDetails)(locale, ride);
  const isTaken = await deliver(context, {
    id: event,
    to,
    replyTo: marketOfRide(markets, ride)?.operator.email ?? undefined,
    locale,
    words,
    ...details,
    calendar: hasEntry
      ? entryOf(locale, ride, {
          organizer: mailer.sender,
          attendee: to,
          description: textOf({ language: locale.language, ...details }),
        })
      : undefined,
  });
  if (hasEntry && !belongs) await forgetEntry(db, rideId, to);
  if (!isTaken) await topic.onRefusal?.(db, rideId, facts, iso(now()));
}

/**
 * @param {Context} context
 * @param {string} event
 */
export async function sendWaitingEmail(context, event) {
  for (const notice of await findWaiting(context.db, { event, channel: 'email' })) {
    if (!notice.rideId) await sendLetter(context, notice);
    else if (notice.topic === 'entryRemoved') await sendRemoval(context, notice);
    else await sendAboutRide(context, notice, notice.rideId);
    await strikeOff(context.db, notice);
  }
}
