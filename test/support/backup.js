import { sql } from 'kysely';

/**
 * Gives a function that puts a ride's rows and the invoice sequences back as they are now. It leaves the
 * signs of a restored dump or, with `isSnapshot`, those of a crash.
 */
export async function backUp({ db }, { id }) {
  const rowsOf = async (table, column) =>
    db
      .selectFrom(table)
      .selectAll()
      .$if(column, (query) => query.where(column, '=', id))
      .execute();
  const [row] = await rowsOf('rides', 'id');
  const tables = [['gatewayCalls', 'rideId'], ['entries', 'rideId'], ['sequences']];
  const saved = await Promise.all(tables.map((table) => rowsOf(...table)));
  const upkeep = await db.selectFrom('upkeep').select(['reconciledAt', 'restoredAt']).executeTakeFirst();
  return ({ isSnapshot = false } = {}) =>
    db.transaction().execute(async (trx) => {
      await trx.updateTable('rides').set(row).where('id', '=', id).execute();
      for (const [place, [table, column]] of tables.entries()) {
        await trx
          .deleteFrom(table)
          .$if(column, (query) => query.where(column, '=', id))
          .execute();
        if (saved[place].length > 0) await trx.insertInto(table).values(saved[place]).execute();
      }
      await trx.updateTable('upkeep').set(upkeep).execute();
      await (
        isSnapshot ? sql`delete from reconciled` : sql`update reconciled set "writtenBy" = "writtenBy"`
      ).execute(trx);
    });
}
