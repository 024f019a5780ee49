import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { DAY, HOUR } from '../../../src/shared/rules/limits.js';
import { ok, refused } from '../../support/clients.js';
import { connect } from '../sandbox/support.js';
import { HANEDA, TOKYO_STATION } from '../../support/places.js';
import { dollars, useStack } from '../../support/useStack.js';

describe('what is held', () => {
  const stack = useStack();
  const gatewayFault = (fault) => stack.fault({ service: 'braintree', ...fault });
  const toll = (amount) => ({ extras: [{ kind: 'TOLL', amount }] });
  const notices = async (rider) => (await stack.mail(rider.email)).slice(1).map(({ subject }) => subject);

  /** As if the markets file had been changed and the server restarted. */
  function changeNewYork(t, changes) {
    const market = stack.context.markets.find(({ id }) => id === 'new-york');
    const before = { ...market };
    Object.assign(market, changes);
    t.after(() => Object.assign(market, before));
  }

  test('paying a failed toll holds the toll, not the fare', async () => {
    const { rider, ride, total } = await stack.booked();
    await gatewayFault({ operation: 'sale', mode: 'decline', times: 1 });
    await stack.drive(ride, { status: 'COMPLETED', ...toll(650) });
    assert.equal((await rider.ride(ride)).charge.due, 650);
    const amex = await rider.addCard('fake-valid-amex-nonce');
    await gatewayFault({ operation: 'capture', mode: 'refuse' });
    await ok(rider.edit(ride, { paymentMethodId: amex.id }));
    assert.deepEqual(await stack.money(ride), [
      `captured ${total}`,
      'processor_declined 6.50',
      'authorized 6.50',
    ]);
  });

  test('an edit at the same price keeps its hold, unless that would lapse before the new pickup', async () => {
    const { rider, ride, total } = await stack.booked({ lead: 7 * DAY - HOUR, events: ['CONFIRMED'] });
    const moveTo = async (lead) =>
      ok(rider.edit(ride, { quoteId: (await rider.quote({ pickupAt: stack.ahead(lead) })).id }));
    await moveTo(6 * DAY);
    assert.deepEqual(await stack.money(ride), [`authorized ${total}`]);
    await stack.advance(4 * DAY);
    await moveTo(5 * DAY);
    assert.deepEqual(await stack.money(ride), [`voided ${total}`, `authorized ${total}`]);
  });

  test('an edit to another merchant account replaces the hold, though the amount is the same', async (t) => {
    const { rider, ride, total } = await stack.booked({ events: ['CONFIRMED'] });
    changeNewYork(t, { merchantAccountId: 'premium_gbp', currency: 'GBP' });
    await ok(rider.edit(ride, { quoteId: (await rider.quote()).id }));
    assert.deepEqual(await stack.money(ride), [`voided ${total}`, `authorized ${total}`]);
    assert.equal((await stack.ledger(ride))[1].merchantAccountId, 'premium_gbp');
  });

  test('a hold that comes back in the wrong currency is voided, and books nothing', async (t) => {
    changeNewYork(t, { merchantAccountId: 'premium_gbp' });
    const rider = await stack.signUp();
    const quote = await rider.quote();
    await refused(rider.confirm(quote), 503, 'PAYMENTS_UNAVAILABLE');
    assert.deepEqual(await stack.money(quote), [`voided ${dollars(quote.total)}`]);
    assert.match(stack.logLines.join(), /WRONG_CURRENCY for market new-york/);
  });

  /** A capture is refused, its hold cannot be voided for an hour, and meanwhile the capture goes through after all. */
  async function capturedLate() {
    const booked = await stack.booked();
    await gatewayFault({ operation: 'capture', mode: 'decline', times: 1 });
    await gatewayFault({ operation: 'void', mode: 'refuse' });
    await stack.drive(booked.ride, 'COMPLETED');
    const [{ id }] = await stack.ledger(booked.ride);
    await connect(stack.standIns).gateway.transaction.submitForSettlement(id, booked.total);
    await stack.advance(HOUR + 1000);
    await stack.heal();
    return { ...booked, id };
  }

  test('a capture that went through late is recorded, and the fare is not taken again', async () => {
    const { rider, ride, total } = await capturedLate();
    await stack.advance(2 * 60_000);
    assert.deepEqual(await stack.money(ride), [`captured ${total}`]);
    assert.equal((await rider.ride(ride)).charge.paymentStatus, 'CAPTURED');
  });

  test('and it is never recorded twice', async () => {
    const { rider, ride, total, id } = await capturedLate();
    const first = await stack.db
      .selectFrom('gatewayCalls')
      .selectAll()
      .where('transactionId', '=', id)
      .where('kind', '=', 'void')
      .executeTakeFirst();
    await stack.db
      .insertInto('gatewayCalls')
      .values({ ...first, id: crypto.randomUUID() })
      .execute();
    await stack.advance(2 * 60_000);
    assert.deepEqual(
      (await rider.ride(ride)).charge.payments.map(({ amount }) => amount),
      [ride.fare.total],
    );
    assert.deepEqual(await stack.money(ride), [`captured ${total}`]);
  });

  for (const [code, status, problem, isCardAtFault, isRetried] of [
    ['soft_declined', 402, 'CARD_DECLINED', true, true],
    ['hard_declined', 402, 'CARD_DECLINED', true, false],
    ['91517', 402, 'CARD_NOT_SUPPORTED', true, false],
    ['91577', 402, 'CARD_NOT_SUPPORTED', true, false],
    ['91514', 503, 'PAYMENTS_UNAVAILABLE', false, true],
    ['application_incomplete', 503, 'PAYMENTS_UNAVAILABLE', false, true],
    ['failed', 503, 'PAYMENTS_UNAVAILABLE', false, true],
  ]) {
    test(`${code} is a known outcome: ${problem}, ${isRetried ? 'tried again later' : 'never tried again'}`, async () => {
      const { rider, ride } = await stack.booked();
      const quote = await rider.quote();
      await gatewayFault({ operation: 'sale', mode: 'decline', code });
      await refused(rider.confirm(quote), status, problem);
      await stack.drive(ride, { status: 'COMPLETED', ...toll(650) });
      assert.deepEqual(await stack.gatewayCalls(quote), { sale: 1 });
      assert.equal((await rider.ride(ride)).charge.paymentStatus, isCardAtFault ? 'FAILED' : 'AUTHORIZED');
      assert.deepEqual(
        (await notices(rider)).sort(),
        [...(isCardAtFault ? ['Your ride needs another card'] : []), 'Your receipt'].sort(),
      );
      const logged = stack.logLines.map(JSON.parse).find(({ rideId }) => rideId === ride.id);
      assert.match(logged.code, new RegExp(code.replace(/^(soft|hard)/, 'processor')));

      await stack.heal();
      await stack.advance(HOUR);
      assert.equal((await rider.ride(ride)).charge.paymentStatus, isRetried ? 'CAPTURED' : 'FAILED');
    });
  }

  test('American Express is not taken in yen, and another card is asked for', async () => {
    const rider = await stack.signUp({ nonce: 'fake-valid-amex-nonce' });
    await refused(
      rider.confirm(await rider.quote({ pickup: TOKYO_STATION, dropoff: HANEDA })),
      402,
      'CARD_NOT_SUPPORTED',
    );
  });
});
