import assert from 'node:assert/strict';
import { describe } from 'node:test';
import { fileURLToPath } from 'node:url';
import { DAY, HOUR } from '../src/shared/rules/limits.js';
import { eventually } from '../test/support/clients.js';
import { HANEDA, TOKYO_STATION } from '../test/support/places.js';
import { OFFLINE_BANNER, upcoming, wallClock } from './support/expected.js';
import { catchPrint, printAndRead } from './support/pdf.js';
import { returningRider } from './support/phone.js';
import { atDispatch, GRACE } from './support/riding.js';
import { useApp } from './support/useApp.js';

const JAPANESE_PDF = fileURLToPath(new URL('../dist/e2e/receipt-ja.pdf', import.meta.url));

describe('guests and flights', () => {
  const { stack, check } = useApp();

  async function sentToDispatch(ride) {
    await stack.drain();
    return (await atDispatch(stack, ride)).ride;
  }

  check('on a small phone, alerts and a long name leave room to book and to close', async ({ signInAs }) => {
    const rider = await returningRider(stack);
    const guest = { ...GRACE, passengerName: 'Maximiliana Wolfeschlegelsteinhausen-Bergerdorff de la Cruz' };
    for (const hours of [5, 9])
      await stack.drive(await rider.book({ pickupAt: stack.ahead(hours * HOUR) }, guest), 'CANCELLED');
    await rider.book({ pickupAt: stack.ahead(30 * HOUR) }, guest);
    const phone = await signInAs(rider, { width: 320, height: 568 });
    const box = (name) => phone.find('button', name).first().boundingBox();
    await phone.sees(/was cancelled$/);
    await eventually(async () => {
      const [bar, place, alert] = [await box(/^Reservations/), await box('Airport'), await box('Open ride')];
      assert.ok(bar.height <= 112);
      assert.ok(place.y + place.height <= alert.y);
    });

    await phone.tap(/^Reservations/);
    await phone.tap(/Maximiliana.*(Requested|Confirmed)|(Requested|Confirmed).*Maximiliana/);
    await phone.tap('Cancel');
    const close = await box('Close');
    assert.ok(close.x + close.width <= 320);
  });

  check('an assistant books for a guest, and then for her again in one tap', async ({ signInAs }) => {
    const rider = await returningRider(stack);
    const phone = await signInAs(rider);
    await phone.startBooking();
    await phone.tap('Passenger: Me');
    await phone.tap('New guest');
    await phone.type('Guest’s name', ' Grace  Hopper');
    await phone.type('Guest’s mobile number', '(212) 555-0147');
    await phone.tap('Use this guest');
    await phone.sees(/^The pickup is your own location, The Plaza/);
    await phone.tap('Change pickup');
    await phone.search('Grand Central');
    await phone.tap(/^Grand Central/);
    await phone.sees('For Grace Hopper');
    await phone.seesNo(/^The pickup is your own location/);
    await phone.tap('Confirm');
    await phone.isOn('Requested');
    await phone.sees('For Grace Hopper');

    const { passengerName, passengerPhone, booker, pickup } = await sentToDispatch(
      (await upcoming(rider))[0],
    );
    assert.deepEqual({ passengerName, passengerPhone }, GRACE);
    assert.equal(booker.name, 'Ada Lovelace');
    assert.match(pickup.address, /^Grand Central/);

    await phone.tap('Back');
    await phone.startBooking();
    await phone.tap('Passenger: Me');
    await phone.tap(/^Grace Hopper/, 'radio');
    await phone.sees(/^Grace Hopper already has a ride at /);
  });

  check("three people's rides are told apart and filtered, offline too", async ({ signInAs }) => {
    const rider = await returningRider(stack);
    const pickupAt = stack.ahead(5 * HOUR);
    for (const passenger of [{}, GRACE, { passengerName: 'Alan Turing', passengerPhone: '+447400123456' }]) {
      await rider.book({ pickupAt }, passenger);
      await stack.drive(await rider.book({}, passenger), 'ON_BOARD', 'COMPLETED');
    }
    const phone = await signInAs(rider);
    const showsOnly = (status, wanted) =>
      eventually(async () => {
        const rows = await phone.rows(status).allTextContents();
        assert.deepEqual(rows.map((row) => /For (Grace|Alan)/.exec(row)?.[1] ?? 'Me').sort(), wanted);
      });

    await phone.openList('Past');
    await showsOnly('Completed', ['Alan', 'Grace', 'Me']);
    const asked = phone.page.waitForResponse(/own=true/);
    await phone.tap('Me', 'radio');
    assert.equal((await (await asked).json()).reservations.length, 1);
    await showsOnly('Completed', ['Me']);

    await phone.context.setOffline(true);
    await phone.tap('Alan Turing', 'radio');
    await phone.sees(OFFLINE_BANNER);
    await showsOnly('Completed', ['Alan']);
    await phone.tap('Upcoming', 'tab');
    await showsOnly('Requested', ['Alan']);
  });

  check(
    'a flight number reaches dispatch, and goes when the pickup leaves the airport',
    async ({ signInAs }) => {
      const rider = await returningRider(stack);
      const phone = await signInAs(rider);
      await phone.choose('Drop-off', 'Grand Central');
      await phone.tap(/^Pickup:/);
      await phone.search('LaGuardia');
      await phone.tap(/^LaGuardia Airport/);
      await phone.type('Flight number', 'soon');
      await phone.tap('Continue');
      await phone.sees('Enter a flight number such as BA117');
      await phone.type('Flight number', 'ＢＡ 0117');
      await phone.sees(/^BA117 lands at JFK, not LGA/);
      await phone.pickTime({ day: wallClock(Date.now() + 2 * DAY).day, time: '12:00' });
      await phone.tap('Continue');
      await phone.sees('Flight BA117');
      await phone.tap('Confirm');
      await phone.isOn('Requested');
      const [ride] = await upcoming(rider);
      assert.equal((await sentToDispatch(ride)).flightNumber, 'BA117');

      await phone.tap('Edit');
      await phone.tap(/^Flight BA117/);
      await phone.type('Flight number', 'u2 8001');
      await phone.tap('Confirm time');
      await phone.tap('Save');
      await phone.sees('Flight U28001');
      await phone.tap('Edit');
      await phone.choose('Pickup', 'The Plaza');
      await phone.tap(/^Accept /);
      await phone.isOn('Requested');
      assert.equal((await sentToDispatch(ride)).flightNumber, null);
      await phone.seesNo(/^Flight /);
    },
  );

  check("a guest's receipt is shared as a Japanese PDF", async ({ browser, signInAs }) => {
    const rider = await returningRider(stack);
    const guest = { passengerName: '山田 花子', passengerPhone: '+819012345678', flightNumber: 'JL5' };
    const ride = await rider.book({ pickup: HANEDA, dropoff: TOKYO_STATION }, guest);
    await stack.drive(ride, 'ASSIGNED', 'ON_BOARD', 'COMPLETED');
    const phone = await signInAs(rider, { locale: 'ja-JP' });
    const printed = await catchPrint(phone);
    await phone.openRide('履歴', '完了');
    await phone.seesLine('乗車される方', '山田 花子');
    await phone.tap('PDFを共有');
    await eventually(() => assert.equal(printed.length, 1));

    const [page, ...others] = await printAndRead(browser, printed[0], JAPANESE_PDF);
    assert.deepEqual(others, []);
    for (const words of [
      '領収書',
      '山田花子',
      'JL5',
      '東京時間',
      `¥${ride.fare.total.toLocaleString('ja-JP')}`,
    ]) {
      assert.ok(page.replace(/\s/g, '').includes(words), `No "${words}" in: ${page}`);
    }
  });
});
