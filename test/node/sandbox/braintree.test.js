import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openSandbox, sell, until, vaultCard } from './support.js';

const DAY_MS = 86_400_000;
const codeOf = (result) => result.errors.deepErrors()[0].code;
const search = (gateway, orderId) =>
  gateway.transaction.search((query) => query.orderId().is(orderId)).toArray();

test('a wrong key is refused', async (t) => {
  const { gatewayWith } = await openSandbox(t);
  await assert.rejects(gatewayWith({ privateKey: 'wrong' }).clientToken.generate({}), {
    type: 'authenticationError',
  });
});

test('customers and cards are vaulted once and deleted once', async (t) => {
  const { gateway, read } = await openSandbox(t);
  const { paymentMethod: card } = await vaultCard(gateway);
  assert.deepEqual([card.cardType, card.last4, card.expirationMonth], ['Visa', '1111', '12']);
  assert.deepEqual(await read('/vault'), [{ customerId: card.customerId, tokens: [card.token] }]);
  assert.equal(codeOf(await gateway.customer.create({ id: card.customerId })), '91609');

  await gateway.paymentMethod.delete(card.token);
  await assert.rejects(gateway.paymentMethod.delete(card.token), { type: 'notFoundError' });
  assert.equal(codeOf(await sell(gateway, { paymentMethodToken: card.token })), '91518');
  await gateway.customer.delete(card.customerId);
  await assert.rejects(gateway.customer.delete(card.customerId), { type: 'notFoundError' });
});

test('the card form gets one-use nonces, for test numbers only', async (t) => {
  const { gateway } = await openSandbox(t);
  const { tokenizeUrl, authorizationFingerprint } = JSON.parse(
    atob((await gateway.clientToken.generate({})).clientToken),
  );
  const tokenize = (number) =>
    fetch(tokenizeUrl, {
      method: 'POST',
      body: JSON.stringify({
        authorizationFingerprint,
        number,
        expirationMonth: '04',
        expirationYear: '2040',
      }),
    });

  assert.equal((await tokenize('4242424242424242')).status, 422);
  const { nonce } = await (await tokenize('5555555555554444')).json();
  assert.equal((await vaultCard(gateway, nonce)).paymentMethod.expirationDate, '04/2040');
  assert.equal(codeOf(await vaultCard(gateway, nonce)), '93107');
  assert.equal(codeOf(await vaultCard(gateway, 'unheard-of')), '93108');

  const failing = await (await tokenize('4000111111111115')).json();
  assert.equal((await vaultCard(gateway, failing.nonce)).verification.status, 'processor_declined');
});

test('sales decline by amount and by card', async (t) => {
  const { gateway } = await openSandbox(t);
  const statusOf = async (sale) => (await sell(gateway, sale)).transaction.status;
  assert.equal(await statusOf({ amount: '1999.99' }), 'authorized');
  assert.equal(await statusOf({ amount: '2000.00' }), 'processor_declined');
  assert.equal(await statusOf({ amount: '2999.99' }), 'processor_declined');
  assert.equal(await statusOf({ amount: '3000.00' }), 'failed');
  assert.equal(await statusOf({ amount: '3000.01' }), 'authorized');
  assert.equal(await statusOf({ nonce: 'fake-declines-on-sale-nonce' }), 'processor_declined');
});

test('yen takes no decimals', async (t) => {
  const { gateway } = await openSandbox(t);
  const { transaction } = await sell(gateway, { amount: '18500', merchantAccountId: 'premium_jpy' });
  assert.deepEqual([transaction.amount, transaction.currencyIsoCode], ['18500', 'JPY']);
  assert.equal(codeOf(await sell(gateway, { amount: '185.00', merchantAccountId: 'premium_jpy' })), '81503');
  assert.equal(codeOf(await sell(gateway, { merchantAccountId: 'premium_eur' })), '91513');
});

test('a repeat within 30 seconds is a duplicate, even after a void, and search finds every try', async (t) => {
  const { gateway, call, read } = await openSandbox(t);
  const ride = crypto.randomUUID();
  const orderId = `${ride}-1`;
  assert.deepEqual(await search(gateway, orderId), []);
  await gateway.transaction.void((await sell(gateway, { orderId })).transaction.id);
  assert.equal((await search(gateway, orderId)).length, 1);
  assert.equal((await sell(gateway, { orderId })).transaction.gatewayRejectionReason, 'duplicate');
  await call('POST', '/clock', { offsetMs: 31_000 });
  await sell(gateway, { orderId });
  await sell(gateway, { orderId: `${ride}-2` });
  await sell(gateway);

  const statuses = (await search(gateway, orderId)).map(({ status }) => status);
  assert.deepEqual(statuses, ['voided', 'gateway_rejected', 'authorized']);
  assert.equal((await read(`/transactions?ride=${ride}`)).length, 4);
  assert.equal((await read('/transactions')).length, 5);
});

