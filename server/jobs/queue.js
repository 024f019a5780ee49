/** @import { Logger } from 'pino' */
/** @import { CancelReason } from '../../src/shared/rules/types.js' */
/** @import { Database } from '../database/tables.js' */
import { CompiledQuery } from 'kysely';
import PgBoss from 'pg-boss';
import { startWorker } from './worker.js';

/**
 * Jobs carry ids, never a rider's details, and may run more than once.
 *
 * @typedef {object} JobData
 * @property {{ rideId: string, sequence: number, reason: CancelReason | null }} dispatch
 * @property {{ rideId: string }} settle
 * @property {{ rideId: string, about: 'ending' | 'card' }} notice
 * @property {{ token: string }} unvault
 * @property {{ userId: string }} erase
 *
 * @typedef {keyof JobData} JobName
 * @typedef {{ [N in JobName]: { name: N, data: JobData[N], startAfter?: string, id?: string } }[JobName]} Job
 * @typedef {{ [N in JobName]: (data: JobData[N]) => Promise<void> }} JobHandlers
 * @typedef {Awaited<ReturnType<typeof openJobQueue>>} JobQueue
 */

const FOREVER = 2 ** 31 - 1;

/**
 * Rides and money are retried at a steady pace, since a growing pause would outlast the outage.
 * @type {Record<JobName, { concurrency: number, policy: Omit<PgBoss.Queue, 'name'> }>}
 */
const QUEUES = {
  dispatch: { concurrency: 128, policy: { retryLimit: FOREVER, retryDelay: 2 } },
  settle: { concurrency: 64, policy: { retryLimit: FOREVER, retryDelay: 3 } },
  notice: { concurrency: 4, policy: { retryLimit: 16, retryDelay: 2, retryBackoff: true } },
  unvault: { concurrency: 4, policy: { retryLimit: FOREVER, retryDelay: 2, retryBackoff: true } },
  erase: { concurrency: 4, policy: { retryLimit: FOREVER, retryDelay: 5 } },
};
const NAMES = /** @type {JobName[]} */ (Object.keys(QUEUES));

/**
 * @param {Database} db
 * @returns {PgBoss.Db}
 */
const forBoss = (db) => ({ executeSql: (text, values) => db.executeQuery(CompiledQuery.raw(text, values)) });

/**
 * @param {Database} db
 * @param {Logger} log
 */
export async function openJobQueue(db, log) {
  // The supervisor is off because it discards jobs that have waited two weeks; the workers do its other duties.
  const boss = new PgBoss({ db: forBoss(db), supervise: false, schedule: false });
  await boss.start();
  for (const name of NAMES) await boss.createQueue(name, { name, ...QUEUES[name].policy });

  /** @type {Map<JobName, ReturnType<typeof startWorker>>} */
  const workers = new Map();

  /** @param {Job[]} jobs */
  function wake(jobs) {
    for (const { name } of jobs) workers.get(name)?.wake();
  }

  return {
    /**
     * Runs `work` in a transaction. The jobs it pushes commit with its data, or not at all.
     * @template T
     * @param {(trx: Database, jobs: Job[]) => Promise<T>} work
     */
    async commitWith(work) {
      /** @type {Job[]} */
      const jobs = [];
      const result = await db.transaction().execute(async (trx) => {
        const value = await work(trx, jobs);
        if (jobs.length > 0) await boss.insert(jobs, { db: forBoss(trx) });
        return value;
      });
      wake(jobs);
      return result;
    },

    /** @param {Job[]} jobs */
    async add(jobs) {
      if (jobs.length > 0) await boss.insert(jobs);
      wake(jobs);
    },

    /** @param {JobHandlers} handlers */
    work(handlers) {
      for (const name of NAMES) {
        const handle = /** @type {(data: unknown) => Promise<void>} */ (handlers[name]);
        workers.set(
          name,
          startWorker({ boss, db, log, name, handle, concurrency: QUEUES[name].concurrency }),
        );
      }
    },

    async close() {
      await Promise.all([...workers.values()].map((worker) => worker.stop()));
      await boss.stop({ graceful: false });
    },
  };
}
