import assert from 'node:assert/strict';
import { describe } from 'node:test';
import { DAY, HOUR } from '../src/shared/rules/limits.js';
import { ok } from '../test/support/clients.js';
import { HEATHROW, SAVOY } from '../test/support/places.js';
import { AMEX, upcoming, VISA } from './support/expected.js';
import { returningRider } from './support/phone.js';
import { bankButton, CHALLENGED_CARD } from './support/riding.js';
import { useApp } from './support/useApp.js';

const ASKS_FOR_RIDER = { service: 'braintree', operation: 'sale', mode: 'decline', code: '2099', times: 1 };

describe('3-D Secure', () => {
  const { stack, check } = useApp();

  const holds = async (ride) => {
    await stack.drain();
    return (await stack.ledger(ride))
      .filter(({ status }) => status === 'authorized')
      .map(({ last4 }) => last4);
  };

  async function inLondon(signInAs, options) {
    const rider = await stack.signUp(options);
    await ok(rider.api('POST', '/me/places', { label: 'Airport', ...HEATHROW }));
    const phone = await signInAs(rider, { location: SAVOY, locale: 'en-GB' });
    await phone.find('button', /^Pickup: The Savoy/).waitFor();
    await phone.tap('Airport');
    await phone.tap('Book Now');
    return { rider, phone };
  }

  check(
    'in London a first card is challenged on the account that will charge it, and then a ride needs no tap',
    async ({ signInAs }) => {
      const { rider, phone } = await inLondon(signInAs, { nonce: null });
      await (await phone.fillCard('4111111111111111')).tap();
      await bankButton(phone, 'Approve').tap();
      await phone.tap('Confirm');
      await phone.isOn('Requested');

      const verifications = await ok(stack.sandbox('GET', `/verifications?customer=${rider.user.id}`));
      assert.deepEqual(
        verifications.map(({ merchantAccountId }) => merchantAccountId),
        ['premium_gbp'],
      );
      const [sale, ...others] = await stack.ledger((await upcoming(rider))[0]);
      assert.deepEqual([sale.status, Boolean(sale.threeDSecure), others], ['authorized', true, []]);
    },
  );

  check(
    'a bank may ask anywhere, and the draft survives a rejection, a cancellation and an outage',
    async ({ signInAs }) => {
      const rider = await returningRider(stack, { nonce: null });
      const phone = await signInAs(rider);
      await phone.tap('Airport');
      await phone.tap('Book Now');
      const addCard = await phone.fillCard(CHALLENGED_CARD);
      await addCard.tap();
      await bankButton(phone, 'Reject').tap();
      await phone.sees(/^Your bank did not confirm this/);
      await addCard.tap();
      await bankButton(phone, 'Approve').tap();

      await phone.type('Note to the chauffeur', 'Side door');
      for (const [answer, reason] of [
        ['Reject', /^Your bank did not confirm this/],
        ['Cancel', /^The check with your bank was cancelled/],
      ]) {
        await phone.tap('Confirm');
        await bankButton(phone, answer).tap();
        await phone.sees(reason);
      }
      await stack.fault({ service: 'braintree', operation: 'threeDSecure', mode: 'refuse' });
      await phone.tap('Confirm');
      await phone.sees(/^We could not reach your bank/);
      assert.deepEqual(await upcoming(rider), []);

      await stack.heal();
      await phone.tap('Confirm');
      await bankButton(phone, 'Approve').tap();
      await phone.isOn('Requested');
      const [ride, ...others] = await upcoming(rider);
      assert.deepEqual([ride.note, await holds(ride), others], ['Side door', ['1091'], []]);
    },
  );

  check('an edit survives closing the sheet', async ({ signInAs }) => {
    const rider = await returningRider(stack);
    const ride = await rider.book({ pickupAt: stack.ahead(5 * HOUR) });
    const phone = await signInAs(rider);
    await phone.openRide('Upcoming', 'Requested');
    await phone.tap('Edit');
    await phone.tap(/^SUV/, 'radio');
    await stack.fault({ ...ASKS_FOR_RIDER, times: 2 });
    await phone.tap(/^Accept /);
    await bankButton(phone, 'Approve').waitFor();
    await phone.tap('Close');
    await phone.tap(/^Accept /);
    await bankButton(phone, 'Approve').tap();
    await phone.sees('Your ride is updated');
    assert.deepEqual([(await rider.ride(ride)).classCode, await holds(ride)], ['SUV', ['1111']]);
  });

  check('London rides move off a card, each through its own check', async ({ signInAs }) => {
    const rider = await stack.signUp();
    await rider.addCard('fake-valid-amex-nonce');
    const rides = [];
    for (const hours of [5, 9])
      rides.push(await rider.book({ pickup: SAVOY, dropoff: HEATHROW, pickupAt: stack.ahead(hours * HOUR) }));
    const phone = await signInAs(rider);
    await phone.tap('Profile');
    await phone.tap('Payment methods');
    await phone.tap(`Remove ${VISA}`);
    await phone.tap('Remove');
    await phone.tap('Move rides and remove');
    // Only a card's first use there is challenged.
    await bankButton(phone, 'Approve').tap();
    await phone.sees(`${AMEX} is now your default card`);
    for (const ride of rides) assert.deepEqual(await holds(ride), ['0005']);
  });

  check(
    'a later hold that needs the rider is asked for on Home, and confirmed on the ride',
    async ({ signInAs }) => {
      const rider = await returningRider(stack);
      const ride = await rider.book({ pickupAt: stack.ahead(20 * DAY) });
      await stack.drive(ride, 'CONFIRMED');
      await stack.fault({ ...ASKS_FOR_RIDER, ride: ride.id });
      await stack.travelTo(Date.parse(ride.pickupAt) - 23 * HOUR);

      const phone = await signInAs(rider);
      await phone.sees(/^Your bank needs you to confirm \$[\d.]+ for a ride$/);
      await phone.tap('Open ride');
      await phone.tap('Confirm with your bank');
      await phone.tap(/^Hold .* on Visa/);
      await bankButton(phone, 'Approve').tap();
      await phone.sees(/ is secured with Visa/);
      await phone.seesNo(/^Your bank needs you/);
      assert.deepEqual(await holds(ride), ['1111']);
    },
  );
});
