/** @import { FastifyRequest } from 'fastify' */
/** @import { Context } from '../../context.js' */
import { found, Problem } from '../../platform/problem.js';
import { iso } from '../../platform/time.js';
import { keepOnlyPasskeys } from '../passkeys/removal.js';
import { redeemCode, sendCode } from '../riders/codes.js';
import { moveDevices } from '../riders/knownDevices.js';
import { queueLetter } from '../riders/letters.js';
import { selectRider, userOf } from '../riders/riders.js';
import { lockSession, signOutElsewhere } from '../riders/sessions.js';
import { freeIfAbandoned, lockWithHolder } from './abandoned.js';

const UNIQUE_VIOLATION = '23505';

/**
 * Answers alike whether or not another account has the address.
 * @param {Context} context
 * @param {FastifyRequest} request
 * @param {string} email
 */
export async function askToChangeEmail(context, request, email) {
  const { db, limits } = context;
  const { userId } = request;
  if (email === request.email) throw new Problem('EMAIL_UNCHANGED', { field: 'email' });
  const { language } = userOf(found(await selectRider(db, userId).executeTakeFirst()));
  const tab = limits.openTab();
  await tab.spend('addressChangesPerRider', userId);
  await sendCode(context, { email, purpose: 'email', userId }, request, language).catch(async (error) => {
    await tab.giveBack();
    throw error;
  });
  // A mistyped address's code is in a stranger's hands.
  await db.deleteFrom('codes').where('userId', '=', userId).where('email', '<>', email).execute();
}

/**
 * @param {Context} context
 * @param {FastifyRequest & { body: { code: string, keepPasskeys?: string[] } }} request
 */
export async function confirmEmail(context, request) {
  const { userId } = request;
  const { keepPasskeys } = request.body;
  const asked = await context.db
    .selectFrom('codes')
    .select('email')
    .where('userId', '=', userId)
    .where('expiresAt', '>=', iso(context.now()))
    .orderBy('id', 'desc')
    .executeTakeFirst();
  if (!asked) throw new Problem('CODE_EXPIRED', { field: 'code' });
  const { email } = asked;

  return redeemCode(context, { email, purpose: 'email', userId }, request, async (trx, jobs) => {
    const locked = await lockWithHolder(trx, userId, email);
    const { rider, session } = await lockSession(trx, request);
    await freeIfAbandoned(trx, { claimant: rider, email, locked }, context.now());
    await trx
      .updateTable('users')
      .set({ email })
      .where('id', '=', userId)
      .execute()
      .catch((error) => {
        throw error.code === UNIQUE_VIOLATION ? new Problem('EMAIL_TAKEN', { field: 'email' }) : error;
      });
    await signOutElsewhere(trx, session);
    await moveDevices(trx, userId, email);
    // This sign-in has just proved the address, and so outlasts the passkey that opened it.
    if (session.passkeyId && keepPasskeys?.includes(session.passkeyId) === false) {
      await trx
        .updateTable('sessions')
        .set({ openedBy: 'CODE', passkeyId: null })
        .where('tokenHash', '=', session.tokenHash)
        .execute();
    }
    await keepOnlyPasskeys(trx, session, keepPasskeys);
    await queueLetter(trx, jobs, rider, 'emailChanged');
    return userOf({ ...rider, email });
  });
}
