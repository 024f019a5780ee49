/** @import { PoolConfig } from 'pg' */
import { Migrator } from 'kysely';
import { Problem, SetupError } from '../problem.js';
import * as firstRelease from './migrations/0001-first-release.js';
import * as severalServers from './migrations/0002-several-servers.js';
import * as ridersAndGuests from './migrations/0003-riders-and-guests.js';
import * as theDesk from './migrations/0004-the-desk.js';
import * as airportPickups from './migrations/0005-airport-pickups.js';
import * as oneBill from './migrations/0006-one-bill.js';
import * as flightLegs from './migrations/0007-flight-legs.js';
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

const MIGRATIONS = {
  '0001-first-release': firstRelease,
  '0002-several-servers': severalServers,
  '0003-riders-and-guests': ridersAndGuests,
  '0004-the-desk': theDesk,
  '0005-airport-pickups': airportPickups,
  '0006-one-bill': oneBill,
  '0007-flight-legs': flightLegs,
};

/** @param {Engine} engine */
async function migrate({ poolConfig, beforeCheckout }) {
  const db = connect(poolConfig, beforeCheckout);
  try {
    const migrator = new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } });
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
