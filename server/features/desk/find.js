/** @import { Api } from 'fastify' */
/** @import { Context } from '../../context.js' */
/** @import { Database } from '../../platform/database/tables.js' */
/** @import { Condition } from './meanings.js' */
import { sql } from 'kysely';
import { searchField } from '../../../src/shared/rules/inputs.js';
import { anyOf } from '../../platform/database/batched.js';
import { found } from '../../platform/problem.js';
import { formOf } from '../pages/page.js';
import { selectRider } from '../riders/riders.js';
import { meaningsOf } from './meanings.js';
import { idIn } from './typed.js';
import { summaryOf } from './words.js';

export const RIDE_ROW = /** @type {const} */ (['record', 'firstName', 'lastName', 'email']);
export const MOST_LISTED = 500;
const MOST_FOUND = 20;

/** @param {Database} db */
export const rideRows = (db) =>
  db.selectFrom('rides').innerJoin('users', 'users.id', 'rides.userId').select(RIDE_ROW);

/**
 * The latest few that meet each condition. The matches are gathered first: asked for the latest few, PostgreSQL would
 * rather walk the whole table in that order.
 * @param {Database} db
 * @param {'users' | 'rides'} table
 * @param {Condition[]} conditions
 */
async function latestIds(db, table, conditions) {
  const results = conditions.map((condition) =>
    sql`with matches as materialized (select "id" from ${sql.table(table)} where ${condition})
        select "id" from matches order by "id" desc limit ${sql.lit(MOST_FOUND)}`.execute(db),
  );
  return (await Promise.all(results)).flatMap(({ rows }) => rows.map((row) => String(Object(row).id)));
}

/**
 * @param {Database} db
 * @param {string} typed
 */
async function search(db, typed) {
  const meanings = meaningsOf(typed);
  const [riderIds, rideIds] = await Promise.all([
    latestIds(db, 'users', meanings.riders),
    latestIds(db, 'rides', meanings.rides),
  ]);
  const [riders, rides] = await Promise.all([
    db
      .selectFrom('users')
      .select(['id', 'firstName', 'lastName', 'email', 'phoneE164', 'deletionRequestedAt'])
      .where('id', '=', anyOf(riderIds))
      .orderBy('id', 'desc')
      .execute(),
    rideRows(db).where('rides.id', '=', anyOf(rideIds)).orderBy('rides.id', 'desc').execute(),
  ]);
  return { riders, rides: rides.map((row) => summaryOf(row)) };
}

/**
 * Open rides first, then the latest.
 * @param {Database} db
 * @param {string} userId
 * @param {number} limit
 */
async function ridesOf(db, userId, limit) {
  const rows = await rideRows(db)
    .where('userId', '=', userId)
    .orderBy('open', 'desc')
    .orderBy('pickupAt', 'desc')
    .limit(limit)
    .execute();
  return rows.map((row) => summaryOf(row));
}

/**
 * @param {Api} desk
 * @param {Context} context
 */
export function findRoutes(desk, { db }) {
  const forStaff = { config: { desk: true } };

  desk.get('/find', forStaff, async (request, reply) => {
    const { q = '' } = formOf(request);
    if (!searchField.isValidSync(q)) return reply.view('desk/views/find', { q, isUnclear: q !== '' });
    const { riders, rides } = await search(db, searchField.cast(q));
    const own = riders.length === 1 ? await ridesOf(db, riders[0].id, MOST_FOUND) : [];
    const all = [...new Map([...rides, ...own].map((ride) => [ride.id, ride])).values()];
    return reply.view('desk/views/find', { q, riders, rides: all, most: MOST_FOUND });
  });

  desk.get('/riders/:id', forStaff, async (request, reply) => {
    const id = idIn(request.params);
    const rider = found(await selectRider(db, id).executeTakeFirst());
    return reply.view('desk/views/rider', {
      rider,
      rides: await ridesOf(db, id, MOST_LISTED),
      most: MOST_LISTED,
    });
  });
}
