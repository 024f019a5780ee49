import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { QUOTAS } from '../../../server/platform/limits.js';
import { DAY, HOUR, LIMITS, MINUTE } from '../../../src/shared/rules/limits.js';
import { fromNewNetwork, ok, refused } from '../../support/clients.js';
import { useStack } from '../../support/useStack.js';

describe('cards', () => {
  const stack = useStack();
  const tokensOf = async (rider) => (
    await stack.drain(),
    (await ok(stack.sandbox('GET', '/vault'))).find(({ customerId }) => customerId === rider.user.id)
      ?.tokens ?? []
  );
  const remove = (rider, card, replacement) =>
    rider.api(
      'DELETE',
      `/me/payment-methods/${card.id}${replacement ? `?replacementId=${replacement.id}` : ''}`,
    );
  const toll = { extras: [{ kind: 'TOLL', amount: 694 }] };

  test('the first is the default, a bad one is refused, and there is a limit', async () => {
    const rider = await stack.signUp();
    const add = (nonce) => rider.api('POST', '/me/payment-methods', { nonce });
    assert.deepEqual(Object.keys(rider.card).sort(), [
      'brand',
      'expMonth',
      'expYear',
      'id',
      'isDefault',
      'last4',
      'userId',
    ]);
    await refused(add('fake-processor-declined-visa-nonce'), 402, 'CARD_NOT_ACCEPTED');
    const second = await rider.addCard('fake-valid-amex-nonce');
    assert.deepEqual([rider.card.isDefault, second.isDefault], [true, false]);
    await ok(rider.api('POST', `/me/payment-methods/${second.id}/default`));
    assert.equal((await ok(rider.api('GET', '/me'))).defaultPaymentMethodId, second.id);
    await Promise.all(
      Array.from({ length: LIMITS.cards }, async (_, index) => add(await stack.typedCard(2040 + index))),
    );
    await refused(add('fake-valid-mastercard-nonce'), 422, 'TOO_MANY_CARDS');
    assert.equal((await ok(rider.api('GET', '/me/payment-methods'))).paymentMethods.length, LIMITS.cards);
  });

  test('removing a card in use names its rides and moves them; receipts stay whole', async () => {
    const { rider, ride: finished } = await stack.booked();
    await stack.drive(finished, 'COMPLETED');
    const receipt = await rider.ride(finished);
    const open = await rider.book();
    const [amex, bad] = [
      await rider.addCard('fake-valid-amex-nonce'),
      await rider.addCard('fake-declines-on-sale-nonce'),
    ];
    const remove = (query = '') => rider.api('DELETE', `/me/payment-methods/${rider.card.id}${query}`);

    assert.deepEqual(
      (await refused(remove(), 409, 'CARD_IN_USE')).reservations.map(({ id }) => id),
      [open.id],
    );
    await refused(remove(`?replacementId=${bad.id}`), 402, 'CARD_DECLINED');
    const { paymentMethods } = await ok(remove(`?replacementId=${amex.id}`));
    assert.deepEqual(
      paymentMethods.map(({ id, isDefault }) => [id, isDefault]),
      [
        [amex.id, true],
        [bad.id, false],
      ],
    );
    assert.equal((await rider.ride(open)).paymentMethodId, amex.id);
    assert.deepEqual(await rider.ride(finished), receipt);
    await stack.drain();
    const vault = await ok(stack.sandbox('GET', '/vault'));
    assert.equal(vault.find(({ customerId }) => customerId === rider.user.id).tokens.length, 2);
  });

  test('a nonce sent twice, or a card typed again, is the card that the rider already has', async () => {
    const rider = await stack.signUp({ nonce: null });
    const nonce = await stack.typedCard(2040);
    const [first, atOnce] = await Promise.all([rider.addCard(nonce), rider.addCard(nonce)]);
    const retyped = await stack.typedCard(2040);
    for (const card of [atOnce, await rider.addCard(retyped), await rider.addCard(retyped)])
      assert.deepEqual(card, first);
    assert.equal((await tokensOf(rider)).length, 1);
    assert.notEqual((await rider.addCard(await stack.typedCard(2041))).id, first.id);
  });

  test('a card that was vaulted without a reply is taken out of the vault again', async () => {
    const rider = await stack.signUp();
    await stack.fault({ service: 'braintree', operation: 'vault', mode: 'lose', times: 1 });
    await refused(
      rider.api('POST', '/me/payment-methods', { nonce: 'fake-valid-amex-nonce' }),
      503,
      'PAYMENTS_UNAVAILABLE',
    );
    assert.equal((await tokensOf(rider)).length, 2);
    await stack.runDelayedJobs();
    assert.equal((await tokensOf(rider)).length, 1);
    await rider.book();
  });

  test('a removed default gives way to a card that has not expired', async () => {
    const rider = await stack.signUp();
    const [good, old] = [
      await rider.addCard('fake-valid-amex-nonce'),
      await rider.addCard('fake-valid-mastercard-nonce'),
    ];
    await stack.db.updateTable('cards').set({ expYear: 2020 }).where('id', '=', old.id).execute();
    await ok(rider.api('DELETE', `/me/payment-methods/${rider.card.id}`));
    assert.equal((await ok(rider.api('GET', '/me'))).defaultPaymentMethodId, good.id);
  });

  test('a card that is gone is named as the field at fault', async () => {
    const rider = await stack.signUp();
    const quote = await rider.quote();
    await ok(remove(rider, rider.card));
    assert.equal((await refused(rider.confirm(quote), 404, 'NOT_FOUND')).field, 'paymentMethodId');
    await refused(remove(rider, rider.card), 404, 'NOT_FOUND');
  });

  test("a toll that follows a card's removal goes to its replacement, and to that one's in turn", async () => {
    const { rider, ride } = await stack.booked({ events: ['COMPLETED'] });
    const [amex, mastercard] = [
      await rider.addCard('fake-valid-amex-nonce'),
      await rider.addCard('fake-valid-mastercard-nonce'),
    ];
    await rider.addCard(await stack.typedCard(2040));
    await ok(remove(rider, rider.card, amex));
    await ok(remove(rider, amex, mastercard));
    await stack.advance(23 * HOUR);
    await stack.drive(ride, toll);
    const { charge } = await rider.ride(ride);
    assert.deepEqual(
      [charge.paymentStatus, charge.payments.map(({ last4 }) => last4)],
      ['CAPTURED', ['1111', '4444']],
    );
  });

  test("a rider's last card stays in the vault while a toll can come, and no longer", async () => {
    const { rider, ride, total } = await stack.booked({ events: ['COMPLETED'] });
    assert.deepEqual(await ok(remove(rider, rider.card)), { paymentMethods: [] });
    await stack.advance(23 * HOUR);
    await stack.drive(ride, toll);
    assert.deepEqual(await stack.money(ride), [`captured ${total}`, 'captured 6.94']);
    await stack.advance(HOUR + MINUTE);
    assert.deepEqual(await tokensOf(rider), []);
  });

  test('a card that expires before the ride is shown, and mailed about once, a week ahead', async () => {
    const rider = await stack.signUp({ nonce: null });
    const today = new Date(stack.now());
    rider.card = await rider.addCard(await stack.typedCard(today.getUTCFullYear(), today.getUTCMonth() + 1));
    const ride = await rider.book({ pickupAt: stack.ahead(45 * DAY) });
    await stack.drive(ride, 'CONFIRMED');
    const subjects = async () => (await stack.mail(rider.email)).slice(1).map(({ subject }) => subject);
    assert.equal(ride.cardExpiresFirst, true);
    await stack.advance(38 * DAY - HOUR);
    assert.deepEqual(await subjects(), ['Your ride is booked']);
    for (const pause of [HOUR, DAY]) await stack.advance(pause);
    assert.deepEqual(await subjects(), ['Your ride is booked', 'Your card expires before your ride']);
    const edited = await ok(
      rider.edit(ride, { paymentMethodId: (await rider.addCard('fake-valid-amex-nonce')).id }),
    );
    assert.equal(edited.cardExpiresFirst, false);
  });

  const check = (rider, nonce) => rider.api('POST', '/me/payment-methods', { nonce });
  const BAD = 'fake-processor-declined-visa-nonce';

  test('card checks are counted by email, through deleting the account and rejoining', async () => {
    let rider = await stack.signIn();
    for (let tried = 0; tried < QUOTAS.cardsPerEmail.most; tried += 1)
      await rider.addCard(await stack.typedCard(2040));
    await ok(rider.api('POST', '/me/deletion'));
    await stack.drain();
    rider = await stack.signIn(rider.email);
    await refused(check(rider, 'fake-valid-nonce'), 429, 'RATE_LIMITED');
    await stack.advance(HOUR);
    await rider.addCard();
  });

  test('declines, of checks and holds alike, are counted by email and by address', async () => {
    const headers = fromNewNetwork();
    const { declinesPerEmail, declinesPerAddress } = QUOTAS;
    for (let declines = 0; declines < declinesPerAddress.most; declines += declinesPerEmail.most) {
      const rider = await stack.signUp({ headers, nonce: 'fake-declines-on-sale-nonce' });
      const quote = await rider.quote();
      for (let tried = 0; tried < declinesPerEmail.most; tried += 1) {
        assert.equal((await (tried % 2 ? check(rider, BAD) : rider.confirm(quote))).status, 402);
      }
      await refused(rider.confirm(quote), 429, 'RATE_LIMITED');
      await refused(check(await stack.signIn(rider.email), BAD), 429, 'RATE_LIMITED');
    }
    await refused(check(await stack.signIn(undefined, headers), BAD), 429, 'RATE_LIMITED');
    await refused(check(await stack.signIn(), BAD), 402, 'CARD_NOT_ACCEPTED');
  });

  test('asking whether payments work costs one gateway call, however many ask', async () => {
    const rider = await stack.signIn();
    await stack.fault({ service: 'braintree', operation: 'clientToken', mode: 'refuse', times: 1 });
    await refused(rider.api('POST', '/me/payment-methods/client-token'), 503, 'PAYMENTS_UNAVAILABLE');
    await ok(rider.api('GET', '/payments/status'));
    await stack.fault({ service: 'braintree', operation: 'clientToken', mode: 'refuse' });
    for (let asked = 0; asked < 20; asked += 1) await ok(rider.api('GET', '/payments/status'));
  });
});
