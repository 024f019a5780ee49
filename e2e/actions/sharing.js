import assert from 'node:assert/strict';
import { call, ok } from '../../test/support/clients.js';

const pathOf = ({ ride }) => `/reservations/${ride.id}/share`;
const share = async (scene) => (await ok(scene.rider.api('POST', pathOf(scene)))).url;

async function book(scene) {
  scene.ride = await scene.rider.book();
}

async function reach({ phone }) {
  await phone.context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await phone.openRide('Upcoming', 'Requested');
  await phone.tap(/^Share this ride/);
}

export const SHARING_ACTIONS = {
  shareRide: {
    request: 'POST /reservations/:id/share',
    arrange: book,
    reach,
    button: 'Share link',
    meanwhile: share,
    showsDone: ({ phone }) => phone.sees('The link is copied.', 'Stop sharing'),
    isDoneOnce: async (scene) => scene.phone.sees(await share(scene)),
  },

  stopSharing: {
    request: 'DELETE /reservations/:id/share',
    async arrange(scene) {
      await book(scene);
      scene.url = await share(scene);
    },
    reach,
    button: 'Stop sharing',
    meanwhile: (scene) => ok(scene.rider.api('DELETE', pathOf(scene))),
    async showsDone({ phone }) {
      await phone.sees('The link no longer works');
      await phone.seesNo('Anyone with the link can follow it');
    },
    isDoneOnce: async ({ url }) => assert.equal((await call(url, 'GET')).status, 404),
  },
};
