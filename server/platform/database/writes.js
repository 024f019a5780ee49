/** @import { Statement } from './statement.js' */
/** @import { Database } from './tables.js' */
import { fixedSql, run, statement } from './statement.js';

/**
 * @typedef {ReturnType<typeof gatherWrites>} Writes
 * @typedef {(query: Statement, ifNoRow?: () => Error) => void} Write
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

    /** @param {{ text: string, values: unknown[] }} [last] One more, as a library gives it. Its placeholders keep their numbers. */
    async flush(last) {
      const writes = pending.splice(0);
      if (last) writes.push([fixedSql(last.text)]);
      if (writes.length === 0) return;
      const parts = writes
        .map(([query], place) => statement`${fixedSql(`w${place}`)} as (${query})`)
        .reduce((all, part) => statement`${all}, ${part}`);
      const guards = writes.map(([, ifNoRow], place) =>
        ifNoRow ? `when not exists (select from w${place}) then refuse(${place}) ` : '',
      );
      const whole = statement`with ${parts} select case ${fixedSql(guards.join(''))} when true then 0 end`;
      await run(db, whole, last?.values).catch((error) => {
        throw (error.code === REFUSED && writes[Number(error.message)][1]?.()) || error;
      });
    },
  };
}
