import { sql } from 'kysely';
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { Webhook } from 'standardwebhooks';
import { POLL_LIMITS } from '../../../server/features/tracking/watchers.js';
import { HOUR, MINUTE } from '../../../src/shared/rules/limits.js';
import { eventually, ok, refused } from '../../support/clients.js';
import { dollars, useStack } from '../../support/useStack.js';

const at = (etaMinutes) => ({ lat: 40.75, lng: -73.98, heading: 28, etaMinutes });

describe('dispatch and tracking', () => {
  const stack = useStack();
  const positionOf = (rider, ride, query = '') =>
    rider.api('GET', `/reservations/${ride.id}/position${query}`);
  const waiting = (ride, count) =>
    eventually(async () => assert.equal(stack.context.watchers.watching(ride.id), count));
  async function booked(...events) {
    const rider = await stack.signUp();
    const ride = await rider.book();
    await stack.drive(ride, ...events);
    return { rider, ride };
  }

  test('an unsigned, altered, stale or wrongly keyed event is refused', async () => {
    const { rider, ride } = await booked();
    const body = JSON.stringify({
      reservationId: ride.id,
      sequence: 1,
      occurredAt: stack.ahead(0),
      status: 'CONFIRMED',
    });
    const signed = ({ secret = stack.context.settings.dispatch.secret, age = 0, text = body } = {}) => {
      const sentAt = new Date(Date.now() - age);
      return {
        'webhook-id': 'event-1',
        'webhook-timestamp': String(Math.floor(sentAt / 1000)),
        'webhook-signature': new Webhook(secret).sign('event-1', sentAt, text),
      };
    };
    const send = (headers) => stack.api('POST', '/dispatch/events', { body, headers, token: rider.token });
    for (const headers of [
      {},
      signed({ text: '{}' }),
      signed({ age: 6 * MINUTE }),
      signed({ secret: `whsec_${'A'.repeat(32)}` }),
    ]) {
      await refused(send(headers), 401, 'BAD_SIGNATURE');
    }
    assert.equal((await rider.ride(ride)).status, 'REQUESTED');
    await ok(send(signed()));
    await ok(send(signed()));
    assert.equal((await rider.ride(ride)).version, 2);
  });

  test('late events bring their details but no step back', async () => {
    const { rider, ride } = await booked(
      { status: 'ARRIVED', sequence: 4, position: at(0) },
      { status: 'ASSIGNED', sequence: 2, position: at(9) },
    );
    const { status, assignment } = await rider.ride(ride);
    assert.deepEqual([status, assignment.backgroundCheckVerified], ['ARRIVED', true]);
    assert.equal((await ok(positionOf(rider, ride))).etaMinutes, 0);
  });

  test('an unverified chauffeur and their position are withheld; a new assignment clears the marker', async () => {
    const { rider, ride } = await booked({
      status: 'ASSIGNED',
      assignment: { plate: 'FIRST' },
      position: at(5),
    });
    assert.equal((await ok(positionOf(rider, ride))).etaMinutes, 5);
    await stack.drive(
      ride,
      { backgroundCheckVerified: false, assignment: { plate: 'HIDDEN' } },
      { position: at(4) },
    );
    assert.equal((await rider.ride(ride)).assignment, null);
    assert.equal((await positionOf(rider, ride)).status, 204);
    await stack.drive(ride, { assignment: { plate: 'THIRD' } });
    assert.equal((await rider.ride(ride)).assignment.plate, 'THIRD');
    assert.equal((await positionOf(rider, ride)).status, 204);
  });

  test('a long poll answers on the next position or status, and positions leave the ride alone', async () => {
    const { rider, ride } = await booked({ status: 'ASSIGNED', position: at(5) });
    const { version } = await rider.ride(ride);
    const live = (after) =>
      ok(rider.api('GET', `/reservations/${ride.id}/live?version=${version}&after=${after}`));

    const polls = [live(1), ok(positionOf(rider, ride, '?after=1'))];
    await waiting(ride, 2);
    await stack.drive(ride, { position: at(4) });
    const [moved, position] = await Promise.all(polls);
    assert.deepEqual([moved, position.etaMinutes], [{ reservation: null, position, thread: null }, 4]);
    assert.equal((await rider.ride(ride)).version, version);

    const next = live(position.sequence);
    await waiting(ride, 1);
    await ok(stack.dispatch(ride, { status: 'COMPLETED' }));
    assert.deepEqual([(await next).reservation.status, (await next).position], ['COMPLETED', null]);
  });

  test('fields that are not known are listed, and the rest is applied', async () => {
    const { ride } = await booked();
    const event = {
      status: 'CONFIRMED',
      tip: 5,
      position: { ...at(3), speed: 9 },
      extras: [{ kind: 'TOLL', amount: 1, name: 'x' }],
    };
    assert.deepEqual(await ok(stack.dispatch(ride, event)), {
      status: 'CONFIRMED',
      ignored: ['tip', 'position.speed', 'extras[0].name'],
    });
  });

  test('an ETA says what it counts to, also when the boarding comes without a position', async () => {
    const { rider, ride } = await booked({ status: 'ASSIGNED', position: at(5) }, 'ON_BOARD');
    assert.equal((await ok(positionOf(rider, ride))).etaTo, 'PICKUP');
    await stack.drive(ride, { position: at(30) });
    assert.equal((await ok(positionOf(rider, ride))).etaTo, 'DROPOFF');
  });

  const [here, london, nowhere] = [{}, { lat: 51.5, lng: -0.1 }, { lat: 0, lng: 0 }];
  for (const [story, places, shown] of [
    ['a lone jump is dropped', [here, here, london, here], [0, 1, 1, 3]],
    ['0,0 is never believed', [here, nowhere, nowhere, nowhere], [0, 0, 0, 0]],
    ['a wrong first fix gives way to the next two', [london, here, here, london], [0, 0, 2, 2]],
    [
      'a car that really is elsewhere is followed at its third fix',
      [here, here, london, london, london],
      [0, 1, 1, 1, 4],
    ],
  ]) {
    test(story, async () => {
      const { rider, ride } = await booked('ASSIGNED');
      const seen = [];
      for (const [index, place] of places.entries()) {
        await ok(stack.dispatch(ride, { position: { ...at(index), ...place } }));
        seen.push((await ok(positionOf(rider, ride))).etaMinutes);
      }
      assert.deepEqual(seen, shown);
    });
  }

  test('notices go at the same pace however long mail has been down', async () => {
    const { rider, ride } = await booked();
    await stack.fault({ service: 'smtp', mode: 'refuse' });
    await ok(stack.dispatch(ride, { status: 'CANCELLED' }));
    const failed = sql`select from pgboss.job where name = 'notice' and state = 'retry'`;
    await eventually(async () => assert.equal((await failed.execute(stack.db)).rows.length, 1));
    await sql`update pgboss.job set retry_count = 180, start_after = now() where name = 'notice'`.execute(
      stack.db,
    );
    const failedAgain = sql`select from pgboss.job where retry_count > 180 and state = 'retry' and start_after < now() + interval '1 minute'`;
    await eventually(async () => assert.equal((await failedAgain.execute(stack.db)).rows.length, 1));
    await stack.heal();
    await stack.drain();
    assert.equal((await stack.mail(rider.email)).at(-1).subject, 'Your ride was cancelled');
  });

  test('open long polls are limited, and hanging up frees them', async () => {
    const { rider, ride } = await booked();
    const hangUp = new AbortController();
    const poll = () =>
      stack.api('GET', `/reservations/${ride.id}/live?version=1`, {
        token: rider.token,
        signal: hangUp.signal,
      });
    const open = Promise.allSettled(Array.from({ length: POLL_LIMITS.perRider }, poll));
    await waiting(ride, POLL_LIMITS.perRider);
    await refused(poll(), 429, 'RATE_LIMITED');
    hangUp.abort();
    await open;
    await waiting(ride, 0);
  });

  test('a poll that outlives its token learns nothing', async () => {
    const { rider, ride } = await booked('ASSIGNED');
    const poll = positionOf(rider, ride, '?after=1');
    await waiting(ride, 1);
    await ok(rider.api('DELETE', '/auth/token'));
    await stack.drive(ride, { position: at(3) });
    await refused(poll, 401, 'UNAUTHENTICATED');
  });

  for (const [situation, lead, events, minutes, reason, mailed] of [
    ['an on-demand ride not accepted', null, [], 5, 'NOT_ACCEPTED', /could not confirm/],
    ['a pre-arranged ride not accepted', 3 * HOUR, [], 30, 'NOT_ACCEPTED', /could not confirm/],
    ['a ride with no chauffeur', null, ['CONFIRMED'], 15, 'NO_CHAUFFEUR', /verified chauffeur/],
    [
      'a ride with an unverified chauffeur',
      2 * HOUR,
      [{ status: 'EN_ROUTE', backgroundCheckVerified: false }],
      135,
      'NO_CHAUFFEUR',
      /verified chauffeur/,
    ],
  ]) {
    test(`${situation} is cancelled free after ${minutes} minutes, and everyone is told`, async () => {
      const rider = await stack.signUp();
      const ride = await rider.book({ pickupAt: lead && stack.ahead(lead) });
      await stack.drive(ride, ...events);
      await stack.advance((minutes - 1) * MINUTE);
      assert.notEqual((await rider.ride(ride)).status, 'CANCELLED');
      await stack.advance(MINUTE);
      assert.equal((await rider.ride(ride)).cancelReason, reason);
      assert.deepEqual(await stack.money(ride), [`voided ${dollars(ride.fare.total)}`]);
      assert.match((await stack.mail(rider.email)).at(-1).text, mailed);
      assert.equal((await ok(stack.sandbox('GET', `/dispatch/${ride.id}`))).status, 'CANCELLED');
    });
  }

  test("dispatch's refusal is mailed with the rider's own text intact, even if the first try fails", async () => {
    const rider = await stack.signUp();
    const ride = await rider.book({ dropoff: { address: '<b>& برج خليفة', lat: 40.64, lng: -73.77 } });
    await stack.fault({ service: 'smtp', mode: 'refuse', times: 1 });
    await stack.drive(ride, 'CANCELLED');
    const [, notice, ...others] = await stack.mail(rider.email);
    assert.match(notice.text, /could not provide this ride[^]*not been charged[^]*Drop-off: <b>& برج خليفة/);
    assert.deepEqual(others, []);
  });
});

describe('the simulated dispatcher', () => {
  const stack = useStack({ dispatch: 'auto' });

  test('accepts a ride by itself', async () => {
    const rider = await stack.signUp();
    const ride = await rider.book({ pickupAt: stack.ahead(3 * HOUR) });
    await eventually(async () => assert.equal((await rider.ride(ride)).status, 'CONFIRMED'));
  });
});
