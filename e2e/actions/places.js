import assert from 'node:assert/strict';
import { ok } from '../../test/support/clients.js';
import { GRAND_CENTRAL } from '../../test/support/places.js';

const placesOf = async (rider) => (await ok(rider.api('GET', '/me/places'))).places;

const expectLabels = async ({ rider }, labels) =>
  assert.deepEqual(
    (await placesOf(rider)).map(({ label }) => label),
    labels,
  );

const removeAirport = async ({ rider }) =>
  ok(rider.api('DELETE', `/me/places/${(await placesOf(rider))[0].id}`));

async function openPlaces(phone) {
  await phone.tap('Profile');
  await phone.tap('Saved places');
}

export const PLACE_ACTIONS = {
  savePlace: {
    request: 'POST /me/places',
    async reach({ phone }) {
      await openPlaces(phone);
      await phone.tap('Add place');
      await phone.search('LGA');
      await phone.tap(/^LaGuardia Airport/);
      await phone.type('Name', 'Shuttle');
    },
    button: 'Save',
    meanwhile: ({ rider }) => ok(rider.api('POST', '/me/places', { label: 'Shuttle', ...GRAND_CENTRAL })),
    async afterChange({ phone }) {
      await phone.sees('You already have a place with that name');
      assert.equal(await phone.find('textbox', 'Name').inputValue(), 'Shuttle');
    },
    showsDone: ({ phone }) => phone.sees('Shuttle is saved'),
    isDoneOnce: (scene) => expectLabels(scene, ['Airport', 'Shuttle']),
  },

  renamePlace: {
    request: 'PATCH /me/places/:id',
    async reach({ phone }) {
      await openPlaces(phone);
      await phone.tap('Rename Airport');
      await phone.type('Name', 'Kennedy');
    },
    button: 'Save',
    meanwhile: removeAirport,
    afterChange: ({ phone }) => phone.sees(/^That place has been removed/, 'No saved places'),
    showsDone: ({ phone }) => phone.sees('Kennedy is saved'),
    isDoneOnce: (scene) => expectLabels(scene, ['Kennedy']),
  },

  removePlace: {
    request: 'DELETE /me/places/:id',
    async reach({ phone }) {
      await openPlaces(phone);
      await phone.tap('Remove Airport');
    },
    button: 'Remove',
    meanwhile: removeAirport,
    async showsDone({ phone }) {
      await phone.find('dialog').waitFor({ state: 'detached' });
      await phone.sees('No saved places');
    },
    isDoneOnce: (scene) => expectLabels(scene, []),
  },
};
