import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { DAY, HOUR, MINUTE } from '../../../src/shared/rules/limits.js';
import { ok } from '../../support/clients.js';
import { JFK, PLAZA } from '../../support/places.js';
import { dollars, useStack } from '../../support/useStack.js';

const WAITING = { kind: 'WAITING', amount: 1200 };

describe('waiting for a followed flight, with 15 free minutes', () => {
  const stack = useStack();
  let lastNumber = 7000;

  /** A ride whose pickup is half an hour before its flight lands, and whose car came on time. */
  async function carWaiting() {
    const ident = `DL${(lastNumber += 1)}`;
    // Around midday in New York, since a flight is looked for on the day of the pickup.
    const landing = Math.ceil(stack.now() / DAY) * DAY + 17 * HOUR;
    const at = (minutes) => new Date(landing + minutes * MINUTE).toISOString();
    await ok(stack.sandbox('POST', '/flights', { ident, destination: 'JFK', scheduledIn: at(0) }));
    const rider = await stack.signUp();
    const ride = await rider.book(
      { pickup: JFK, dropoff: PLAZA, pickupAt: at(-30) },
      { flightNumber: ident },
    );
    await stack.drive(ride, 'ASSIGNED');

    /** Dispatch reports this status, that many minutes after the landing. */
    async function report(minutes, status, more) {
      await stack.travelTo(at(minutes), { freeze: true });
      await stack.drive(ride, { status, occurredAt: at(minutes), ...more });
      return rider.ride(ride);
    }

    /** The ride's end, with waiting claimed for a rider who boarded that many minutes after the landing. */
    async function boardAfter(minutes) {
      await report(minutes, 'ON_BOARD');
      const { flight, charge } = await report(minutes + 40, 'COMPLETED', { extras: [WAITING] });
      const taken = (await stack.money(ride)).map((entry) => entry.replace(dollars(ride.fare.total), 'fare'));
      return [flight.state, charge.waitingMinutes, taken];
    }

    return { at, report, boardAfter, arrived: await report(-30, 'ARRIVED') };
  }

  test('is free until 15 minutes after the landing, however early the pickup was', async () => {
    const { at, arrived, boardAfter } = await carWaiting();
    assert.deepEqual([arrived.pickupAt, arrived.deadlines.freeWaitingUntil], [at(-30), at(15)]);
    assert.deepEqual(await boardAfter(15), ['LANDED', null, ['captured fare']]);
  });

  test('is charged beyond them, and counted from the landing', async () => {
    const { boardAfter } = await carWaiting();
    assert.deepEqual(await boardAfter(25), ['LANDED', 10, ['captured fare', 'captured 12.00']]);
  });

  test('brings no fee for a no-show within them', async () => {
    const { report } = await carWaiting();
    assert.equal((await report(13, 'ARRIVED')).flight.state, 'LANDED');
    const { status, cancelFee } = await report(14, 'NO_SHOW');
    assert.deepEqual([status, cancelFee], ['NO_SHOW', 0]);
  });

  test('costs nothing while the flight is not known to have landed', async () => {
    const { boardAfter } = await carWaiting();
    await stack.fault({ service: 'aeroapi', mode: 'refuse' });
    assert.deepEqual(await boardAfter(45), ['EXPECTED', null, ['captured fare']]);
  });
});
