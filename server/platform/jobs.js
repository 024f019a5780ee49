/** @import { Logger } from 'pino' */
/** @import { CancelReason } from '../../src/shared/rules/types.js' */
/** @import { Database } from './database/tables.js' */
/** @import { Writes } from './database/writes.js' */
import { CompiledQuery, sql } from 'kysely';
import PgBoss from 'pg-boss';
import { MINUTE } from '../../src/shared/rules/limits.js';
import { gatherWrites } from './database/writes.js';
import { waitTurn } from './leases.js';
import { Problem } from './problem.js';

/**
 * Jobs carry ids, never a rider's details, and may run more than once.
 *
 * @typedef {object} JobData
 * @property {{ rideId: string, sequence: number, reason: CancelReason | null }} dispatch
 * @property {{ userId: string }} redispatch
 * @property {{ rideId: string }} settle
 * @property {{ rideId: string }} resettle
 * @property {{ event: string, rideId?: string }} notice An email in the outbox.
 * @property {{ event: string, rideId?: string, tries?: number }} push
 * @property {{ rideId: string }} relay
 * @property {{ id: string }} flight
 * @property {{ rideId: string }} follow
 * @property {{ token: string }} unvault
 * @property {{ userId: string }} erase
 *
 * @typedef {keyof JobData} JobName
 * @typedef {{ [N in JobName]: { name: N, data: JobData[N], startAfter?: string, id?: string, singletonKey?: string } }[JobName]} Job
 * @typedef {{ [N in JobName]: (data: JobData[N]) => Promise<unknown> }} JobHandlers
 * @typedef {Awaited<ReturnType<typeof openJobs>>} Jobs
 */

/** Under load, jobs that come this close together share a batch's three statements. A lone job waits for nothing. */
const GATHER_MS = 30;
const FOREVER = 2 ** 31 - 1;
const TEN_YEARS_IN_MINUTES = 10 * 365 * 24 * 60;

/**
 * Retries keep a steady pace, since a growing pause would outlast the outage. A job that outlives
 * `expireInSeconds` is taken to have died with its server. A short queue holds one waiting job a key.
 * @type {Record<JobName, { workers: number, batchSize: number } & Omit<PgBoss.Queue, 'name'>>}
 */
const QUEUES = {
  dispatch: { workers: 6, batchSize: 100, retryDelay: 2, expireInSeconds: 20 },
  redispatch: { workers: 1, batchSize: 4, retryDelay: 5, expireInSeconds: 60, policy: 'short' },
  // Rides that are in trouble wait in a queue of their own, so that they hold up no others.
  settle: { workers: 8, batchSize: 8, retryLimit: 0, expireInSeconds: 10 },
  resettle: { workers: 2, batchSize: 8, retryLimit: 0, expireInSeconds: 10, policy: 'short' },
  notice: { workers: 2, batchSize: 16, retryDelay: 20, expireInSeconds: 60 },
  push: { workers: 4, batchSize: 100, retryDelay: 5, expireInSeconds: 20 },
  relay: { workers: 4, batchSize: 20, retryDelay: 2, expireInSeconds: 30 },
  flight: { workers: 3, batchSize: 2, retryLimit: 0, expireInSeconds: 90, policy: 'short' },
  follow: { workers: 2, batchSize: 8, retryDelay: 2, expireInSeconds: 30 },
  unvault: { workers: 1, batchSize: 8, retryDelay: 30, expireInSeconds: 150 },
  erase: { workers: 1, batchSize: 4, retryDelay: 30, expireInSeconds: 150 },
};
export const JOB_NAMES = /** @type {JobName[]} */ (Object.keys(QUEUES));

/**
 * @param {Database} db
 * @returns {PgBoss.Db}
 */
const forBoss = (db) => ({ executeSql: (text, values) => db.executeQuery(CompiledQuery.raw(text, values)) });

/**
 * Sends pg-boss's statement together with the writes that have been gathered.
 * @param {Writes} writes
 * @returns {PgBoss.Db}
 */
const afterWrites = ({ flush }) => ({
  async executeSql(text, values) {
    await flush({ text, values });
    return { rows: [] };
  },
});

/**
 * pg-boss sends its upkeep as one text from BEGIN to COMMIT, and leaves a failed one open.
 * @param {Database} db
 * @param {string} script
 */
const runScript = (db, script) =>
  db.connection().execute((connection) =>
    forBoss(connection)
      .executeSql(script, [])
      .catch(async (error) => {
        await sql`rollback`.execute(connection);
        throw error;
      }),
  );

/**
 * @param {Database} db
 * @param {import('./leases.js').Leases} leases
 * @param {Logger} log
 */
