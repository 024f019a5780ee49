import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { DAY, HOUR } from '../../../src/shared/rules/limits.js';
import { ok, refused } from '../../support/clients.js';
import { HEATHROW, JFK, PLAZA, SAVOY } from '../../support/places.js';
import { useFlights } from '../../support/useFlights.js';

const TERMINAL_4 = { address: 'JFK Terminal 4, Queens', lat: 40.6438, lng: -73.782 };
const ACCEPTED = { events: ['CONFIRMED'] };

describe('a ride that has a flight', () => {
  const { stack, aFlight, meeting } = useFlights();
  const whereOf = ({ meeting: { terminal, terminalFrom }, pickup }) => [
    terminal,
    terminalFrom,
    pickup.address,
  ];

  test('has no terminal for being near one, and its email and dispatch say so', async () => {
    const rider = await stack.signUp();
    const pickupAt = `${stack.ahead(14 * DAY).slice(0, 10)}T08:00:00.000Z`;
    for (const flightNumber of [null, 'BA178']) {
      const ride = await rider.book({ pickup: HEATHROW, dropoff: SAVOY, pickupAt }, { flightNumber });
      await stack.drain();
      const told = (await ok(stack.sandbox('GET', `/dispatch/${ride.id}`))).ride;
      assert.deepEqual(
        [await rider.ride(ride), told].map(whereOf),
        Array(2).fill([null, null, 'Heathrow Airport']),
      );
      assert.match((await stack.mail(rider.email)).at(-1).text, /Terminal: Not known/);
    }
  });

  test("is met at its flight's terminal, else at the rider's own, else at none", async () => {
    const [atEight, unlisted, nowhere] = [
      await aFlight(5 * HOUR, { terminal: '8' }),
      await aFlight(5 * HOUR, { terminal: '7' }),
      await aFlight(5 * HOUR),
    ];
    const AT_EIGHT = ['Terminal 8', 'FLIGHT', 'John F. Kennedy International Terminal 8 (JFK)'];
    const own = await meeting(atEight, { ...ACCEPTED, pickup: TERMINAL_4 });
    assert.deepEqual([whereOf(own.ride), own.ride.chosenPickup.address], [AT_EIGHT, TERMINAL_4.address]);
    assert.deepEqual(whereOf(await ok(own.edit({ flightNumber: unlisted.ident }))), [
      'Terminal 7',
      'FLIGHT',
      'John F. Kennedy International (JFK)',
    ]);
    assert.deepEqual(whereOf(await ok(own.edit({ flightNumber: null }))), [
      'Terminal 4',
      'RIDER',
      TERMINAL_4.address,
    ]);

    const { ride, edit, quoteId } = await meeting(atEight, ACCEPTED);
    assert.deepEqual(whereOf(await ok(edit({ quoteId: await quoteId({ classCode: 'SUV' }) }))), AT_EIGHT);
    const changes = { quoteId: await quoteId({ pickup: ride.pickup }), flightNumber: nowhere.ident };
    assert.deepEqual(whereOf(await ok(edit(changes))), [null, null, JFK.address]);
  });

  test('takes new minutes with its number at once, if the pickup can be then', async () => {
    const flight = await aFlight(100 * 60_000);
    const { edit, atDispatch, mails, pushes } = await meeting(flight, ACCEPTED);
    const edited = await ok(edit({ flightNumber: flight.ident, minutesAfterLanding: 90 }));
    assert.deepEqual(
      [edited.pickupAt, edited.movedFrom, (await atDispatch()).pickupAt],
      [flight.at(90), null, flight.at(90)],
    );
    assert.deepEqual([(await mails(/changed/)).length, await pushes(/moved/)], [1, []]);
    await stack.travelTo(flight.at(-30));
    await refused(edit({ flightId: edited.flight.id, minutesAfterLanding: 15 }), 422, 'PICKUP_TOO_SOON');
  });

  test('keeps its minutes through an edit on a quote from before a delay', async () => {
    const flight = await aFlight();
    const [sameTime, later] = [
      await meeting(flight, { ...ACCEPTED, minutes: 45 }),
      await meeting(flight, ACCEPTED),
    ];
    const quotes = [
      await sameTime.quoteId({ classCode: 'SUV' }),
      await later.quoteId({ pickupAt: flight.at(60) }),
    ];
    await flight.change({ late: 20 });
    await flight.change({ late: 40 });
    const edited = [
      await ok(sameTime.edit({ quoteId: quotes[0] })),
      await ok(later.edit({ quoteId: quotes[1] })),
    ];
    assert.deepEqual(
      edited.map((ride) => [ride.flight.minutesAfterLanding, ride.pickupAt]),
      [
        [45, flight.at(85)],
        [60, flight.at(100)],
      ],
    );
  });

  test('says who moved it, until the rider makes a change of their own', async () => {
    const flight = await aFlight();
    const { ride, now, edit, quoteId, mails } = await meeting(flight, ACCEPTED);
    const move = async () => [(await now()).movedBy, (await now()).movedFrom];
    await flight.change({ late: 30 });
    assert.deepEqual(await move(), ['FLIGHT', flight.at(30)]);
    await stack.drive(ride, { pickupAt: flight.at(75) });
    assert.deepEqual(await move(), ['DISPATCH', flight.at(30)]);
    assert.deepEqual([(await mails(/pickup/)).length, (await mails(/with your flight/)).length], [2, 1]);
    await ok(edit({ quoteId: await quoteId({ classCode: 'SUV', pickupAt: flight.at(75) }) }));
    assert.deepEqual(await move(), [null, null]);
  });

  test('is not moved twice for a delay that dispatch knew of first', async () => {
    const flight = await aFlight();
    const { ride, now } = await meeting(flight);
    await stack.drive(ride, { pickupAt: flight.at(330) });
    await flight.change({ late: 300 });
    assert.equal((await now()).pickupAt, flight.at(330));
    await flight.change({ late: 320 });
    assert.equal((await now()).pickupAt, flight.at(350));
  });

  test('nor for one that dispatch knew of while the flight was unfound, or the rider while it was cancelled', async () => {
    const [unfound, cancelled] = [await aFlight(), await aFlight()];
    const edited = await meeting(cancelled, ACCEPTED);
    await cancelled.change({ cancelled: true });
    await ok(edited.edit({ quoteId: await edited.quoteId({ pickupAt: cancelled.at(150) }) }));
    const afresh = await meeting(cancelled, { minutes: 150 });
    await stack.fault({ service: 'aeroapi', mode: 'refuse' });
    const moved = await meeting(unfound, ACCEPTED);
    await refused(moved.edit({ flightNumber: unfound.ident, minutesAfterLanding: 90 }), 422, 'QUOTE_NEEDED');
    await stack.drive(moved.ride, { pickupAt: unfound.at(150) });
    await stack.heal();
    await stack.advance(10 * 60_000);
    for (const flight of [unfound, cancelled]) await flight.change({ late: 100 });
    assert.deepEqual(
      await Promise.all([edited, afresh, moved].map(async ({ now }) => (await now()).pickupAt)),
      [cancelled.at(150), cancelled.at(150), unfound.at(150)],
    );
  });

  test('is as it was booked when dispatch undoes a wrong estimate before AeroAPI does', async () => {
    const flight = await aFlight(3 * HOUR);
    const { ride, now } = await meeting(flight);
    await flight.change({ late: 360 });
    await stack.drive(ride, { pickupAt: flight.at(30) });
    await flight.change();
    const { pickupAt, deadlines } = await now();
    assert.deepEqual([pickupAt, deadlines], [ride.pickupAt, ride.deadlines]);
  });

  test('follows nothing as a ride now, and goes with the pickup', async () => {
    const flight = await aFlight(5 * HOUR, { terminal: '8' });
    const { edit, quoteId } = await meeting(flight, ACCEPTED);
    const hailed = await ok(edit({ quoteId: await quoteId({ pickupAt: null }) }));
    assert.deepEqual([hailed.flight, ...whereOf(hailed)], [null, null, null, JFK.address]);
    const away = await ok(edit({ quoteId: await quoteId({ pickup: PLAZA, dropoff: JFK }) }));
    assert.deepEqual([away.flightNumber, away.meeting, away.chosenPickup], [null, null, null]);
  });
});
