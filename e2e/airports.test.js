import assert from 'node:assert/strict';
import { describe } from 'node:test';
import { MINUTE } from '../src/shared/rules/limits.js';
import { instantsAt } from '../src/shared/rules/localTime.js';
import { ok } from '../test/support/clients.js';
import { HEATHROW, SAVOY } from '../test/support/places.js';
import { upcoming } from './support/expected.js';
import { atDispatch, GRACE, londonRider, pickDay, tomorrowInLondon } from './support/riding.js';
import { useApp } from './support/useApp.js';

/**
 * Counts what the page itself receives from here on: each tap, and each field that is typed in. The
 * tap that focuses a field is part of typing in it. On a month's last day, tomorrow is one page further.
 */
async function countActions({ page }) {
  const counted = await page.evaluateHandle(() => {
    const actions = new Set();
    document.addEventListener('pointerdown', (event) => actions.add(event), true);
    document.addEventListener('input', ({ target }) => actions.add(target), true);
    return actions;
  });
  return () => counted.evaluate((actions) => actions.size);
}

describe('airport pickups', () => {
  const { stack, check } = useApp();
  const inLondon = { location: SAVOY, locale: 'en-GB' };

  check(
    'a first airport pickup, with its flight and a searched address, takes ten actions',
    async ({ signInAs }) => {
      const rider = await londonRider(stack);
      const day = tomorrowInLondon(stack);
      const phone = await signInAs(rider, { locale: 'en-GB' });
      const searches = [];
      phone.page.on('request', (request) => searches.push(...(request.url().match(/places\/search/) ?? [])));
      const actions = await countActions(phone);

      await phone.tap(/^Pickup:/);
      await phone.type('Address or place', 'lhr');
      await phone.tap('Heathrow (LHR)');
      await phone.isOn('Drop-off');
      await phone.search('The Savoy');
      await phone.tap(/^The Savoy/);
      const pagesTurned = await pickDay(phone, day);
      await phone.type('Flight number', 'aa6140');
      await phone.sees(/^Lands .* 0?7:30$/, 'British Airways · Operated as BA178 From New York · Terminal 5');
      await phone.tap('Continue');
      await phone.sees('Heathrow Terminal 5 (LHR)', /waiting beyond 60 minutes/);
      await phone.tap('Confirm');
      await phone.isOn('Requested');
      assert.equal(await actions(), 10 + pagesTurned);
      assert.equal(searches.length, 1);

      await phone.sees(
        'LHR · Terminal 5',
        /Meeting Point South/,
        'Ada Lovelace',
        /^Free waiting until 0?9:15$/,
      );
      const [ride] = await upcoming(rider);
      assert.equal(ride.pickupLocal, `${day}T08:15`);
      assert.equal(ride.flight.minutesAfterLanding, 45);
    },
  );

  check('a return leg takes seven actions, by its flight or by the clock', async ({ signInAs }) => {
    const rider = await londonRider(stack);
    const day = tomorrowInLondon(stack);
    const details = { ...GRACE, passengers: 4, bags: 3 };
    const out = await rider.book({ pickup: SAVOY, dropoff: HEATHROW, classCode: 'SUV' }, details);
    await stack.drive(out, 'ON_BOARD', 'COMPLETED');
    const phone = await signInAs(rider, inLondon);
    await phone.sees('No upcoming rides');

    async function bookReturn(status, label, value) {
      const actions = await countActions(phone);
      await phone.tap(/^Reservations/i);
      await phone.rows(status).tap();
      await phone.tap('Book the return');
      const pagesTurned = await pickDay(phone, day);
      await phone.type(label, value);
      await phone.tap('Continue');
      await phone.tap('Confirm');
      await phone.isOn('Requested');
      assert.equal(await actions(), 7 + pagesTurned);
      await phone.tap('Back');
    }
    await bookReturn('Completed', 'Flight number', 'JL43');
    await bookReturn('Requested', 'Time', '21:00');

    const rides = (await upcoming(rider)).map(
      ({
        pickup,
        pickupLocal,
        classCode,
        passengerName,
        passengerPhone,
        passengers,
        bags,
        flightNumber,
      }) => ({
        from: pickup.address,
        pickupLocal,
        classCode,
        passengerName,
        passengerPhone,
        passengers,
        bags,
        flightNumber,
      }),
    );
    const kept = { ...details, classCode: 'SUV' };
    assert.deepEqual(rides, [
      { ...kept, from: 'Heathrow Terminal 3 (LHR)', pickupLocal: `${day}T16:10`, flightNumber: 'JL43' },
      { ...kept, from: SAVOY.address, pickupLocal: `${day}T21:00`, flightNumber: null },
    ]);
  });

  check(
    'the open ride follows a delay and an edit, and is free to cancel with its flight',
    async ({ signInAs }) => {
      const rider = await londonRider(stack);
      const scheduledIn = `${tomorrowInLondon(stack)}T12:00:00Z`;
      const after = (minutes) => new Date(Date.parse(scheduledIn) + minutes * MINUTE).toISOString();
      async function fly(changes) {
        await ok(
          stack.sandbox('POST', '/flights', {
            ident: 'BA9001',
            destination: 'LHR',
            terminal: '5',
            scheduledIn,
            ...changes,
          }),
        );
        await stack.drain();
      }
      await fly();
      const ride = await rider.book(
        { pickup: HEATHROW, dropoff: SAVOY, pickupAt: after(45) },
        { flightNumber: 'BA9001', minutesAfterLanding: 45 },
      );
      await stack.drive(ride, 'CONFIRMED');
      const phone = await signInAs(rider, inLondon);
      await phone.openRide('Upcoming', 'Confirmed');

      await fly({ estimatedIn: after(70) });
      await phone.sees(/ · 70 min late$/, /^This pickup follows your flight, and has moved from /);

      await phone.tap('Edit');
      await phone.tap(/^Flight BA9001/);
      await phone.tap('90 min', 'radio');
      await phone.tap('Confirm time');
      await phone.tap(/^(Save|Accept .*)$/);
      await phone.isOn('Confirmed');
      await phone.sees('The pickup follows your flight, 90 min after it lands.');
      await stack.drain();
      assert.equal((await atDispatch(stack, ride)).ride.pickupAt, after(160));

      await fly({ cancelled: true });
      await phone.sees(/^Flight BA9001 is cancelled\. Your ride is still booked/);
      await phone.tap('Cancel');
      await phone.sees('Cancelling now is free.');
    },
  );

  check(
    'on a small phone, the time is in view, and the rider chooses between two legs',
    async ({ signInAs }) => {
      const rider = await londonRider(stack);
      const day = tomorrowInLondon(stack);
      const lands = (time) => instantsAt(`${day}T${time}`, 'Europe/London')[0];
      for (const [time, terminal] of [
        ['09:20', '5'],
        ['23:40', '3'],
      ])
        await ok(
          stack.sandbox('POST', '/flights', {
            ident: 'BA9002',
            destination: 'LHR',
            terminal,
            scheduledIn: lands(time),
          }),
        );
      const phone = await signInAs(rider, inLondon);
      await phone.page.setViewportSize({ width: 320, height: 568 });
      await phone.tap(/^Drop-off:/);
      await phone.search('Heathrow Terminal 5');
      await phone.tap('Heathrow Terminal 5 (LHR)');
      await phone.tap('Swap pickup and drop-off');
      await phone.tap('Schedule', 'radio');
      await phone.page.waitForFunction(() => {
        const field = document.querySelector('input[type=time]');
        const { x, y, width, height } = field?.getBoundingClientRect() ?? {};
        return field && document.elementFromPoint(x + width / 2, y + height - 1) === field;
      });
      await pickDay(phone, day);
      await phone.type('Flight number', 'BA9002');
      await phone.tap('23:40', 'radio');
      await phone.tap('Confirm time');
      await phone.tap(/^Book for /);
      await phone.tap('Confirm');
      await phone.isOn('Requested');
      const [{ flight, meeting }] = await upcoming(rider);
      assert.deepEqual([flight.arrivalAt, meeting.terminal], [lands('23:40'), 'Terminal 3']);
    },
  );

  check(
    'an outage and another airport are said plainly, and the ride is still booked',
    async ({ signInAs }) => {
      const rider = await londonRider(stack);
      const day = tomorrowInLondon(stack);
      const phone = await signInAs(rider, inLondon);
      await phone.tap(/^Drop-off:/);
      await phone.tap('Heathrow (LHR)');
      await phone.tap('Swap pickup and drop-off');
      await phone.tap('Schedule', 'radio');
      await pickDay(phone, day);
      await stack.fault({ service: 'aeroapi', mode: 'refuse' });
      await phone.type('Flight number', 'EK15');
      await phone.sees(/^We cannot look up flights just now/);
      await stack.heal();
      await phone.tap('Try again');
      await phone.sees(/^EK15 lands at LGW, not LHR/);
      await phone.type('Time', '13:00');
      await phone.tap('Confirm time');
      await phone.tap(/^Book for /);
      await phone.sees(/^EK15 lands at LGW, not LHR. We are not following/);
      await phone.tap('Confirm');
      await phone.isOn('Requested');
      const [{ pickupLocal, flightNumber, flight }] = await upcoming(rider);
      assert.deepEqual([pickupLocal, flightNumber, flight], [`${day}T13:00`, 'EK15', null]);
    },
  );
});
