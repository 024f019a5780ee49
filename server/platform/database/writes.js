/** @import { Database } from './tables.js' */
import { sql } from 'kysely';

/**
 * @typedef {ReturnType<typeof gatherWrites>} Writes
 * @typedef {(query: import('kysely').RawBuilder<unknown>, ifNoRow?: () => Error) => void} Write
 */

/** What the database's `refuse` function raises, with the guard's place as its message. */
const REFUSED = 'PC001';

/**
 * Gathers statements to send as one, since a round trip costs the server more than anything in it.
 * None sees what another writes, so no two may write the same row.
 * @param {Database} db
 */
export function gatherWrites(db) {
  /** @type {Parameters<Write>[]} */
  const pending = [];
  return {
    /** @type {Write} With `ifNoRow` it is a guard: if it gives no row, nothing is written. Guards run first, in order. */
    write(query, ifNoRow) {
      pending.push([query, ifNoRow]);
    },

    async flush() {
      const writes = pending.splice(0);
      if (writes.length === 0) return;
      const parts = writes.map(([query], place) => sql`${sql.raw(`w${place}`)} as (${query})`);
      const guards = writes.map(([, ifNoRow], place) =>
        ifNoRow ? `when not exists (select from w${place}) then refuse(${place}) ` : '',
      );
      await sql`with ${sql.join(parts)} select case ${sql.raw(guards.join(''))} when true then 0 end`
        .execute(db)
        .catch((error) => {
          throw (error.code === REFUSED && writes[Number(error.message)][1]?.()) || error;
        });
    },
  };
}
