import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { DAY, HOUR, MINUTE } from '../../../src/shared/rules/limits.js';
import { eventually, ok, refused } from '../../support/clients.js';
import { HANEDA, TOKYO_STATION } from '../../support/places.js';
import { seedPastRides } from '../../support/seed.js';
import { dollars, useStack } from '../../support/useStack.js';

describe('booking', () => {
  const stack = useStack({ env: { BRAINTREE_TIMEOUT_MS: '2000' } });
  const list = (rider, scope, cursor) =>
    ok(rider.api('GET', `/reservations?scope=${scope}${cursor ? `&cursor=${cursor}` : ''}`));
  const withdraw = (rider, quote) => ok(rider.api('POST', `/quotes/${quote.id}/withdraw`));

  test('holds the quoted total, reaches dispatch, and is confirmed by its reply', async () => {
    const rider = await stack.signUp();
    const quote = await rider.quote({ classCode: 'SUV' });
    const ride = await ok(rider.confirm(quote, { passengers: 6, bags: 6, note: ' <b>& 東京 ' }));
    assert.deepEqual(
      [ride.status, ride.type, ride.charge.total, ride.charge.paymentStatus],
      ['REQUESTED', 'ON_DEMAND', quote.total, 'AUTHORIZED'],
    );
    assert.deepEqual(await stack.money(ride), [`authorized ${dollars(quote.total)}`]);

    const { ride: sent } = await ok(stack.sandbox('GET', `/dispatch/${ride.id}`));
    assert.deepEqual(
      [sent.classCode, sent.note, sent.passengerName, sent.passengerPhone],
      ['SUV', '<b>& 東京', 'Ada Lovelace', '+12125550123'],
    );
    await stack.drive(ride, 'CONFIRMED');
    assert.deepEqual(
      (await list(rider, 'upcoming')).reservations.map(({ status }) => status),
      ['CONFIRMED'],
    );
  });

  test('a Tokyo ride is stored in UTC beside its local time, and held in whole yen', async () => {
    const rider = await stack.signUp();
    const day = stack.ahead(3 * DAY).slice(0, 10);
    const ride = await rider.book({
      pickup: TOKYO_STATION,
      dropoff: HANEDA,
      pickupAt: `${day}T08:00:00+09:00`,
    });
    assert.deepEqual([ride.pickupLocal, ride.pickupTimezone], [`${day}T08:00`, 'Asia/Tokyo']);
    assert.equal(ride.pickupAt, `${stack.ahead(2 * DAY).slice(0, 10)}T23:00:00.000Z`);
    const [{ amount, merchantAccountId }] = await stack.ledger(ride);
    assert.deepEqual([amount, merchantAccountId], [String(ride.fare.total), 'premium_jpy']);
  });

  test('a quote books once, however often and however concurrently it is confirmed', async () => {
    const rider = await stack.signUp();
    const quote = await rider.quote({ pickupAt: stack.ahead(5 * HOUR) });
    const rides = await Promise.all(Array.from({ length: 20 }, () => ok(rider.confirm(quote))));
    await stack.advance(11 * MINUTE);
    rides.push(await ok(rider.confirm(quote)));
    assert.equal(new Set(rides.map(({ id }) => id)).size, 1);
    assert.deepEqual(await stack.money(rides[0]), [`authorized ${dollars(quote.total)}`]);
  });

  test('bookings made together do not share a fate', async () => {
    const riders = await Promise.all(
      [undefined, 'fake-declines-on-sale-nonce', undefined, undefined].map((nonce) =>
        stack.signUp({ nonce }),
      ),
    );
    const quotes = await Promise.all(riders.map((rider) => rider.quote()));
    const replies = await Promise.all(
      riders.map((rider, index) => rider.confirm(quotes[index], { bags: index === 2 ? 9 : index })),
    );
    assert.deepEqual(
      replies.map(({ status }) => status),
      [200, 402, 422, 200],
    );
    assert.deepEqual([replies[3].body.userId, replies[3].body.bags], [riders[3].user.id, 3]);
  });

  test('an expired quote, or one whose pickup has come too near, is refused', async () => {
    const rider = await stack.signUp();
    const [now, soon] = [await rider.quote(), await rider.quote({ pickupAt: stack.ahead(62 * MINUTE) })];
    await stack.advance(3 * MINUTE);
    await refused(rider.confirm(soon), 422, 'PICKUP_TOO_SOON');
    await stack.advance(7 * MINUTE + 1000);
    await refused(rider.confirm(now), 409, 'QUOTE_EXPIRED');
  });

  test('too many passengers or bags, or a long note, is refused before any hold', async () => {
    const rider = await stack.signUp();
    const quote = await rider.quote();
    await refused(rider.confirm(quote, { passengers: 4 }), 422, 'TOO_MANY_PASSENGERS');
    await refused(rider.confirm(quote, { passengers: 0 }), 422, 'TOO_FEW_PASSENGERS');
    await refused(rider.confirm(quote, { bags: 4 }), 422, 'TOO_MANY_BAGS');
    await refused(rider.confirm(quote, { bags: null }), 422, 'INVALID');
    await refused(rider.confirm(quote, { note: 'x'.repeat(251) }), 422, 'NOTE_TOO_LONG');
    assert.deepEqual(await stack.money(quote), []);
  });

  test('a declined card makes no ride, and the quote still books with another', async () => {
    const rider = await stack.signUp({ nonce: 'fake-declines-on-sale-nonce' });
    const quote = await rider.quote();
    assert.equal(
      (await refused(rider.confirm(quote), 402, 'CARD_DECLINED')).message,
      'Card declined, choose another method',
    );
    assert.deepEqual((await list(rider, 'upcoming')).reservations, []);
    await ok(rider.confirm(quote, { paymentMethodId: (await rider.addCard()).id }));
  });

  test('a gateway that is down is not a decline, and its return can be seen', async () => {
    const rider = await stack.signUp();
    const quote = await rider.quote();
    await stack.fault({ service: 'braintree', mode: 'refuse' });
    await refused(rider.confirm(quote), 503, 'PAYMENTS_UNAVAILABLE');
    await refused(rider.api('GET', '/payments/status'), 503, 'PAYMENTS_UNAVAILABLE');
    await stack.heal();
    await ok(rider.api('GET', '/payments/status'));
    await ok(rider.confirm(quote));
  });

  for (const [mishap, fault] of [
    ['whose reply was lost', { mode: 'lose' }],
    ['that lands after the timeout', { mode: 'stall', ms: 3000 }],
  ]) {
    test(`a hold ${mishap} is voided, never turned into a ride`, async () => {
      const rider = await stack.signUp();
      const quote = await rider.quote();
      await stack.fault({ service: 'braintree', operation: 'sale', times: 1, ...fault });
      await refused(rider.confirm(quote), 503, 'PAYMENTS_UNAVAILABLE');
      await eventually(async () =>
        assert.deepEqual(await stack.money(quote), [`voided ${dollars(quote.total)}`]),
      );
      assert.deepEqual((await list(rider, 'upcoming')).reservations, []);
    });
  }

  test('withdrawing a quote waits for a Confirm under way, and bars one that comes later', async () => {
    const rider = await stack.signUp();
    const [underWay, delayed] = [await rider.quote(), await rider.quote()];
    await stack.fault({ service: 'braintree', operation: 'sale', mode: 'stall', ms: 800, times: 1 });
    const confirming = ok(rider.confirm(underWay));
    await stack.atGateway(underWay);
    assert.equal((await withdraw(rider, underWay)).reservation.id, (await confirming).id);

    assert.deepEqual(await withdraw(rider, delayed), { reservation: null });
    await refused(rider.confirm(delayed), 409, 'QUOTE_USED');
  });

  for (const [what, remove] of [
    ['card', (rider) => rider.api('DELETE', `/me/payment-methods/${rider.card.id}`)],
    ['account', (rider) => rider.api('POST', '/me/deletion')],
  ]) {
    test(`a Confirm whose ${what} goes while the gateway answers leaves no ride and no hold`, async () => {
      const rider = await stack.signUp();
      const quote = await rider.quote();
      await stack.fault({ service: 'braintree', operation: 'delete', mode: 'stall', ms: 1500, times: 1 });
      await stack.fault({ service: 'braintree', operation: 'sale', mode: 'stall', ms: 1000, times: 1 });
      const confirming = rider.confirm(quote);
      await stack.atGateway(quote);
      await ok(remove(rider));
      await refused(confirming, 404, 'NOT_FOUND');
      assert.deepEqual(await stack.money(quote), [`voided ${dollars(quote.total)}`]);
      assert.deepEqual(
        await stack.db.selectFrom('rides').select('id').where('id', '=', quote.id).execute(),
        [],
      );
    });
  }

  test('rides under way are upcoming, soonest first; past ones page by when they ended, without gap or repeat', async () => {
    const rider = await stack.signUp();
    const later = await rider.book({ pickupAt: stack.ahead(3 * HOUR) });
    const [underWay, cancelled, missed] = [await rider.book(), await rider.book(), await rider.book()];
    await stack.drive(underWay, 'ON_BOARD');
    await stack.drive(missed, 'NO_SHOW');
    await ok(rider.cancel(cancelled));
    await seedPastRides(stack.db, rider.user.id, 58);
    assert.deepEqual(
      (await list(rider, 'upcoming')).reservations.map(({ id }) => id),
      [underWay.id, later.id],
    );

    const first = await list(rider, 'past');
    const second = await list(rider, 'past', first.nextCursor);
    const past = [...first.reservations, ...second.reservations];
    assert.equal(second.nextCursor, null);
    assert.equal(new Set(past.map(({ id }) => id)).size, 60);
    assert.deepEqual(
      past.slice(0, 2).map(({ status }) => status),
      ['CANCELLED', 'NO_SHOW'],
    );
    const endings = past.map(({ timeline, status }) => timeline[status]);
    assert.deepEqual(endings, endings.toSorted().reverse());
  });
});
