import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import { SetupError } from '../problem.js';

const SERVER_LOCK = 7_420_001;
const LOCK_NOT_AVAILABLE = '55P03';

/**
 * Positions, limits and payment locks live in one process's memory, so a second server on the same
 * database is turned away.
 * @param {string} connectionString
 */
async function takeServerLock(connectionString) {
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: 5000, keepAlive: true });
  client.on('error', () => {});
  try {
    await client.connect();
    await client.query(`set lock_timeout = '5s'; select pg_advisory_lock(${SERVER_LOCK})`);
    return client;
  } catch (error) {
    await client.end();
    throw error;
  }
}

/**
 * @param {string} connectionString
 * @returns {Promise<import('./open.js').Engine>}
 */
export async function openPostgres(connectionString) {
  let holder = await takeServerLock(connectionString).catch((error) => {
    throw new SetupError(
      error.code === LOCK_NOT_AVAILABLE
        ? 'DATABASE_URL is in use by another server; run one at a time'
        : `DATABASE_URL cannot be used: ${error.message || error.code}`,
    );
  });
  let closed = false;

  async function retakeAfterRestart() {
    while (!closed) {
      const client = await takeServerLock(connectionString).catch(() => sleep(500));
      if (client) {
        holder = client.once('end', retakeAfterRestart);
        if (closed) await holder.end();
        return;
      }
    }
  }
  holder.once('end', retakeAfterRestart);

  return {
    poolConfig: { connectionString, max: 10, connectionTimeoutMillis: 5000, keepAlive: true },
    async close() {
      closed = true;
      await holder.end();
    },
  };
}
