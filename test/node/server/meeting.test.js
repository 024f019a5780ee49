import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { HOUR, MINUTE } from '../../../src/shared/rules/limits.js';
import { ok } from '../../support/clients.js';
import { HEATHROW_5, SAVOY } from '../../support/places.js';
import { useStack } from '../../support/useStack.js';

describe('at the kerb', () => {
  const stack = useStack();

  /** Rides from Heathrow for one time, whose cars have come early. */
  async function waiting(count, details) {
    const rider = await stack.signUp();
    const pickup = Math.ceil((stack.now() + 2 * HOUR) / MINUTE) * MINUTE;
    const at = (minutes) => new Date(pickup + minutes * MINUTE).toISOString();
    const rides = [];
    while (rides.length < count) {
      rides.push(await rider.book({ pickup: HEATHROW_5, dropoff: SAVOY, pickupAt: at(0) }, details));
      await stack.drive(rides.at(-1), 'ASSIGNED', 'ARRIVED');
    }
    return { rider, rides, at };
  }

  test('the rider and dispatch have the meeting point, the sign and the end of free waiting', async () => {
    const { rider, rides, at } = await waiting(1, {
      passengerName: 'Grace Hopper',
      passengerPhone: '+12125550147',
    });
    const { meeting, deadlines } = await rider.ride(rides[0]);
    assert.deepEqual(
      [meeting.airport, meeting.terminal, meeting.signName, deadlines.freeWaitingUntil],
      ['LHR', 'Terminal 5', 'Grace Hopper', at(60)],
    );
    assert.match(meeting.instructions, /Meeting Point South/);
    const { ride } = await ok(stack.sandbox('GET', `/dispatch/${rides[0].id}`));
    const { translations, ...english } = meeting;
    assert.deepEqual([ride.meeting, ride.freeWaitingMinutes, ride.freeWaitingUntil], [english, 60, at(60)]);
    assert.equal(translations.ja.terminal, 'ターミナル5');
  });

  test('a Japanese name is on the sign with the family name first', async () => {
    const rider = await stack.signUp({ profile: { firstName: '太郎', lastName: '山田' } });
    assert.equal((await rider.book({ pickup: HEATHROW_5, dropoff: SAVOY })).meeting.signName, '山田 太郎');
  });

  test('a pickup that is edited out of the airport has the usual 15 minutes', async () => {
    const rider = await stack.signUp();
    const pickupAt = stack.ahead(5 * HOUR);
    const ride = await rider.book({ pickup: HEATHROW_5, dropoff: SAVOY, pickupAt });
    const { id: quoteId } = await rider.quote({ pickup: SAVOY, dropoff: HEATHROW_5, pickupAt });
    const edited = await ok(rider.verified((proof) => rider.edit(ride, { quoteId, ...proof })));
    assert.deepEqual([edited.meeting, edited.freeWaitingMinutes], [null, 15]);
  });

  test('one push comes five minutes before free waiting ends, and none once it has ended', async () => {
    const warnings = async ({ email }) =>
      (await ok(stack.sandbox('GET', `/pushes?token=${email}`))).filter(({ title }) => /waiting/.test(title))
        .length;
    const counts = [];
    for (const stops of [[54, 56, 58], [61]]) {
      const { rider, at } = await waiting(1);
      await ok(rider.api('POST', '/me/devices', { token: rider.email, platform: 'ios' }));
      for (const minutes of stops) counts.push(await stack.travelTo(at(minutes)).then(() => warnings(rider)));
    }
    assert.deepEqual(counts, [0, 1, 1, 0]);
  });

  test('waiting and no-shows cost nothing within that time, and the receipt has the minutes beyond it', async () => {
    const { rider, rides, at } = await waiting(4);
    const outcomes = [];
    for (const minutes of [59, 71.5]) {
      const [boards, absent] = rides.splice(0, 2);
      await stack.travelTo(at(minutes));
      await stack.drive(boards, 'ON_BOARD', {
        status: 'COMPLETED',
        extras: [{ kind: 'WAITING', amount: 900 }],
      });
      await stack.drive(absent, 'NO_SHOW');
      const { charge, fare } = await rider.ride(boards);
      outcomes.push([charge.total - fare.total, charge.waitingMinutes, (await rider.ride(absent)).cancelFee]);
    }
    assert.deepEqual(outcomes, [
      [0, null, 0],
      [900, 12, 3000],
    ]);
  });
});
