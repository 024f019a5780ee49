import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { reconcileNow } from '../../../server/features/payments/reconcile.js';
import { DAY, HOUR } from '../../../src/shared/rules/limits.js';
import { backUp } from '../../support/backup.js';
import { eventually, ok, refused } from '../../support/clients.js';
import { connect, sell } from '../sandbox/support.js';
import { dollars, useStack } from '../../support/useStack.js';

describe('reconciliation', () => {
  const stack = useStack();
  const toll = (amount, sequence) => ({ extras: [{ kind: 'TOLL', amount }], sequence });
  const differenceOf = async ({ id }) =>
    (await stack.db.selectFrom('differences').select('kind').where('rideId', '=', id).executeTakeFirst())
      ?.kind;

  test('after a restore nothing moves until the ledger is adopted; then nothing is voided or charged again', async () => {
    const { rider, ride, total } = await stack.booked({ events: ['CONFIRMED'] });
    const restore = await backUp(stack, ride);
    await stack.drive(ride, { status: 'COMPLETED', ...toll(694, 2) });
    const ledger = [`captured ${total}`, 'captured 6.94'];

    await stack.fault({ service: 'braintree', operation: 'search', mode: 'refuse' });
    await restore();
    stack.setClock(stack.now() + HOUR / 2);
    await stack.runTimers();
    assert.equal((await rider.ride(ride)).status, 'CONFIRMED');
    await stack.heal();
    assert.deepEqual(await stack.money(ride), ledger);
    const { status, charge } = await rider.ride(ride);
    assert.deepEqual(
      [status, charge.paymentStatus, charge.total, charge.lines.at(-1).label],
      ['COMPLETED', 'CAPTURED', ride.fare.total + 694, 'Adjustment'],
    );

    await stack.drive(ride, { status: 'COMPLETED', ...toll(694, 2) });
    assert.deepEqual(await stack.money(ride), ledger);
    assert.deepEqual((await rider.ride(ride)).charge.lines.slice(5), [
      { kind: 'TOLL', label: 'Tolls', amount: 694 },
    ]);
    assert.deepEqual(
      (await stack.mail(rider.email))
        .slice(1)
        .map(({ subject }) => subject)
        .sort(),
      ['Your receipt'],
    );
  });

  test('a cancellation fee that was taken stays a cancellation fee', async () => {
    const { rider, ride, base } = await stack.booked();
    const restore = await backUp(stack, ride);
    await ok(rider.cancel(ride, base));
    await stack.drain();
    await restore();
    await stack.advance(DAY);
    const { status, cancelFee } = await rider.ride(ride);
    assert.deepEqual([status, cancelFee, await stack.money(ride)], ['CANCELLED', base, ['captured 35.00']]);
  });

  test("a correction's refund is neither taken back nor made again", async () => {
    const { rider, ride, total } = await stack.booked({
      events: [{ status: 'COMPLETED', ...toll(6940, 1) }],
    });
    await stack.advance(2 * HOUR);
    const restore = await backUp(stack, ride);
    await stack.drive(ride, toll(694, 2));
    await restore();
    await stack.drain();
    assert.equal((await rider.ride(ride)).charge.total, ride.fare.total + 694);
    await stack.drive(ride, toll(694, 2));
    assert.deepEqual(await stack.money(ride), [`captured ${total}`, 'captured 69.40', 'refunded 62.46']);
  });

  test("a distant ride's renewed hold is adopted, not placed again", async () => {
    const { ride, total, pickup } = await stack.booked({ lead: 20 * DAY });
    const restore = await backUp(stack, ride);
    await stack.travelTo(pickup - DAY);
    await restore();
    assert.deepEqual(await stack.money(ride), [`voided ${total}`, `authorized ${total}`]);
    await stack.drive(ride, 'COMPLETED');
    assert.deepEqual(await stack.money(ride), [`voided ${total}`, `captured ${total}`]);
  });

  test('a ride charged at the price of a lost edit is left alone, and reported until dispatch ends it', async () => {
    const { rider, ride, total } = await stack.booked({ events: ['CONFIRMED'] });
    const restore = await backUp(stack, ride);
    const { fare } = await ok(rider.edit(ride, { quoteId: (await rider.quote({ classCode: 'SUV' })).id }));
    await stack.drive(ride, 'COMPLETED');
    await restore();
    await stack.advance(DAY);
    assert.equal(await differenceOf(ride), 'RIDE_OPEN');
    await refused(rider.cancel(ride), 422, 'CANCEL_LOCKED');
    await stack.drive(ride, 'COMPLETED');
    await stack.advance(DAY);
    assert.deepEqual(await stack.money(ride), [`voided ${total}`, `captured ${dollars(fare.total)}`]);
    assert.deepEqual(
      [(await rider.ride(ride)).charge.total, await differenceOf(ride)],
      [fare.total, undefined],
    );
  });

  test("a hold for a ride that is not in the database is reported and left, and others' sales are passed over", async () => {
    const [sdk, ride] = [connect(stack.standIns).gateway, { id: crypto.randomUUID() }];
    const { transaction: hold } = await sell(sdk, { orderId: `${ride.id}-12345678`, amount: '50.00' });
    await sell(sdk, { orderId: 'shop-order-1' });
    const differences = async () =>
      await eventually(async () => (await reconcileNow(stack.context)).differences);
    assert.deepEqual(await differences(), [{ rideId: ride.id, kind: 'NO_RIDE' }]);
    assert.deepEqual(await stack.money(ride), ['authorized 50.00']);
    await sdk.transaction.void(hold.id);
    assert.deepEqual(await differences(), []);
  });

  test("the daily run finds refunds made in Braintree's panel, and does not charge them again", async () => {
    const { rider, ride, total } = await stack.booked({ events: ['COMPLETED'] });
    await stack.advance(40 * DAY);
    const [{ id }] = await stack.ledger(ride);
    const refunds = async () => {
      await stack.advance(DAY);
      const { charge } = await rider.ride(ride);
      return [charge.total, charge.paymentStatus, charge.refunds.map(({ amount }) => amount)];
    };
    await ok(stack.sandbox('POST', `/transactions/${id}/refund`, { amount: '20.00' }));
    assert.deepEqual(await refunds(), [ride.fare.total, 'CAPTURED', [2000]]);
    await connect(stack.standIns).gateway.transaction.refund(id, { orderId: 'goodwill' });
    assert.deepEqual(await refunds(), [ride.fare.total, 'REFUNDED', [2000, ride.fare.total - 2000]]);
    assert.deepEqual(await stack.money(ride), [`captured ${total}`, 'refunded 20.00']);
  });

  test('a capture that was given up and then landed is not taken for one that a restore forgot', async () => {
    const { rider, ride, total } = await stack.booked({ events: ['COMPLETED'] });
    await stack.travelTo(stack.now(), { freeze: true });
    await stack.fault({ service: 'braintree', operation: 'capture', mode: 'refuse', status: 504, times: 1 });
    await stack.drive(ride, toll(6940));
    await stack.drive(ride, toll(694));
    const sale = (await stack.ledger(ride)).find(({ status }) => status === 'authorized');
    await connect(stack.standIns).gateway.transaction.submitForSettlement(sale.id, '69.40');
    await reconcileNow(stack.context);
    await stack.advance(60_000);
    assert.equal((await rider.ride(ride)).charge.total, ride.fare.total + 694);
    assert.deepEqual(await stack.money(ride), [`captured ${total}`, 'voided 69.40', 'captured 6.94']);
  });

  test('a capture voided in the panel is a refund too', async () => {
    const { rider, ride, total } = await stack.booked({ events: ['COMPLETED'] });
    await connect(stack.standIns).gateway.transaction.void((await stack.ledger(ride))[0].id);
    for (const pause of [DAY, DAY]) await stack.advance(pause);
    assert.deepEqual(
      [(await rider.ride(ride)).charge.paymentStatus, await stack.money(ride)],
      ['REFUNDED', [`voided ${total}`]],
    );
  });

  test('the daily run finds a capture that later failed, and asks the rider for it', async () => {
    const { rider, ride, total } = await stack.booked({ events: ['COMPLETED'] });
    await stack.advance(3 * DAY);
    await ok(stack.sandbox('POST', `/transactions/${(await stack.ledger(ride))[0].id}/bounce`));
    await stack.advance(DAY);
    const { charge } = await rider.ride(ride);
    assert.deepEqual([charge.paymentStatus, charge.due], ['FAILED', ride.fare.total]);
    assert.equal((await stack.mail(rider.email)).at(-1).subject, 'Your ride needs another card');
    for (const pause of [HOUR, DAY]) await stack.advance(pause);
    assert.deepEqual(await stack.money(ride), [`settlement_declined ${total}`, `captured ${total}`]);
  });
});
