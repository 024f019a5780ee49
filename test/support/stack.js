import { sql } from 'kysely';
import assert from 'node:assert/strict';
import { fileURLToPath } from 'node:url';
import { withStandIns } from '../../bin/sandboxed.js';
import { startSandbox } from '../../sandbox/start.js';
import { TIMERS } from '../../server/jobs/background.js';
import { createLog } from '../../server/log.js';
import { readSettings } from '../../server/settings/read.js';
import { startServer } from '../../server/start.js';
import { clientsFor, eventually, ok } from './clients.js';
import { scratchDatabase } from './database.js';

const BUILT_APP = fileURLToPath(new URL('../../dist/web', import.meta.url));

/**
 * The real server and the sandbox, in this process and on free ports, with the calls of `clientsFor`.
 * The database is a new one on DATABASE_URL's server, or else embedded and in memory.
 *
 * `web` serves the built app too. `env` holds further settings, and
 * `startAt` sets the server's clock.
 */
export async function startStack({ web = false, dispatch = 'manual', env = {}, startAt } = {}) {
  const scratch =
    process.env.DATABASE_URL && !('DATABASE_URL' in env) && (await scratchDatabase(process.env.DATABASE_URL));
  const standIns = await startSandbox({ dispatch });
  const logLines = [];
  const clock = { offset: startAt ? Date.parse(startAt) - Date.now() : 0, frozenAt: null };
  const now = () => clock.frozenAt ?? Date.now() + clock.offset;
  const settings = readSettings({
    ...withStandIns({}, standIns.settings),
    PORT: '0',
    DATABASE_URL: scratch?.url,
    ...env,
  });
  const server = await startServer(settings, {
    now,
    webDir: web ? BUILT_APP : undefined,
    log: createLog({ write: (line) => logLines.push(line) }),
  });
  standIns.setApiUrl(server.url);
  const clients = clientsFor(server.url, standIns.url);
  const { context } = server;

  /** Runs the timers, and waits until no job that is due remains. */
  const drain = () =>
    eventually(async () => {
      for (const [, task] of TIMERS) await task(context);
      const { rows } = await sql`
        select name from pgboss.job where state in ('retry', 'active') or (state = 'created' and start_after <= now())
      `.execute(context.db);
      assert.deepEqual(rows, [], logLines.slice(-3).join(''));
    });

  /** Moves the server's and the sandbox's clocks to `time`, and lets what falls due happen. */
  async function travelTo(time, { freeze = false } = {}) {
    const target = new Date(time).getTime();
    await ok(clients.sandbox('POST', '/clock', { offsetMs: target - Date.now() }));
    Object.assign(clock, { offset: target - Date.now(), frozenAt: freeze ? target : null });
    await drain();
  }

  return {
    ...clients,
    server,
    context,
    db: context.db,
    logLines,
    now,
    drain,
    travelTo,
    advance: (ms) => travelTo(now() + ms),
    ahead: (ms) => new Date(now() + ms).toISOString(),
    async close() {
      await server.close();
      await standIns.close();
      if (scratch) await scratch.drop();
    },
  };
}
