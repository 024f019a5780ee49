/** @import { Database } from '../database/tables.js' */
import { LRUCache } from 'lru-cache';
import { hash, randomBytes } from 'node:crypto';
import { DAY } from '../../src/shared/rules/limits.js';
import { iso } from '../time.js';

/** @typedef {ReturnType<typeof createSessions>} Sessions */

const SESSION_LIFE = 180 * DAY;
const REVOKED = { userId: '', expiresAt: 0 };

/** @param {string} token */
export const hashToken = (token) => hash('sha256', token, 'base64url');

/**
 * @param {Database} db
 * @param {() => number} now
 */
export function createSessions(db, now) {
  /** @type {LRUCache<string, { userId: string, expiresAt: number }>} */
  const known = new LRUCache({ max: 50_000 });

  /** @param {string} tokenHash */
  async function load(tokenHash) {
    const row = await db
      .selectFrom('sessions')
      .select(['userId', 'expiresAt'])
      .where('tokenHash', '=', tokenHash)
      .executeTakeFirst();
    // A revocation that overtook this read must not be undone by it.
    if (row && !known.has(tokenHash))
      known.set(tokenHash, { userId: row.userId, expiresAt: Date.parse(row.expiresAt) });
    return known.get(tokenHash);
  }

  return {
    /**
     * @param {Database} trx
     * @param {string} userId
     */
    async open(trx, userId) {
      const token = randomBytes(32).toString('base64url');
      await trx
        .insertInto('sessions')
        .values({ tokenHash: hashToken(token), userId, expiresAt: iso(now() + SESSION_LIFE) })
        .execute();
      return token;
    },

    /** @param {string} token */
    async riderOf(token) {
      if (!token) return null;
      const tokenHash = hashToken(token);
      const session = known.get(tokenHash) ?? (await load(tokenHash));
      return session && session.expiresAt > now() ? session.userId : null;
    },

    /**
     * @param {Database} trx
     * @param {'tokenHash' | 'userId'} column
     * @param {string} value
     */
    async revoke(trx, column, value) {
      const rows = await trx
        .deleteFrom('sessions')
        .where(column, '=', value)
        .returning('tokenHash')
        .execute();
      for (const { tokenHash } of rows) known.set(tokenHash, REVOKED);
    },
  };
}
