import assert from 'node:assert/strict';
import { ok } from '../../test/support/clients.js';

const ACME = 'Acme Ltd\n1 High Street';

export const PAPERWORK_ACTIONS = {
  saveBilling: {
    request: 'PATCH /me',
    async reach({ phone }) {
      await phone.tap('Profile');
      await phone.tap('Billing details');
      await phone.type('Billing details', ACME);
    },
    button: 'Save',
    meanwhile: ({ rider }) => ok(rider.api('PATCH', '/me', { billingDetails: 'Elsewhere Inc' })),
    showsDone: ({ phone }) => phone.sees('Billing details saved'),
    isDoneOnce: async ({ rider }) => assert.equal((await ok(rider.api('GET', '/me'))).billingDetails, ACME),
  },

  changeReceipt: {
    request: 'PATCH /reservations/:id/receipt',
    async arrange(scene) {
      scene.ride = await scene.rider.book();
      await scene.stack.drive(scene.ride, 'ON_BOARD', 'COMPLETED');
    },
    async reach({ phone }) {
      await phone.openRide('Past', 'Completed');
      await phone.tap(/Add billing details/);
      await phone.type('Expense reference', 'Project 7');
    },
    button: 'Save',
    meanwhile: ({ rider, ride }) =>
      ok(rider.api('PATCH', `/reservations/${ride.id}/receipt`, { billingDetails: 'Elsewhere Inc' })),
    afterChange: ({ phone }) => phone.sees(/^Elsewhere Inc\sExpense reference: Project 7$/),
    showsDone: ({ phone }) => phone.sees('Expense reference: Project 7'),
    isDoneOnce: async ({ rider, ride }) =>
      assert.equal((await rider.ride(ride)).charge.expenseReference, 'Project 7'),
  },
};
