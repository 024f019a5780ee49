import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { DAY, MINUTE } from '../../../src/shared/rules/limits.js';
import { ok, refused } from '../../support/clients.js';
import { useStack } from '../../support/useStack.js';

describe('signing in', () => {
  const stack = useStack({ env: { TRUSTED_PROXY: '' } });
  const askCode = (email) => stack.api('POST', '/auth/code', { body: { email } });
  const tryCode = (email, code) => stack.api('POST', '/auth/token', { body: { email, code } });
  async function codeFor(email) {
    await ok(askCode(email));
    const code = await stack.lastCode(email);
    return { code, wrong: code === '000000' ? '000001' : '000000' };
  }

  test('an address typed loosely opens the same account', async () => {
    const first = await stack.signIn('rider@example.com');
    await ok(askCode(' Rider@Example.COM '));
    const { user } = await ok(tryCode('RIDER@example.com', await stack.lastCode('rider@example.com')));
    assert.deepEqual([user.id, user.email, user.firstName], [first.user.id, 'rider@example.com', null]);
  });

  test('a code works once, even when sent many times at once', async () => {
    const { code } = await codeFor('once@example.com');
    const replies = await Promise.all([1, 2, 3, 4].map(() => tryCode('once@example.com', code)));
    assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 422, 422, 422]);
  });

  test('a wrong code is not a 401, and the fifth try still counts', async () => {
    const { code, wrong } = await codeFor('five@example.com');
    for (let tries = 0; tries < 4; tries += 1)
      await refused(tryCode('five@example.com', wrong), 422, 'CODE_WRONG');
    await ok(tryCode('five@example.com', code));
  });

  test('five wrong tries end a code, however fast they come', async () => {
    const { code, wrong } = await codeFor('guess@example.com');
    const replies = await Promise.all(Array.from({ length: 12 }, () => tryCode('guess@example.com', wrong)));
    assert.equal(replies.filter(({ body }) => body.code === 'CODE_WRONG').length, 4);
    await refused(tryCode('guess@example.com', code), 422, 'CODE_EXPIRED');
  });

  test('a code lasts ten minutes', async () => {
    const early = await codeFor('early@example.com');
    const late = await codeFor('late@example.com');
    await stack.advance(9 * MINUTE);
    await ok(tryCode('early@example.com', early.code));
    await stack.advance(MINUTE + 1000);
    await refused(tryCode('late@example.com', late.code), 422, 'CODE_EXPIRED');
  });

  test('codes and tokens are stored hashed', async () => {
    const { token } = await stack.signIn();
    const { code } = await codeFor('hashed@example.com');
    const rows = await Promise.all(
      ['sessions', 'codes'].map((table) => stack.db.selectFrom(table).selectAll().execute()),
    );
    assert.ok(rows.every((table) => table.length > 0));
    assert.doesNotMatch(JSON.stringify(rows), new RegExp(`${token}|"${code}"`));
  });

  test('a mail server that is down is named', async () => {
    await stack.fault({ service: 'smtp', mode: 'refuse' });
    await refused(askCode('nomail@example.com'), 503, 'MAIL_UNAVAILABLE');
  });

  test('signing out ends that token only', async () => {
    const phone = await stack.signIn('two@example.com');
    const tablet = await stack.signIn('two@example.com');
    await ok(phone.api('DELETE', '/auth/token'));
    await refused(phone.api('GET', '/me'), 401, 'UNAUTHENTICATED');
    await ok(tablet.api('GET', '/me'));
  });

  test('the profile is tidied, and a bad number names its field', async () => {
    const rider = await stack.signIn();
    const user = await ok(
      rider.api('PATCH', '/me', {
        firstName: ' Ada ',
        phoneE164: '+44 (0)7400 123456',
        email: 'x@example.com',
      }),
    );
    assert.deepEqual([user.firstName, user.phoneE164, user.email], ['Ada', '+447400123456', rider.email]);
    const { field } = await refused(rider.api('PATCH', '/me', { phoneE164: '555' }), 422, 'PHONE_INVALID');
    assert.equal(field, 'phoneE164');
    assert.deepEqual(await ok(rider.api('PATCH', '/me', {})), user);
  });

  test('expired codes, tokens and quotes stop working and are swept', async () => {
    const rider = await stack.signUp();
    await rider.quote();
    await codeFor('swept@example.com');
    await stack.advance(181 * DAY);
    await refused(rider.api('GET', '/me'), 401, 'UNAUTHENTICATED');
    for (const table of ['sessions', 'codes', 'quotes']) {
      assert.deepEqual(await stack.db.selectFrom(table).selectAll().execute(), [], table);
    }
  });

  test('codes are limited by email, and then by network address', async () => {
    for (let sent = 0; sent < 5; sent += 1) await ok(askCode('eager@example.com'));
    const reply = await askCode(' EAGER@example.com');
    assert.equal(reply.status, 429);
    assert.ok(Number(reply.headers.get('retry-after')) > 0);

    await Promise.all(Array.from({ length: 100 }, () => askCode('eager@example.com')));
    const forged = { body: { email: 'other@example.com' }, headers: { 'x-forwarded-for': '203.0.113.9' } };
    await refused(stack.api('POST', '/auth/code', forged), 429, 'RATE_LIMITED');
  });
});
