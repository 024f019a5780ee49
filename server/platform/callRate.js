// Keeps the calls that all servers make to a service within its rate, by handing out their times in turn.
/** @import { Database } from './database/tables.js' */
import { sql } from 'kysely';
import { setTimeout as sleep } from 'node:timers/promises';

/** A second, and room for calls that the network delays unevenly. */
const WINDOW_MS = 1200;
/** Shorter than the app's own wait. */
const LONGEST_WAIT_MS = 7000;

/**
 * Waits until a call may be made. Gives false at once if that would take too long.
 * @param {Database} db
 * @param {string} service
 * @param {number} perSecond
 */
export async function awaitCallTime(db, service, perSecond) {
  const now = sql`(extract(epoch from statement_timestamp())::float8 * 1000)`;
  const oldest = sql`(cardinality(old."times") - ${perSecond}::integer + 1)`;
  const wait = sql`greatest(0, old."times"[${oldest}] + ${sql.lit(WINDOW_MS)} - ${now})`;
  const longest = sql.lit(LONGEST_WAIT_MS);
  // A time further off than any that was handed out means that the clock has stepped back.
  /** @type {import('kysely').RawBuilder<{ wait: number }>} */
  const take = sql`
    insert into "callTimes" as old values (${service}, array[${now}])
    on conflict ("service") do update set "times" = old."times"[${oldest} + 1:] || (${now} + least(${wait}, ${longest}))
    where ${wait} not between ${longest} and 2 * ${longest}
    returning "times"[cardinality("times")] - ${now} as "wait"`;
  const [turn] = (await take.execute(db)).rows;
  if (turn?.wait > 0) await sleep(turn.wait);
  return turn !== undefined;
}
