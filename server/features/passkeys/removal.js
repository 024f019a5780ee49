// The database ends a passkey's sign-ins with it, and so their push tokens, and forgets the devices that only it vouched for.
/** @import { Database } from '../../platform/database/tables.js' */
/** @import { Session } from '../riders/sessions.js' */
import { anyOf } from '../../platform/database/batched.js';
import { found } from '../../platform/problem.js';
import { otherSessions } from '../riders/sessions.js';

/**
 * @param {Database} trx
 * @param {Session} session One that is locked.
 */
const deletePasskeys = (trx, { userId }) => trx.deleteFrom('passkeys').where('userId', '=', userId);

/**
 * This sign-in ends too if the passkey opened it, or else an intruder could hide by removing their own.
 * @param {Database} trx
 * @param {Session} session
 * @param {string} id
 */
export async function removePasskey(trx, session, id) {
  const { lastUsedAt } = found(
    await deletePasskeys(trx, session).where('id', '=', id).returning('lastUsedAt').executeTakeFirst(),
  );
  // 0.2.0 did not note what opened a sign-in, so any of those may be this passkey's.
  if (lastUsedAt) await otherSessions(trx, session).where('openedBy', 'is', null).execute();
}

/**
 * It names what to keep, so that a passkey added since the rider looked goes too.
 * @param {Database} trx
 * @param {Session} session
 * @param {string[] | undefined} ids With no choice made, all are kept.
 */
export async function keepOnlyPasskeys(trx, session, ids) {
  if (!ids) return;
  await deletePasskeys(trx, session)
    .where(({ eb, not }) => not(eb('id', '=', anyOf(ids))))
    .execute();
}
