import { sql } from 'kysely';
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { before, describe, test } from 'node:test';
import { meaningsOf } from '../../../server/features/desk/meanings.js';
import { openDatabase } from '../../../server/platform/database/open.js';
import { runSql, scratchDatabase } from '../../support/database.js';
import { signInAtDesk, STAFF } from '../../support/desk.js';
import { postgresProgram } from '../../support/postgres.js';
import { seedPastRides } from '../../support/seed.js';
import { useStack } from '../../support/useStack.js';

describe("the desk's search", () => {
  const stack = useStack({ env: { DESK_STAFF: STAFF[0] } });
  let desk;
  before(async () => (desk = await signInAtDesk(stack)));

  const find = async (typed) => (await desk.open(`/desk/find?q=${encodeURIComponent(typed)}`)).text;
  async function finds({ reference }, ...searches) {
    for (const typed of searches) assert.ok((await find(typed)).includes(reference), typed);
  }
  const rideOf = async (profile, details) => (await stack.signUp({ profile })).book({}, details);
  const guest = (passengerName, passengerPhone = '+12125550177') => ({ passengerName, passengerPhone });

  test('takes letters that have no accent to strip for their plain ones', async () => {
    const ride = await rideOf({ firstName: 'Michał', lastName: 'Łęcki' }, guest('Søren Weiß-Đorđević'));
    await finds(ride, 'Michal', 'michał lecki', 'ŁĘC', 'soren weiss', 'Dordevic');
  });

  test('finds a Japanese name with or without its space, however it was stored', async () => {
    await finds(await rideOf({}, guest('見本 太郎')), '見本太郎', '見本　太郎', '太郎');
    await finds(await rideOf({}, guest('試験花子')), '試験 花子', '試験');
    await finds(await rideOf({}, guest('ジョン・スミス')), 'ジョンスミス', 'ｽﾐｽ');
    await finds(await rideOf({ firstName: '架空 一郎', lastName: null }), '架空一郎');
  });

  test('finds a name that is pasted with a title, an honorific or brackets', async () => {
    await finds(
      await rideOf({}, guest('見本 次郎')),
      '見本次郎様',
      '見本 次郎 さま',
      '見本さん',
      '「見本次郎」様',
    );
    await finds(await rideOf({}, guest('Dr. Jürgen Müller')), 'Mr Muller', 'Herr Prof. Müller', '(Müller)');
    await finds(await rideOf({ firstName: 'Inés', lastName: 'Peña' }), 'Sra. Peña', 'Ms.Pena', '“Inés Peña”');
    await finds(await rideOf({ firstName: 'Frank', lastName: 'Herr' }), 'Herr', 'Herr Frank', 'Mr Herr');
    assert.match(await find('Mr Nobody'), /Nothing matches/);
  });

  test('finds a name with or without what comes before its apostrophe', async () => {
    await finds(await rideOf({}, guest('Aoife O’Brien-Søren')), 'Brien', "O'Brien", 'obrien', 'O Brien');
    await finds(await rideOf({ lastName: "D'Angelo" }), 'angelo', 'D’Angelo', 'dangelo');
  });

  test('finds a rider who has only a last name', async () => {
    const ride = await rideOf({ lastName: 'Sukarno' });
    await stack.db.updateTable('users').set({ firstName: null }).where('id', '=', ride.userId).execute();
    await finds(ride, 'sukarno');
  });

  test('takes any number that a profile does, and last digits that begin with 0', async () => {
    const british = await rideOf({ phoneE164: '+447400123456' }, guest('Ivan', '+79123456789'));
    await finds(
      british,
      '+44 07400 123456',
      '011 44 7400 123456',
      'tel. 07400 123456',
      '0123456',
      '00123456',
    );
    await finds(british, '8 (912) 345-67-89');
    await finds(await rideOf({ phoneE164: '+5493512345678' }), '0351 15 234-5678');
    await finds(await rideOf({ phoneE164: '+298211234' }), '21 12 34');
    assert.match(await find('0123457'), /Nothing matches/);
  });

  test('picks a reference, an invoice number or an address out of what was pasted with it', async () => {
    const { rider, ride } = await stack.booked({ events: ['COMPLETED'] });
    const { reference, id, charge } = await rider.ride(ride);
    for (const typed of [
      `ref ${reference}.`,
      `Re: booking (${reference.replace('-', ' ')}), urgent`,
      `予約番号${reference}です。`,
      `receipt no. ${charge.receiptNumber}?`,
      `"${charge.documents[0].number}" of 2027`,
      `https://example.com/desk/rides/${id}?done=1`,
      `${reference} ${charge.documents[0].number}`,
      `(from ${rider.email}).`,
    ])
      assert.match(await find(typed), new RegExp(`Rides ${reference} (?!.*${reference})`), typed);
  });

  test('reads an index for everything that text can mean', async () => {
    // With a handful of guests, reading them all is as cheap as any index.
    await seedPastRides(stack.db, (await stack.signUp()).user.id, 300);
    await sql`update "rides" set "guest" = "id", "guestPhone" = "id"`.execute(stack.db);
    await sql`vacuum analyze "rides"`.execute(stack.db);
    const conditions = ['INV-AB12-000003 9GYN-83PW', '07400 123456', 'ada@example.com', 'Mr Muller']
      .map(meaningsOf)
      .flatMap(({ riders, rides }) => [
        ...riders.map((condition) => sql`"users" where ${condition}`),
        ...rides.map((condition) => sql`"rides" where ${condition}`),
      ]);
    await stack.db.transaction().execute(async (trx) => {
      await sql`set local enable_seqscan = off; set local jit = off`.execute(trx);
      for (const condition of conditions) {
        const { rows } = await sql`explain select from ${condition}`.execute(trx);
        const plan = rows.map((row) => row['QUERY PLAN']).join('\n');
        const count = (pattern) => plan.match(pattern)?.length ?? 0;
        assert.deepEqual([count(/Seq Scan/g), count(/Index Cond/g)], [0, count(/Index (Only )?Scan/g)], plan);
      }
    });
  });
});

