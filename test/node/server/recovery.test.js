import { sql } from 'kysely';
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { DAY, HOUR, MINUTE, SECOND } from '../../../src/shared/rules/limits.js';
import { eventually, ok, refused } from '../../support/clients.js';
import { dollars, useStack } from '../../support/useStack.js';

describe('a gateway in trouble', () => {
  const stack = useStack();
  const gatewayFault = (fault) => stack.fault({ service: 'braintree', ...fault });
  const toll = (amount, sequence) => ({ extras: [{ kind: 'TOLL', amount }], sequence });
  const captures = async (ride) =>
    (await stack.money(ride)).filter((entry) => /^(captured|authorized|refunded)/.test(entry));

  /** The clock moves in steps, and stands still between them. */
  async function pass(ms, step) {
    for (let passed = 0; passed < ms; passed += step)
      await stack.travelTo(stack.now() + step, { freeze: true });
  }

  for (const [trouble, faults] of [
    ['are refused', [{ operation: 'sale', mode: 'refuse' }]],
    ['fail with no word of their outcome', [{ operation: 'sale', mode: 'refuse', status: 500 }]],
    [
      'lose their replies, and cannot be searched for',
      [
        { operation: 'sale', mode: 'lose' },
        { operation: 'search', mode: 'refuse' },
      ],
    ],
  ]) {
    test(`while sales ${trouble}, a toll is tried at a slowing pace, and paid once within 90 s of recovery`, async () => {
      const [{ ride, total }, other] = [await stack.booked(), await stack.booked()];
      for (const fault of faults) await gatewayFault(fault);
      await stack.travelTo(stack.now(), { freeze: true });
      await stack.drive(ride, { status: 'COMPLETED', ...toll(694) });
      await pass(MINUTE, 2 * SECOND);
      const first = await stack.gatewayCalls(ride);
      assert.ok(first.sale - 1 <= 6 && (first.search ?? 0) <= 7, JSON.stringify(first));
      await pass(3 * MINUTE, 10 * SECOND);
      assert.ok((await stack.gatewayCalls(ride)).sale - first.sale <= 3);

      await stack.drive(other.ride, 'COMPLETED');
      assert.deepEqual(await stack.money(other.ride), [`captured ${other.total}`]);
      await stack.heal();
      await pass(90 * SECOND, 10 * SECOND);
      assert.deepEqual(await captures(ride), [`captured ${total}`, 'captured 6.94']);
    });
  }

  test('a hold whose reply is lost is found and used, not placed again', async () => {
    const { ride, total } = await stack.booked();
    await gatewayFault({ operation: 'sale', mode: 'lose' });
    await stack.drive(ride, { status: 'COMPLETED', ...toll(694) });
    assert.deepEqual(await stack.money(ride), [`captured ${total}`, 'captured 6.94']);
  });

  test('no hold starts beside one whose outcome is unknown', async () => {
    const rider = await stack.signUp();
    const quote = await rider.quote();
    await gatewayFault({ operation: 'sale', mode: 'refuse', status: 504, times: 1 });
    for (let tries = 0; tries < 3; tries += 1)
      await refused(rider.confirm(quote), 503, 'PAYMENTS_UNAVAILABLE');
    assert.equal((await stack.gatewayCalls(quote)).sale, 1);
    await stack.advance(71 * SECOND);
    await ok(rider.confirm(quote));
  });

  test('a server that has lost its lease commits nothing, and its hold is voided', async () => {
    const rider = await stack.signUp();
    const quote = await rider.quote();
    await gatewayFault({ operation: 'sale', mode: 'stall', ms: 1500, times: 1 });
    const confirming = rider.confirm(quote);
    await stack.atGateway(quote);
    const taken = { lease: crypto.randomUUID(), leaseUntil: sql`now()` };
    await stack.db.updateTable('gatewayCalls').set(taken).where('rideId', '=', quote.id).execute();
    await refused(confirming, 503, 'PAYMENTS_UNAVAILABLE');
    await stack.advance(10 * SECOND);
    assert.deepEqual(await stack.money(quote), [`voided ${dollars(quote.total)}`]);
    await refused(rider.api('GET', `/reservations/${quote.id}`), 404, 'NOT_FOUND');
  });

  test('a booking whose row cannot be written fails alone', async (t) => {
    await sql`alter table rides add constraint bad check (record #>> '{details,note}' <> 'bad')`.execute(
      stack.db,
    );
    t.after(() => sql`alter table rides drop constraint bad`.execute(stack.db));
    const rider = await stack.signUp();
    const quotes = await Promise.all([1, 2, 3].map(() => rider.quote()));
    const replies = await Promise.all(
      ['', 'bad', ''].map((note, index) => rider.confirm(quotes[index], { note })),
    );
    assert.deepEqual(
      replies.map(({ status }) => status),
      [200, 500, 200],
    );
    assert.deepEqual(await stack.money(quotes[1]), [`voided ${dollars(quotes[1].total)}`]);
  });

  test('a toll, its correction and the completion arriving as 1, 3, 2 end in the corrected toll', async () => {
    const { rider, ride, total } = await stack.booked({ events: [] });
    await stack.drive(ride, toll(6940, 1), { status: 'COMPLETED', sequence: 3 });
    await stack.drive(ride, toll(694, 2));
    assert.deepEqual(await stack.money(ride), [`captured ${total}`, 'voided 69.40', 'captured 6.94']);
    const { charge } = await rider.ride(ride);
    assert.deepEqual(
      [charge.total, charge.refunds, charge.payments.map(({ amount }) => amount)],
      [ride.fare.total + 694, [], [ride.fare.total, 694]],
    );
  });

  async function settledToll() {
    const booked = await stack.booked();
    await stack.drive(booked.ride, { status: 'COMPLETED', ...toll(6940) });
    await stack.advance(2 * HOUR);
    return booked;
  }

  for (const [how, faults] of [
    ['', []],
    [', once, though the reply is lost', [{ operation: 'refund', mode: 'lose' }]],
  ]) {
    test(`a toll lowered after settlement is refunded${how}`, async () => {
      const { rider, ride, total } = await settledToll();
      for (const fault of faults) await gatewayFault(fault);
      await stack.drive(ride, toll(694));
      await stack.advance(2 * DAY);
      assert.deepEqual(await stack.money(ride), [`captured ${total}`, 'captured 69.40', 'refunded 62.46']);
      const { charge } = await rider.ride(ride);
      assert.deepEqual(
        [charge.total, charge.paymentStatus, charge.refunds.map(({ amount, kind }) => [amount, kind])],
        [ride.fare.total + 694, 'CAPTURED', [[6246, 'CORRECTION']]],
      );
    });
  }

  test('a toll sold together with the fare is refunded once that has settled', async () => {
    const { ride } = await stack.booked();
    await gatewayFault({ operation: 'capture', mode: 'decline', times: 1 });
    await stack.drive(ride, { status: 'COMPLETED', ...toll(6940) });
    await stack.drive(ride, toll(694));
    const together = `captured ${dollars(ride.fare.total + 6940)}`;
    assert.deepEqual(await captures(ride), [together]);
    await stack.advance(HOUR + MINUTE);
    assert.deepEqual(await captures(ride), [together, 'refunded 62.46']);
  });

  test('a refund that is refused for good is not tried again, and is reported', async () => {
    const { ride } = await settledToll();
    await gatewayFault({ operation: 'refund', mode: 'decline', code: '91547' });
    await stack.drive(ride, toll(694));
    await stack.advance(2 * DAY);
    assert.equal((await stack.gatewayCalls(ride)).refund, 1);
    assert.deepEqual(await stack.db.selectFrom('differences').select(['rideId', 'kind']).execute(), [
      { rideId: ride.id, kind: 'REFUND_REFUSED' },
    ]);
  });

  test('a toll that the operator refunded in the panel is not refunded again when dispatch withdraws it', async () => {
    const { ride, total } = await settledToll();
    await ok(stack.sandbox('POST', `/transactions/${(await stack.ledger(ride))[1].id}/refund`, {}));
    await stack.drive(ride, toll(0));
    await stack.advance(DAY);
    assert.deepEqual(await stack.money(ride), [`captured ${total}`, 'captured 69.40', 'refunded 69.40']);
    const row = await stack.db
      .selectFrom('rides')
      .select('settled')
      .where('id', '=', ride.id)
      .executeTakeFirst();
    assert.deepEqual(row, { settled: true });
  });

  test("a capture that the operator's account refuses keeps its hold, and asks nothing of the rider", async () => {
    const { rider, ride, total } = await stack.booked();
    await gatewayFault({ operation: 'capture', mode: 'decline', code: '91514' });
    await stack.drive(ride, 'COMPLETED');
    await stack.advance(MINUTE);
    assert.deepEqual(
      [await stack.money(ride), (await rider.ride(ride)).charge.paymentStatus],
      [[`authorized ${total}`], 'AUTHORIZED'],
    );
    await stack.heal();
    await stack.advance(MINUTE);
    assert.deepEqual(await stack.money(ride), [`captured ${total}`]);
  });

  test('rides whose captures stall hold up no other', async () => {
    const rider = await stack.signUp();
    const stalled = await Promise.all(Array.from({ length: 40 }, () => rider.book()));
    const { ride, total } = await stack.booked();
    for (const { id } of stalled)
      await gatewayFault({ operation: 'capture', mode: 'stall', ms: 8000, ride: id });
    for (const each of [...stalled, ride]) await ok(stack.dispatch(each, { status: 'COMPLETED' }));
    await eventually(async () => assert.match((await stack.ledger(ride))[0].status, /submitted/));
    assert.deepEqual(
      [(await stack.ledger(stalled[0]))[0].status, (await stack.ledger(ride))[0].amount],
      ['authorized', total],
    );
  });
});
