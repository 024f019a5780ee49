import assert from 'node:assert/strict';
import { describe } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { DAY, HOUR, MINUTE } from '../src/shared/rules/limits.js';
import { eventually, ok, refused } from '../test/support/clients.js';
import { GRAND_CENTRAL, PLAZA } from '../test/support/places.js';
import { AMEX, OFFLINE_BANNER, upcoming, usd, VISA, wallClock } from './support/expected.js';
import { returningRider } from './support/phone.js';
import { useApp } from './support/useApp.js';

/** 7 km from The Plaza. */
const WALL_STREET = { lat: 40.7069, lng: -74.0113 };

const GUARD_TIME = 500;

/** Runs in the page: two clicks at one spot, of which the second lands on whatever is there by then. */
async function doubleClick(control) {
  const { x, y, width, height } = control.getBoundingClientRect();
  const spot = { clientX: x + width / 2, clientY: y + height / 2 };
  const click = () =>
    document
      .elementFromPoint(spot.clientX, spot.clientY)
      .dispatchEvent(new MouseEvent('click', { bubbles: true, ...spot }));
  const gap = new Promise((resolve) => setTimeout(resolve, 300));
  click();
  await gap;
  click();
}

describe('a hurried rider', () => {
  const { stack, check } = useApp();

  check('picks nothing on the next screen or dialog with a double tap', async ({ signInAs }) => {
    // Wider than the app's column, where the page and the app do not share an origin.
    const phone = await signInAs(await returningRider(stack), { width: 600 });
    async function doubleTap(name) {
      await phone.find('button', name).tap({ trial: true });
      await phone.find('button', name).evaluate(doubleClick);
    }
    await phone.tap(/^Drop-off:/);
    await phone.search('Airport');
    await phone.isOn('Results');
    await doubleTap(/^Midway International Airport/);
    await phone.startBooking();
    assert.equal(await phone.text('Sedan').count(), 1);

    await phone.tap('Passenger: Me');
    await doubleTap('New guest');
    await phone.sees('Use this guest');
    assert.equal(await phone.text(/^A guest needs both/).count(), 0);
    await phone.tap('Close');
    await doubleTap('Back');
    await phone.isOn('Where to?');
    assert.equal(new URL(phone.page.url()).pathname, '/');
  });

  check('books nothing by tapping Book Now twice', async ({ signInAs }) => {
    const rider = await returningRider(stack);
    const phone = await signInAs(rider);
    await phone.tap('Airport');
    await phone.tapTwice('Book Now');
    await phone.seesEnabled('Confirm');
    assert.deepEqual(await upcoming(rider), []);
  });

  check("moves no rides by tapping a card's Remove twice", async ({ signInAs }) => {
    const rider = await returningRider(stack);
    await rider.addCard('fake-valid-amex-nonce');
    const ride = await rider.book();
    const phone = await signInAs(rider);
    await phone.tap('Profile');
    await phone.tap('Payment methods');
    await phone.tap(`Remove ${VISA}`);
    await phone.sees(`${AMEX} becomes your default card.`);
    await phone.tapTwice('Remove');
    await phone.seesEnabled('Move rides and remove');
    assert.equal((await rider.ride(ride)).card.last4, '1111');

    await phone.tap('Move rides and remove');
    await phone.sees(`${AMEX} is now your default card`);
    assert.equal((await rider.ride(ride)).card.last4, '0005');
  });

  check('accepts no new price by tapping Confirm twice', async ({ signInAs }) => {
    const rider = await returningRider(stack);
    const { total } = await rider.quote();
    const phone = await signInAs(rider);
    await phone.startBooking();
    await phone.page.route('**/quotes', async (route) => {
      const json = await (await route.fetch()).json();
      for (const quote of json.quotes) quote.total += 1000;
      await route.fulfill({ json });
    });
    await stack.advance(11 * MINUTE);
    await phone.tapTwice('Confirm');
    await phone.sees(`The price is now ${usd(total + 1000)}. Check it and confirm again`);
    await phone.seesEnabled('Confirm');
    assert.deepEqual(await upcoming(rider), []);
  });

  check('waits out a stalled sale, and is then shown its decline', async ({ signInAs }) => {
    const rider = await returningRider(stack, { nonce: 'fake-declines-on-sale-nonce' });
    const phone = await signInAs(rider);
    await phone.startBooking();
    await phone.type('Note to the chauffeur', 'Side entrance');
    await stack.fault({ service: 'braintree', operation: 'sale', mode: 'stall', ms: 5000, times: 1 });
    await phone.tap('Confirm');
    await phone.seesDisabled('Back');
    await phone.page.evaluate(() => history.back());
    await phone.sees('Card declined, choose another method');

    await phone.tap('Change card');
    await phone.tap('Add card');
    await (await phone.fillCard('4111111111111111')).tap();
    await phone.seesEnabled(`Payment method: ${VISA}`);
    await phone.tap('Confirm');
    await phone.isOn('Requested');
    const [ride] = await upcoming(rider);
    assert.deepEqual([ride.note, ride.card.last4], ['Side entrance', '1111']);
  });

  check(
    'can still read why a sale failed once the rest of the gateway has answered',
    async ({ signInAs }) => {
      const phone = await signInAs(await returningRider(stack));
      await phone.startBooking();
      await stack.fault({ service: 'braintree', operation: 'sale', mode: 'refuse' });
      const gatewayAnswers = phone.page.waitForResponse('**/payments/status');
      await phone.tap('Confirm');
      await gatewayAnswers;
      await phone.seesEnabled('Confirm');
      await sleep(GUARD_TIME);
      assert.ok(await phone.text(/^Payments are unavailable/).isVisible());
    },
  );

  check('who signs out offline has the token revoked once the phone is back', async ({ signInAs }) => {
    const phone = await signInAs(await returningRider(stack));
    const token = await phone.token();
    await phone.tap('Profile');
    await phone.context.setOffline(true);
    await phone.sees(OFFLINE_BANNER);
    await phone.tap('Sign out');
    await phone.seesDisabled('Send code');
    await ok(stack.api('GET', '/me', { token }));
    await phone.context.setOffline(false);
    await eventually(() => refused(stack.api('GET', '/me', { token }), 401, 'UNAUTHENTICATED'));
  });

  check('who has moved 7 km since launch is picked up there', async ({ signInAs }) => {
    const rider = await returningRider(stack);
    const phone = await signInAs(rider);
    await phone.sees('The Plaza');
    await phone.tap('Airport');
    await phone.seesEnabled('Book Now');
    await phone.moveTo(WALL_STREET);
    await phone.tap('Book Now');
    await phone.tap('Confirm');
    await phone.isOn('Requested');
    const [{ pickup }] = await upcoming(rider);
    assert.deepEqual([pickup.lat, pickup.lng], [WALL_STREET.lat, WALL_STREET.lng]);
  });

  check(
    'is told that location is off, then that it is rough, and corrects the pickup',
    async ({ signInAs }) => {
      const rider = await returningRider(stack);
      const phone = await signInAs(rider, { location: null });
      await phone.sees(/^Location is off/);
      await phone.moveTo(PLAZA, 3000);
      await phone.context.grantPermissions(['geolocation']);
      await phone.sees('Approximate');
      await phone.startBooking();
      await phone.sees(/^Your location is only approximate/);

      await phone.tap('Change pickup');
      await phone.search('New York');
      await phone.sees(/^This is a whole town or region/);
      await phone.search('Grand Central');
      await phone.tap(/^Grand Central/);
      await phone.tap('Confirm');
      await phone.isOn('Requested');
      assert.equal((await upcoming(rider))[0].pickup.lat, GRAND_CENTRAL.lat);
    },
  );

  check('gets the map back to scale after a first position at 0,0', async ({ signInAs }) => {
    const rider = await returningRider(stack);
    const ride = await rider.book();
    const at = (lat, lng) => ({ position: { lat, lng, heading: 0, etaMinutes: 6.433333333333334 } });
    await stack.drive(ride, 'ASSIGNED', at(0, 0));
    const phone = await signInAs(rider);
    await phone.openRide('Upcoming', 'Assigned');
    await stack.drive(ride, ...[0, 1, 2, 3, 4].map((step) => at(40.75 + step / 10_000, -73.98)));
    await phone.sees('6 min', /^[\d,]+ ft$/);
  });

  check('pays a failed charge from Home', async ({ signInAs }) => {
    const rider = await returningRider(stack);
    await rider.addCard('fake-valid-amex-nonce');
    const ride = await rider.book();
    await stack.fault({ service: 'braintree', operation: 'sale', mode: 'decline', times: 1 });
    await stack.drive(ride, 'ON_BOARD', { status: 'COMPLETED', extras: [{ kind: 'TOLL', amount: 694 }] });
    const phone = await signInAs(rider);
    await phone.sees(/^A payment of \$6\.94 failed/);
    await phone.tap('Open ride');
    await phone.tap('Pay $6.94');
    await phone.tap(/0005/, 'radio');
    await phone.tap(`Pay $6.94 with ${AMEX}`);
    await phone.sees(/ · Paid$/);
    await phone.tap('Back');
    await phone.isOn('Where to?');
    await phone.seesNo(/^A payment of/);
  });

  for (const size of [
    { width: 320, height: 568 },
    { width: 390, height: 844 },
  ]) {
    check(
      `reads the hold and the extras, and then the addresses, unscrolled at ${size.width}`,
      async ({ signInAs }) => {
        const phone = await signInAs(await returningRider(stack), size);
        await phone.tap('Airport');
        await phone.seesEnabled('Book Now');
        await phone.tap('Schedule', 'radio');
        await phone.pickTime({ day: wallClock(Date.now() + 20 * DAY).day, time: '08:00' });
        await phone.tap('Confirm time');
        await phone.tap(/^Book for /);
        await phone.seesUnscrolled(phone.text(/ a day before pickup, .* Only tolls, extra stops/));
        await phone.tap('Confirm');
        await phone.isOn('Requested');
        await phone.seesUnscrolled(phone.find('group', /^Drop-off: /));
      },
    );
  }
});

