import assert from 'node:assert/strict';
import { ok, refused } from '../../test/support/clients.js';

const newEmail = ({ rider }) => `new-${rider.email}`;

const profileOf = ({ rider }) => ok(rider.api('GET', '/me'));

async function typeNewEmail(scene) {
  await scene.phone.tap('Profile');
  await scene.phone.tap(/^Email/);
  await scene.phone.type('New email', newEmail(scene));
}

const typeCode = (scene) => scene.phone.enterCode(newEmail(scene));

const showsNewEmail = (scene) => scene.phone.find('button', `Email ${newEmail(scene)}`).waitFor();

async function sendCodeAgain({ phone }) {
  await phone.sees(/^We could not reach the service/);
  await phone.tap('Send code');
}

const switchFor = ({ page }, name, checked) => page.getByRole('switch', { name, checked, disabled: false });

export const SETTINGS_ACTIONS = {
  chooseLanguage: {
    request: 'PATCH /me',
    async reach({ phone }) {
      await phone.tap('Profile');
      await phone.tap(/^Language/);
    },
    button: '日本語',
    role: 'radio',
    meanwhile: ({ rider }) => ok(rider.api('PATCH', '/me', { language: 'es' })),
    showsDone: ({ phone }) => phone.isOn('言語'),
    isDoneOnce: async (scene) => assert.equal((await profileOf(scene)).language, 'ja'),
  },

  sendEmailCode: {
    request: 'POST /me/email',
    reach: typeNewEmail,
    button: 'Send code',
    afterLostRequest: sendCodeAgain,
    afterLostReply: sendCodeAgain,
    meanwhile: ({ rider }) => ok(rider.api('POST', '/me/email', { email: `other-${rider.email}` })),
    async showsDone(scene) {
      await typeCode(scene);
      await showsNewEmail(scene);
    },
    // Only the rider's own second try may add a second.
    isDoneOnce: async (scene) => assert.ok([1, 2].includes((await scene.stack.mail(newEmail(scene))).length)),
  },

  changeEmail: {
    request: 'POST /me/email/confirm',
    async reach(scene) {
      await typeNewEmail(scene);
      await scene.phone.tap('Send code');
    },
    press: typeCode,
    async pressTwice(scene) {
      await typeCode(scene);
      await scene.phone.page.keyboard.press('Enter');
    },
    meanwhile: (scene) => scene.stack.signUp({ email: newEmail(scene) }),
    async afterChange(scene) {
      await scene.phone.sees(/^Another account has that address/);
      assert.equal((await profileOf(scene)).email, scene.rider.email);
    },
    showsDone: showsNewEmail,
    async isDoneOnce(scene) {
      const { stack, rider } = scene;
      await refused(rider.api('GET', '/me'), 401, 'UNAUTHENTICATED');
      assert.equal(
        (await stack.mail(rider.email)).filter(({ subject }) => /changed/.test(subject)).length,
        1,
      );
    },
  },

  switchNotification: {
    request: 'PATCH /me/notifications',
    async reach({ phone }) {
      await phone.tap('Profile');
      await phone.tap('Notifications');
    },
    button: 'A ride is confirmed',
    role: 'switch',
    meanwhile: ({ rider }) => ok(rider.api('PATCH', '/me/notifications', { completed: false })),
    async afterChange({ phone }) {
      for (const name of ['A ride is confirmed', 'A ride is completed'])
        await switchFor(phone, name, false).waitFor();
    },
    showsDone: ({ phone }) => switchFor(phone, 'A ride is confirmed', false).waitFor(),
    async isDoneOnce({ rider }) {
      const switches = await ok(rider.api('GET', '/me/notifications'));
      assert.deepEqual(
        Object.keys(switches).filter((kind) => !switches[kind]),
        ['confirmed'],
      );
    },
  },
};
