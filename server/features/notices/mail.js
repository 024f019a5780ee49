/** @import { Context } from '../../context.js' */
/** @import { JobData, MailTopic } from '../../platform/jobs.js' */
import { sql } from 'kysely';
import { compose, textOf } from '../mail/compose.js';
import { localeOf } from '../riders/riders.js';
import { findRideAndRider } from '../rides/store.js';
import { calendarOf } from './calendar.js';
import { receiptDetails, rideDetails } from './sections.js';
import { headline, WORDINGS } from './wording.js';

/** @type {MailTopic[]} The others are about money. */
const CAN_BE_SWITCHED_OFF = [
  'booked',
  'edited',
  'cancelled',
  'moved',
  'flightMoved',
  'flightLost',
  'flightBack',
  'terminal',
];

/**
 * Mails the rider about a ride, unless a job that was cut off has done so already.
 * @param {Context} context
 * @param {JobData['notice']} notice
 */
export async function sendNotice({ db, mailer, markets }, { rideId, about, id, money, hasCalendar }) {
  const row = await findRideAndRider(db, rideId);
  const isReceipt = money !== undefined;
  if (!row || (row.deletionRequestedAt && !isReceipt)) return;
  if (row.switchedOff.includes('bookingEmails') && CAN_BE_SWITCHED_OFF.includes(about)) return;
  const ride = row.record;
  const locale = localeOf(row);
  const notice = WORDINGS[about](locale, ride, money);
  const sent = id && db.selectFrom('mailed').select('id').where('rideId', '=', rideId).where('id', '=', id);
  if (!notice || (sent && (await sent.executeTakeFirst()))) return;

  const details = (isReceipt ? receiptDetails : rideDetails)(locale, ride);
  const content = compose({
    language: locale.language,
    subject: headline(locale, ride, notice.title),
    paragraphs: notice.sentences,
    ...details,
  });
  await mailer.sendUnlessRefused({
    ...content,
    id,
    to: row.email,
    replyTo: markets.find((market) => market.id === ride.market.id)?.operator.email ?? undefined,
    calendar: hasCalendar
      ? calendarOf(locale, ride, {
          organizer: mailer.sender,
          attendee: row.email,
          description: textOf({ language: locale.language, ...details }),
        })
      : undefined,
  });
  if (id) {
    await sql`insert into "mailed" select "id", ${id} from "rides" where "id" = ${rideId} on conflict do nothing`.execute(
      db,
    );
  }
}