export async function openJobs(db, leases, log) {
  let [isWorking, isOutOfReach] = [false, false];

  /**
   * An outage is logged once, and not by each worker at each poll.
   * @param {unknown} error
   */
  function report(error) {
    if (!isOutOfReach) log.error({ error }, 'job queue failed');
    isOutOfReach ||= error instanceof Problem;
  }

  /** @type {PgBoss.Db['executeSql']} For pg-boss's own statements. Ours name their database, and their errors reach the caller. */
  async function executeSql(text, values) {
    try {
      const result = await (values ? forBoss(db).executeSql(text, values) : runScript(db, text));
      isOutOfReach = false;
      return result;
    } catch (error) {
      if (!isWorking) throw error;
      // Its workers await nothing that could take a rejection. With no answer, their jobs expire and run again.
      report(error);
      return /** @type {never} */ (undefined);
    }
  }
  const boss = new PgBoss({
    db: { executeSql },
    schedule: false,
    maintenanceIntervalSeconds: 3,
    archiveCompletedAfterSeconds: 60,
    deleteAfterSeconds: 1,
  });
  boss.on('error', report);

  async function install() {
    await boss.start();
    for (const name of JOB_NAMES) {
      const { workers, batchSize, ...rules } = QUEUES[name];
      const queue = {
        name,
        retryLimit: FOREVER,
        retryBackoff: false,
        retentionMinutes: TEN_YEARS_IN_MINUTES,
        ...rules,
      };
      await boss.createQueue(name, queue);
      await boss.updateQueue(name, queue);
    }
    return true;
  }
  await waitTurn(MINUTE, () => leases.alone('install queues', install));

  /** @type {Map<JobName, Set<string>>} Workers that are not on a batch, longest idle first. */
  const idle = new Map(JOB_NAMES.map((name) => [name, new Set()]));

  /** @type {Map<JobName, boolean>} Queues that were woken a moment ago, and whether they are wanted again. */
  const woken = new Map();

  /** @param {JobName} name */
  function wakeQueue(name) {
    const isGathering = woken.has(name);
    woken.set(name, isGathering);
    if (isGathering) return;
    const [worker] = idle.get(name) ?? [];
    if (worker) boss.notifyWorker(worker);
    setTimeout(() => {
      const isWanted = woken.get(name);
      woken.delete(name);
      if (isWanted) wakeQueue(name);
    }, GATHER_MS).unref();
  }

  /** @param {Job[]} jobs */
  const wake = (jobs) => jobs.forEach(({ name }) => wakeQueue(name));

  /**
   * pg-boss retries a batch as one, so the jobs that succeed are taken out of it first.
   * @param {JobName} name
   * @param {PgBoss.Job<never>[]} batch
   * @param {(data: never) => Promise<unknown>} handle
   */
  async function runBatch(name, batch, handle) {
    /** @type {string[]} */
    const done = [];
    await Promise.all(
      batch.map(({ id, data }) =>
        handle(data).then(
          () => done.push(id),
          (error) =>
            log.warn({ job: name, jobId: id, rideId: Reflect.get(data, 'rideId'), error }, 'job failed'),
        ),
      ),
    );
    if (done.length > 0) await boss.deleteJob(name, done, { db: forBoss(db) });
    if (done.length < batch.length) throw new Error('See the log');
  }

  return {
    /**
     * Runs `work` in a transaction. The jobs it pushes and the writes it gathers commit with the rest, or not at all.
     * @template T
     * @param {(trx: Database, jobs: Job[], writes: Writes) => Promise<T>} work
     * @param {{ readsNothing?: boolean }} [options] Gathered writes alone are one statement, which is a transaction by itself.
     */
    async commitWith(work, { readsNothing = false } = {}) {
      /** @type {Job[]} */
      const jobs = [];
      /** @param {Database} trx */
      async function run(trx) {
        const writes = gatherWrites(trx);
        const value = await work(trx, jobs, writes);
        await (jobs.length > 0 ? boss.insert(jobs, { db: afterWrites(writes) }) : writes.flush());
        return value;
      }
      const result = await (readsNothing ? run(db) : db.transaction().execute(run));
      wake(jobs);
      return result;
    },

    /** @param {Job[]} jobs */
    async add(jobs) {
      if (jobs.length > 0) await boss.insert(jobs, { db: forBoss(db) });
      wake(jobs);
    },

    /** @param {JobHandlers} handlers */
    async work(handlers) {
      isWorking = true;
      for (const name of JOB_NAMES) {
        const { workers, batchSize } = QUEUES[name];
        const waiting = /** @type {Set<string>} */ (idle.get(name));
        for (let started = 0; started < workers; started += 1) {
          /** @type {string} */
          const worker = await boss.work(name, { batchSize, priority: false }, async (batch) => {
            waiting.delete(worker);
            if (batch.length === batchSize) wakeQueue(name);
            try {
              await runBatch(name, /** @type {PgBoss.Job<never>[]} */ (batch), handlers[name]);
            } finally {
              waiting.add(worker);
              // More may be waiting, which would otherwise wait for the next poll.
              if (batch.length === batchSize) boss.notifyWorker(worker);
              else wakeQueue(name);
            }
          });
          waiting.add(worker);
        }
      }
    },

    /** Takes no more jobs. */
    stopWork: () => Promise.all(JOB_NAMES.map((name) => boss.offWork(name))),

    /** Hands the jobs under way back to the queue, without waiting for them. */
    close: () => boss.stop({ graceful: false }),
  };
}
