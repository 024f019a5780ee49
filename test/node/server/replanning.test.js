import assert from 'node:assert/strict';
import { createHmac } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { describe, test } from 'node:test';
import { Webhook } from 'standardwebhooks';
import { DAY, HOUR, MINUTE } from '../../../src/shared/rules/limits.js';
import { inEnglishOnly } from '../../../src/shared/rules/translations.js';
import { ok, refused } from '../../support/clients.js';
import { PLAZA } from '../../support/places.js';
import { seedUpcomingRides } from '../../support/seed.js';
import { useStack } from '../../support/useStack.js';

const iso = (time) => new Date(time).toISOString();

describe('what dispatch can do beyond 0.1.0', () => {
  const stack = useStack();
  const atDispatch = (ride) => ok(stack.sandbox('GET', `/dispatch/${ride.id}`));
  function signed(path, message) {
    const [body, at] = [JSON.stringify(message), new Date()];
    const signature = new Webhook(stack.context.settings.dispatch.secret).sign('a-call', at, body);
    const headers = {
      'webhook-id': 'a-call',
      'webhook-timestamp': String(Math.floor(at / 1000)),
      'webhook-signature': signature,
    };
    return stack.api('POST', path, { body, headers });
  }

  test("the page's test vector is right, by its own recipe and by the library", () => {
    const page = readFileSync(new URL('../../../docs/dispatch.md', import.meta.url), 'utf8');
    const [secret, id, timestamp, body, signature] = ['secret', 'id', 'timestamp', 'body', 'signature'].map(
      (name) => new RegExp(`^${name} +(\\S+)$`, 'm').exec(page)[1],
    );
    const key = Buffer.from(secret.replace('whsec_', ''), 'base64');
    assert.equal(
      `v1,${createHmac('sha256', key).update(`${id}.${timestamp}.${body}`).digest('base64')}`,
      signature,
    );
    assert.equal(new Webhook(secret).sign(id, new Date(timestamp * 1000), body), signature);
  });

  test('a ride carries its reference, distance and fare lines', async () => {
    const { ride } = await stack.booked({ events: [] });
    const { reference, distanceMeters, fare } = (await atDispatch(ride)).ride;
    assert.match(reference, /^[\dA-HJKMNP-TV-Z]{4}-[\dA-HJKMNP-TV-Z]{4}$/);
    assert.deepEqual(
      [reference, distanceMeters, fare],
      [
        ride.reference,
        ride.route.distanceMeters,
        { lines: ride.charge.lines.map(inEnglishOnly), total: ride.fare.total },
      ],
    );
  });

  test('an assignment taken back makes cancelling free again, hides the car, and leaves time to find another', async () => {
    const position = { ...PLAZA, heading: 0, etaMinutes: 30 };
    const { rider, ride } = await stack.booked({ events: ['ASSIGNED', { status: 'EN_ROUTE', position }] });
    await ok(rider.api('POST', '/me/devices', { token: ride.id, platform: 'ios' }));
    await stack.advance(20 * MINUTE);
    await stack.drive(ride, { assignment: null, sequence: 9 }, { status: 'ARRIVED', sequence: 8 });
    await stack.advance(14 * MINUTE);
    const { status, assignment, timeline } = await rider.ride(ride);
    assert.deepEqual([status, assignment, Object.keys(timeline)], ['CONFIRMED', null, ['REQUESTED']]);
    assert.equal((await rider.api('GET', `/reservations/${ride.id}/position`)).status, 204);
    assert.deepEqual(
      (await ok(stack.sandbox('GET', `/pushes?token=${ride.id}`))).map(({ title }) => title),
      ['Your chauffeur is changing'],
    );
    assert.equal((await ok(rider.cancel(ride, 0))).cancelFee, 0);
  });

  test("dispatch's reason for cancelling reaches the ride and the email", async () => {
    const { rider, ride } = await stack.booked({
      events: [{ status: 'CANCELLED', cancelNote: ' The bridge is closed. ' }],
    });
    assert.equal((await rider.ride(ride)).cancelNote, 'The bridge is closed.');
    assert.match(
      (await stack.mail(rider.email)).at(-1).text,
      /could not provide this ride\.\n\nThe bridge is closed\./,
    );
  });

  test('a moved pickup keeps its price, is told to both sides, and takes its hold along', async () => {
    const { rider, ride, pickup, total } = await stack.booked({ lead: 5 * HOUR });
    const later = iso(pickup + 20 * DAY);
    await stack.drive(ride, { pickupAt: later, sequence: 5 });
    const told = await atDispatch(ride);
    await stack.drive(ride, { pickupAt: iso(pickup + HOUR), sequence: 4 });
    const moved = await rider.ride(ride);
    assert.deepEqual(
      [moved.pickupAt, moved.movedFrom, moved.fare, told.ride.pickupAt, told.sequence],
      [later, ride.pickupAt, ride.fare, later, 2],
    );
    assert.equal((await stack.mail(rider.email)).at(-1).subject, 'Your pickup time has changed');
    assert.deepEqual(await stack.money(ride), [`voided ${total}`]);
    assert.equal(
      (await stack.dispatch(ride, { pickupAt: iso(pickup + 400 * DAY), sequence: 6 })).status,
      422,
    );
  });

  test('a move never makes a free cancellation cost money, nor a punctual rider a no-show', async () => {
    const earlier = await stack.booked({ lead: 3 * HOUR });
    await stack.drive(earlier.ride, { pickupAt: stack.ahead(10 * MINUTE) });
    const late = await stack.booked({ lead: 61 * MINUTE });
    const punctual = await stack.booked({ lead: 90 * MINUTE });
    await stack.travelTo(late.pickup + 16 * MINUTE);
    await stack.drive(late.ride, { pickupAt: stack.ahead(20 * MINUTE) });
    for (const { rider, ride } of [earlier, late])
      assert.equal((await ok(rider.cancel(ride, 0))).cancelFee, 0);

    await stack.drive(punctual.ride, { pickupAt: stack.ahead(0), status: 'ARRIVED' });
    await stack.travelTo(punctual.pickup + 10 * MINUTE);
    await stack.drive(punctual.ride, 'NO_SHOW');
    assert.equal((await punctual.rider.ride(punctual.ride)).cancelFee, 0);
  });

  test('a position needs no ETA, and its heading is worked out if it has none', async () => {
    const { lat, lng } = PLAZA;
    const { rider, ride } = await stack.booked({
      events: ['ASSIGNED', { position: { lat, lng } }, { position: { lat, lng: lng - 0.001 } }],
    });
    const { heading, etaMinutes } = await ok(rider.api('GET', `/reservations/${ride.id}/position`));
    assert.deepEqual([heading, etaMinutes], [270, null]);
  });

  test('a signed call lists every open ride once, a page at a time', async () => {
    const { rider, ride } = await stack.booked({ events: [] });
    await seedUpcomingRides(stack.db, rider, 250, stack.now() + 60 * DAY);
    await refused(
      stack.api('POST', '/dispatch/rides', { body: { type: 'rides.list' } }),
      401,
      'BAD_SIGNATURE',
    );
    await refused(signed('/dispatch/rides', { type: 'ride.cancelled' }), 422, 'INVALID');
    const first = await ok(signed('/dispatch/rides', { type: 'rides.list' }));
    const second = await ok(signed('/dispatch/rides', { type: 'rides.list', cursor: first.nextCursor }));
    const listed = [...first.rides, ...second.rides];
    const open = await stack.db
      .selectFrom('rides')
      .select('id')
      .where('open', '=', true)
      .orderBy('id')
      .execute();
    assert.deepEqual(
      [listed.map(({ reservationId }) => reservationId), second.nextCursor],
      [open.map(({ id }) => id), null],
    );
    assert.deepEqual(
      listed.find(({ reservationId }) => reservationId === ride.id),
      { reservationId: ride.id, sequence: 1, status: 'REQUESTED', ride: (await atDispatch(ride)).ride },
    );
  });
});
