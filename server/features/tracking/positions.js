// A car's latest position is a row in an unlogged table, which every server can read.
/** @import { VehiclePosition } from '../../../src/shared/rules/types.js' */
/** @import { Database } from '../../platform/database/tables.js' */
/** @import { Progress } from '../rides/record.js' */
/** @import { Fix, Fixes } from './fixes.js' */
import { sql } from 'kysely';
import { isOpen } from '../../../src/shared/rules/status.js';
import { batched, batchedById } from '../../platform/database/batched.js';
import { NEWS_CHANNEL } from '../rides/store.js';
import { headingOf, isNoFix, withFix } from './fixes.js';

/** @typedef {{ id: string, userId: string, progress: Progress, fixes: Fixes | null }} Track */

export const findTrack = batchedById(async (db, ids) => {
  /** @type {import('kysely').RawBuilder<Track>} */
  const query = sql`
    select "id", "userId", "progress", (select "fixes" from "positions" where "rideId" = "id") as "fixes"
    from "rides" where "id" = any(${ids})`;
  return (await query.execute(db)).rows;
});

/**
 * @param {Track} track
 * @returns {VehiclePosition | null}
 */
export function visiblePosition({ id, progress: { shownFrom, boardedFrom }, fixes }) {
  const fix = fixes?.believed.fix;
  if (!fix || shownFrom === null || fix.sequence < shownFrom) return null;
  return {
    reservationId: id,
    ...fix,
    etaTo: boardedFrom !== null && fix.sequence >= boardedFrom ? 'DROPOFF' : 'PICKUP',
  };
}

/** @type {(db: Database, row: { rideId: string, sequence: number, fixes: Fixes }) => Promise<void>} */
const store = batched(async (db, rows) => {
  // Rows are taken in one order, so that two servers cannot deadlock. A message holds 8,000 bytes.
  await sql`
    with stored as (
      insert into "positions" as old ("rideId", "sequence", "fixes")
      select distinct on ("rideId") "rideId", "sequence", "fixes"
      from json_to_recordset(${JSON.stringify(rows)}) as given ("rideId" uuid, "sequence" bigint, "fixes" json)
      order by "rideId", "sequence" desc
      on conflict ("rideId") do update set "sequence" = excluded."sequence", "fixes" = excluded."fixes"
      where excluded."sequence" > old."sequence"
      returning "rideId"
    )
    select pg_notify(${NEWS_CHANNEL}, string_agg("rideId"::text, ','))
    from (select "rideId", row_number() over () / 200 as "message" from stored) numbered group by "message"`.execute(
    db,
  );
  return rows.map(() => undefined);
});

/**
 * @param {Database} db
 * @param {Track} track
 * @param {Omit<Fix, 'heading' | 'etaMinutes'> & { heading?: number | null, etaMinutes?: number | null }} given
 */
export async function notePosition(db, { id, progress, fixes }, given) {
  if (!isOpen(progress.status) || isNoFix(given)) return;
  // A new assignment is another car, which may be anywhere.
  const isSameCar = fixes && fixes.believed.fix.sequence >= (progress.shownFrom ?? 0);
  const known = isSameCar ? fixes : null;
  const heading = given.heading ?? headingOf(known?.believed.fix, given);
  const fix = { ...given, heading, etaMinutes: given.etaMinutes ?? null };
  await store(db, { rideId: id, sequence: fix.sequence, fixes: withFix(known, fix) });
}

/** @param {Database} db */
export const sweepPositions = (db) =>
  sql`
    delete from "positions" where "rideId" in (
      select "rideId" from "positions" where not exists (select from "rides" where "id" = "rideId" and "open")
      for update skip locked
    )`.execute(db);
