import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';
import { LEASE_LIFE } from '../../server/platform/leases.js';
import { MINUTE, SECOND } from '../../src/shared/rules/limits.js';
import { clientsFor, eventually, ok } from '../support/clients.js';
import { runSql, workDue } from '../support/database.js';
import { signInAtDesk, STAFF } from '../support/desk.js';
import { freePort, postgresProgram, startPostgres } from '../support/postgres.js';
import { forkReady, forkSandbox, forkServer } from '../support/processes.js';

const SERVERS = 3;
/** Long enough for a lease to run out, and for another server to take the call over. */
const FROZEN_FOR = LEASE_LIFE + 7 * SECOND;
const GATEWAY_TIMEOUT_MS = 1500;
/** Mail is waited for once, before its audit. The vault is not audited. A killed server's lease on a flight stays until it is next read. */
const UNHURRIED_WORK = /^(notice|unvault|flight .+)$/;
const BANK_ASKS = { service: 'braintree', mode: 'decline', operation: 'sale', code: '2099' };
const MISHAPS = [
  { service: 'braintree', mode: 'refuse', probability: 0.03 },
  { service: 'braintree', mode: 'lose', probability: 0.04 },
  { service: 'braintree', mode: 'stall', ms: 2 * GATEWAY_TIMEOUT_MS, probability: 0.01 },
  { service: 'braintree', mode: 'decline', operation: 'sale', probability: 0.02 },
  { service: 'braintree', mode: 'decline', operation: 'capture', probability: 0.03 },
  { ...BANK_ASKS, probability: 0.04 },
  { service: 'dispatch', mode: 'refuse', probability: 0.05 },
  { service: 'dispatch', mode: 'lose', probability: 0.05 },
  { service: 'dispatch', mode: 'stall', ms: 1000, probability: 0.02 },
  { service: 'aeroapi', mode: 'lose', operation: 'callback', probability: 0.3 },
  { service: 'aeroapi', mode: 'refuse', probability: 0.05 },
  { service: 'aeroapi', mode: 'refuse', status: 429, probability: 0.03 },
  { service: 'aeroapi', mode: 'lose', probability: 0.04 },
  { service: 'aeroapi', mode: 'stall', ms: 2500, probability: 0.01 },
  { service: 'smtp', mode: 'refuse', probability: 0.02 },
];

const NEXT_RELEASE = ['users', 'sessions', 'cards', 'quotes', 'rides', 'gatewayCalls', 'positions', 'limits']
  .map((table) => `alter table "${table}" add "later" integer not null default 0`)
  .concat(`insert into kysely_migration values ('9999-next-release', '9999')`);

