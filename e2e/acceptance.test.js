import assert from 'node:assert/strict';
import { describe } from 'node:test';
import { fileURLToPath } from 'node:url';
import { DAY, HOUR, MINUTE } from '../src/shared/rules/limits.js';
import { eventually, ok, refused } from '../test/support/clients.js';
import { GRAND_CENTRAL, JFK, PLAZA } from '../test/support/places.js';
import { dollars } from '../test/support/useStack.js';
import { OFFLINE_BANNER, upcoming, usd, wallClock } from './support/expected.js';
import { catchPrint, printAndRead } from './support/pdf.js';
import { returningRider } from './support/phone.js';
import { useApp } from './support/useApp.js';

const RECEIPT_PDF = fileURLToPath(new URL('../dist/e2e/receipt.pdf', import.meta.url));

describe('acceptance', () => {
  const { stack, check } = useApp();
  const userRow = (email) =>
    stack.db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();
  const rideRow = ({ id }) =>
    stack.db.selectFrom('rides').selectAll().where('id', '=', id).executeTakeFirst();

  /** A rider who has booked `trip` and, after these dispatch events, opens it. */
  async function followRide(signInAs, { trip, events, status }) {
    const rider = await returningRider(stack);
    const ride = await rider.book(trip);
    await stack.drive(ride, ...events);
    const phone = await signInAs(rider);
    await phone.openRide('Upcoming', status);
    await phone.isOn(status);
    return { rider, ride, phone };
  }

  check('check 1: first sign-in', async ({ install }) => {
    const email = 'rider@example.com';
    assert.equal(await userRow(email), undefined);
    const phone = await install();
    await phone.type('Email', ' Rider@Example.COM ');
    await phone.tap('Send code');
    await phone.enterCode(email);

    await phone.isOn('Welcome');
    await phone.type('First name', 'Grace');
    await phone.type('Last name', 'Hopper');
    await phone.type('Mobile number', '(212) 555-0123');
    await phone.tap('Save');

    await phone.isOn('Where to?');
    await phone.tap(/^Reservations.*No rides yet/);
    await phone.isOn('Reservations');
    await phone.sees('No rides yet');
    await phone.seesEnabled('Book');
    const { firstName, lastName, phoneE164 } = await userRow(email);
    assert.deepEqual([firstName, lastName, phoneE164], ['Grace', 'Hopper', '+12125550123']);
  });

  check('check 2: on-demand booking', async ({ signInAs }) => {
    const rider = await returningRider(stack);
    const phone = await signInAs(rider);

    const startedAt = performance.now();
    await phone.tap('Airport');
    await phone.tap('Book Now');
    await phone.tap('Confirm');
    await phone.isOn('Requested');
    assert.ok(performance.now() - startedAt < 30_000);

    const [ride, ...others] = await upcoming(rider);
    assert.deepEqual(
      [ride.status, ride.type, ride.dropoff.address, others],
      ['REQUESTED', 'ON_DEMAND', JFK.address, []],
    );
    await phone.seesLine('Fixed price', usd(ride.fare.total));
    await phone.tap('Back');
    await phone.openList('Upcoming');
    await phone.rows('Requested').waitFor();
    assert.deepEqual(await stack.money(ride), [`authorized ${dollars(ride.fare.total)}`]);
    assert.equal((await ok(stack.sandbox('GET', `/dispatch/${ride.id}`))).ride.passengerName, 'Ada Lovelace');
  });

  check('check 3: no surge', async ({ signInAs }) => {
    const rider = await returningRider(stack);
    const { quotes } = await ok(
      rider.api('POST', '/quotes', { pickup: PLAZA, dropoff: JFK, pickupAt: null }),
    );
    const totals = quotes.map(({ total }) => total);
    const phone = await signInAs(rider);
    await phone.tap('Airport');
    await phone.seesEnabled('Book Now');

    const monday = wallClock(new Date().setUTCHours(17) + (15 - new Date().getUTCDay()) * DAY).day;
    for (const time of ['08:30', '03:00']) {
      await phone.tap('Schedule', 'radio');
      await phone.pickTime({ day: monday, time });
      const asked = phone.page.waitForResponse('**/quotes');
      await phone.tap('Confirm time');
      const timed = (await (await asked).json()).quotes;
      assert.equal(wallClock(Date.parse(timed[0].pickupAt)).time, time);
      assert.deepEqual(
        timed.map(({ total }) => total),
        totals,
      );
      await phone.seesEnabled(new RegExp(`^Book for .* ${time.slice(1)}\\sAM$`));
      await phone.sees(...totals.map(usd));
    }
  });

  check('check 4: schedule limit', async ({ signInAs }) => {
    const rider = await returningRider(stack);
    const phone = await signInAs(rider);
    await phone.tap('Airport');
    await phone.seesEnabled('Book Now');
    await phone.tap('Schedule', 'radio');

    const tooSoon = wallClock(Date.now() + 30 * MINUTE);
    // Late on a month's last day the picker opens on the month after.
    if (await phone.find('button', 'Previous month').isEnabled()) await phone.tap('Previous month');
    await phone.pickTime(tooSoon);
    await phone.sees('Choose a time at least 60 minutes ahead');
    await phone.seesDisabled('Confirm time');
    const trip = { pickup: PLAZA, dropoff: JFK, pickupAt: stack.ahead(30 * MINUTE) };
    await refused(rider.api('POST', '/quotes', trip), 422, 'PICKUP_TOO_SOON');

    await phone.pickTime({ day: wallClock(Date.now() + 2 * DAY).day, time: '12:00' });
    await phone.seesEnabled('Confirm time');
  });

  check('check 5: local time', async ({ signInAs }) => {
    const rider = await returningRider(stack);
    const today = new Date();
    const eveningBeforeInUtc = Date.UTC(today.getUTCFullYear(), today.getUTCMonth() + 2, 11, 23);
    const { day } = wallClock(eveningBeforeInUtc, 'Asia/Tokyo');
    const weekday = new Date(eveningBeforeInUtc).toLocaleDateString('en-GB', {
      timeZone: 'Asia/Tokyo',
      weekday: 'long',
    });
    const shown = `${weekday}, ${day.replace(`, ${today.getFullYear()}`, '')} at 8:00 AM, Tokyo time`;

    const phone = await signInAs(rider);
    await phone.choose('Pickup', 'Tokyo Station');
    await phone.choose('Drop-off', 'Haneda Airport');
    await phone.tap('Schedule', 'radio');
    await phone.pickTime({ day, time: '08:00' });
    await phone.tap('Confirm time');
    await phone.sees(shown);
    await phone.tap(/^Book for /);
    await phone.tap('Confirm');
    await phone.isOn('Requested');
    await phone.sees(shown);

    const [ride] = await upcoming(rider);
    assert.equal((await rideRow(ride)).pickupAt, new Date(eveningBeforeInUtc).toISOString());
    assert.equal(ride.pickupTimezone, 'Asia/Tokyo');
    await phone.seesLine('Fixed price', `¥${ride.fare.total.toLocaleString('en-US')}`);
    const [{ amount, merchantAccountId }] = await stack.ledger(ride);
    assert.deepEqual([amount, merchantAccountId], [String(ride.fare.total), 'premium_jpy']);
  });

  check('check 6: tracking', async ({ signInAs }) => {
    const { rider, ride, phone } = await followRide(signInAs, { events: ['ASSIGNED'], status: 'Assigned' });
    const { assignment: car } = await rider.ride(ride);
    await phone.sees(
      car.chauffeurFirstName,
      car.plate,
      `${car.vehicleColor} ${car.vehicleMake} ${car.vehicleModel}`,
    );

    const marker = phone.find('img', 'Your car');
    await stack.drive(ride, { position: { lat: 40.7484, lng: -73.9857, heading: 29, etaMinutes: 9 } });
    await phone.sees('9 min');
    const before = await marker.boundingBox();

    await stack.drive(ride, { position: { lat: 40.7565, lng: -73.98, heading: 29, etaMinutes: 4 } });
    await phone.sees('4 min');
    await eventually(async () => {
      const { x, y } = await marker.boundingBox();
      assert.ok(x > before.x + 5 && y < before.y - 5, 'the marker moves north-east');
    });
    const position = await ok(rider.api('GET', `/reservations/${ride.id}/position`));
    assert.deepEqual([position.lat, position.etaMinutes], [40.7565, 4]);
  });

  check('check 7: free cancel', async ({ signInAs }) => {
    const trip = { pickupAt: stack.ahead(2 * HOUR) };
    const { rider, ride, phone } = await followRide(signInAs, {
      trip,
      events: ['CONFIRMED'],
      status: 'Confirmed',
    });
    await phone.tap('Cancel');
    await phone.seesLine('Cancellation fee', '$0.00');
    await phone.tap('Cancel ride');
    await phone.isOn('Cancelled');
    await phone.sees(/No fee was charged/);

    const { status, cancelFee } = await rider.ride(ride);
    assert.deepEqual([status, cancelFee], ['CANCELLED', 0]);
    assert.deepEqual(await stack.money(ride), [`voided ${dollars(ride.fare.total)}`]);
    assert.equal((await ok(stack.sandbox('GET', `/dispatch/${ride.id}`))).status, 'CANCELLED');
  });

  check('check 8: late cancel', async ({ signInAs }) => {
    const { rider, ride, phone } = await followRide(signInAs, { events: ['ASSIGNED'], status: 'Assigned' });
    const { baseFare } = ride.fare;
    await phone.tap('Cancel');
    await phone.seesLine('Cancellation fee', usd(baseFare));
    assert.equal((await rider.ride(ride)).status, 'ASSIGNED');

    await phone.tap(`Cancel and pay ${usd(baseFare)}`);
    await phone.isOn('Cancelled');
    assert.equal((await rider.ride(ride)).cancelFee, baseFare);
    assert.deepEqual(await stack.money(ride), [`captured ${dollars(baseFare)}`]);
  });

  check('check 9: edit lock', async ({ signInAs }) => {
    const events = ['ASSIGNED', 'EN_ROUTE'];
    const { rider, ride, phone } = await followRide(signInAs, { events, status: 'En route' });
    await phone.seesDisabled('Edit');
    await phone.seesEnabled('Cancel');
    await phone.sees('A ride can be edited only until a chauffeur is assigned');
    await refused(rider.edit(ride, { note: 'Too late' }), 422, 'EDIT_LOCKED');
  });

  check('check 10: receipt', async ({ signInAs, browser }) => {
    const rider = await returningRider(stack);
    const pickup = { ...PLAZA, address: '東京駅 <b>& Sons' };
    const dropoff = { ...GRAND_CENTRAL, address: 'برج خليفة' };
    const ride = await rider.book({ pickup, dropoff });
    const toll = 694;
    await stack.drive(ride, 'ASSIGNED', 'ON_BOARD', {
      status: 'COMPLETED',
      extras: [{ kind: 'TOLL', amount: toll }],
    });
    const { fare } = ride;
    assert.deepEqual(await stack.money(ride), [
      `captured ${dollars(fare.total)}`,
      `captured ${dollars(toll)}`,
    ]);
    const lines = Object.entries({
      'Base fare': fare.baseFare,
      Distance: fare.distanceFare,
      Gratuity: fare.gratuity,
      'Sales tax 8.875%': fare.taxesFees - 275,
      'Congestion surcharge': 275,
      Tolls: toll,
      'Total (USD)': fare.total + toll,
    });

    const phone = await signInAs(rider);
    const printed = await catchPrint(phone);
    await phone.openRide('Past', 'Completed');
    await phone.isOn('Receipt');
    for (const [label, amount] of lines) await phone.seesLine(label, usd(amount));
    await phone.sees(pickup.address, dropoff.address, 'Visa •••• 1111');
    await phone.tap('Share PDF');
    await eventually(() => assert.equal(printed.length, 1));

    const [text, ...morePages] = await printAndRead(browser, printed[0], RECEIPT_PDF);
    const { receiptNumber } = (await rider.ride(ride)).charge;
    const chargeLines = lines.map(([label, amount]) => `${label} ${usd(amount)}`);
    for (const words of [...chargeLines, receiptNumber, '1111', pickup.address, dropoff.address]) {
      assert.ok(text.includes(words), `No "${words}" in:\n${text}`);
    }
    assert.deepEqual(morePages, [], 'the receipt fits one page');
  });

  check('check 11: offline', async ({ signInAs }) => {
    const rider = await returningRider(stack);
    await stack.drive(await rider.book(), 'COMPLETED');
    const phone = await signInAs(rider);
    await phone.sees('No upcoming rides');
    await phone.tap('Airport');
    await phone.seesEnabled('Book Now');

    await phone.context.setOffline(true);
    await phone.sees(OFFLINE_BANNER);
    await phone.seesDisabled('Book Now');
    await phone.openList('Past');
    await phone.rows('Completed').waitFor();

    await phone.tap('Back');
    await phone.context.setOffline(false);
    await phone.text(OFFLINE_BANNER).waitFor({ state: 'hidden' });
    await phone.seesEnabled('Book Now');
    assert.deepEqual(await upcoming(rider), []);
  });

  check('check 12: data deletion', async ({ signInAs }) => {
    const rider = await returningRider(stack);
    const ride = await rider.book({ pickupAt: stack.ahead(2 * HOUR) });
    const phone = await signInAs(rider);
    await phone.tap('Profile');
    await phone.tap('Request data deletion');
    await phone.sees('Will be cancelled free');
    await phone.tap('Request deletion');
    await phone.seesEnabled('Send code');

    await refused(rider.api('GET', '/me'), 401, 'UNAUTHENTICATED');
    // Erasure may already have replaced the rider with the bare fact of the request.
    const user = await userRow(rider.email);
    const erasure = await stack.db.selectFrom('erasures').selectAll().executeTakeFirst();
    assert.ok(user ? user.deletionRequestedAt : erasure.requestedAt);
    assert.deepEqual(await stack.money(ride), [`voided ${dollars(ride.fare.total)}`]);
    await eventually(async () => {
      const stored = await phone.page.evaluate(() => JSON.stringify(localStorage));
      assert.doesNotMatch(stored, new RegExp(`${rider.email}|${ride.id}|Lovelace|Airport|token`));
    });
  });
});
