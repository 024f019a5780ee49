/** @import { Logger } from 'pino' */
/** @import { Database } from '../database/tables.js' */
import { sql } from 'kysely';
import { setTimeout as sleep } from 'node:timers/promises';
import { repeat } from './repeat.js';

const GATHER_MS = 30;
const POLL_MS = 500;
const RECLAIM_MS = 5000;

/**
 * Works one queue. pg-boss's own `work` is not used because it waits for a whole batch and fails it
 * as one, so a single stalled gateway call would hold up every other ride.
 *
 * @param {object} options
 * @param {import('pg-boss')} options.boss
 * @param {Database} options.db
 * @param {Logger} options.log
 * @param {string} options.name
 * @param {number} options.concurrency
 * @param {(data: unknown) => Promise<void>} options.handle
 */
export function startWorker({ boss, db, log, name, concurrency, handle }) {
  /** @type {Map<string, Promise<void>>} */
  const running = new Map();
  /** @type {{ id: string, succeeded: boolean }[]} */
  const finished = [];
  let reclaimAt = 0;

  /** @param {{ id: string, data: unknown }} job */
  async function run({ id, data }) {
    const succeeded = await handle(data).then(
      () => true,
      (error) => {
        log.warn(
          { job: name, rideId: Reflect.get(Object(data), 'rideId'), error },
          'job failed and will be retried',
        );
        return false;
      },
    );
    finished.push({ id, succeeded });
    loop.wake();
  }

  async function recordFinished() {
    const results = finished.splice(0);
    for (const { id } of results) running.delete(id);
    const done = results.filter((job) => job.succeeded).map((job) => job.id);
    const failed = results.filter((job) => !job.succeeded).map((job) => job.id);
    if (done.length > 0) await boss.deleteJob(name, done);
    if (failed.length > 0) await boss.fail(name, failed);
  }

  // This is the only server, so an active job that it is not running was cut off by a crash or a
  // lost database reply.
  async function reclaimAbandoned() {
    const { rows } = await /** @type {import('kysely').RawBuilder<{ id: string }>} */ (
      sql`select id from pgboss.job where name = ${name} and state = 'active'`
    ).execute(db);
    const abandoned = rows.map((row) => row.id).filter((id) => !running.has(id));
    if (abandoned.length > 0) await boss.fail(name, abandoned);
    reclaimAt = performance.now() + RECLAIM_MS;
  }

  async function turn() {
    // Under load, a breath lets many jobs share the three statements of a turn.
    if (running.size > 0) await sleep(GATHER_MS);
    await recordFinished();
    if (performance.now() >= reclaimAt) await reclaimAbandoned();
    const batchSize = concurrency - running.size;
    if (batchSize === 0) return;
    for (const job of await boss.fetch(name, { batchSize, priority: false })) running.set(job.id, run(job));
  }

  /** @param {unknown} error */
  const onError = (error) => log.warn({ job: name, error }, 'queue out of reach');
  const loop = repeat(POLL_MS, turn, onError);

  return {
    wake: loop.wake,
    async stop() {
      await loop.stop();
      await Promise.all(running.values());
      await recordFinished().catch(onError);
    },
  };
}
