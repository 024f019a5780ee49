import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { describe, test } from 'node:test';
import { networkOf, QUOTAS } from '../../../server/platform/limits.js';
import { DAY, MINUTE } from '../../../src/shared/rules/limits.js';
import { fromNewNetwork, ok, refused } from '../../support/clients.js';
import { JFK, PLAZA } from '../../support/places.js';
import { spendAllOf } from '../../support/strangers.js';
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

  async function wrongCodeFor(email) {
    const mailed = (await stack.mail(email)).map(({ text }) => text.match(/\d{6}/)[0]);
    return ['000000', '000001', '000002'].find((code) => !mailed.includes(code));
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

  test('either name will do alone, and goes to dispatch, the sign and the receipt', async () => {
    const rider = await stack.signUp({ profile: { firstName: undefined, lastName: '見本' } });
    assert.equal((await ok(rider.api('PATCH', '/me', { firstName: ' ' }))).firstName, null);
    const ride = await rider.book({ pickup: JFK, dropoff: PLAZA });
    await stack.drain();
    const sent = (await ok(stack.sandbox('GET', `/dispatch/${ride.id}`))).ride;
    assert.deepEqual(
      [sent.passengerName, sent.booker.name, ride.meeting.signName, ride.charge.customer.name],
      Array(4).fill('見本'),
    );

    await refused(rider.api('PATCH', '/me', { lastName: null }), 422, 'NAME_REQUIRED');
    const swapped = await ok(rider.api('PATCH', '/me', { firstName: 'Ada', lastName: '' }));
    assert.deepEqual([swapped.firstName, swapped.lastName], ['Ada', null]);
    const newcomer = await stack.signIn();
    for (const each of [rider, newcomer]) {
      const { field } = await refused(each.api('PATCH', '/me', { firstName: '' }), 422, 'NAME_REQUIRED');
      assert.equal(field, 'firstName');
    }
    await ok(newcomer.api('PATCH', '/me', { lastName: null }));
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
    const devices = () => stack.db.selectFrom('knownDevices').selectAll().execute();
    assert.notDeepEqual(await devices(), []);
    await stack.advance(220 * DAY);
    assert.deepEqual(await devices(), []);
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
      const wrong = await wrongCodeFor(email);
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
  });

  test('the sum in docs/rules.md is that of the limits, and under 1 in 2,000', () => {
    const shares = ['first', 'later', 'known'].map((share) => QUOTAS[`${share}GuessesPerEmail`].most);
    const day = shares.reduce((sum, most) => sum + most);
    const odds = Math.floor(1e6 / (2 * day));
    const page = readFileSync(new URL('../../../docs/rules.md', import.meta.url), 'utf8').replace(
      /\s+/g,
      ' ',
    );
    for (const figure of [
      `${shares.join(' + ')} = ${day}`,
      `${2 * day} in 1,000,000`,
      `**1 in ${odds.toLocaleString('en')}**`,
    ])
      assert.ok(page.includes(figure), figure);
    assert.ok(odds > 2000);
  });

  const within48 = (site, subnet) => ({ 'x-forwarded-for': `2001:db8:${site}:${subnet.toString(16)}::1` });

  test('one /48 is one stranger, however many networks it has', async () => {
    const email = 'subnets@example.com';
    for (let subnet = 0; subnet < 5; subnet += 1) await ok(askCode(email, within48('56', subnet)));
    const wrong = await wrongCodeFor(email);
    for (let subnet = 0; subnet < 60; subnet += 1) {
      await tryCode(email, wrong, within48('56', subnet));
      await askCode(email, within48('56', subnet));
    }
    assert.equal((await stack.mail(email)).length, QUOTAS.codesPerSiteDaily.most);
    assert.equal((await stack.signIn(email)).user.email, email);
  });

  test("a /48 has ten networks' share of a limit by address, and one of them cannot spend it", async () => {
    const { limits } = stack.context;
    const { most } = QUOTAS.declinesPerAddress;
    const spend = (subnet, cost) =>
      limits.spend('declinesPerAddress', networkOf(`2001:db8:48:${subnet}::1`), cost);
    await assert.rejects(spend(99, 20 * most), { code: 'RATE_LIMITED' });
    for (let subnet = 0; subnet < 10; subnet += 1) await spend(subnet, most);
    await assert.rejects(spend(10, 1), { code: 'RATE_LIMITED' });
    await assert.rejects(limits.check('declinesPerAddress', networkOf('2001:db8:48:11::1')));
    await limits.spend('declinesPerAddress', networkOf('2001:db8:49::1'));
  });

  describe('on a phone that has signed in before', () => {
    async function signInOn(email, deviceKey, headers = fromNewNetwork()) {
      await ok(stack.api('POST', '/auth/code', { body: { email, deviceKey }, headers }));
      const body = { email, deviceKey, code: await stack.lastCode(email) };
      return ok(stack.api('POST', '/auth/token', { body, headers }));
    }
    const post = (path, body, headers = fromNewNetwork()) => stack.api('POST', path, { body, headers });

    test('works when strangers have spent everything else, even from its own network', async () => {
      const [email, cafe] = ['regular@example.com', fromNewNetwork()];
      const { deviceKey, token } = await signInOn(email);
      await ok(stack.api('DELETE', '/auth/token', { token }));
      const strangersOwn = (await stack.signIn()).deviceKey;
      await spendAllOf((headers) => askCode(email, headers));
      const wrong = await wrongCodeFor(email);
      await spendAllOf((headers) => tryCode(email, wrong, headers));
      const network = networkOf(cafe['x-forwarded-for']);
      for (const name of ['codesPerAddress', 'guessesPerAddress'])
        await stack.context.limits.spend(name, network, QUOTAS[name].most);
      for (const other of [undefined, strangersOwn, 'x'.repeat(43)])
        await refused(post('/auth/code', { email, deviceKey: other }), 429, 'RATE_LIMITED');

      await ok(post('/auth/code', { email, deviceKey }, cafe));
      const [code, slip] = [await stack.lastCode(email), await wrongCodeFor(email)];
      for (let slips = 0; slips < 4; slips += 1)
        await refused(post('/auth/token', { email, code: slip, deviceKey }, cafe), 422, 'CODE_WRONG');
      assert.equal((await ok(post('/auth/token', { email, code, deviceKey }, cafe))).deviceKey, deviceKey);
    });

    test('takes a code that was asked for elsewhere, and has five tries at its own', async () => {
      const email = 'either@example.com';
      const { deviceKey } = await signInOn(email);
      await ok(post('/auth/code', { email, deviceKey }));
      await ok(post('/auth/token', { email, deviceKey, code: (await codeFor(email)).code }));

      await ok(post('/auth/code', { email, deviceKey }));
      const [code, wrong] = [await stack.lastCode(email), await wrongCodeFor(email)];
      for (let slips = 0; slips < 5; slips += 1) await post('/auth/token', { email, deviceKey, code: wrong });
      await refused(post('/auth/token', { email, deviceKey, code }), 422, 'CODE_EXPIRED');
    });

    test('adds no more to the sum than its share, and then has what anyone has', async () => {
      const email = 'stolen@example.com';
      const { deviceKey } = await signInOn(email);
      const { limits } = stack.context;
      await limits.spend('knownGuessesPerEmail', [email, 'app'], QUOTAS.knownGuessesPerEmail.most);
      await signInOn(email, deviceKey);
      for (const name of ['firstGuessesPerEmail', 'laterGuessesPerEmail'])
        await limits.spend(name, [email, 'app'], QUOTAS[name].most);
      await ok(post('/auth/code', { email, deviceKey }));
      const code = await stack.lastCode(email);
      await refused(post('/auth/token', { email, deviceKey, code }), 429, 'RATE_LIMITED');
    });

    test('keeps one key for all its riders, which is stored hashed', async () => {
      const { deviceKey } = await signInOn('first@example.com', 'a key of its own making');
      assert.match(deviceKey, /^[\w-]{43}$/);
      assert.equal((await signInOn('second@example.com', deviceKey)).deviceKey, deviceKey);
      const rows = await stack.db.selectFrom('knownDevices').selectAll().execute();
      assert.ok(!JSON.stringify(rows).includes(deviceKey));
    });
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