describe('in a browser', () => {
  const { stack, check } = useApp();
  const pathOf = ({ page }) => new URL(page.url()).pathname;

  check('Back and reload follow the screens', async ({ signInAs }) => {
    const rider = await returningRider(stack);
    const ride = await rider.book({ pickupAt: stack.ahead(5 * HOUR) });
    const phone = await signInAs(rider);
    await phone.openRide('Upcoming', 'Requested');
    await phone.tap('Edit');
    await phone.isOn('Edit reservation');
    await eventually(() => assert.equal(pathOf(phone), `/app/rides/${ride.id}/edit`));

    await phone.page.reload();
    await phone.type('Note to the chauffeur', 'Side entrance');
    await phone.tap('Save');
    await phone.isOn('Requested');
    await phone.tap('Back');
    await phone.tap('Profile');
    await phone.type('First name', 'Augusta');
    await phone.page.evaluate(() => history.back());
    await phone.tap('Discard');
    await phone.startBooking();
    await phone.page.goBack();
    await phone.isOn('Where to?');
    await phone.page.goForward();
    await phone.isOn('Your ride');
    await phone.page.reload();
    await phone.isOn('Where to?');
    await phone.page.goto(`${stack.apiUrl}/app/rides/${ride.id}/receipt`);
    await phone.isOn('Requested');
  });

  check('the code step outlives a reload, and a link to no ride says so', async ({ install }) => {
    const rider = await returningRider(stack);
    const phone = await install();
    await phone.type('Email', rider.email);
    await phone.tap('Send code');
    await eventually(() => assert.equal(pathOf(phone), '/app/sign-in/code'));
    await phone.page.reload();
    await phone.enterCode(rider.email);
    await phone.isOn('Where to?');

    await phone.page.goto(`${stack.apiUrl}/app/rides/no-such-ride`);
    await phone.isOn('This ride is no longer available');
    for (const path of ['nothing', 'schedule', 'rides/..%2Fme', 'search?draft=x']) {
      await phone.page.goto(`${stack.apiUrl}/app/${path}`);
      await phone.isOn('Where to?');
    }
  });
});
