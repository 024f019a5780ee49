/** @import { PostgresPool } from 'kysely' */
/** @import { Database } from './tables.js' */
import { Kysely, Migrator, PostgresDialect } from 'kysely';
import pg from 'pg';
import { outage, Problem } from '../problem.js';
import * as firstRelease from './migrations/0001-first-release.js';

/**
 * @typedef {object} Engine
 * @property {pg.PoolConfig} poolConfig
 * @property {() => Promise<unknown>} [beforeCheckout]
 * @property {() => Promise<void>} close
 */

const MIGRATIONS = { '0001-first-release': firstRelease };
const MOST_PREPARED = 300;

const types = new pg.TypeOverrides();
const parseTimestamp = pg.types.getTypeParser(pg.types.builtins.TIMESTAMPTZ);
types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, (text) => parseTimestamp(text).toISOString());

/**
 * Anything but the database's own verdict on a statement means that it is out of reach. Classes
 * 08, 53 and 57 are its words for a broken link, exhausted resources and a shutdown.
 * @param {Error & { severity?: string, code?: string }} error
 * @returns {never}
 */
function rethrowQueryError(error) {
  if (error.severity && !/^(08|53|57)/.test(error.code ?? '')) throw error;
  throw new Problem('UNAVAILABLE', {}, error);
}

/**
 * Names each statement that has parameters, so that the database plans it once per connection.
 * @param {pg.Pool} pool
 * @param {Engine} engine
 * @returns {PostgresPool}
 */
function preparingPool(pool, { beforeCheckout }) {
  /** @type {Map<string, string>} */
  const names = new Map();
  /** @param {string} text */
  function nameFor(text) {
    if (!names.has(text) && names.size < MOST_PREPARED) names.set(text, `s${names.size}`);
    return names.get(text);
  }
  return {
    async connect() {
      if (beforeCheckout) await beforeCheckout();
      const client = await pool.connect().catch(outage('UNAVAILABLE'));
      /**
       * @param {string} text
       * @param {unknown[]} values
       */
      const query = (text, values) =>
        client
          .query(values.length > 0 ? { name: nameFor(text), text, values } : { text })
          .catch(rethrowQueryError);
      // Kysely's type also has an overload for cursors, which nothing here uses.
      return { query: /** @type {never} */ (query), release: () => client.release() };
    },
    end: () => pool.end(),
  };
}

/**
 * Opens PostgreSQL or the embedded engine, and brings the schema up to date.
 * @param {{ databaseUrl?: string, dataDir?: string }} settings
 */
export async function openDatabase({ databaseUrl, dataDir }) {
  const engine = databaseUrl
    ? await (await import('./postgres.js')).openPostgres(databaseUrl)
    : await (await import('./embedded.js')).openEmbedded(dataDir);
  const pool = new pg.Pool({ ...engine.poolConfig, types });
  // A lost connection fails its queries and leaves the pool; unheard, the event would end the process.
  pool.on('error', () => {}).on('connect', (client) => client.on('error', () => {}));

  /** @type {Database} */
  const db = new Kysely({ dialect: new PostgresDialect({ pool: preparingPool(pool, engine) }) });
  async function close() {
    await db.destroy();
    await engine.close();
  }

  const migrator = new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } });
  const { error } = await migrator.migrateToLatest();
  if (error) {
    await close();
    throw error;
  }
  return { db, close };
}
