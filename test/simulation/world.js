import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { clientsFor, eventually, ok } from '../support/clients.js';
import { runSql } from '../support/database.js';
import { freePort, startPostgres } from '../support/postgres.js';
import { forkSandbox, forkServer } from '../support/processes.js';

const GATEWAY_TIMEOUT_MS = 1500;
const MISHAPS = [
  { service: 'braintree', mode: 'refuse', probability: 0.03 },
  { service: 'braintree', mode: 'lose', probability: 0.04 },
  { service: 'braintree', mode: 'stall', ms: 2 * GATEWAY_TIMEOUT_MS, probability: 0.01 },
  { service: 'braintree', mode: 'decline', operation: 'sale', probability: 0.02 },
  { service: 'braintree', mode: 'decline', operation: 'capture', probability: 0.03 },
  { service: 'dispatch', mode: 'refuse', probability: 0.05 },
  { service: 'dispatch', mode: 'lose', probability: 0.05 },
  { service: 'dispatch', mode: 'stall', ms: 1000, probability: 0.02 },
];

/** PostgreSQL, the sandbox and the server, each in a process of its own that can be made to fail. */
export async function startWorld({ seed, breakRecovery }) {
  const postgres = await startPostgres();
  const sandbox = await forkSandbox();
  const env = {
    PORT: String(await freePort()),
    DATABASE_URL: postgres.url,
    BRAINTREE_TIMEOUT_MS: String(GATEWAY_TIMEOUT_MS),
    MORTAL: '1',
    BREAK_RECOVERY: breakRecovery ? '1' : '',
  };
  let offsetMs = 0;
  let server = await forkServer(sandbox, env);
  const clients = clientsFor(server.url, sandbox.url);

  const drain = () =>
    eventually(async () => {
      const now = `'${new Date(Date.now() + offsetMs).toISOString()}'`;
      const [{ waiting }] = await runSql(
        postgres.url,
        `select (select count(*) from pgboss.job)
              + (select count(*) from rides where "dueAt" <= ${now})
              + (select count(*) from "looseHolds" where "dueAt" <= ${now}) as waiting`,
      );
      if (Number(waiting) > 0) await sleep(250);
      assert.equal(Number(waiting), 0, 'jobs did not drain');
    }, 300_000);

  return {
    ...clients,
    startedAt: Date.now(),
    databaseUrl: postgres.url,

    async misbehave() {
      for (const [index, mishap] of MISHAPS.entries())
        await clients.fault({ ...mishap, seed: seed * 100 + index });
    },

    /** Ends the mishaps, and waits until the last stalled request has landed. */
    async calm() {
      await clients.heal();
      await sleep(2 * GATEWAY_TIMEOUT_MS);
      await drain();
    },

    async killAt(point) {
      server.tell({ dieAt: point });
      const [, signal] = await server.exited;
      assert.equal(signal, 'SIGKILL', 'the server stopped by itself');
      server = await forkServer(sandbox, { ...env, CLOCK_OFFSET_MS: String(offsetMs) });
    },

    async restartDatabase() {
      postgres.crash();
      await sleep(1000);
      postgres.start();
      await eventually(() => ok(clients.api('GET', '/health')));
    },

    async advance(ms) {
      offsetMs += ms;
      await ok(clients.sandbox('POST', '/clock', { offsetMs }));
      await server.ask({ offsetMs });
      await drain();
    },

    async close() {
      await Promise.all([server.stop(), sandbox.stop()]);
      postgres.remove();
    },
  };
}
