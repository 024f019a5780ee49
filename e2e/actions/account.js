import assert from 'node:assert/strict';
import { eventually, ok, refused } from '../../test/support/clients.js';

const UNREACHABLE = /^We could not reach the service/;

const codesMailed = async ({ stack, rider }) =>
  (await stack.mail(rider.email)).filter(({ text }) => /\b\d{6}\b/.test(text)).length;

const askForCode = ({ stack, rider }) =>
  ok(stack.api('POST', '/auth/code', { body: { email: rider.email } }));

const typeCode = ({ phone, rider }) => phone.enterCode(rider.email);

async function sendCodeAgain({ phone }) {
  await phone.sees(UNREACHABLE);
  await phone.tap('Send code');
}

async function useNewCode(scene, refusal) {
  await scene.phone.sees(refusal);
  await scene.phone.tap('Send a new code');
  await scene.phone.sees('A new code is on its way');
  await typeCode(scene);
}

export const ACCOUNT_ACTIONS = {
  sendCode: {
    signedOut: true,
    isFirstScreen: true,
    request: 'POST /auth/code',
    reach: ({ phone, rider }) => phone.type('Email', rider.email),
    button: 'Send code',
    afterLostRequest: sendCodeAgain,
    afterLostReply: sendCodeAgain,
    meanwhile: askForCode,
    async showsDone(scene) {
      await typeCode(scene);
      await scene.phone.isOn('Where to?');
    },
    // One signed the rider up, and only the rider's own second try or device may add a third.
    isDoneOnce: async (scene) => assert.ok([2, 3].includes(await codesMailed(scene))),
  },

  signIn: {
    signedOut: true,
    request: 'POST /auth/token',
    async reach({ phone, rider }) {
      await phone.type('Email', rider.email);
      await phone.tap('Send code');
    },
    press: typeCode,
    async pressTwice(scene) {
      await typeCode(scene);
      await scene.phone.page.keyboard.press('Enter');
    },
    async afterLostRequest({ phone }) {
      await phone.sees(UNREACHABLE);
      await phone.tap('Sign in');
    },
    afterLostReply: (scene) => useNewCode(scene, UNREACHABLE),
    meanwhile: ({ stack, rider }) => stack.signIn(rider.email),
    async afterChange(scene) {
      await useNewCode(scene, /^That code is no/);
      await scene.phone.isOn('Where to?');
    },
    showsDone: ({ phone }) => phone.sees('Airport'),
    async isDoneOnce({ stack, phone, rider }) {
      assert.equal((await ok(stack.api('GET', '/me', { token: await phone.token() }))).id, rider.user.id);
    },
  },

  signOut: {
    needsNoReply: true,
    request: 'DELETE /auth/token',
    async reach(scene) {
      scene.token = await scene.phone.token();
      await scene.phone.tap('Profile');
    },
    button: 'Sign out',
    meanwhile: ({ rider }) => ok(rider.api('POST', '/me/deletion', {})),
    showsDone: ({ phone }) => phone.seesEnabled('Send code'),
    async isDoneOnce({ stack, phone, token }) {
      await refused(stack.api('GET', '/me', { token }), 401, 'UNAUTHENTICATED');
      assert.ok(!(await phone.page.evaluate(() => JSON.stringify(localStorage))).includes(token));
    },
  },

  signOutElsewhere: {
    request: 'POST /me/sign-out-elsewhere',
    async reach({ phone }) {
      await phone.tap('Profile');
      await phone.tap('Sign out everywhere else');
    },
    button: 'Sign out other devices',
    meanwhile: ({ rider }) => ok(rider.api('POST', '/me/sign-out-elsewhere')),
    afterChange: ({ phone }) => phone.sees(/^You have been signed out/),
    showsDone: ({ phone }) => phone.sees('Your other devices are signed out'),
    async isDoneOnce({ stack, phone, rider }) {
      await refused(rider.api('GET', '/me'), 401, 'UNAUTHENTICATED');
      await ok(stack.api('GET', '/me', { token: await phone.token() }));
    },
  },

  saveProfile: {
    request: 'PATCH /me',
    async reach({ phone }) {
      await phone.tap('Profile');
      await phone.type('First name', 'Augusta');
    },
    button: 'Save',
    meanwhile: ({ rider }) => ok(rider.api('PATCH', '/me', { phoneE164: '+447400123456' })),
    async afterChange({ phone, rider }) {
      await phone.find('button', /^Country: United Kingdom/).waitFor();
      await phone.type('Last name', 'King');
      await phone.tap('Save');
      await eventually(async () => {
        const { firstName, lastName, phoneE164 } = await ok(rider.api('GET', '/me'));
        assert.deepEqual([firstName, lastName, phoneE164], ['Augusta', 'King', '+447400123456']);
      });
    },
    showsDone: ({ phone }) => phone.sees('Profile saved'),
    isDoneOnce: async ({ rider }) => assert.equal((await ok(rider.api('GET', '/me'))).firstName, 'Augusta'),
  },

  requestDeletion: {
    request: 'POST /me/deletion',
    async reach({ phone }) {
      await phone.tap('Profile');
      await phone.tap('Request data deletion');
    },
    button: 'Request deletion',
    meanwhile: async ({ stack, rider }) => ok(stack.dispatch(await rider.book(), { status: 'ASSIGNED' })),
    async afterChange({ phone, rider }) {
      await phone.sees(/^The cancellation fee has changed/, /^Will be cancelled for a fee of /);
      await ok(rider.api('GET', '/me'));
    },
    showsDone: ({ phone }) => phone.sees(/^Deletion requested/),
    async isDoneOnce({ stack, rider }) {
      const mail = await stack.mail(rider.email);
      assert.equal(mail.filter(({ subject }) => /delet|eras/i.test(subject)).length, 1);
      await refused(rider.api('GET', '/me'), 401, 'UNAUTHENTICATED');
    },
  },
};
