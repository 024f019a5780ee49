// A lease is a token on a row, with an expiry by the database's clock. Its holder renews it while it
// works; once it has run out, any server may take the row over with a token of its own.
/** @import { Database } from './database/tables.js' */
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '../../src/shared/rules/limits.js';
import { anyOf } from './database/batched.js';
import { Problem } from './problem.js';

/** @typedef {ReturnType<typeof createLeases>} Leases */

export const LEASE_LIFE = 10 * SECOND;
export const RENEW_EVERY = 2 * SECOND;

export const LEASE_END = `now() + interval '${LEASE_LIFE} milliseconds'`;
/** @type {import('kysely').RawBuilder<string>} */
export const leaseEnd = sql.raw(LEASE_END);

/** @type {import('kysely').RawBuilder<boolean>} */
export const isUnleased = sql`("leaseUntil" is null or "leaseUntil" < now())`;

/**
 * Repeats `attempt` until it gives something, for as long as another holder can honestly take.
 * @template T
 * @param {number} longestMs
 * @param {() => Promise<T | undefined>} attempt
 */
export async function waitTurn(longestMs, attempt) {
  const giveUpAt = performance.now() + longestMs;
  for (let pause = 20; performance.now() < giveUpAt; pause = Math.min(pause * 1.5, SECOND / 2)) {
    const result = await attempt();
    if (result !== undefined) return result;
    await sleep(pause);
  }
  // The other holder may yet succeed, so the outcome is unknown.
  throw new Problem('UNAVAILABLE');
}

/** @param {Database} db */
export function createLeases(db) {
  /** @type {Record<'gatewayCalls' | 'leases', Map<string, string>>} Row ids by token. */
  const held = { gatewayCalls: new Map(), leases: new Map() };

  /**
   * Gives `work` a token to claim the row with, and keeps the claim alive until it ends.
   * @template T
   * @param {keyof typeof held} table
   * @param {string} id
   * @param {(lease: string) => Promise<T>} work
   */
  async function holding(table, id, work) {
    const lease = randomUUID();
    held[table].set(lease, id);
    try {
      return await work(lease);
    } finally {
      held[table].delete(lease);
    }
  }

  return {
    holding,

    async renew() {
      for (const table of /** @type {(keyof typeof held)[]} */ (Object.keys(held))) {
        if (held[table].size === 0) continue;
        // A locked row is being committed or taken over, and needs no renewal.
        const rows = db
          .selectFrom(table)
          .select('id')
          .where('id', '=', anyOf([...held[table].values()]))
          .where('lease', '=', anyOf([...held[table].keys()]))
          .forUpdate()
          .skipLocked();
        await db.updateTable(table).set({ leaseUntil: leaseEnd }).where('id', 'in', rows).execute();
      }
    },

    /**
     * Runs `work` unless a server is already at work under this name, in which case it gives undefined.
     * @template T
     * @param {string} id
     * @param {() => Promise<T>} work
     */
    alone: (id, work) =>
      holding('leases', id, async (lease) => {
        const claim = { lease, leaseUntil: leaseEnd };
        const taken = await db
          .insertInto('leases')
          .values({ id, ...claim })
          .onConflict((conflict) =>
            conflict
              .column('id')
              .doUpdateSet(claim)
              .where('leases.leaseUntil', '<', sql`now()`.$castTo()),
          )
          .returning('id')
          .executeTakeFirst();
        if (!taken) return undefined;
        try {
          return await work();
        } finally {
          await db.deleteFrom('leases').where('id', '=', id).where('lease', '=', lease).execute();
        }
      }),
  };
}
