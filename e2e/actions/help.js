import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { ok } from '../../test/support/clients.js';

const TEXT = 'We took no toll road';

const pathOf = ({ ride }) => `/reservations/${ride.id}/questions`;

export const HELP_ACTIONS = {
  askQuestion: {
    request: 'POST /reservations/:id/questions',
    async arrange(scene) {
      scene.ride = await scene.rider.book();
      await scene.stack.drive(scene.ride, 'ON_BOARD', 'COMPLETED');
    },
    async reach({ phone }) {
      await phone.tap('Profile');
      await phone.tap('Help');
      await phone.tap(/^To John F/);
      await phone.tap('Question this charge');
      await phone.type('What looks wrong?', TEXT);
    },
    button: 'Send to our team',
    meanwhile: (scene) =>
      ok(scene.rider.api('POST', pathOf(scene), { id: randomUUID(), kind: 'LOST_ITEM', text: 'A scarf' })),
    showsDone: ({ phone }) => phone.sees('Waiting for an answer', TEXT),
    async isDoneOnce(scene) {
      assert.equal(scene.phone.context.pages().length, 1, 'no link was opened');
      const { questions } = await ok(scene.rider.api('GET', pathOf(scene)));
      assert.equal(questions.filter(({ text }) => text === TEXT).length, 1);
    },
  },
};
