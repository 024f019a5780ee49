/** @import { Context } from '../../context.js' */
/** @import { Database } from '../../platform/database/tables.js' */
import { compose } from '../mail/compose.js';
import { localeOf } from '../riders/riders.js';
import { referenceOf } from '../rides/reference.js';
import { findRideAndRider } from '../rides/store.js';

export const QUESTION_COLUMNS = /** @type {const} */ (['id', 'kind', 'text', 'at', 'answer', 'answeredAt']);

/**
 * Oldest first.
 * @param {Database} db
 * @param {string} rideId
 */
export const questionsOf = (db, rideId) =>
  db
    .selectFrom('questions')
    .select(QUESTION_COLUMNS)
    .where('rideId', '=', rideId)
    .orderBy('at')
    .orderBy('id');

/**
 * @param {Context} context
 * @param {{ rideId: string, id: string }} job
 */
export async function sendAnswer({ db, mailer, markets }, { rideId, id }) {
  const row = await findRideAndRider(db, rideId);
  const question = await questionsOf(db, rideId).where('id', '=', id).executeTakeFirst();
  if (!row || !question?.answer) return;
  const { t, language } = localeOf(row);
  const { market } = row.record;
  const quoted = question.text.replace(/^/gm, '> ');
  await mailer.sendUnlessRefused({
    to: row.email,
    replyTo: markets.find((each) => each.id === market.id)?.operator.email ?? undefined,
    ...compose({
      language,
      subject: t('mail.answer.subject', { reference: referenceOf(rideId) }),
      paragraphs: [question.answer, market.operator.name, `${t('mail.answer.asked')}\n${quoted}`],
    }),
  });
}
