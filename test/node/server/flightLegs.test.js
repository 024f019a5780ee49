import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { DAY, HOUR, MINUTE } from '../../../src/shared/rules/limits.js';
import { ok, refused } from '../../support/clients.js';
import { JFK, PLAZA } from '../../support/places.js';
import { useFlights } from '../../support/useFlights.js';

describe("a ride's leg", () => {
  const { stack, until, aFlight, meeting } = useFlights();

  /** A 22:50 flight, whose number flies the next day too. */
  async function nightly(days = 1) {
    const flight = await aFlight(until(days, '22:50'));
    await aFlight(until(days + 1, '22:50'), { ident: flight.ident });
    return flight;
  }

  for (const [hours, days] of [
    [10, 1],
    [23, 1],
    [36, 1],
    [23, 5],
  ]) {
    test(`stays its own ${hours} hours late, ${days} days ahead, through an edit, and is found afresh`, async () => {
      const flight = await nightly(days);
      const { now, edit, quoteId } = await meeting(flight, { events: ['CONFIRMED'] });
      const late = hours * 60;
      await flight.change({ late });
      const changes = { flightNumber: flight.ident, minutesAfterLanding: 60 };
      await ok(edit({ quoteId: await quoteId({ pickupAt: flight.at(late + 60) }), ...changes }));
      const afresh = [
        await meeting(flight, { minutes: late + 45, minutesAfterLanding: 45 }),
        await meeting(flight, { minutes: late + 30 }),
      ];
      await flight.change({ late: late + 20 });
      const rides = [await now(), await afresh[0].now(), await afresh[1].now()];
      assert.deepEqual(
        rides.map((ride) => [ride.flight.scheduledAt, ride.pickupAt]),
        [80, 65, 50].map((minutes) => [flight.at(0), flight.at(late + minutes)]),
      );
    });
  }

  test("that is late into the next day is offered beside that day's own", async () => {
    const flight = await nightly();
    await flight.change({ late: 600 });
    const found = await flight.lookUp(await stack.signUp({ nonce: null }), 600);
    assert.deepEqual(
      [found.arrivalAt, ...found.others.map(({ arrivalAt }) => arrivalAt)],
      [flight.at(1440), flight.at(600)],
    );
  });

  for (const days of [1, 20]) {
    test(`is either of two that land on one day, ${days} days ahead, by its id or by the pickup`, async () => {
      const first = await aFlight(until(days + 1, '00:20'));
      const second = await aFlight(until(days + 1, '23:40'), { ident: first.ident });
      const found = await first.lookUp(await stack.signUp({ nonce: null }));
      assert.deepEqual(
        [found.arrivalAt, found.others.length, found.others[0].arrivalAt],
        [first.at(0), 1, second.at(0)],
      );
      const rides = [
        await meeting(first, { flightId: found.id }),
        await meeting(second, { flightId: found.others[0].id, flightNumber: undefined }),
        await meeting(second),
      ];
      await second.change({ late: 40 });
      assert.deepEqual(await Promise.all(rides.map(async ({ now }) => (await now()).pickupAt)), [
        first.at(30),
        second.at(70),
        second.at(70),
      ]);
    });
  }

  test('may land on the day after its pickup', async () => {
    const flight = await aFlight(until(2, '00:10'));
    assert.equal((await meeting(flight, { minutes: -30 })).ride.flight.arrivalAt, flight.at(0));
  });

  test('is kept through an outage at booking, and an id that cannot be meant is refused', async () => {
    const flight = await nightly();
    const rider = await stack.signUp();
    const { id } = await flight.lookUp(rider);
    const other = await aFlight();
    for (const [minutes, details] of [
      [30, { flightId: 'nonsense' }],
      [30, { flightId: id.replace('JFK', 'LHR') }],
      [30, { flightId: id, flightNumber: other.ident }],
      [24 * 60, { flightId: id }],
      [24 * 60 + 30, { flightId: id, minutesAfterLanding: 30 }],
    ]) {
      const quote = await rider.quote({ pickup: JFK, dropoff: PLAZA, pickupAt: flight.at(minutes) });
      assert.equal((await refused(rider.confirm(quote, details), 422, 'INVALID')).field, 'flightId');
    }

    await stack.db.deleteFrom('flights').where('number', '=', flight.ident).execute();
    await stack.fault({ service: 'aeroapi', mode: 'refuse', times: 1000 });
    const { now } = await meeting(flight, { flightId: id, minutesAfterLanding: 30 });
    await flight.change({ late: 23 * 60 });
    await stack.heal();
    await stack.advance(10 * MINUTE);
    assert.deepEqual([(await now()).flight.id, (await now()).pickupAt], [id, flight.at(23 * 60 + 30)]);
  });

  test('changes when the rider names another day', async () => {
    const flight = await nightly();
    const { edit, quoteId } = await meeting(flight, { events: ['CONFIRMED'] });
    const edited = await ok(edit({ quoteId: await quoteId({ pickupAt: flight.at(1440 + 30) }) }));
    assert.deepEqual([edited.flight.scheduledAt, edited.flight.minutesAfterLanding], [flight.at(1440), 30]);
  });

  for (const ahead of [5 * HOUR, 5 * DAY]) {
    test(`goes on under the record that replaces a cancelled one, ${ahead / HOUR} hours ahead`, async () => {
      const flight = await aFlight(ahead);
      const { rider, ride, now, pushes } = await meeting(flight);
      await flight.change({ replacement: true, due: 10, late: 10 });
      await flight.change({ cancelled: true });
      await flight.change({ replacement: true, due: 10, late: 90 });
      const { flight: followed, pickupAt } = await now();
      assert.deepEqual(
        [followed.id, followed.state, followed.freeToCancel, pickupAt, await pushes(/cancelled/)],
        [ride.flight.id, 'EXPECTED', false, flight.at(120), []],
      );
      assert.deepEqual((await flight.lookUp(rider)).others, []);
    });
  }

  test('is said to be coming after all when its replacement appears later', async () => {
    const flight = await aFlight();
    const { now, mails, atDispatch } = await meeting(flight);
    await flight.change({ cancelled: true });
    await flight.change({ replacement: true, due: 240, late: 240 });
    const { flight: followed, pickupAt } = await now();
    assert.deepEqual(
      [followed.state, followed.freeToCancel, pickupAt, (await atDispatch()).flight.state],
      ['EXPECTED', true, flight.at(270), 'EXPECTED'],
    );
    assert.deepEqual([(await mails(/cancelled/)).length, (await mails(/after all|moved/)).length], [1, 1]);
  });

  test("is the next day's when a client without ids names that, though its own is later still", async () => {
    const flight = await nightly();
    const { edit, quoteId } = await meeting(flight, { events: ['CONFIRMED'] });
    await flight.change({ late: 26 * 60 });
    const changes = { quoteId: await quoteId({ pickupAt: flight.at(1470) }), flightNumber: flight.ident };
    const edited = await ok(edit({ ...changes, minutesAfterLanding: 30 }));
    assert.deepEqual([edited.flight.scheduledAt, edited.pickupAt], [flight.at(1440), flight.at(1470)]);
  });

  test('that is cancelled is not replaced by one that lands hours before it', async () => {
    const first = await aFlight(until(1, '06:00'));
    await first.change({ replacement: true, due: 600, late: 600, cancelled: true });
    const found = await first.lookUp(await stack.signUp({ nonce: null }));
    assert.deepEqual(
      [found, ...found.others].map(({ state }) => state),
      ['EXPECTED', 'CANCELLED'],
    );
  });

  test('leaves from a named zone however far ahead it is', async () => {
    const rider = await stack.signUp({ nonce: null });
    const date = stack.ahead(14 * DAY).slice(0, 10);
    const { origin, airline } = await ok(rider.api('GET', `/flights/AA6140?airport=LHR&date=${date}`));
    assert.deepEqual(
      [origin, airline],
      [{ code: 'JFK', name: 'New York', timezone: 'America/New_York' }, 'British Airways'],
    );
    const paths = (await ok(stack.sandbox('GET', '/flights/calls'))).map(({ path }) => path);
    assert.deepEqual(
      paths.filter((path) => /operators\/BA/.test(path)),
      ['/aeroapi/operators/BAW'],
    );
  });
});
