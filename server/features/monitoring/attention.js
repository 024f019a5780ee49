// What needs a person, for the desk's first page and for the metrics.
/** @import { Context } from '../../context.js' */
/** @import { Concern } from '../rides/concerns.js' */
import { sql } from 'kysely';
import { iso } from '../../platform/time.js';
import { NEEDS_ANSWER } from '../questions/questions.js';
import { CONCERNS } from '../rides/concerns.js';

/** @typedef {Concern | 'DEBT' | 'DIFFERENCE' | 'QUESTION' | 'SERVICE_DOWN'} Matter */

/**
 * @param {Context} context
 * @param {readonly Concern[]} concerns
 */
export const ridesWith = ({ db, now }, concerns) =>
  db.selectFrom('rides').where('concern', 'in', concerns).where('concernAt', '<=', iso(now()));

/**
 * @param {Context} context
 * @returns {Promise<Record<Matter, number>>}
 */
export async function countMatters(context) {
  /** @type {import('kysely').RawBuilder<{ matter: Matter, count: number }>} */
  const query = sql`
    select matter, (
      select count(*)::integer from "rides" where "concern" = matter and "concernAt" <= ${iso(context.now())}
    ) as count from unnest(${CONCERNS}::text[]) matter
    union all select 'DIFFERENCE', count(*)::integer from "differences" where "kind" <> 'REFUND_REFUSED'
    union all select 'DEBT', count(*)::integer from "debts"
    union all select 'QUESTION', count(*)::integer from "questions" where ${NEEDS_ANSWER}
    union all select 'SERVICE_DOWN', count(*)::integer from "services" where "isDown"`;
  const { rows } = await query.execute(context.db);
  return /** @type {Record<Matter, number>} */ (
    Object.fromEntries(rows.map(({ matter, count }) => [matter, count]))
  );
}