/** PostgreSQL, the sandbox, three servers and their proxy, each in a process of its own that can be made to fail. */
export async function startWorld({ seed, breakRecovery }) {
  const postgres = await startPostgres();
  const sandbox = await forkSandbox();
  const startedAt = Date.now();
  let [offsetMs, jumps, turn] = [0, 0, 0];
  let killedAt = startedAt;
  const now = () => Date.now() + offsetMs;
  const curses = new Set();
  let staff = [];

  const startServer = (port) =>
    forkServer(sandbox, {
      PORT: String(port),
      DATABASE_URL: postgres.url,
      BRAINTREE_TIMEOUT_MS: String(GATEWAY_TIMEOUT_MS),
      CLOCK_OFFSET_MS: String(offsetMs),
      DESK_STAFF: STAFF.join(),
      // Days pass in minutes.
      AEROAPI_PER_SECOND: '1000',
      MORTAL: '1',
      BREAK_RECOVERY: breakRecovery ? '1' : '',
    });
  const servers = [];
  while (servers.length < SERVERS) servers.push(await startServer(await freePort()));
  const replace = async (index) => (servers[index] = await startServer(new URL(servers[index].url).port));
  const proxy = await forkReady(new URL('proxyProcess.js', import.meta.url), {
    SERVERS: servers.map(({ url }) => url).join(),
  });
  sandbox.tell({ apiUrl: proxy.url });
  const clients = clientsFor(proxy.url, sandbox.url);

  /** A job that died with its server would not be missed for up to minutes, so its time is made to have run out. */
  const expireDeadJobs = () =>
    runSql(
      postgres.url,
      `update pgboss.job set expire_in = interval '0' where state = 'active'
       and started_on < least('${new Date(killedAt).toISOString()}', now() - interval '5 seconds')`,
    );

  const drain = () =>
    eventually(async () => {
      await expireDeadJobs();
      const rows = await runSql(
        postgres.url,
        `${workDue(now())} union all select 'flight', null from flights where "dueAt" <= '${new Date(now()).toISOString()}'
         union all select 'deadline', id::text from rides where "dueAt" <= '${new Date(now()).toISOString()}'
         and exists (select from upkeep where "backAt" + interval '5 minutes' < "aliveAt")`,
      );
      // Among hundreds of rides that fail for good, one always has its next try due.
      const due = rows.filter(({ name, ride }) => !curses.has(ride) && !UNHURRIED_WORK.test(name));
      if (due.length > 0) await sleep(250);
      assert.deepEqual(due.slice(0, 5), [], 'work did not drain');
    }, 300_000);

  /** Picks the next server, and has it signal itself when it gets to `point`. */
  function doom(point, signal) {
    const index = (turn += 1) % SERVERS;
    servers[index].tell({ doom: { point, signal } });
    return index;
  }

  const heal = () => ok(clients.sandbox('DELETE', `/faults${curses.size > 0 ? '?keep=rides' : ''}`));

  async function advance(ms) {
    offsetMs += ms;
    jumps += 1;
    await ok(clients.sandbox('POST', '/clock', { offsetMs }));
    await Promise.all(servers.map((server) => server.ask({ offsetMs })));
    await drain();
  }

  return {
    ...clients,
    now,
    advance,
    advanceTo: (time) => advance(time - now()),
    /** Ends the mishaps but not the curses. */
    heal,
    startedAt,
    databaseUrl: postgres.url,
    rounds: () => (Date.now() - startedAt) / MINUTE + jumps,
    isCursed: ({ id }) => curses.has(id),
    liftCurses: () => curses.clear(),

    staff: () => staff,

    /** The staff's sign-ins last a working day. */
    async startShift() {
      staff = await Promise.all(STAFF.map((email) => signInAtDesk(clients, email)));
    },

    async curse({ id }, faults) {
      curses.add(id);
      for (const fault of faults) await clients.fault({ ...fault, ride: id });
    },

    /** Every service does, unless some are named. */
    async misbehave(services) {
      for (const [index, mishap] of MISHAPS.entries())
        if (services?.includes(mishap.service) ?? true)
          await clients.fault({ ...mishap, seed: seed * 100 + index });
    },

    /** Until the next calm. */
    makeBanksWary: () => clients.fault({ ...BANK_ASKS, probability: 0.15, seed }),

    /** The rides whose riders are being asked to confirm with their bank. */
    async awaitingBank() {
      const rows = await runSql(
        postgres.url,
        `select id from rides where not settled and record -> 'payment' ->> 'needsAuthentication' = 'true'`,
      );
      return new Set(rows.map(({ id }) => id));
    },

    /** Heals, and waits until the last stalled request has landed. */
    async calm() {
      await heal();
      await sleep(2 * GATEWAY_TIMEOUT_MS);
      await drain();
    },

    /** If `chance` ends before the server gets there, it is killed wherever it is. */
    async killAt(point, chance = new Promise(() => {})) {
      const index = doom(point, 'SIGKILL');
      const server = servers[index];
      const isLate = await Promise.race([
        server.exited.then(() => false),
        chance.then(() => sleep(SECOND, true)),
      ]);
      if (isLate) server.signal('SIGKILL');
      assert.equal((await server.exited)[1], 'SIGKILL', 'the server stopped by itself');
      killedAt = Date.now();
      await replace(index);
    },

    async freezeAt(point) {
      const server = servers[doom(point, 'SIGSTOP')];
      await server.nextMessage();
      await sleep(FROZEN_FOR);
      server.signal('SIGCONT');
    },

    /** The schema gains columns under the running servers, which then restart in turn. */
    async rollOutUpgrade() {
      for (const statement of NEXT_RELEASE) await runSql(postgres.url, statement);
      for (const [index, server] of servers.entries()) {
        server.signal('SIGTERM');
        assert.deepEqual(await server.exited, [0, null]);
        await replace(index);
      }
    },

    async restartDatabase() {
      postgres.crash();
      killedAt = Date.now();
      await sleep(1000);
      postgres.start();
      await eventually(() => ok(clients.api('GET', '/health')));
    },

    backUp: () =>
      execFileSync(postgresProgram('pg_dump'), ['--format=custom', postgres.url], { maxBuffer: 2 ** 30 }),

    /** With every server stopped, into an empty database. They then reconcile by themselves. */
    async restore(dump) {
      for (const server of servers) server.signal('SIGTERM');
      await Promise.all(servers.map(({ exited }) => exited));
      await runSql(postgres.url, 'drop schema public, pgboss cascade; create schema public');
      const into = ['--no-owner', '--single-transaction', `--dbname=${postgres.url}`];
      execFileSync(postgresProgram('pg_restore'), into, { input: dump });
      await Promise.all([...servers.keys()].map(replace));
    },

    /** Waits until all mail has gone, without the pause after a refusal. */
    deliverMail: () =>
      eventually(async () => {
        await expireDeadJobs();
        await runSql(
          postgres.url,
          `update pgboss.job set start_after = now() where name = 'notice' and state = 'retry'`,
        );
        assert.deepEqual(
          await runSql(
            postgres.url,
            `select state from pgboss.job where name = 'notice' and state < 'completed' limit 1`,
          ),
          [],
        );
      }, 300_000),

    async close() {
      for (const server of servers) server.signal('SIGCONT');
      await Promise.all([proxy, ...servers, sandbox].map((child) => child.stop()));
      postgres.remove();
    },
  };
}
