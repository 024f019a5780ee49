import { PGlite } from '@electric-sql/pglite';
import { sql } from 'kysely';
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { openDatabase } from '../../../server/platform/database/open.js';
import { HOUR } from '../../../src/shared/rules/limits.js';
import { startSandbox } from '../../../sandbox/start.js';
import { FORMAT } from '../../../server/features/rides/record.js';
import { entriesOf } from '../../../server/features/rides/bill/entries.js';
import { asFarAs } from '../../support/asFarAs.js';
import { ok } from '../../support/clients.js';
import { connect, sell } from '../sandbox/support.js';
import { signInAtDesk, STAFF } from '../../support/desk.js';
import { runSql, scratchDatabase } from '../../support/database.js';
import { scratchDataDir } from '../../support/embedded.js';
import { bookedRide } from '../../support/seed.js';
import { startStack } from '../../support/stack.js';

const pathOf = (version, name) =>
  fileURLToPath(new URL(`../../fixtures/${version}/${name}`, import.meta.url));
const fixture = (name, version = '0.1.0') => readFileSync(pathOf(version, name), 'utf8');

async function restore(dump) {
  if (process.env.DATABASE_URL) {
    const database = await scratchDatabase(process.env.DATABASE_URL);
    await runSql(database.url, dump);
    return { env: { DATABASE_URL: database.url }, remove: database.drop };
  }
  const { path, drop } = await scratchDataDir();
  const pglite = await PGlite.create(join(path, 'database'));
  await pglite.exec('drop schema public, pgboss cascade; create schema public');
  await pglite.exec(dump);
  await pglite.close();
  return { env: { DATA_DIR: path }, remove: drop };
}

const { takenAt, token, undeliveredRideId, replies } = JSON.parse(fixture('replies.json'));

async function open(t, moreSql = '', sandbox = undefined) {
  const { env, remove } = await restore(fixture('database.sql') + moreSql);
  const stack = await startStack({ env, startAt: takenAt, sandbox });
  t.after(async () => {
    await stack.close();
    await sandbox?.close();
    await remove();
  });
  return stack;
}

test('a database written by 0.1.0 opens whole, and its waiting job runs', async (t) => {
  const stack = await open(t);
  for (const [path, reply] of Object.entries(replies)) {
    assert.deepEqual(asFarAs(reply, await ok(stack.api('GET', path, { token }))), reply, path);
  }
  assert.equal((await stack.db.selectFrom('chargeRecords').selectAll().execute()).length, 1);
  const stored = await stack.db.selectFrom('rides').select('record').execute();
  const entries = await stack.db.selectFrom('entries').selectAll().orderBy('transactionId').execute();
  const [erased, kept] = [true, false].map((isErased) =>
    entries.filter(({ rideId }) => (rideId === null) === isErased),
  );
  const expected = stored.flatMap(({ record }) => entriesOf(record));
  assert.deepEqual([erased.length, kept.length > 0, new Set(kept)], [1, true, new Set(expected)]);
  const fields = (ride) =>
    [ride, ride.itinerary, ride.schedule, ride.dispatch, ride.bill, ride.payment].map((part) =>
      Object.keys(part).sort(),
    );
  for (const { record } of stored) assert.deepEqual(fields(record), fields(bookedRide({ bookedAt: 0 })));
  await stack.drain();
  assert.equal(
    (await ok(stack.sandbox('GET', `/dispatch/${undeliveredRideId}`))).ride.passengerName,
    'Ada Lovelace',
  );

  const rider = stack.asRider({ token });
  const quotes = await stack.db.selectFrom('quotes').selectAll().where('spent', '=', false).execute();
  const van = quotes.find(({ id, trip }) => id.endsWith('2') && trip.pickupAt === null);
  assert.deepEqual([quotes.length, van.classCode], [12, 'VAN']);
  rider.card = await rider.addCard('fake-valid-mastercard-nonce');
  assert.equal((await ok(rider.confirm(van))).fare.total, van.fare.total);
  await ok(stack.dispatch({ id: undeliveredRideId }, { status: 'ASSIGNED' }));
  assert.equal((await ok(rider.cancel({ id: undeliveredRideId }))).status, 'CANCELLED');
});

