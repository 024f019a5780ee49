/** @import { Context } from '../../context.js' */
/** @import { Database } from '../../platform/database/tables.js' */
/** @import { Ride } from '../rides/record.js' */
/** @import { Track } from '../tracking/positions.js' */
import { sql } from 'kysely';
import { batchedById } from '../../platform/database/batched.js';
import { shareEndsAt } from '../rides/share.js';
import { NEWS_CHANNEL } from '../rides/store.js';
import { visiblePosition } from '../tracking/positions.js';
import { publicViewOf } from './publicView.js';

const TOKEN = /^[\w-]+$/;

const findByToken = batchedById(async (db, tokens) => {
  /** @type {import('kysely').RawBuilder<{ id: string, record: Ride } & Pick<Track, 'progress' | 'fixes'>>} */
  const query = sql`
    select "shareToken" as "id", "record", "progress", "fixes"
    from "rides" join "users" on "users"."id" = "rides"."userId" left join "positions" on "rideId" = "rides"."id"
    where "shareToken" = any(${tokens}) and "deletionRequestedAt" is null`;
  return (await query.execute(db)).rows;
});

/**
 * What a link shows now. Null alike for one that has ended and one that never was.
 * @param {Context} context
 * @param {string} token
 */
export async function openLink({ db, now }, token) {
  const row = TOKEN.test(token) && (await findByToken(db, token));
  if (!row) return null;
  const { record: ride, progress, fixes } = row;
  const endsAt = shareEndsAt(ride);
  if (now() >= endsAt) return null;
  const position = visiblePosition({ id: ride.id, userId: ride.userId, progress, fixes });
  const { view, staleAt } = publicViewOf(ride, position, now());
  return { rideId: ride.id, view, lastsUntil: Math.min(endsAt, staleAt) };
}

/**
 * Has the pages that show this rider's rides look again, once the transaction commits.
 * @param {Database} trx
 * @param {string} userId
 */
export const wakeViewersOf = (trx, userId) =>
  sql`select pg_notify(${NEWS_CHANNEL}, "id"::text) from "rides" where "userId" = ${userId} and "shareToken" is not null`.execute(
    trx,
  );
