/** @import { Database, Tables } from './tables.js' */
import DataLoader from 'dataloader';
import { sql } from 'kysely';

const LARGEST_BATCH = 200;

/**
 * Turns a function of many items into one of a single item. Calls made in the same turn of the event
 * loop share one round trip, and one commit; a lone call waits for nothing. Nothing is cached.
 *
 * @template {object} Owner
 * @template Item, Result
 * @param {(owner: Owner, items: readonly Item[]) => Promise<(Result | Error)[]>} run One result for each item, in order.
 * @returns {(owner: Owner, item: Item) => Promise<Exclude<Result, Error>>} Rejects if its result is an error.
 */
export function batched(run) {
  /** @type {WeakMap<Owner, DataLoader<Item, Result>>} */
  const loaders = new WeakMap();
  return (owner, item) => {
    let loader = loaders.get(owner);
    if (!loader) {
      const options = { cache: false, maxBatchSize: LARGEST_BATCH, batchScheduleFn: setImmediate };
      loaders.set(owner, (loader = new DataLoader((items) => run(owner, items), options)));
    }
    return /** @type {Promise<Exclude<Result, Error>>} */ (loader.load(item));
  };
}

/**
 * For `where(column, '=', anyOf(values))`. Unlike `in`, it is the same statement for any number of values.
 * @param {readonly string[]} values
 * @returns {import('kysely').RawBuilder<string>}
 */
export const anyOf = (values) => sql`any(${values})`;

/**
 * @template {{ id: string }} Row
 * @param {(db: Database, ids: readonly string[]) => Promise<Row[]>} select
 * @returns {(db: Database, id: string) => Promise<Row | undefined>}
 */
export const batchedById = (select) =>
  batched(async (db, ids) => {
    const rows = new Map((await select(db, ids)).map((row) => [row.id, row]));
    return ids.map((id) => rows.get(id));
  });

/**
 * One prepared statement for any number of whole rows.
 * @template {keyof Tables} Table
 * @param {Table} table
 * @param {readonly Tables[Table][]} rows
 */
export function rowsInsert(table, rows) {
  const name = sql.table(table);
  return sql`insert into ${name} select * from json_populate_recordset(null::${name}, ${JSON.stringify(rows)})`;
}

/**
 * @template {keyof Tables} Table
 * @param {Table} table
 * @returns {(db: Database, row: Tables[Table]) => Promise<void>}
 */
export const batchedInsert = (table) =>
  batched(async (db, rows) => {
    await rowsInsert(table, rows).execute(db);
    return rows.map(() => undefined);
  });
