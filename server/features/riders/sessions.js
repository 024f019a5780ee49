/** @import { FastifyRequest } from 'fastify' */
/** @import { Context } from '../../context.js' */
/** @import { Database, Tables } from '../../platform/database/tables.js' */
import { DAY } from '../../../src/shared/rules/limits.js';
import { anyOf, batchedById } from '../../platform/database/batched.js';
import { epochMs } from '../../platform/database/epochMs.js';
import { Problem } from '../../platform/problem.js';
import { iso } from '../../platform/time.js';
import { rememberDevice } from './knownDevices.js';
import { lockRider, userOf } from './riders.js';
import { hashToken, newToken } from './tokens.js';

/** @typedef {Pick<Tables['sessions'], 'tokenHash' | 'userId' | 'passkeyId' | 'deviceHash'>} Session */

export const SESSION_LIFE = 180 * DAY;

/** @param {FastifyRequest} request */
const bearerToken = (request) => /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';

/** @param {FastifyRequest} request */
export const tokenHashOf = (request) => hashToken(bearerToken(request));

/**
 * @param {Database} trx
 * @param {import('./riders.js').Rider} rider
 * @param {{ passkeyId?: string, deviceKey?: string }} how With no passkey, it is by a code.
 * @param {number} now
 */
export async function openSession(trx, rider, { passkeyId, deviceKey: shownKey }, now) {
  const { id: userId, email } = rider;
  const token = newToken();
  const deviceKey = await rememberDevice(trx, { email, door: 'app', userId, passkeyId }, shownKey, now);
  await trx
    .insertInto('sessions')
    .values({
      tokenHash: hashToken(token),
      userId,
      openedBy: passkeyId ? 'PASSKEY' : 'CODE',
      passkeyId,
      deviceHash: hashToken(deviceKey),
      expiresAt: iso(now + SESSION_LIFE),
    })
    .execute();
  return { token, deviceKey, user: userOf(rider) };
}

const findSession = batchedById((db, hashes) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['tokenHash as id', 'userId', 'email', epochMs('expiresAt').as('expiresAt')])
    .where('tokenHash', '=', anyOf(hashes))
    .execute(),
);

/**
 * Asks the database every time, so that a token revoked on one server is dead on all of them.
 * @param {Context} context
 * @param {FastifyRequest} request
 */
export async function sessionOf({ db, now }, request) {
  const token = bearerToken(request);
  const session = token ? await findSession(db, hashToken(token)) : undefined;
  return session && session.expiresAt > now() ? session : null;
}

/**
 * @param {Database} trx
 * @param {'tokenHash' | 'userId'} column
 * @param {string} value
 */
export const endSessions = (trx, column, value) => trx.deleteFrom('sessions').where(column, '=', value);

/**
 * For whatever changes who can get in. A token is checked before its request's body is read, so under the rider's
 * lock it is checked again: an intruder who has been put out meanwhile changes nothing.
 * @param {Database} trx
 * @param {FastifyRequest} request
 */
export async function lockSession(trx, request) {
  const rider = await lockRider(trx, request.userId);
  const session = await trx
    .selectFrom('sessions')
    .select(['tokenHash', 'userId', 'passkeyId', 'deviceHash'])
    .where('tokenHash', '=', tokenHashOf(request))
    .executeTakeFirst();
  if (!session) throw new Problem('UNAUTHENTICATED');
  return { rider, session };
}

/**
 * A deletion of the rider's sign-ins but this one, to narrow or to run.
 * @param {Database} trx
 * @param {Session} session
 */
export const otherSessions = (trx, { userId, tokenHash }) =>
  endSessions(trx, 'userId', userId).where('tokenHash', '<>', tokenHash);

/**
 * Every other device is a stranger again, signed in or not.
 * @param {Database} trx
 * @param {Session} session
 */
export async function signOutElsewhere(trx, session) {
  await otherSessions(trx, session).execute();
  await trx
    .deleteFrom('knownDevices')
    .where('userId', '=', session.userId)
    .where('keyHash', 'is distinct from', session.deviceHash)
    .execute();
}
