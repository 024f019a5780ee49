import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { CREDENTIALS } from '../../sandbox/credentials.js';
import { JFK, PLAZA } from './places.js';

export async function call(url, method, { token, body, headers, signal } = {}) {
  const response = await fetch(url, {
    method,
    signal,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(body !== undefined && { 'content-type': 'application/json' }),
      ...headers,
    },
    body: body === undefined || typeof body === 'string' ? body : JSON.stringify(body),
  });
  const text = await response.text();
  const isJson = response.headers.get('content-type')?.includes('json');
  return {
    status: response.status,
    headers: response.headers,
    body: isJson && text ? JSON.parse(text) : text,
  };
}

/** The body of a reply that must be 2xx. */
export async function ok(pending) {
  const { status, body } = await pending;
  assert.ok(status < 300, `${status} ${JSON.stringify(body)}`);
  return body;
}

/** The body of a reply that must be this refusal. */
export async function refused(pending, status, code) {
  const reply = await pending;
  assert.deepEqual([reply.status, reply.body.code], [status, code], JSON.stringify(reply.body));
  return reply.body;
}

/** Repeats `check` until it stops throwing. */
export async function eventually(check, timeoutMs = 30_000) {
  const giveUpAt = Date.now() + timeoutMs;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > giveUpAt) throw error;
      await sleep(25);
    }
  }
}

/** What a proxy would say of a phone on a network of its own. The range is reserved for documentation. */
export const fromNewNetwork = () => ({
  'x-forwarded-for': `2001:db8:${randomUUID().slice(9, 18).replace('-', ':')}::1`,
});

function riderClient({ api, sandbox }, { headers = fromNewNetwork(), ...session }) {
  const rider = {
    ...session,
    headers,
    api: (method, path, body) => api(method, path, { token: session.token, body, headers }),
    /** Calls `send` and, if the bank is to be asked, again with what it gave. `nonce` is a new card's. */
    async verified(send, { outcome, nonce } = {}) {
      const reply = await send({});
      if (reply.body.code !== 'AUTHENTICATION_REQUIRED') return reply;
      const asked = { ...reply.body.verification, ...(nonce && { nonce }), outcome };
      const passed = await ok(sandbox('POST', '/three-d-secure', asked));
      return send(nonce ? { nonce: passed.nonce } : { verifiedNonce: passed.nonce });
    },
    addCard: (nonce = 'fake-valid-nonce', near = undefined) =>
      ok(
        rider.verified((proof) => rider.api('POST', '/me/payment-methods', { nonce, near, ...proof }), {
          nonce,
        }),
      ),
    async quote({ pickup = PLAZA, dropoff = JFK, pickupAt = null, classCode = 'SEDAN' } = {}) {
      const { quotes } = await ok(rider.api('POST', '/quotes', { pickup, dropoff, pickupAt }));
      return quotes.find((quote) => quote.classCode === classCode);
    },
    confirm: (quote, details) =>
      rider.api('POST', '/reservations', {
        quoteId: quote.id,
        paymentMethodId: rider.card.id,
        passengers: 1,
        bags: 0,
        note: '',
        ...details,
      }),
    async book(trip, details) {
      const quote = await rider.quote(trip);
      return ok(rider.verified((proof) => rider.confirm(quote, { ...details, ...proof })));
    },
    ride: ({ id }) => ok(rider.api('GET', `/reservations/${id}`)),
    edit: async (ride, changes) =>
      rider.api('PATCH', `/reservations/${ride.id}`, {
        version: (await rider.ride(ride)).version,
        ...changes,
      }),
    cancel: ({ id }, expectedFee = 0) => rider.api('POST', `/reservations/${id}/cancel`, { expectedFee }),
  };
  return rider;
}

/** Calls to a running API and its sandbox. */
export function clientsFor(apiUrl, sandboxUrl) {
  const api = (method, path, options) => call(apiUrl + path, method, options);
  const sandbox = (method, path, body) => call(sandboxUrl + path, method, { body });
  const mail = (email) => ok(sandbox('GET', `/mail?to=${encodeURIComponent(email)}`));
  const lastCode = async (email) =>
    (await mail(email))
      .findLast(({ subject }) => /code|código|コード/.test(subject))
      .text.match(/\b\d{6}\b/)[0];

  async function signIn(email = `rider-${randomUUID().slice(0, 8)}@example.com`, headers = fromNewNetwork()) {
    await ok(api('POST', '/auth/code', { body: { email }, headers }));
    const session = await ok(
      api('POST', '/auth/token', { body: { email, code: await lastCode(email) }, headers }),
    );
    return riderClient({ api, sandbox }, { ...session, email, headers });
  }

  return {
    apiUrl,
    sandboxUrl,
    api,
    sandbox,
    mail,
    lastCode,
    signIn,
    asRider: (session) => riderClient({ api, sandbox }, session),

    /** A rider with a profile and, unless `nonce` is null, a card. */
    async signUp({ email, nonce, profile, headers } = {}) {
      const rider = await signIn(email, headers);
      const details = { firstName: 'Ada', lastName: 'Lovelace', phoneE164: '+12125550123', ...profile };
      rider.user = await ok(rider.api('PATCH', '/me', details));
      if (nonce !== null) rider.card = await rider.addCard(nonce);
      return rider;
    },

    /** The nonce that the card form makes of the test Visa with this expiry. It works once. */
    async typedCard(year, month = 12) {
      const card = {
        number: '4111111111111111',
        expirationMonth: String(month),
        expirationYear: String(year),
      };
      const body = { ...card, authorizationFingerprint: CREDENTIALS.authorizationFingerprint };
      const headers = { 'content-type': 'text/plain' };
      return (
        await ok(call(`${sandboxUrl}/client_api/v1/payment_methods/credit_cards`, 'POST', { body, headers }))
      ).nonce;
    },

    dispatch: ({ id }, event) => sandbox('POST', `/dispatch/${id}`, event),
    ledger: ({ id }) => ok(sandbox('GET', `/transactions?ride=${id}`)),
    gatewayCalls: async ({ id }) => (await ok(sandbox('GET', '/calls')))[id] ?? {},
    fault: (rule) => ok(sandbox('POST', '/faults', rule)),
    heal: () => ok(sandbox('DELETE', '/faults')),
  };
}
