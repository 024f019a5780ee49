/** @import { Database } from './tables.js' */
import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import { outage, Problem } from '../problem.js';

const MOST_PREPARED = 300;

const types = new pg.TypeOverrides();
const parseTimestamp = pg.types.getTypeParser(pg.types.builtins.TIMESTAMPTZ);
types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, (text) => parseTimestamp(text).toISOString());

/** @type {Map<string, string>} Shared by all pools, since the embedded engine has one session for them all. */
const names = new Map();
/** @param {string} text */
function nameFor(text) {
  if (!names.has(text) && names.size < MOST_PREPARED) names.set(text, `s${names.size}`);
  return names.get(text);
}

/**
 * Anything but the database's own verdict on a statement means that it is out of reach. Classes
 * 08, 53 and 57 are its words for a broken link, exhausted resources and a shutdown or timeout.
 * @param {{ severity?: string, code?: string }} error
 */
const isVerdict = ({ severity, code = '' }) => severity === 'ERROR' && !/^(08|53|57)/.test(code);

/**
 * Names each statement that has parameters, so that the database plans it once per connection.
 * @param {pg.PoolConfig} config
 * @param {() => Promise<unknown>} [beforeCheckout]
 * @returns {Database}
 */
export function connect(config, beforeCheckout) {
  const pool = new pg.Pool({ ...config, types });
  // A lost connection fails its queries and leaves the pool; unheard, the event would end the process.
  pool.on('error', () => {}).on('connect', (client) => client.on('error', () => {}));

  async function checkOut() {
    if (beforeCheckout) await beforeCheckout();
    const client = await pool.connect().catch(outage('UNAVAILABLE'));
    /** @type {Problem | undefined} */
    let broken;
    /**
     * @param {string} text
     * @param {unknown[]} values
     */
    async function query(text, values) {
      // A rollback would only wait out the same silence. Closing the connection does its work.
      if (broken) throw broken;
      return client
        .query(values.length > 0 ? { name: nameFor(text), text, values } : { text })
        .catch((error) => {
          throw isVerdict(error) ? error : (broken = new Problem('UNAVAILABLE', {}, error));
        });
    }
    // Kysely's type also has an overload for cursors, which nothing here uses.
    return { query: /** @type {never} */ (query), release: () => client.release(broken) };
  }

  return new Kysely({ dialect: new PostgresDialect({ pool: { connect: checkOut, end: () => pool.end() } }) });
}
