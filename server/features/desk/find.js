/** @import { Api } from 'fastify' */
/** @import { Context } from '../../context.js' */
/** @import { Database } from '../../platform/database/tables.js' */
import { sql } from 'kysely';
import { emailField, searchField, tidyAscii } from '../../../src/shared/rules/inputs.js';
import { wallClockAt } from '../../../src/shared/rules/localTime.js';
import { found } from '../../platform/problem.js';
import { formOf } from '../pages/page.js';
import { selectRider } from '../riders/riders.js';
import { documentNumberIn } from '../rides/bill/documents.js';
import { tailOf } from '../rides/reference.js';
import { dayIn, endOf, startOf } from './days.js';
import { idIn } from './typed.js';
import { summaryOf } from './words.js';

export const RIDE_ROW = /** @type {const} */ (['record', 'firstName', 'lastName', 'email']);
const [MOST_FOUND, MOST_LISTED] = [20, 500];
/** The digits by which a number is indexed, whatever prefix it is typed with. */
const PHONE_TAIL = 7;

/** @typedef {import('kysely').RawBuilder<boolean>} Condition */

/** @param {Database} db */
const rideRows = (db) =>
  db.selectFrom('rides').innerJoin('users', 'users.id', 'rides.userId').select(RIDE_ROW);

/**
 * What the typed text could be, as conditions on riders and on rides. Each has an index.
 * @param {string} typed
 * @returns {{ riders: Condition, rides: Condition[] }}
 */
function meaningsOf(typed) {
  const address = /[^\s<:]+@[^\s>]+/.exec(tidyAscii(typed))?.[0];
  if (address) return { riders: sql`"email" = ${emailField.cast(address, { assert: false })}`, rides: [] };

  const [number, tail] = [documentNumberIn(typed), tailOf(typed)];
  /** @type {Condition[]} A booking reference may look like a credit note's number. */
  const byReference = [];
  if (number)
    byReference.push(sql`"rides"."id" = (select "rideId" from "entries" where "number" = ${number} limit 1)`);
  if (tail) byReference.push(sql`right("rides"."id"::text, 10) = ${tail}`);
  // A national number's leading 0, and the one in "+44 (0)20", are not part of the stored number.
  const digits = tidyAscii(typed)
    .replace(/\(0\)|[\s\p{Pd}().+/ー]/gu, '')
    .replace(/^0+/, '');
  if (/^\d+$/.test(digits) && digits.length >= PHONE_TAIL) {
    /** @type {(phone: import('kysely').RawBuilder<unknown>) => Condition} */
    const endsSo = (phone) =>
      sql`right(${phone}, 7) = ${digits.slice(-PHONE_TAIL)} and ${phone} like ${`%${digits}`}`;
    return {
      riders: endsSo(sql`"phoneE164"`),
      rides: [...byReference, sql`"guest" is not null and ${endsSo(sql`"guestPhone"`)}`],
    };
  }
  // Each word may be the start of one. The vector's own text quotes its words as a query needs them.
  const query = sql`(
    select string_agg(array_to_tsvector(array[word])::text || ':*', ' & ')::tsquery from unnest(tsvector_to_array(words(${typed}))) word
  )`;
  return {
    riders: sql`"words" @@ ${query}`,
    rides: [...byReference, sql`"guest" is not null and words("guest") @@ ${query}`],
  };
}

/**
 * The matches are gathered first: asked for the latest few, PostgreSQL would rather walk the whole table in that order.
 * @param {'users' | 'rides'} table
 * @param {Condition} condition
 * @returns {import('kysely').RawBuilder<string>}
 */
const latestIds = (table, condition) => sql`any(array(
  with matches as materialized (select "id" from ${sql.table(table)} where ${condition})
  select "id" from matches order by "id" desc limit ${sql.lit(MOST_FOUND)}
))`;

/**
 * @param {Database} db
 * @param {string} typed
 */
async function search(db, typed) {
  const meanings = meaningsOf(typed);
  const [riders, ...rides] = await Promise.all([
    db
      .selectFrom('users')
      .select(['id', 'firstName', 'lastName', 'email', 'phoneE164', 'deletionRequestedAt'])
      .where('id', '=', latestIds('users', meanings.riders))
      .orderBy('id', 'desc')
      .execute(),
    ...meanings.rides.map((condition) =>
      rideRows(db)
        .where('rides.id', '=', latestIds('rides', condition))
        .orderBy('rides.id', 'desc')
        .execute(),
    ),
  ]);
  return { riders, rides: rides.flat().map((row) => summaryOf(row)) };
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
export function findRoutes(desk, { db, markets, now }) {
  const forStaff = { config: { desk: true } };

  desk.get('/find', forStaff, async (request, reply) => {
    const { q = '' } = formOf(request);
    if (!searchField.isValidSync(q)) return reply.view('desk/views/find', { q, isUnclear: q !== '' });
    const { riders, rides } = await search(db, searchField.cast(q));
    const own = riders.length === 1 ? await ridesOf(db, riders[0].id, MOST_FOUND) : [];
    const all = [...rides, ...own.filter(({ id }) => !rides.some((ride) => ride.id === id))];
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

  desk.get('/today', forStaff, async (request, reply) => {
    const form = formOf(request);
    const market = markets.find(({ id }) => id === form.market) ?? markets[0];
    const { timezone } = market;
    const day = dayIn(form.day) ?? wallClockAt(now(), timezone).slice(0, 10);
    const [from, to] = [startOf(day, timezone), endOf(day, timezone)];
    const rows = await rideRows(db)
      // Open and closed rides each have an index of their own.
      .where(
        sql`("open" and "pickupAt" >= ${from} and "pickupAt" < ${to} or not "open" and "pickupAt" >= ${from} and "pickupAt" < ${to})`.$castTo(),
      )
      .where(sql`"record" -> 'market' ->> 'id'`, '=', market.id)
      .orderBy('pickupAt')
      .limit(MOST_LISTED)
      .execute();
    return reply.view('desk/views/today', {
      markets,
      market,
      day,
      rides: rows.map((row) => summaryOf(row)),
      most: MOST_LISTED,
    });
  });
}
