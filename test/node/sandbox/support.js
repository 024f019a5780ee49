import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import braintree from 'braintree';
import { startSandbox } from '../../../sandbox/start.js';

/** Adds `call` and a real Braintree SDK to a sandbox's `{url, settings}`. */
export function connect(sandbox) {
  const { hostname, port } = new URL(sandbox.url);
  const keys = sandbox.settings.braintree;
  const gatewayWith = (overrides) =>
    new braintree.BraintreeGateway({
      environment: new braintree.Environment(hostname, port, sandbox.url, false, hostname, port),
      merchantId: keys.BRAINTREE_MERCHANT_ID,
      publicKey: keys.BRAINTREE_PUBLIC_KEY,
      privateKey: keys.BRAINTREE_PRIVATE_KEY,
      ...overrides,
    });

  async function call(method, path, body, headers) {
    const response = await fetch(sandbox.url + path, {
      method,
      headers: { 'content-type': 'application/json', ...headers },
      body: typeof body === 'string' ? body : JSON.stringify(body),
    });
    const text = await response.text();
    return { status: response.status, body: text ? JSON.parse(text) : null };
  }
  const read = async (path) => (await call('GET', path)).body;
  return { ...sandbox, call, read, gatewayWith, gateway: gatewayWith({}) };
}

export async function openSandbox(t, options) {
  const sandbox = await startSandbox({ dispatch: 'manual', ...options });
  t.after(sandbox.close);
  return connect(sandbox);
}

export function temporaryFolder(t) {
  const folder = mkdtempSync(join(tmpdir(), 'sandbox-'));
  t.after(() => rmSync(folder, { recursive: true }));
  return folder;
}

export async function vaultCard(gateway, paymentMethodNonce = 'fake-valid-nonce', overrides = {}) {
  const { customer } = await gateway.customer.create({ id: crypto.randomUUID() });
  return gateway.paymentMethod.create({
    customerId: customer.id,
    token: crypto.randomUUID(),
    paymentMethodNonce,
    options: { verifyCard: true },
    ...overrides,
  });
}

export async function sell(gateway, { nonce, ...sale } = {}) {
  return gateway.transaction.sale({
    amount: '120.50',
    paymentMethodToken: (await vaultCard(gateway, nonce)).paymentMethod.token,
    merchantAccountId: 'premium_usd',
    orderId: `${crypto.randomUUID()}-1`,
    ...sale,
  });
}

export async function until(condition) {
  const deadline = performance.now() + 20_000;
  while (!(await condition())) {
    if (performance.now() > deadline) throw new Error(`Never true: ${condition}`);
    await sleep(20);
  }
}
