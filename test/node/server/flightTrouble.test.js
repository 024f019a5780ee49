import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { lookUp } from '../../../server/features/flights/search.js';
import { DAY, HOUR, MINUTE } from '../../../src/shared/rules/limits.js';
import { dayAt } from '../../../src/shared/rules/localTime.js';
import { eventually, ok, refused } from '../../support/clients.js';
import { signInAtDesk, STAFF } from '../../support/desk.js';
import { useFlights } from '../../support/useFlights.js';

const DOWN = { service: 'aeroapi', mode: 'refuse', times: 1000 };

describe('when word of a flight is missing or wrong', () => {
  const { stack, aFlight, meeting } = useFlights({ DESK_STAFF: STAFF.join() });
  const atDesk = async (path) => (await (await signInAtDesk(stack)).open(`/desk${path}`)).text;

  test('nothing is charged for a flight that was never found, and the rider and the desk can see that', async () => {
    const flight = await aFlight(2 * HOUR);
    await stack.fault(DOWN);
    const [absent, slow, canceller] = [await meeting(flight), await meeting(flight), await meeting(flight)];
    assert.match((await absent.mails(/booked/))[0].text, /not following flight/);
    assert.match(await atDesk(`/rides/${absent.ride.id}`), /not followed/);
    await stack.travelTo(flight.at(25));
    assert.equal((await ok(canceller.rider.cancel(canceller.ride))).cancelFee, 0);
    for (const { ride } of [absent, slow]) await stack.drive(ride, 'ARRIVED');
    await stack.travelTo(flight.at(120));
    await stack.drive(absent.ride, 'NO_SHOW');
    await stack.drive(slow.ride, 'ON_BOARD', {
      status: 'COMPLETED',
      extras: [{ kind: 'WAITING', amount: 6000 }],
    });
    assert.deepEqual(
      [(await absent.now()).cancelFee, (await slow.now()).charge.total],
      [0, slow.ride.fare.total],
    );
  });

  test('cancelling costs nothing until the flight has landed', async () => {
    const flight = await aFlight(2 * HOUR);
    const [inTheAir, landed] = [await meeting(flight), await meeting(flight)];
    await stack.travelTo(flight.at(-15));
    assert.equal((await ok(inTheAir.rider.cancel(inTheAir.ride))).cancelFee, 0);
    await stack.travelTo(flight.at(5));
    await refused(landed.rider.cancel(landed.ride), 409, 'FEE_CHANGED');
  });

  test('a flight that cannot be read says so until it can', async () => {
    const flight = await aFlight(2 * HOUR);
    const { ride, now } = await meeting(flight);
    await stack.fault(DOWN);
    await stack.travelTo(flight.at(-60));
    // It is lost only after its quick retries, each of which needs the timers to look again.
    await eventually(async () => assert.equal((await stack.drain().then(now)).flight.isCurrent, false));
    assert.match(await atDesk(`/rides/${ride.id}`), /not followed just now/);
    await stack.heal();
    await stack.advance(MINUTE);
    assert.equal((await now()).flight.isCurrent, true);
  });

  test('a flight gets its alert once an outage at booking has ended', async () => {
    const flight = await aFlight(DAY);
    await flight.lookUp(await stack.signUp({ nonce: null }));
    await stack.fault(DOWN);
    const { now } = await meeting(flight);
    await stack.heal();
    await stack.advance(MINUTE);
    await flight.change({ late: 40 });
    assert.equal((await now()).pickupAt, flight.at(70));
  });

  test('without gate times, the runway times and the taxi move the pickup and start the wait', async () => {
    const flight = await aFlight(2 * HOUR, { gateTimes: false });
    const { ride, now } = await meeting(flight);
    await flight.change({ late: 75 });
    assert.equal((await now()).pickupAt, flight.at(105));
    await stack.travelTo(flight.at(30));
    await stack.drive(ride, 'ARRIVED');
    await stack.travelTo(flight.at(110));
    await stack.drive(ride, 'ON_BOARD', { status: 'COMPLETED', extras: [{ kind: 'WAITING', amount: 6000 }] });
    const { flight: landed, charge } = await now();
    assert.deepEqual(
      [landed.state, landed.arrivalAt, charge.total],
      ['LANDED', flight.at(75), ride.fare.total],
    );
  });

  test('a long wait for a gate is waited for', async () => {
    const flight = await aFlight(2 * HOUR);
    const { now } = await meeting(flight);
    await stack.travelTo(flight.at(-5));
    await flight.change({ late: 100, fields: { actual_on: flight.at(-12) } });
    await flight.change({ late: 100, fields: { actual_on: flight.at(-12), estimated_in: null } });
    assert.deepEqual([(await now()).flight.state, (await now()).pickupAt], ['LANDED', flight.at(130)]);
  });

  test('a leg that AeroAPI no longer has is not said to be followed', async () => {
    const flight = await aFlight();
    const { now } = await meeting(flight);
    await stack.fault({ ...DOWN, operation: 'flights', status: 404 });
    await flight.change({ late: 200 });
    assert.equal((await now()).flight.isCurrent, false);
  });

  test('a corrected estimate leaves nothing behind', async () => {
    const flight = await aFlight(3 * HOUR);
    const { now } = await meeting(flight, { events: ['CONFIRMED'] });
    const timesOf = ({ pickupAt, deadlines, movedFrom }) => ({ pickupAt, deadlines, movedFrom });
    const before = timesOf(await now());
    for (const late of [360, -150]) {
      await flight.change({ late });
      assert.notDeepEqual(timesOf(await now()), before);
      await stack.advance(MINUTE);
      await flight.change();
      assert.deepEqual(timesOf(await now()), before);
    }
    await stack.travelTo(flight.at(46));
    assert.equal((await now()).cancelReason, 'NO_CHAUFFEUR');
  });

  test('an implausible one is not believed', async () => {
    const flight = await aFlight();
    const { now } = await meeting(flight);
    await flight.change({ late: 60 });
    for (const estimatedIn of ['1970-01-01T00:00:00Z', flight.at(-6 * 60), flight.at(30 * 24 * 60)]) {
      await flight.change({ estimatedIn });
      assert.deepEqual([(await now()).pickupAt, (await now()).flight.state], [flight.at(90), 'EXPECTED']);
    }
    await flight.change({ late: 20 });
    assert.equal((await now()).pickupAt, flight.at(50));
  });

  test('a cancellation is seen at once, however many updates came before it', async () => {
    const flight = await aFlight(DAY + 6 * HOUR);
    const { now } = await meeting(flight);
    for (let update = 1; update <= 25; update += 1) await flight.change({ late: update % 2 ? 70 : 5 });
    await stack.fault({ ...DOWN, operation: 'flights', status: 429, times: 1 });
    await flight.change({ cancelled: true });
    assert.equal((await now()).flight.state, 'CANCELLED');
    assert.ok((await flight.calls()).length <= 30);
  });

  test("the desk is told of a cancelled flight's ride as that, and is offered cancelling first", async () => {
    const flight = await aFlight(2 * HOUR);
    const { ride } = await meeting(flight);
    await flight.change({ cancelled: true });
    await stack.travelTo(flight.at(150));
    const page = await atDesk(`/rides/${ride.id}`);
    assert.match(page, /is cancelled, and nobody has boarded[^]*Cancel free[^]*Close as completed/);
    assert.doesNotMatch(page, /should have ended/);
    assert.match(await atDesk('/?only=FLIGHT_LOST'), RegExp(ride.reference));
  });

  test('a flight that was cancelled already names no terminal, and its ride ends without blame', async () => {
    const flight = await aFlight(2 * HOUR, { cancelled: true, terminal: '8' });
    const { ride, mails } = await meeting(flight, { events: ['CONFIRMED'] });
    assert.deepEqual([ride.flight.state, ride.meeting.terminal], ['CANCELLED', null]);
    await stack.travelTo(flight.at(50));
    assert.match((await mails(/cancelled/)).at(-1).text, /closed because its flight was cancelled/);
  });

  test('a malformed alert is taken like any other', async () => {
    const flight = await aFlight();
    await meeting(flight);
    const { id } = await stack.db
      .selectFrom('flights')
      .select('id')
      .where('leg', 'like', `${flight.ident}-%`)
      .executeTakeFirst();
    const hostile = { toString: 1, valueOf: 1 };
    for (const body of [
      null,
      [],
      '7',
      { flight: 7 },
      { flight: { fa_flight_id: hostile, scheduled_in: hostile } },
      { flight: { scheduled_in: '+275760-09-13T00:00:00Z', estimated_on: '+275760-09-13T00:00:00Z' } },
    ])
      assert.ok(
        (await stack.api('POST', `/flights/alerts/${id}`, { body })).status < 500,
        JSON.stringify(body),
      );
  });

  test("a refused alert is logged, and leaves the account's endpoint alone", async () => {
    await meeting(await aFlight());
    const puts = async () =>
      (await ok(stack.sandbox('GET', '/flights/calls'))).filter(({ method }) => method === 'PUT').length;
    const flight = await aFlight();
    await stack.fault({ service: 'aeroapi', operation: 'alerts', mode: 'refuse', status: 400, times: 1 });
    await meeting(flight);
    assert.equal(await puts(), 1);
    assert.equal(stack.logLines.filter((line) => line.includes('flight alert refused')).length, 1);
  });

  test("a 429 spends nothing of a flight's budget", async () => {
    const flight = await aFlight(2 * HOUR);
    const { now } = await meeting(flight);
    await stack.fault({ ...DOWN, operation: 'flights', status: 429 });
    for (let late = 1; late <= 35; late += 1) await flight.change({ late });
    await stack.heal();
    await flight.change({ late: 40 });
    assert.equal((await now()).pickupAt, flight.at(70));
  });
});

