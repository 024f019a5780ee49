import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { DAY, HOUR, MINUTE } from '../../../src/shared/rules/limits.js';
import { ok, refused } from '../../support/clients.js';
import { HEATHROW, PLAZA, SAVOY, TOKYO_STATION } from '../../support/places.js';
import { dollars, useStack } from '../../support/useStack.js';

const LONDON = { pickup: SAVOY, dropoff: HEATHROW };
const BANK_ASKS = { service: 'braintree', operation: 'sale', mode: 'decline', code: '2099', times: 1 };

describe('3-D Secure', () => {
  const stack = useStack({ env: { BRAINTREE_FRAUD_TOOLS: 'on' } });
  const asked = async (pending) => (await refused(pending, 402, 'AUTHENTICATION_REQUIRED')).verification;
  const pass = async (verification, outcome) => ({
    verifiedNonce: (await ok(stack.sandbox('POST', '/three-d-secure', { ...verification, outcome }))).nonce,
  });
  const verifications = (rider) => ok(stack.sandbox('GET', `/verifications?customer=${rider.user.id}`));
  const addCard = (rider, body) => rider.api('POST', '/me/payment-methods', body);

  test("a market that requires it holds nothing without it, and challenges only a card's first ride", async () => {
    const rider = await stack.signUp();
    const quote = await rider.quote(LONDON);
    const verification = await asked(rider.confirm(quote));
    assert.deepEqual(
      [verification.amount, verification.challenge, await stack.ledger(quote)],
      [dollars(quote.total), 'sale', []],
    );

    const proof = { ...(await pass(verification)), deviceData: '{"correlation_id":"a"}' };
    const [ride, repeat] = await Promise.all([1, 2].map(() => ok(rider.confirm(quote, proof))));
    const [sale, ...others] = await stack.ledger(ride);
    assert.deepEqual(
      [repeat.id, sale.status, sale.threeDSecure, sale.deviceData, others],
      [ride.id, 'authorized', 'authenticate_successful', proof.deviceData, []],
    );
    assert.equal((await asked(rider.confirm(await rider.quote(LONDON)))).challenge, 'none');

    await stack.drive(ride, 'ON_BOARD', { status: 'COMPLETED', extras: [{ kind: 'TOLL', amount: 500 }] });
    assert.deepEqual(await stack.money(ride), [`captured ${dollars(quote.total)}`, 'captured 5.00']);
  });

  test('a failure, another amount, a spent nonce or another card books nothing, and the quote still does', async () => {
    const rider = await stack.signUp();
    const other = await rider.addCard('fake-valid-mastercard-nonce');
    const quote = await rider.quote(LONDON);
    const ask = (details) => asked(rider.confirm(quote, details));
    const rejected = await pass(await ask(), 'reject');
    for (const proof of [
      rejected,
      rejected,
      await pass({ ...(await ask()), amount: '1.00' }),
      await pass(await ask({ paymentMethodId: other.id })),
      { verifiedNonce: (await ask()).nonce },
    ])
      await refused(rider.confirm(quote, proof), 402, 'AUTHENTICATION_FAILED');
    assert.deepEqual(
      (await stack.money(quote)).filter((sale) => sale.startsWith('authorized')),
      [],
    );
    await ok(rider.confirm(quote, await pass(await ask())));
  });

  test('any bank may ask, at a booking or an edit, which changes nothing until it is answered', async () => {
    const rider = await stack.signUp();
    const quote = await rider.quote({ pickupAt: stack.ahead(5 * HOUR) });
    await stack.fault(BANK_ASKS);
    const ride = await ok(rider.verified((proof) => rider.confirm(quote, proof)));

    const van = await rider.quote({ pickupAt: ride.pickupAt, classCode: 'VAN' });
    await stack.fault(BANK_ASKS);
    const verification = await asked(rider.edit(ride, { quoteId: van.id }));
    assert.deepEqual(
      [verification.challenge, verification.reservationId, await rider.ride(ride)],
      ['sale', ride.id, ride],
    );
    await ok(rider.edit(ride, { quoteId: van.id, ...(await pass(verification)) }));
    assert.deepEqual(
      (await stack.money(ride)).filter((sale) => sale.startsWith('authorized')),
      [`authorized ${dollars(van.total)}`],
    );
  });

  test('an edit that needs no new hold does not trouble the bank', async () => {
    const rider = await stack.signUp();
    const ride = await rider.book({ ...LONDON, pickupAt: stack.ahead(5 * HOUR) });
    assert.equal((await ok(rider.edit(ride, { note: 'Side door' }))).note, 'Side door');
  });

  test('a later hold that needs the rider asks a day ahead, is not retried, and is saved by their answer', async () => {
    const { rider, ride, total, pickup } = await stack.booked({ lead: 30 * DAY, events: ['CONFIRMED'] });
    await ok(rider.api('POST', '/me/devices', { token: ride.id, platform: 'android' }));
    await stack.fault({ ...BANK_ASKS, ride: ride.id });
    await stack.travelTo(pickup - DAY + MINUTE);
    const { charge } = await rider.ride(ride);
    assert.deepEqual([charge.paymentStatus, charge.needsAuthentication], ['FAILED', true]);
    const mail = (await stack.mail(rider.email)).at(-1);
    assert.equal(mail.subject, 'Your bank needs you to confirm a payment');
    assert.ok(mail.text.includes(`$${total} on your Visa ending 1111`));
    assert.equal((await ok(stack.sandbox('GET', `/pushes?token=${ride.id}`))).at(-1).title, mail.subject);

    await stack.travelTo(pickup - 2 * HOUR);
    const verification = await asked(rider.edit(ride, { paymentMethodId: rider.card.id }));
    assert.equal((await stack.gatewayCalls(ride)).sale, 2);
    const saved = await ok(
      rider.edit(ride, { paymentMethodId: rider.card.id, ...(await pass(verification)) }),
    );
    assert.deepEqual([saved.charge.paymentStatus, saved.charge.needsAuthentication], ['AUTHORIZED', false]);
  });

  test('a new card is verified on the account that will charge it, and authenticated where that is required', async () => {
    const rider = await stack.signUp({ nonce: null });
    const nonce = 'fake-valid-nonce';
    assert.equal((await asked(addCard(rider, { nonce, near: SAVOY }))).challenge, 'vault');
    const rejected = rider.verified((proof) => addCard(rider, { nonce, near: SAVOY, ...proof }), {
      nonce,
      outcome: 'reject',
    });
    await refused(rejected, 402, 'AUTHENTICATION_FAILED');
    rider.card = await rider.addCard(nonce, SAVOY);
    assert.equal((await asked(rider.confirm(await rider.quote(LONDON)))).challenge, 'none');

    const amex = { nonce: 'fake-valid-amex-nonce', deviceData: '{"correlation_id":"b"}' };
    await refused(addCard(rider, { ...amex, near: TOKYO_STATION }), 402, 'CARD_NOT_SUPPORTED');
    await ok(addCard(rider, { ...amex, near: PLAZA }));
    assert.deepEqual(
      (await verifications(rider)).map(({ merchantAccountId, deviceData }) => [
        merchantAccountId,
        deviceData ?? null,
      ]),
      [
        ['premium_gbp', null],
        ['premium_usd', amex.deviceData],
      ],
    );

    await rider.book(LONDON);
    await asked(addCard(rider, { nonce: 'fake-valid-mastercard-nonce' }));
  });

  test('a check that authenticated nobody lets the card and the ride through, but is no mandate', async () => {
    for (const nonce of ['fake-bank-unavailable-nonce', 'fake-lookup-error-nonce']) {
      const rider = await stack.signUp({ nonce: null });
      const nextChallenge = async () => (await asked(rider.confirm(await rider.quote(LONDON)))).challenge;
      rider.card = await rider.addCard(nonce, SAVOY);
      assert.equal(await nextChallenge(), 'sale', `${nonce}, once added`);
      await rider.book(LONDON);
      assert.equal(await nextChallenge(), 'sale', `${nonce}, after a ride`);
    }
  });

  test("the bank is given the cardholder's email, and as much of their name as ASCII can spell", async () => {
    const rider = await stack.signUp();
    const quote = await rider.quote(LONDON);
    for (const [firstName, lastName, givenName, surname] of [
      ['Michał José', 'O’Weiß-Núñez', 'Michal Jose', "O'Weiss-Nunez"],
      [null, 'Sukarno', null, 'Sukarno'],
      ['太郎', '見本', null, null],
      ['Ｔａｒｏ 🚗', 'Ivanов', 'Taro', null],
      ['A'.repeat(60), '...', 'A'.repeat(50), null],
    ]) {
      await stack.db
        .updateTable('users')
        .set({ firstName, lastName })
        .where('id', '=', rider.user.id)
        .execute();
      for (const request of [
        rider.confirm(quote),
        addCard(rider, { nonce: 'fake-valid-amex-nonce', near: SAVOY }),
      ])
        assert.deepEqual((await asked(request)).cardholder, { email: rider.email, givenName, surname });
    }
  });

  test('a market that is renamed still requires it of its rides', async (t) => {
    const rider = await stack.signUp();
    const ride = await rider.book({ ...LONDON, pickupAt: stack.ahead(5 * HOUR) });
    const other = await rider.addCard('fake-valid-mastercard-nonce');
    const quote = await rider.quote(LONDON);
    const london = stack.context.markets.find(({ id }) => id === 'london');
    london.id = 'greater-london';
    t.after(() => (london.id = 'london'));
    await asked(rider.edit(ride, { paymentMethodId: other.id }));
    await asked(rider.confirm(quote));
  });

  test("a new card's bank may ask anywhere", async () => {
    const rider = await stack.signUp({ nonce: null });
    await asked(addCard(rider, { nonce: 'fake-challenge-nonce' }));
    assert.equal((await rider.addCard('fake-challenge-nonce')).last4, '1091');
  });

  test('removing a card names the ride whose move needs the bank', async () => {
    const rider = await stack.signUp();
    const replacement = await rider.addCard('fake-valid-mastercard-nonce');
    const ride = await rider.book({ ...LONDON, pickupAt: stack.ahead(5 * HOUR) });
    const remove = () =>
      rider.api('DELETE', `/me/payment-methods/${rider.card.id}?replacementId=${replacement.id}`);
    const verification = await asked(remove());
    assert.equal(verification.reservationId, ride.id);
    await ok(rider.edit(ride, { paymentMethodId: replacement.id, ...(await pass(verification)) }));
    assert.equal((await ok(remove())).paymentMethods.length, 1);
  });
});
