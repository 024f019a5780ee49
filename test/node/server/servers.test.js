import assert from 'node:assert/strict';
import { execFile, execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe, test } from 'node:test';
import { promisify } from 'node:util';
import { QUOTAS } from '../../../server/platform/limits.js';
import { eventually, ok, refused } from '../../support/clients.js';
import { runSql, scratchDatabase } from '../../support/database.js';
import { COMMAND, launch } from '../../support/launch.js';
import { postgresProgram } from '../../support/postgres.js';
import { startSilencer } from '../../support/silencer.js';
import { startStack } from '../../support/stack.js';
import { dollars } from '../../support/useStack.js';

const at = (etaMinutes) => ({ lat: 40.75, lng: -73.98, heading: 28, etaMinutes });

describe('several servers on one PostgreSQL', { skip: !process.env.DATABASE_URL }, () => {
  /** Gives a function that adds a clean-up. They run last first. */
  function cleanUps(t) {
    const steps = [];
    t.after(async () => {
      for (const step of steps.reverse()) await step();
    });
    return (thing, close) => (steps.push(() => close(thing)), thing);
  }
  const newDatabase = async (keep) =>
    keep(await scratchDatabase(process.env.DATABASE_URL), ({ drop }) => drop());
  const newStack = async (keep, url, sandbox) =>
    keep(await startStack({ env: { DATABASE_URL: url }, sandbox }), ({ close }) => close());

  test('share tokens, limits, positions and wake-ups, and book a quote once', async (t) => {
    const keep = cleanUps(t);
    const { url } = await newDatabase(keep);
    const a = await newStack(keep, url);
    const b = await newStack(keep, url, a.standIns);
    const onA = await a.signUp();
    const onB = Object.assign(b.asRider({ token: onA.token }), { card: onA.card });

    const quote = await onA.quote();
    const [ride] = await Promise.all([onA, onB, onA, onB, onA, onB].map((rider) => ok(rider.confirm(quote))));
    assert.equal((await a.ledger(ride)).length, 1);

    await ok(a.dispatch(ride, { status: 'ASSIGNED', position: at(9) }));
    // The sandbox sends each event to the next server, so each of them wakes the other's poll.
    for (const [index, stack] of [a, a, b, b].entries()) {
      const rider = stack === a ? onA : onB;
      const poll = ok(rider.api('GET', `/reservations/${ride.id}/position?after=${index + 1}`));
      await eventually(() => assert.equal(stack.context.watchers.watching(ride.id), 1));
      await ok(a.dispatch(ride, { position: at(index) }));
      assert.equal((await poll).etaMinutes, index);
    }

    await ok(onA.api('DELETE', '/auth/token'));
    await refused(onB.api('GET', '/me'), 401, 'UNAUTHENTICATED');
    const asks = await Promise.all(
      [a, b, a, b, a, b, a, b].map(({ api }) =>
        api('POST', '/auth/code', { body: { email: 'eager@example.com' } }),
      ),
    );
    assert.equal(asks.filter(({ status }) => status === 204).length, QUOTAS.codesPerPair.most);
  });

  test('one that joins with SANDBOX_URL can be killed at the gateway, and another finishes its work', async (t) => {
    const keep = cleanUps(t);
    const { url } = await newDatabase(keep);
    const dataDir = keep(mkdtempSync(join(tmpdir(), 'servers-')), (folder) =>
      rmSync(folder, { recursive: true }),
    );
    const first = keep(
      await launch({ DATABASE_URL: url, DATA_DIR: dataDir, SANDBOX_DISPATCH: 'manual' }),
      ({ stop }) => stop(),
    );
    const second = keep(await launch({ DATABASE_URL: url, SANDBOX_URL: first.sandboxUrl }), ({ stop }) =>
      stop(),
    );
    const rider = await second.signUp();
    const [ride, quote] = [await rider.book(), await rider.quote()];

    await first.fault({ service: 'braintree', operation: 'sale', mode: 'stall', ms: 1000, times: 1 });
    const confirming = assert.rejects(rider.confirm(quote));
    await eventually(async () => assert.ok((await first.gatewayCalls(quote)).sale));
    await second.stop('SIGKILL');
    await confirming;
    const again = first.asRider({ token: rider.token });
    assert.deepEqual(await ok(again.api('POST', `/quotes/${quote.id}/withdraw`)), { reservation: null });
    await eventually(async () => assert.equal((await first.ledger(quote))[0].status, 'voided'));
    for (const status of ['ASSIGNED', 'COMPLETED']) await ok(first.dispatch(ride, { status }));
    await eventually(async () => assert.equal((await again.ride(ride)).charge.paymentStatus, 'CAPTURED'));
  });

  test('when open connections go silent, /health says so and work resumes on new ones', async (t) => {
    const keep = cleanUps(t);
    const link = keep(await startSilencer((await newDatabase(keep)).url), ({ close }) => close());
    const stack = await newStack(keep, link.url);
    const rider = await stack.signUp();
    const ride = await rider.book();
    await ok(stack.dispatch(ride, { status: 'ASSIGNED' }));

    link.silence();
    await refused(stack.api('GET', '/health'), 503, 'UNAVAILABLE');
    const poll = eventually(() => ok(rider.api('GET', `/reservations/${ride.id}/live?version=2`)), 60_000);
    await eventually(() => ok(stack.dispatch(ride, { status: 'COMPLETED' })), 60_000);
    assert.equal((await poll).reservation.status, 'COMPLETED');
    await eventually(
      async () => assert.equal((await rider.ride(ride)).charge.paymentStatus, 'CAPTURED'),
      60_000,
    );
  });

  test('a restored dump is reconciled by the command, which fails on a ride that it has lost', async (t) => {
    const keep = cleanUps(t);
    const [live, restored] = [await newDatabase(keep), await newDatabase(keep)];
    const stack = await newStack(keep, live.url);
    const rider = await stack.signUp();
    const ride = await rider.book();
    const dump = execFileSync(postgresProgram('pg_dump'), ['--format=custom', live.url]);
    await ok(stack.dispatch(ride, { status: 'COMPLETED', extras: [{ kind: 'TOLL', amount: 694 }] }));
    await stack.drain();
    execFileSync(
      postgresProgram('pg_restore'),
      ['--no-owner', '--single-transaction', `--dbname=${restored.url}`],
      { input: dump },
    );
    assert.deepEqual(await runSql(restored.url, 'select from reconciled where "writtenBy" = xmin'), []);

    const env = { DATABASE_URL: restored.url, SANDBOX_URL: stack.sandboxUrl };
    const reconcile = () => promisify(execFile)(COMMAND[0], [COMMAND[1], 'reconcile'], { env });
    assert.match((await reconcile()).stdout, new RegExp(`Adopted +${ride.id}\n1 adopted .* 0 left`));
    const lost = await rider.book();
    await assert.rejects(reconcile(), {
      code: 1,
      stdout: new RegExp(`Unsettled +${lost.id}: .* not in the database`),
    });

    const after = await newStack(keep, restored.url, stack.standIns);
    await after.drain();
    await refused(after.api('GET', '/me', { token: rider.token }), 401, 'UNAUTHENTICATED');
    assert.equal((await (await after.signIn(rider.email)).ride(ride)).charge.total, ride.fare.total + 694);
    assert.deepEqual(
      (await stack.ledger(ride)).map(({ amount, status }) => [amount, status]),
      [
        [dollars(ride.fare.total), 'submitted_for_settlement'],
        ['6.94', 'submitted_for_settlement'],
      ],
    );
  });

  test('three that start together on an empty database all come up, and one restarts on a newer schema', async (t) => {
    const keep = cleanUps(t);
    const { url } = await newDatabase(keep);
    const stacks = await Promise.all([1, 2, 3].map(() => newStack(keep, url)));
    await runSql(
      url,
      `alter table rides add later text; insert into kysely_migration values ('9999-later', '9999')`,
    );
    for (const { api } of [...stacks, await newStack(keep, url)]) await ok(api('GET', '/health'));
  });
});
