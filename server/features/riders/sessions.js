/** @import { FastifyRequest } from 'fastify' */
/** @import { Context } from '../../context.js' */
/** @import { Database } from '../../platform/database/tables.js' */
import { hash, randomBytes } from 'node:crypto';
import { DAY } from '../../../src/shared/rules/limits.js';
import { anyOf, batchedById } from '../../platform/database/batched.js';
import { epochMs } from '../../platform/database/epochMs.js';
import { iso } from '../../platform/time.js';
import { userOf } from './riders.js';

export const SESSION_LIFE = 180 * DAY;

export const newToken = () => randomBytes(32).toString('base64url');

/** @param {string} token */
export const hashToken = (token) => hash('sha256', token, 'base64url');

/** @param {FastifyRequest} request */
const bearerToken = (request) => /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';

/** @param {FastifyRequest} request */
export const tokenHashOf = (request) => hashToken(bearerToken(request));

/**
 * @param {Database} trx
 * @param {import('./riders.js').Rider} rider
 * @param {number} now
 */
export async function openSession(trx, rider, now) {
  const token = newToken();
  await trx
    .insertInto('sessions')
    .values({ tokenHash: hashToken(token), userId: rider.id, expiresAt: iso(now + SESSION_LIFE) })
    .execute();
  return { token, user: userOf(rider) };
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
