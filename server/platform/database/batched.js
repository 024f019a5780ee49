import { sql } from 'kysely';
import { Problem } from '../problem.js';

const LARGEST_BATCH = 500;

/**
 * Turns a function of many items into one of a single item. Calls that arrive together, or while a
 * statement is out, share the next one; a lone call waits for nothing. Nothing is cached. If the
 * database refuses a statement, its items are tried one by one, so a bad one fails alone.
 *
 * @template {object} Owner
 * @template Item, Result
 * @param {(owner: Owner, items: Item[]) => Promise<Result[]>} run One result for each item, in order.
 * @returns {(owner: Owner, item: Item) => Promise<Result>}
 */
export function batched(run) {
  /** @typedef {{ item: Item, resolve: (result: Result) => void, reject: (error: unknown) => void }} Call */
  /** @type {WeakMap<Owner, Call[]>} */
  const queues = new WeakMap();

  /**
   * @param {Owner} owner
   * @param {Call[]} calls
   */
  async function answer(owner, calls) {
    try {
      const results = await run(
        owner,
        calls.map(({ item }) => item),
      );
      calls.forEach(({ resolve }, index) => resolve(results[index]));
    } catch (error) {
      if (calls.length === 1 || error instanceof Problem) for (const { reject } of calls) reject(error);
      else for (const call of calls) await answer(owner, [call]);
    }
  }

  /**
   * @param {Owner} owner
   * @param {Call[]} queue
   */
  async function work(owner, queue) {
    await answer(owner, queue.splice(0, LARGEST_BATCH));
    // The rest of this turn of the event loop brings more calls, such as the next ones of those just answered.
    if (queue.length > 0) setImmediate(work, owner, queue);
    else queues.delete(owner);
  }

  return (owner, item) =>
    new Promise((resolve, reject) => {
      const queue = queues.get(owner) ?? [];
      queue.push({ item, resolve, reject });
      if (queues.has(owner)) return;
      queues.set(owner, queue);
      setImmediate(work, owner, queue);
    });
}

/**
 * For `where(column, '=', anyOf(values))`. Unlike `in`, it is the same statement for any number of values.
 * @param {readonly string[]} values
 * @returns {import('kysely').RawBuilder<string>}
 */
export const anyOf = (values) => sql`any(${values})`;

/**
 * @template {{ id: string }} Row
 * @param {(db: import('./tables.js').Database, ids: string[]) => Promise<Row[]>} select
 * @returns {(db: import('./tables.js').Database, id: string) => Promise<Row | undefined>}
 */
export const batchedById = (select) =>
  batched(async (db, ids) => {
    const rows = new Map((await select(db, ids)).map((row) => [row.id, row]));
    return ids.map((id) => rows.get(id));
  });
