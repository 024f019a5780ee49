/** @import { Database } from '../../platform/database/tables.js' */
import { sql } from 'kysely';
import { ID_PATTERN } from '../../platform/ids.js';
import { iso } from '../../platform/time.js';
import { paymentStatusOf } from './bill/charge.js';
import { unsettledRidesOf } from './store.js';
import { reservationOf } from './view.js';

const PAGE_SIZE = 30;
const ORDERS = /** @type {const} */ ({ upcoming: ['pickupAt', 'asc'], past: ['closedAt', 'desc'] });

/** The time in milliseconds by which the last ride on a page is ordered, and its id. */
export const CURSOR = new RegExp(`^\\d{1,13}_${ID_PATTERN}$`);

/**
 * @param {Database} db
 * @param {string} userId
 * @param {{ scope: 'upcoming' | 'past', cursor?: string, guest?: string | null, own?: boolean }} query
 */
export async function listRides(db, userId, { scope, cursor, guest, own }) {
  const upcoming = scope === 'upcoming';
  const [time, direction] = ORDERS[scope];
  let query = db
    .selectFrom('rides')
    .select(['id', time, 'record'])
    .where('userId', '=', userId)
    .where('open', '=', sql.lit(upcoming))
    .$if(Boolean(guest), (all) => all.where('guest', '=', String(guest)))
    .$if(Boolean(own), (all) => all.where('guest', 'is', null))
    .orderBy(time, direction)
    .orderBy('id', direction)
    .limit(sql.lit(PAGE_SIZE + 1));
  if (cursor) {
    const [ms, id] = cursor.split('_');
    query = query.where(({ eb, refTuple, tuple }) =>
      eb(refTuple(time, 'id'), upcoming ? '>' : '<', tuple(iso(Number(ms)), id)),
    );
  }
  const rows = await query.execute();
  const last = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : null;
  return {
    reservations: rows.slice(0, PAGE_SIZE).map(({ record }) => reservationOf(record)),
    nextCursor: last && `${Date.parse(String(last[time]))}_${last.id}`,
  };
}

/**
 * The rides that have ended and whose payment has failed, however long ago, on one page.
 * @param {Database} db
 * @param {string} userId
 */
export async function listUnpaidRides(db, userId) {
  const ended = await unsettledRidesOf(db, userId, { hasEnded: true });
  return {
    reservations: ended.filter((ride) => paymentStatusOf(ride) === 'FAILED').map(reservationOf),
    nextCursor: null,
  };
}
