import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { describe } from 'node:test';
import { addPasskey as plant, createAuthenticator } from '../test/support/authenticator.js';
import { eventually, ok, refused } from '../test/support/clients.js';
import { addPasskey, signOut } from './support/passkeys.js';
import { returningRider } from './support/phone.js';
import { useApp } from './support/useApp.js';

const OFFER = 'Sign in faster next time';
const SIGN_IN = 'Sign in with a passkey';

/** Runs in the page: has the authenticator answer a challenge, as any page on the domain could. */
async function answerChallenge(options) {
  const publicKey = PublicKeyCredential.parseRequestOptionsFromJSON(options);
  return (await navigator.credentials.get({ publicKey })).toJSON();
}

async function book(phone) {
  await phone.startBooking();
  await phone.tap('Confirm');
  await phone.isOn('Requested');
}

describe('passkeys', () => {
  const { stack, check } = useApp();

  async function signedOutWithPasskey(signInAs) {
    const rider = await returningRider(stack);
    const phone = await signInAs(rider, { passkeys: true });
    await addPasskey(phone);
    await signOut(phone);
    return { rider, phone };
  }

  check(
    'one is offered under the first ride booked, and signs in with nothing typed, also once a sign-in has ended',
    async ({ signInAs }) => {
      const rider = await returningRider(stack);
      const phone = await signInAs(rider, { passkeys: true });
      await book(phone);
      await phone.isOn(OFFER);
      await phone.seesUnscrolled(phone.text(/^John F/).first());
      await phone.tap('Add passkey');
      await phone.sees('Your passkey is ready');
      await phone.seesNo(OFFER);
      await eventually(async () =>
        assert.match(JSON.stringify(await stack.mail(rider.email)), /passkey was added/),
      );

      await phone.tap('Back');
      await phone.tap('Profile');
      await phone.tap('Sign out');
      await phone.tap(SIGN_IN);
      await phone.isOn('Where to?');
      await phone.tap('Profile');
      await phone.tap('Passkeys');
      await phone.sees(/Last used/);
      await phone.tap('Add passkey');
      await phone.sees('This device already has a passkey for your account');

      await phone.tap('Back');
      await phone.tap('Back');
      await ok(rider.api('POST', '/me/sign-out-elsewhere'));
      await phone.page.reload();
      await phone.sees(/^You have been signed out/);
      await phone.sees('Sandbox');
      await phone.tap(SIGN_IN);
      await phone.isOn('Where to?');
    },
  );

  check('a rider who fails the screen lock has the email code right there', async ({ signInAs }) => {
    const { rider, phone } = await signedOutWithPasskey(signInAs);
    await phone.authenticator.unlocks(false);
    await phone.tap(SIGN_IN);
    await phone.sees(/^No passkey was used/);
    await phone.signIn(rider.email);
    await phone.isOn('Where to?');
  });

  check('where the page is not on their domain, only the email code is offered', async ({ install }) => {
    const phone = await install();
    // The same reply brings this mark and the domain.
    await phone.sees('Sandbox');
    assert.equal(await phone.find('button', SIGN_IN).count(), 0);
  });

  check('a change of email renames those that are kept, and removes the rest', async ({ signInAs }) => {
    const rider = await returningRider(stack);
    const phone = await signInAs(rider, { passkeys: true });
    await addPasskey(phone);
    await ok(plant(stack, rider, createAuthenticator(), 'Stranger'));
    const email = `new.${rider.email}`;
    await phone.tap('Back');
    await phone.tap(/^Email/);
    await phone.type('New email', email);
    await phone.page.keyboard.press('Enter');
    await phone.sees('1 passkey will stop working.');
    await phone.tap('Continue');
    await phone.isOn('Check your email');
    await phone.page.reload();
    await phone.enterCode(email);
    await phone.tap('Passkeys');
    await phone.sees(/Not used yet$/);
    await phone.seesNo('Stranger');
    await eventually(async () =>
      assert.deepEqual(
        (await phone.authenticator.credentials()).map(({ userName }) => userName),
        [email],
      ),
    );
  });

  check('a sign-in that is replayed is refused', async ({ signInAs }) => {
    const { phone } = await signedOutWithPasskey(signInAs);
    const [sent] = await Promise.all([phone.page.waitForRequest(/\/auth\/passkey$/), phone.tap(SIGN_IN)]);
    await phone.isOn('Where to?');
    await refused(stack.api('POST', '/auth/passkey', { body: sent.postDataJSON() }), 422, 'PASSKEY_REFUSED');
  });

  check('an answer given to another origin is refused', async ({ signInAs }) => {
    const { phone } = await signedOutWithPasskey(signInAs);
    async function signInFromThisPage() {
      const { options } = await ok(stack.api('POST', '/auth/passkey/options', { body: {} }));
      const credential = await phone.page.evaluate(answerChallenge, options);
      return stack.api('POST', '/auth/passkey', { body: { credential } });
    }
    await ok(signInFromThisPage());

    const other = createServer((_request, response) => response.end('Another site')).listen(0, '127.0.0.1');
    await once(other, 'listening');
    try {
      await phone.page.goto(`http://localhost:${other.address().port}`);
      await refused(signInFromThisPage(), 422, 'PASSKEY_REFUSED');
    } finally {
      other.close().closeAllConnections();
    }
  });

  check('one that was removed signs nobody in, and leaves the device', async ({ signInAs }) => {
    const phone = await signInAs(await returningRider(stack), { passkeys: true });
    await addPasskey(phone);
    await phone.tap(/^Remove ./);
    await phone.tap('Remove');
    await phone.sees('No passkeys yet');
    await signOut(phone);
    await phone.tap(SIGN_IN);
    await phone.sees('That passkey no longer belongs to an account. Use an email code');
    assert.equal(await phone.token(), null);
    await eventually(async () => assert.deepEqual(await phone.authenticator.credentials(), []));
  });
});
