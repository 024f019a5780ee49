import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { DAY, HOUR, MINUTE } from '../../../src/shared/rules/limits.js';
import { eventually, ok } from '../../support/clients.js';
import { useBills } from '../../support/useBills.js';

const STALL_MS = 4000;

describe('refunds in trouble', () => {
  const stack = useBills({ BRAINTREE_TIMEOUT_MS: '1000' });
  const refundFault = (ride, fault) =>
    stack.fault({ service: 'braintree', operation: 'refund', ride: ride.id, ...fault });
  const refundsAt = async (ride) => (await stack.money(ride)).filter((each) => each.startsWith('refunded'));

  async function settledRide() {
    const booked = await stack.booked({ events: ['COMPLETED'] });
    await stack.settle();
    return booked;
  }

  for (const takesKeys of [true, false]) {
    test(`a stalled refund is made once though the clock steps, on an account ${takesKeys ? 'with' : 'without'} request keys`, async () => {
      const { rider, ride } = await settledRide();
      if (!takesKeys) await refundFault(ride, { mode: 'decline', code: '915231' });
      await refundFault(ride, { mode: 'stall', ms: STALL_MS, times: 1 });
      const landed = sleep(STALL_MS + 1500);
      await (await stack.desk()).act(ride, 'refund', { amount: '10' });
      await stack.atGateway(ride);
      for (let steps = 0; steps < 3; steps += 1) {
        stack.setClock(stack.now() + 11 * MINUTE);
        await stack.drain();
      }
      await landed;
      await stack.advance(HOUR);
      assert.deepEqual(await refundsAt(ride), ['refunded 10.00']);
      await stack.assertPaid({ rider, ride }, ride.fare.total - 1000);
    });
  }

  test('a request that never arrived is sent again at once under its key, and without keys after ten minutes', async () => {
    const [keyed, keyless] = [await settledRide(), await settledRide()];
    await refundFault(keyless.ride, { mode: 'decline', code: '915231' });
    for (const { ride } of [keyed, keyless]) {
      await refundFault(ride, { mode: 'refuse', status: 504, times: 1 });
      await stack.act(ride, 'refund', { amount: '10' });
    }
    await stack.advance(9 * MINUTE);
    assert.deepEqual([await refundsAt(keyed.ride), await refundsAt(keyless.ride)], [['refunded 10.00'], []]);
    for (const pause of [2 * MINUTE, MINUTE]) await stack.advance(pause);
    assert.deepEqual(await refundsAt(keyless.ride), ['refunded 10.00']);
  });

  test('one that never gets an answer reaches the desk, but cannot be marked as repaid while it may land', async () => {
    const { ride } = await settledRide();
    await refundFault(ride, { mode: 'refuse', status: 504 });
    await stack.act(ride, 'refund', { amount: '10' });
    for (let tries = 0; tries < 5; tries += 1) await stack.advance(2 * MINUTE);
    assert.equal(await stack.isListed('REFUND_FAILED', ride.reference), true);
    const desk = await stack.desk();
    assert.match((await desk.submit(await desk.review(ride, 'repaid'))).text, /may yet reach the card/);
  });

  test("one that is refused, and then made in Braintree's panel, is not made again", async () => {
    const booked = await settledRide();
    await stack.decline(booked.ride, 'refund', { code: '915201' });
    await stack.act(booked.ride, 'refund', { amount: '10' });
    await ok(
      stack.sandbox('POST', `/transactions/${(await stack.ledger(booked.ride))[0].id}/refund`, {
        amount: '10.00',
      }),
    );
    await stack.advance(DAY);
    await stack.heal();
    await stack.assertPaid(booked, booked.ride.fare.total - 1000);
    assert.equal(await stack.isListed('REFUND_FAILED', booked.ride.reference), false);
  });

  test('a line goes back in one piece, though goodwill has taken a share of it', async () => {
    const booked = await settledRide();
    await stack.act(booked.ride, 'refund', { amount: '100' });
    await stack.act(booked.ride, 'refund', { for: 'GRATUITY', amount: '10' });
    const { refunds } = (await booked.rider.ride(booked.ride)).charge;
    assert.deepEqual(
      refunds.map(({ amount }) => amount),
      [10_000, 1000],
    );
  });

  test('one that is repaid another way stays on the receipt, with an email and a credit note', async () => {
    const { rider, ride } = await settledRide();
    await stack.decline(ride, 'refund', { code: '91547' });
    await stack.act(ride, 'refund', { amount: '10' });
    await stack.act(ride, 'repaid');
    await stack.heal();
    await stack.advance(DAY);
    const { label, value } = (await stack.receipt(rider, ride)).payments.at(-1);
    assert.deepEqual(
      [label.split(',')[0], value, await refundsAt(ride)],
      ['Repaid another way', '-$10.00', []],
    );
    assert.match(
      (await stack.mailAbout(rider, ride)).at(-1).text,
      /we have repaid \$10\.00 another way[^]*Credit note CN-/,
    );
    const refunds = async (file) => (await stack.rows(file, ride)).map(({ refund }) => refund);
    assert.deepEqual([await refunds('export'), await refunds('documents')], [['0.00'], ['0.00', '10.00']]);
  });

  test('one that keeps failing outlives its rider on the desk, naming nobody, until it is repaid', async () => {
    const { rider, ride } = await settledRide();
    await stack.decline(ride, 'refund', { code: '915201' });
    await stack.act(ride, 'refund', { amount: '10' });
    await ok(rider.api('POST', '/me/deletion'));
    await stack.advance(29 * DAY + MINUTE);
    await eventually(async () =>
      assert.deepEqual(
        await stack.db.selectFrom('users').select('id').where('id', '=', rider.user.id).execute(),
        [],
      ),
    );
    const debts = JSON.stringify(await stack.db.selectFrom('debts').selectAll().execute());
    for (const detail of [rider.email, rider.user.id, ride.id, 'Lovelace', 'Plaza'])
      assert.ok(!debts.includes(detail), detail);

    const desk = await stack.desk();
    const page = await desk.open('/desk');
    assert.ok(page.text.includes(`$10.00 is still owed on receipt ${ride.charge.receiptNumber}`), page.text);
    const form = await desk.open(/href="(\/desk\/debts\/[^"]*)"/.exec(page.html)[1]);
    const [mine, theirs] = [
      await desk.submit(form, { reason: 'By transfer' }),
      await desk.submit(form, { reason: 'Again' }),
    ];
    assert.deepEqual([(await desk.submit(mine)).status, (await desk.submit(theirs)).status], [200, 409]);
    assert.equal(await stack.isListed('DEBT', ride.charge.receiptNumber), false);
    const [invoice, note, ...others] = await stack.rows('documents', ride);
    assert.deepEqual([note.cites, note.refund, others], [invoice.number, '10.00', []]);
  });
});
