import assert from 'node:assert/strict';
import { describe } from 'node:test';
import { fileURLToPath } from 'node:url';
import { DAY, HOUR, MINUTE } from '../src/shared/rules/limits.js';
import { eventually, ok } from '../test/support/clients.js';
import { signInAtDesk, STAFF } from '../test/support/desk.js';
import { HEATHROW, SAVOY } from '../test/support/places.js';
import { upcoming } from './support/expected.js';
import { catchPrint, printAndRead } from './support/pdf.js';
import { returningRider } from './support/phone.js';
import { useApp } from './support/useApp.js';

const LONDON_PDF = fileURLToPath(new URL('../dist/e2e/receipt-london.pdf', import.meta.url));

describe("the operator's rates and dispatch's changes", () => {
  const { stack, check } = useApp({ env: { DESK_STAFF: STAFF[0] } });

  check('Chicago has no Stretch, no rides now, and a flat fare with named fees', async ({ signInAs }) => {
    const rider = await returningRider(stack);
    await ok(
      rider.api('POST', '/me/places', { label: 'Detroit', address: 'Detroit', lat: 42.3314, lng: -83.0458 }),
    );
    const phone = await signInAs(rider);
    await phone.tap(/^Stretch/, 'radio');
    await phone.tap('Detroit');
    await phone.choose('Pickup', 'The Langham');
    await phone.sees(/must be scheduled/, 'E-Class or similar');
    await phone.tap('Choose a time');
    await phone.tap('Confirm time');
    await phone.sees('This trip is longer than we drive from this pickup');
    await phone.choose('Drop-off', "O'Hare International Airport");
    await phone.sees('That class is not offered at this pickup. Choose another');
    await phone.seesNo('Stretch');
    await phone.tap(/^SUV/, 'radio');
    await phone.tap(/^Book for /);
    await phone.seesLine('Flat fare', '$125.00');
    await phone.seesLine('Booking fee', '$4.00');
    await phone.tap('Confirm');
    await phone.isOn('Requested');
    await phone.seesLine('Booking reference', (await upcoming(rider))[0].reference);
  });

  check(
    'a London receipt names VAT, the tax id and the licence, and holds back a mistyped toll',
    async ({ browser, signInAs }) => {
      const rider = await returningRider(stack);
      const ride = await rider.book({ pickup: SAVOY, dropoff: HEATHROW });
      await stack.drive(ride, 'ASSIGNED', 'ON_BOARD', {
        status: 'COMPLETED',
        extras: [{ kind: 'TOLL', amount: 69400 }],
      });
      const phone = await signInAs(rider);
      const printed = await catchPrint(phone);
      await phone.openRide('Past', 'Completed');
      await phone.sees('VAT 20%', /are being checked/, /Tax ID: GB 123 4567 89/);
      await phone.tap('Share PDF');
      await eventually(() => assert.equal(printed.length, 1));
      const [page, ...others] = await printAndRead(browser, printed[0], LONDON_PDF);
      assert.deepEqual(others, []);
      for (const words of [
        'VAT 20%',
        'GB 123 4567 89',
        'Private hire operator',
        'being checked',
        ride.reference,
      ]) {
        assert.ok(page.includes(words), `No "${words}" in: ${page}`);
      }
      await phone.tap('Help');
      await phone.isOn('Help');
    },
  );

  check(
    'the rider is told as dispatch takes a chauffeur back, moves the pickup and cancels',
    async ({ signInAs }) => {
      const rider = await returningRider(stack);
      const ride = await rider.book({ pickupAt: stack.ahead(2 * HOUR) });
      await stack.drive(ride, 'ASSIGNED', { status: 'EN_ROUTE', position: { lat: 40.7484, lng: -73.9857 } });
      const phone = await signInAs(rider);
      await phone.openRide('Upcoming', 'En route');
      await phone.find('img', 'Your car').waitFor();
      assert.equal(await phone.text('To pickup').count(), 0);

      await stack.drive(ride, { assignment: null });
      await phone.isOn('Confirmed');
      await phone.sees('Your chauffeur is changing. Your ride is still booked.');
      await stack.drive(ride, { pickupAt: new Date(Date.parse(ride.pickupAt) + 30 * MINUTE).toISOString() });
      await phone.sees(/^Dispatch has moved this pickup from /);
      await stack.drive(ride, { status: 'CANCELLED', cancelNote: 'The bridge is closed' });
      await phone.sees('Dispatch says: “The bridge is closed”');
    },
  );

  check(
    "the desk's refund shows on an open receipt, first as on its way and then as made",
    async ({ signInAs }) => {
      const rider = await returningRider(stack);
      const ride = await rider.book();
      await stack.drive(ride, 'ON_BOARD', 'COMPLETED');
      const phone = await signInAs(rider);
      await phone.openRide('Past', 'Completed');
      await (await signInAtDesk(stack)).act(ride, 'refund', { amount: '20.00' });
      await phone.seesLine('Refund on its way', '-$20.00');

      await stack.advance(2 * DAY);
      await phone.sees(/^Refund, /);
      await phone.seesNo('Refund on its way');
    },
  );
});