test('a ride that 0.1.0 had yet to charge is charged without waiting for dispatch to catch up', async (t) => {
  const sandbox = await startSandbox({ dispatch: 'manual' });
  const { total } = replies['/reservations?scope=upcoming'].reservations.find(
    ({ id }) => id === undeliveredRideId,
  ).fare;
  const sale = { orderId: `${undeliveredRideId}-held`, amount: (total / 100).toFixed(2) };
  const { transaction } = await sell(connect(sandbox).gateway, sale);
  const completed = `
    update public.rides set open = false, "dueAt" = null, record = jsonb_set(
      record::jsonb || '{"status": "COMPLETED", "timeline": {"COMPLETED": "${takenAt}"}}',
      '{payment,hold,transactionId}', '"${transaction.id}"')::json
    where id = '${undeliveredRideId}';`;
  const stack = await open(t, completed, sandbox);
  await stack.advance(10_000);
  assert.equal(
    (await stack.asRider({ token }).ride({ id: undeliveredRideId })).charge.paymentStatus,
    'CAPTURED',
  );
});

test("0.1.0's loose holds are voided, whether it knew them or had lost their replies", async (t) => {
  const sandbox = await startSandbox({ dispatch: 'manual' });
  const [rideId, userId] = [crypto.randomUUID(), replies['/me'].id];
  const holdFor = async (orderId) => (await sell(connect(sandbox).gateway, { orderId })).transaction;
  const [known, lost] = [await holdFor(`${rideId}-known`), await holdFor(`${rideId}-lost`)];
  const hold = JSON.stringify({
    orderId: known.orderId,
    transactionId: known.id,
    card: { brand: 'Visa', last4: '1111' },
  });
  const rows = `
    insert into public."looseHolds" values
      ('${known.orderId}', '${rideId}', '${userId}', '${hold}', '${takenAt}', null),
      ('${lost.orderId}', '${rideId}', '${userId}', null, '${takenAt}', null);`;
  const stack = await open(t, rows, sandbox);
  await stack.drain();
  assert.deepEqual(
    (await stack.ledger({ id: rideId })).map(({ status }) => status),
    ['voided', 'voided'],
  );
});

test('a database and a markets file written by 0.2.0 open whole, and its waiting jobs run', async (t) => {
  const taken = JSON.parse(fixture('replies.json', '0.2.0'));
  const [rideId, letterId, questionId] = [taken.undeliveredRideId, crypto.randomUUID(), crypto.randomUUID()];
  const waiting = Object.entries({
    letter: { id: letterId },
    answer: { rideId, id: questionId },
    alert: { to: 'night@example.com', subject: 'Mail is down', text: 'Since noon.\n' },
    push: { rideId, about: 'confirmed', status: 'REQUESTED', at: Date.parse(taken.takenAt) },
  }).map(([name, data]) => `('${name}', '${JSON.stringify(data)}')`);
  const { env, remove } = await restore(`${fixture('database.sql', '0.2.0')}
    insert into public.letters values ('${letterId}', '${taken.replies['/me'].id}', 'passkeyAdded', 'old@example.com');
    insert into public.questions values ('${rideId}', '${questionId}', 'CHARGE', 'Why?', now(), 'Because.', now());
    insert into pgboss.job (name, data) values ${waiting.join(', ')};`);
  const stack = await startStack({
    env: { ...env, MARKETS_FILE: pathOf('0.2.0', 'markets.yaml') },
    startAt: taken.takenAt,
  });
  t.after(() => stack.close().then(remove));
  for (const [path, reply] of Object.entries(taken.replies)) {
    assert.deepEqual(asFarAs(reply, await ok(stack.api('GET', path, { token: taken.token }))), reply, path);
  }
  assert.match(await ok(stack.api('GET', taken.sharedPath)), /Terminal 5/);
  for (const table of ['chargeRecords', 'audit', 'flights', 'devices'])
    assert.equal((await stack.db.selectFrom(table).selectAll().execute()).length, 1, table);
  await stack.drain();
  assert.equal(
    (await ok(stack.sandbox('GET', `/dispatch/${taken.undeliveredRideId}`))).ride.passengerName,
    'Eleanor Vance',
  );
  const subjectsAt = async (address) => (await stack.mail(address)).map(({ subject }) => subject).sort();
  assert.match(
    String(await subjectsAt('rider@example.com')),
    /^Your question about ride \S+,Your ride is booked$/,
  );
  assert.match(String(await subjectsAt('old@example.com')), /^A passkey was added[^,]*$/);
  assert.deepEqual(await subjectsAt('night@example.com'), ['Mail is down']);
  assert.equal((await ok(stack.sandbox('GET', '/pushes')))[0].title, 'Your ride is confirmed');

  // 0.2.0 kept no list of the calendar entries that it had sent.
  const rider = stack.asRider({ token: taken.token });
  const mailed = taken.replies['/reservations?scope=upcoming'].reservations.find(({ flight }) => flight);
  await ok(rider.cancel(mailed));
  await stack.drain();
  assert.match((await stack.mail('rider@example.com')).at(-1).attachments[0].content, /METHOD:CANCEL/);
});