describe('on a managed PostgreSQL', { skip: !process.env.DATABASE_URL }, () => {
  const server = process.env.DATABASE_URL;

  /** A database whose owner is no superuser. */
  async function managed(t) {
    const { url, drop } = await scratchDatabase(server);
    const own = new URL(url);
    own.username = own.password = own.pathname.slice(1);
    await runSql(
      server,
      `create role ${own.username} login password '${own.password}'; alter database ${own.username} owner to ${own.username}`,
    );
    t.after(() => drop().then(() => runSql(server, `drop role ${own.username}`)));
    return { url: own.href, adminUrl: url };
  }
  const migrate = async (databaseUrl) => (await openDatabase({ databaseUrl })).close();
  const ADD_RIDER = `insert into users (id, email, "firstName", "createdAt") values (gen_random_uuid(), 'm@example.com', 'Michał', now())`;
  const FIND_RIDER = `select "firstName" from users where words @@ 'michal'`;

  test('search needs no superuser, and outlasts a dump and restore', async (t) => {
    const [first, second] = [await managed(t), await managed(t)];
    await migrate(first.url);
    await runSql(first.url, ADD_RIDER);
    const input = execFileSync(postgresProgram('pg_dump'), ['--format=custom', first.url]);
    const options = ['--no-owner', '--single-transaction', `--dbname=${second.url}`];
    execFileSync(postgresProgram('pg_restore'), options, { input });
    assert.deepEqual(await runSql(second.url, FIND_RIDER), [{ firstName: 'Michał' }]);
  });

  test('search uses an unaccent that the provider keeps in a schema of its own', async (t) => {
    const { url, adminUrl } = await managed(t);
    await runSql(
      adminUrl,
      'create schema extensions; grant usage on schema extensions to public; create extension unaccent schema extensions',
    );
    await migrate(url);
    await runSql(url, ADD_RIDER);
    assert.deepEqual(await runSql(url, FIND_RIDER), [{ firstName: 'Michał' }]);
  });

  test('a server that may not add unaccent says what to ask for', async (t) => {
    const { url, adminUrl } = await managed(t);
    const name = new URL(url).username;
    await runSql(
      adminUrl,
      `alter database ${name} owner to current_user; grant create on schema public to ${name}`,
    );
    await assert.rejects(migrate(url), /an administrator.*create extension unaccent/);
  });
});
