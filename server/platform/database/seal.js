// Tells whether the database may have gone back in time. The seal is a row that names the transaction
// that wrote it, in an unlogged table. Restoring a dump rewrites the row in another transaction, and
// recovering from an archive, a snapshot or a replica empties the table.
/** @import { Database } from './tables.js' */
import { sql } from 'kysely';

/** @type {import('kysely').RawBuilder<boolean>} */
export const sealed = sql`exists (select from "seal" where "writtenBy" = "seal".xmin)`;

/** @param {Database} db */
export const isSealed = async (db) =>
  (await db.selectNoFrom(sealed.as('sealed')).executeTakeFirstOrThrow()).sealed;

/** @param {Database} db */
export const seal = (db) =>
  sql`with old as (delete from "seal") insert into "seal" values (pg_current_xact_id()::xid)`.execute(db);
