import assert from 'node:assert/strict';
import { ok } from '../../test/support/clients.js';
import { addPasskey, openPasskeys, signOut } from '../support/passkeys.js';

const device = { passkeys: true };

const passkeysOf = async ({ rider }) => (await ok(rider.api('GET', '/me/passkeys'))).passkeys;

async function removeElsewhere(scene) {
  const [{ id }] = await passkeysOf(scene);
  await ok(scene.rider.api('DELETE', `/me/passkeys/${id}`));
}

async function tryAgain({ phone }) {
  await phone.sees(/^We could not reach the service/);
  await phone.tap('Sign in with a passkey');
}

export const PASSKEY_ACTIONS = {
  signInWithPasskey: {
    device,
    isFirstScreen: true,
    request: 'POST /auth/passkey',
    async reach({ phone }) {
      await addPasskey(phone);
      await signOut(phone);
    },
    button: 'Sign in with a passkey',
    afterLostRequest: tryAgain,
    afterLostReply: tryAgain,
    meanwhile: removeElsewhere,
    async afterChange({ phone, rider }) {
      await phone.sees(/^That passkey no longer belongs/);
      await phone.signIn(rider.email);
      await phone.isOn('Where to?');
    },
    showsDone: ({ phone }) => phone.sees('Airport'),
    async isDoneOnce({ stack, phone, rider }) {
      assert.equal((await ok(stack.api('GET', '/me', { token: await phone.token() }))).id, rider.user.id);
    },
  },

  addPasskey: {
    device,
    request: 'POST /me/passkeys',
    reach: ({ phone }) => openPasskeys(phone),
    button: 'Add passkey',
    meanwhile: ({ rider }) => ok(rider.api('POST', '/me/passkeys/options', {})),
    showsDone: ({ phone }) => phone.sees('Your passkey is ready', /Not used yet$/),
    async isDoneOnce(scene) {
      assert.equal((await passkeysOf(scene)).length, 1);
      const mail = await scene.stack.mail(scene.rider.email);
      assert.equal(mail.filter(({ subject }) => subject.includes('passkey')).length, 1);
    },
  },

  removePasskey: {
    device,
    request: 'DELETE /me/passkeys/:id',
    async reach({ phone }) {
      await addPasskey(phone);
      await phone.tap(/^Remove ./);
    },
    button: 'Remove',
    meanwhile: removeElsewhere,
    async showsDone({ phone }) {
      await phone.find('dialog').waitFor({ state: 'hidden' });
      await phone.sees('No passkeys yet');
    },
    isDoneOnce: async (scene) => assert.deepEqual(await passkeysOf(scene), []),
  },
};
