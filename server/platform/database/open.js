/** @import { PoolConfig } from 'pg' */
import { Migrator } from 'kysely';
import { readdir } from 'node:fs/promises';
import { Problem, SetupError } from '../problem.js';
import { connect } from './pool.js';

/**
 * @typedef {object} Listener
 * @property {(payload: string) => void} onMessage
 * @property {() => void} onGap Listening has resumed, and messages may have been missed.
 *
 * @typedef {object} Engine
 * @property {PoolConfig} poolConfig
 * @property {PoolConfig} [servingConfig] Timeouts, which a migration must be spared.
 * @property {() => Promise<unknown>} [beforeCheckout]
 * @property {(channel: string, listener: Listener) => Promise<void>} listen
 * @property {() => Promise<void>} close
 */

const MIGRATIONS = new URL('migrations/', import.meta.url);

async function getMigrations() {
  const files = (await readdir(MIGRATIONS)).filter((file) => /^\d{4}-[\w-]+\.js$/.test(file));
  const named = files.map(async (file) => [file.slice(0, -3), await import(new URL(file, MIGRATIONS).href)]);
  return Object.fromEntries(await Promise.all(named));
}

/** @param {Engine} engine */
async function migrate({ poolConfig, beforeCheckout }) {
  const db = connect(poolConfig, beforeCheckout);
  try {
    const migrator = new Migrator({ db, provider: { getMigrations } });
    // During a rolling upgrade an older server may restart on a newer schema, which Kysely would refuse.
    if ((await migrator.getMigrations()).every(({ executedAt }) => executedAt)) return;
    const { error } = await migrator.migrateToLatest();
    if (error) throw error;
  } catch (error) {
    if (!(error instanceof Problem)) throw error;
    const { message, code } = Object(error.cause);
    throw new SetupError(`DATABASE_URL cannot be used: ${message || code}`);
  } finally {
    await db.destroy();
  }
}

/**
 * Opens PostgreSQL or the embedded engine, and brings the schema up to date.
 * @param {{ databaseUrl?: string, dataDir?: string }} settings
 */
export async function openDatabase({ databaseUrl, dataDir }) {
  const engine = databaseUrl
    ? (await import('./postgres.js')).openPostgres(databaseUrl)
    : await (await import('./embedded.js')).openEmbedded(dataDir);
  await migrate(engine).catch(async (error) => {
    await engine.close();
    throw error;
  });
  const db = connect({ ...engine.poolConfig, ...engine.servingConfig }, engine.beforeCheckout);
  return {
    db,
    listen: engine.listen,
    async close() {
      await db.destroy();
      await engine.close();
    },
  };
}
