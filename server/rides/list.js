/** @import { Database } from '../database/tables.js' */
import { sql } from 'kysely';
import { ID_PATTERN } from '../http/input.js';
import { iso } from '../time.js';
import { reservationOf } from './view.js';

const PAGE_SIZE = 30;

/** The pickup time in milliseconds and the id of the last ride on a page. */
export const CURSOR = new RegExp(`^\\d{1,13}_${ID_PATTERN}$`);

/**
 * @param {Database} db
 * @param {string} userId
 * @param {{ scope: 'upcoming' | 'past', cursor?: string }} query
 */
export async function listRides(db, userId, { scope, cursor }) {
  const upcoming = scope === 'upcoming';
  const direction = upcoming ? 'asc' : 'desc';
  let query = db
    .selectFrom('rides')
    .select('record')
    .where('userId', '=', userId)
    .where('open', '=', upcoming)
    .orderBy('pickupAt', direction)
    .orderBy('id', direction)
    .limit(sql.lit(PAGE_SIZE + 1));
  if (cursor) {
    const [time, id] = cursor.split('_');
    query = query.where(({ eb, refTuple, tuple }) =>
      eb(refTuple('pickupAt', 'id'), upcoming ? '>' : '<', tuple(iso(Number(time)), id)),
    );
  }
  const rows = await query.execute();
  const reservations = rows.slice(0, PAGE_SIZE).map(({ record }) => reservationOf(record));
  const last = rows.length > PAGE_SIZE ? reservations[PAGE_SIZE - 1] : null;
  return { reservations, nextCursor: last && `${Date.parse(last.pickupAt)}_${last.id}` };
}