test("a ride that the next release wrote goes through its whole life here, and keeps that release's fields", async (t) => {
  const stack = await startStack({ env: { DESK_STAFF: STAFF[0] } });
  t.after(() => stack.close());
  const rider = await stack.signUp();
  const ride = await rider.book({ pickupAt: stack.ahead(3 * HOUR) });
  const stored = async () => (await stack.db.selectFrom('rides').select('record').executeTakeFirst()).record;
  const groups = ['details', 'itinerary', 'schedule', 'dispatch', 'bill', 'payment'];
  const written = { ...(await stored()), format: FORMAT + 1, later: 1 };
  for (const group of groups) written[group].later = 1;
  await sql`update rides set record = ${JSON.stringify(written)}`.execute(stack.db);

  const quote = await rider.quote({ pickupAt: stack.ahead(4 * HOUR), classCode: 'SUV' });
  await ok(rider.edit(ride, { quoteId: quote.id, note: 'Later' }));
  for (const status of ['ASSIGNED', 'ON_BOARD', 'COMPLETED'])
    await ok(stack.dispatch(ride, { status, extras: [{ kind: 'TOLL', amount: 694 }] }));
  await stack.drain();
  await (await signInAtDesk(stack)).act(ride, 'refund', { amount: '5' });
  await stack.advance(2 * HOUR);
  const record = await stored();
  assert.deepEqual(
    [record.format, record.later, ...groups.map((group) => record[group].later)],
    [FORMAT + 1, 1, ...groups.map(() => 1)],
  );
  const reservation = await rider.ride(ride);
  assert.deepEqual(
    [reservation.charge.refunds.length, JSON.stringify(reservation).includes('"later"')],
    [1, false],
  );
});

test('the upgrade is refused while a 0.2.0 server runs', { skip: !process.env.DATABASE_URL }, async (t) => {
  const { env, remove } = await restore(fixture('database.sql', '0.2.0'));
  const beat = () => runSql(env.DATABASE_URL, 'update upkeep set "beatAt" = now(), "downFrom" = "downFrom"');
  await beat();
  const beating = setInterval(beat, 1000);
  await assert
    .rejects(openDatabase({ databaseUrl: env.DATABASE_URL }), /in use by a 0\.2\.0 server/)
    .finally(() => clearInterval(beating));
  const { close } = await openDatabase({ databaseUrl: env.DATABASE_URL });
  t.after(() => close().then(remove));
  // Its first statement on starting.
  await assert.rejects(beat(), /downFrom/);
});
