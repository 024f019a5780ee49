// What only a real layout, or the real payment work, can show.
import assert from 'node:assert/strict';
import { describe } from 'node:test';
import { AMEX } from './support/expected.js';
import { returningRider } from './support/phone.js';
import { useApp } from './support/useApp.js';

describe('outcomes on a small phone', () => {
  const { stack, check } = useApp();
  const decline = (operation, ride) =>
    stack.fault({ service: 'braintree', operation, mode: 'decline', ride: ride.id });

  check(
    'a cancellation from the foot of the page, and its failed fee, come into view',
    async ({ signInAs }) => {
      const rider = await returningRider(stack);
      await rider.addCard('fake-valid-amex-nonce');
      const ride = await rider.book();
      await stack.drive(ride, 'ASSIGNED');
      await decline('capture', ride);
      const phone = await signInAs(rider, { width: 320, height: 568 });
      await phone.openRide('Upcoming', 'Assigned');
      await phone.tap('Cancel');
      await phone.tap(/^Cancel and pay/);
      await phone.seesUnscrolled(phone.find('button', /^Pay \$/));
      await phone.seesUnscrolled(phone.text(/^You cancelled this ride/));

      // The other card's hold is accepted, and only then is its capture declined.
      await phone.tap(/^Pay \$/);
      await phone.tap(/0005/, 'radio');
      await phone.tap(new RegExp(`^Pay .* with ${AMEX}`));
      await phone.seesUnscrolled(phone.text('Card declined, choose another method'));
      assert.equal(await phone.text(/is charged/).count(), 0);
      assert.equal((await rider.ride(ride)).charge.paymentStatus, 'FAILED');
    },
  );
});
