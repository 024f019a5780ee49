// A phone or browser that has signed in keeps a key. The key opens nothing: it only earns an allowance of codes
// that strangers cannot spend.
/** @import { Context } from '../../context.js' */
/** @import { Database, Tables } from '../../platform/database/tables.js' */
import { sql } from 'kysely';
import { DAY } from '../../../src/shared/rules/limits.js';
import { iso } from '../../platform/time.js';
import { hashToken, newToken } from './tokens.js';

/** @typedef {Pick<Tables['knownDevices'], 'email' | 'door'>} Entrance */

/** It outlasts a sign-in, and is the longest that a browser keeps a cookie. */
export const DEVICE_LIFE = 400 * DAY;
const MOST_DEVICES = 20;

/** @type {(entrance: Entrance) => import('kysely').RawBuilder<boolean>} */
const areAt = ({ email, door }) => sql`"email" = ${email} and "door" = ${door}`;

/**
 * @param {Context} context
 * @param {Entrance} entrance
 * @param {string} key
 */
export const findDevice = ({ db, now }, entrance, key) =>
  db
    .selectFrom('knownDevices')
    .select('keyHash')
    .where(areAt(entrance))
    .where('keyHash', '=', hashToken(key))
    .where('expiresAt', '>', iso(now()))
    .executeTakeFirst();

/**
 * Gives the key for the device to keep. One that it was given before stays, since several people may sign in on it.
 * @param {Database} trx
 * @param {Entrance & { userId?: string, passkeyId?: string }} signIn
 * @param {string | undefined} shownKey
 * @param {number} now
 */
export async function rememberDevice(trx, signIn, shownKey, now) {
  const devices = trx.selectFrom('knownDevices').select('keyHash');
  const isOurs =
    shownKey && (await devices.where('keyHash', '=', hashToken(shownKey)).limit(1).executeTakeFirst());
  const key = isOurs ? shownKey : newToken();
  const expiresAt = iso(now + DEVICE_LIFE);
  await trx
    .insertInto('knownDevices')
    .values({ ...signIn, keyHash: hashToken(key), expiresAt })
    .onConflict((conflict) =>
      conflict.columns(['email', 'door', 'keyHash']).doUpdateSet({
        userId: signIn.userId ?? null,
        // A device that has ever proved the address owes its standing to no passkey.
        passkeyId: sql`case when "knownDevices"."passkeyId" is not null then excluded."passkeyId" end`,
        expiresAt,
      }),
    )
    .execute();
  const oldest = devices.where(areAt(signIn)).orderBy('expiresAt', 'desc').offset(MOST_DEVICES);
  await trx.deleteFrom('knownDevices').where(areAt(signIn)).where('keyHash', 'in', oldest).execute();
  return key;
}

/**
 * The rider's devices have just proved this address, and are known at it in place of any others.
 * @param {Database} trx
 * @param {string} userId
 * @param {string} email
 */
export async function moveDevices(trx, userId, email) {
  await trx
    .deleteFrom('knownDevices')
    .where(areAt({ email, door: 'app' }))
    .execute();
  await trx
    .updateTable('knownDevices')
    .set({ email, passkeyId: null })
    .where('userId', '=', userId)
    .execute();
}
