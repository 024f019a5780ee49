import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import { SECOND } from '../../../src/shared/rules/limits.js';

// Each wait is shorter than the next. The database ends a frozen server's transaction before those
// queued behind it give up, and ends a slow statement before the link is taken for dead.
const TIMEOUTS = `set idle_in_transaction_session_timeout = '5s'; set statement_timeout = '7s'`;
const SILENCE = 8 * SECOND;
const PING_EVERY = 2 * SECOND;

/**
 * @param {string} connectionString
 * @returns {import('./open.js').Engine}
 */
export function openPostgres(connectionString) {
  const link = { connectionString, connectionTimeoutMillis: 5 * SECOND, keepAlive: true };
  const closing = new AbortController();

  /**
   * Listens until the link fails. Only a question shows that a silent link is dead.
   * @param {string} channel
   * @param {import('./open.js').Listener} listener
   * @param {() => void} onReady
   */
  async function listenOnce(channel, { onMessage, onGap }, onReady) {
    const client = new pg.Client({ ...link, query_timeout: SILENCE });
    client.on('error', () => {}).on('notification', ({ payload }) => onMessage(payload ?? ''));
    try {
      await client.connect();
      await client.query(`listen ${channel}`);
      onReady();
      onGap();
      for (;;) {
        await sleep(PING_EVERY, null, { signal: closing.signal });
        await client.query('select');
      }
    } finally {
      void client.end();
    }
  }

  return {
    poolConfig: { ...link, max: 10 },
    servingConfig: { query_timeout: SILENCE, onConnect: (client) => client.query(TIMEOUTS) },
    listen: (channel, listener) =>
      new Promise((resolve) => {
        void (async () => {
          while (!closing.signal.aborted) {
            await listenOnce(channel, listener, resolve).catch(() => sleep(SECOND / 2, null, { ref: false }));
          }
        })();
      }),
    close: async () => closing.abort(),
  };
}
