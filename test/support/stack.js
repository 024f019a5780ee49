import { sql } from 'kysely';
import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { withStandIns } from '../../bin/sandboxed.js';
import { startSandbox } from '../../sandbox/start.js';
import { TIMERS } from '../../server/background.js';
import { createLog } from '../../server/platform/log.js';
import { readSettings } from '../../server/platform/settings/read.js';
import { startServer } from '../../server/start.js';
import { clientsFor, eventually, ok } from './clients.js';
import { hurryJobs, scratchDatabase, workDue } from './database.js';
import { scratchDataDir } from './embedded.js';

const BUILT_APP = fileURLToPath(new URL('../../dist/web', import.meta.url));
/** Hundreds of jobs, on a machine that is running other tests. */
const LONGEST_DRAIN = 120_000;

async function newDatabase() {
  const { DATABASE_URL } = process.env;
  const { url, path, drop } = await (DATABASE_URL ? scratchDatabase(DATABASE_URL) : scratchDataDir());
  return { settings: { DATABASE_URL: url, DATA_DIR: path }, drop };
}

/**
 * The real server and the sandbox, in this process and on free ports, with the calls of `clientsFor`.
 * The database is a new one on DATABASE_URL's server, or else an embedded one.
 *
 * `web` serves the built app too. `env` holds further settings, and
 * `startAt` sets the server's clock. `sandbox` is one to share, in place of a new one.
 */
export async function startStack({ web = false, dispatch = 'manual', env = {}, startAt, sandbox } = {}) {
  const scratch = 'DATABASE_URL' in env || 'DATA_DIR' in env ? null : await newDatabase();
  const standIns = sandbox ?? (await startSandbox({ dispatch }));
  const logLines = [];
  const clock = { offset: startAt ? Date.parse(startAt) - Date.now() : 0, frozenAt: null, skipped: 0 };
  const now = () => clock.frozenAt ?? Date.now() + clock.offset;
  const settings = readSettings({
    ...withStandIns({}, standIns.settings),
    PORT: '0',
    TRUSTED_PROXY: '127.0.0.1',
    ...scratch?.settings,
    ...env,
  });
  const server = await startServer(settings, {
    now,
    steadyNow: () => performance.now() + clock.skipped,
    webDir: web ? BUILT_APP : undefined,
    log: createLog({ write: (line) => logLines.push(line) }),
  });
  standIns.addApiUrl(server.url);
  const clients = clientsFor(server.url, standIns.url);
  const { context } = server;

  async function runTimers() {
    for (const [, task] of TIMERS)
      await task(context).catch((error) => context.log.warn({ error }, task.name));
    await server.underWay();
  }

  /** The clock steps, and no time passes. */
  const setClock = (time, freeze = false) =>
    Object.assign(clock, { offset: time - Date.now(), frozenAt: freeze ? time : null });

  async function runAndFindIdle() {
    // Asking whether jobs are left costs a small part of what running the timers does.
    for (let looks = 0; looks < 15 && (await hurryJobs(context.db)); looks += 1) await sleep(20);
    await runTimers();
    assert.deepEqual(
      (await sql.raw(workDue(now())).execute(context.db)).rows,
      [],
      logLines.slice(-3).join(''),
    );
  }

  /**
   * Runs the timers, and waits until nothing that is due remains. A failed job is retried without its pause.
   * A job that ends just after the timers have looked can leave them new work, so they look once more.
   */
  const drain = () => eventually(() => runAndFindIdle().then(runAndFindIdle), LONGEST_DRAIN);

  /** Moves the server's and the sandbox's clocks to `time`, and lets what falls due happen. */
  async function travelTo(time, { freeze = false } = {}) {
    const target = new Date(time).getTime();
    clock.skipped += Math.max(0, target - now());
    await ok(clients.sandbox('POST', '/clock', { offsetMs: target - Date.now() }));
    setClock(target, freeze);
    await drain();
  }

  return {
    ...clients,
    server,
    standIns,
    context,
    db: context.db,
    logLines,
    now,
    runTimers,
    setClock,
    drain,
    travelTo,
    /** pg-boss keeps real time, whatever the server's clock says. */
    runDelayedJobs: () => sql`update pgboss.job set start_after = now()`.execute(context.db).then(drain),
    advance: (ms) => travelTo(now() + ms),
    ahead: (ms) => new Date(now() + ms).toISOString(),
    async close() {
      await server.close();
      if (!sandbox) await standIns.close();
      await scratch?.drop();
    },
  };
}