describe('many flights at once', () => {
  const { stack, aFlight } = useFlights({ AEROAPI_PER_SECOND: '5' });

  test('are all found, at no more than five calls in any second', async () => {
    const flights = [];
    while (flights.length < 14) flights.push(await aFlight());
    const rider = await stack.signUp({ nonce: null });
    await Promise.all(flights.map((flight) => flight.lookUp(rider)));
    const times = (await ok(stack.sandbox('GET', '/flights/calls'))).map(({ at }) => Date.parse(at));
    const { times: given } = await stack.db.selectFrom('callTimes').select('times').executeTakeFirst();
    assert.ok(
      times.length >= 14 && times.at(-1) - times[0] >= 2000,
      `${times.length} in ${times.at(-1) - times[0]} ms`,
    );
    assert.equal(given.length, 5);
  });

  // The embedded database has one connection, which the slow lookup would hold.
  test("a slow lookup finds what another rider's stored", { skip: !process.env.DATABASE_URL }, async () => {
    const flight = await aFlight();
    const rider = await stack.signUp({ nonce: null });
    let overtaking;
    const db = stack.db.withPlugin({
      transformQuery: ({ node }) => node,
      transformResult: ({ result }) => (overtaking ??= flight.lookUp(rider)).then(() => result),
    });
    const timezone = 'America/New_York';
    const key = { number: flight.ident, airport: 'JFK', day: dayAt(flight.landing, timezone), timezone };
    const found = await lookUp({ ...stack.context, db }, key);
    assert.equal(found.id, (await overtaking).id);
  });
});
