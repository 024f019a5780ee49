import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { sql } from 'kysely';
import { DAY, HOUR, MINUTE } from '../../../src/shared/rules/limits.js';
import { addPasskey, createAuthenticator } from '../../support/authenticator.js';
import { ok, refused } from '../../support/clients.js';
import { signInAtDesk, STAFF } from '../../support/desk.js';
import { JFK } from '../../support/places.js';
import { dollars, useStack } from '../../support/useStack.js';

describe('deletion and logs', () => {
  const stack = useStack({ env: { DESK_STAFF: STAFF[0] } });
  const isStored = async (rider) =>
    (await stack.db.selectFrom('users').select('id').where('id', '=', rider.user.id).execute()).length > 0;
  const requestDeletion = (rider, body) => rider.api('POST', '/me/deletion', body);

  async function everythingStored() {
    const { rows: tables } = await sql`
      select schemaname, tablename from pg_tables where schemaname not in ('pg_catalog', 'information_schema')
    `.execute(stack.db);
    assert.ok(tables.some(({ schemaname }) => schemaname === 'pgboss'));
    const dumps = [];
    for (const { schemaname, tablename } of tables) {
      dumps.push(
        (
          await sql`select row_to_json(t)::text as row from ${sql.id(schemaname, tablename)} t`.execute(
            stack.db,
          )
        ).rows,
      );
    }
    return JSON.stringify(dumps);
  }

  test('after erasure no table, log or vault holds anything of the rider', async () => {
    const profile = { firstName: 'Philippa', lastName: 'Quarrington', phoneE164: '+447400123456' };
    const home = { address: '77 Marrowbone Lane', lat: 40.712345, lng: -73.954321 };
    const rider = await stack.signUp({ email: 'philippa.q@example.com', profile });
    await ok(rider.api('POST', '/me/places', { ...home, label: 'Hideaway' }));
    const finished = await rider.book(
      { pickup: home },
      { note: 'Ring twice', passengerName: 'Hesper Gildersleeve', passengerPhone: '+447400654321' },
    );
    await ok(rider.api('POST', '/me/devices', { token: 'her-phone', platform: 'ios' }));
    await stack.drive(finished, 'ASSIGNED', { message: 'By the fountain' }, 'COMPLETED');
    await ok(
      rider.api('POST', `/reservations/${finished.id}/messages`, {
        id: crypto.randomUUID(),
        text: 'My mauve scarf',
      }),
    );
    await ok(addPasskey(stack, rider, createAuthenticator(), 'Her tablet'));
    await ok(rider.api('POST', '/me/email', { email: 'philippa.new@example.com' }));
    await stack.drain();
    const upcoming = await rider.book({ pickup: home, pickupAt: stack.ahead(3 * HOUR) });
    const desk = await signInAtDesk(stack);
    await desk.review(upcoming, 'cancel', { reason: 'She rang from hospital' });
    await desk.submit(await desk.open('/desk/sign-in-limit'), { email: rider.email, reason: 'She rang' });
    await stack.db
      .updateTable('deskSessions')
      .set({ expiresAt: stack.ahead(2 * DAY) })
      .execute();
    // Or its confirmation could use up the mail server's one refusal below.
    await stack.drain();
    await ok(stack.api('POST', '/auth/code', { body: { email: rider.email } }));
    const code = await stack.lastCode(rider.email);

    for (const service of ['smtp', 'opencage', 'routes', 'braintree'])
      await stack.fault({ service, mode: 'refuse', times: 1 });
    await refused(stack.api('POST', '/auth/code', { body: { email: rider.email } }), 503, 'MAIL_UNAVAILABLE');
    await refused(rider.api('GET', '/places/search?q=Marrowbone'), 503, 'SEARCH_UNAVAILABLE');
    await refused(rider.api('POST', '/quotes', { pickup: home, dropoff: JFK }), 503, 'ROUTES_UNAVAILABLE');
    await refused(rider.api('POST', '/me/payment-methods/client-token'), 503, 'PAYMENTS_UNAVAILABLE');
    await stack.fault({ service: 'dispatch', mode: 'refuse', times: 1 });

    const details = [
      rider.email,
      rider.user.id,
      rider.card.id,
      ...Object.values(profile),
      'Marrowbone',
      '40.712345',
      'Hideaway',
      'Ring twice',
      'Gildersleeve',
      '+447400654321',
      'her-phone',
      'By the fountain',
      'My mauve scarf',
      'Her tablet',
      'from hospital',
      'philippa.new@example.com',
      finished.id,
    ];
    const before = await everythingStored();
    assert.deepEqual(
      details.filter((detail) => !before.includes(detail)),
      [],
    );
    await ok(requestDeletion(rider));
    await stack.advance(DAY + MINUTE);
    assert.ok(
      (await stack.mail(rider.email)).some(({ subject }) => /account is being deleted/.test(subject)),
    );

    const after = await everythingStored();
    assert.deepEqual(
      details.filter((detail) => after.includes(detail)),
      [],
    );
    assert.ok(stack.logLines.length >= 5);
    const logs = stack.logLines.join('');
    assert.deepEqual(
      [...details, rider.token].filter((detail) => logs.includes(detail)),
      [],
    );
    assert.doesNotMatch(logs, new RegExp(`\\b${code}\\b`));
    assert.deepEqual(await ok(stack.sandbox('GET', '/vault')), []);

    assert.deepEqual(await stack.money(upcoming), [`voided ${dollars(upcoming.fare.total)}`]);
    assert.equal((await ok(stack.sandbox('GET', `/dispatch/${upcoming.id}`))).reason, 'ACCOUNT_DELETED');
    assert.deepEqual(await stack.db.selectFrom('chargeRecords').select(['receiptNumber', 'paid']).execute(), [
      { receiptNumber: finished.charge.receiptNumber, paid: finished.fare.total },
    ]);
    assert.equal((await stack.db.selectFrom('erasures').selectAll().execute()).length, 1);
  });

  test('a fee needs consent; then every token ends and the fee is collected', async () => {
    const rider = await stack.signUp();
    const tablet = await stack.signIn(rider.email);
    await ok(tablet.api('GET', '/me'));
    const [assigned, free] = [await rider.book(), await rider.book()];
    await stack.drive(assigned, 'ASSIGNED');
    const { reservations } = await refused(requestDeletion(rider), 409, 'FEE_CHANGED');
    assert.deepEqual(
      reservations.map(({ id }) => id),
      [assigned.id, free.id],
    );
    assert.equal((await rider.ride(free)).status, 'REQUESTED');

    await ok(requestDeletion(rider, { expectedFees: { [assigned.id]: assigned.fare.baseFare } }));
    for (const device of [rider, tablet]) await refused(device.api('GET', '/me'), 401, 'UNAUTHENTICATED');
    assert.deepEqual(await stack.money(assigned), ['captured 35.00']);
    assert.equal(await isStored(rider), false);
  });

  test('erasure waits for a ride on board, and signing in meanwhile starts afresh', async () => {
    const rider = await stack.signUp();
    const ride = await rider.book();
    await stack.drive(ride, 'ON_BOARD');
    await ok(requestDeletion(rider));
    await stack.drain();
    assert.equal(await isStored(rider), true);

    const again = await stack.signIn(rider.email);
    assert.equal(again.user.firstName, null);
    await refused(again.api('GET', `/reservations/${ride.id}`), 404, 'NOT_FOUND');
    await stack.drive(ride, 'COMPLETED');
    await stack.advance(DAY + MINUTE);
    assert.deepEqual([await isStored(rider), await isStored(again)], [false, true]);
    assert.deepEqual(await stack.money(ride), [`captured ${dollars(ride.fare.total)}`]);
  });

  test('a toll that follows a deletion is charged within its 24 hours', async () => {
    const { rider, ride, total } = await stack.booked({ events: ['COMPLETED'] });
    await ok(requestDeletion(rider));
    await stack.advance(23 * HOUR);
    await stack.drive(ride, { extras: [{ kind: 'TOLL', amount: 694 }] });
    assert.deepEqual(await stack.money(ride), [`captured ${total}`, 'captured 6.94']);
    await stack.advance(HOUR + MINUTE);
    assert.equal(await isStored(rider), false);
  });

  test('an erased ride that was never paid leaves its anonymous record', async () => {
    const { rider, ride } = await stack.booked();
    await stack.fault({ service: 'braintree', mode: 'decline', code: 'hard_declined' });
    await stack.drive(ride, 'COMPLETED');
    await ok(requestDeletion(rider));
    await stack.advance(29 * DAY + MINUTE);
    const records = stack.db.selectFrom('chargeRecords').select(['total', 'paid']);
    assert.deepEqual(await records.where('receiptNumber', '=', ride.charge.receiptNumber).execute(), [
      { total: ride.fare.total, paid: 0 },
    ]);
  });

  test("the log has request ids, the gateway's codes and programming errors' messages, without their values", async (t) => {
    const rider = await stack.signUp({ email: 'logged@example.com', nonce: 'fake-declines-on-sale-nonce' });
    const entryFor = ({ headers }) =>
      stack.logLines.map(JSON.parse).find(({ requestId }) => requestId === headers.get('x-request-id'));
    assert.equal(
      entryFor(await rider.confirm(await rider.quote())).error.cause.code,
      'processor_declined 2000',
    );

    const faults = [() => undefined.lat, () => (rider.email.lat = 1), () => Buffer.from(447400123456)];
    t.mock.method(stack.context.geocoder, 'search', () => faults.shift()());
    const message = async () => entryFor(await rider.api('GET', '/places/search?q=JFK')).error.message;
    assert.equal(await message(), "Cannot read properties of undefined (reading 'lat')");
    assert.equal(await message(), 'Cannot create property …');
    assert.match(await message(), /^The first argument must be [^]* Received …$/);
  });

  test('an unpaid debt does not hold erasure past 30 days', async () => {
    const rider = await stack.signUp();
    const ride = await rider.book();
    await stack.fault({ service: 'braintree', operation: 'sale', mode: 'decline' });
    await stack.drive(ride, { status: 'COMPLETED', extras: [{ kind: 'TOLL', amount: 650 }] });
    await ok(requestDeletion(rider));
    await stack.advance(28 * DAY);
    assert.equal(await isStored(rider), true);
    await stack.advance(DAY + HOUR);
    assert.equal(await isStored(rider), false);
  });
});
