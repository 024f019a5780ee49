import assert from 'node:assert/strict';
import { HOUR } from '../../src/shared/rules/limits.js';
import { ok } from '../../test/support/clients.js';
import { AMEX, upcoming, VISA } from '../support/expected.js';
import { atDispatch, GRACE } from '../support/riding.js';
import { addAmex, removeAmex } from './cards.js';

async function bookLater(scene) {
  scene.ride = await scene.rider.book({ pickupAt: scene.stack.ahead(5 * HOUR) });
}

/** The last four digits of each card that the ride holds money on. */
const heldCards = async ({ stack }, ride) =>
  (await stack.ledger(ride)).filter(({ status }) => status === 'authorized').map(({ last4 }) => last4);

const recentGuests = async (rider) => (await ok(rider.api('GET', '/me/guests'))).guests;

export const RIDE_ACTIONS = {
  book: {
    request: 'POST /reservations',
    arrange: addAmex,
    async reach({ phone }) {
      await phone.startBooking();
      await phone.tap(/^Payment method: /);
      await phone.tap(/0005/, 'radio');
    },
    button: 'Confirm',
    async afterLostRequest({ phone, rider }) {
      await phone.sees('That ride was not booked, and you have not been charged');
      assert.deepEqual(await upcoming(rider), []);
      await phone.tap('Confirm');
    },
    meanwhile: removeAmex,
    async afterChange({ phone, rider }) {
      await phone.sees(/^That card has been removed/, 'Choose a card');
      await phone.tap('Change card');
      await phone.seesNo(AMEX);
      await phone.tap(/1111/, 'radio');
      await phone.tap('Confirm');
      await phone.isOn('Requested');
      assert.deepEqual(
        (await upcoming(rider)).map(({ card }) => card.last4),
        ['1111'],
      );
    },
    showsDone: ({ phone }) => phone.isOn('Requested'),
    async isDoneOnce(scene) {
      const [ride, ...others] = await upcoming(scene.rider);
      assert.deepEqual([await heldCards(scene, ride), others], [['0005'], []]);
    },
  },

  editRide: {
    request: 'PATCH /reservations/:id',
    arrange: bookLater,
    async reach({ phone }) {
      await phone.openRide('Upcoming', 'Requested');
      await phone.tap('Edit');
      await phone.tap(/^SUV/, 'radio');
    },
    button: /^Accept /,
    meanwhile: ({ rider, ride }) => ok(rider.edit(ride, { note: 'From the other phone' })),
    async afterChange({ stack, phone, ride }) {
      await phone.sees('Your ride is updated', 'From the other phone');
      await stack.drain();
      const { classCode, note } = (await ok(stack.sandbox('GET', `/dispatch/${ride.id}`))).ride;
      assert.deepEqual([classCode, note], ['SUV', 'From the other phone']);
    },
    showsDone: ({ phone }) => phone.sees('Your ride is updated', 'SUV'),
    async isDoneOnce(scene) {
      assert.equal((await scene.rider.ride(scene.ride)).classCode, 'SUV');
      assert.deepEqual(
        (await scene.stack.ledger(scene.ride)).map(({ status }) => status),
        ['voided', 'authorized'],
      );
    },
  },

  changeRideCard: {
    request: 'PATCH /reservations/:id',
    arrange: (scene) => Promise.all([bookLater(scene), addAmex(scene)]),
    async reach({ phone }) {
      await phone.openRide('Upcoming', 'Requested');
      await phone.tap(`Payment method: ${VISA}`);
      await phone.tap(/0005/, 'radio');
    },
    button: `Use ${AMEX}`,
    meanwhile: removeAmex,
    async afterChange(scene) {
      await scene.phone.sees(/^That card has been removed/);
      await scene.phone.seesDisabled('Choose a card');
      assert.deepEqual(await heldCards(scene, scene.ride), ['1111']);
    },
    showsDone: ({ phone }) => phone.sees(`This ride now uses ${AMEX}`),
    isDoneOnce: async (scene) => assert.deepEqual(await heldCards(scene, scene.ride), ['0005']),
  },

  cancelRide: {
    request: 'POST /reservations/:id/cancel',
    arrange: bookLater,
    async reach({ phone }) {
      await phone.openRide('Upcoming', 'Requested');
      await phone.tap('Cancel');
    },
    button: 'Cancel ride',
    meanwhile: ({ rider, ride }) => ok(rider.cancel(ride)),
    async showsDone({ phone }) {
      await phone.find('dialog').waitFor({ state: 'detached' });
      await phone.sees('You cancelled this ride. No fee was charged.');
    },
    isDoneOnce: async (scene) => assert.deepEqual(await heldCards(scene, scene.ride), []),
  },

  forgetGuest: {
    request: 'DELETE /me/guests/:id',
    async arrange(scene) {
      scene.ride = await scene.rider.book({ pickupAt: scene.stack.ahead(5 * HOUR) }, GRACE);
    },
    async reach({ phone }) {
      await phone.startBooking();
      await phone.tap('Passenger: Me');
      await phone.tap('Forget a guest');
    },
    button: 'Forget Grace Hopper',
    async meanwhile({ rider }) {
      const [{ id }] = await recentGuests(rider);
      await ok(rider.api('DELETE', `/me/guests/${id}`));
    },
    async showsDone({ phone }) {
      await phone.seesNo('Grace Hopper');
      await phone.seesEnabled('Close');
    },
    async isDoneOnce({ rider, ride }) {
      assert.deepEqual(
        [await recentGuests(rider), (await rider.ride(ride)).passengerName],
        [[], 'Grace Hopper'],
      );
    },
  },

  // It waits in the outbox, so nothing on the screen is locked.
  sendMessage: {
    request: 'POST /reservations/:id/messages',
    needsNoReply: true,
    async arrange(scene) {
      scene.ride = await scene.rider.book();
      await scene.stack.drive(scene.ride, 'ASSIGNED');
    },
    async reach({ phone }) {
      await phone.openRide('Upcoming', 'Assigned');
      await phone.tap('Message');
    },
    button: 'Where are you?',
    meanwhile: ({ rider, ride }) => ok(rider.cancel(ride, ride.fare.baseFare)),
    async showsDone({ phone }) {
      await phone.sees(/ · Sent$/);
      assert.equal(await phone.find('group', 'You: Where are you?').count(), 1);
    },
    async isDoneOnce({ stack, ride }) {
      assert.deepEqual((await atDispatch(stack, ride)).messages, [{ text: 'Where are you?' }]);
    },
  },
};
