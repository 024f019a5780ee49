import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { openSandbox, sell, temporaryFolder, until, vaultCard } from './support.js';

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;
const KEY = { apiRequestKey: 'first' };
const OTHER_KEY = { apiRequestKey: 'second' };
const codeOf = (result) => result.errors.for('transaction').on('apiRequestKey')[0].code;

/** Each makes what its operation needs, and gives a function that sends the operation with some options. */
const OPERATIONS = {
  async sale({ gateway }, ride) {
    const { token } = (await vaultCard(gateway)).paymentMethod;
    return (options) =>
      gateway.transaction.sale({ amount: '50.00', paymentMethodToken: token, orderId: ride, ...options });
  },
  async capture({ gateway }, ride) {
    const { id } = (await sell(gateway, { orderId: ride })).transaction;
    return (options) => gateway.transaction.submitForSettlement(id, '50.00', options);
  },
  async void({ gateway }, ride) {
    const { id } = (await sell(gateway, { orderId: ride })).transaction;
    return (options) => gateway.transaction.void(id, options);
  },
  async refund({ gateway, call }, ride) {
    const { id } = (await sell(gateway, { orderId: ride })).transaction;
    await gateway.transaction.submitForSettlement(id);
    await call('POST', '/clock', { offsetMs: HOUR_MS });
    return (options) => gateway.transaction.refund(id, { amount: '50.00', ...options });
  },
};

async function readyFor(t, operation, options) {
  const sandbox = await openSandbox(t, options);
  const ride = crypto.randomUUID();
  return {
    ...sandbox,
    send: await OPERATIONS[operation](sandbox, ride),
    ledger: () => sandbox.read('/transactions'),
    calls: async () => (await sandbox.read('/calls'))[ride]?.[operation] ?? 0,
    fault: (rule) => sandbox.call('POST', '/faults', { service: 'braintree', operation, ...rule }),
  };
}

for (const operation of Object.keys(OPERATIONS)) {
  describe(`a ${operation} with a request key`, () => {
    test('is done once, and a repeat gets the same transaction', async (t) => {
      const { send, ledger } = await readyFor(t, operation);
      const before = await ledger();
      const first = await send(KEY);
      const after = await ledger();
      assert.notDeepEqual(after, before);

      const repeat = await send(KEY);
      assert.equal(repeat.success, true);
      assert.deepEqual(repeat.transaction, first.transaction);
      assert.deepEqual(await ledger(), after);
    });

    test('can be repeated after its reply was lost, or after it was refused unread', async (t) => {
      const { send, ledger, fault } = await readyFor(t, operation);
      await fault({ mode: 'refuse', times: 1 });
      await fault({ mode: 'lose', times: 1 });
      await assert.rejects(send(KEY), { type: 'serviceUnavailableError' });
      await assert.rejects(send(KEY), { type: 'unexpectedError' });
      const after = await ledger();

      assert.equal((await send(KEY)).transaction.id, after.at(-1).id);
      assert.deepEqual(await ledger(), after);
    });

    test('can be overtaken while it is stalled, and then gets the result of its repeat', async (t) => {
      const { send, ledger, calls, fault } = await readyFor(t, operation);
      await fault({ mode: 'stall', ms: 1000, times: 1 });
      const stalled = send(KEY);
      await until(async () => (await calls()) === 1);

      const repeat = await send(KEY);
      const after = await ledger();
      assert.equal(repeat.success, true);
      assert.deepEqual((await stalled).transaction, repeat.transaction);
      assert.deepEqual(await ledger(), after);
    });

    test('is not done, and keeps its key, when a fault says that it is in flight', async (t) => {
      const { send, ledger, fault } = await readyFor(t, operation);
      const before = await ledger();
      await fault({ mode: 'decline', code: '915233', times: 1 });
      assert.equal(codeOf(await send(KEY)), '915233');
      assert.deepEqual(await ledger(), before);
      assert.equal((await send(KEY)).success, true);
    });

    test('is refused by an account without the feature, which takes it without the key', async (t) => {
      const { send, ledger, fault } = await readyFor(t, operation);
      const before = await ledger();
      await fault({ mode: 'decline', code: '915231', operation: undefined });
      assert.equal(codeOf(await send(KEY)), '915231');
      assert.deepEqual(await ledger(), before);
      assert.equal((await send()).success, true);
    });
  });
}

test('a request without a key passes a fault about keys, and meets the next', async (t) => {
  const { send, fault } = await readyFor(t, 'sale');
  await fault({ mode: 'decline', code: '915231', times: 1 });
  await fault({ mode: 'decline', times: 1 });
  assert.equal((await send()).transaction.status, 'processor_declined');
  assert.equal(codeOf(await send(KEY)), '915231');
});

