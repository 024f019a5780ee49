// Tells whether the database may have gone back in time. Each reconciliation leaves a mark: a row, in the
// unlogged table "reconciled", that names the transaction that wrote it. Restoring a dump rewrites the row in another
// transaction. Any recovery empties the table, and one from an archive or a replica starts a new timeline too.
/** @import { Database } from './tables.js' */
import { sql } from 'kysely';

/** @type {import('kysely').RawBuilder<string>} */
const timeline = sql`left(pg_walfile_name(pg_current_wal_lsn()), 8)`;

/** @type {import('kysely').RawBuilder<boolean>} False after a plain crash as well. */
export const isReconciled = sql`exists (select from "reconciled" where "writtenBy" = "reconciled".xmin)`;

/**
 * @param {Database} db
 * @returns {Promise<'reconciled' | 'crashed' | 'restored'>} A restored snapshot of the disk passes for a crash.
 */
export async function continuityOf(db) {
  const row = await db
    .selectFrom('upkeep')
    .select([
      isReconciled.as('isReconciled'),
      sql`exists (select from "reconciled") or "timeline" <> ${timeline}`.as('isRestored'),
    ])
    .executeTakeFirstOrThrow();
  if (row.isReconciled) return 'reconciled';
  return row.isRestored ? 'restored' : 'crashed';
}

/**
 * Stops payments and deadlines until the next reconciliation.
 * @param {Database} trx
 */
export const clearMark = (trx) =>
  sql`with old as (delete from "reconciled") update "upkeep" set "timeline" = ${timeline}`.execute(trx);

/** @param {Database} db */
export const markReconciled = (db) =>
  sql`with old as (delete from "reconciled"), noted as (update "upkeep" set "timeline" = ${timeline})
      insert into "reconciled" values (pg_current_xact_id()::xid)`.execute(db);
