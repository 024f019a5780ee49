import assert from 'node:assert/strict';
import { ok } from '../../test/support/clients.js';
import { AMEX, VISA } from '../support/expected.js';

const CARDS = '/me/payment-methods';

async function expectCards({ rider }, expected) {
  const { paymentMethods } = await ok(rider.api('GET', CARDS));
  assert.deepEqual(
    paymentMethods.map(({ last4, isDefault }) => (isDefault ? `${last4} default` : last4)),
    expected,
  );
}

export async function addAmex(scene) {
  scene.amex = await scene.rider.addCard('fake-valid-amex-nonce');
}

export const removeAmex = ({ rider, amex }) => ok(rider.api('DELETE', `${CARDS}/${amex.id}`));

async function openCards({ phone }) {
  await phone.tap('Profile');
  await phone.tap('Payment methods');
}

export const CARD_ACTIONS = {
  addCard: {
    request: `POST ${CARDS}`,
    async reach(scene) {
      await openCards(scene);
      await scene.phone.tap('Add card');
      // With another expiry it would be a reissued card, and not the one that the second device adds.
      const { expMonth, expYear } = scene.rider.card;
      const expiry = `${String(expMonth).padStart(2, '0')}/${expYear % 100}`;
      scene.submit = await scene.phone.fillCard('378282246310005', { cvv: '1234', expiry });
    },
    press: ({ submit }) => submit.tap(),
    pressTwice: ({ submit }) => submit.dblclick({ noWaitAfter: true }),
    meanwhile: addAmex,
    async showsDone({ phone }) {
      await phone.isOn('Payment methods');
      await phone.sees(AMEX);
      assert.equal(await phone.text(AMEX).count(), 1);
    },
    isDoneOnce: (scene) => expectCards(scene, ['1111 default', '0005']),
  },

  makeDefaultCard: {
    request: `POST ${CARDS}/:id/default`,
    arrange: addAmex,
    reach: openCards,
    button: `Make default: ${AMEX}`,
    meanwhile: removeAmex,
    async afterChange({ phone }) {
      await phone.sees(/^That card has been removed/);
      await phone.seesNo(AMEX);
    },
    showsDone: ({ phone }) => phone.seesEnabled(`Make default: ${VISA}`),
    isDoneOnce: (scene) => expectCards(scene, ['1111', '0005 default']),
  },

  removeCard: {
    request: `DELETE ${CARDS}/:id`,
    arrange: addAmex,
    async reach(scene) {
      await openCards(scene);
      await scene.phone.tap(`Remove ${AMEX}`);
    },
    button: 'Remove',
    meanwhile: removeAmex,
    async showsDone({ phone }) {
      await phone.find('dialog').waitFor({ state: 'detached' });
      await phone.isOn('Payment methods');
      await phone.seesNo(AMEX);
    },
    isDoneOnce: (scene) => expectCards(scene, ['1111 default']),
  },
};
