import assert from 'node:assert/strict';
import { test } from 'node:test';
import braintree from 'braintree';
import { openSandbox, sell, vaultCard } from './support.js';

const { Nonces } = braintree.Test;
const HOUR_MS = 3_600_000;

/** What came of a sale or a verification, in a word. */
function outcomeOf(result) {
  if (result.success) return 'approved';
  const attempt = result.transaction ?? result.verification;
  return (
    attempt?.gatewayRejectionReason ?? attempt?.processorResponseCode ?? result.errors.deepErrors()[0].code
  );
}

async function openBank(t) {
  const sandbox = await openSandbox(t);
  const { gateway, call } = sandbox;
  const verify = async (nonce, details) =>
    (await call('POST', '/three-d-secure', { nonce, amount: '80.00', ...details })).body.nonce;
  return {
    ...sandbox,
    verify,
    tokenOf: async (nonce) => (await vaultCard(gateway, nonce)).paymentMethod.token,
    verifyVaulted: async (token, details) =>
      verify((await gateway.paymentMethodNonce.create(token)).paymentMethodNonce.nonce, details),
    charge: (sale) => gateway.transaction.sale({ amount: '80.00', orderId: crypto.randomUUID(), ...sale }),
  };
}

test('a verified nonce charges its vaulted card, once', async (t) => {
  const { gateway, read, verify, tokenOf, charge } = await openBank(t);
  const token = await tokenOf();
  const { paymentMethodNonce: plain } = await gateway.paymentMethodNonce.create(token);
  assert.equal(plain.details.bin, '411111');
  assert.equal((await gateway.paymentMethodNonce.find(plain.nonce)).threeDSecureInfo, null);

  const nonce = await verify(plain.nonce);
  assert.equal(outcomeOf(await charge({ paymentMethodNonce: plain.nonce })), '91564');
  assert.equal((await gateway.paymentMethodNonce.find(nonce)).threeDSecureInfo.liabilityShifted, true);

  const sale = { paymentMethodNonce: nonce, deviceData: '{}', options: { threeDSecure: { required: true } } };
  const { transaction } = await charge(sale);
  assert.deepEqual(
    [transaction.status, transaction.creditCard.token, transaction.threeDSecureInfo.liabilityShifted],
    ['authorized', token, true],
  );
  const [{ threeDSecure, deviceData }] = await read('/transactions');
  assert.deepEqual([threeDSecure, deviceData], ['authenticate_successful', '{}']);
  assert.equal(outcomeOf(await charge(sale)), '91564');
  await assert.rejects(gateway.paymentMethodNonce.find(nonce), { type: 'notFoundError' });
});

test('a nonce ends with its card, or after three hours', async (t) => {
  const { gateway, call, tokenOf, verifyVaulted, charge } = await openBank(t);
  const [kept, removed] = [await tokenOf(), await tokenOf()];
  const [stale, orphan] = [await verifyVaulted(kept), await verifyVaulted(removed)];
  await gateway.paymentMethod.delete(removed);
  assert.equal(outcomeOf(await charge({ paymentMethodNonce: orphan })), '91565');
  await assert.rejects(gateway.paymentMethodNonce.create(removed), { type: 'notFoundError' });

  await call('POST', '/clock', { offsetMs: 3 * HOUR_MS });
  assert.equal(outcomeOf(await charge({ paymentMethodNonce: stale })), '91565');
  assert.equal((await call('POST', '/three-d-secure', { nonce: stale, amount: '1.00' })).status, 404);
});

test('a sale must be the one that was verified', async (t) => {
  const { gateway, tokenOf, verifyVaulted, charge } = await openBank(t);
  const token = await tokenOf();
  const { clientToken } = await gateway.clientToken.generate({ merchantAccountId: 'premium_gbp' });
  const sale = {
    paymentMethodNonce: await verifyVaulted(token, { clientToken }),
    merchantAccountId: 'premium_gbp',
  };
  assert.equal(outcomeOf(await charge({ ...sale, amount: '80.01' })), '91570');
  assert.equal(outcomeOf(await charge({ ...sale, merchantAccountId: 'premium_usd' })), '91584');
  assert.equal(outcomeOf(await charge(sale)), 'approved');

  const forVault = await verifyVaulted(token, { challenge: 'vault' });
  assert.equal(outcomeOf(await charge({ paymentMethodNonce: forVault })), '91570');
  assert.equal(outcomeOf(await gateway.clientToken.generate({ merchantAccountId: 'premium_eur' })), '92807');
});

test('the gateway rejects a failed authentication, and a missing one where it is required', async (t) => {
  const { gateway, verify, tokenOf, verifyVaulted, charge } = await openBank(t);
  const token = await tokenOf();
  const failed = () => verifyVaulted(token, { outcome: 'reject' });
  const options = (required) => ({ threeDSecure: { required } });
  assert.equal(outcomeOf(await charge({ paymentMethodNonce: await failed() })), 'three_d_secure');
  assert.equal(
    outcomeOf(await charge({ paymentMethodNonce: await failed(), options: options(false) })),
    'approved',
  );
  assert.equal(
    outcomeOf(await charge({ paymentMethodToken: token, options: options(true) })),
    'three_d_secure',
  );
  const rejected = await verify('fake-valid-nonce', { outcome: 'reject' });
  assert.equal(outcomeOf(await vaultCard(gateway, rejected)), 'three_d_secure');
});

