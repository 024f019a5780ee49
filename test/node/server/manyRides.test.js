import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { DAY, HOUR, LIMITS, MINUTE } from '../../../src/shared/rules/limits.js';
import { ok, refused } from '../../support/clients.js';
import { seedUpcomingRides } from '../../support/seed.js';
import { useStack } from '../../support/useStack.js';

describe('a rider with very many upcoming rides', () => {
  const stack = useStack();
  const ridesOf = async ({ user }) =>
    (await stack.db.selectFrom('rides').select('record').where('userId', '=', user.id).execute()).map(
      ({ record }) => record,
    );

  test('can remove their card; a removal that stops part of the way says what was done', async () => {
    const rider = await stack.signUp();
    const held = [];
    while (held.length < 70) {
      if (held.length === 50) await stack.advance(MINUTE);
      held.push(await rider.book({ pickupAt: stack.ahead(5 * HOUR + held.length * MINUTE) }));
    }
    await seedUpcomingRides(stack.db, rider, 30, stack.now() + 20 * DAY);
    const amex = await rider.addCard('fake-valid-amex-nonce');
    const remove = () => rider.api('DELETE', `/me/payment-methods/${rider.card.id}?replacementId=${amex.id}`);

    await stack.fault({
      service: 'braintree',
      operation: 'sale',
      mode: 'decline',
      ride: held[1].id,
      times: 1,
    });
    const { moved, reservations } = await refused(remove(), 402, 'CARD_DECLINED');
    assert.deepEqual([moved, reservations.length, reservations[0].id], [8, 92, held[1].id]);
    await ok(remove());
    assert.ok((await ridesOf(rider)).every(({ payment }) => payment.methodId === amex.id));
    await stack.drain();
    const holds = (await ok(stack.sandbox('GET', '/transactions'))).filter(
      ({ status }) => status === 'authorized',
    );
    assert.deepEqual(
      holds.map(({ last4 }) => last4),
      held.map(() => '0005'),
    );
  });

  test('at the limit, is refused another, can save their profile, and can delete their account', async () => {
    const rider = await stack.signUp();
    await seedUpcomingRides(stack.db, rider, LIMITS.upcomingRides, stack.now() + 20 * DAY);
    await refused(rider.confirm(await rider.quote()), 422, 'TOO_MANY_RIDES');

    await Promise.all(
      Array.from({ length: 20 }, (_, index) => ok(rider.api('PATCH', '/me', { firstName: `Ada ${index}` }))),
    );
    await stack.drain();
    const { firstName } = await ok(rider.api('GET', '/me'));
    const rides = await ridesOf(rider);
    const sent = await ok(stack.sandbox('GET', '/dispatch'));
    assert.equal(
      sent.filter(({ ride }) => ride?.passengerName === `${firstName} Lovelace`).length,
      rides.length,
    );

    await ok(
      rider.api('POST', '/me/deletion', { expectedFees: Object.fromEntries(rides.map(({ id }) => [id, 0])) }),
    );
    assert.ok((await ridesOf(rider)).every(({ status }) => status === 'CANCELLED'));
  });
});
