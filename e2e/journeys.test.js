import assert from 'node:assert/strict';
import { describe } from 'node:test';
import { HOUR } from '../src/shared/rules/limits.js';
import { eventually, ok } from '../test/support/clients.js';
import { dollars } from '../test/support/useStack.js';
import { OFFLINE_BANNER, upcoming, usd } from './support/expected.js';
import { returningRider } from './support/phone.js';
import { useApp } from './support/useApp.js';

const NOTE = 'Note to the chauffeur';

describe('journeys', () => {
  const { stack, check } = useApp();

  check('a first card is added on the way to Confirm, after one that is refused', async ({ signInAs }) => {
    const rider = await returningRider(stack, { nonce: null });
    const phone = await signInAs(rider);
    const sentToApi = [];
    phone.page.on(
      'request',
      (request) => request.url().startsWith(stack.apiUrl) && sentToApi.push(request.postData()),
    );
    await phone.tap('Airport');
    await phone.tap('Book Now');

    const form = phone.page.getByTitle('Card details').contentFrame();
    const enterCard = async (number) => (await phone.fillCard(number)).tap();
    await form.getByRole('button', { name: 'Add card' }).tap();
    await form.getByText('Check the card number.').waitFor();
    await enterCard('4000111111111115');
    await phone.sees('That card could not be verified. Check it or try another');
    await enterCard('4111111111111111');

    await phone.find('button', 'Payment method: Visa •••• 1111').waitFor();
    await phone.tap('Confirm');
    await phone.isOn('Requested');
    const { paymentMethods } = await ok(rider.api('GET', '/me/payment-methods'));
    assert.deepEqual(
      paymentMethods.map(({ last4, expYear, isDefault }) => [last4, expYear, isDefault]),
      [['1111', 2045, true]],
    );
    assert.doesNotMatch(sentToApi.join(), /4111 ?1111/);
  });

  check('a declined card books nothing, and another card books with the note kept', async ({ signInAs }) => {
    const rider = await returningRider(stack, { nonce: 'fake-declines-on-sale-nonce' });
    await rider.addCard('fake-valid-amex-nonce');
    const phone = await signInAs(rider);
    await phone.startBooking();
    await phone.type(NOTE, 'Side entrance');
    await phone.tap('Confirm');
    await phone.sees('Card declined, choose another method');
    assert.deepEqual(await upcoming(rider), []);

    await phone.tap('Change card');
    await phone.tap(/0005/, 'radio');
    await phone.tap('Confirm');
    await phone.isOn('Requested');
    const [ride] = await upcoming(rider);
    assert.deepEqual([ride.note, ride.card.last4], ['Side entrance', '0005']);
    const holds = (await stack.money(ride)).filter((entry) => entry.startsWith('authorized'));
    assert.deepEqual(holds, [`authorized ${dollars(ride.fare.total)}`]);
  });

  check('booking is disabled while the gateway is down, and comes back by itself', async ({ signInAs }) => {
    const rider = await returningRider(stack);
    const phone = await signInAs(rider);
    await phone.startBooking();
    await stack.fault({ service: 'braintree', mode: 'refuse' });
    await phone.tap('Confirm');
    await phone.sees('Payments are unavailable right now. You have not been charged');
    await phone.tap('Back');
    await phone.seesDisabled('Book Now');
    assert.deepEqual(await upcoming(rider), []);

    await stack.heal();
    await phone.tap('Book Now');
    await phone.tap('Confirm');
    await phone.isOn('Requested');
    assert.equal((await upcoming(rider)).length, 1);
  });

  check('with location denied the pickup is typed, and offered again next time', async ({ signInAs }) => {
    const rider = await returningRider(stack);
    const phone = await signInAs(rider, { location: null });
    await phone.sees('Enter a pickup address');
    await phone.tap('Airport');
    await phone.choose('Pickup', '1 Infinite Loop');
    await phone.sees('Service not available at this pickup');
    await phone.seesDisabled('Book Now');

    await phone.choose('Pickup', 'Grand Central Terminal');
    await phone.tap('Book Now');
    await phone.tap('Confirm');
    await phone.isOn('Requested');
    assert.match((await upcoming(rider))[0].pickup.address, /^Grand Central/);
    await phone.page.goto(stack.apiUrl);
    await phone.sees('Grand Central Terminal', 'Last pickup');
  });

  check('a refusal from the geocoder does not sign the rider out', async ({ signInAs }) => {
    const rider = await returningRider(stack);
    const phone = await signInAs(rider);
    await phone.sees('The Plaza');
    await phone.tap(/^Drop-off: /);
    await stack.fault({ service: 'opencage', mode: 'refuse', status: 401, times: 1 });
    await phone.search('LGA');
    await phone.sees('Search unavailable');

    await phone.tap('Try again');
    await phone.tap('Save as place');
    await phone.type('Name', 'Shuttle');
    await phone.tap('Save');
    await phone.sees('Shuttle is saved');
    const { places } = await ok(rider.api('GET', '/me/places'));
    assert.match(places.find(({ label }) => label === 'Shuttle').address, /^LaGuardia/);
  });

  /** Taps Confirm and restarts the app before any reply, with the request delivered or not. */
  async function confirmAndRestart(phone, { delivered }) {
    await phone.startBooking();
    let isCaught = false;
    await phone.page.route('**/reservations', async (route) => {
      if (delivered) await route.fetch();
      isCaught = true;
    });
    await phone.tap('Confirm');
    await eventually(() => assert.ok(isCaught));
    await phone.page.reload();
  }

  check('a Confirm whose reply was lost is found after a restart', async ({ signInAs }) => {
    const rider = await returningRider(stack);
    const phone = await signInAs(rider);
    await confirmAndRestart(phone, { delivered: true });
    await phone.isOn('Requested');
    const [ride, ...others] = await upcoming(rider);
    assert.deepEqual(others, []);
    assert.deepEqual(await stack.money(ride), [`authorized ${dollars(ride.fare.total)}`]);
  });

  check('a Confirm that never arrived is given up after a restart', async ({ signInAs }) => {
    const rider = await returningRider(stack);
    const phone = await signInAs(rider);
    await confirmAndRestart(phone, { delivered: false });
    await phone.sees('That ride was not booked, and you have not been charged');
    await phone.tap('Airport');
    await phone.seesEnabled('Book Now');
    assert.deepEqual(await upcoming(rider), []);
  });

  check('an edit shows its new price, and moves the hold once that is accepted', async ({ signInAs }) => {
    const rider = await returningRider(stack);
    const trip = { pickupAt: stack.ahead(5 * HOUR) };
    const ride = await rider.book(trip);
    const { total } = await rider.quote({ ...trip, classCode: 'SUV' });
    const phone = await signInAs(rider);
    await phone.openRide('Upcoming', 'Requested');
    await phone.tap('Edit');
    await phone.tap(/^SUV/, 'radio');
    await phone.tap('More bags');
    await phone.sees(`New price ${usd(total)}, in place of ${usd(ride.fare.total)}`);
    await phone.tap(`Accept ${usd(total)}`);

    await phone.seesLine('Fixed price', usd(total));
    const { classCode, bags, pickupAt } = await rider.ride(ride);
    assert.deepEqual([classCode, bags, pickupAt], ['SUV', 1, ride.pickupAt]);
    assert.deepEqual(await stack.money(ride), [
      `voided ${dollars(ride.fare.total)}`,
      `authorized ${dollars(total)}`,
    ]);
    assert.equal((await ok(stack.sandbox('GET', `/dispatch/${ride.id}`))).ride.classCode, 'SUV');
  });

  check('a status change is announced, and a dialog holds focus until it is closed', async ({ signInAs }) => {
    const rider = await returningRider(stack);
    const ride = await rider.book();
    const phone = await signInAs(rider);
    const { page } = phone;
    await phone.openRide('Upcoming', 'Requested');
    await stack.drive(ride, 'CONFIRMED');
    await page.locator('[aria-live=polite]').getByRole('heading', { name: 'Confirmed' }).waitFor();

    await phone.seesEnabled('Cancel');
    await phone.find('button', 'Cancel').press('Enter');
    await phone.find('dialog').waitFor();
    for (const key of [...Array(6).fill('Tab'), ...Array(6).fill('Shift+Tab')]) {
      await page.keyboard.press(key);
      assert.ok(await page.evaluate(() => document.activeElement.closest('[role=dialog]') !== null), key);
    }
    await page.keyboard.press('Escape');
    await phone.find('dialog').waitFor({ state: 'detached' });
    assert.equal(await page.evaluate(() => document.activeElement.textContent), 'Cancel');
    assert.equal((await rider.ride(ride)).status, 'CONFIRMED');
  });

  check('an open cancel dialog follows what dispatch does', async ({ signInAs }) => {
    const rider = await returningRider(stack);
    const ride = await rider.book();
    const phone = await signInAs(rider);
    await phone.openRide('Upcoming', 'Requested');
    await phone.tap('Cancel');
    await phone.seesLine('Cancellation fee', '$0.00');
    await stack.drive(ride, 'ASSIGNED');
    await phone.seesLine('Cancellation fee', usd(ride.fare.baseFare));

    await stack.drive(ride, 'CANCELLED');
    await phone.find('dialog').waitFor({ state: 'hidden' });
    await phone.sees(/dispatch team could not provide this ride\. No fee/);
    assert.deepEqual(await stack.money(ride), [`voided ${dollars(ride.fare.total)}`]);
  });

  check(
    'an unverified chauffeur stays hidden, and a finished ride opens its receipt',
    async ({ signInAs }) => {
      const rider = await returningRider(stack);
      const ride = await rider.book();
      const phone = await signInAs(rider);
      await phone.openRide('Upcoming', 'Requested');
      await stack.drive(ride, {
        status: 'ASSIGNED',
        backgroundCheckVerified: false,
        assignment: { plate: 'UNSEEN' },
      });
      await phone.isOn('Assignment pending');
      assert.equal(await phone.text('UNSEEN').count(), 0);

      await stack.drive(ride, { assignment: { plate: 'CHECKED' } });
      await phone.sees('CHECKED');
      await stack.drive(ride, 'ON_BOARD', 'COMPLETED');
      await phone.isOn('Receipt');
      await phone.sees(/ · Paid$/);
      assert.deepEqual(await stack.money(ride), [`captured ${dollars(ride.fare.total)}`]);
    },
  );

  check('rides and receipts can be read after a restart with the API out of reach', async ({ signInAs }) => {
    const rider = await returningRider(stack);
    const past = await rider.book();
    await stack.drive(past, 'COMPLETED');
    const next = await rider.book({ pickupAt: stack.ahead(5 * HOUR) });
    const phone = await signInAs(rider);
    await phone.page.waitForFunction(
      (ids) => ids.every((id) => JSON.stringify(localStorage).includes(id)),
      [past.id, next.id],
    );

    // A phone has the app's own files on board, so only calls to the API are cut.
    const cutApi = (route) => (route.request().resourceType() === 'xhr' ? route.abort() : route.continue());
    await phone.page.route('**', cutApi);
    await phone.page.reload();
    await phone.sees(OFFLINE_BANNER);
    await phone.openRide('Past', 'Completed');
    await phone.seesLine('Total (USD)', usd(past.fare.total));
    await phone.tap('Back');
    await phone.tap('Upcoming', 'tab');
    await phone.rows('Requested').tap();
    await phone.seesDisabled('Edit');
    await phone.seesDisabled('Cancel');

    await stack.drive(next, 'CONFIRMED');
    await phone.page.unroute('**', cutApi);
    await phone.isOn('Confirmed');
    await phone.seesEnabled('Edit');
  });
});
