import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { HOUR, MINUTE } from '../../../src/shared/rules/limits.js';
import { addPasskey, createAuthenticator, originOf } from '../../support/authenticator.js';
import { call, fromNewNetwork, ok, refused } from '../../support/clients.js';
import { PLAZA } from '../../support/places.js';
import { useStack } from '../../support/useStack.js';

const SIGNING_KEY = Buffer.alloc(32, 0xab);

describe('an account', () => {
  const stack = useStack({
    env: {
      APPLE_APP_ID: 'ABCDE12345.com.example.rides',
      ANDROID_PACKAGE: 'com.example.rides',
      ANDROID_CERT_SHA256: Array(32).fill('ab').join(':'),
    },
  });
  const subjects = async (email) => {
    await stack.drain();
    return (await stack.mail(email)).map(({ subject }) => subject);
  };

  describe('with passkeys', () => {
    const challenge = async () => (await ok(stack.api('POST', '/auth/passkey/options'))).options;
    const present = (credential) => stack.api('POST', '/auth/passkey', { body: { credential } });
    async function withPasskey() {
      const [rider, key] = [await stack.signIn(), createAuthenticator()];
      const passkey = await ok(addPasskey(stack, rider, key, 'iPhone'));
      const answer = async (origin = originOf(stack), how) => key.get(await challenge(), origin, how);
      return { rider, key, passkey, answer };
    }

    test('is told of a new one, lists it, and signs in with it from a browser or the Android app', async () => {
      const { rider, passkey, answer } = await withPasskey();
      assert.match((await subjects(rider.email)).at(-1), /^A passkey was added/);
      for (const origin of [undefined, `android:apk-key-hash:${SIGNING_KEY.toString('base64url')}`]) {
        const { token } = await ok(present(await answer(origin)));
        assert.equal((await ok(stack.api('GET', '/me', { token }))).id, rider.user.id);
      }
      const [listed, ...others] = (await ok(rider.api('GET', '/me/passkeys'))).passkeys;
      assert.deepEqual(
        [listed.id, listed.name, typeof listed.lastUsedAt, others],
        [passkey.id, 'iPhone', 'string', []],
      );
    });

    test('refuses a replay, another origin, an unverified user, another key and an old challenge', async () => {
      const { key, answer } = await withPasskey();
      const credential = await answer();
      const replies = await Promise.all([1, 2, 3].map(() => present(credential)));
      assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 422, 422]);

      const forged = {
        ...createAuthenticator().get(await challenge(), originOf(stack)),
        id: credential.id,
        rawId: credential.id,
      };
      const late = key.get(await challenge(), originOf(stack));
      for (const bad of [
        await answer('https://example.com'),
        await answer(undefined, { isVerified: false }),
        forged,
      ])
        await refused(present(bad), 422, 'PASSKEY_REFUSED');
      stack.setClock(stack.now() + 6 * MINUTE);
      await refused(present(late), 422, 'PASSKEY_REFUSED');
    });

    test("gets one passkey from a repeat, and none from another rider's challenge", async () => {
      const [rider, other, key] = [await stack.signIn(), await stack.signIn(), createAuthenticator()];
      const made = async () => ({
        credential: key.create(
          (await ok(rider.api('POST', '/me/passkeys/options'))).options,
          originOf(stack),
        ),
      });
      await refused(other.api('POST', '/me/passkeys', await made()), 422, 'PASSKEY_REFUSED');
      const body = await made();
      const [first, repeat] = await Promise.all(
        [1, 2].map(() => ok(rider.api('POST', '/me/passkeys', body))),
      );
      assert.deepEqual(repeat, first);
      await refused(addPasskey(stack, other, key), 422, 'PASSKEY_REFUSED');
    });

    test('loses one that it removes, and all of them when deletion is asked for', async () => {
      const [one, other] = [await withPasskey(), await withPasskey()];
      await refused(other.rider.api('DELETE', `/me/passkeys/${one.passkey.id}`), 404, 'NOT_FOUND');
      await ok(one.rider.api('DELETE', `/me/passkeys/${one.passkey.id}`));
      await stack.fault({ service: 'braintree', mode: 'refuse' });
      await ok(other.rider.api('POST', '/me/deletion'));
      for (const { answer } of [one, other]) await refused(present(await answer()), 422, 'PASSKEY_UNKNOWN');
    });

    test("finds both phones' association files", async () => {
      assert.deepEqual(await ok(stack.api('GET', '/.well-known/apple-app-site-association')), {
        webcredentials: { apps: ['ABCDE12345.com.example.rides'] },
      });
      const [{ relation, target }] = await ok(stack.api('GET', '/.well-known/assetlinks.json'));
      assert.ok(relation.includes('delegate_permission/common.get_login_creds'));
      assert.deepEqual(
        [target.package_name, target.sha256_cert_fingerprints],
        ['com.example.rides', [Array(32).fill('AB').join(':')]],
      );
    });
  });

  describe('changing its email', () => {
    const ask = async (rider, email) => {
      await ok(rider.api('POST', '/me/email', { email }));
      return stack.lastCode(email.trim().toLowerCase());
    };
    const confirm = (rider, code) => rider.api('POST', '/me/email/confirm', { code });

    test('keeps its history, signs other devices out and tells the old address, even after a mail outage', async () => {
      const rider = await stack.signUp();
      const [ride, tablet] = [await rider.book(), await stack.signIn(rider.email)];
      const code = await ask(rider, ' Moved@Example.com');
      await stack.fault({ service: 'smtp', mode: 'refuse', times: 2 });
      assert.equal((await ok(confirm(rider, code))).email, 'moved@example.com');
      await refused(confirm(rider, code), 422, 'CODE_EXPIRED');
      await refused(tablet.api('GET', '/me'), 401, 'UNAUTHENTICATED');
      await rider.ride(ride);
      await stack.drain();
      assert.match((await stack.mail(rider.email)).at(-1).text, /now uses moved@example\.com/);
      await (await stack.signIn('moved@example.com')).ride(ride);
      assert.notEqual((await stack.signIn(rider.email)).user.id, rider.user.id);
    });

    test('needs the code for that purpose, that account and the latest address', async () => {
      const [rider, other] = [await stack.signIn(), await stack.signIn()];
      const mistyped = await ask(rider, 'mistyped@example.com');
      const email = 'meant@example.com';
      const code = await ask(rider, email);
      await refused(stack.api('POST', '/auth/token', { body: { email, code } }), 422, 'CODE_EXPIRED');
      await refused(confirm(other, code), 422, 'CODE_EXPIRED');
      await ok(stack.api('POST', '/auth/code', { body: { email } }));
      for (const bad of [mistyped, await stack.lastCode(email)])
        await refused(confirm(rider, bad), 422, 'CODE_WRONG');
      await refused(rider.api('POST', '/me/email', { email: rider.email }), 422, 'EMAIL_UNCHANGED');
      await ok(confirm(rider, code));
    });

    test('learns that an address is taken only by proving it', async () => {
      const [rider, owner] = [await stack.signIn(), await stack.signUp({ nonce: null })];
      const code = await ask(rider, owner.email);
      await refused(confirm(rider, code === '000000' ? '000001' : '000000'), 422, 'CODE_WRONG');
      await refused(confirm(rider, code), 409, 'EMAIL_TAKEN');
      assert.equal((await ok(rider.api('GET', '/me'))).email, rider.email);
    });

    const move = async (rider, email) => confirm(rider, await ask(rider, email));

    test('takes an address that was signed in with and abandoned, whose empty account is erased', async () => {
      const rider = await stack.signUp();
      const [unfinished, left] = [await stack.signIn(), await stack.signUp({ nonce: null })];
      for (const { email } of [unfinished, left]) {
        assert.equal((await ok(move(rider, email))).email, email);
        assert.equal((await stack.signIn(email)).user.id, rider.user.id);
      }
      await refused(unfinished.api('GET', '/me'), 401, 'UNAUTHENTICATED');
      assert.doesNotMatch((await subjects(left.email)).join(), /delet/i);
      const ids = [unfinished.user.id, left.user.id];
      assert.deepEqual(await stack.db.selectFrom('users').select('id').where('id', 'in', ids).execute(), []);
    });

    test('takes none whose account holds anything', async () => {
      const rider = await stack.signUp({ nonce: null });
      for (const furnish of [
        (owner) => owner.addCard(),
        (owner) => ok(owner.api('POST', '/me/places', { ...PLAZA, label: 'Home' })),
        (owner) => ok(addPasskey(stack, owner, createAuthenticator())),
        (owner) => ok(owner.api('PATCH', '/me', { billingDetails: 'Example Ltd' })),
        (owner) => ok(owner.api('PATCH', '/me', { lastName: 'Hopper' })),
        (owner) => ok(owner.api('PATCH', '/me', { phoneE164: '+12125550199' })),
        async (owner) => {
          owner.card = await owner.addCard();
          await ok(owner.cancel(await owner.book()));
          await stack.drain();
          await ok(owner.api('DELETE', `/me/payment-methods/${owner.card.id}`));
          await stack.drain();
        },
      ]) {
        const owner = await stack.signIn();
        await furnish(owner);
        await refused(move(rider, owner.email), 409, 'EMAIL_TAKEN');
      }
    });

    test('never loses what the other account saves at the same moment', async () => {
      for (let round = 0; round < 6; round += 1) {
        const [rider, other] = [await stack.signIn(), await stack.signIn()];
        const code = await ask(rider, other.email);
        const [moved, saved] = await Promise.all([
          confirm(rider, code),
          sleep(round * 6).then(() => other.api('POST', '/me/places', { ...PLAZA, label: 'Home' })),
        ]);
        assert.ok(['200,401', '409,200'].includes(`${moved.status},${saved.status}`), JSON.stringify(saved));
      }
    });

    test("leaves one account when two empty ones take each other's address at once", async () => {
      const pair = [await stack.signIn(), await stack.signIn()];
      const codes = [await ask(pair[0], pair[1].email), await ask(pair[1], pair[0].email)];
      const replies = await Promise.all(pair.map((rider, place) => confirm(rider, codes[place])));
      assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 401]);
    });
  });

  describe('and its language', () => {
    test("is the phone's until the rider chooses, on any device", async () => {
      const rider = await stack.signIn(undefined, {
        ...fromNewNetwork(),
        'accept-language': 'es-US,en;q=0.8',
      });
      const { language, hasChosenLanguage, phoneLocale } = rider.user;
      assert.deepEqual([language, hasChosenLanguage, phoneLocale], ['es', false, 'es-US']);
      await refused(rider.api('PATCH', '/me', { language: 'fr' }), 422, 'INVALID');
      await ok(rider.api('PATCH', '/me', { language: 'ja' }));
      const again = await stack.signIn(rider.email);
      assert.deepEqual([again.user.language, again.user.hasChosenLanguage], ['ja', true]);
      assert.deepEqual(await subjects(rider.email), [
        'Su código para iniciar sesión en Premium Car',
        'Premium Car ログインコード',
      ]);
    });

    test("is the phone's again once the rider takes their choice back, in emails too", async () => {
      const { rider, ride } = await stack.booked({ lead: 5 * HOUR, events: [] });
      await ok(rider.api('PATCH', '/me', { language: 'es', phoneLocale: 'ja-JP' }));
      const { language, hasChosenLanguage } = await ok(rider.api('PATCH', '/me', { language: null }));
      assert.deepEqual([language, hasChosenLanguage], ['ja', false]);
      await stack.drive(ride, 'CANCELLED');
      assert.equal((await stack.mail(rider.email)).at(-1).subject, '予約がキャンセルされました');
    });

    test("words a ride's email, with the phone's clock, and leaves dispatch alone", async () => {
      const { rider, ride } = await stack.booked({ lead: 5 * HOUR, events: [] });
      await ok(rider.api('PATCH', '/me', { language: 'ja', phoneLocale: 'en-US' }));
      await stack.drive(ride, 'CANCELLED');
      const { subject, text } = (await stack.mail(rider.email)).at(-1);
      assert.equal(subject, '予約がキャンセルされました');
      assert.match(text, /日時：\d{4}年\d+月\d+日.曜日 午[前後]\d+:\d\d（現地時間）/);
      assert.equal((await ok(stack.sandbox('GET', `/dispatch/${ride.id}`))).sequence, 1);
    });

    test('is asked of the geocoder', async () => {
      const rider = await stack.signIn(undefined, { ...fromNewNetwork(), 'accept-language': 'ja-JP' });
      assert.match((await ok(rider.api('GET', '/places/search?q=Haneda'))).places[0].address, /羽田/);
    });
  });

  describe('deleted on the web', () => {
    const post = (step, form) =>
      call(`${stack.apiUrl}/delete-account/${step}`, 'POST', {
        body: String(new URLSearchParams(form)),
        headers: { 'content-type': 'application/x-www-form-urlencoded' },
      });
    const formIn = (page) =>
      Object.fromEntries(
        [...page.matchAll(/type="hidden" name="([^"]*)" value="([^"]*)"/g)].map(([, name, value]) => [
          name,
          value,
        ]),
      );
    async function review(email) {
      await ok(post('code', { email }));
      return ok(post('review', { email, code: await stack.lastCode(email) }));
    }

    test('is charged no fee that the page did not show, and once', async () => {
      const { rider, ride } = await stack.booked({ events: ['CONFIRMED'] });
      const first = await review(rider.email);
      assert.match(first, /Will be cancelled free/);
      await stack.drive(ride, 'ASSIGNED');
      const second = await post('confirm', formIn(first));
      assert.equal(second.status, 409);
      assert.match(second.body, /fee has changed[^]*for a fee of \$35\.00/);
      await ok(rider.api('GET', '/me'));

      for (let sent = 0; sent < 2; sent += 1)
        assert.match(await ok(post('confirm', formIn(second.body))), /Deletion requested/);
      await refused(rider.api('GET', '/me'), 401, 'UNAUTHENTICATED');
      assert.deepEqual(await stack.money(ride), ['captured 35.00']);
    });

    test('needs a fresh proof of its own address, whose code signs nobody in', async () => {
      const [rider, other] = [await stack.signIn(), await stack.signIn()];
      await ok(post('code', { email: rider.email }));
      const body = { email: rider.email, code: await stack.lastCode(rider.email) };
      await refused(stack.api('POST', '/auth/token', { body }), 422, 'CODE_EXPIRED');
      const form = formIn(await ok(post('review', body)));
      const theirs = { email: other.email, pass: form.pass.replace(rider.user.id, other.user.id) };
      assert.equal((await post('confirm', theirs)).status, 422);
      await stack.advance(16 * MINUTE);
      assert.equal((await post('confirm', form)).status, 422);
      for (const each of [rider, other]) await ok(each.api('GET', '/me'));
    });

    test('shows what was typed as text, and says that there is no account only after the code', async () => {
      const { body } = await post('code', { email: '"><script>alert(1)</script>' });
      assert.match(body, /value="&quot;&gt;&lt;script&gt;/);
      assert.match(await review('never@example.com'), /No account uses never@example\.com/);
    });
  });
});
