// Signing in makes an account, even with an address that the rider then thinks better of.
/** @import { Database } from '../../platform/database/tables.js' */
/** @import { Rider } from '../riders/riders.js' */
import { sql } from 'kysely';
import { iso } from '../../platform/time.js';
import { riderWithEmail } from '../riders/riders.js';
import { endSessions } from '../riders/sessions.js';

/** Guests, messages and questions come only with rides. */
const BELONGINGS = ['rides', 'cards', 'savedPlaces', 'passkeys'];

/**
 * Locks a rider and whoever has the address that they want, in one order, since each may want the other's.
 * @param {Database} trx
 * @param {string} userId
 * @param {string} email
 */
export const lockWithHolder = (trx, userId, email) =>
  trx
    .selectFrom('users')
    .select('id')
    .where(({ eb, or }) => or([eb('id', '=', userId), eb('email', '=', email)]))
    .where('deletionRequestedAt', 'is', null)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();

/**
 * It holds nothing. If it has a profile, that is the claimant's own by its number.
 * @param {Database} trx
 * @param {Rider} holder
 * @param {Rider} claimant
 */
async function isAbandoned(trx, { id, firstName, lastName, phoneE164, billingDetails }, claimant) {
  const hasProfile = Boolean(firstName || lastName || phoneE164);
  if (billingDetails || (hasProfile && (!phoneE164 || phoneE164 !== claimant.phoneE164))) return false;
  const rowsIn = BELONGINGS.map(
    (table) => sql`exists (select from ${sql.table(table)} where "userId" = ${id})`,
  );
  return (await sql`select where ${sql.join(rowsIn, sql` or `)}`.execute(trx)).rows.length === 0;
}

/**
 * Frees an address that the claimant has proved, if its account is abandoned. That account is erased as any other is.
 * @param {Database} trx
 * @param {{ claimant: Rider, email: string, locked: { id: string }[] }} claim An account made since the lock is left alone.
 * @param {number} now
 */
export async function freeIfAbandoned(trx, { claimant, email, locked }, now) {
  const holder = await riderWithEmail(trx, email);
  if (!holder || holder.id === claimant.id || !locked.some(({ id }) => id === holder.id)) return;
  if (!(await isAbandoned(trx, holder, claimant))) return;
  await trx
    .updateTable('users')
    .set({ deletionRequestedAt: iso(now) })
    .where('id', '=', holder.id)
    .execute();
  await endSessions(trx, 'userId', holder.id).execute();
}