test('a key cannot be used for other fields, another operation or another transaction', async (t) => {
  const { gateway, send, ledger } = await readyFor(t, 'sale');
  const first = (await send(KEY)).transaction;
  const second = (await sell(gateway)).transaction;
  await gateway.transaction.void(first.id, OTHER_KEY);
  const before = await ledger();

  assert.equal(codeOf(await send({ ...KEY, amount: '50.01' })), '915232');
  assert.equal(codeOf(await gateway.transaction.submitForSettlement(second.id, '50.00', KEY)), '915232');
  assert.equal(codeOf(await gateway.transaction.void(second.id, OTHER_KEY)), '915232');
  assert.deepEqual(await ledger(), before);
});

test('the order of the fields does not make another request', async (t) => {
  const { send } = await readyFor(t, 'sale');
  const first = await send({ ...KEY, deviceData: 'phone' });
  assert.equal((await send({ deviceData: 'phone', ...KEY })).transaction.id, first.transaction.id);
});

test('a repeat shows the transaction as it is now, and no bank is asked', async (t) => {
  const { gateway, send, fault } = await readyFor(t, 'sale');
  const { id } = (await send(KEY)).transaction;
  await gateway.transaction.void(id);
  await fault({ mode: 'decline' });
  const { transaction } = await send(KEY);
  assert.deepEqual([transaction.id, transaction.status], [id, 'voided']);
});

test('a sale by nonce can be repeated, though the nonce is spent', async (t) => {
  const { gateway } = await openSandbox(t);
  const { token } = (await vaultCard(gateway)).paymentMethod;
  const { nonce } = (await gateway.paymentMethodNonce.create(token)).paymentMethodNonce;
  const send = () => gateway.transaction.sale({ amount: '50.00', paymentMethodNonce: nonce, ...KEY });
  const first = await send();
  assert.equal((await send()).transaction.id, first.transaction.id);
});

test('a decline uses up its key', async (t) => {
  const { send, ledger, fault } = await readyFor(t, 'sale');
  await fault({ mode: 'decline', times: 1 });
  assert.equal((await send(KEY)).transaction.status, 'processor_declined');
  assert.equal(codeOf(await send(KEY)), '915234');
  assert.equal((await ledger()).length, 1);
  assert.equal((await send(OTHER_KEY)).success, true);
});

test('a validation error uses up its key, even once its cause has gone', async (t) => {
  const { gateway, call } = await openSandbox(t);
  const { id } = (await sell(gateway)).transaction;
  await gateway.transaction.submitForSettlement(id);
  assert.equal((await gateway.transaction.refund(id, KEY)).errors.deepErrors()[0].code, '91506');
  await call('POST', '/clock', { offsetMs: HOUR_MS });
  assert.equal(codeOf(await gateway.transaction.refund(id, KEY)), '915234');
  assert.equal((await gateway.transaction.refund(id, OTHER_KEY)).success, true);
});

test('the same sale under two keys is two sales, not a duplicate', async (t) => {
  const { send, ledger } = await readyFor(t, 'sale');
  await send(KEY);
  await send(OTHER_KEY);
  assert.deepEqual(
    (await ledger()).map(({ status }) => status),
    ['authorized', 'authorized'],
  );
});

test('a key has at most 255 characters', async (t) => {
  const { send } = await readyFor(t, 'sale');
  assert.equal(codeOf(await send({ apiRequestKey: 'k'.repeat(256) })), '915230');
  assert.equal((await send({ apiRequestKey: 'k'.repeat(255) })).success, true);
});

test('a key is kept for 30 days from its first use', async (t) => {
  const { send, call } = await readyFor(t, 'sale');
  const { id } = (await send(KEY)).transaction;
  await call('POST', '/clock', { offsetMs: 30 * DAY_MS - HOUR_MS });
  assert.equal((await send(KEY)).transaction.id, id);
  await call('POST', '/clock', { offsetMs: 30 * DAY_MS });
  assert.notEqual((await send(KEY)).transaction.id, id);
});

test('keys survive a restart', async (t) => {
  const dataDir = temporaryFolder(t);
  const first = await openSandbox(t, { dataDir });
  const { token } = (await vaultCard(first.gateway)).paymentMethod;
  const good = { amount: '50.00', paymentMethodToken: token, ...KEY };
  const declined = { amount: '2000.00', paymentMethodToken: token, ...OTHER_KEY };
  const { id } = (await first.gateway.transaction.sale(good)).transaction;
  await first.gateway.transaction.sale(declined);
  await first.close();

  const { gateway } = await openSandbox(t, { dataDir });
  assert.equal((await gateway.transaction.sale(good)).transaction.id, id);
  assert.equal(codeOf(await gateway.transaction.sale(declined)), '915234');
});
