import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { Webhook } from 'standardwebhooks';
import { countMatters } from '../../../server/features/monitoring/attention.js';
import { listOpenRides } from '../../../server/features/dispatch/deliver.js';
import { readSettings } from '../../../server/platform/settings/read.js';
import { DAY, HOUR, MINUTE } from '../../../src/shared/rules/limits.js';
import { call, fromNewNetwork, ok, refused } from '../../support/clients.js';
import { deskBrowser, signInAtDesk, STAFF } from '../../support/desk.js';
import { useStack } from '../../support/useStack.js';

const [EMAIL, CODE] = ['review@example.com', '739104'];
const REVIEW = { STORE_REVIEW_EMAIL: ' Review@Example.com', STORE_REVIEW_CODE: CODE };

describe("the stores' reviewer", () => {
  const stack = useStack({ env: { ...REVIEW, DESK_STAFF: STAFF[0] } });
  const ask = (email, headers) => stack.api('POST', '/auth/code', { body: { email }, headers });
  const prove = (email, code, headers) =>
    stack.api('POST', '/auth/token', { body: { email, code }, headers });

  async function reviewer() {
    const headers = fromNewNetwork();
    await ok(ask(EMAIL, headers));
    const rider = stack.asRider(await ok(prove(EMAIL, CODE, headers)));
    await ok(rider.api('PATCH', '/me', { firstName: 'App', phoneE164: '+12125550123' }));
    rider.card = await rider.addCard();
    return rider;
  }
  const toldToDispatch = async ({ id }) => (await stack.sandbox('GET', `/dispatch/${id}`)).status !== 404;

  test('needs both settings, a real address that is not staff, and a code that is not obvious', () => {
    const faultsOf = (env) => {
      try {
        return assert.fail(readSettings(env));
      } catch ({ message }) {
        return message.split('\n').filter((fault) => fault.startsWith('STORE_REVIEW'));
      }
    };
    assert.deepEqual([faultsOf({}), faultsOf(REVIEW)], [[], []]);
    for (const [change, fault] of [
      [{ STORE_REVIEW_CODE: '' }, /CODE is not set/],
      [{ STORE_REVIEW_EMAIL: '' }, /EMAIL is not set/],
      [{ STORE_REVIEW_EMAIL: 'review' }, /EMAIL must be an email address/],
      [{ STORE_REVIEW_CODE: '7391045' }, /CODE must be 6 digits/],
      [{ DESK_STAFF: `a@example.com, ${EMAIL}` }, /must not be in DESK_STAFF/],
      ...['000000', '123456', '654321', '121212'].map((code) => [
        { NODE_ENV: 'production', STORE_REVIEW_CODE: code },
        /CODE is too easy to guess/,
      ]),
    ])
      assert.match(faultsOf({ ...REVIEW, ...change }).join(), fault);
  });

  test('signs in again and again with the fixed code, with no mail and under the usual limits', async () => {
    await refused(prove(EMAIL, CODE), 422, 'CODE_EXPIRED');
    await stack.fault({ service: 'smtp', mode: 'refuse', status: 550 });
    assert.equal((await reviewer()).user.id, (await reviewer()).user.id);
    await ok(ask(EMAIL));
    for (let tries = 0; tries < 5; tries += 1) await prove(EMAIL, '000000');
    await refused(prove(EMAIL, CODE), 422, 'CODE_EXPIRED');
    for (let sent = 0; sent < 4; sent += 1) await ok(ask(EMAIL));
    await refused(ask(EMAIL), 429, 'RATE_LIMITED');
    await stack.advance(DAY);
  });

  test('opens nothing else with it', async () => {
    const rider = await stack.signIn();
    await ok(ask(rider.email));
    await refused(prove(rider.email, CODE), 422, 'CODE_WRONG');
    await ok(rider.api('POST', '/me/email', { email: EMAIL }));
    await refused(rider.api('POST', '/me/email/confirm', { code: CODE }), 422, 'CODE_WRONG');

    const desk = deskBrowser(stack);
    for (const email of [EMAIL, STAFF[0]]) {
      const asked = await desk.submit(await desk.open('/desk'), { email });
      assert.match((await desk.submit(asked, { code: CODE })).text, /not right/);
    }
    const post = (step, form) =>
      call(`${stack.apiUrl}/delete-account/${step}`, 'POST', {
        body: String(new URLSearchParams(form)),
        headers: { 'content-type': 'application/x-www-form-urlencoded' },
      });
    await ok(post('code', { email: EMAIL }));
    assert.equal((await post('review', { email: EMAIL, code: CODE })).status, 422);
  });

  test('books, edits and cancels as anyone does, and dispatch neither hears of it nor can act on it', async () => {
    const [rider, other] = [await reviewer(), await stack.signUp()];
    const [ride, real] = [await rider.book({ pickupAt: stack.ahead(5 * HOUR) }), await other.book()];
    await ok(rider.edit(ride, { note: 'By the door' }));
    await ok(rider.api('PATCH', '/me', { lastName: 'Review' }));
    await stack.drain();
    assert.deepEqual(
      (await listOpenRides(stack.context)).rides.map(({ reservationId }) => reservationId),
      [real.id],
    );
    await refused(eventFor(ride), 404, 'NOT_FOUND');
    const message = { id: crypto.randomUUID(), text: 'Hello' };
    await refused(
      rider.api('POST', `/reservations/${ride.id}/messages`, message),
      422,
      'MESSAGES_UNAVAILABLE',
    );
    await Promise.all([ok(rider.cancel(ride)), ok(other.cancel(real))]);
    assert.match((await stack.money(ride)).join(), /^voided [\d.]+$/);
    assert.deepEqual([await toldToDispatch(ride), await toldToDispatch(real)], [false, true]);
  });

  function eventFor({ id }) {
    const event = { reservationId: id, sequence: 1, occurredAt: stack.ahead(0), status: 'COMPLETED' };
    const [body, at] = [JSON.stringify(event), new Date()];
    const headers = {
      'webhook-id': id,
      'webhook-timestamp': String(Math.floor(at / 1000)),
      'webhook-signature': new Webhook(stack.context.settings.dispatch.secret).sign(id, at, body),
    };
    return stack.api('POST', '/dispatch/events', { body, headers });
  }

  test('has a ride lapse free, without troubling the staff', async () => {
    const rider = await reviewer();
    const mailed = await stack.mail(STAFF[0]);
    const ride = await rider.book();
    await stack.advance(4 * MINUTE);
    assert.equal((await countMatters(stack.context)).UNACCEPTED, 0);
    await stack.advance(2 * MINUTE);
    assert.equal((await rider.ride(ride)).cancelReason, 'NOT_ACCEPTED');
    assert.match((await stack.money(ride)).join(), /^voided [\d.]+$/);
    assert.deepEqual([await stack.mail(STAFF[0]), await toldToDispatch(ride)], [mailed, false]);
    const desk = await signInAtDesk(stack);
    for (const page of [`rides/${ride.id}`, `riders/${rider.user.id}`, `find?q=${ride.reference}`, 'today'])
      assert.match((await desk.open(`/desk/${page}`)).text, /Store review/, page);
  });

  test('gets no car by changing the address, nor by deleting the account', async () => {
    const rider = await reviewer();
    await ok(rider.api('POST', '/me/email', { email: 'own@example.com' }));
    await ok(rider.api('POST', '/me/email/confirm', { code: await stack.lastCode('own@example.com') }));
    const ride = await rider.book();
    await ok(rider.api('POST', '/me/deletion'));
    await stack.drain();
    assert.equal(await toldToDispatch(ride), false);
  });

  test("never enters a rider's account that has the address, even with a code asked for before it did", async () => {
    const rider = await stack.signUp();
    await ok(ask(EMAIL, fromNewNetwork()));
    await ok(rider.api('POST', '/me/email', { email: EMAIL }));
    await ok(rider.api('POST', '/me/email/confirm', { code: await stack.lastCode(EMAIL) }));
    await refused(prove(EMAIL, CODE), 422, 'CODE_EXPIRED');
    await stack.advance(11 * MINUTE);
    await ok(ask(EMAIL));
    await refused(prove(EMAIL, CODE), 422, 'CODE_WRONG');
    assert.equal((await ok(prove(EMAIL, await stack.lastCode(EMAIL)))).user.id, rider.user.id);
    const ride = await rider.book();
    await stack.drain();
    assert.equal(await toldToDispatch(ride), true);
  });
});
