/** @import { Context } from '../../context.js' */
import { createHmac, randomInt } from 'node:crypto';
import { v7 as newId } from 'uuid';
import { LIMITS, MINUTE } from '../../../src/shared/rules/limits.js';
import { Problem } from '../../platform/problem.js';
import { iso } from '../../platform/time.js';
import { USER_COLUMNS } from './riders.js';
import { openSession } from './sessions.js';

const CODE_MINUTES = 10;
const TRIES = 5;

/**
 * Keyed, because a plain hash of six digits is undone in an instant.
 * @param {Context} context
 * @param {string} email
 * @param {string} code
 */
const hashCode = ({ settings }, email, code) =>
  createHmac('sha256', settings.authSecret).update(`${email} ${code}`).digest('base64url');

/**
 * The mail is sent at once rather than by a job, which would have to store the code.
 * @param {Context} context
 * @param {string} email
 */
export async function sendCode(context, email) {
  const code = String(randomInt(10 ** LIMITS.codeLength)).padStart(LIMITS.codeLength, '0');
  const fresh = {
    codeHash: hashCode(context, email, code),
    triesLeft: TRIES,
    expiresAt: iso(context.now() + CODE_MINUTES * MINUTE),
  };
  await context.db
    .insertInto('signInCodes')
    .values({ email, ...fresh })
    .onConflict((conflict) => conflict.column('email').doUpdateSet(fresh))
    .execute();
  await context.mailer.send({
    to: email,
    subject: 'Your Premium Car sign-in code',
    text: `Your sign-in code is ${code}.\n\nIt works once, for ${CODE_MINUTES} minutes. If you did not ask for it, ignore this email.\n`,
  });
}

/**
 * @param {Context} context
 * @param {string} email
 * @param {string} code
 */
export async function redeemCode(context, email, code) {
  const { db, now } = context;
  // The try is spent first and on its own, so that guesses sent at once cannot share one.
  const tried = await db
    .updateTable('signInCodes')
    .set((row) => ({ triesLeft: row('triesLeft', '-', 1) }))
    .where('email', '=', email)
    .where('triesLeft', '>', 0)
    .where('expiresAt', '>=', iso(now()))
    .returning('triesLeft')
    .executeTakeFirst();
  if (!tried) throw new Problem('CODE_EXPIRED', { field: 'code' });

  return db.transaction().execute(async (trx) => {
    const redeemed = await trx
      .deleteFrom('signInCodes')
      .where('email', '=', email)
      .where('codeHash', '=', hashCode(context, email, code))
      .returning('email')
      .executeTakeFirst();
    if (!redeemed) throw new Problem(tried.triesLeft > 0 ? 'CODE_WRONG' : 'CODE_EXPIRED', { field: 'code' });

    const user = await trx
      .insertInto('users')
      .values({ id: newId(), email, createdAt: iso(now()) })
      .onConflict((conflict) =>
        conflict.column('email').where('deletionRequestedAt', 'is', null).doUpdateSet({ email }),
      )
      .returning(USER_COLUMNS)
      .executeTakeFirstOrThrow();
    return { token: await openSession(trx, user.id, now()), user };
  });
}
