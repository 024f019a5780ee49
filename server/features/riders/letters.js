// Mail about an account, which commits with the change that it tells of and is retried until it goes.
/** @import { Context } from '../../context.js' */
/** @import { Database, Tables } from '../../platform/database/tables.js' */
/** @import { Job } from '../../platform/jobs.js' */
import { v7 as newId } from 'uuid';
import { compose } from '../mail/compose.js';
import { localeOf } from './riders.js';

/**
 * @param {Database} trx
 * @param {Job[]} jobs
 * @param {{ id: string, email: string }} rider As they were before the change.
 * @param {Tables['letters']['about']} about
 */
export async function queueLetter(trx, jobs, rider, about) {
  const id = newId();
  await trx.insertInto('letters').values({ id, userId: rider.id, to: rider.email, about }).execute();
  jobs.push({ name: 'letter', data: { id } });
}

/**
 * @param {Context} context
 * @param {string} id
 */
export async function sendLetter({ db, mailer }, id) {
  const letter = await db
    .selectFrom('letters')
    .innerJoin('users', 'users.id', 'letters.userId')
    .select(['about', 'to', 'email', 'chosenLanguage', 'phoneLocale'])
    .where('letters.id', '=', id)
    .executeTakeFirst();
  if (!letter) return;
  const { about, to, email } = letter;
  const { t, language } = localeOf(letter);
  await mailer.sendUnlessRefused({
    to,
    ...compose({
      language,
      subject: t(`mail.letters.${about}.subject`),
      paragraphs: t(`mail.letters.${about}.text`, { email }).split('\n\n'),
    }),
  });
  await db.deleteFrom('letters').where('id', '=', id).execute();
}