test('a hold lasts as long as its card allows, and cannot be used after', async (t) => {
  const { gateway, call } = await openSandbox(t);
  const daysOf = ({ transaction }) =>
    (Date.parse(transaction.authorizationExpiresAt) - Date.parse(transaction.createdAt)) / DAY_MS;
  const visa = await sell(gateway);
  assert.equal(daysOf(visa), 8);
  assert.equal(daysOf(await sell(gateway, { transactionSource: 'unscheduled' })), 3);
  assert.equal(daysOf(await sell(gateway, { nonce: 'fake-valid-amex-nonce' })), 7);

  await call('POST', '/clock', { offsetMs: 8 * DAY_MS });
  const { id } = visa.transaction;
  assert.equal((await gateway.transaction.find(id)).status, 'authorization_expired');
  assert.equal(codeOf(await gateway.transaction.submitForSettlement(id)), '91507');
  assert.equal(codeOf(await gateway.transaction.void(id)), '91504');
});

test('a hold is captured once, for no more than it holds, and settles after an hour', async (t) => {
  const { gateway, call, read } = await openSandbox(t);
  const { id } = (await sell(gateway)).transaction;
  assert.equal(codeOf(await gateway.transaction.submitForSettlement(id, '120.51')), '91522');
  assert.equal((await gateway.transaction.submitForSettlement(id, '65.00')).success, true);
  assert.equal(codeOf(await gateway.transaction.submitForSettlement(id, '65.00')), '91507');

  await call('POST', '/clock', { offsetMs: 3_600_000 });
  const [{ status, amount }] = await read('/transactions');
  assert.deepEqual([status, amount], ['settled', '65.00']);
  assert.equal(codeOf(await gateway.transaction.void(id)), '91504');
});

test('a Mastercard hold cannot be captured in part', async (t) => {
  const { gateway } = await openSandbox(t);
  const { id } = (await sell(gateway, { nonce: 'fake-valid-mastercard-nonce' })).transaction;
  assert.equal(codeOf(await gateway.transaction.submitForSettlement(id, '65.00')), '95601');
  assert.equal((await gateway.transaction.submitForSettlement(id, '120.50')).success, true);
});

test('faults refuse without acting, lose the reply after acting, and decline', async (t) => {
  const { gateway, call, read } = await openSandbox(t);
  for (const mode of ['refuse', 'lose', 'decline']) {
    await call('POST', '/faults', { service: 'braintree', operation: 'sale', mode, times: 1 });
  }
  await assert.rejects(sell(gateway), { type: 'serviceUnavailableError' });
  await assert.rejects(sell(gateway), { type: 'unexpectedError' });
  await sell(gateway);
  await sell(gateway);
  const statuses = (await read('/transactions')).map(({ status }) => status);
  assert.deepEqual(statuses, ['authorized', 'processor_declined', 'authorized']);
});

test('a stalled sale goes through after its caller has given up', async (t) => {
  const { gateway, call, read } = await openSandbox(t);
  const { token } = (await vaultCard(gateway)).paymentMethod;
  await call('POST', '/faults', { service: 'braintree', mode: 'stall', ms: 600 });
  gateway.config.timeout = 200;
  await assert.rejects(gateway.transaction.sale({ amount: '10.00', paymentMethodToken: token }), /timed out/);
  await until(async () => (await read('/transactions')).length === 1);
});

test('a seeded fault strikes the same calls each time, until it is cleared', async (t) => {
  const { gateway, call } = await openSandbox(t);
  async function outcomes() {
    const results = [];
    while (results.length < 20)
      results.push(await gateway.clientToken.generate({}).then(Boolean, () => false));
    await call('DELETE', '/faults');
    return results;
  }
  const fault = { service: 'braintree', mode: 'refuse', probability: 0.5, seed: 7 };
  await call('POST', '/faults', fault);
  const first = await outcomes();
  assert.ok(first.includes(true) && first.includes(false));
  await call('POST', '/faults', fault);
  assert.deepEqual(await outcomes(), first);
  assert.ok((await outcomes()).every(Boolean));
  assert.equal((await call('POST', '/faults', { service: 'braintree', mode: 'explode' })).status, 400);
});
