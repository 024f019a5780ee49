import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { DAY, HOUR, MINUTE } from '../../../src/shared/rules/limits.js';
import { dayAt } from '../../../src/shared/rules/localTime.js';
import { inEnglishOnly } from '../../../src/shared/rules/translations.js';
import { ok, refused } from '../../support/clients.js';
import { JFK, PLAZA } from '../../support/places.js';
import { useFlights } from '../../support/useFlights.js';
import { useStack } from '../../support/useStack.js';

const TERMINAL_4 = { address: 'JFK Terminal 4', lat: 40.6441, lng: -73.7823 };

describe('flights', () => {
  const { stack, aFlight, meeting } = useFlights();

  const dayIn = (days) => dayAt(stack.now() + days * DAY, 'Europe/London');
  const lookUp = (rider, number, date, airport = 'LHR') =>
    rider.api('GET', `/flights/${encodeURIComponent(number)}?airport=${airport}&date=${date}`);

  test('are found by any of their numbers on the day of landing, near or far ahead', async () => {
    const rider = await stack.signUp({ nonce: null });
    const near = await ok(lookUp(rider, 'ba 0178', dayIn(1)));
    assert.deepEqual(
      [near.number, near.airline, near.origin.code, near.terminal, dayAt(near.arrivalAt, 'Europe/London')],
      ['BA178', 'British Airways', 'JFK', '5', dayIn(1)],
    );
    assert.equal(dayAt(near.departsAt, near.origin.timezone), dayIn(0));
    for (const date of [dayIn(1), dayIn(200)]) {
      const [own, ...others] = await Promise.all(
        ['BA178', 'AA6140', 'BAW178'].map((number) => ok(lookUp(rider, number, date))),
      );
      assert.deepEqual(others, [own, own]);
    }
    const rows = stack.db
      .selectFrom('flights')
      .select('id')
      .where('day', '=', dayIn(200))
      .where('leg', '<>', '');
    assert.equal((await rows.execute()).length, 1);
  });

  test('that land overnight are found by the day that they leave, if none lands that day', async () => {
    const [scheduledOut, scheduledIn] = [`${dayIn(9)}T21:00:00.000Z`, `${dayIn(10)}T06:00:00.000Z`];
    const flight = { ident: 'SA9234', origin: 'JNB', destination: 'LHR', scheduledOut, scheduledIn };
    await ok(stack.sandbox('POST', '/flights', flight));
    const rider = await stack.signUp({ nonce: null });
    assert.equal((await ok(lookUp(rider, 'SA9234', dayIn(9)))).arrivalAt, scheduledIn);
  });

  test('that are unknown, elsewhere or out of reach are said to be, and the ride is booked all the same', async () => {
    const rider = await stack.signUp();
    await refused(lookUp(rider, 'ZZ999', dayIn(1)), 404, 'FLIGHT_UNKNOWN');
    await refused(lookUp(rider, 'BA178', dayIn(400)), 404, 'FLIGHT_UNKNOWN');
    await refused(lookUp(rider, 'London', dayIn(1)), 422, 'FLIGHT_INVALID');
    await refused(lookUp(rider, 'BA178', '2027-02-30'), 422, 'INVALID');
    await refused(lookUp(rider, 'BA178', dayIn(1), 'CDG'), 422, 'FLIGHT_NOT_AT_AIRPORT');
    assert.equal((await refused(lookUp(rider, 'EK15', dayIn(1)), 422, 'FLIGHT_ELSEWHERE')).airport, 'LGW');

    const flight = await aFlight();
    // A bad key must not reach the app as 401, which signs the rider out.
    await stack.fault({ service: 'aeroapi', mode: 'refuse', status: 401, times: 1000 });
    await refused(lookUp(rider, 'VS4', dayIn(1)), 503, 'FLIGHTS_UNAVAILABLE');
    const { now, atDispatch } = await meeting(flight);
    assert.deepEqual([(await now()).flight, (await atDispatch()).flightNumber], [null, flight.ident]);
    await stack.heal();
    await flight.change({ late: 50 });
    await stack.advance(3 * MINUTE);
    assert.equal((await now()).pickupAt, flight.at(80));
  });

  test('move the pickup at the same price, after assignment too, and moves are told once they reach 10 minutes', async () => {
    const flight = await aFlight();
    const { ride, now, atDispatch, pushes } = await meeting(flight);
    assert.deepEqual([ride.flight.arrivalAt, ride.flight.minutesAfterLanding], [flight.at(0), 30]);
    const times = async () => [
      (await now()).pickupAt,
      (await atDispatch()).pickupAt,
      (await pushes(/moved/)).length,
    ];

    await flight.change({ late: 9 });
    assert.deepEqual(await times(), [flight.at(39), flight.at(30), 0]);
    await flight.change({ late: 10 });
    assert.deepEqual(await times(), [flight.at(40), flight.at(40), 1]);
    await flight.change({ late: 180 });
    const moved = await now();
    assert.deepEqual(
      [moved.status, moved.fare, moved.movedFrom, moved.deadlines],
      [
        'ASSIGNED',
        ride.fare,
        flight.at(30),
        { changeUntil: flight.at(150), carLateAt: flight.at(225), freeWaitingUntil: flight.at(225) },
      ],
    );

    await stack.drive(ride, { pickupAt: flight.at(220) });
    await flight.change({ late: 200 });
    assert.equal((await now()).pickupAt, flight.at(240));
  });

  test('renew a hold that would lapse soon after them, and are followed from far ahead or before they exist', async () => {
    const far = await aFlight(6 * DAY + 14 * HOUR);
    const { ride, now } = await meeting(far);
    await far.change({ late: 11 * 60 });
    assert.equal((await now()).pickupAt, far.at(11 * 60 + 30));
    assert.match((await stack.money(ride)).join(), /^authorized [\d.]+$/);
    await stack.travelTo(far.at(0));
    assert.match((await stack.money(ride)).join(), /^voided [\d.]+,authorized [\d.]+$/);

    const later = await aFlight(9 * HOUR, { isUnknown: true });
    const waiting = await meeting(later);
    assert.equal((await waiting.now()).flight, null);
    await later.change({ late: 45 });
    assert.equal((await waiting.now()).pickupAt, later.at(75));
  });

  test('keep the minutes that the rider chose through a change before Confirm, and through an edit', async () => {
    const flight = await aFlight();
    await flight.change({ late: 20 });
    const { rider, ride, now } = await meeting(flight, { minutesAfterLanding: 30, events: ['CONFIRMED'] });
    assert.equal((await now()).pickupAt, flight.at(50));

    const trip = { pickup: JFK, dropoff: PLAZA, pickupAt: flight.at(50) };
    await ok(rider.edit(ride, { quoteId: (await rider.quote({ ...trip, classCode: 'SUV' })).id }));
    await flight.change({ late: 60 });
    assert.equal((await now()).pickupAt, flight.at(90));
    await refused(rider.edit(ride, { minutesAfterLanding: 45 }), 422, 'QUOTE_NEEDED');

    await ok(rider.edit(ride, { flightNumber: null }));
    await flight.change({ late: 120 });
    assert.deepEqual([(await now()).pickupAt, (await now()).flight], [flight.at(90), null]);
  });

  test('do not move a pickup that is nowhere near their landing', async () => {
    const flight = await aFlight(9 * HOUR);
    const { now } = await meeting(flight, { minutes: -300 });
    await flight.change({ late: 60 });
    assert.deepEqual([(await now()).pickupAt, (await now()).flight], [flight.at(-300), null]);
  });

  test('take the meeting point to their new terminal', async () => {
    const flight = await aFlight(5 * HOUR, { terminal: '4' });
    const { ride, now, atDispatch, pushes } = await meeting(flight, { pickup: TERMINAL_4 });
    assert.deepEqual([ride.meeting.terminal, ride.meeting.signName], ['Terminal 4', 'Ada Lovelace']);
    await flight.change({ terminal: '8' });
    const { meeting: where, pickup, fare } = await now();
    assert.deepEqual([where.terminal, pickup.lat, fare], ['Terminal 8', 40.6472, ride.fare]);
    assert.deepEqual(
      [(await atDispatch()).meeting, (await atDispatch()).pickup.address],
      [inEnglishOnly(where), pickup.address],
    );
    assert.match((await pushes(/meeting point/))[0].body, /arrives at Terminal 8.*\n.*escalator/);
  });

  for (const trouble of ['cancelled', 'diverted']) {
    test(`that are ${trouble} cancel nothing, tell both sides, and leave cancelling free for good`, async () => {
      const flight = await aFlight(2 * HOUR);
      const { rider, ride, now, atDispatch, pushes } = await meeting(flight);
      await stack.travelTo(flight.at(-15));
      await flight.change({ [trouble]: true });
      assert.deepEqual(
        [(await now()).status, (await atDispatch()).flight.state, (await pushes(RegExp(trouble))).length],
        ['ASSIGNED', trouble.toUpperCase(), 1],
      );
      await flight.change();
      assert.match((await pushes(/after all/))[0].body, /is expected again/);
      await stack.travelTo(flight.at(5));
      assert.equal((await now()).flight.state, 'LANDED');
      assert.equal((await ok(rider.cancel(ride))).cancelFee, 0);
    });
  }

  test('that are early bring no fee, no-show or lapse forward', async () => {
    const flight = await aFlight(3 * HOUR);
    const [canceller, absent] = [await meeting(flight), await meeting(flight)];
    const unassigned = await meeting(flight, { events: ['CONFIRMED'] });
    await flight.change({ late: -90 });
    await stack.travelTo(flight.at(-65));
    assert.equal((await ok(canceller.rider.cancel(canceller.ride))).cancelFee, 0);
    await stack.drive(absent.ride, 'ARRIVED');
    await stack.travelTo(flight.at(40));
    await stack.drive(absent.ride, 'NO_SHOW');
    assert.deepEqual([(await absent.now()).cancelFee, (await unassigned.now()).status], [0, 'CONFIRMED']);
  });

  test('allow a no-show fee only once they are known to have landed', async () => {
    const [seen, unseen] = [await aFlight(2 * HOUR), await aFlight(4 * HOUR)];
    const rides = [await meeting(seen), await meeting(unseen)];
    const fees = [];
    for (const [index, flight] of [seen, unseen].entries()) {
      if (flight === unseen) await stack.fault({ service: 'aeroapi', mode: 'refuse', times: 1000 });
      await stack.travelTo(flight.at(20));
      await stack.drive(rides[index].ride, 'ARRIVED');
      await stack.travelTo(flight.at(46));
      await stack.drive(rides[index].ride, 'NO_SHOW');
      fees.push((await rides[index].now()).cancelFee);
    }
    assert.deepEqual(fees, [rides[0].ride.fare.baseFare, 0]);
  });

  test('cost at most 30 calls for all their riders, most of them near the landing', async () => {
    const flight = await aFlight(20 * DAY, { codeshares: ['KL9001'] });
    const rides = [
      await meeting(flight),
      await meeting(flight),
      await meeting(flight, { flightNumber: 'KL9001' }),
    ];
    const due = () =>
      stack.db.selectFrom('flights').select('dueAt').where('leg', 'like', `${flight.ident}-%`);
    for (let row; (row = await due().executeTakeFirst()).dueAt;) await stack.travelTo(row.dueAt);
    const calls = await flight.calls();
    const near = calls.filter(({ at }) => Date.parse(at) >= flight.landing - 3 * HOUR);
    assert.ok(calls.length <= 30 && near.length > calls.length / 2, `${near.length} of ${calls.length}`);
    assert.equal(calls.at(-1).method, 'DELETE');
    for (const { now } of rides) assert.equal((await now()).flight.state, 'LANDED');
  });

  test('keep to 30 calls in a storm of alerts, and still have one for the landing', async () => {
    const flight = await aFlight(2 * HOUR);
    const { now } = await meeting(flight);
    for (let late = 1; late <= 32; late += 1) await flight.change({ late });
    await stack.travelTo(flight.at(33));
    assert.deepEqual([(await now()).flight.state, (await now()).pickupAt], ['LANDED', flight.at(62)]);
    assert.ok((await flight.calls()).length <= 30);
  });

  test('are followed without alerts too, and an alert is never believed', async () => {
    const flight = await aFlight(2 * HOUR);
    const { now } = await meeting(flight);
    const { id } = await stack.db
      .selectFrom('flights')
      .select('id')
      .where('leg', 'like', `${flight.ident}-%`)
      .executeTakeFirst();
    await ok(stack.api('POST', `/flights/alerts/${id}`, { body: { flight: { cancelled: true } } }));
    await stack.fault({ service: 'aeroapi', operation: 'callback', mode: 'refuse', times: 1000 });
    await stack.drain();
    await flight.change({ late: 25 });
    assert.deepEqual([(await now()).flight.state, (await now()).pickupAt], ['EXPECTED', flight.at(30)]);
    await stack.advance(30 * MINUTE);
    assert.equal((await now()).pickupAt, flight.at(55));
  });
});

describe('without an AeroAPI key', () => {
  const stack = useStack({ env: { AEROAPI_KEY: '' } });

  test('a flight number just goes to dispatch', async () => {
    const rider = await stack.signUp();
    const ride = await rider.book(
      { pickup: JFK, dropoff: PLAZA, pickupAt: stack.ahead(DAY) },
      { flightNumber: 'BA117' },
    );
    await stack.drain();
    const { markets } = await ok(stack.api('GET', '/markets'));
    assert.deepEqual(
      [(await ok(stack.sandbox('GET', `/dispatch/${ride.id}`))).ride.flightNumber, markets[0].followsFlights],
      ['BA117', false],
    );
    assert.deepEqual(await ok(stack.sandbox('GET', '/flights/calls')), []);
  });
});