test("Braintree's fake nonces carry their results, any number of times", async (t) => {
  const { gateway, charge } = await openBank(t);
  for (const [nonce, ...expected] of [
    [Nonces.ThreeDSecureVisaFullAuthentication, true, true, 'approved'],
    [Nonces.ThreeDSecureTwoVisaSuccessfulFrictionlessAuthentication, true, true, 'approved'],
    [Nonces.ThreeDSecureTwoVisaSuccessfulStepUpAuthentication, true, true, 'approved'],
    [Nonces.ThreeDSecureVisaAttemptsNonParticipating, true, true, 'approved'],
    [Nonces.ThreeDSecureVisaFailedAuthentication, false, true, 'three_d_secure'],
    [Nonces.ThreeDSecureVisaNoteEnrolled, false, false, 'approved'],
    [Nonces.ThreeDSecureVisaUnavailable, false, false, 'approved'],
    [Nonces.ThreeDSecureVisaAuthenticationUnavailable, false, false, 'approved'],
    [Nonces.ThreeDSecureTwoVisaErrorOnLookup, false, false, 'approved'],
  ]) {
    const outcome = outcomeOf(await charge({ paymentMethodNonce: nonce }));
    const { threeDSecureInfo: info } = await gateway.paymentMethodNonce.find(nonce);
    assert.deepEqual([info.liabilityShifted, info.liabilityShiftPossible, outcome], expected, nonce);
  }
  assert.equal((await gateway.paymentMethodNonce.find(Nonces.Transactable)).threeDSecureInfo, null);
  await assert.rejects(gateway.paymentMethodNonce.find('unheard-of'), { type: 'notFoundError' });
});

test('a lookup takes a name only in ASCII, and with some cards authenticates nobody', async (t) => {
  const { gateway, call, read, verify } = await openBank(t);
  const lookup = { nonce: 'fake-valid-nonce', amount: '1.00', cardholder: { surname: 'Núñez' } };
  assert.equal((await call('POST', '/three-d-secure', lookup)).status, 422);
  assert.deepEqual(await read('/three-d-secure'), []);
  for (const [card, status] of [
    ['fake-bank-unavailable-nonce', 'authentication_unavailable'],
    ['fake-lookup-error-nonce', 'lookup_error'],
  ]) {
    const { threeDSecureInfo: info } = await gateway.paymentMethodNonce.find(
      await verify(card, { challenge: 'sale' }),
    );
    assert.deepEqual([info.status, info.liabilityShifted], [status, false]);
  }
});

test('a bank that insists takes nothing unauthenticated but later holds under a mandate', async (t) => {
  const { gateway, verify, tokenOf, verifyVaulted, charge } = await openBank(t);
  assert.equal(outcomeOf(await vaultCard(gateway, 'fake-challenge-nonce')), '2099');
  const token = await tokenOf(await verify('fake-challenge-nonce', { challenge: 'vault' }));
  const later = { transactionSource: 'unscheduled' };
  assert.equal(outcomeOf(await charge({ paymentMethodToken: token })), '2099');
  assert.equal(outcomeOf(await charge({ paymentMethodToken: token, ...later })), 'approved');

  const { paymentMethod: unverified } = await vaultCard(gateway, 'fake-challenge-nonce', {
    options: { verifyCard: false },
  });
  assert.equal(outcomeOf(await charge({ paymentMethodToken: unverified.token, ...later })), '2099');
  assert.equal(
    outcomeOf(await charge({ paymentMethodNonce: await verifyVaulted(unverified.token) })),
    'approved',
  );
  assert.equal(outcomeOf(await charge({ paymentMethodToken: unverified.token, ...later })), 'approved');
});

test('a card is verified on the merchant account named, if that account takes it', async (t) => {
  const { gateway, read } = await openBank(t);
  const addAmex = (verificationMerchantAccountId) =>
    vaultCard(gateway, Nonces.TransactableAmEx, {
      deviceData: '{}',
      options: { verifyCard: true, verificationMerchantAccountId },
    });
  assert.equal(outcomeOf(await addAmex('premium_jpy')), '91734');
  assert.equal(outcomeOf(await addAmex('premium_eur')), '91728');
  const { customerId } = (await addAmex('premium_gbp')).paymentMethod;
  await vaultCard(gateway);
  assert.deepEqual(await read(`/verifications?customer=${customerId}`), [
    {
      customerId,
      last4: '0005',
      status: 'verified',
      merchantAccountId: 'premium_gbp',
      threeDSecure: null,
      deviceData: '{}',
    },
  ]);
});

test('a fault makes any bank ask, at a sale or a verification', async (t) => {
  const { gateway, call } = await openBank(t);
  const fault = { service: 'braintree', mode: 'decline', times: 1 };
  for (const code of ['2099', 'three_d_secure', '81571', '91570']) {
    await call('POST', '/faults', { ...fault, code });
    assert.equal(outcomeOf(await sell(gateway)), code);
  }
  await call('POST', '/faults', { ...fault, operation: 'vault', code: '2099' });
  assert.equal(outcomeOf(await vaultCard(gateway)), '2099');
});
