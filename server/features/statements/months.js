// Which rides a month's statement lists: those that have ended with something to pay, by the month of their local pickup.
/** @import { Expression } from 'kysely' */
/** @import { Database } from '../../platform/database/tables.js' */
import { sql } from 'kysely';

const BATCH = 250;

/**
 * @param {Database} db
 * @param {string} userId
 */
const endedRidesOf = (db, userId) =>
  db.selectFrom('rides').where('userId', '=', userId).where('open', '=', sql.lit(false));

/**
 * The index knows only the instant, so it narrows the search to the month as it runs anywhere on earth.
 * @param {Database} db
 * @param {string} userId
 * @param {Expression<unknown>} firstDay A timestamp without a zone.
 */
const chargedRidesIn = (db, userId, firstDay) =>
  endedRidesOf(db, userId)
    .where('pickupAt', '>=', sql`(${firstDay} - interval '14 hours') at time zone 'UTC'`.$castTo())
    .where('pickupAt', '<', sql`(${firstDay} + interval '1 month 12 hours') at time zone 'UTC'`.$castTo())
    .where(
      // Asked as one opaque question, since the planner would take each part for rare and then read all of the month to sort it.
      sql`case when left("record" ->> 'pickupLocal', 7) = to_char(${firstDay}, 'YYYY-MM') then
        "progress" ->> 'status' = 'COMPLETED' or "record" ->> 'cancelFee' <> '0' or "record" #> '{payment,captures,0}' is not null
      end`.$castTo(),
    )
    .orderBy('pickupAt')
    .orderBy('id');

/**
 * Latest first. It looks for one ride in each month, however many the rider has.
 * @param {Database} db
 * @param {string} userId
 */
export async function monthsWithRides(db, userId) {
  /** @param {'min' | 'max'} end */
  const pickup = (end) =>
    sql`${endedRidesOf(db, userId).select(({ fn }) => fn[end]('pickupAt').as('at'))} at time zone 'UTC'`;
  const anyRide = chargedRidesIn(db, userId, sql.ref('firstDay')).select('id').limit(sql.lit(1));
  const { rows } = await sql`
    select to_char("firstDay", 'YYYY-MM') as "month"
    from generate_series(
      date_trunc('month', ${pickup('min')} - interval '1 day'), ${pickup('max')} + interval '1 day', interval '1 month'
    ) as "firstDay"
    where ${anyRide} is not null
    order by "firstDay" desc`.execute(db);
  return /** @type {{ month: string }[]} */ (rows).map(({ month }) => month);
}

/**
 * A batch at a time, so that a long month holds up no other request.
 * @param {Database} db
 * @param {string} userId
 * @param {string} month `YYYY-MM`
 */
export async function* ridesIn(db, userId, month) {
  const all = chargedRidesIn(db, userId, sql`${`${month}-01`}::text::timestamp`)
    .select(['pickupAt', 'id', 'record'])
    .limit(sql.lit(BATCH));
  for (let batch = all; ;) {
    const rows = await batch.execute();
    yield* rows.map(({ record }) => record);
    if (rows.length < BATCH) return;
    const { pickupAt, id } = rows[BATCH - 1];
    batch = all.where(({ eb, refTuple, tuple }) => eb(refTuple('pickupAt', 'id'), '>', tuple(pickupAt, id)));
  }
}
