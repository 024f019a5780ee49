// Which rides a month's statement lists: those that have ended with something to pay, by the month of their local pickup.
/** @import { Database } from '../../platform/database/tables.js' */
import { sql } from 'kysely';

const BATCH = 250;

/**
 * Latest first. It skips from one month to the next, however many rides the rider has.
 * @param {Database} db
 * @param {string} userId
 */
export async function monthsWithRides(db, userId) {
  /** @type {import('kysely').RawBuilder<{ month: string }>} */
  const months = sql`
    with recursive months ("month") as (
      select max("billedMonth") from "rides" where "userId" = ${userId}
      union all
      select (select max("billedMonth") from "rides" where "userId" = ${userId} and "billedMonth" < "month")
      from months where "month" is not null
    )
    select "month" from months where "month" is not null`;
  return (await months.execute(db)).rows.map(({ month }) => month);
}

/**
 * A batch at a time, so that a long month holds up no other request.
 * @param {Database} db
 * @param {string} userId
 * @param {string} month `YYYY-MM`
 */
export async function* ridesIn(db, userId, month) {
  const all = db
    .selectFrom('rides')
    .select(['pickupAt', 'id', 'record'])
    .where('userId', '=', userId)
    .where('billedMonth', '=', month)
    .orderBy('pickupAt')
    .orderBy('id')
    .limit(sql.lit(BATCH));
  for (let batch = all; ;) {
    const rows = await batch.execute();
    yield* rows.map(({ record }) => record);
    if (rows.length < BATCH) return;
    const { pickupAt, id } = rows[BATCH - 1];
    batch = all.where(({ eb, refTuple, tuple }) => eb(refTuple('pickupAt', 'id'), '>', tuple(pickupAt, id)));
  }
}
