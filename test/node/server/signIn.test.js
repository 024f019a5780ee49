import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { QUOTAS } from '../../../server/platform/limits.js';
import { DAY, MINUTE } from '../../../src/shared/rules/limits.js';
import { fromNewNetwork, ok, refused } from '../../support/clients.js';
import { useStack } from '../../support/useStack.js';

describe('signing in', () => {
  const stack = useStack();
  const askCode = (email, headers) => stack.api('POST', '/auth/code', { body: { email }, headers });
  const tryCode = (email, code, headers) =>
    stack.api('POST', '/auth/token', { body: { email, code }, headers });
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

  test('an address is the same with a curly apostrophe, and with its domain in any script', async () => {
    for (const [typed, stored] of [
      ['d’arcy.test@example.com', "d'arcy.test@example.com"],
      ['rider@Bücher.example', 'rider@xn--bcher-kva.example'],
    ]) {
      await ok(askCode(typed));
      const code = (await ok(stack.sandbox('GET', '/mail'))).at(-1).text;
      assert.equal((await ok(tryCode(stored, code))).user.email, stored);
    }
  });

  test('any code that has not expired works, from any network, and ends them all', async () => {
    const [first, second] = [await codeFor('twice@example.com'), await codeFor('twice@example.com')];
    await ok(tryCode('twice@example.com', first.code, fromNewNetwork()));
    await refused(tryCode('twice@example.com', second.code), 422, 'CODE_EXPIRED');
  });

  test('while mail is down, the code already sent lives and nothing counts', async () => {
    const { code } = await codeFor('patient@example.com');
    await stack.fault({ service: 'smtp', mode: 'refuse' });
    for (let sent = 0; sent < 8; sent += 1)
      await refused(askCode('patient@example.com'), 503, 'MAIL_UNAVAILABLE');
    await stack.heal();
    for (let sent = 0; sent < 4; sent += 1) await ok(askCode('patient@example.com'));
    await ok(tryCode('patient@example.com', code));
  });

  test('an address that the mail server refuses is named, and a limit says how long', async () => {
    await stack.fault({ service: 'smtp', mode: 'refuse', status: 550, times: 1 });
    assert.equal((await refused(askCode('nobody@example.com'), 422, 'EMAIL_REFUSED')).field, 'email');
    for (let sent = 0; sent < 5; sent += 1) await ok(askCode('eager@example.com'));
    const { retryAfter, message } = await refused(askCode(' EAGER@example.com'), 429, 'RATE_LIMITED');
    assert.deepEqual([Math.ceil(retryAfter / 60), message], [15, 'Too many tries. Try again in 15 minutes']);
  });

  test('150 colleagues behind one address all get a code, though one keeps resending', async () => {
    const office = fromNewNetwork();
    for (let round = 0; round < 6; round += 1)
      await Promise.all(Array.from({ length: 100 }, () => askCode('keen@example.com', office)));
    await Promise.all(
      Array.from({ length: 150 }, (_, each) => ok(askCode(`desk-${each}@example.com`, office))),
    );
    await ok(tryCode('desk-149@example.com', await stack.lastCode('desk-149@example.com'), office));
  });

  /** Asks and guesses from one network, for three quarters of an hour. */
  async function besiege(email, headers) {
    for (let round = 0; round < 3; round += 1) {
      for (let sent = 0; sent < 6; sent += 1) await askCode(email, headers);
      const codes = (await stack.mail(email)).map(({ text }) => text.match(/\d{6}/)[0]);
      const wrong = ['000000', '000001'].find((code) => !codes.includes(code));
      for (let sent = 0; sent < 6; sent += 1) await tryCode(email, wrong, headers);
      if (round < 2) await stack.advance(16 * MINUTE);
    }
  }

  test("strangers who ask and guess all they may end nobody else's code, and lock nobody out", async () => {
    const email = 'besieged@example.com';
    const { code, wrong } = await codeFor(email);
    const stranger = fromNewNetwork();
    for (let sent = 0; sent < 6; sent += 1) await tryCode(email, wrong, stranger);
    await ok(tryCode(email, code));

    for (let each = 0; each < 4; each += 1) await besiege(email, fromNewNetwork());
    assert.equal((await stack.signIn(email)).user.email, email);
  });

  test("however many networks guess, an account's codes meet fewer than 500 guesses in any 24 hours", async () => {
    const email = 'hunted@example.com';
    for (let sent = 0; sent < 4; sent += 1) await codeFor(email);
    const { wrong } = await codeFor(email);
    await Promise.all(
      Array.from({ length: 60 }, async () => {
        const network = fromNewNetwork();
        for (let sent = 0; sent < 3; sent += 1) await tryCode(email, wrong, network);
      }),
    );
    const codes = await stack.db.selectFrom('codes').select('tries').where('email', '=', email).execute();
    const compared = codes
      .flatMap(({ tries }) => Object.values(tries))
      .reduce((sum, tries) => sum + tries, 0);
    // Any 24 hours meet at most two of the limit's days.
    assert.ok(compared > 100 && 2 * compared < 500, String(compared));
    assert.ok(2 * (QUOTAS.firstGuessesPerEmail.most + QUOTAS.laterGuessesPerEmail.most) < 1e6 / 2000);
  });

  test('a code asked for just after a deletion survives the erasure', async () => {
    const rider = await stack.signUp({ nonce: null });
    await stack.fault({ service: 'braintree', mode: 'refuse' });
    await ok(rider.api('POST', '/me/deletion'));
    await ok(askCode(rider.email));
    await stack.heal();
    await stack.drain();
    assert.equal((await stack.db.selectFrom('erasures').selectAll().execute()).length, 1);
    assert.notEqual(
      (await ok(tryCode(rider.email, await stack.lastCode(rider.email)))).user.id,
      rider.user.id,
    );
  });
});
