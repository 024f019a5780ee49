// The servers' own downtime is never held against anyone, so they keep a record of it.
/** @import { Database } from './database/tables.js' */
import { sql } from 'kysely';
import { MINUTE } from '../../src/shared/rules/limits.js';
import { iso } from './time.js';

/**
 * @typedef {ReturnType<typeof createUptime>} Uptime
 * @typedef {{ from: number, backAt: number }} Outage From the last sign of life to the next.
 */

export const CATCH_UP = 5 * MINUTE;

/**
 * @param {Outage} outage
 * @param {number} now
 */
export const isCatchingUp = ({ backAt }, now) => now < backAt + CATCH_UP;

/**
 * @param {Database} db
 * @param {() => number} now
 */
export function createUptime(db, now) {
  // A server that has just started, or has lost the database, cannot tell what was missed meanwhile.
  let unsure = true;

  return {
    /**
     * Records that a server is up, and gives the latest outage, which may have ended just now.
     * @returns {Promise<Outage>}
     */
    async beat() {
      const at = iso(now());
      const wasDown = sql`(${unsure} or "beatAt" < now() - interval '10 seconds')`;
      // An outage that begins while dispatch is still catching up continues the one before.
      const isNew = sql`("aliveAt" < "backAt" + ${`${CATCH_UP} milliseconds`}::interval) is not true`;
      const row = await db
        .updateTable('upkeep')
        .set({
          beatAt: sql`now()`,
          aliveAt: at,
          downSince: sql`case when ${wasDown} and ${isNew} then coalesce("aliveAt", ${at}) else "downSince" end`,
          backAt: sql`case when ${wasDown} then ${at} else "backAt" end`,
        })
        .returning(['downSince', 'backAt'])
        .executeTakeFirstOrThrow()
        .catch((error) => {
          unsure = true;
          throw error;
        });
      unsure = false;
      return { from: Date.parse(row.downSince ?? at), backAt: Date.parse(row.backAt ?? at) };
    },
  };
}
